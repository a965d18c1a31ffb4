import type {RequestOf} from '@farestub/core/api/endpoint';
import type {login} from '@farestub/core/api/phone';
import {toInstant} from '@farestub/core/time';
import {and, eq} from 'drizzle-orm';
import {deviceRevoked} from '../auth/authenticate';
import {tokens} from '../auth/schema';
import {digest} from '../auth/secrets';
import {expiryOf, issueToken} from '../auth/tokens';
import type {Queryable} from '../db/connect';
import {raiseFlags} from '../flags/store';
import {found} from '../http/errors';
import {devices} from './schema';

export interface DeviceLink {
  deviceKey: number;
  token: string;
  deviceToken: string;
}

const renew = async (
  tx: Queryable,
  deviceKey: number,
  token: string,
  nowMs: number,
): Promise<boolean> => {
  const {rowCount} = await tx
    .update(tokens)
    .set({expiresAt: expiryOf('device', nowMs)})
    .where(
      and(
        eq(tokens.hash, digest(token)),
        eq(tokens.kind, 'device'),
        eq(tokens.deviceKey, deviceKey),
      ),
    );
  return rowCount === 1;
};

/**
 * Starts a staff member's session on a phone. No sign-in ends a device token or
 * is refused for lack of one, since either could strand a queue of tickets. A
 * phone that claims a working phone's id without its token is reported instead.
 */
export const linkDevice = async (
  tx: Queryable,
  member: {id: string; operatorId: string; name: string},
  {id, model, appVersion, token}: RequestOf<typeof login>['body']['device'],
  nowMs: number,
): Promise<DeviceLink> => {
  const {operatorId} = member;
  const now = toInstant(nowMs);
  const latest = {model, appVersion, lastStaffId: member.id};
  const device = found(
    await tx
      .insert(devices)
      .values({...latest, operatorId, id, linkedAt: now})
      .onConflictDoUpdate({
        target: [devices.operatorId, devices.id],
        set: latest,
      })
      .returning(),
    'device',
  );
  if (device.revokedAt) {
    throw deviceRevoked();
  }
  const deviceKey = device.key;
  const proven = token && (await renew(tx, deviceKey, token, nowMs));
  if (!proven && device.lastHeardAt) {
    await tx
      .update(devices)
      .set({relinkedAt: now})
      .where(eq(devices.key, deviceKey));
    await raiseFlags(tx, [
      {
        operatorId,
        kind: 'deviceRelinked',
        cause: `${id} ${member.id} ${now.slice(0, 10)}`,
        deviceId: id,
        message: `${member.name} signed in as phone ${id} without that phone's key. Unless its secure storage was reset, another phone is using its id: check, and revoke it if so.`,
      },
    ]);
  }
  const grant = {operatorId, deviceKey};
  return {
    deviceKey,
    token: await issueToken(
      tx,
      {...grant, kind: 'staff', staffId: member.id},
      nowMs,
    ),
    deviceToken: proven
      ? token
      : await issueToken(tx, {...grant, kind: 'device'}, nowMs),
  };
};
