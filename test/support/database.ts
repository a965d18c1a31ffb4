import {randomBytes} from 'node:crypto';
import {dropDatabase, ensureDatabase} from '../../dev/server/database';
import type {Database} from '../../server/src/db/connect';

/** An empty database on the server that DATABASE_URL or the PG* variables name. */
export const createTestDatabase = async () => {
  const name = `farestub_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => dropDatabase(name),
  };
};

/** Every row of every table, as text. */
export const allRows = async (db: Database): Promise<string[]> => {
  const tables = await db.$client.query(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const {rows} = await db.$client.query(
    tables.rows
      .map(({name}) => `select '${name} ' || t::text as row from "${name}" t`)
      .join(' union all '),
  );
  return rows.map(({row}) => row).sort();
};
