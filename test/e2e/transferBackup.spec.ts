import {readFileSync} from 'node:fs';
import {expect, test} from './support';
import type {Phone} from './support';
import {getExactButton, openSettings} from './support/settings';
import {addClosedTrip, chooseFile, downloadFile} from './support/transfer';

const FIXTURE = readFileSync('test/fixtures/formats/v1/standalone.backup');

const chooseBackup = (phone: Phone, buffer: Buffer) =>
  chooseFile(phone, 'Restore a backup', {name: 'farestub.backup', buffer});

const readTicketIds = (phone: Phone) =>
  phone.run(async ({services: {ledger}}) => {
    const ids: string[] = [];
    for (const trip of await ledger.newest('trips', 10)) {
      const {book} = await ledger.trip(trip.id);
      ids.push(...(await ledger.ticketsOf(book)).map(({id}) => id));
    }
    return ids;
  });

test.beforeEach(async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await addClosedTrip(phone, 2);
  await openSettings(phone, 'Backup');
});

test("another phone's backup adds its tickets to the local ones", async ({
  phone,
}) => {
  const localIds = await readTicketIds(phone);
  await chooseBackup(phone, FIXTURE);
  await expect(phone.text('On Test phone')).toBeVisible();
  await getExactButton(phone, 'Restore').click();
  await expect(
    phone.text('8 tickets were added or brought up to date.'),
  ).toBeVisible();
  await phone.relaunch();
  const ids = await readTicketIds(phone);
  expect(ids).toEqual(expect.arrayContaining(localIds));
  expect(new Set(ids).size).toBe(10);
});

test('a backup that was just saved has nothing to restore', async ({phone}) => {
  const {buffer} = await downloadFile(phone, 'Save a backup');
  await chooseBackup(phone, buffer);
  await expect(phone.text('On this phone', {exact: true})).toBeVisible();
  await getExactButton(phone, 'Restore').click();
  await expect(phone.text('Nothing to restore')).toBeVisible();
});

test('each kind of invalid file is rejected with its cause', async ({
  phone,
}) => {
  const cases: [Buffer, string][] = [
    [FIXTURE.subarray(0, -1), 'This backup is incomplete'],
    [Buffer.from(FIXTURE).fill(0, 100, 110), 'This backup is damaged'],
    [Buffer.from('From,To,Fare\n'), 'This file is not a Farestub backup'],
    [Buffer.from('FARESTUB BACKUP 2\n'), 'A newer Farestub saved this backup'],
  ];
  for (const [buffer, expectedMessage] of cases) {
    await chooseBackup(phone, buffer);
    await expect(phone.text(expectedMessage)).toBeVisible();
  }
});
