import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FormInput, Screen, Text} from '../../Components';
import {useBackButton} from '../../hooks';
import {CredentialFields} from './CredentialFields';
import type {CredentialsForm} from './useCredentialsForm';

interface Props {
  form: CredentialsForm;
  onBack(): void;
}

export const LinkOperator = ({form, onBack}: Props): ReactNode => {
  const {t} = useTranslation();
  // A link that is under way would still land, on top of whatever was chosen next.
  const back = (): void => void (form.isRunning() || onBack());
  useBackButton(back);
  return (
    <Screen
      title={t('firstRun.linked')}
      onBack={back}
      footer={
        <Button
          label={t('link.submit')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      {!form.failure && <Text color="muted">{t('link.intro')}</Text>}
      <CredentialFields form={form}>
        <FormInput
          control={form.control}
          name="apiUrl"
          label={t('link.server')}
          placeholder={t('link.serverExample')}
          icon="web"
          inputMode="url"
          autoCapitalize="none"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('operatorCode')}
        />
      </CredentialFields>
    </Screen>
  );
};
