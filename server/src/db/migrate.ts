import {sql} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {MIGRATIONS_DIR} from '../paths';
import type {Database} from './connect';

/** Brings the schema up to date. Processes that start together take turns. */
export const migrateDatabase = async (db: Database): Promise<void> => {
  const client = await db.$client.connect();
  try {
    const session = drizzle(client);
    await session.execute(
      sql`select pg_advisory_lock(hashtext('farestub migrations'))`,
    );
    await migrate(session, {migrationsFolder: MIGRATIONS_DIR});
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
};
