import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Text} from '../../Components';
import {RADIUS, SPACE} from '../../constant';
import {themedStyles} from '../../hooks';
import {FullScreen} from './FullScreen';
import {Prompt} from './Prompt';

interface Props {
  recoveryKey: string;
}

export const RecoveryKey = ({recoveryKey}: Props): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <>
      <Prompt
        icon="key-outline"
        title={t('pin.key.keep')}
        message={t('pin.key.keepAdvice')}
      />
      <View role="group" aria-label={t('pin.key.title')} style={styles.card}>
        <Text selectable variant="title" color="primary" align="center" tabular>
          {recoveryKey}
        </Text>
      </View>
      <Banner
        tone="warning"
        title={t('pin.key.once')}
        message={t('pin.key.onceAdvice')}
      />
    </>
  );
};

/** Has no way back, since the key can't be shown again. */
export const RecoveryKeyScreen = ({
  onDone,
  ...props
}: Props & {onDone(): void}): ReactNode => {
  const {t} = useTranslation();
  return (
    <FullScreen
      title={t('pin.key.title')}
      onBack={null}
      footer={<Button label={t('pin.key.written')} onPress={onDone} />}>
      <RecoveryKey {...props} />
    </FullScreen>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    paddingVertical: SPACE.section,
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
