import {RECORD_KINDS} from '@farestub/core/model';
import {
  expectConsistentLedger,
  readAllRecords,
} from '../../../../test/support/ledgerInvariants';
import {TEST_PRINTER} from '../../../../test/support/phone';
import {stored} from '../../../../test/support/randomTrips';
import {lineOfStops, testRoute} from '../../../../test/support/routes';
import {
  createDevice,
  createEmptyDevice,
  pickBackup,
  restoreBackup,
  saveBackup,
} from '../../../../test/support/transfer';
import {
  HOUR_MS,
  completeTrip,
  sellPrepaidTicket,
  sellTickets,
  startTrip,
} from '../../../../test/support/tripActions';
import {preferencesChanged} from '../../../redux/preferencesSlice';
import {KEYS_PER_CALL} from '../../storage/keyValue';

const DAY = '2027-03-10';

const readReports = async ({app: {reports}}) => ({
  recentTrips: await reports.recentTrips(10),
  month: await reports.period('month', DAY),
  cashUps: await reports.cashUps(DAY),
});

describe('on a new installation', () => {
  let source;
  let target;

  beforeEach(async () => {
    source = await createDevice({printer: TEST_PRINTER});
    source.phone.printer.setMode('off');
    await completeTrip(source);
    source.phone.clock.jump(-HOUR_MS);
    await startTrip(source);
    await completeTrip(source);
    source.app.store.dispatch(
      preferencesChanged({theme: 'dark', language: 'en'}),
    );
    target = await createEmptyDevice();
    await restoreBackup(target, await saveBackup(source));
  });

  test('restores every record of every kind', () => {
    expect(
      RECORD_KINDS.filter(kind => stored(target.phone, kind).length === 0),
    ).toEqual([]);
    expect(readAllRecords(target.phone)).toEqual(readAllRecords(source.phone));
    expectConsistentLedger(target.phone);
  });

  test('produces the same reports after a relaunch', async () => {
    target.app = await target.phone.launch();
    expect(await readReports(target)).toEqual(await readReports(source));
  });

  test('restores routes and settings', async () => {
    expect(await target.app.catalog.route('route-1')).toEqual(
      await source.app.catalog.route('route-1'),
    );
    expect(target.app.catalog.edition().settings).toEqual(
      source.app.catalog.edition().settings,
    );
  });

  test('restores preferences', () => {
    expect(target.app.store.getState().preferences).toMatchObject({
      theme: 'dark',
      language: 'en',
    });
  });

  test('restores the printer without its reprint queue', () => {
    expect(target.app.ledger.view()).toMatchObject({
      device: {printer: TEST_PRINTER},
      awaitingPrint: 0,
    });
  });

  test('rejects a booking that a restored ticket used', async () => {
    await startTrip(target);
    await expect(
      sellPrepaidTicket(target, 'prebooked', 'BOOKING1'),
    ).rejects.toMatchObject({code: 'bookingUsed'});
  });
});

describe('on the same installation after its store was rolled back', () => {
  let device;
  let expectedRecords;

  const replaceEntries = (map, entries) => {
    map.clear();
    entries.forEach(([key, value]) => map.set(key, value));
  };

  beforeEach(async () => {
    device = await createDevice({operatorId: 'operator-1', trip: null});
    const {values, secretValues} = device.phone.disk;
    const snapshot = {values: [...values], secretValues: [...secretValues]};
    await startTrip(device);
    await completeTrip(device);
    const bytes = await saveBackup(device);
    expectedRecords = readAllRecords(device.phone);
    replaceEntries(values, snapshot.values);
    replaceEntries(secretValues, snapshot.secretValues);
    device.app = await device.phone.launch();
    await restoreBackup(device, bytes);
  });

  test('restores the lost records', () => {
    expect(readAllRecords(device.phone)).toEqual(expectedRecords);
  });

  test("queues the restored records and the restore's audit entry for sync", () => {
    expect(device.app.ledger.view().awaitingSync).toBe(
      Object.keys(expectedRecords).length + 1,
    );
  });

  test('continues serials after the restored tickets', async () => {
    await startTrip(device);
    expect(await sellTickets(device)).toMatchObject([{serial: 7}]);
  });
});

describe("with another linked installation's unsynced records", () => {
  let target;
  let backup;
  let ticket;

  beforeEach(async () => {
    const source = await createDevice({operatorId: 'operator-1'});
    [ticket] = await sellTickets(source, 2);
    target = await createEmptyDevice({operatorId: 'operator-1'});
    backup = await pickBackup(target, await saveBackup(source));
  });

  test('counts them in the summary', () => {
    expect(backup.summary.unsyncedCount).toBe(4);
  });

  test('never queues them, even after a void', async () => {
    await backup.restore();
    await target.app.selling.voidTicket(ticket.id, 'Wrong stop');
    const {records} = await target.app.ledger.outbox.nextBatch(
      'operator-1',
      100,
    );
    expect(records).toEqual({
      audits: [
        expect.objectContaining({kind: 'restore', details: {records: 4}}),
      ],
    });
  });
});

test('ticket ids stay unique across the source and two devices restored from it', async () => {
  const source = await createDevice();
  const tickets = await sellTickets(source, 2);
  const bytes = await saveBackup(source);
  for (const target of [await createEmptyDevice(), await createEmptyDevice()]) {
    await restoreBackup(target, bytes);
    await startTrip(target);
    tickets.push(...(await sellTickets(target, 3)));
  }
  tickets.push(...(await sellTickets(source, 2)));
  expect(new Set(tickets.map(({id}) => id)).size).toBe(10);
});

test('each trip keeps the stages that it started with', async () => {
  const source = await createDevice();
  await source.app.trips.end();
  await source.app.editing.saveRoutes([testRoute({stages: lineOfStops(3)})]);
  await startTrip(source);
  const target = await createEmptyDevice();
  await restoreBackup(target, await saveBackup(source));
  expect(
    stored(target.phone, 'itineraries').map(({stages}) => stages.length),
  ).toEqual([4, 3]);
});

test('an outdated backup changes nothing on its own device', async () => {
  const device = await createDevice();
  const [ticket] = await sellTickets(device);
  const bytes = await saveBackup(device);
  await device.app.selling.voidTicket(ticket.id, 'Wrong stop');
  await completeTrip(device);
  const expectedRecords = readAllRecords(device.phone);
  const expectedReports = await readReports(device);
  expect(await restoreBackup(device, bytes)).toEqual({
    recordCount: 0,
    ticketCount: 0,
    configurationChanged: false,
  });
  expect(readAllRecords(device.phone)).toEqual(expectedRecords);
  expect(await readReports(device)).toEqual(expectedReports);
});

test('is rejected without a write while a trip is open', async () => {
  const bytes = await saveBackup(await createDevice());
  const target = await createDevice();
  const expectedValues = new Map(target.phone.disk.values);
  await expect(restoreBackup(target, bytes)).rejects.toMatchObject({
    code: 'tripOpen',
  });
  expect(target.phone.disk.values).toEqual(expectedValues);
});

describe('with a trip of 2,600 tickets', () => {
  let setMany;
  let setSecret;

  beforeAll(async () => {
    const source = await createDevice();
    await sellTickets(source, 2600);
    const target = await createEmptyDevice();
    setMany = jest.spyOn(target.phone.disk.storage, 'setMany');
    setSecret = jest.spyOn(target.phone.disk.secrets, 'set');
    await restoreBackup(target, await saveBackup(source));
  });

  test('limits the keys of each commit', () => {
    const keyCounts = setMany.mock.calls.map(
      ([entries]) => Object.keys(entries).length,
    );
    expect(keyCounts.length).toBeGreaterThan(2600 / KEYS_PER_CALL);
    expect(Math.max(...keyCounts)).toBeLessThanOrEqual(KEYS_PER_CALL);
  });

  test('keeps the tickets out of the keychain journal', () => {
    expect(setSecret.mock.calls.flat().join('').length).toBeLessThan(10_000);
  });
});
