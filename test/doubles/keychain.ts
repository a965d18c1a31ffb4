import {freshState, installNativeModule, nativeError} from './system';

export const keychain = freshState(() => ({items: new Map(), broken: false}));

const items = () => {
  if (keychain.broken) {
    throw nativeError('E_STORAGE_ACCESS_ERROR', 'Could not access Keystore');
  }
  return keychain.items;
};

const constants = {
  SECURITY_LEVEL_ANY: 'ANY',
  SECURITY_LEVEL_SECURE_SOFTWARE: 'SECURE_SOFTWARE',
  SECURITY_LEVEL_SECURE_HARDWARE: 'SECURE_HARDWARE',
};

installNativeModule('RNKeychainManager', {
  getConstants: () => constants,
  async setGenericPasswordForOptions(options, username, password) {
    if (!username || !password) {
      throw nativeError('E_INVALID_PARAMETERS');
    }
    items().set(options.service, {...options, username, password});
    return {service: options.service, storage: options.storage};
  },
  getGenericPasswordForOptions: async ({service}) =>
    items().get(service) ?? false,
  async resetGenericPasswordForOptions({service}) {
    items().delete(service);
    return true;
  },
});
