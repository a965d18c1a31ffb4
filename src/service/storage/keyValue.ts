import {Refusal} from '@farestub/core/refusal';
import type {StoragePort} from '../ports';

/** A storage key that knows the type of its JSON value. */
export type Key<Value> = string & {readonly valueType?: Value};

export const KEYS_PER_CALL = 500;

/** For values of several kilobytes. A sale's commit may have to wait for one such write. */
const LARGE_VALUES_PER_CALL = 50;

export const splitIntoChunks = <Item>(
  items: readonly Item[],
  size = KEYS_PER_CALL,
): Item[][] =>
  Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** `null` for a missing key. A failed or garbled read throws, so it can't pass for one. */
export const readMany = async <Value>(
  storage: StoragePort,
  keys: readonly Key<Value>[],
): Promise<(Value | null)[]> => {
  try {
    const values: (Value | null)[] = [];
    for (const chunk of splitIntoChunks(keys)) {
      const found = await storage.getMany(chunk);
      values.push(
        ...chunk.map(key => JSON.parse(found[key] ?? 'null') as Value | null),
      );
    }
    return values;
  } catch (cause) {
    throw new Refusal(
      'storageUnreadable',
      "The phone's storage could not be read",
      {},
      {cause},
    );
  }
};

/** One transaction. */
export const writeAtomically = async (
  storage: StoragePort,
  entries: readonly [string, string][],
): Promise<void> => {
  try {
    await storage.setMany(Object.fromEntries(entries));
  } catch (cause) {
    throw new Refusal(
      'storageFull',
      "Nothing was saved: the phone's storage is full or failing",
      {},
      {cause},
    );
  }
};

/** Several transactions, for records that nothing points at yet. */
export const writeInParts = async (
  storage: StoragePort,
  entries: readonly [string, unknown][],
): Promise<void> => {
  for (const chunk of splitIntoChunks(entries, LARGE_VALUES_PER_CALL)) {
    await writeAtomically(
      storage,
      chunk.map(([key, value]) => [key, JSON.stringify(value)]),
    );
  }
};

/** Frees records that nothing points at any more. A failure only leaves them there. */
export const sweep = async (
  storage: StoragePort,
  keys: readonly string[],
): Promise<void> => {
  for (const chunk of splitIntoChunks(keys)) {
    await storage.removeMany(chunk).catch(() => undefined);
  }
};

export const assertFormat = (
  stored: {format: number} | null | undefined,
  known: number,
): void => {
  if (stored && stored.format !== known) {
    throw new Refusal(
      'storageNewer',
      'A newer Farestub saved these records: update the app',
    );
  }
};
