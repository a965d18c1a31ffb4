import type {RecordOf, Stop, WalletAttempt} from '@farestub/core/model';
import {NO_FIGURES, withExpense} from '@farestub/core/reports';
import {keys} from '../../ledger/layout';
import {addCashUpToDay, fileUnderDay, updateBook} from '../../ledger/records';
import {parsePingIndex} from '../../ledger/trips';
import type {EntryOf, TableKind} from '../backup/entries';
import {resolveByRevision, resolveCashUp, resolveTrip} from './conflicts';
import {mergeTickets} from './mergeTickets';
import {upsertRecords} from './upsert';
import type {MergeContext} from './upsert';

/** Merges a closed trip and its itinerary. Resolves to the number of changed records. */
export const mergeTrip = async (
  context: MergeContext,
  {trip, deviceId, operatorId}: EntryOf<'trip'>,
  stages: Stop[],
): Promise<number> => {
  const {tx} = context;
  const {id} = trip;
  const isLocal = deviceId === tx.head.device.id;
  if (!(await tx.get(keys.record('trips', id)))) {
    tx.put(keys.book(id), {
      deviceId,
      // The server accepts a trip's records only from the device that created them.
      operatorId: isLocal ? operatorId : null,
      figures: NO_FIGURES,
      lastSale: [],
      expenseIds: [],
      inspectionIds: [],
    });
  }
  const resolveConflict = isLocal ? resolveByRevision : resolveTrip;
  const changes = [
    ...(await upsertRecords(context, 'trips', [trip], resolveConflict)),
    ...(await upsertRecords(context, 'itineraries', [{id, rev: 1, stages}])),
  ];
  const dayBook = await tx.get(keys.day(trip.day));
  const isIndexed = dayBook?.trips.some(summary => summary.trip.id === id);
  if (changes.length > 0 || !isIndexed) {
    await fileUnderDay(tx, id);
  }
  return changes.length;
};

/** `tripId` is the id of the preceding trip entry. Resolves to the number of changed records. */
type RecordMerger<Kind extends TableKind> = (
  context: MergeContext,
  records: RecordOf[Kind][],
  tripId: string,
) => Promise<number>;

const appendNewIds = (ids: string[], records: {id: string}[]): string[] => [
  ...new Set([...ids, ...records.map(({id}) => id)]),
];

/** A restored trip is closed, so its pending payments can no longer issue a ticket. */
const abandonPendingAttempt = (attempt: WalletAttempt): WalletAttempt =>
  attempt.status === 'waiting' ? {...attempt, status: 'abandoned'} : attempt;

const MERGERS: {[Kind in TableKind]: RecordMerger<Kind>} = {
  tickets: mergeTickets,

  async expenses(context, expenses, tripId) {
    const changes = await upsertRecords(context, 'expenses', expenses);
    if (changes.length > 0) {
      await updateBook(context.tx, tripId, ({figures, expenseIds}) => ({
        expenseIds: appendNewIds(expenseIds, expenses),
        figures: changes.reduce(
          (sum, {record, previous}) => withExpense(sum, record, previous),
          figures,
        ),
      }));
    }
    return changes.length;
  },

  async inspections(context, inspections, tripId) {
    const changes = await upsertRecords(context, 'inspections', inspections);
    if (changes.length > 0) {
      await updateBook(context.tx, tripId, ({inspectionIds}) => ({
        inspectionIds: appendNewIds(inspectionIds, inspections),
      }));
    }
    return changes.length;
  },

  async pings(context, pings, tripId) {
    const changes = await upsertRecords(context, 'pings', pings);
    const key = keys.pingCount(tripId);
    const pingCount = Math.max(...pings.map(({id}) => parsePingIndex(id))) + 1;
    if (pingCount > ((await context.tx.get(key)) ?? 0)) {
      context.tx.put(key, pingCount);
    }
    return changes.length;
  },

  async cashUps(context, cashUps) {
    const {tx} = context;
    for (const {id, day} of cashUps) {
      await addCashUpToDay(tx, day, id);
    }
    const changes = await upsertRecords(
      context,
      'cashUps',
      cashUps,
      resolveCashUp,
    );
    return changes.length;
  },

  async walletAttempts(context, attempts) {
    const closedAttempts = attempts.map(abandonPendingAttempt);
    const changes = await upsertRecords(
      context,
      'walletAttempts',
      closedAttempts,
    );
    return changes.length;
  },

  async audits(context, audits) {
    const changes = await upsertRecords(context, 'audits', audits);
    return changes.length;
  },
};

/** Upserts `records` and updates the totals and indexes that refer to them. */
export const mergeRecords = <Kind extends TableKind>(
  context: MergeContext,
  kind: Kind,
  records: RecordOf[Kind][],
  tripId: string,
): Promise<number> => MERGERS[kind](context, records, tripId);
