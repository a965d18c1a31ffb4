import {toInstant} from '@farestub/core/time';
import type {Queryable} from '../db/connect';
import {tokens} from './schema';
import {digest, newSecret} from './secrets';

const LIFE_DAYS = {staff: 30, device: 400, admin: 7};

export const expiryOf = (kind: keyof typeof LIFE_DAYS, nowMs: number): string =>
  toInstant(nowMs + LIFE_DAYS[kind] * 86_400_000);

type Grant = Omit<typeof tokens.$inferInsert, 'hash' | 'expiresAt'>;

/** Returns the token. Only its hash is kept. */
export const issueToken = async (
  db: Queryable,
  grant: Grant,
  nowMs: number,
  token = newSecret(),
): Promise<string> => {
  await db.insert(tokens).values({
    ...grant,
    hash: digest(token),
    expiresAt: grant.kind === 'apiKey' ? null : expiryOf(grant.kind, nowMs),
  });
  return token;
};
