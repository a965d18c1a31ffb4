import {Mutex} from 'async-mutex';
import type {Credentials} from '@farestub/core/api/phone';
import type {Staff, StaffStanding} from '@farestub/core/model';
import {codeKey} from '@farestub/core/text';
import type {Ports} from '../ports';
import {hashSecret, matchesHash} from '../secretHash';
import type {SecretHash} from '../secretHash';
import {readSecret, writeSecret} from '../storage/keychain';
import type {Key} from '../storage/keyValue';

/** The staff who signed in most recently can do so offline. */
const CACHED_STAFF = 50;

interface CachedCredential {
  staffKey: string;
  staff: Staff;
  credentialVersion: number;
  passwordHash: SecretHash;
}

export interface CredentialCache {
  remember(
    operatorId: string,
    typed: Credentials,
    answer: Pick<CachedCredential, 'staff' | 'credentialVersion'>,
  ): Promise<void>;
  /** The staff record when the password matches; `wrong` when it doesn't; `null` when none is cached. */
  check(
    operatorId: string,
    typed: Credentials,
  ): Promise<Staff | 'wrong' | null>;
  forget(operatorId: string, typed: Credentials): Promise<void>;
  forgetAll(operatorId: string): Promise<void>;
  /** Erases the credentials of staff who were dismissed or have a new password. */
  dropOutdated(operatorId: string, standings: StaffStanding[]): Promise<void>;
}

const cacheItem = (operatorId: string): Key<CachedCredential[]> =>
  `credentials.${operatorId}`;

export const createCredentialCache = ({
  secrets,
  crypto,
}: Ports): CredentialCache => {
  const turns = new Mutex();
  const read = async (operatorId: string): Promise<CachedCredential[]> =>
    (await readSecret(secrets, cacheItem(operatorId))) ?? [];

  const replace = (
    operatorId: string,
    drops: (cached: CachedCredential) => boolean,
    ...added: CachedCredential[]
  ): Promise<void> =>
    turns.runExclusive(async () => {
      const held = await read(operatorId);
      if (added.length > 0 || held.some(drops)) {
        const kept = held.filter(cached => !drops(cached));
        await writeSecret(
          secrets,
          cacheItem(operatorId),
          [...kept, ...added].slice(-CACHED_STAFF),
        );
      }
    });

  const isFor = (typed: Credentials) => (cached: CachedCredential) =>
    cached.staffKey === codeKey(typed.staffId);

  return {
    remember: async (operatorId, typed, {staff, credentialVersion}) =>
      replace(
        operatorId,
        cached => isFor(typed)(cached) || cached.staff.id === staff.id,
        {
          staffKey: codeKey(typed.staffId),
          staff,
          credentialVersion,
          passwordHash: await hashSecret(crypto, typed.password),
        },
      ),
    async check(operatorId, typed) {
      const cached = (await read(operatorId)).find(isFor(typed));
      if (!cached) {
        return null;
      }
      return (await matchesHash(crypto, typed.password, cached.passwordHash))
        ? cached.staff
        : 'wrong';
    },
    forget: (operatorId, typed) => replace(operatorId, isFor(typed)),
    forgetAll: operatorId => replace(operatorId, () => true),
    dropOutdated: (operatorId, standings) =>
      replace(operatorId, cached =>
        standings.some(
          ({id, active, credentialVersion}) =>
            id === cached.staff.id &&
            (!active || credentialVersion > cached.credentialVersion),
        ),
      ),
  };
};
