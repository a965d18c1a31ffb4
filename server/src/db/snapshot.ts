import {sql} from 'drizzle-orm';
import type {PgTransactionConfig} from 'drizzle-orm/pg-core';
import type {Pool} from 'pg';
import {together} from './pipeline';
import type {Database, Queryable} from './connect';

type Read<Result> = (tx: Queryable) => Promise<Result>;

const READ_ONLY_SNAPSHOT: PgTransactionConfig = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

const hasAvailableConnection = (pool: Pool): boolean =>
  pool.totalCount - pool.idleCount + pool.waitingCount < pool.options.max;

const exportSnapshot = async (tx: Queryable): Promise<string | undefined> => {
  const {rows} = await tx.execute<{id: string}>(
    sql`select pg_export_snapshot() as id`,
  );
  return rows[0]?.id;
};

/**
 * Runs two reads on one snapshot, each on its own connection. If the pool has no
 * second connection available they share the first, because callers that hold
 * one connection and wait for another can deadlock the pool.
 */
export const readConcurrently = <First, Second>(
  db: Database,
  readFirst: Read<First>,
  readSecond: Read<Second>,
): Promise<[First, Second]> =>
  db.transaction(async tx => {
    const snapshotId = await exportSnapshot(tx);
    if (!hasAvailableConnection(db.$client)) {
      return [await readFirst(tx), await readSecond(tx)];
    }
    return together([
      readFirst(tx),
      db.transaction(async secondTx => {
        // SET takes no bind parameters.
        await secondTx.execute(
          sql`set transaction snapshot ${snapshotId}`.inlineParams(),
        );
        return readSecond(secondTx);
      }, READ_ONLY_SNAPSHOT),
    ]);
  }, READ_ONLY_SNAPSHOT);
