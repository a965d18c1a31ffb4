import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandMark, Button, Row, Screen, Text} from '../../Components';
import {SPACE} from '../../constant';
import {useOpenDeviceMode} from './useOpenDeviceMode';

interface Props {
  title: string;
  hint: string | undefined;
  form: {busy: boolean; submit(): void};
  children: ReactNode;
}

/** What sign-in looks like in either mode. */
export const SignInPage = ({title, hint, form, children}: Props): ReactNode => {
  const {t} = useTranslation();
  const openDeviceMode = useOpenDeviceMode();
  return (
    <Screen
      footer={
        <Button
          label={t('signIn.title')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Row gap={SPACE.small} style={styles.brand}>
        <BrandMark size={36} />
        <Text variant="heading" weight="extraBold" color="primary">
          {t('common.appName')}
        </Text>
      </Row>
      <View style={styles.words}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {hint ? <Text color="muted">{hint}</Text> : null}
      </View>
      {children}
      <Button
        compact
        variant="ghost"
        icon="shield-key-outline"
        label={t('signIn.change')}
        disabled={form.busy}
        onPress={openDeviceMode}
        style={styles.change}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: {marginTop: SPACE.small},
  words: {gap: SPACE.tight, marginVertical: SPACE.tight},
  change: {marginTop: 'auto', marginBottom: -SPACE.gutter},
});
