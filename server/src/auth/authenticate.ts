import type {Caller} from '@farestub/core/api/endpoint';
import {toInstant} from '@farestub/core/time';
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

/** One prepared statement a request, so a revocation holds at once everywhere. */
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
        eq(tokens.hash, sql.placeholder('hash')),
        or(
          isNull(tokens.expiresAt),
          gt(tokens.expiresAt, sql.placeholder('now')),
        ),
      ),
    )
    .prepare('authenticate');

  return async (authorization, allowed) => {
    const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
    const [caller] = token
      ? await lookUp.execute({hash: digest(token), now: toInstant(clock.now())})
      : [];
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
