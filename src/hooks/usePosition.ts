import {useEffect, useState} from 'react';
import type {Fix} from '@farestub/core/model';
import {useAction} from './useAction';
import {useLatest} from './useLatest';
import {useServices} from './useServices';

const GOOD_M = 25;
const USABLE_M = 100;
const PATIENCE_MS = 30_000;

export interface Position {
  status: 'idle' | 'searching' | 'denied' | 'noFix';
  find(): void;
}

/** Finds the phone once: the first good fix, or else the best usable one when time runs out. */
export const usePosition = (onFound: (fix: Fix) => void): Position => {
  const {location, clock} = useServices().ports;
  const [status, setStatus] = useState<Position['status']>('idle');
  const found = useLatest(onFound);
  const ask = useAction(async () =>
    setStatus(
      (await location.requestPermission()) === 'granted'
        ? 'searching'
        : 'denied',
    ),
  );

  useEffect(() => {
    if (status !== 'searching') {
      return undefined;
    }
    let best: Fix | null = null;
    const finish = (): void => {
      setStatus(best ? 'idle' : 'noFix');
      if (best) {
        found(best);
      }
    };
    const cancels = [
      clock.after(PATIENCE_MS, finish),
      location.watch(fix => {
        if (fix.accuracyM <= (best?.accuracyM ?? USABLE_M)) {
          best = fix;
        }
        if (fix.accuracyM <= GOOD_M) {
          finish();
        }
      }, finish),
    ];
    return () => cancels.forEach(cancel => cancel());
  }, [clock, found, location, status]);

  return {status, find: ask.run};
};
