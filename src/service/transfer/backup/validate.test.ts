import {zipSync} from 'fflate';
import {
  createDevice,
  createEmptyDevice,
  pickBackup,
  saveBackup,
} from '../../../../test/support/transfer';
import {completeTrip} from '../../../../test/support/tripActions';
import {readFrames, writeFrames} from './frames';

const SIGNATURE_BYTES = 'FARESTUB BACKUP 1\n'.length;

let validBytes;
let target;

beforeAll(async () => {
  const source = await createDevice();
  await completeTrip(source);
  validBytes = await saveBackup(source);
});

beforeEach(async () => {
  target = await createEmptyDevice();
});

const expectRejection = (bytes, code) =>
  expect(pickBackup(target, bytes)).rejects.toMatchObject({code});

/** Returns every seventh offset from `startOffset`, and each of the last 40. */
const sampleOffsets = startOffset =>
  [...validBytes.keys()]
    .slice(startOffset)
    .filter(offset => offset % 7 === 0 || offset >= validBytes.length - 40);

/** Re-encodes the backup with valid checksums after `mutateEntries` has changed its entries. */
const rewriteBackup = async mutateEntries => {
  const entries = [];
  const read = async (offset, length) =>
    validBytes.subarray(offset, offset + length);
  await readFrames(
    {read, sizeBytes: validBytes.length},
    entry => void entries.push(entry),
  );
  mutateEntries(entries);
  const chunks = [];
  await writeFrames(
    async chunk => void chunks.push(chunk),
    writeEntry => Promise.all(entries.map(writeEntry)),
  );
  return Buffer.concat(chunks);
};

const getTicketColumns = entries =>
  entries.find(({kind}) => kind === 'tickets').table.columns;

test('summarizes a valid backup', async () => {
  const {summary} = await pickBackup(
    target,
    await rewriteBackup(() => undefined),
  );
  expect(summary).toMatchObject({
    tripCount: 1,
    ticketCount: 6,
    routeCount: 1,
    sourceModel: 'Test phone',
  });
});

test('validation writes nothing', async () => {
  const expectedValues = new Map(target.phone.disk.values);
  await pickBackup(target, validBytes);
  expect(target.phone.disk.values).toEqual(expectedValues);
});

test('reports truncation at any offset', async () => {
  for (const offset of sampleOffsets(0)) {
    await expectRejection(validBytes.subarray(0, offset), 'backupTruncated');
  }
});

test('reports a flipped bit at any offset after the signature as corruption', async () => {
  for (const offset of sampleOffsets(SIGNATURE_BYTES)) {
    const bytes = Buffer.from(validBytes);
    bytes[offset] ^= 1 << (offset % 8);
    await expectRejection(bytes, 'backupCorrupt');
  }
});

test.each([
  [
    'a CSV file',
    'backupUnrecognized',
    () => Buffer.from('From,To,Fare\nA,B,13\n'),
  ],
  [
    'a zipped backup',
    'backupUnrecognized',
    () => zipSync({'a.backup': new Uint8Array(validBytes)}),
  ],
  ['format 2', 'backupNewer', () => Buffer.from('FARESTUB BACKUP 2\nanything')],
  ['format 10', 'backupNewer', () => Buffer.from('FARESTUB BACKUP 10\n')],
  [
    'a signature without frames',
    'backupTruncated',
    () => Buffer.from('FARESTUB BACKUP 1\n'),
  ],
  [
    'two concatenated backups',
    'backupCorrupt',
    () => Buffer.concat([validBytes, validBytes]),
  ],
  [
    'a backup re-encoded as text',
    'backupCorrupt',
    () => Buffer.from(validBytes.toString()),
  ],
])('rejects %s with %s', async (_, expectedCode, createBytes) => {
  await expectRejection(createBytes(), expectedCode);
});

test.each([
  ['a negative amount', entries => getTicketColumns(entries).amount.fill(-1)],
  ['a short column', entries => getTicketColumns(entries).serial.pop()],
  [
    "another device's ticket id",
    entries => getTicketColumns(entries).id.fill('OTHER000-1'),
  ],
  [
    'tickets without a trip',
    entries =>
      entries.splice(
        entries.findIndex(({type}) => type === 'trip'),
        1,
      ),
  ],
  [
    'a trip without an itinerary',
    entries =>
      entries.splice(
        entries.findIndex(({type}) => type === 'itinerary'),
        1,
      ),
  ],
  ['no header entry', entries => entries.shift()],
  ['no entries', entries => entries.splice(0)],
])('reports valid frames with %s as corruption', async (_, mutateEntries) => {
  await expectRejection(await rewriteBackup(mutateEntries), 'backupCorrupt');
});

test('rejects a large unrecognized file after reading only its signature', async () => {
  await expectRejection(new Uint8Array(20_000_000), 'backupUnrecognized');
  expect(target.files.bytesRead).toBeLessThan(100);
});

test('closes a rejected file', async () => {
  await expectRejection(validBytes.subarray(0, 100), 'backupTruncated');
  expect(target.files.openFileCount).toBe(0);
});
