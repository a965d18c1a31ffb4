import {randomBytes} from 'node:crypto';
import {dropDatabase, ensureDatabase} from '../../dev/server/database';

/** An empty database on the server that DATABASE_URL or the PG* variables name. */
export const createTestDatabase = async () => {
  const name = `farestub_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => dropDatabase(name),
  };
};
