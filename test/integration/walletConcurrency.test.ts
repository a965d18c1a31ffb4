import {sql} from 'drizzle-orm';
import {reconcileBatches} from '../../server/src/payments/reconcile';
import {lockReferences} from '../../server/src/payments/references';
import {checkBatch} from '../../server/src/sync/check';
import {createStore} from '../../server/src/sync/store';
import {payingOperator} from '../support/payments';
import {aBatch, aTicket, aTrip} from '../support/records';
import {until} from '../support/serverProcess';
import {serverForSuite} from '../support/serverSuite';

const FIRST_REF = 'AAAAAAAAAAAAAAAA';
const SECOND_REF = 'BBBBBBBBBBBBBBBB';

const server = serverForSuite();

const createWalletBatch = async (operator, paymentRef) => {
  const device = await server.linkDevice(operator, {staff: operator.staff});
  const trip = aTrip();
  const ticket = aTicket(device.id, trip, 1, {payment: 'ewallet', paymentRef});
  return checkBatch(
    aBatch({trips: [trip], tickets: [ticket]}),
    {operatorId: operator.id, deviceId: device.id, deviceKey: device.key},
    Date.now(),
  );
};

const countBlockedSessions = async tx => {
  const {rowCount} = await tx.execute(
    sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
  return rowCount;
};

test('sync transactions that name references in opposite orders do not deadlock', async () => {
  const operator = await payingOperator(server);
  const createGroup = (...refs) =>
    Promise.all(refs.map(ref => createWalletBatch(operator, ref)));
  const groups = [
    await createGroup(FIRST_REF, SECOND_REF),
    await createGroup(SECOND_REF, FIRST_REF),
  ];
  const storeBatches = createStore(server.db, reconcileBatches);

  // Both transactions wait for their first lock, and then resume together.
  let resultsPromise;
  await server.db.transaction(async tx => {
    await lockReferences(tx, operator.id, [FIRST_REF, SECOND_REF]);
    resultsPromise = Promise.allSettled(groups.map(storeBatches));
    await until(async () => (await countBlockedSessions(tx)) === 2);
  });

  expect((await resultsPromise).map(({status}) => status)).toEqual([
    'fulfilled',
    'fulfilled',
  ]);
});

test('a sync transaction shared by two operators flags each for its own ticket', async () => {
  const operators = [
    await payingOperator(server),
    await payingOperator(server),
  ];
  const batches = await Promise.all(
    operators.map(operator => createWalletBatch(operator, FIRST_REF)),
  );

  await createStore(server.db, reconcileBatches)(batches);

  for (const operator of operators) {
    expect(await operator.flags()).toEqual(['ticketWithoutMoney 1700']);
  }
});
