import {unpackRoute} from '@farestub/core/model';
import {expect, test} from './support';
import type {Phone} from './support';
import {
  fillFields,
  getExactButton,
  goBack,
  openSettings,
} from './support/settings';
import {chooseFile} from './support/transfer';

const STOPS_CSV = 'Route,Stop\n7,Plaza\n7,=1+1\n7,<b>Pier</b>\n8,Mill\n8,Farm';

const chooseCsvFile = (phone: Phone, contents: string | Buffer) =>
  chooseFile(phone, 'Choose a CSV file', {
    name: 'stops.csv',
    buffer: Buffer.from(contents),
  });

const previewPastedCells = async (phone: Phone, text: string) => {
  await phone.screen.getByRole('tab', {name: 'Paste'}).click();
  await phone.field('Cells').fill(text);
  await getExactButton(phone, 'Preview').click();
};

const readRoutes = (phone: Phone) =>
  phone.run(({services}) => services.catalog.routes());

test.describe('with an empty catalog', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp({pin: true, routes: []});
    await openSettings(phone, 'Import routes');
  });

  test('the preview shows stop names as text', async ({phone}) => {
    await chooseCsvFile(phone, STOPS_CSV);
    await phone.button(/3 stages/).click();
    await expect(phone.text('2. =1+1')).toBeVisible();
    await expect(phone.text('3. <b>Pier</b>')).toBeVisible();
  });

  test('the preview saves nothing', async ({phone}) => {
    await chooseCsvFile(phone, STOPS_CSV);
    await phone.button(/3 stages/).click();
    await expect(phone.text('2. =1+1')).toBeVisible();
    expect(await readRoutes(phone)).toEqual([]);
  });

  test('a second import updates the changed route', async ({phone}) => {
    await chooseCsvFile(phone, STOPS_CSV);
    await phone.button('Import 2 routes').click();
    await expect(phone.heading('Routes')).toBeVisible();
    await goBack(phone);
    await phone.button(/^Import routes/).click();
    await chooseCsvFile(phone, `${STOPS_CSV}\n8,Quarry`);
    await phone.button('Import 1 route').click();
    await expect(phone.text('1 route imported')).toBeVisible();
    expect(await readRoutes(phone)).toMatchObject([
      {code: '7', stageCount: 3},
      {code: '8', stageCount: 3},
    ]);
  });

  test('each problem is listed with its row and blocks the import', async ({
    phone,
  }) => {
    await chooseCsvFile(
      phone,
      'From,To,Fare\nPlaza,Market,13\nPlaza,Pier,ask\n\nMarket,Pier,1.2345',
    );
    await expect(phone.text('Row 3 · Problem')).toBeVisible();
    await expect(phone.text('“ask” is not a fare')).toBeVisible();
    await expect(phone.text('Row 5 · Problem')).toBeVisible();
    await expect(phone.button(/^Import \d/)).toBeHidden();
  });

  test('a file that is not UTF-8 is rejected with the cause', async ({
    phone,
  }) => {
    await chooseCsvFile(phone, Buffer.from('Stop\nNiño\nPier', 'latin1'));
    await expect(phone.text('This is not a CSV file in UTF-8')).toBeVisible();
  });

  test('pasted cells become a route with the entered code and name', async ({
    phone,
  }) => {
    await previewPastedCells(phone, '\tPlaza\tPier\nPlaza\t\t13\nPier\t13\t');
    await fillFields(phone, {'Route code': 'P1', 'Route name': 'Pier line'});
    await phone.button('Import 1 route').click();
    await expect(phone.heading('Routes')).toBeVisible();
    expect(await readRoutes(phone)).toMatchObject([
      {code: 'P1', name: 'Pier line', stageCount: 2},
    ]);
  });
});

test('pasted fares are merged into the selected route', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await openSettings(phone, 'Import routes');
  await previewPastedCells(phone, 'From\tTo\tFare\nTerminal\tHarbor\t25');
  await phone.button(/Change/).click();
  await phone.button('Terminal - Harbor').click();
  await expect(phone.text('Updated', {exact: true})).toBeVisible();
  await phone.button('Import 1 route').click();
  await expect(phone.heading('Routes')).toBeVisible();
  const route = await phone.run(({services}) =>
    services.catalog.route('route-1'),
  );
  expect(unpackRoute(route).fares.fare(1, 4)).toBe(2500);
});
