import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expectConsistentLedger} from '../support/ledgerInvariants';
import {createTestPhone} from '../support/phone';
import {createEmptyDevice, restoreBackup} from '../support/transfer';
import {sellTickets} from '../support/tripActions';

const FIXTURE_DAY = '2027-03-10';
const FIXTURE_SAVED_AT = '2027-03-09T23:00:00.000Z';
const FIXTURE_PIN = '482913';

const readFixture = name =>
  readFileSync(join(__dirname, '../fixtures/formats/v1', name));
const readJsonFixture = name => JSON.parse(readFixture(name).toString());

const launchWithStore = async ({storage, keychain}) => {
  const phone = createTestPhone({now: `${FIXTURE_DAY}T00:00:00.000Z`});
  Object.entries(storage).forEach(([key, value]) =>
    phone.disk.values.set(key, value),
  );
  Object.entries(keychain).forEach(([key, value]) =>
    phone.disk.secretValues.set(key, value),
  );
  return {phone, app: await phone.launch()};
};

/** Uses `toMatchObject`, so that a migration may add fields but not change or remove any. */
const expectFixtureContents = async (
  {phone, app: {ledger, catalog, reports, store}},
  expected,
) => {
  for (const [kind, records] of Object.entries(expected.records)) {
    expect(
      await ledger.records(
        kind,
        records.map(({id}) => id),
      ),
    ).toMatchObject(records);
  }
  for (const route of expected.routes) {
    expect(await catalog.route(route.id)).toMatchObject(route);
  }
  expect(await catalog.passes()).toMatchObject(expected.passes);
  expect(catalog.edition().settings).toMatchObject(expected.settings);
  expect(await reports.period('month', FIXTURE_DAY)).toMatchObject([
    {totals: expected.totals},
  ]);
  expect(store.getState().preferences).toMatchObject({
    theme: 'dark',
    language: 'en',
  });
  expectConsistentLedger(phone);
};

/** A restore closes the open trip and abandons its pending payment. */
const closeOpenRecords = records => ({
  ...records,
  trips: records.trips.map(trip => ({
    ...trip,
    status: 'closed',
    endedAt: trip.endedAt ?? FIXTURE_SAVED_AT,
  })),
  walletAttempts: records.walletAttempts.map(attempt =>
    attempt.status === 'waiting' ? {...attempt, status: 'abandoned'} : attempt,
  ),
});

describe.each([
  ['standalone', undefined],
  ['linked', 'operator-1'],
])('version 1, %s', (mode, operatorId) => {
  const expected = readJsonFixture(`${mode}.expected.json`);
  const store = readJsonFixture(`${mode}.store.json`);

  test('the backup restores completely', async () => {
    const device = await createEmptyDevice({operatorId});
    await restoreBackup(device, readFixture(`${mode}.backup`));
    await expectFixtureContents(device, {
      ...expected,
      records: closeOpenRecords(expected.records),
    });
  });

  test('the store opens completely', async () => {
    await expectFixtureContents(await launchWithStore(store), expected);
  });

  test('the store keeps its sync and reprint queues', async () => {
    const {app} = await launchWithStore(store);
    expect(app.ledger.view()).toMatchObject(expected.queues);
  });

  test("the store's open trip continues with the next serial", async () => {
    expect(await sellTickets(await launchWithStore(store))).toMatchObject([
      {serial: 9, amount: 1700},
    ]);
  });
});

test('the version 1 PIN hash accepts its PIN', async () => {
  const {app} = await launchWithStore(readJsonFixture('standalone.store.json'));
  await expect(app.pin.verify(FIXTURE_PIN)).resolves.toBeUndefined();
});

test.each(['ledger', 'catalog:standalone'])(
  'a newer format under key "%s" is rejected at launch',
  async key => {
    const store = readJsonFixture('standalone.store.json');
    store.storage[key] = JSON.stringify({
      ...JSON.parse(store.storage[key]),
      format: 999,
    });
    await expect(launchWithStore(store)).rejects.toMatchObject({
      code: 'storageNewer',
    });
  },
);
