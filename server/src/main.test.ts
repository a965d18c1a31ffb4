import {createApiKey, getAccount} from '@farestub/core/api/account';
import {login} from '@farestub/core/api/phone';
import {createApiClient} from '../../dev/server/apiClient';
import {createTestDatabase} from '../../test/support/database';
import {accountMakers} from '../../test/support/serverAccounts';
import {
  bundleServer,
  databaseLine,
  until,
} from '../../test/support/serverProcess';
import {outcomeOf} from '../../test/support/serverSuite';
import {digest} from './auth/secrets';
import {connect} from './db/connect';
import {listen} from './http/listen';
import {createLogger} from './logger';
import {health} from './meta/routes';

let bundle, database, db, accounts;
let started = [];

beforeAll(async () => {
  [bundle, database] = await Promise.all([
    bundleServer(),
    createTestDatabase(),
  ]);
  db = connect(database.url, createLogger('silent'));
  accounts = accountMakers({db, clock: Date});
});
afterEach(async () => {
  started.forEach(server => server.child.kill());
  await Promise.all(started.map(server => server.exitCode));
  started = [];
});
afterAll(async () => {
  await db.$client.end();
  await Promise.all([bundle.remove(), database.drop()]);
});

const start = async (variables = {}) => {
  const free = await listen(0, '127.0.0.1');
  await free.close();
  const PORT = String(free.port);
  const server = bundle.run({
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT,
    ...variables,
  });
  started.push(server);
  const logged = message =>
    server
      .output()
      .split('\n')
      .filter(line => line.endsWith(`"msg":"${message}"}`))
      .map(line => JSON.parse(line));
  await until(() => logged('Listening').length > 0);
  return {...server, ...createApiClient(`http://127.0.0.1:${PORT}`), logged};
};

/** Runs `meanwhile` while a request waits in the middle of its transaction. */
const duringRequest = async (server, token, meanwhile) => {
  let answer;
  await db.transaction(async tx => {
    await tx.execute('lock table api_keys');
    answer = outcomeOf(server.call(createApiKey, {body: {name: 'Key'}}, token));
    const waiting =
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
    await until(async () => (await tx.execute(waiting)).rowCount);
    await meanwhile();
  });
  return answer;
};

it('migrates an empty database from two processes at once, and has no account', async () => {
  for (const server of await Promise.all([start(), start()])) {
    expect(await server.call(health, {})).toEqual({ok: true});
  }
  expect((await db.execute('select from operators')).rowCount).toBe(0);
});

it('finishes a request under way before it stops', async () => {
  const server = await start();
  const {adminToken} = await accounts.createOperator();
  const answer = await duringRequest(server, adminToken, async () => {
    server.child.kill('SIGTERM');
    await until(
      async () => (await outcomeOf(server.call(health, {}))) !== 'ok',
    );
  });
  expect([answer, await server.exitCode]).toEqual(['ok', 0]);
});

it('outlives the loss of its database, and logs no secret', async () => {
  const line = await databaseLine(database.url);
  const server = await start({DATABASE_URL: line.url, LOG_LEVEL: 'debug'});
  const operator = await accounts.createOperator();
  const {credentials} = await accounts.createStaff(operator);
  const body = {
    ...credentials,
    device: {id: 'PHONE0001', model: '', appVersion: ''},
  };
  const tryAll = async () => [
    await outcomeOf(server.call(health, {})),
    await outcomeOf(server.call(login, {body})),
    await outcomeOf(server.call(getAccount, {}, operator.adminToken)),
  ];
  const {token, deviceToken} = await server.call(login, {body});

  expect(await duringRequest(server, operator.adminToken, line.cut)).toBe(
    '503 unavailable',
  );
  expect(await tryAll()).toEqual(Array(3).fill('503 unavailable'));
  await line.mend();
  expect(await tryAll().finally(line.cut)).toEqual(['ok', 'ok', 'ok']);

  expect(server.logged('Answered')[0]).toMatchObject({
    path: '/auth/login',
    status: 200,
  });
  const {adminToken} = operator;
  for (const secret of [
    credentials.password,
    token,
    deviceToken,
    adminToken,
    digest(adminToken),
  ]) {
    expect(server.output()).not.toContain(secret);
  }
});

it('replaces a worker that dies, and stops them all', async () => {
  const server = await start({WORKERS: '2'});
  await until(() => server.logged('Listening').length === 2);
  process.kill(server.logged('Listening')[0].pid, 'SIGKILL');
  await until(() => server.logged('Listening').length === 3);
  expect(await server.call(health, {})).toEqual({ok: true});
  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
  expect(server.logged('Stopped')).toHaveLength(2);
});

it('names a wrong setting and exits', async () => {
  const line = await databaseLine(database.url);
  line.cut();
  const cases = [
    [{}, /^DATABASE_URL: Set it/],
    [
      {DATABASE_URL: line.url, WORKERS: '2'},
      /^PostgreSQL cannot be reached.*\n$/,
    ],
    [
      {DATABASE_URL: line.url, SMTP_URL: 'smtp://mail.example'},
      /^PUBLIC_URL: /,
    ],
    [{DATABASE_URL: line.url, TRUST_PROXY: 'true'}, /^TRUST_PROXY: /],
    [
      {DATABASE_URL: 'postgres://user:pass#word@127.0.0.1/db'},
      /^DATABASE_URL: .*Percent-encode/,
    ],
  ];
  for (const [variables, message] of cases) {
    const server = bundle.run(variables);
    expect(await server.exitCode).toBe(1);
    expect(server.output()).toMatch(message);
  }
});
