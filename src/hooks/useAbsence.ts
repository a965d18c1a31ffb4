import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useLatest} from './useLatest';
import {useServices} from './useServices';

/** Calls `onReturn` when the app comes back after longer than `allowedMs` gave as it left. */
export const useAbsence = (
  allowedMs: () => number,
  onReturn: () => void,
): void => {
  const {clock} = useServices().ports;
  const allowance = useLatest(allowedMs);
  const returned = useLatest(onReturn);

  useEffect(() => {
    let left: {wallMs: number; monotonicMs: number; forMs: number} | null =
      null;
    const subscription = AppState.addEventListener('change', state => {
      const [wallMs, monotonicMs] = [clock.nowMs(), clock.monotonicMs()];
      if (state === 'background') {
        left ??= {wallMs, monotonicMs, forMs: allowance()};
      } else if (state === 'active' && left) {
        // The monotonic clock stops while the phone sleeps, and the other can be set.
        const awayMs = Math.max(
          monotonicMs - left.monotonicMs,
          Math.abs(wallMs - left.wallMs),
        );
        if (awayMs > left.forMs) {
          returned();
        }
        left = null;
      }
    });
    return () => subscription.remove();
  }, [allowance, clock, returned]);
};
