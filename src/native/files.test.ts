import {files} from '../../test/doubles/files';
import {createFiles} from './files';

const port = createFiles();
const REPORT = {name: 'Route 4/B #2 100%.csv', mimeType: 'text/csv'};

const pick = (bytes, size = bytes.length) => {
  files.chosen = {name: 'routes.csv', size, bytes: Buffer.from(bytes)};
  return port.pick();
};

const produce = async write => {
  await write(Uint8Array.of(0, 255));
  await write(Uint8Array.of(9, 7, 9).subarray(1, 2));
};

afterEach(() => expect([...files.cache.keys()]).toEqual([]));

test('a read stops at the end of the file', async () => {
  const file = await pick([1, 2, 3, 4]);
  expect(file).toMatchObject({name: 'routes.csv', sizeBytes: 4});
  expect([...(await file.read(2, 100))]).toEqual([3, 4]);
  expect(await file.read(4, 100)).toHaveLength(0);
  await file.close();
  await file.close();
});

test('a file is not copied until it is read', async () => {
  const file = await pick([1], 4e9);
  expect([file.sizeBytes, files.cache.size]).toEqual([4e9, 0]);
  await file.close();
});

test('a provider that gives no size is measured', async () => {
  const file = await pick([1, 2, 3], null);
  expect(file.sizeBytes).toBe(3);
  await file.close();
});

test('an empty file reads as empty', async () => {
  expect(await (await pick([])).read(0, 100)).toHaveLength(0);
});

test('a failed copy rejects with its cause, and the file still closes', async () => {
  files.providerError = 'Drive is offline';
  const file = await pick([1]);
  await expect(file.read(0, 1)).rejects.toThrow('Drive is offline');
  await file.close();
});

test('cancelling is no error', async () => {
  files.cancels = true;
  expect(await port.pick()).toBeNull();
  expect(await port.save(REPORT, produce)).toBe(false);
});

test('a file is saved whole, whatever its name holds', async () => {
  expect(await port.save(REPORT, produce)).toBe(true);
  expect(files.saved).toEqual({
    name: 'Route 4-B #2 100%.csv',
    mimeType: 'text/csv',
    bytes: [0, 255, 7],
  });
});

test('a failed save never passes for saved', async () => {
  await expect(
    port.save(REPORT, () => Promise.reject(new Error('Unreadable'))),
  ).rejects.toThrow('Unreadable');
  files.providerError = 'No output stream found for destination file';
  await expect(port.save(REPORT, produce)).rejects.toThrow('No output stream');
});
