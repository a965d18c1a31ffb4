import {Refusal} from '@farestub/core/refusal';

/** For a keychain call's `catch`, so that a broken keychain never passes for an empty one. */
export const refuseKeychain = (cause: unknown): never => {
  throw new Refusal(
    'keychainFailed',
    "The phone's secure storage is not working",
    {},
    {cause},
  );
};
