import type {SyncResponse} from '@farestub/core/api/sync';
import {RECORD_KINDS} from '@farestub/core/model';
import type {RecordBatch, RecordKind, RecordOf} from '@farestub/core/model';
import type {StoragePort} from '../ports';
import {readMany} from '../storage/keyValue';
import {keys} from './layout';
import type {QueueEntry, QueueName} from './layout';
import {dropFront, enqueue, frontKeys, queueLength, spanOf} from './queues';
import {countUnsynced} from './records';
import type {Writer} from './writer';

/** The front of an operator's queue, with each record at its latest revision. */
export interface OutgoingBatch {
  operatorId: string;
  records: RecordBatch;
  /** Entries queued behind this batch. */
  backlog: number;
  /** The queue's entries that it covers. */
  first: number;
  count: number;
  sent: {entry: QueueEntry; rev: number}[];
}

export interface Outbox {
  /** Changes nothing: the entries stay queued until `settle`. */
  nextBatch(operatorId: string, limit: number): Promise<OutgoingBatch>;
  /**
   * Accepted records leave, refused ones are set aside, and unanswered ones go
   * to the back. Resolves to how many were unanswered.
   */
  settle(
    batch: OutgoingBatch,
    answer: Pick<SyncResponse, 'accepted' | 'refused'>,
  ): Promise<number>;
  /** The oldest refused records, with their reasons. */
  refused(operatorId: string, limit: number): Promise<QueueEntry[]>;
  /** Queues the oldest refused records again. */
  retryRefused(operatorId: string, limit: number): Promise<void>;
}

const revisionName = (kind: RecordKind, id: string, rev: number): string =>
  `${kind} ${id} ${rev}`;

export const createOutbox = (storage: StoragePort, writer: Writer): Outbox => {
  const front = async (
    queue: QueueName,
    limit: number,
  ): Promise<QueueEntry[]> =>
    (await readMany(storage, frontKeys(writer.head, queue, limit))).filter(
      entry => entry !== null,
    );

  return {
    async nextBatch(operatorId, limit) {
      const queue: QueueName = `outbox:${operatorId}`;
      // In a turn of its own, so that any later change to these records queues them again.
      const head = await writer.transact(tx => {
        writer.waiting.clear();
        return tx.head;
      });
      const entryKeys = frontKeys(head, queue, limit);
      const entries = (await readMany(storage, entryKeys)).filter(
        entry => entry !== null,
      );
      const found = await readMany(
        storage,
        entries.map(({kind, id}) => keys.record(kind, id)),
      );
      // The server must never hold what a power cut could take from the phone.
      await writer.transact(() => undefined);
      await writer.durable();

      const sent: OutgoingBatch['sent'] = [];
      const byKind = new Map<RecordKind, Map<string, RecordOf[RecordKind]>>();
      entries.forEach((entry, index) => {
        const record = found[index];
        if (record) {
          const ofKind =
            byKind.get(entry.kind) ?? new Map<string, RecordOf[RecordKind]>();
          byKind.set(entry.kind, ofKind.set(record.id, record));
          sent.push({entry, rev: record.rev});
        }
      });
      return {
        operatorId,
        records: Object.fromEntries(
          [...byKind].map(([kind, records]) => [kind, [...records.values()]]),
        ),
        backlog: queueLength(writer.head, queue) - entryKeys.length,
        first: spanOf(head, queue).first,
        count: entryKeys.length,
        sent,
      };
    },

    settle: ({operatorId, first, count, sent}, answer) =>
      writer.transact(async tx => {
        const queue: QueueName = `outbox:${operatorId}`;
        if (count === 0 || spanOf(tx.head, queue).first !== first) {
          return 0;
        }
        const accepted = new Set(
          RECORD_KINDS.flatMap(kind =>
            (answer.accepted[kind] ?? []).map(({id, rev}) =>
              revisionName(kind, id, rev),
            ),
          ),
        );
        const reasons = new Map(
          answer.refused.map(({kind, id, rev, reason}) => [
            revisionName(kind, id, rev),
            reason,
          ]),
        );
        const acceptedByTrip = new Map<string, number>();
        dropFront(tx, queue, count);
        const lengthBefore = queueLength(tx.head, queue);
        for (const {entry, rev} of sent) {
          const name = revisionName(entry.kind, entry.id, rev);
          const reason = reasons.get(name);
          if (!accepted.has(name)) {
            enqueue(
              tx,
              reason === undefined ? queue : `refused:${operatorId}`,
              {...entry, reason},
            );
          } else if (entry.tripId !== null) {
            acceptedByTrip.set(
              entry.tripId,
              (acceptedByTrip.get(entry.tripId) ?? 0) + 1,
            );
          }
        }
        for (const [tripId, settled] of acceptedByTrip) {
          await countUnsynced(tx, tripId, -settled);
        }
        return queueLength(tx.head, queue) - lengthBefore;
      }),

    refused: (operatorId, limit) => front(`refused:${operatorId}`, limit),

    retryRefused: (operatorId, limit) =>
      writer.transact(async tx => {
        const queue: QueueName = `refused:${operatorId}`;
        const count = Math.min(limit, queueLength(tx.head, queue));
        if (count > 0) {
          (await front(queue, count)).forEach(entry =>
            enqueue(tx, `outbox:${operatorId}`, entry),
          );
          dropFront(tx, queue, count);
        }
      }),
  };
};
