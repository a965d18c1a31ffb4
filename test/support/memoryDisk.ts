import type {SecretsPort, StoragePort} from '../../src/service/ports';

const UNDOABLE_COMMITS = 500;

export interface DiskWrite {
  to: 'storage' | 'secrets';
  /** Performs the write. A fault may skip it, throw, or never answer. */
  apply(): void;
}

/** A phone's store and keychain in memory, with the faults of the real ones. */
export const createMemoryDisk = () => {
  const values = new Map<string, string>();
  const secretValues = new Map<string, string>();
  const undo: [string, string | undefined][][] = [];
  const put = (
    map: Map<string, string>,
    [key, value]: [string, string | undefined],
  ) => (value === undefined ? map.delete(key) : map.set(key, value));

  const commit = (entries: [string, string | undefined][]) => {
    undo.push(entries.map(([key]) => [key, values.get(key)]));
    if (undo.length > UNDOABLE_COMMITS) {
      undo.shift();
    }
    entries.forEach(entry => put(values, entry));
  };

  const fail = (when: boolean, message: string) => {
    if (when) {
      throw new Error(message);
    }
  };

  const storage: StoragePort = {
    async getMany(keys) {
      fail(disk.unreadable, 'disk I/O error');
      const found = keys.map(key => [key, values.get(key) ?? null] as const);
      disk.traffic.keysRead += keys.length;
      found.forEach(
        ([, value]) => (disk.traffic.bytesRead += value?.length ?? 0),
      );
      return Object.fromEntries(found);
    },
    async setMany(record) {
      fail(disk.full, 'database or disk is full');
      const entries = Object.entries(record);
      disk.traffic.keysWritten += entries.length;
      entries.forEach(
        ([, value]) => (disk.traffic.bytesWritten += value.length),
      );
      await disk.onWrite({to: 'storage', apply: () => commit(entries)});
    },
    async removeMany(keys) {
      await disk.onWrite({
        to: 'storage',
        apply: () => commit(keys.map(key => [key, undefined])),
      });
    },
  };

  const writeSecret = async (name: string, value?: string) => {
    fail(disk.keychainBroken || disk.full || value === '', 'keystore failure');
    await disk.onWrite({
      to: 'secrets',
      apply: () => put(secretValues, [name, value]),
    });
  };

  const secrets: SecretsPort = {
    async get(name) {
      fail(disk.keychainBroken, 'keystore failure');
      return secretValues.get(name) ?? null;
    },
    set: writeSecret,
    remove: name => writeSecret(name),
  };

  const disk = {
    storage,
    secrets,
    values,
    secretValues,
    full: false,
    unreadable: false,
    keychainBroken: false,
    traffic: {keysRead: 0, bytesRead: 0, keysWritten: 0, bytesWritten: 0},
    onWrite: (write: DiskWrite): void | Promise<void> => write.apply(),
    /** What a power cut does to the store. The keychain keeps everything. */
    dropLastCommits(count: number) {
      undo
        .splice(Math.max(0, undo.length - count))
        .reverse()
        .flat()
        .forEach(entry => put(values, entry));
      undo.length = 0;
    },
    /** The system has written everything out: no power cut can drop it now. */
    flush() {
      undo.length = 0;
    },
  };
  return disk;
};
