import {Refusal} from '@farestub/core/refusal';
import type {SecretsPort} from '../ports';
import {assertFormat} from './keyValue';
import type {Key} from './keyValue';

const KEYCHAIN_FORMAT = 1;

/** For a keychain call's `catch`, so that a broken keychain never passes for an empty one. */
export const refuseKeychain = (cause: unknown): never => {
  throw new Refusal(
    'keychainFailed',
    "The phone's secure storage is not working",
    {},
    {cause},
  );
};

export const readSecret = async <Value>(
  secrets: SecretsPort,
  item: Key<Value>,
): Promise<Value | null> => {
  const text = await secrets.get(item).catch(refuseKeychain);
  const stored = JSON.parse(text ?? 'null') as {
    format: number;
    value: Value;
  } | null;
  assertFormat(stored, KEYCHAIN_FORMAT);
  return stored?.value ?? null;
};

export const writeSecret = <Value>(
  secrets: SecretsPort,
  item: Key<Value>,
  value: NoInfer<Value>,
): Promise<void> =>
  secrets
    .set(item, JSON.stringify({format: KEYCHAIN_FORMAT, value}))
    .catch(refuseKeychain);
