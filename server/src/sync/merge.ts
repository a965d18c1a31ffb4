import type {RefusedRecord, SyncResponse} from '@farestub/core/api/sync';
import {RECORD_KINDS} from '@farestub/core/model';
import type {
  LocationPing,
  RecordKind,
  RecordOf,
  Ticket,
} from '@farestub/core/model';
import {withExpense, withTicket} from '@farestub/core/reports';
import {EMPTY_BOOK} from './book';
import type {TripBook} from './book';
import {tripIdOf} from './held';
import type {Held, RowKind} from './held';
import {conflictBetween} from './revisions';
import type {Owned} from './statements';
import type {Batch, Sender} from './types';

export type Verdicts = Pick<SyncResponse, 'accepted' | 'refused'>;

type Rows = {[Kind in RecordKind]?: Owned<Kind>[]};

/** A trip's book, as a batch leaves it. */
export interface ChangedBook {
  id: string;
  sender: Sender;
  /** `null` when this batch opens it. */
  before: TripBook | null;
  book: TripBook;
  addedTickets: Ticket[];
}

/** What a batch comes to, once it is laid over what is held. */
export interface Merged extends Verdicts {
  batch: Batch;
  added: Rows;
  revised: Rows;
  books: Map<string, ChangedBook>;
}

const isLater = (ping: LocationPing, last: TripBook['lastPing']): boolean => {
  const afterMs = last ? Date.parse(ping.at) - Date.parse(last.at) : 1;
  return afterMs === 0 && last ? ping.id > last.id : afterMs > 0;
};

/** How a record that is new, or replaces `before`, enters its trip's book. */
const ENTRIES: {
  [Kind in RecordKind]?: (
    changed: ChangedBook,
    record: RecordOf[Kind],
    before: RecordOf[Kind] | null,
  ) => void;
} = {
  trips({book}, trip) {
    book.trip = trip;
  },
  tickets({book, addedTickets}, ticket, before) {
    book.figures = withTicket(book.figures, ticket, before);
    if (!before) {
      addedTickets.push(ticket);
    }
  },
  expenses({book}, expense, before) {
    book.figures = withExpense(book.figures, expense, before);
  },
  pings({book}, ping) {
    if (isLater(ping, book.lastPing)) {
      book.lastPing = {id: ping.id, at: ping.at, lat: ping.lat, lng: ping.lng};
    }
  },
};

/** Pings are not read: they are kept under their trip, and the database picks the revision. */
const heldRecord = <Kind extends RecordKind>(
  held: Held,
  kind: Kind,
  id: string,
): Owned<Kind> | undefined => {
  if (kind === 'trips') {
    const {book, deviceKey} = held.books.get(id) ?? {};
    const trip = book?.trip as RecordOf[Kind] | null | undefined;
    return trip && deviceKey ? {...trip, deviceKey} : undefined;
  }
  return kind === 'pings'
    ? undefined
    : (held.rows[kind as RowKind].get(id) as Owned<Kind> | undefined);
};

/** Takes a record in, or gives the reason why not. A replay changes nothing. */
const mergeRecord = <Kind extends RecordKind>(
  held: Held,
  merged: Merged,
  kind: Kind,
  record: RecordOf[Kind],
): string | null => {
  const {sender} = merged.batch;
  const {deviceKey, operatorId} = sender;
  const before = heldRecord(held, kind, record.id);
  if (before && before.deviceKey !== deviceKey) {
    return 'The id belongs to another device';
  }
  const tripId = tripIdOf(kind, record);
  const stored = tripId === null ? undefined : held.books.get(tripId);
  if (stored && stored.deviceKey !== deviceKey) {
    return 'The trip belongs to another device';
  }
  const conflict = before ? conflictBetween(kind, before, record) : null;
  if (conflict || (before && record.rev <= before.rev)) {
    return conflict;
  }

  const rows = (before ? merged.revised : merged.added) as Record<
    Kind,
    object[] | undefined
  >;
  (rows[kind] ??= []).push({deviceKey, operatorId, ...record});
  if (tripId !== null) {
    const changed = merged.books.get(tripId) ?? {
      id: tripId,
      sender,
      before: stored?.book ?? null,
      book: {...(stored?.book ?? EMPTY_BOOK)},
      addedTickets: [],
    };
    merged.books.set(tripId, changed);
    ENTRIES[kind]?.(changed, record, before ?? null);
  }
  return null;
};

export const mergeBatch = (held: Held, batch: Batch): Merged => {
  const refused: RefusedRecord[] = [...batch.refused];
  const merged: Merged = {
    batch,
    accepted: {},
    refused,
    added: {},
    revised: {},
    books: new Map(),
  };
  for (const kind of RECORD_KINDS) {
    for (const record of batch.records[kind] ?? []) {
      const {id, rev} = record;
      const reason = mergeRecord(held, merged, kind, record);
      if (reason === null) {
        (merged.accepted[kind] ??= []).push({id, rev});
      } else {
        refused.push({kind, id, rev, reason});
      }
    }
  }
  return merged;
};
