import type {Fix} from '@farestub/core/model';
import type {Cancel, Ports} from '../ports';

export const STALE_AFTER_MS = 10_000;
const CHECK_EVERY_MS = 2_000;

/** A restart stops the receiver, and with no network a cold start needs minutes unbroken. */
const LONGEST_PATIENCE_MS = 320_000;

export interface FixListener {
  onFix(fix: Fix): void;
  /** No fix has come lately. Repeats while that lasts. */
  onSilence(permitted: boolean): void;
}

/**
 * Delivers fixes for as long as the phone has any. Switching GPS off raises no
 * error and a watch begun then stays dead, so silence starts a new watch.
 */
export const watchFixes = (
  {location, clock}: Pick<Ports, 'location' | 'clock'>,
  listener: FixListener,
): Cancel => {
  let stopped = false;
  let heardMs = -Infinity;
  let patienceMs = STALE_AFTER_MS;
  let watch: {cancel: Cancel; startedMs: number} | null = null;
  let cancelCheck: Cancel | null = null;

  const endWatch = (): void => {
    watch?.cancel();
    watch = null;
  };

  const onFix = (fix: Fix): void => {
    heardMs = clock.monotonicMs();
    patienceMs = STALE_AFTER_MS;
    listener.onFix(fix);
  };

  const isOld = (sinceMs: number): boolean =>
    clock.monotonicMs() - sinceMs >= STALE_AFTER_MS;

  const revive = async (ask: boolean): Promise<void> => {
    const permission = await (
      ask ? location.requestPermission() : location.permission()
    ).catch(() => 'denied');
    if (stopped || !isOld(heardMs)) {
      return;
    }
    listener.onSilence(permission === 'granted');
    if (watch && clock.monotonicMs() - watch.startedMs >= patienceMs) {
      patienceMs = Math.min(LONGEST_PATIENCE_MS, patienceMs * 4);
      endWatch();
    }
    if (permission === 'granted' && !watch) {
      watch = {
        cancel: location.watch(onFix, endWatch),
        startedMs: clock.monotonicMs(),
      };
    }
  };

  const check = async (ask: boolean): Promise<void> => {
    if (isOld(heardMs)) {
      await revive(ask);
    }
    cancelCheck = stopped
      ? null
      : clock.after(CHECK_EVERY_MS, () => void check(false));
  };

  void check(true);
  return () => {
    stopped = true;
    cancelCheck?.();
    endWatch();
  };
};
