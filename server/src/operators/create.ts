import {defaultSettings} from '@farestub/core/model';
import type {Currency} from '@farestub/core/model';
import {codeKey} from '@farestub/core/text';
import {toInstant} from '@farestub/core/time';
import {createFirstBookingKey} from '../bookings/keys';
import type {Queryable} from '../db/connect';
import {taken} from '../http/errors';
import {settingsVersions} from '../network/schema';
import {admins, operators} from './schema';

export interface NewOperator {
  code: string;
  name: string;
  currency: Currency;
  /** A name that PostgreSQL knows. See `resolveTimeZone`. */
  timeZone: string;
}

/** Returns the operator's id. */
export const createOperator = (
  db: Queryable,
  {code, name, currency, timeZone}: NewOperator,
  nowMs: number,
): Promise<string> =>
  db.transaction(async tx => {
    const [operator] = await tx
      .insert(operators)
      .values({
        code,
        codeKey: codeKey(code),
        name,
        timeZone,
        createdAt: toInstant(nowMs),
      })
      .onConflictDoNothing()
      .returning();
    if (!operator) {
      throw taken('codeTaken', 'code', `The operator code ${code} is taken`);
    }
    await tx.insert(settingsVersions).values({
      operatorId: operator.id,
      version: operator.configVersion,
      settings: defaultSettings(currency),
    });
    await createFirstBookingKey(tx, operator.id, nowMs);
    return operator.id;
  });

export const emailTaken = (email: string): Error =>
  taken('emailTaken', 'email', `${email} is already an administrator`);

/** Returns the administrator's id. */
export const createAdmin = async (
  db: Queryable,
  admin: Omit<typeof admins.$inferInsert, 'createdAt'>,
  nowMs: number,
): Promise<string> => {
  const [created] = await db
    .insert(admins)
    .values({...admin, createdAt: toInstant(nowMs)})
    .onConflictDoNothing()
    .returning({id: admins.id});
  if (!created) {
    throw emailTaken(admin.email);
  }
  return created.id;
};
