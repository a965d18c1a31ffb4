import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, FormInput} from '../../Components';
import {describeError} from '../../i18n/messages';
import type {CredentialsForm} from './useCredentialsForm';

const ADVICE = {
  badCredentials: 'badCredentials',
  cachedPasswordWrong: 'cachedPasswordWrong',
  staffDismissed: 'staffDismissed',
  deviceRevoked: 'deviceRevoked',
  apiBadAnswer: 'apiBadAnswer',
  apiUnreachable: 'noServer',
  apiTimeout: 'noServer',
} as const;

const hasAdvice = (code: string): code is keyof typeof ADVICE =>
  Object.hasOwn(ADVICE, code);

interface Props {
  form: CredentialsForm;
  /** Fields that come before the operator code. */
  children?: ReactNode;
}

export const CredentialFields = ({form, children}: Props): ReactNode => {
  const {t} = useTranslation();
  const {control, failure} = form;
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          title={describeError(t, failure)}
          message={
            hasAdvice(failure.code)
              ? t(`signIn.advice.${ADVICE[failure.code]}`)
              : undefined
          }
        />
      )}
      {children}
      <FormInput
        control={control}
        name="operatorCode"
        label={t('signIn.operatorCode')}
        icon="domain"
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('staffId')}
      />
      <FormInput
        control={control}
        name="staffId"
        label={t('signIn.staffId')}
        icon="badge-account-horizontal-outline"
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormInput
        control={control}
        name="password"
        label={t('signIn.password')}
        icon="lock-outline"
        secureTextEntry
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
};
