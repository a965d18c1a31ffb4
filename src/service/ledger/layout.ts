import type {Pricing} from '@farestub/core/fares';
import type {
  Device,
  PackedRoute,
  RecordKind,
  RecordOf,
  Staff,
  Ticket,
} from '@farestub/core/model';
import type {DaySales, TripFigures, TripSummary} from '@farestub/core/reports';
import {codeKey} from '@farestub/core/text';
import type {Key} from '../storage/keyValue';
import type {JournalPage} from './journal';
import type {SerialRange} from './serialRanges';

export const LEDGER_FORMAT = 1;

/** A queue holds the entries from `first` up to, not including, `next`. */
export interface Span {
  first: number;
  next: number;
}

export type QueueName = `${'outbox' | 'refused'}:${string}`;

/** Written by every commit, so nothing in it grows with history. */
export interface Head {
  format: number;
  seq: number;
  device: Device;
  /** Who is signed in. */
  staff: Staff | null;
  /** They may finish the open trip, and are then signed out. */
  staffDismissed: boolean;
  nextSerial: number;
  openTripId: string | null;
  /** Wall time at this commit, and the latest ever seen. */
  committedMs: number;
  latestMs: number;
  /** How many ids each kind's register holds. */
  registered: Partial<Record<RecordKind, number>>;
  queues: Record<QueueName, Span>;
  reprintQueue: SerialRange[];
}

/** What the phone keeps about a trip, beside the records that it syncs. */
export interface TripBook {
  /** The installation that sold the trip's tickets. */
  deviceId: string;
  /** Where the trip's records go. `null` is nowhere. */
  operatorId: string | null;
  figures: TripFigures;
  lastSale: Ticket[];
  expenseIds: string[];
  inspectionIds: string[];
}

/** The route, fares and rules of the open trip. */
export interface StoredTariff extends Pricing {
  route: PackedRoute;
}

/** A day's closed trips, and its cash-ups. */
export interface DayBook {
  trips: TripSummary[];
  cashUpIds: string[];
}

export interface QueueEntry {
  kind: RecordKind;
  id: string;
  tripId: string | null;
  /** Why the server refused it. */
  reason?: string;
}

export interface RestoreMarker {
  id: string;
  fileName: string;
}

export const keys = {
  head: 'ledger' as Key<Head>,
  /** Keys that a kill may have kept out of the journal. */
  unjournaled: 'unjournaled' as Key<[string, JournalPage][]>,
  restoreStarted: 'restoreStarted' as Key<RestoreMarker>,
  /** The marker's id. Not journaled, so a power loss that drops restored records drops it too. */
  restoreCompleted: 'restoreCompleted' as Key<string>,
  record: <Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Key<RecordOf[Kind]> => `${kind}:${id}`,
  register: (kind: RecordKind, position: number): Key<string> =>
    `register:${kind}:${position}`,
  book: (tripId: string): Key<TripBook> => `book:${tripId}`,
  tariff: (tripId: string): Key<StoredTariff> => `tariff:${tripId}`,
  pingCount: (tripId: string): Key<number> => `pingCount:${tripId}`,
  /** How many of a trip's records the server has yet to accept. */
  unsynced: (tripId: string): Key<number> => `unsynced:${tripId}`,
  day: (day: string): Key<DayBook> => `day:${day}`,
  /** The sum of a day's closed trips in each currency, for the week and month reports. */
  daySales: (day: string): Key<DaySales[]> => `daySales:${day}`,
  queueEntry: (queue: QueueName, position: number): Key<QueueEntry> =>
    `${queue}:${position}`,
  /** Set before a slip's first byte goes out. */
  slipSent: (firstTicketId: string): Key<boolean> => `sent:${firstTicketId}`,
  /** The serial that used a pass (on its trip), a booking or a wallet reference. */
  claim: ({
    payment,
    paymentRef,
    tripId,
  }: Pick<Ticket, 'payment' | 'paymentRef' | 'tripId'>): Key<number | null> =>
    `claim:${payment === 'pass' ? tripId : payment}:${codeKey(paymentRef ?? '')}`,
};
