import {useState} from 'react';
import {Keyboard} from 'react-native';
import {credentialsSchema} from '@farestub/core/api/phone';
import type {Credentials} from '@farestub/core/api/phone';
import {apiUrlField} from '@farestub/core/model';
import {isRefusal} from '@farestub/core/refusal';
import type {Refusal} from '@farestub/core/refusal';
import {useAppForm, useAppSelector, useHaptics, useServices} from '../../hooks';
import type {AppForm} from '../../hooks';

type Values = Credentials & {apiUrl: string};

export interface CredentialsForm extends AppForm<Values> {
  /** Why the last try was turned down. */
  failure: Refusal | null;
}

/** A form that starts from the phone's server and operator, or from the build's server. */
export const useCredentialsForm = (
  signIn: (credentials: Credentials, apiUrl: string) => Promise<void>,
): CredentialsForm => {
  const {http} = useServices().ports;
  const haptics = useHaptics();
  const linkedUrl = useAppSelector(state => state.ledger.device.apiUrl);
  const operator = useAppSelector(state => state.catalog.operator);
  const [failure, setFailure] = useState<Refusal | null>(null);
  const form = useAppForm({
    schema: credentialsSchema.extend({apiUrl: apiUrlField(http.schemes)}),
    defaultValues: {
      apiUrl: linkedUrl ?? http.defaultApiUrl,
      operatorCode: operator?.code ?? '',
      staffId: '',
      password: '',
    },
    async onSubmit({apiUrl, ...credentials}) {
      setFailure(null);
      try {
        await signIn(credentials, apiUrl);
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        haptics.play('error');
        Keyboard.dismiss();
        setFailure(error);
      }
    },
  });
  return {...form, failure};
};
