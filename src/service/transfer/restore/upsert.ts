import type {RecordKind, RecordOf} from '@farestub/core/model';
import {keys} from '../../ledger/layout';
import type {LedgerReader} from '../../ledger/reader';
import {queueRecord, register} from '../../ledger/records';
import type {Transaction} from '../../ledger/transaction';
import {resolveByRevision} from './conflicts';
import type {ConflictResolver} from './conflicts';

export interface MergeContext {
  tx: Transaction;
  reader: LedgerReader;
}

export interface RecordChange<Value> {
  record: Value;
  previous: Value | null;
}

/**
 * Writes the records that are missing or outdated locally, and queues them for their
 * trip's operator. A trip from another installation has no operator.
 */
export const upsertRecords = async <Kind extends RecordKind>(
  {tx, reader}: MergeContext,
  kind: Kind,
  incomingRecords: RecordOf[Kind][],
  resolveConflict: ConflictResolver<RecordOf[Kind]> = resolveByRevision,
): Promise<RecordChange<RecordOf[Kind]>[]> => {
  const ids = incomingRecords.map(({id}) => id);
  const localRecords = await reader.records(kind, ids);
  const localById = new Map(localRecords.map(record => [record.id, record]));
  const operatorIdByTrip = new Map<string | null, string | null>();
  const changes: RecordChange<RecordOf[Kind]>[] = [];
  for (const incoming of incomingRecords) {
    const {id} = incoming;
    const previous = localById.get(id) ?? null;
    const record = previous ? resolveConflict(previous, incoming) : incoming;
    if (record === previous) {
      continue;
    }
    localById.set(id, record);
    changes.push({record, previous});
    tx.put(keys.record(kind, id), record);
    if (!previous) {
      register(tx, kind, id);
    }
    // Trips, itineraries and cash-ups use a trip id as their own id.
    const tripId = 'tripId' in record ? record.tripId : id;
    if (tripId !== null && !operatorIdByTrip.has(tripId)) {
      const book = await tx.get(keys.book(tripId));
      operatorIdByTrip.set(tripId, book?.operatorId ?? null);
    }
    const operatorId = operatorIdByTrip.get(tripId);
    if (operatorId) {
      await queueRecord(tx, operatorId, {kind, id, tripId});
    }
  }
  return changes;
};
