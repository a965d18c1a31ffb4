import {getTrip} from '@farestub/core/api/reports';
import {connect} from '../../../server/src/db/connect';
import type {Database} from '../../../server/src/db/connect';
import {listen} from '../../../server/src/http/listen';
import {createLogger} from '../../../server/src/logger';
import {createFleet} from '../../support/fleet';
import type {TestFleet} from '../../support/fleet';
import type {TestServer} from '../../support/server';
import {accountMakers} from '../../support/serverAccounts';
import {readOptionsOrExit} from '../arguments';
import {InvariantViolation, assertMatch} from '../checks/invariants';
import {sumAmounts} from '../checks/tally';
import {sumNumbers} from '../counters';
import {createRandom} from '../random';
import {createPostgresCluster} from './postgres';
import {createServerProcess} from './server';
import {createSyncClient} from './syncClient';
import type {SyncClient} from './syncClient';

const CLIENT_COUNT = 16;

const options = readOptionsOrExit('test:crash', {
  seed: {defaultValue: 1, min: 0, max: 1e15},
  crashes: {defaultValue: 9, min: 1, max: 100},
});
const random = createRandom(String(options.seed));

const findFreePort = async () => {
  const listener = await listen(0, '127.0.0.1');
  await listener.close();
  return listener.port;
};

/** Sends from all clients concurrently, and calls `killTarget` at acknowledgement number `batchCount`. */
const sendUntilCrash = async (
  clients: SyncClient[],
  batchCount: number,
  killTarget: () => Promise<unknown>,
) => {
  let acknowledgedCount = 0;
  let crashPromise: Promise<unknown> | null = null;

  const sendUntilFailure = async (client: SyncClient) => {
    try {
      while (true) {
        await client.sendBatch();
        acknowledgedCount++;
        if (acknowledgedCount === batchCount) {
          crashPromise = killTarget();
        }
      }
    } catch (error) {
      if (!crashPromise || error instanceof InvariantViolation) {
        throw error;
      }
    }
  };
  await Promise.all(clients.map(sendUntilFailure));
  await crashPromise;
};

/** Runs before any retry, which could hide a loss. */
const verifyAcknowledgedTickets = async (db: Database, client: SyncClient) => {
  const {rows} = await db.$client.query(
    'select serial, rev, amount::int, voided from tickets where device_key = $1',
    [client.deviceKey],
  );
  const rowsBySerial = new Map(rows.map(row => [row.serial, row]));
  for (const ticket of client.acknowledgedTickets.values()) {
    const row = rowsBySerial.get(ticket.serial);
    // The interrupted batch may have committed a later revision.
    const {rev, amount, voided} =
      client.findPendingRevision(ticket.serial, row?.rev) ?? ticket;
    assertMatch('acknowledged writes are stored', `ticket ${ticket.id}`, row, {
      rev,
      amount,
      voided,
    });
  }
};

/** Runs after the retry, to show that an interrupted batch counts exactly once. */
const verifyTripTotals = async (fleet: TestFleet, client: SyncClient) => {
  const {totals} = await fleet.asAdmin(getTrip, {params: {id: client.tripId}});
  const tickets = [...client.acknowledgedTickets.values()];
  const sales = tickets.filter(({voided}) => !voided);
  const voids = tickets.filter(({voided}) => voided);
  assertMatch(
    'server matches tally',
    `totals of trip ${client.tripId}`,
    totals,
    {
      sales: {tickets: sales.length, amount: sumAmounts(sales)},
      voids: {tickets: voids.length, amount: sumAmounts(voids)},
    },
  );
};

const runCrashes = async (postgres, server, db: Database) => {
  const fleet = await createFleet({
    db,
    ...server.api,
    ...accountMakers({db, clock: Date}),
  } as TestServer);
  const clients: SyncClient[] = [];
  for (let index = 0; index < CLIENT_COUNT; index++) {
    const device = await fleet.addPhone();
    clients.push(
      createSyncClient(
        server.api,
        device,
        random.forkStream(`client ${index}`),
      ),
    );
  }
  const targets = Object.entries({
    server: server.killProcess,
    PostgreSQL: postgres.killProcesses,
    'PostgreSQL and server': () =>
      Promise.all([postgres.killProcesses(), server.killProcess()]),
  });
  const countTickets = () =>
    sumNumbers(clients.map(client => client.acknowledgedTickets.size));

  for (let index = 0; index < options.crashes; index++) {
    const [targetName, killTarget] = targets[index % targets.length];
    await sendUntilCrash(clients, random.nextInt(50, 250), killTarget);
    await postgres.ensureRunning();
    await server.ensureRunning();
    for (const client of clients) {
      await verifyAcknowledgedTickets(db, client);
      await client.sendBatch();
      await verifyTripTotals(fleet, client);
    }
    console.log(
      `Crash ${index + 1} (${targetName}): ${countTickets()} tickets verified`,
    );
  }
  console.log(
    `OK: ${options.crashes} crashes, ${countTickets()} acknowledged tickets, none lost`,
  );
};

const runCrashTest = async () => {
  const postgres = await createPostgresCluster(await findFreePort());
  const db = connect(postgres.url, createLogger('silent'));
  let server;
  try {
    await postgres.ensureRunning();
    server = await createServerProcess(postgres.url, await findFreePort());
    await server.ensureRunning();
    await runCrashes(postgres, server, db);
  } finally {
    await server?.dispose();
    await db.$client.end();
    await postgres.dispose();
  }
};

runCrashTest().catch(error => {
  console.error(error instanceof InvariantViolation ? error.message : error);
  console.log('FAILED');
  process.exitCode = 1;
});
