import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {staffSchema} from '@farestub/core/model';
import {Chip, ChipRow, Field, FormInput} from '../../Components';
import {
  useAction,
  useAppForm,
  useAppSelector,
  useLoader,
  useServices,
  useToast,
} from '../../hooks';
import {CredentialFields} from './CredentialFields';
import {SignInPage} from './SignInPage';
import {useCredentialsForm} from './useCredentialsForm';

const TRIPS_SEARCHED = 40;
const NAMES_OFFERED = 6;

const nameSchema = staffSchema.pick({name: true});

export const SignIn = (): ReactNode =>
  useAppSelector(state => state.ledger.device.mode) === 'linked' ? (
    <WithPassword />
  ) : (
    <ByName />
  );

const WithPassword = (): ReactNode => {
  const {t} = useTranslation();
  const {session} = useServices();
  const toast = useToast();
  const operator = useAppSelector(state => state.catalog.operator);
  const form = useCredentialsForm(async credentials => {
    if ((await session.signIn(credentials)) === 'cached') {
      toast(t('signIn.cached'), 'info');
    }
  });
  return (
    <SignInPage title={t('signIn.title')} hint={operator?.name} form={form}>
      <CredentialFields form={form} />
    </SignInPage>
  );
};

const ByName = (): ReactNode => {
  const {t} = useTranslation();
  const {session, ledger} = useServices();
  const form = useAppForm({
    schema: nameSchema,
    defaultValues: {name: ''},
    onSubmit: ({name}) => session.signInByName(name),
  });
  const signInAs = useAction(session.signInByName);
  const trips = useLoader(() => ledger.newest('trips', TRIPS_SEARCHED), []);
  const names = [...new Set(trips.data?.map(trip => trip.staffName))];

  return (
    <SignInPage
      title={t('signIn.whoTitle')}
      hint={t('signIn.whoHint')}
      form={form}>
      <FormInput
        control={form.control}
        name="name"
        label={t('signIn.name')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {names.length > 0 && (
        <Field label={t('signIn.recent')}>
          <ChipRow wrap label={t('signIn.recent')}>
            {names.slice(0, NAMES_OFFERED).map(name => (
              <Chip
                key={name}
                icon="history"
                label={name}
                onPress={() => signInAs.run(name)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </SignInPage>
  );
};
