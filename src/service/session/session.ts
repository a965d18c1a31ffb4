import uuid from 'react-native-uuid';
import type {Credentials} from '@farestub/core/api/phone';
import {apiUrlField, nameField} from '@farestub/core/model';
import type {Currency, Staff, StaffStanding} from '@farestub/core/model';
import {Refusal, isRefusal} from '@farestub/core/refusal';
import {codeKey, searchKey} from '@farestub/core/text';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import type {Ownership} from '../catalog/catalog';
import {recordAudit} from '../ledger/records';
import {assertNoOpenTrip} from '../ledger/trips';
import {createAccounts} from './accounts';
import type {SignedIn} from './accounts';
import {createCredentialCache} from './credentialCache';

export interface Session {
  /** Ends first run, or leaves the operator. After first run, the caller has asked for the PIN. */
  goStandalone(currency: Currency): Promise<void>;
  /** Signs in online and links the phone to that operator. After first run, the caller has asked for the PIN. */
  link(apiUrl: string, credentials: Credentials): Promise<void>;
  signInByName(name: string): Promise<void>;
  /** Signs in to the linked operator. Another operator's code throws `operatorDiffers`. */
  signIn(credentials: Credentials): Promise<'online' | 'cached'>;
  /** Deletes no record. Throws `tripOpen` during a trip. */
  signOut(): Promise<void>;
  /** Takes in what a configuration says of the staff. */
  learnOf(operatorId: string, standings: StaffStanding[]): Promise<void>;
}

export const createSession = (base: ServiceBase, api: ApiClient): Session => {
  const {ports, ledger, catalog} = base;
  const accounts = createAccounts(base, api);
  const cache = createCredentialCache(ports);

  const setStaff = (staff: Staff | null): Promise<void> =>
    ledger.transact(tx => {
      assertNoOpenTrip(tx);
      tx.updateHead({staff, staffDismissed: false});
    });

  const changeOwner = (ownership: Ownership, operator: string): Promise<void> =>
    catalog.changeOwner(ownership, async tx => {
      if (tx.head.device.mode !== null) {
        await recordAudit(tx, 'modeChange', {
          mode: ownership.mode ?? '',
          operator,
        });
      }
    });

  const learnOf: Session['learnOf'] = async (operatorId, standings) => {
    await cache.dropOutdated(operatorId, standings);
    await ledger.transact(tx => {
      if (
        standings.some(({id, active}) => id === tx.head.staff?.id && !active)
      ) {
        tx.updateHead(
          tx.head.openTripId === null ? {staff: null} : {staffDismissed: true},
        );
      }
    });
  };

  const admit = async (
    answer: SignedIn,
    credentials: Credentials,
  ): Promise<void> => {
    const {operatorId, config} = answer;
    await cache.dropOutdated(operatorId, config.staff);
    await cache.remember(operatorId, credentials, answer);
    await catalog.applyRemote(operatorId, config);
    await setStaff(answer.staff);
  };

  /** A 403 is the server's last word. Any other failure leaves the cached credential. */
  const signInFromCache = async (
    operatorId: string,
    credentials: Credentials,
    failure: unknown,
  ): Promise<void> => {
    if (isRefusal(failure, 'staffDismissed')) {
      await cache.forget(operatorId, credentials);
    }
    const cached =
      isRefusal(failure) && failure.details.status !== 403
        ? await cache.check(operatorId, credentials)
        : null;
    if (cached === 'wrong') {
      throw new Refusal(
        'badCredentials',
        'Wrong operator code, staff ID or password',
      );
    }
    if (cached === null) {
      throw failure;
    }
    await setStaff(cached);
  };

  return {
    goStandalone: homeCurrency =>
      changeOwner(
        {mode: 'standalone', operatorId: null, apiUrl: null, homeCurrency},
        '',
      ),

    async link(typedUrl, credentials) {
      const apiUrl = apiUrlField(ports.http.schemes).parse(typedUrl);
      await ledger.transact(assertNoOpenTrip);
      const answer = await accounts.logIn(apiUrl, credentials);
      const {homeCurrency} = ledger.head().device;
      await changeOwner(
        {mode: 'linked', operatorId: answer.operatorId, apiUrl, homeCurrency},
        credentials.operatorCode,
      );
      await admit(answer, credentials);
    },

    signInByName: async typedName => {
      const name = nameField.parse(typedName);
      // The same name, however it is typed, is the same person at cash-up.
      const id = String(uuid.v5(codeKey(searchKey(name)), uuid.NIL));
      await setStaff({id, name, role: 'conductor', operatorId: null});
    },

    async signIn(credentials) {
      const {operatorId, apiUrl} = ledger.head().device;
      const linkedCode =
        catalog.edition().operator?.code ?? credentials.operatorCode;
      const differs = new Refusal(
        'operatorDiffers',
        'This phone is linked to another operator',
      );
      if (
        operatorId === null ||
        apiUrl === null ||
        codeKey(linkedCode) !== codeKey(credentials.operatorCode)
      ) {
        throw differs;
      }
      let answer: SignedIn;
      try {
        answer = await accounts.logIn(apiUrl, credentials);
      } catch (failure) {
        await signInFromCache(operatorId, credentials, failure);
        return 'cached';
      }
      if (answer.operatorId !== operatorId) {
        throw differs;
      }
      await admit(answer, credentials);
      return 'online';
    },

    async signOut() {
      await setStaff(null);
      const {operatorId} = ledger.head().device;
      if (operatorId !== null) {
        await accounts.logOut(operatorId);
      }
    },

    learnOf,
  };
};
