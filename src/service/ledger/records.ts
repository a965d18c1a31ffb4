import type {
  AuditEntry,
  AuditKind,
  RecordKind,
  RecordOf,
  Trip,
} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {sumDaySales, summarizeTrip} from '@farestub/core/reports';
import {keys} from './layout';
import type {DayBook, QueueEntry, TripBook} from './layout';
import {enqueue} from './queues';
import type {Transaction} from './transaction';

const NO_DAY: DayBook = {trips: [], cashUpIds: []};

/** Tickets are found by serial and pings by count. Every other kind has a register. */
export type RegisteredKind = Exclude<RecordKind, 'tickets' | 'pings'>;

/** Lists a new record, so that it can be found without scanning the store. */
export const register = (
  tx: Transaction,
  kind: RecordKind,
  id: string,
): void => {
  if (kind !== 'tickets' && kind !== 'pings') {
    const position = tx.head.registered[kind] ?? 0;
    tx.put(keys.register(kind, position), id);
    tx.updateHead({registered: {...tx.head.registered, [kind]: position + 1}});
  }
};

/** Writes `book` and the day's sales, which are derived from it. */
export const saveDayBook = (
  tx: Transaction,
  day: string,
  book: DayBook,
): void => {
  tx.put(keys.day(day), book, 'bulky');
  tx.put(keys.daySales(day), sumDaySales(day, book.trips), 'bulky');
};

/** Does nothing if the day already lists `cashUpId`. */
export const addCashUpToDay = async (
  tx: Transaction,
  day: string,
  cashUpId: string,
): Promise<void> => {
  const book = (await tx.get(keys.day(day))) ?? NO_DAY;
  if (!book.cashUpIds.includes(cashUpId)) {
    saveDayBook(tx, day, {...book, cashUpIds: [...book.cashUpIds, cashUpId]});
  }
};

/** Puts a closed trip's present figures into its day. */
export const fileUnderDay = async (
  tx: Transaction,
  tripId: string,
): Promise<void> => {
  const trip = await tx.require(keys.record('trips', tripId));
  if (trip.status === 'open') {
    return;
  }
  const {stages} = await tx.require(keys.record('itineraries', tripId));
  const {figures} = await tx.require(keys.book(tripId));
  const day = (await tx.get(keys.day(trip.day))) ?? NO_DAY;
  const trips = new Map(day.trips.map(summary => [summary.trip.id, summary]));
  trips.set(tripId, summarizeTrip(trip, stages, figures));
  saveDayBook(tx, trip.day, {...day, trips: [...trips.values()]});
};

/** A closed trip is `synced` exactly while none of its records waits or is refused. */
export const countUnsynced = async (
  tx: Transaction,
  tripId: string,
  change: number,
): Promise<void> => {
  const unsynced = ((await tx.get(keys.unsynced(tripId))) ?? 0) + change;
  tx.put(keys.unsynced(tripId), unsynced);
  const trip = await tx.require(keys.record('trips', tripId));
  const status = unsynced === 0 ? 'synced' : 'closed';
  if (trip.status !== 'open' && trip.status !== status) {
    tx.put(keys.record('trips', tripId), {...trip, status});
  }
};

export const queueRecord = async (
  tx: Transaction,
  operatorId: string | null,
  entry: QueueEntry,
): Promise<void> => {
  const key = keys.record(entry.kind, entry.id);
  if (operatorId === null || tx.isWaiting(key)) {
    return;
  }
  tx.queued.add(key);
  enqueue(tx, `outbox:${operatorId}`, entry);
  if (entry.tripId !== null) {
    await countUnsynced(tx, entry.tripId, 1);
  }
};

/**
 * Writes a record and queues it for its operator: the trip's, or else the one
 * that the phone is linked to now.
 */
export const saveRecord = async <Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  record: RecordOf[Kind],
  tripId: string | null,
): Promise<void> => {
  const key = keys.record(kind, record.id);
  tx.put(key, record, kind === 'itineraries' ? 'bulky' : 'recent');
  if (record.rev === 1) {
    register(tx, kind, record.id);
  }
  const {operatorId} =
    tripId === null ? tx.head.device : await tx.require(keys.book(tripId));
  await queueRecord(tx, operatorId, {kind, id: record.id, tripId});
};

export const revise = <Revised extends {rev: number}>(
  record: Revised,
  changes: Partial<NoInfer<Revised>>,
): Revised => ({
  ...record,
  ...changes,
  rev: record.rev + 1,
});

export const updateBook = async (
  tx: Transaction,
  tripId: string,
  change: (book: TripBook) => Partial<TripBook>,
): Promise<void> => {
  const book = await tx.require(keys.book(tripId));
  tx.put(keys.book(tripId), {...book, ...change(book)});
  await fileUnderDay(tx, tripId);
};

export const requireOpenTrip = async (tx: Transaction): Promise<Trip> => {
  if (tx.head.openTripId === null) {
    throw new Refusal('noOpenTrip', 'No trip is open');
  }
  return tx.require(keys.record('trips', tx.head.openTripId));
};

export const recordAudit = (
  tx: Transaction,
  kind: AuditKind,
  details: AuditEntry['details'],
  tripId: string | null = tx.head.openTripId,
): Promise<void> =>
  saveRecord(
    tx,
    'audits',
    {
      id: tx.newId(),
      rev: 1,
      kind,
      tripId,
      staffName: tx.head.staff?.name ?? null,
      details,
      at: tx.now,
    },
    tripId,
  );
