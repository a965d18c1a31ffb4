import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretsPort} from '../service/ports';

const ACCOUNT = 'farestub';

/** Leads each stored value, so that none is empty: Android refuses those. */
const FORMAT = '1:';

export const createSecrets = (): SecretsPort => ({
  async get(service) {
    const item = await getGenericPassword({service});
    return item ? item.password.slice(FORMAT.length) : null;
  },
  async set(service, value) {
    await setGenericPassword(ACCOUNT, FORMAT + value, {
      service,
      // Usable with the screen locked, with no prompt, and on this phone alone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(service) {
    await resetGenericPassword({service});
  },
});
