import uuid from 'react-native-uuid';
import type {Credentials} from '@farestub/core/api/phone';
import {apiUrlField, nameField} from '@farestub/core/model';
import type {Currency, Staff, StaffStanding} from '@farestub/core/model';
import {Refusal, isRefusal} from '@farestub/core/refusal';
import {codeKey, searchKey} from '@farestub/core/text';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import type {Ownership} from '../catalog/catalog';
import {catalogKeys} from '../catalog/edition';
import {recordAudit} from '../ledger/records';
import {assertNoOpenTrip} from '../ledger/trips';
import {createAccounts} from './accounts';
import type {SignedIn} from './accounts';
import {createCredentialCache} from './credentialCache';

export interface Session {
  /** Ends first run, or leaves the operator. After first run, the caller has asked for the PIN. */
  goStandalone(currency: Currency): Promise<void>;
  /** The currency of the routes kept from an earlier time standalone. It outranks a new choice. */
  standaloneCurrency(): Promise<Currency | null>;
  /** Signs in online and links the phone to that operator. After first run, the caller has asked for the PIN. */
  link(apiUrl: string, credentials: Credentials): Promise<void>;
  signInByName(name: string): Promise<void>;
  /** Signs in to the linked operator. Another operator's code throws `operatorDiffers`. */
  signIn(credentials: Credentials): Promise<'online' | 'cached'>;
  /** Deletes no record. Throws `tripOpen` during a trip. */
  signOut(): Promise<void>;
  /** Takes in what a configuration says of the staff. */
  learnOf(operatorId: string, standings: StaffStanding[]): Promise<void>;
  /** Nobody signs in offline on a revoked phone. */
  learnOfRevocation(operatorId: string): Promise<void>;
}

const operatorDiffers = (): Refusal =>
  new Refusal('operatorDiffers', 'This phone is linked to another operator');

export const createSession = (base: ServiceBase, api: ApiClient): Session => {
  const {ports, ledger, catalog} = base;
  const accounts = createAccounts(base, api);
  const cache = createCredentialCache(ports);

  const setStaff = (staff: Staff | null): Promise<void> =>
    ledger.transact(tx => {
      assertNoOpenTrip(tx);
      tx.updateHead({staff, staffDismissed: false});
    });

  const changeOwner = (
    ownership: Ownership,
    operator = '',
    staff?: Staff,
  ): Promise<void> =>
    catalog.changeOwner(
      ownership,
      async tx => {
        if (tx.head.device.mode !== null) {
          const mode = ownership.mode ?? '';
          await recordAudit(tx, 'modeChange', {mode, operator});
        }
      },
      staff,
    );

  const takeConfig = async ({operatorId, config}: SignedIn): Promise<void> => {
    await cache.dropOutdated(operatorId, config.staff);
    await catalog.applyRemote(operatorId, config);
    // A deferred configuration has no version, and names only the operator.
    const {operator} = config;
    if (operator && !catalog.edition().operator) {
      await catalog.revise(() => ({fields: {operator}}));
    }
  };

  /** Who may sign in although the server did not let them. Throws the reason if nobody. */
  const fallBack = async (
    operatorId: string,
    credentials: Credentials,
    failure: unknown,
  ): Promise<Staff> => {
    if (isRefusal(failure, 'staffDismissed')) {
      await cache.forget(operatorId, credentials);
    } else if (isRefusal(failure, 'deviceRevoked')) {
      await cache.forgetAll(operatorId);
    }
    const cached = await cache.check(operatorId, credentials);
    if (cached !== null && cached !== 'wrong') {
      return cached;
    }
    // Without the server's word, the password may be right and merely new.
    throw cached === 'wrong' && isRefusal(failure) && !failure.details.status
      ? new Refusal(
          'cachedPasswordWrong',
          'That is not the password last used on this phone',
        )
      : failure;
  };

  return {
    goStandalone: homeCurrency =>
      changeOwner({
        mode: 'standalone',
        operatorId: null,
        apiUrl: null,
        homeCurrency,
      }),

    standaloneCurrency: async () =>
      (await ledger.read(catalogKeys.edition('standalone')))?.settings
        .currency ?? null,

    async link(typedUrl, credentials) {
      const apiUrl = apiUrlField(ports.http.schemes).parse(typedUrl);
      await ledger.transact(assertNoOpenTrip);
      const answer = await accounts.logIn(apiUrl, credentials);
      const {operatorId, staff} = answer;
      const {homeCurrency} = ledger.head().device;
      await cache.remember(operatorId, credentials, answer);
      await changeOwner(
        {mode: 'linked', operatorId, apiUrl, homeCurrency},
        credentials.operatorCode,
        staff,
      );
      await takeConfig(answer);
    },

    async signInByName(typedName) {
      const name = nameField.parse(typedName);
      if (ledger.head().device.mode === 'linked') {
        throw operatorDiffers();
      }
      // The same name, however it is typed, is the same person at cash-up.
      const id = String(uuid.v5(codeKey(searchKey(name)), uuid.NIL));
      await setStaff({id, name, role: 'conductor', operatorId: null});
    },

    async signIn(credentials) {
      const {operatorId, apiUrl} = ledger.head().device;
      const linkedCode =
        catalog.edition().operator?.code ?? credentials.operatorCode;
      if (
        operatorId === null ||
        apiUrl === null ||
        codeKey(linkedCode) !== codeKey(credentials.operatorCode)
      ) {
        throw operatorDiffers();
      }
      let answer: SignedIn;
      try {
        answer = await accounts.logIn(apiUrl, credentials);
      } catch (failure) {
        await setStaff(await fallBack(operatorId, credentials, failure));
        return 'cached';
      }
      if (answer.operatorId !== operatorId) {
        throw operatorDiffers();
      }
      await cache.remember(operatorId, credentials, answer);
      await takeConfig(answer);
      await setStaff(answer.staff);
      return 'online';
    },

    async signOut() {
      await setStaff(null);
      const {operatorId} = ledger.head().device;
      if (operatorId !== null) {
        await accounts.logOut(operatorId);
      }
    },

    async learnOf(operatorId, standings) {
      await cache.dropOutdated(operatorId, standings);
      await ledger.transact(tx => {
        const own = standings.find(({id}) => id === tx.head.staff?.id);
        if (own) {
          const leavesNow = !own.active && tx.head.openTripId === null;
          tx.updateHead(
            leavesNow ? {staff: null} : {staffDismissed: !own.active},
          );
        }
      });
    },

    learnOfRevocation: cache.forgetAll,
  };
};
