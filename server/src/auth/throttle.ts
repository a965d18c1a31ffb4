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
  clear(key: string): Promise<void>;
}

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
        if (!(refusal instanceof RateLimiterRes)) {
          throw refusal;
        }
        const retryAfterS = Math.ceil(refusal.msBeforeNext / 1000) || 1;
        throw new HttpError(
          429,
          'throttled',
          `Too many tries. Try again in ${Math.ceil(retryAfterS / 60)} min`,
          {retryAfterS},
        );
      }
    },
    async giveBack(key) {
      await limiter.reward(digest(key));
    },
    async clear(key) {
      await limiter.delete(digest(key));
    },
  };
};
