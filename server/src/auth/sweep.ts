import {toInstant} from '@farestub/core/time';
import {lt} from 'drizzle-orm';
import type {Deps} from '../deps';
import {invitations, passwordResets} from '../operators/schema';
import {pinCodes, throttles, tokens} from './schema';

/** Frees the space of what has expired. Expiry itself does not wait for this. */
export const sweepExpired = async ({db, clock}: Deps): Promise<void> => {
  for (const table of [tokens, pinCodes, invitations, passwordResets]) {
    await db.delete(table).where(lt(table.expiresAt, toInstant(clock.now())));
  }
  await db.delete(throttles).where(lt(throttles.expire, clock.now()));
};
