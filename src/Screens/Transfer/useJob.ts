import {useEffect, useRef, useState} from 'react';
import {isRefusal} from '@farestub/core/refusal';
import {useAction} from '../../hooks';
import type {Action} from '../../hooks';
import {useSettingsLock} from '../../hooks/useSettingsLock';
import type {JobOptions} from '../../service/transfer/progress';

export interface Job<Args extends unknown[] = []> extends Action<Args> {
  progressFraction: number;
  /** The error of the last run, with its translated message. */
  failure: {message: string; error: unknown} | null;
  abort(): void;
  clearFailure(): void;
}

/**
 * Runs a long file operation with progress, and aborts it on unmount. Settings
 * stays unlocked while `task` shows the system's file picker.
 */
export const useJob = <Args extends unknown[]>(
  task: (options: Required<JobOptions>, ...args: Args) => Promise<unknown>,
): Job<Args> => {
  const {withoutLocking} = useSettingsLock();
  const [progressFraction, setProgressFraction] = useState(0);
  const [failure, setFailure] = useState<Job['failure']>(null);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const action = useAction(
    async (...args: Args) => {
      abortController.current = new AbortController();
      const {signal} = abortController.current;
      setProgressFraction(0);
      setFailure(null);
      try {
        await withoutLocking(() =>
          task({onProgress: setProgressFraction, signal}, ...args),
        );
      } catch (error) {
        if (!isRefusal(error, 'transferAborted')) {
          throw error;
        }
      }
    },
    (message, error) => setFailure({message, error}),
  );

  return {
    ...action,
    progressFraction,
    failure,
    abort: () => abortController.current?.abort(),
    clearFailure: () => setFailure(null),
  };
};
