import {Mutex} from 'async-mutex';
import {Refusal} from '@farestub/core/refusal';
import type {ServiceBase} from '../base';
import {readSecret, writeSecret} from '../storage/keychain';
import type {Key} from '../storage/keyValue';

const TRIES = 3;
export const LOCK_MS = 60_000;

const FAILURES: Key<number> = 'pin.failures';

/** The one counter that every PIN prompt shares. */
export interface Attempts {
  lockedForMs(): Promise<number>;
  /** Runs `isRight` as one try. Throws `wrong(triesLeft)`, or `pinLocked`. */
  attempt(
    isRight: () => Promise<boolean>,
    wrong: (triesLeft: number) => Refusal,
  ): Promise<void>;
}

/**
 * The lock runs on the monotonic clock, and a launch that finds it set starts
 * it again, so neither a restart nor a clock change shortens it.
 */
export const createAttempts = ({
  ports: {secrets, clock},
  onStop,
}: ServiceBase): Attempts => {
  const turns = new Mutex();
  let lockedUntilMs = 0;

  /** The failures that count now. A lock that has run out is cleared. */
  const failures = async (): Promise<number> => {
    const count = (await readSecret(secrets, FAILURES)) ?? 0;
    if (count < TRIES || clock.monotonicMs() < lockedUntilMs) {
      return count;
    }
    await writeSecret(secrets, FAILURES, 0);
    return 0;
  };

  const startLock = (): void => {
    lockedUntilMs = clock.monotonicMs() + LOCK_MS;
    // Cleared on time, so that a later launch doesn't find it set.
    onStop(
      clock.after(
        LOCK_MS + 100,
        () => void turns.runExclusive(failures).catch(() => undefined),
      ),
    );
  };

  const remainingMs = (): number =>
    Math.max(0, lockedUntilMs - clock.monotonicMs());
  const locked = (): Refusal =>
    new Refusal('pinLocked', 'Too many wrong tries', {
      seconds: Math.ceil(remainingMs() / 1000),
    });

  startLock();
  return {
    lockedForMs: () =>
      turns.runExclusive(async () =>
        (await failures()) < TRIES ? 0 : remainingMs(),
      ),
    attempt: (isRight, wrong) =>
      turns.runExclusive(async () => {
        const count = (await failures()) + 1;
        if (count > TRIES) {
          throw locked();
        }
        // Counted before it is checked, so that killing the app wins no free try.
        await writeSecret(secrets, FAILURES, count);
        if (await isRight()) {
          return writeSecret(secrets, FAILURES, 0);
        }
        if (count < TRIES) {
          throw wrong(TRIES - count);
        }
        startLock();
        throw locked();
      }),
  };
};
