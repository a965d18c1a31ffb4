import type {Account, AdminSession} from '@farestub/core/api/account';
import {eq} from 'drizzle-orm';
import {expiryOf, issueToken} from '../auth/tokens';
import type {Queryable} from '../db/connect';
import {found} from '../http/errors';
import {currentSettings} from '../network/history';
import {routes} from '../network/schema';
import {devices, staff} from '../people/schema';
import {admins, operators} from './schema';

export const adminColumns = {
  id: admins.id,
  email: admins.email,
  name: admins.name,
  createdAt: admins.createdAt,
};

export const accountOf = async (
  db: Queryable,
  adminId: string,
): Promise<Account> => {
  const count = (table: typeof routes | typeof staff | typeof devices) =>
    db.$count(table, eq(table.operatorId, operators.id));
  const {id, code, name, timeZone, configVersion} = operators;
  const account = found(
    await db
      .select({
        admin: adminColumns,
        operator: {id, code, name, timeZone, configVersion},
        counts: {
          routes: count(routes),
          staff: count(staff),
          devices: count(devices),
        },
      })
      .from(admins)
      .innerJoin(operators, eq(operators.id, admins.operatorId))
      .where(eq(admins.id, adminId)),
    'administrator',
  );
  const {settings} = await currentSettings(db, account.operator.id);
  return {
    ...account,
    operator: {...account.operator, currency: settings.currency},
  };
};

export const startAdminSession = async (
  db: Queryable,
  adminId: string,
  nowMs: number,
): Promise<AdminSession> => {
  const account = await accountOf(db, adminId);
  const operatorId = account.operator.id;
  return {
    ...account,
    token: await issueToken(db, {kind: 'admin', operatorId, adminId}, nowMs),
    expiresAt: expiryOf('admin', nowMs),
  };
};
