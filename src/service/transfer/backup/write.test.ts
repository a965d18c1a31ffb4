import {createDevice, saveBackup} from '../../../../test/support/transfer';
import {sellTickets} from '../../../../test/support/tripActions';
import {KEYS_PER_CALL} from '../../storage/keyValue';

test('names the file after the local time', async () => {
  const device = await createDevice();
  await saveBackup(device);
  expect(device.files.savedFile.name).toBe('farestub-2027-03-10-0600.backup');
});

test('never reads the keychain', async () => {
  const device = await createDevice();
  const getSecret = jest.spyOn(device.phone.disk.secrets, 'get');
  await saveBackup(device);
  expect(getSecret).not.toHaveBeenCalled();
});

test('writes each page of a long trip before reading the next', async () => {
  const device = await createDevice();
  await sellTickets(device, 2600);
  const {traffic} = device.phone.disk;
  const keysReadPerWrite = [];
  device.files.port.save = (_, produce) =>
    produce(async () => {
      keysReadPerWrite.push(traffic.keysRead);
      traffic.keysRead = 0;
    });
  traffic.keysRead = 0;
  await device.app.transfer.saveBackup();
  expect(Math.max(...keysReadPerWrite)).toBe(KEYS_PER_CALL);
});
