import Papa from 'papaparse';
import {lineOfStops, testRoute} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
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

test.describe('the export of two tickets', () => {
  const downloadRows = async (phone: Phone) => {
    const {buffer} = await downloadFile(phone, 'Export CSV');
    return Papa.parse(buffer.toString(), {header: true, skipEmptyLines: true})
      .data;
  };

  test.beforeEach(async ({phone}) => {
    const stages = lineOfStops(4);
    stages[0].name = '=1+1';
    await phone.setUp({pin: true, trip: null, routes: [testRoute({stages})]});
    await addClosedTrip(phone, 2);
    await openSettings(phone, 'Export sales');
    await expect(phone.text('₱34.00')).toBeVisible();
  });

  test('has one row per ticket', async ({phone}) => {
    expect(await downloadRows(phone)).toMatchObject([
      {Serial: '1', Amount: '17.00'},
      {Serial: '2', Amount: '17.00'},
    ]);
  });

  test('escapes a formula-like stop name', async ({phone}) => {
    expect(await downloadRows(phone)).toMatchObject([
      {From: "'=1+1"},
      {From: "'=1+1"},
    ]);
  });
});

test('a period without tickets disables the export', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await addClosedTrip(phone, 1);
  await openSettings(phone, 'Export sales');
  await selectRadio(phone, 'Last month');
  await expect(phone.text('No tickets in this period')).toBeVisible();
  await expect(phone.button('Export CSV')).toBeDisabled();
});
