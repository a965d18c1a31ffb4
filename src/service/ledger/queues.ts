import {keys} from './layout';
import type {Head, QueueEntry, QueueName, Span} from './layout';
import {numbersIn} from './serialRanges';
import type {Transaction} from './transaction';
import type {Key} from '../storage/keyValue';

export const spanOf = (head: Head, queue: QueueName): Span =>
  head.queues[queue] ?? {first: 0, next: 0};

export const queueLength = (head: Head, queue: QueueName): number => {
  const {first, next} = spanOf(head, queue);
  return next - first;
};

const setSpan = (tx: Transaction, queue: QueueName, span: Span): void =>
  tx.updateHead({queues: {...tx.head.queues, [queue]: span}});

export const enqueue = (
  tx: Transaction,
  queue: QueueName,
  entry: QueueEntry,
): void => {
  const {first, next} = spanOf(tx.head, queue);
  tx.put(keys.queueEntry(queue, next), entry);
  setSpan(tx, queue, {first, next: next + 1});
};

/** The keys of a queue's oldest entries. */
export const frontKeys = (
  head: Head,
  queue: QueueName,
  limit: number,
): Key<QueueEntry>[] => {
  const {first, next} = spanOf(head, queue);
  return numbersIn([first, Math.min(next, first + limit) - 1]).map(position =>
    keys.queueEntry(queue, position),
  );
};

export const dropFront = (
  tx: Transaction,
  queue: QueueName,
  count: number,
): void => {
  const {first, next} = spanOf(tx.head, queue);
  frontKeys(tx.head, queue, count).forEach(key => tx.discard(key));
  setSpan(tx, queue, {first: first + count, next});
};
