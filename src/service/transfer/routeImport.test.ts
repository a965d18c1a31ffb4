import {IMPORT_LIMITS, PROBLEM_MESSAGES} from '@farestub/core/import';
import {unpackRoute} from '@farestub/core/model';
import {createDevice, createEmptyDevice} from '../../../test/support/transfer';
import {createI18n} from '../../i18n/i18n';
import {LANGUAGES} from '../../i18n/languages';

const STOPS_CSV =
  'Route,Stop,Depot\n7,Plaza,North\n7,Niño,North\n8,Pier,\n8,Mill,';
const FARES_CSV = 'From,To,Fare\nTerminal,Harbor,25';

const planImport = ({app: {transfer}}, text, target?) =>
  transfer.planImport(transfer.parseImport({name: 'cells', text}), target);

const runImport = async (device, text, target?) =>
  device.app.transfer.applyImport(await planImport(device, text, target));

const pickCsvFile = (device, bytes) => {
  device.files.nextPickedFile = {name: 'stops.csv', bytes};
  return device.app.transfer.pickCsvFile();
};

let device;

beforeEach(async () => {
  device = await createEmptyDevice();
});

test('planning writes nothing', async () => {
  const {changes} = await planImport(device, STOPS_CSV);
  expect(changes).toMatchObject([{action: 'add'}, {action: 'add'}]);
  expect(device.app.catalog.edition().routeCount).toBe(0);
});

test('imports the routes and groups of a file with a byte order mark', async () => {
  const {text} = await pickCsvFile(device, Buffer.from(`\uFEFF${STOPS_CSV}`));
  await runImport(device, text);
  expect(await device.app.catalog.routes()).toMatchObject([
    {code: '7'},
    {code: '8'},
  ]);
  expect(device.app.catalog.edition().settings.groups).toMatchObject([
    {name: 'North'},
  ]);
});

test('a second import updates routes instead of duplicating them', async () => {
  await runImport(device, STOPS_CSV);
  expect(await runImport(device, `${STOPS_CSV}\n8,Farm,`)).toBe(1);
  expect(await device.app.catalog.routes()).toMatchObject([
    {stageCount: 2},
    {stageCount: 3},
  ]);
});

test('fares without a route name are merged into the target route', async () => {
  const deviceWithRoute = await createDevice();
  await runImport(deviceWithRoute, FARES_CSV, {routeId: 'route-1'});
  const {fares} = unpackRoute(
    await deviceWithRoute.app.catalog.route('route-1'),
  );
  expect(fares.fare(1, 4)).toBe(2500);
  expect(fares.fare(1, 3)).toBe(1500);
});

test('fares without a route name match their earlier import by default', async () => {
  await runImport(device, FARES_CSV);
  expect((await planImport(device, FARES_CSV)).changes).toMatchObject([
    {action: 'unchanged'},
  ]);
});

test('the newRoute target adds a route even if one matches', async () => {
  await runImport(device, FARES_CSV);
  await runImport(device, FARES_CSV, 'newRoute');
  expect(device.app.catalog.edition().routeCount).toBe(2);
});

test('running out of storage during an import adds no route or group', async () => {
  const {disk} = device.phone;
  disk.onWrite = write => {
    write.apply();
    disk.full = true;
  };
  await expect(runImport(device, STOPS_CSV)).rejects.toMatchObject({
    code: 'storageFull',
  });
  disk.full = false;
  disk.onWrite = write => write.apply();
  const {catalog} = await device.phone.launch();
  expect(catalog.edition()).toMatchObject({
    routeCount: 0,
    settings: {groups: []},
  });
});

test('rejects an import in linked mode', async () => {
  const linkedDevice = await createEmptyDevice({operatorId: 'operator-1'});
  await expect(runImport(linkedDevice, STOPS_CSV)).rejects.toMatchObject({
    code: 'importLinked',
  });
});

test('rejects an oversized file without reading it', async () => {
  const bytes = new Uint8Array(IMPORT_LIMITS.textBytes + 1);
  await expect(pickCsvFile(device, bytes)).rejects.toMatchObject({
    code: 'csvTooLarge',
    details: {megabytes: 5},
  });
  expect(device.files.bytesRead).toBe(0);
});

test('rejects a file that is not UTF-8', async () => {
  await expect(
    pickCsvFile(device, Buffer.from(STOPS_CSV, 'latin1')),
  ).rejects.toMatchObject({code: 'csvNotUtf8'});
});

test('closes a rejected file', async () => {
  await expect(
    pickCsvFile(device, Buffer.from(STOPS_CSV, 'latin1')),
  ).rejects.toThrow();
  expect(device.files.openFileCount).toBe(0);
});

describe.each(LANGUAGES)('in $name', ({code}) => {
  const getStrings = key =>
    createI18n(code).t(`importRoutes.${key}`, {returnObjects: true});
  const getPlaceholders = message => new Set(message.match(/\{\{\w+\}\}/g));

  test.each(['stops', 'chart', 'pairs'])(
    'the on-screen %s example is importable',
    async layout => {
      const {changes, problems} = await planImport(
        device,
        getStrings('examples')[layout].cells,
      );
      expect(changes).toHaveLength(1);
      expect(
        problems.filter(problem => problem.code !== 'routesUnpriced'),
      ).toEqual([]);
    },
  );

  test("each problem message uses the importer's placeholders", () => {
    for (const [problemCode, message] of Object.entries(
      getStrings('problems'),
    )) {
      expect(getPlaceholders(message)).toEqual(
        getPlaceholders(PROBLEM_MESSAGES[problemCode]),
      );
    }
  });
});
