import {RECORD_KINDS} from '@farestub/core/model';
import type {RecordKind} from '@farestub/core/model';
import {NO_FIGURES, withExpense, withTicket} from '@farestub/core/reports';
import type {Recovery} from './journal';
import {keys} from './layout';
import type {RestoreMarker} from './layout';
import type {LedgerReader} from './reader';
import {fileUnderDay, saveDayBook} from './records';
import type {Transaction} from './transaction';

/** Returns the marker of the last restore if it started and did not complete. */
export const findIncompleteRestore = async (
  reader: LedgerReader,
): Promise<RestoreMarker | null> => {
  const marker = await reader.read(keys.restoreStarted);
  const completedId = await reader.read(keys.restoreCompleted);
  return marker?.id === completedId ? null : marker;
};

const getKeySuffixes = (storageKeys: string[], prefix: string): string[] =>
  storageKeys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));

/** Removes the gap between the last intact entry and the entries replayed from the journal. */
const compactRegister = async (
  tx: Transaction,
  kind: RecordKind,
  replayedKeys: ReadonlySet<string>,
): Promise<void> => {
  let intactCount = tx.head.registered[kind] ?? 0;
  if (intactCount === 0) {
    return;
  }
  const replayedIds: string[] = [];
  for (; intactCount > 0; intactCount--) {
    const key = keys.register(kind, intactCount - 1);
    const id = await tx.get(key);
    if (id === null) {
      continue;
    }
    if (!replayedKeys.has(key)) {
      break;
    }
    replayedIds.unshift(id);
  }
  replayedIds.forEach((id, offset) =>
    tx.put(keys.register(kind, intactCount + offset), id),
  );
  tx.updateHead({
    registered: {
      ...tx.head.registered,
      [kind]: intactCount + replayedIds.length,
    },
  });
};

const rebuildTripBook = async (
  tx: Transaction,
  reader: LedgerReader,
  tripId: string,
): Promise<void> => {
  const book = await tx.require(keys.book(tripId));
  const expenses = await reader.records('expenses', book.expenseIds);
  const inspections = await reader.records('inspections', book.inspectionIds);
  let figures = NO_FIGURES;
  for (const expense of expenses) {
    figures = withExpense(figures, expense);
  }
  await reader.visitTickets(book, tickets => {
    for (const ticket of tickets) {
      figures = withTicket(figures, ticket);
    }
  });
  tx.put(keys.book(tripId), {
    ...book,
    figures,
    expenseIds: expenses.map(({id}) => id),
    inspectionIds: inspections.map(({id}) => id),
  });
};

const rebuildDayIndex = async (
  tx: Transaction,
  reader: LedgerReader,
  day: string,
): Promise<void> => {
  const book = await tx.require(keys.day(day));
  const tripIds = book.trips.map(({trip}) => trip.id);
  const cashUps = await reader.records('cashUps', book.cashUpIds);
  const cashUpIds = cashUps.map(({id}) => id);
  saveDayBook(tx, day, {...book, trips: [], cashUpIds});
  for (const {id} of await reader.records('trips', tripIds)) {
    await fileUnderDay(tx, id);
  }
};

/**
 * A restore's commits are not journaled, so a power loss can drop them while the
 * journal replays later commits. Removes the references that those later commits
 * hold to the dropped records: register entries, trip books and day indexes.
 */
export const repairIncompleteRestore = async (
  tx: Transaction,
  reader: LedgerReader,
  recovery: Recovery,
): Promise<void> => {
  if (!(await findIncompleteRestore(reader))) {
    return;
  }
  const replayedKeys = recovery.writes.map(([key]) => key);
  for (const kind of RECORD_KINDS) {
    await compactRegister(tx, kind, new Set(replayedKeys));
  }
  const tripIds = getKeySuffixes(replayedKeys, keys.book(''));
  for (const {id} of await reader.records('trips', tripIds)) {
    await rebuildTripBook(tx, reader, id);
  }
  for (const day of getKeySuffixes(replayedKeys, keys.day(''))) {
    await rebuildDayIndex(tx, reader, day);
  }
};
