import {permissions} from '../../test/doubles/permissions';
import {
  NAMELESS,
  PAIRED,
  bluetooth,
  switchPrinterOff,
} from '../../test/doubles/printer';
import {runOn} from '../../test/doubles/system';
import {createPrinter} from './printer';

const printer = createPrinter();

afterEach(() => expect(bluetooth.crashes).toEqual([]));

test('every byte value reaches the printer unchanged', async () => {
  const bytes = Uint8Array.from({length: 300}, (_, index) => index).subarray(
    20,
    276,
  );
  expect(await printer.prepare()).toBe('ready');
  await printer.connect(PAIRED.address);
  await printer.write(bytes);
  expect(bluetooth.received).toEqual([...bytes]);
});

test('a scan lists paired printers first, and names a nameless one by address', async () => {
  await printer.prepare();
  expect(await printer.scan()).toEqual([
    {...PAIRED, paired: true},
    {...NAMELESS, name: NAMELESS.address, paired: false},
  ]);
  expect(permissions.prompted).toEqual(['BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN']);
});

test('Android 11 prints with no prompt, and asks for location only to scan', async () => {
  runOn('android', 30);
  expect(await printer.prepare()).toBe('ready');
  expect(permissions.prompted).toEqual([]);
  expect(await printer.scan()).toHaveLength(2);
});

test('Android 11 without location still lists the paired printer', async () => {
  runOn('android', 30);
  permissions.userRefuses.add('ACCESS_FINE_LOCATION');
  expect(await printer.scan()).toEqual([{...PAIRED, paired: true}]);
});

test.each([
  [
    'denied',
    'the user refuses',
    () => permissions.userRefuses.add('BLUETOOTH_SCAN'),
  ],
  [
    'denied',
    'there is no screen to ask on',
    () => (permissions.hasScreen = false),
  ],
  ['bluetoothOff', 'Bluetooth is off', () => (bluetooth.enabled = false)],
  ['unsupported', 'the phone is an iPhone', () => runOn('ios')],
])('access is %s when %s', async (access, _when, arrange) => {
  arrange();
  expect(await printer.prepare()).toBe(access);
});

test('a printer that is switched off is reported, and nothing passes for sent', async () => {
  const onLost = jest.fn();
  const cancel = printer.onConnectionLost(onLost);
  await printer.prepare();
  await printer.connect(PAIRED.address);
  switchPrinterOff();
  await expect(printer.write(Uint8Array.of(10))).rejects.toThrow(
    'not connected',
  );
  await expect(printer.connect(PAIRED.address)).rejects.toThrow(
    'Unable to connect',
  );
  cancel();
  switchPrinterOff();
  expect(onLost).toHaveBeenCalledTimes(1);
});

test('disconnecting frees the printer', async () => {
  await printer.prepare();
  await printer.connect(PAIRED.address);
  await printer.disconnect();
  expect(bluetooth.connected).toBe(false);
});

test('a malformed address never reaches Android', async () => {
  await printer.prepare();
  await expect(printer.connect('printer')).rejects.toThrow(
    'not a Bluetooth address',
  );
});
