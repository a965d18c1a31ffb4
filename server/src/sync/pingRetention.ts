import {localDay, shiftDay} from '@farestub/core/time';
import {lt, sql} from 'drizzle-orm';
import type {Deps} from '../deps';
import {pings} from './schema';

export const PING_RETENTION_DAYS = 90;
const ROWS_PER_DELETE = 10_000;

/**
 * Deletes pings received over `PING_RETENTION_DAYS` ago, in short transactions.
 * Several processes may run it concurrently.
 */
export const deleteExpiredPings = async (
  {db, clock}: Deps,
  rowsPerDelete = ROWS_PER_DELETE,
): Promise<void> => {
  const cutoffDay = shiftDay(localDay(clock.now(), 0), -PING_RETENTION_DAYS);
  const expiredRowIds = db
    .select({ctid: sql`ctid`})
    .from(pings)
    .where(lt(pings.receivedOn, cutoffDay))
    .orderBy(pings.receivedOn)
    .limit(rowsPerDelete)
    .for('update', {skipLocked: true});
  let deletedCount: number | null;
  do {
    const result = await db
      .delete(pings)
      .where(sql`ctid = any(array(${expiredRowIds}))`);
    deletedCount = result.rowCount;
  } while (deletedCount === rowsPerDelete);
};
