import {feedZip, sample, workbook} from '../../fixtures/import/files';
import type {TestOperator} from '../../support/server';
import {
  chooseFile,
  clickLink,
  fetchConfig,
  getFareCell,
  getFaresByRide,
} from './networkSupport';
import {expect, test} from './support';

const CLEAN_CSV = 'From,To,Fare\nPlaza,Mall,13\nPlaza,Pier,17.50\nMall,Pier,15';
const PASTED_CELLS = '\tPlaza\tMall\nMall\t13\nPier\t17.5\t15';
const UNPRICED_CSV = 'Route,Stop\nL1,Plaza\nL1,Pier\nL2,Mall\nL2,Hill';

const buildFeedWithPrice = (oldPrice: string, newPrice: string) =>
  feedZip({
    'fare_attributes.txt': sample('feed/fare_attributes.txt').replace(
      oldPrice,
      newPrice,
    ),
  });

let operator: TestOperator;

test.beforeEach(async ({portal, backend}) => {
  operator = await backend.createOperator();
  await portal.signIn(operator, '/import');
});

test('previewing a feed stores nothing', async ({page, portal, backend}) => {
  await chooseFile(page, 'bay.zip', feedZip());
  await expect(portal.tile('New routes')).toContainText('3');
  expect((await fetchConfig(backend, operator)).routes).toEqual([]);
});

test("the preview shows a route's fares", async ({page, portal}) => {
  await chooseFile(page, 'bay.zip', feedZip());
  await portal.row('7/1').getByRole('button').click();
  await expect(getFareCell(page, 1, 4)).toHaveText('17.50');
});

test("the preview shows a route's stages", async ({page, portal}) => {
  await chooseFile(page, 'bay.zip', feedZip());
  await portal.row('7/1').getByRole('button').click();
  await expect(getFareCell(page, 1, 4)).toBeVisible();
  await portal.segment('Stages');
  await expect(portal.dialog.getByRole('listitem')).toContainText([
    'Plaza',
    'Market Hall',
    'Santo Niño',
    'Pier',
  ]);
});

test('a second import updates routes without duplicating them', async ({
  page,
  portal,
  backend,
}) => {
  await chooseFile(page, 'bay.zip', feedZip());
  await portal.press('Import 3 routes');
  await portal.press('Import more');

  await chooseFile(page, 'bay.zip', buildFeedWithPrice('15.00', '16.00'));
  await expect(portal.row('Hill loop')).toContainText('Changed3 fares');
  await portal.press('Import 1 route');
  await expect(page.getByText('0 routes added, 1 changed')).toBeVisible();
  const {routes} = await fetchConfig(backend, operator);
  expect(routes).toHaveLength(3);
  expect(getFaresByRide(routes.find(({code}) => code === '9')!)).toMatchObject({
    'Plaza > Hilltop': 1600,
  });
});

test.describe('after a clean CSV file is imported', () => {
  test.beforeEach(async ({page, portal}) => {
    await chooseFile(page, 'Bay.csv', CLEAN_CSV);
    await portal.press('Import 1 route');
    await portal.press('Import more');
  });

  test('a BOM, title, semicolons, decimal commas, empty rows and letter case change nothing', async ({
    page,
  }) => {
    await chooseFile(
      page,
      'Bay.csv',
      '\uFEFFFares 2027;;\r\n\r\nFROM;to;FARE\r\nPlaza;Mall;13,00\r\n;;\r\n PLAZA ;Pier;17,50\r\nmall;pier;15\r\n',
    );
    await expect(
      page.getByRole('button', {name: 'Already up to date'}),
    ).toBeDisabled();
  });

  test('the same chart as XLSX changes nothing', async ({page}) => {
    await chooseFile(
      page,
      'fares.xlsx',
      workbook({Bay: [['Plaza'], [13, 'Mall'], [17.5, 15, 'Pier']]}),
    );
    await expect(
      page.getByRole('button', {name: 'Already up to date'}),
    ).toBeDisabled();
  });

  test('the same chart as pasted cells changes nothing', async ({
    page,
    portal,
  }) => {
    await portal.fill({Cells: PASTED_CELLS, 'Route name': 'Bay'});
    await portal.press('Preview');
    await expect(
      page.getByRole('button', {name: 'Already up to date'}),
    ).toBeDisabled();
  });
});

test('going back from the preview keeps the pasted cells', async ({portal}) => {
  await portal.fill({Cells: PASTED_CELLS});
  await portal.press('Preview');
  await portal.press('Back');
  await expect(portal.field('Cells')).toHaveValue(PASTED_CELLS);
});

test('errors in a CSV file are listed by row and block the import', async ({
  page,
  portal,
}) => {
  await chooseFile(
    page,
    'stops.csv',
    'Stop,Lat,Lng\nPlaza,14.5,121\n\nPier,north,121\nHill,14.2,',
  );
  await expect(portal.row('stops.csv, row 4')).toContainText(
    '"north" is not a latitude',
  );
  await expect(portal.row('stops.csv, row 5')).toContainText(
    'Give "Hill" both latitude and longitude',
  );
  await expect(page.getByRole('button', {name: /^Import/})).toBeHidden();
});

test('an error in a feed names the file inside the zip', async ({
  page,
  portal,
}) => {
  await chooseFile(page, 'bay.zip', buildFeedWithPrice('17.50', 'abc'));
  await expect(portal.row('fare_attributes.txt, row 3')).toContainText(
    '"abc" is not a fare',
  );
});

test('a dropped file over the size limit is rejected', async ({
  page,
  portal,
}) => {
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([new ArrayBuffer(51 * 2 ** 20)], 'huge.zip'));
    return transfer;
  });
  await page
    .getByText('Drop a file here')
    .dispatchEvent('drop', {dataTransfer});
  await expect(portal.row('huge.zip')).toContainText('larger than 50 MB');
});

test('a cancelled read can be started again', async ({
  page,
  context,
  portal,
}) => {
  // The worker script's request stays pending, so the read cannot finish.
  await context.route('**/preview.worker*', () => undefined);
  await chooseFile(page, 'Bay.csv', CLEAN_CSV);
  await expect(portal.dialog).toContainText('Reading Bay.csv');
  await portal.press('Cancel');
  await context.unrouteAll({behavior: 'ignoreErrors'});

  await chooseFile(page, 'Bay.csv', CLEAN_CSV);
  await expect(portal.tile('New routes')).toContainText('1');
});

test('one formula prices every route that has no fares', async ({
  page,
  portal,
  backend,
}) => {
  await chooseFile(page, 'lines.csv', UNPRICED_CSV);
  await expect(page.getByText('2 routes have no fares.')).toBeVisible();
  await portal.press('Set fares');
  await portal.fill({'Base fare': '12', 'Each further stage': '1.5'});
  await portal.press('Fill');
  await expect(page.getByText('are priced by stage')).toBeVisible();
  await portal.press('Import 2 routes');
  await expect(page.getByText('2 routes added')).toBeVisible();

  const expectedFares = {
    fareMode: 'perStage',
    baseFare: 1200,
    perStageFare: 150,
  };
  expect((await fetchConfig(backend, operator)).routes).toMatchObject([
    expectedFares,
    expectedFares,
  ]);
});

test.describe('routes imported without fares', () => {
  test.beforeEach(async ({page, portal}) => {
    await chooseFile(page, 'lines.csv', UNPRICED_CSV);
    await portal.press('Import 2 routes');
  });

  test('are counted on the result page', async ({page}) => {
    await expect(page.getByRole('alert')).toContainText(
      '2 routes have no fares yet',
    );
  });

  test('raise a warning on Get started', async ({page}) => {
    await clickLink(page, 'Continue setting up');
    await expect(
      page.getByText('2 routes have no fares', {exact: true}),
    ).toBeVisible();
  });
});

test.describe('stop names that look like a formula or an HTML tag', () => {
  test.beforeEach(({page}) =>
    chooseFile(page, '<i>.csv', 'From,To,Fare\n=1+1,<b>,13'),
  );

  test('render as text in the preview', async ({page, portal}) => {
    await portal.press('<i>');
    await expect(page.getByRole('rowheader')).toHaveText(['1 =1+1', '2 <b>']);
    await expect(page.getByText('=1+1 → <b>: ₱13.00')).toBeVisible();
  });

  test('render as text in the route editor', async ({page, portal}) => {
    await portal.press('Import 1 route');
    await expect(page.getByText('1 route added')).toBeVisible();
    await clickLink(page, 'Routes');
    await clickLink(page, '<i>');
    await expect(page.getByRole('rowheader')).toHaveText(['1 =1+1', '2 <b>']);
    await expect(page.getByRole('listitem')).toContainText(['=1+1', '<b>']);
  });
});
