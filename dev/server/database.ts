import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';

/**
 * The address of database `name` on the server that DATABASE_URL or the PG*
 * variables point to. Without them it is the local server, as the OS user.
 */
export const databaseUrl = (name: string): string => {
  const {DATABASE_URL, PGHOST, PGPORT, PGUSER} = process.env;
  const user = encodeURIComponent(PGUSER || userInfo().username);
  const host = encodeURIComponent(PGHOST || '127.0.0.1');
  const url = new URL(
    DATABASE_URL || `postgres://${user}@${host}:${PGPORT || 5432}`,
  );
  url.pathname = `/${name}`;
  return url.href;
};

const onServer = async (
  work: (client: Client) => Promise<unknown>,
): Promise<void> => {
  const client = new Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } finally {
    await client.end();
  }
};

/** Creates the database unless it exists, and returns its address. */
export const ensureDatabase = async (name: string): Promise<string> => {
  await onServer(async client => {
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
  return databaseUrl(name);
};

export const dropDatabase = (name: string): Promise<void> =>
  onServer(client =>
    client.query(`drop database if exists ${escapeIdentifier(name)} (force)`),
  );
