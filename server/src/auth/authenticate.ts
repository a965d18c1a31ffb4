import type {Caller} from '@farestub/core/api/endpoint';
import {toInstant} from '@farestub/core/time';
import DataLoader from 'dataloader';
import {and, eq, gt, isNotNull, isNull, or, sql} from 'drizzle-orm';
import type {Deps} from '../deps';
import {HttpError} from '../http/errors';
import {operators} from '../operators/schema';
import {devices, staff} from '../people/schema';
import type {AnyCaller} from './caller';
import {tokens} from './schema';
import {digest} from './secrets';

export const deviceRevoked = (): HttpError =>
  new HttpError(403, 'deviceRevoked', 'The operator has revoked this phone');

export const staffDismissed = (): HttpError =>
  new HttpError(403, 'staffDismissed', 'This staff ID is no longer active');

type Authenticate = (
  authorization: string | undefined,
  allowed: readonly Caller[],
) => Promise<AnyCaller>;

/**
 * Nothing is cached, so a revocation holds at once everywhere. Requests that
 * arrive together share one prepared statement.
 */
export const createAuthenticator = ({db, clock}: Deps): Authenticate => {
  const lookUp = db
    .select({
      tokenHash: tokens.hash,
      kind: tokens.kind,
      operatorId: tokens.operatorId,
      configVersion: operators.configVersion,
      deviceKey: tokens.deviceKey,
      deviceId: devices.id,
      staffId: tokens.staffId,
      adminId: tokens.adminId,
      apiKeyId: tokens.apiKeyId,
      revoked: isNotNull(devices.revokedAt),
      active: staff.active,
    })
    .from(tokens)
    .innerJoin(operators, eq(operators.id, tokens.operatorId))
    .leftJoin(devices, eq(devices.key, tokens.deviceKey))
    .leftJoin(staff, eq(staff.id, tokens.staffId))
    .where(
      and(
        sql`${tokens.hash} = any(${sql.placeholder('hashes')})`,
        or(
          isNull(tokens.expiresAt),
          gt(tokens.expiresAt, sql.placeholder('now')),
        ),
      ),
    )
    .prepare('authenticate');
  const callers = new DataLoader(
    async (hashes: readonly string[]) => {
      const rows = await lookUp.execute({hashes, now: toInstant(clock.now())});
      return hashes.map(hash => rows.find(row => row.tokenHash === hash));
    },
    {cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate},
  );

  return async (authorization, allowed) => {
    const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
    const caller = token && (await callers.load(digest(token)));
    if (!caller) {
      throw new HttpError(401, 'unauthenticated', 'Sign in again');
    }
    if (caller.revoked) {
      throw deviceRevoked();
    }
    if (caller.active === false) {
      throw staffDismissed();
    }
    if (!allowed.includes(caller.kind)) {
      throw new HttpError(403, 'forbidden', 'This token does not allow that');
    }
    return caller as AnyCaller;
  };
};
