import Papa from 'papaparse';
import {lineOfStops, testRoute} from '../support/routes';
import {expect, test} from './support';
import {enterPin, openSettings, selectRadio} from './support/settings';
import {addClosedTrip, downloadFile} from './support/transfer';

test('import, export and backup are hidden until the PIN is entered', async ({
  phone,
}) => {
  await phone.setUp({pin: true, trip: null});
  const menuRows = phone.button(/^(Import routes|Export sales|Backup)/);
  await phone.openTab('Settings');
  await expect(phone.field('PIN')).toBeAttached();
  await expect(menuRows).toHaveCount(0);
  await enterPin(phone);
  await expect(menuRows).toHaveCount(3);
});

test('exports one row per ticket, with a formula-like stop name escaped', async ({
  phone,
}) => {
  const stages = lineOfStops(4);
  stages[0].name = '=1+1';
  await phone.setUp({pin: true, trip: null, routes: [testRoute({stages})]});
  await addClosedTrip(phone, 2);
  await openSettings(phone, 'Export sales');
  await expect(phone.text('₱34.00')).toBeVisible();
  const {buffer} = await downloadFile(phone, 'Export CSV');
  expect(
    Papa.parse(buffer.toString(), {header: true, skipEmptyLines: true}).data,
  ).toMatchObject([
    {Serial: '1', From: "'=1+1", Amount: '17.00'},
    {Serial: '2', From: "'=1+1", Amount: '17.00'},
  ]);
});

test('a period without tickets disables the export', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await addClosedTrip(phone, 1);
  await openSettings(phone, 'Export sales');
  await selectRadio(phone, 'Last month');
  await expect(phone.text('No tickets in this period')).toBeVisible();
  await expect(phone.button('Export CSV')).toBeDisabled();
});
