import type {Fix} from '@farestub/core/model';
import type {Cancel, ClockPort, LocationPort} from '../../src/service/ports';

export type GpsMode = 'on' | 'off' | 'denied';

export interface LocationStandIn {
  port: LocationPort;
  mode(): GpsMode;
  setMode(mode: GpsMode): void;
  /** Delivers one fix, accurate to 10 m unless it says otherwise. */
  sendFix(fix: Pick<Fix, 'lat' | 'lng'> & Partial<Fix>): void;
  /** Delivers the fixes in turn, `intervalMs` apart. */
  play(
    fixes: Pick<Fix, 'lat' | 'lng'>[],
    intervalMs: number,
    onEnd?: () => void,
  ): Cancel;
}

/** A GPS as Android's behaves: it goes off silently, and a watch begun while off fails and stays dead. */
export const createLocationStandIn = (clock: ClockPort): LocationStandIn => {
  const watchers = new Set<(fix: Fix) => void>();
  let mode: GpsMode = 'on';
  const permission: LocationPort['permission'] = async () =>
    mode === 'denied' ? 'denied' : 'granted';

  const sendFix: LocationStandIn['sendFix'] = ({lat, lng, accuracyM = 10}) => {
    if (mode === 'on') {
      [...watchers].forEach(onFix => onFix({lat, lng, accuracyM}));
    }
  };

  return {
    port: {
      permission,
      requestPermission: permission,
      watch(onFix, onError) {
        if (mode !== 'on') {
          return clock.after(0, onError);
        }
        watchers.add(onFix);
        return () => watchers.delete(onFix);
      },
    },
    mode: () => mode,
    setMode: next => (mode = next),
    sendFix,
    play(fixes, intervalMs, onEnd) {
      let cancel: Cancel;
      const send = (index: number): void => {
        const fix = fixes[index];
        if (!fix) {
          return onEnd?.();
        }
        sendFix(fix);
        cancel = clock.after(intervalMs, () => send(index + 1));
      };
      cancel = clock.after(0, () => send(0));
      return () => cancel();
    },
  };
};
