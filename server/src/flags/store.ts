import {and, isNull, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {flags} from './schema';

export type NewFlag = Omit<
  typeof flags.$inferInsert,
  'id' | 'raisedAt' | 'settled'
>;
export type FlagKey = Pick<NewFlag, 'operatorId' | 'kind' | 'cause'>;

export const isOpen = isNull(flags.settled);

const nameOf = ({operatorId, kind, cause}: FlagKey): string =>
  `${operatorId} ${kind} ${cause}`;

/** A cause that is flagged already gets the new text, unless it has been settled. */
export const raiseFlags = async (
  db: Queryable,
  raised: readonly NewFlag[],
): Promise<void> => {
  if (raised.length === 0) {
    return;
  }
  await db
    .insert(flags)
    .values([...new Map(raised.map(flag => [nameOf(flag), flag])).values()])
    .onConflictDoUpdate({
      target: [flags.operatorId, flags.kind, flags.cause],
      set: {
        message: sql`excluded.message`,
        details: sql`excluded.details`,
        money: sql`excluded.money`,
        deviceId: sql`excluded.device_id`,
        tripId: sql`excluded.trip_id`,
      },
      setWhere: isOpen,
    });
};

/** Removes flags whose cause has gone. A settled one stays, with its note. */
export const clearFlags = async (
  db: Queryable,
  keys: readonly FlagKey[],
): Promise<void> => {
  if (keys.length === 0) {
    return;
  }
  const column = (name: keyof FlagKey): unknown =>
    sql.param(keys.map(key => key[name]));
  await db.delete(flags).where(
    and(
      isOpen,
      sql`(${flags.operatorId}, ${flags.kind}, ${flags.cause}) in (select * from unnest(
        ${column('operatorId')}::uuid[], ${column('kind')}::text[], ${column('cause')}::text[]))`,
    ),
  );
};
