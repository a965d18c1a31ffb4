import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Database} from '../db/connect';
import {HttpError} from '../http/errors';
import {throttles} from './schema';
import {digest} from './secrets';

export interface Rate {
  name: string;
  limit: number;
  windowS: number;
}

export interface Throttle {
  /** Counts one try, and throws a 429 `throttled` past the limit. */
  take(key: string): Promise<void>;
  /** Uncounts one try. */
  giveBack(key: string): Promise<void>;
  /** Throws as `take` would, and counts nothing. */
  check(key: string): Promise<void>;
}

export const createThrottledError = (retryAfterMs: number): HttpError => {
  const retryAfterS = Math.ceil(retryAfterMs / 1000) || 1;
  const message = `Too many tries. Try again in ${Math.ceil(retryAfterS / 60)} min`;
  return new HttpError(429, 'throttled', message, {retryAfterS});
};

/** Counts in PostgreSQL, so that every process sees the same numbers. */
export const createThrottle = (db: Database, rate: Rate): Throttle => {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(throttles),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rate.name,
    points: rate.limit,
    duration: rate.windowS,
  });
  return {
    async take(key) {
      try {
        await limiter.consume(digest(key));
      } catch (refusal) {
        throw refusal instanceof RateLimiterRes
          ? createThrottledError(refusal.msBeforeNext)
          : refusal;
      }
    },
    async giveBack(key) {
      await limiter.reward(digest(key));
    },
    async check(key) {
      const count = await limiter.get(digest(key));
      if (count?.remainingPoints === 0) {
        throw createThrottledError(count.msBeforeNext);
      }
    },
  };
};
