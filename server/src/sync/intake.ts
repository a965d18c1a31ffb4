import {LIMITS} from '@farestub/core/model';
import {isPassingFailure, isUniqueViolation} from '../db/errors';
import {createBusyError} from '../http/errors';
import type {Verdicts} from './merge';
import type {StoreBatches} from './store';
import type {Batch} from './types';

// One transaction runs in PostgreSQL while the process prepares the other. More
// would split the waiting batches into smaller groups, at a fixed cost for each.
const MAX_CONCURRENT_TRANSACTIONS = 2;
// Applies while the waiting records fill a transaction, so no group gets smaller.
const MAX_CONCURRENT_FULL_TRANSACTIONS = 3;
const BATCHES_A_TRANSACTION = 100;
const TRIES = 3;
export const MAX_WAITING_RECORDS = 50_000;
export const MAX_WAITING_BATCHES = 4_000;

interface Waiting {
  batch: Batch;
  resolve(verdicts: Verdicts): void;
  reject(error: unknown): void;
}

const DEADLOCK = '40P01';

/** Another transaction took an id or a lock first. The next try sees what it did. */
const isLostRace = (error: unknown): boolean =>
  isUniqueViolation(error) ||
  (error as {cause?: {code?: string}}).cause?.code === DEADLOCK;

/**
 * Stores each batch as soon as a transaction is free. Batches that arrive
 * meanwhile share the next one, and with it their statements and their commit.
 */
export const createIntake = (
  store: StoreBatches,
): ((batch: Batch) => Promise<Verdicts>) => {
  let queue: Waiting[] = [];
  let waitingRecords = 0;
  let activeTransactionCount = 0;
  const busyDevices = new Set<string>();

  /** The oldest that fit. A device's batches go one at a time. */
  const takeGroup = (): Waiting[] => {
    const group: Waiting[] = [];
    let records = 0;
    queue = queue.filter(waiting => {
      const {sender, size} = waiting.batch;
      const stays =
        group.length === BATCHES_A_TRANSACTION ||
        records + size > LIMITS.recordsPerBatch ||
        busyDevices.has(sender.deviceId);
      if (!stays) {
        group.push(waiting);
        records += size;
        busyDevices.add(sender.deviceId);
      }
      return stays;
    });
    waitingRecords -= records;
    return group;
  };

  const answer = async (group: Waiting[], triesLeft = TRIES): Promise<void> => {
    try {
      const verdicts = await store(group.map(({batch}) => batch));
      verdicts.forEach((verdict, index) => group[index]?.resolve(verdict));
    } catch (error) {
      // Trying each alone keeps one batch's fault from failing the others.
      const mayPass =
        isLostRace(error) || (group.length > 1 && !isPassingFailure(error));
      for (const waiting of group) {
        if (mayPass && triesLeft > 1) {
          await answer([waiting], triesLeft - 1);
        } else {
          waiting.reject(error);
        }
      }
    }
  };

  const drain = async (): Promise<void> => {
    for (let group = takeGroup(); group.length > 0; group = takeGroup()) {
      await answer(group);
      group.forEach(({batch}) => busyDevices.delete(batch.sender.deviceId));
    }
    activeTransactionCount--;
  };

  return batch =>
    new Promise((resolve, reject) => {
      if (
        queue.length >= MAX_WAITING_BATCHES ||
        waitingRecords + batch.size > MAX_WAITING_RECORDS
      ) {
        throw createBusyError();
      }
      queue.push({batch, resolve, reject});
      waitingRecords += batch.size;
      const maxTransactions =
        waitingRecords >= LIMITS.recordsPerBatch
          ? MAX_CONCURRENT_FULL_TRANSACTIONS
          : MAX_CONCURRENT_TRANSACTIONS;
      if (activeTransactionCount < maxTransactions) {
        activeTransactionCount++;
        setImmediate(drain);
      }
    });
};
