import {freshState, installNativeModule, nativeError} from './system';

export const disk = freshState(() => ({rows: new Map(), full: false}));

// The legacy store's methods are left out, so that using it fails.
installNativeModule('RNAsyncStorage', {
  getValues: async (database, keys) =>
    keys.map(key => ({
      key,
      value: disk.rows.get(`${database}/${key}`) ?? null,
    })),
  async setValues(database, entries) {
    if (disk.full) {
      throw nativeError('AsyncStorageError', 'database or disk is full');
    }
    entries.forEach(({key, value}) =>
      disk.rows.set(`${database}/${key}`, value),
    );
  },
  removeValues: async (database, keys) =>
    keys.forEach(key => disk.rows.delete(`${database}/${key}`)),
});
