import {testRoute} from '../../../../test/support/routes';
import {
  createDevice,
  createEmptyDevice,
  pickBackup,
  restoreBackup,
  saveBackup,
} from '../../../../test/support/transfer';
import {HOUR_MS, sellTickets} from '../../../../test/support/tripActions';

const YEN = {code: 'JPY', decimals: 0};
const PASS = {
  id: 'pass-1',
  number: 'P-1',
  kind: 'monthly',
  allRoutes: true,
  routeIds: [],
  validFrom: '2027-03-01',
  validTo: '2027-03-31',
  holderNote: '',
};
const OLDER_VALUES = {header: 'March', baseFare: 1400, validTo: '2027-03-31'};
const NEWER_VALUES = {header: 'April', baseFare: 1500, validTo: '2027-04-30'};
const MAX_EXPENSE_TYPES = Array.from({length: 50}, (_, index) => ({
  id: `type-${index}`,
  name: `Type ${index}`,
}));

const editConfiguration = async (
  {app: {editing}, phone},
  {header, baseFare, validTo},
) => {
  phone.clock.jump(HOUR_MS);
  await editing.saveSettings({template: {header, footer: '', cutterHex: ''}});
  await editing.saveRoutes([testRoute({baseFare})]);
  await editing.savePass({...PASS, validTo});
};

const readEditedValues = async ({app: {catalog}}) => ({
  header: catalog.edition().settings.template.header,
  baseFare: (await catalog.route('route-1')).baseFare,
  validTo: (await catalog.findPass('P-1')).validTo,
});

test.each([
  ['older', 'newer'],
  ['newer', 'older'],
])(
  'the latest edits win when the %s backup is restored before the %s',
  async (first, second) => {
    const source = await createDevice();
    const backups = {};
    await editConfiguration(source, OLDER_VALUES);
    backups.older = await saveBackup(source);
    await editConfiguration(source, NEWER_VALUES);
    backups.newer = await saveBackup(source);
    const target = await createEmptyDevice();
    await restoreBackup(target, backups[first]);
    await restoreBackup(target, backups[second]);
    expect(await readEditedValues(target)).toEqual(NEWER_VALUES);
  },
);

test('adds a deleted route back beside the local routes', async () => {
  const device = await createDevice({trip: null});
  const {editing, catalog} = device.app;
  const bytes = await saveBackup(device);
  await editing.deleteRoute('route-1');
  await editing.saveRoutes([testRoute({id: 'route-2', code: 'R2'})]);
  await restoreBackup(device, bytes);
  expect(await catalog.routes()).toMatchObject([{code: 'R2'}, {code: 'R1'}]);
});

test('merges expense types by case-insensitive name', async () => {
  const device = await createDevice({trip: null});
  const bytes = await saveBackup(device);
  await device.app.editing.saveSettings({
    expenseTypes: [
      {id: 'local', name: 'FUEL'},
      {id: 'wage', name: 'Wage'},
    ],
  });
  await restoreBackup(device, bytes);
  const {expenseTypes} = device.app.catalog.edition().settings;
  expect(expenseTypes.map(({name}) => name)).toEqual(['FUEL', 'Wage', 'Toll']);
});

test("a device without routes adopts the backup's currency", async () => {
  const target = await createEmptyDevice({settings: {currency: YEN}});
  await restoreBackup(target, await saveBackup(await createDevice()));
  expect(target.app.catalog.edition().settings.currency.code).toBe('PHP');
});

test.each([
  [
    'currencyMismatch',
    {},
    {settings: {currency: YEN}, routes: [testRoute({id: 'local'})]},
  ],
  ['needsStandalone', {}, {operatorId: 'operator-1'}],
  ['managedByOperator', {operatorId: 'operator-1'}, {}],
  ['managedByOperator', {operatorId: 'operator-1'}, {operatorId: 'operator-2'}],
  ['limitExceeded', {}, {settings: {expenseTypes: MAX_EXPENSE_TYPES}}],
])(
  '%s restores the records and skips the configuration',
  async (expectedReason, sourceOptions, targetOptions) => {
    const source = await createDevice(sourceOptions);
    await sellTickets(source);
    const target = await createEmptyDevice(targetOptions);
    const expectedEdition = target.app.catalog.edition();
    const backup = await pickBackup(target, await saveBackup(source));
    expect(backup.summary.skipReason).toBe(expectedReason);
    expect(await backup.restore()).toMatchObject({ticketCount: 1});
    expect(target.app.catalog.edition()).toBe(expectedEdition);
  },
);
