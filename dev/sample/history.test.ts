import {adminLogin} from '@farestub/core/api/account';
import {listFlags} from '@farestub/core/api/flags';
import {listPayments} from '@farestub/core/api/payments';
import {getFleet} from '@farestub/core/api/reports';
import {operators} from '../../server/src/operators/schema';
import {startServer} from '../../test/support/server';
import type {TestServer} from '../../test/support/server';
import {
  SAMPLE_ADMIN,
  SAMPLE_LOGINS,
  SAMPLE_PASSWORD,
  seedSampleOperator,
} from '../server/seed';
import {getBankLink, seedPayments} from '../server/walletSeed';
import {sendSampleHistory} from './history';

const SEED_TIMEOUT_MS = 120_000;
const HISTORY_DAY_COUNT = 1;

let server: TestServer;
let adminToken: string;

beforeAll(async () => {
  server = await startServer();
  const {deps, url: apiUrl} = server;
  await seedSampleOperator(deps);
  const session = await server.call(adminLogin, {
    body: {email: SAMPLE_ADMIN.email, password: SAMPLE_PASSWORD},
  });
  adminToken = session.token;
  const [operator] = await deps.db.select().from(operators);
  const walletSetup = {deps, apiUrl, operatorId: operator!.id, adminToken};
  await seedPayments(walletSetup);
  await sendSampleHistory(
    apiUrl,
    SAMPLE_LOGINS,
    await getBankLink(walletSetup),
    HISTORY_DAY_COUNT,
  );
}, SEED_TIMEOUT_MS);

afterAll(() => server.stop());

test('each sample login has a bus in the live fleet', async () => {
  expect(await server.call(getFleet, {}, adminToken)).toMatchObject({
    total: SAMPLE_LOGINS.length,
    silent: 0,
  });
});

test('the only open flags are one serial gap and one fare mismatch', async () => {
  const {openByKind} = await server.call(listFlags, {}, adminToken);
  expect(openByKind).toEqual({serialGap: 1, fareMismatch: 1});
});

test('every e-wallet payment has its ticket', async () => {
  const allPayments = await server.call(listPayments, {}, adminToken);
  const ticketedPayments = await server.call(
    listPayments,
    {query: {outcome: 'ticketed'}},
    adminToken,
  );
  expect(allPayments.total).toBeGreaterThan(0);
  expect(ticketedPayments.total).toBe(allPayments.total);
});
