import {requestPinCode, verifyPinCode} from '@farestub/core/api/phone';
import {pinField} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {codeKey} from '@farestub/core/text';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import {newCode} from '../ids';
import {hashSecret, matchesHash} from '../secretHash';
import type {SecretHash} from '../secretHash';
import {readSecret, writeSecret} from '../storage/keychain';
import type {Key} from '../storage/keyValue';
import {createAttempts} from './attempts';

interface StoredPin {
  adminPinHash: SecretHash;
  recoveryHash: SecretHash | null;
}

/** Each operator has a PIN of its own, so one chosen while standalone opens nothing once linked. */
const pinItem = (operatorId: string | null): Key<StoredPin> =>
  `pin.hash.${operatorId ?? 'standalone'}`;

export interface Pin {
  /** Rejects when the keychain is broken. */
  isSet(): Promise<boolean>;
  /** Throws `pinWrong` (with `count` tries left), `pinLocked` or `pinNotSet`. */
  verify(pin: string): Promise<void>;
  lockedForMs(): Promise<number>;
  /** Sets the PIN for standalone mode, before turning to it. Resolves to the recovery key. */
  setUp(pin: string): Promise<string>;
  /** Standalone only. The caller has asked for the old PIN. */
  change(pin: string): Promise<void>;
  /** Standalone only. Uses the key up, and resolves to a new one. Throws `recoveryKeyWrong`. */
  recover(recoveryKey: string, pin: string): Promise<string>;
  /** Linked only. Mails a code to the operator's administrators. */
  requestCode(): Promise<{expiresInS: number}>;
  /** Linked only. */
  setWithCode(code: string, pin: string): Promise<void>;
}

/** A recovery key has no I, L or O, so a person who reads one means 1 or 0. */
const asIssued = (typedKey: string): string =>
  codeKey(typedKey).replace(/[IL]/g, '1').replace(/O/g, '0');

export const createPin = (base: ServiceBase, api: ApiClient): Pin => {
  const {secrets, crypto} = base.ports;
  const attempts = createAttempts(base);
  const operatorId = (): string | null => base.ledger.head().device.operatorId;

  const stored = async (): Promise<StoredPin> => {
    const found = await readSecret(secrets, pinItem(operatorId()));
    if (!found) {
      throw new Refusal('pinNotSet', 'No PIN is set on this phone');
    }
    return found;
  };

  const recoveryHash = async (): Promise<SecretHash> => {
    const {recoveryHash: found} = await stored();
    if (!found) {
      throw new Refusal(
        'pinNeedsCode',
        "On a linked phone, this takes a code from the operator's administrators",
      );
    }
    return found;
  };

  const store = async (
    owner: string | null,
    pin: string,
    recovery: SecretHash | null,
  ): Promise<void> =>
    writeSecret(secrets, pinItem(owner), {
      adminPinHash: await hashSecret(crypto, pinField.parse(pin)),
      recoveryHash: recovery,
    });

  const setUp: Pin['setUp'] = async pin => {
    const groups = Array.from({length: 4}, () => newCode(crypto, 4));
    await store(null, pin, await hashSecret(crypto, groups.join('')));
    return groups.join('-');
  };

  return {
    isSet: async () =>
      (await readSecret(secrets, pinItem(operatorId()))) !== null,
    async verify(pin) {
      const {adminPinHash} = await stored();
      await attempts.attempt(
        () => matchesHash(crypto, pin, adminPinHash),
        count => new Refusal('pinWrong', 'Wrong PIN', {count}),
      );
    },
    lockedForMs: attempts.lockedForMs,
    setUp,
    change: async pin => store(null, pin, await recoveryHash()),
    async recover(recoveryKey, pin) {
      const hash = await recoveryHash();
      await attempts.attempt(
        () => matchesHash(crypto, asIssued(recoveryKey), hash),
        count => new Refusal('recoveryKeyWrong', 'Wrong recovery key', {count}),
      );
      return setUp(pin);
    },
    requestCode: () => api.call(requestPinCode, {}),
    async setWithCode(code, pin) {
      pinField.parse(pin);
      await api.call(verifyPinCode, {body: {code}});
      await store(operatorId(), pin, null);
    },
  };
};
