import {toInstant} from '@farestub/core/time';
import type {Head} from './layout';
import {recordAudit} from './records';
import type {Transaction} from './transaction';

/** Network time corrects a phone by less than this. */
const TOLERANCE_MS = 2 * 60_000;

export const isClockBehind = (head: Head): boolean =>
  head.committedMs < head.latestMs - TOLERANCE_MS;

/** Stamps a commit with its time, recording a clock that has jumped back. It refuses nothing. */
export const watchClock = async (tx: Transaction): Promise<void> => {
  const {committedMs, latestMs} = tx.head;
  if (tx.nowMs < committedMs - TOLERANCE_MS) {
    await recordAudit(tx, 'clockJump', {
      from: toInstant(committedMs),
      to: tx.now,
    });
  }
  tx.updateHead({
    committedMs: tx.nowMs,
    latestMs: Math.max(latestMs, tx.nowMs),
  });
};

/** An administrator vouches for the clock, after it was once set too far ahead. */
export const acceptClock = async (tx: Transaction): Promise<void> => {
  await recordAudit(tx, 'clockAccepted', {
    from: toInstant(tx.head.latestMs),
    to: tx.now,
  });
  tx.updateHead({latestMs: tx.nowMs});
};
