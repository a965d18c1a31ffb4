import type {Device, Staff, Trip} from '@farestub/core/model';
import type {Key} from '../storage/keyValue';
import {isClockBehind} from './clockWatch';
import {keys} from './layout';
import type {Head, StoredTariff, TripBook} from './layout';
import {queueLength} from './queues';
import {countSerials} from './serialRanges';
import type {Transaction} from './transaction';

export interface OpenTrip {
  trip: Trip;
  book: TripBook;
  tariff: StoredTariff;
}

/** The part of the ledger that is held in memory, for the screens. */
export interface LedgerView {
  /** Rises with each commit. */
  seq: number;
  device: Device;
  staff: Staff | null;
  open: OpenTrip | null;
  /** Tickets in the reprint queue, those now printing included. */
  awaitingPrint: number;
  /** Records for the present operator that wait to go up, and that it refused. */
  awaitingSync: number;
  refused: number;
  clockBehind: boolean;
}

export const viewOf = (head: Head, open: OpenTrip | null): LedgerView => ({
  seq: head.seq,
  device: head.device,
  staff: head.staff,
  open,
  awaitingPrint: countSerials(head.reprintQueue),
  awaitingSync: queueLength(head, `outbox:${head.device.operatorId}`),
  refused: queueLength(head, `refused:${head.device.operatorId}`),
  clockBehind: isClockBehind(head),
});

export const loadOpenTrip = async (
  tx: Transaction,
): Promise<OpenTrip | null> => {
  const tripId = tx.head.openTripId;
  if (tripId === null) {
    return null;
  }
  const [trip, book, tariff] = await Promise.all([
    tx.require(keys.record('trips', tripId)),
    tx.require(keys.book(tripId)),
    tx.require(keys.tariff(tripId)),
    // Read into the writer's cache, so that the first sale does not wait for them.
    tx.get(keys.record('itineraries', tripId)),
    tx.get(keys.unsynced(tripId)),
  ]);
  return {trip, book, tariff};
};

/** The open trip after a commit. What the commit left alone keeps its identity. */
export const openTripAfter = (
  tx: Transaction,
  before: OpenTrip | null,
): OpenTrip | null => {
  const tripId = tx.head.openTripId;
  if (tripId === null) {
    return null;
  }
  const written = <Value>(key: Key<Value>): Value | undefined =>
    tx.writes.get(key)?.value as Value | undefined;
  const trip = written(keys.record('trips', tripId)) ?? before?.trip;
  const book = written(keys.book(tripId)) ?? before?.book;
  const tariff = written(keys.tariff(tripId)) ?? before?.tariff;
  if (trip === before?.trip && book === before?.book) {
    return before;
  }
  return trip && book && tariff ? {trip, book, tariff} : null;
};
