import {keys} from '../../ledger/layout';
import type {Ledger} from '../../ledger/ledger';
import {saveDayBook} from '../../ledger/records';
import {numbersIn} from '../../ledger/serialRanges';
import type {Transaction} from '../../ledger/transaction';
import type {StoragePort} from '../../ports';
import {readMany, splitIntoChunks} from '../../storage/keyValue';

const SWAPS_PER_COMMIT = 200;

interface Timestamped {
  id: string;
  timestamp: string;
}

/** The sort key is the running maximum timestamp, so a clock rollback reorders nothing. */
const addSortKeys = <Item extends Timestamped>(
  items: Item[],
): {item: Item; sortKey: number}[] => {
  let sortKey = -Infinity;
  return items.map(item => {
    sortKey = Math.max(sortKey, Date.parse(item.timestamp));
    return {item, sortKey};
  });
};

/** Interleaves backup and local items by time, preserving the order within each sequence. */
const interleaveByTime = <Item extends Timestamped>(
  items: Item[],
  backupIds: ReadonlySet<string>,
): Item[] => {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const backupItems = [...backupIds].flatMap(id => itemsById.get(id) ?? []);
  const localItems = items.filter(({id}) => !backupIds.has(id));
  return [...addSortKeys(backupItems), ...addSortKeys(localItems)]
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({item}) => item);
};

export const sortDayTrips = async (
  tx: Transaction,
  day: string,
  backupIds: ReadonlySet<string>,
): Promise<void> => {
  const book = await tx.require(keys.day(day));
  const items = book.trips.map(summary => ({
    id: summary.trip.id,
    timestamp: summary.trip.startedAt,
    summary,
  }));
  const trips = interleaveByTime(items, backupIds).map(({summary}) => summary);
  if (trips.some((summary, index) => summary !== book.trips[index])) {
    saveDayBook(tx, day, {...book, trips});
  }
};

/** Sorts by swapping entries, so the register lists every record after each commit. */
export const sortRegister = async (
  ledger: Ledger,
  storage: StoragePort,
  kind: 'trips' | 'audits',
  backupIds: ReadonlySet<string>,
): Promise<void> => {
  const count = ledger.head().registered[kind] ?? 0;
  const ids = await readMany(
    storage,
    numbersIn([0, count - 1]).map(index => keys.register(kind, index)),
  );
  const items: Timestamped[] = [];
  await ledger.visitRegistered(
    kind,
    records => {
      for (const record of records) {
        const timestamp = 'at' in record ? record.at : record.startedAt;
        items.push({id: record.id, timestamp});
      }
    },
    count,
  );

  const indexById = new Map(ids.map((id, index) => [id, index]));
  const setEntry = (
    tx: Transaction,
    index: number,
    id: string | null,
  ): void => {
    ids[index] = id;
    indexById.set(id, index);
    tx.put<string | null>(keys.register(kind, index), id);
  };
  const sortedEntries = [...interleaveByTime(items, backupIds).entries()];
  for (const batch of splitIntoChunks(sortedEntries, SWAPS_PER_COMMIT)) {
    await ledger.transactWithoutJournal(tx => {
      for (const [targetIndex, {id}] of batch) {
        const currentIndex = indexById.get(id) ?? targetIndex;
        if (currentIndex !== targetIndex) {
          setEntry(tx, currentIndex, ids[targetIndex] ?? null);
          setEntry(tx, targetIndex, id);
        }
      }
    });
  }
};
