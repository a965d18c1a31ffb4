import {login} from '@farestub/core/api/phone';
import {codeKey} from '@farestub/core/text';
import {toInstant} from '@farestub/core/time';
import {and, eq, isNull} from 'drizzle-orm';
import {profileOnly} from '../config/changes';
import type {ConfigFeed} from '../config/feed';
import type {Queryable} from '../db/connect';
import type {Deps} from '../deps';
import {HttpError} from '../http/errors';
import {Gzipped} from '../http/gzipHead';
import {handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {operators} from '../operators/schema';
import {linkDevice} from '../people/linkDevice';
import {devices, staff} from '../people/schema';
import {staffDismissed} from './authenticate';
import {tokens} from './schema';
import {digest} from './secrets';
import {createSignInGuard} from './signInGuard';

const badCredentials = (): HttpError =>
  new HttpError(
    401,
    'badCredentials',
    'Wrong operator code, staff ID or password',
  );

const knownDeviceKey = async (
  db: Queryable,
  operatorKey: string,
  token: string,
): Promise<number | undefined> => {
  const [device] = await db
    .select({key: devices.key})
    .from(tokens)
    .innerJoin(devices, eq(devices.key, tokens.deviceKey))
    .innerJoin(operators, eq(operators.id, tokens.operatorId))
    .where(
      and(
        eq(tokens.hash, digest(token)),
        eq(operators.codeKey, operatorKey),
        isNull(devices.revokedAt),
      ),
    );
  return device?.key;
};

export const phoneLogin = ({db, clock}: Deps, feed: ConfigFeed): Handler => {
  const admits = createSignInGuard(db);
  return handle(login, async ({body, request}) => {
    const operatorKey = codeKey(body.operatorCode);
    const staffKey = codeKey(body.staffId);
    const [match] = await db
      .select({member: staff, operator: operators})
      .from(staff)
      .innerJoin(operators, eq(operators.id, staff.operatorId))
      .where(
        and(eq(operators.codeKey, operatorKey), eq(staff.staffIdKey, staffKey)),
      );
    const admitted = await admits({
      account: `staff ${operatorKey} ${staffKey}`,
      request,
      deviceKey: body.device.token
        ? await knownDeviceKey(db, operatorKey, body.device.token)
        : undefined,
      password: body.password,
      passwordHash: match?.member.passwordHash,
    });
    if (!match || !admitted) {
      throw badCredentials();
    }
    const {id, name, role, operatorId, active, credentialVersion} =
      match.member;
    if (!active) {
      throw staffDismissed();
    }

    const {token, deviceToken} = await db.transaction(async tx => {
      // A password that was changed while it was being checked starts no session.
      const {rowCount} = await tx
        .update(staff)
        .set({lastSignInAt: toInstant(clock.now())})
        .where(
          and(eq(staff.id, id), eq(staff.credentialVersion, credentialVersion)),
        );
      if (rowCount === 0) {
        throw badCredentials();
      }
      return linkDevice(tx, match.member, body.device, clock.now());
    });
    const member = {id, name, role, operatorId};
    const session = {token, deviceToken, staff: member, credentialVersion};
    if (body.deferConfig) {
      return {...session, config: await profileOnly(db, match.operator)};
    }
    const since =
      body.held?.operatorId === operatorId ? body.held.configVersion : 0;
    const config = await feed(
      {operatorId, since, opening: '{"config":'},
      match.operator.configVersion,
    );
    return new Gzipped(config, `,${JSON.stringify(session).slice(1)}`);
  });
};
