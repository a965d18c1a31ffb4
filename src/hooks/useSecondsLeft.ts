import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** Counts down to a deadline on the monotonic clock, and stays at 0. */
export const useSecondsLeft = (deadlineMs: number): number => {
  const {clock} = useServices().ports;
  const [nowMs, setNowMs] = useState(() => clock.monotonicMs());
  const leftMs = Math.max(0, deadlineMs - nowMs);
  useEffect(
    () => clock.after((leftMs % 1000) + 1, () => setNowMs(clock.monotonicMs())),
    [clock, leftMs],
  );
  return Math.ceil(leftMs / 1000);
};
