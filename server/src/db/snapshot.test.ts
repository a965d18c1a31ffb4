import {sql} from 'drizzle-orm';
import {createTestDatabase} from '../../../test/support/database';
import {createLogger} from '../logger';
import {connect} from './connect';
import type {Database, Queryable} from './connect';
import {readConcurrently} from './snapshot';

const POOL_SIZE = 3;

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let db: Database;

beforeAll(async () => {
  database = await createTestDatabase();
  db = connect(database.url, createLogger('error'), POOL_SIZE);
  await db.execute(sql`create table items (id integer)`);
});
afterAll(async () => {
  await db.$client.end();
  await database.drop();
});
afterEach(() => jest.restoreAllMocks());

const countItems = (tx: Queryable): Promise<number> => tx.$count(sql`items`);

const readBackendPid = async (tx: Queryable): Promise<unknown> =>
  (await tx.execute(sql`select pg_backend_pid() as pid`)).rows[0]?.pid;

test('each read has its own connection', async () => {
  const [firstPid, secondPid] = await readConcurrently(
    db,
    readBackendPid,
    readBackendPid,
  );
  expect(firstPid).not.toBe(secondPid);
});

test('neither read sees a commit made between the starts of their transactions', async () => {
  const runTransaction = db.transaction.bind(db);
  jest
    .spyOn(db, 'transaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(async (...args) => {
      await db.execute(sql`insert into items values (1)`);
      return runTransaction(...args);
    });
  expect(await readConcurrently(db, countItems, countItems)).toEqual([0, 0]);
  expect(await countItems(db)).toBe(1);
});

test('more callers than connections do not deadlock the pool', async () => {
  const calls = Array.from({length: POOL_SIZE * 4}, () =>
    readConcurrently(db, readBackendPid, readBackendPid),
  );
  await expect(Promise.all(calls)).resolves.toHaveLength(calls.length);
});

test('a failed read releases both connections', async () => {
  const error = new Error('Read failed');
  await expect(
    readConcurrently(db, () => Promise.reject(error), countItems),
  ).rejects.toBe(error);
  expect(db.$client.idleCount).toBe(db.$client.totalCount);
});
