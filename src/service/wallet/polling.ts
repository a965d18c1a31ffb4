import {getPayment} from '@farestub/core/api/payments';
import type {Progress} from '../../redux/walletSlice';
import type {ApiClient} from '../api/client';
import type {Cancel, ClockPort} from '../ports';
import type {SavedPayment} from './attempts';

const WAIT_MS = 120_000;
const PAUSE_MS = 1_500;

interface Listener {
  onProgress(progress: Progress): void;
  /** May follow a timeout, when the last question was still unanswered. */
  onPaid(): void;
}

/** Asks after a payment until it is paid in full, two minutes pass, or it is cancelled. */
export const pollPayment = (
  clock: ClockPort,
  api: ApiClient,
  {ref, sale}: SavedPayment,
  {onProgress, onPaid}: Listener,
): Cancel => {
  const deadlineMs = clock.monotonicMs() + WAIT_MS;
  let polling = true;
  let cancelPause: Cancel | undefined;

  const cancelDeadline = clock.after(WAIT_MS, () => {
    stop();
    onProgress({phase: 'timedOut'});
  });

  const stop = (): void => {
    polling = false;
    cancelDeadline();
    cancelPause?.();
  };

  const ask = async (): Promise<void> => {
    const answer = await api
      .call(getPayment, {params: {ref}})
      .catch(() => null);
    if (answer?.status === 'paid' && answer.amount === sale.total) {
      stop();
      onPaid();
    } else if (polling) {
      const status = answer?.status ?? 'none';
      onProgress({
        phase: 'waiting',
        deadlineMs,
        lastAnswer: status === 'paid' ? 'wrongAmount' : status,
      });
      cancelPause = clock.after(PAUSE_MS, () => void ask());
    }
  };

  onProgress({phase: 'waiting', deadlineMs, lastAnswer: 'pending'});
  void ask();
  return stop;
};
