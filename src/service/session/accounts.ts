import type {ResponseOf} from '@farestub/core/api/endpoint';
import {login, logout} from '@farestub/core/api/phone';
import type {Credentials} from '@farestub/core/api/phone';
import {isRefusal} from '@farestub/core/refusal';
import {codeKey} from '@farestub/core/text';
import {badAnswer, tokenItem} from '../api/client';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import {configSince} from '../catalog/catalog';
import {refuseKeychain} from '../storage/keychain';

export type SignedIn = ResponseOf<typeof login> & {operatorId: string};

/** The server's side of signing in, and the tokens that it gives. */
export interface Accounts {
  logIn(apiUrl: string, credentials: Credentials): Promise<SignedIn>;
  /** Ends the staff session if the server can be reached. Otherwise it expires by itself. */
  logOut(operatorId: string): Promise<void>;
}

/** The device token again, by what sign-in knows, so that it goes only to the server and operator that gave it. */
const proofItem = (apiUrl: string, {operatorCode}: Credentials): string =>
  `token.proof.${codeKey(operatorCode)}.${apiUrl}`;

export const createAccounts = (
  {ports, ledger, catalog}: ServiceBase,
  api: ApiClient,
): Accounts => {
  const {secrets} = ports;
  // A large network may never arrive within the timeout, so a second try leaves it to sync.
  let deferConfig = false;

  return {
    async logIn(apiUrl, credentials) {
      const {device} = ledger.head();
      const proof = proofItem(apiUrl, credentials);
      const token = await secrets.get(proof).catch(refuseKeychain);
      const {model, appVersion} = ports.device;
      const edition = catalog.edition();
      const body = {
        ...credentials,
        device: {id: device.id, model, appVersion, token: token ?? undefined},
        held: {operatorId: edition.owner, configVersion: configSince(edition)},
        deferConfig,
      };
      const answer = await api
        .call(login, {body}, {apiUrl})
        .catch((error: unknown) => {
          deferConfig ||= isRefusal(error, 'apiTimeout');
          throw error;
        });
      const {operatorId} = answer.staff;
      if (operatorId === null) {
        throw badAnswer();
      }
      await Promise.all([
        secrets.set(tokenItem('device', operatorId), answer.deviceToken),
        secrets.set(tokenItem('staff', operatorId), answer.token),
        secrets.set(proof, answer.deviceToken),
      ]).catch(refuseKeychain);
      return {...answer, operatorId};
    },

    async logOut(operatorId) {
      const item = tokenItem('staff', operatorId);
      const token = await secrets.get(item).catch(refuseKeychain);
      if (token !== null) {
        await secrets.remove(item).catch(refuseKeychain);
        api.call(logout, {}, {token}).catch(() => undefined);
      }
    },
  };
};
