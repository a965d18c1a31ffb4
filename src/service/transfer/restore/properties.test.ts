import fc from 'fast-check';
import {
  expectConsistentLedger,
  readAllRecords,
} from '../../../../test/support/ledgerInvariants';
import {stored} from '../../../../test/support/randomTrips';
import {
  createDevice,
  restoreBackup,
  saveBackup,
} from '../../../../test/support/transfer';
import {
  HOUR_MS,
  addPing,
  sellPrepaidTicket,
  sellTickets,
  sellWalletTicket,
  startTrip,
  startWalletPayment,
} from '../../../../test/support/tripActions';
import {watchClock} from '../../ledger/clockWatch';

const selectItem = (items, seed) => items[seed % items.length];

const createExpense = seed => ({
  typeId: selectItem(['fuel', 'toll'], seed),
  amount: seed + 1,
  note: '',
});

/** Operations that require an open trip. `reference` is unique within a run. */
const TRIP_OPERATIONS = {
  sellTickets: (device, {seed}) => sellTickets(device, 1 + (seed % 3)),
  acceptPass: (device, {seed}) =>
    sellPrepaidTicket(device, 'pass', `P${seed % 2}`).catch(error =>
      expect(error.code).toMatch(/Used$/),
    ),
  acceptBooking: (device, {reference}) =>
    sellPrepaidTicket(device, 'prebooked', reference),
  sellWalletTicket: (device, {reference}) =>
    sellWalletTicket(device, reference),
  startWalletPayment: (device, {reference}) =>
    startWalletPayment(device, reference),
  addPing,
  addExpense: ({app}, {seed}) => app.expenses.add(createExpense(seed)),
  async reviseExpense({app: {expenses}}, {seed}) {
    const expense = selectItem(await expenses.list(), seed);
    if (expense && seed % 2 === 0) {
      await expenses.edit(expense.id, createExpense(seed));
    } else if (expense) {
      await expenses.remove(expense.id);
    }
  },
  recordInspection: ({app}, {seed}) =>
    app.reports.recordInspection({inspector: 'Ben', headCount: seed}),
  async endTrip({app}, {seed}) {
    const {day} = await app.trips.end();
    const cashUp = selectItem(await app.reports.cashUps(day), seed);
    await app.reports.countCash(cashUp.id, seed);
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    seed: fc.nat(999),
    elapsedHours: fc.constantFrom(0, 0, 1, 1, 20, -3),
    operation: fc.oneof(
      {weight: 5, arbitrary: fc.constantFrom(...Object.keys(TRIP_OPERATIONS))},
      {weight: 1, arbitrary: fc.constantFrom('voidTicket', 'markMistake')},
      {weight: 2, arbitrary: fc.constantFrom('saveBackup', 'restoreBackup')},
    ),
  }),
  {minLength: 30, maxLength: 70},
);

const expectNoRegression = (records, previousRecords) => {
  const regressions = Object.entries(previousRecords).filter(
    ([key, previous]) => {
      const record = records[key];
      return (
        record.rev < previous.rev ||
        (previous.voided && !record.voided) ||
        (key.startsWith('tickets') && record.amount !== previous.amount)
      );
    },
  );
  expect(regressions).toEqual([]);
};

const restoreAndVerify = async (device, backup) => {
  if (device.app.ledger.view().open) {
    await device.app.trips.end();
  }
  // Otherwise the restore's first commit would add the audit entry of a clock rollback.
  await device.app.ledger.transact(watchClock);
  const localRecords = readAllRecords(device.phone);
  await restoreBackup(device, backup.bytes);
  const records = readAllRecords(device.phone);
  const expectedKeys = Object.keys({...localRecords, ...backup.records});
  expect(Object.keys(records).sort()).toEqual(expectedKeys.sort());
  expectNoRegression(records, localRecords);
  expectNoRegression(records, backup.records);
  expectConsistentLedger(device.phone);

  const recentTrips = await device.app.reports.recentTrips(100);
  expect(await restoreBackup(device, backup.bytes)).toMatchObject({
    recordCount: 0,
    configurationChanged: false,
  });
  expect(readAllRecords(device.phone)).toEqual(records);
  expect(await device.app.reports.recentTrips(100)).toEqual(recentTrips);
};

const runTripOperation = async (device, operation, args) => {
  if (!device.app.ledger.view().open) {
    await startTrip(device);
  }
  const existingTickets = stored(device.phone, 'tickets');
  await TRIP_OPERATIONS[operation](device, args);
  // A reused ticket id would overwrite an existing ticket.
  expect(
    stored(device.phone, 'tickets').slice(0, existingTickets.length),
  ).toEqual(existingTickets);
};

const runSteps = async steps => {
  const devices = [
    await createDevice(),
    await createDevice(),
    await createDevice(),
  ];
  const backups = [];
  for (const [
    index,
    {deviceIndex, seed, elapsedHours, operation},
  ] of steps.entries()) {
    const device = devices[deviceIndex];
    device.phone.clock.jump(elapsedHours * HOUR_MS);
    if (operation in TRIP_OPERATIONS) {
      await runTripOperation(device, operation, {
        seed,
        reference: `REFERENCE000${index}`,
      });
    } else if (operation === 'saveBackup') {
      backups.push({
        bytes: await saveBackup(device),
        records: readAllRecords(device.phone),
      });
    } else if (operation === 'restoreBackup') {
      if (backups.length > 0) {
        await restoreAndVerify(device, selectItem(backups, seed));
      }
    } else {
      const ticket = selectItem(
        stored(device.phone, 'tickets').filter(({voided}) => !voided),
        seed,
      );
      if (ticket) {
        await device.app.selling[operation](ticket.id, `Reason ${index}`);
      }
    }
  }
  devices.forEach(({phone}) => expectConsistentLedger(phone));
};

test('a restore is an idempotent union for any history of three devices', async () => {
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed: 500_000,
    numRuns: 40,
    endOnFailure: true,
  });
});
