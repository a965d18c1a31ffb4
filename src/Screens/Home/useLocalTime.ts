import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';
import {toInstant} from '@farestub/core/time';
import {useInView, useServices} from '../../hooks';

const MINUTE_MS = 60_000;

interface LocalTime {
  now: string;
  today: string;
  hour: number;
}

/** Kept fresh, so that a phone left on Home overnight shows the new day. */
export const useLocalTime = (): LocalTime => {
  const {
    ports: {clock},
    ledger,
  } = useServices();
  const inView = useInView();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => (inView ? clock.after(MINUTE_MS, tick) : undefined),
    [clock, inView, ticks],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', tick);
    return () => subscription.remove();
  }, []);

  const nowMs = clock.nowMs();
  const localMs = nowMs + clock.utcOffsetMinutes(nowMs) * MINUTE_MS;
  return {
    now: toInstant(nowMs),
    today: ledger.today(),
    hour: new Date(localMs).getUTCHours(),
  };
};
