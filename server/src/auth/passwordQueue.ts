import {Semaphore} from 'async-mutex';
import {availableParallelism} from 'node:os';
import {createBusyError} from '../http/errors';
import {passwordMatches} from './secrets';

// scrypt shares libuv's four threads with zlib and DNS, so one is left for those.
const CONCURRENCY = Math.min(3, availableParallelism());
export const MAX_PENDING_CHECKS = 500;

export interface PasswordCheck {
  password: string;
  passwordHash: string | undefined;
  /** The client's connection. A check whose client has disconnected is skipped. */
  socket: {destroyed: boolean};
}

/** Rejects with a 503 past `MAX_PENDING_CHECKS`, or when the check is skipped. */
export type VerifyPassword = (check: PasswordCheck) => Promise<boolean>;

export const createPasswordQueue = (
  comparePassword = passwordMatches,
): VerifyPassword => {
  const semaphore = new Semaphore(CONCURRENCY);
  let pendingCount = 0;
  return async ({password, passwordHash, socket}) => {
    if (pendingCount >= MAX_PENDING_CHECKS) {
      throw createBusyError();
    }
    pendingCount++;
    try {
      return await semaphore.runExclusive(() => {
        if (socket.destroyed) {
          throw createBusyError();
        }
        return comparePassword(password, passwordHash);
      });
    } finally {
      pendingCount--;
    }
  };
};
