import {drizzle} from 'drizzle-orm/node-postgres';
import type {
  NodePgDatabase,
  NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import {Pool} from 'pg';
import type {Logger} from 'pino';

export type Database = NodePgDatabase & {$client: Pool};

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export const DEFAULT_POOL_SIZE = 10;

export const connect = (
  url: string,
  logger: Logger,
  poolSize = DEFAULT_POOL_SIZE,
): Database => {
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    application_name: 'farestub',
    // Every commit waits for the WAL flush, whatever the database's default.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c synchronous_commit=on',
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    pipeline: true,
  });
  // An error event that nobody hears ends the process. The pool drops a broken
  // connection by itself, but listens to one only while it is idle.
  pool.on('connect', client =>
    client.on('error', err => logger.warn({err}, 'Lost a database connection')),
  );
  pool.on('error', () => undefined);
  return drizzle(pool, {casing: 'snake_case'});
};
