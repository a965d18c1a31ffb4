import {ticketId} from '@farestub/core/model';
import type {
  RecordKind,
  RecordOf,
  Stop,
  Ticket,
  Trip,
} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import type {StoragePort} from '../ports';
import {readMany} from '../storage/keyValue';
import type {Key} from '../storage/keyValue';
import {keys} from './layout';
import type {Head, TripBook} from './layout';
import type {RegisteredKind} from './records';
import {numbersIn, splitIntoPages} from './serialRanges';

export interface TripDetail {
  trip: Trip;
  stages: Stop[];
  book: TripBook;
}

type PageVisitor<Item> = (page: Item[]) => void | Promise<void>;

/** Reads that wait for no transaction and hold up none. */
export interface LedgerReader {
  read<Value>(key: Key<Value>): Promise<Value | null>;
  /** The values that exist, in the order asked. */
  readAll<Value>(wanted: readonly Key<Value>[]): Promise<Value[]>;
  records<Kind extends RecordKind>(
    kind: Kind,
    ids: readonly string[],
  ): Promise<RecordOf[Kind][]>;
  /** A page of a kind's records, newest first. */
  newest<Kind extends RegisteredKind>(
    kind: Kind,
    limit: number,
    skip?: number,
  ): Promise<RecordOf[Kind][]>;
  trip(tripId: string): Promise<TripDetail>;
  /** By serial, voided ones included. */
  ticketsOf(book: TripBook): Promise<Ticket[]>;
  /** Calls `visit` with each page of the trip's tickets, in serial order. */
  visitTickets(book: TripBook, visit: PageVisitor<Ticket>): Promise<void>;
  /** Calls `visit` with each page of the first `count` records of `kind`, oldest first. */
  visitRegistered<Kind extends RegisteredKind>(
    kind: Kind,
    visit: PageVisitor<RecordOf[Kind]>,
    count?: number,
  ): Promise<void>;
}

export const createReader = (
  storage: StoragePort,
  head: () => Head,
): LedgerReader => {
  const read: LedgerReader['read'] = async key =>
    (await readMany(storage, [key]))[0] ?? null;
  const readAll: LedgerReader['readAll'] = async wanted =>
    (await readMany(storage, wanted)).filter(value => value !== null);
  const records: LedgerReader['records'] = (kind, ids) =>
    readAll(ids.map(id => keys.record(kind, id)));

  return {
    read,
    readAll,
    records,
    async visitTickets({deviceId, figures: {serials}}, visit) {
      if (!serials) {
        return;
      }
      for (const page of splitIntoPages([serials.first, serials.last])) {
        const ids = numbersIn(page).map(serial => ticketId(deviceId, serial));
        await visit(await records('tickets', ids));
      }
    },
    async visitRegistered(kind, visit, count = head().registered[kind] ?? 0) {
      for (const page of splitIntoPages([0, count - 1])) {
        const registerKeys = numbersIn(page).map(index =>
          keys.register(kind, index),
        );
        await visit(await records(kind, await readAll(registerKeys)));
      }
    },
    async newest(kind, limit, skip = 0) {
      const last = (head().registered[kind] ?? 0) - 1 - skip;
      const positions = numbersIn([
        Math.max(0, last - limit + 1),
        last,
      ]).reverse();
      return records(
        kind,
        await readAll(positions.map(position => keys.register(kind, position))),
      );
    },
    async trip(tripId) {
      const [trip, itinerary, book] = await Promise.all([
        read(keys.record('trips', tripId)),
        read(keys.record('itineraries', tripId)),
        read(keys.book(tripId)),
      ]);
      if (!trip || !itinerary || !book) {
        throw new Refusal('recordMissing', 'That record is not on this phone');
      }
      return {trip, stages: itinerary.stages, book};
    },
    ticketsOf: ({deviceId, figures: {serials}}) =>
      records(
        'tickets',
        (serials ? numbersIn([serials.first, serials.last]) : []).map(serial =>
          ticketId(deviceId, serial),
        ),
      ),
  };
};
