import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '@farestub/core/refusal';
import {describeError} from '../i18n/messages';
import {useLatest} from './useLatest';
import {useHaptics} from './useServices';
import {useToast} from './useToast';

export interface Action<Args extends unknown[]> {
  /** Keeps its identity, never rejects, and does nothing while a run is under way. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** True from the tap itself, where `busy` waits for a render. */
  isRunning(): boolean;
}

type ErrorHandler = (message: string, error: unknown) => void;

/** `useAction` without `busy`, so that starting `work` causes no render. */
export const useStatelessAction = <Args extends unknown[]>(
  work: (...args: Args) => unknown,
  onError?: ErrorHandler,
  onBusyChange?: (busy: boolean) => void,
): Omit<Action<Args>, 'busy'> => {
  const {t} = useTranslation();
  const toast = useToast();
  const haptics = useHaptics();
  const running = useRef(false);

  const run = useLatest(async (...args: Args) => {
    if (running.current) {
      return;
    }
    running.current = true;
    onBusyChange?.(true);
    try {
      await work(...args);
    } catch (error) {
      if (!isRefusal(error)) {
        console.error(error);
      }
      haptics.play('error');
      const message = describeError(t, error);
      if (onError) {
        onError(message, error);
      } else {
        toast(message, 'error');
      }
    } finally {
      running.current = false;
      onBusyChange?.(false);
    }
  });

  return {run, isRunning: useCallback(() => running.current, [])};
};

/** Work that a tap starts. A failure is told in a toast, unless `onError` shows it elsewhere. */
export const useAction = <Args extends unknown[]>(
  work: (...args: Args) => unknown,
  onError?: ErrorHandler,
): Action<Args> => {
  const [busy, setBusy] = useState(false);
  return {...useStatelessAction(work, onError, setBusy), busy};
};
