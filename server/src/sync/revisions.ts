import {isDeepStrictEqual} from 'node:util';
import type {RecordKind, RecordOf} from '@farestub/core/model';

/** What no revision may change. */
const FIXED: {[Kind in RecordKind]: (keyof RecordOf[Kind] & string)[]} = {
  trips: [
    'routeId',
    'direction',
    'currency',
    'configVersion',
    'day',
    'startedAt',
  ],
  itineraries: [],
  tickets: [
    'amount',
    'qty',
    'type',
    'payment',
    'paymentRef',
    'fromOrder',
    'toOrder',
    'tripId',
    'saleId',
    'needsReconciliation',
    'issuedAt',
    'lat',
    'lng',
  ],
  expenses: ['tripId'],
  pings: [],
  inspections: ['tripId'],
  cashUps: ['day', 'staffId'],
  audits: ['kind', 'tripId', 'staffName', 'details', 'at'],
  walletAttempts: ['tripId', 'amount'],
};

const INSTANT_FIELD = /^at$|At$/;

// An instant comes back from the database to the millisecond, however it was written.
const isSame = (field: string, a: unknown, b: unknown): boolean =>
  a === b ||
  (INSTANT_FIELD.test(field)
    ? Math.abs(Date.parse(String(a)) - Date.parse(String(b))) <= 1
    : isDeepStrictEqual(a, b));

const UNDOES: {
  [Kind in RecordKind]?: (
    held: RecordOf[Kind],
    sent: RecordOf[Kind],
  ) => string | null;
} = {
  tickets: (held, sent) =>
    held.voided && !sent.voided ? 'A void cannot be undone' : null,
  trips: (held, sent) =>
    held.status !== 'open' && sent.status === 'open'
      ? 'A closed trip cannot be opened again'
      : null,
};

/**
 * Why `sent` cannot be a revision of `held`, or `null`. Earlier revisions are
 * compared too: a second sale under a used serial must not pass for a replay.
 */
export const conflictBetween = <Kind extends RecordKind>(
  kind: Kind,
  held: RecordOf[Kind],
  sent: RecordOf[Kind],
): string | null => {
  const changed = FIXED[kind].find(
    field => !isSame(field, held[field], sent[field]),
  );
  if (changed) {
    return `${changed}: The server holds another value, and no revision can change it`;
  }
  return sent.rev > held.rev ? (UNDOES[kind]?.(held, sent) ?? null) : null;
};
