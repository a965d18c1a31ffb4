import {FareMatrix} from '@farestub/core/model';
import {testRoute} from '../support/routes';
import {expect, test} from './support';
import {firstRunStandalone} from './support/access';
import {enterSale, openFromMenu, payCash, startTrip} from './support/selling';
import {
  addStages,
  answerAlert,
  createRoute,
  expectFieldError,
  fillFields,
  goBack,
  openRouteEditor,
  openRouteTab,
  openSettings,
  saveAndReadRoute,
  saveForm,
} from './support/settings';

test('acceptance 1: a route of 4 stages at 13 and 2 sells stage 1 to 4 for 17', async ({
  phone,
}) => {
  await firstRunStandalone(phone, {currency: 'PHP'});
  await openSettings(phone, 'Routes');
  await phone.button('Add route').click();
  await createRoute(phone);
  await expect(phone.button('Terminal - Harbor')).toContainText('4 stages');
  await goBack(phone);

  await phone.openTab('Home');
  await phone.button('Start trip').click();
  await startTrip(phone, {vehicleNo: 'BUS-1'});
  await enterSale(phone, 'Harbor');
  await expect(payCash(phone)).toHaveAccessibleName('Pay Cash ₱17.00');
  await payCash(phone).click();
  await expect
    .poll(() =>
      phone.run(({services}) => services.ledger.view().open?.book.lastSale),
    )
    .toMatchObject([{serial: 1, fromOrder: 1, toOrder: 4, amount: 1700}]);
});

test.describe('a new route', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp({pin: true, routes: []});
    await openSettings(phone, 'Routes');
    await phone.button('Add route').click();
    await fillFields(phone, {'Route code': '7B', 'Route name': 'Coast road'});
  });

  test('shows an error at a blank name until it is corrected', async ({
    phone,
  }) => {
    await phone.field('Route name').fill('  ');
    await phone.button('Continue').click();
    await expectFieldError(phone, 'Route name', '  ', 'Required');
    await expect(phone.field('Route code')).toHaveValue('7B');
    await phone.field('Route name').fill('Coast road');
    await expect(phone.text('Required')).toBeHidden();
  });

  test('requires two stages', async ({phone}) => {
    await openRouteTab(phone, 'Stages');
    await addStages(phone, ['Pier']);
    await phone.button('Continue').click();
    await expectFieldError(
      phone,
      "Next stage's name",
      '',
      'at least two stages',
    );
  });

  test('includes a stage name that was typed but not added', async ({
    phone,
  }) => {
    await openRouteTab(phone, 'Stages');
    await addStages(phone, ['Pier']);
    await phone.field("Next stage's name").fill('Lighthouse');
    await phone.button('Continue').click();
    await expect(phone.field('Base fare')).toBeVisible();
    await openRouteTab(phone, 'Stages');
    await expect(phone.button('Stage 2: Lighthouse')).toBeVisible();
  });
});

test('a coordinate pair entered as the latitude sets both coordinates', async ({
  phone,
}) => {
  await openRouteEditor(phone, 'Stages');
  await phone.button('Stage 1: Terminal').click();
  await phone.field('Latitude').clear();
  await phone.field('Latitude').pressSequentially('19.4326° N, 99.1332° W');
  await phone.button('Done').click();
  const {stages} = await saveAndReadRoute(phone);
  expect(stages[0]).toMatchObject({lat: 19.4326, lng: -99.1332});
});

test('deleting the second half of a pasted pair keeps the longitude', async ({
  phone,
}) => {
  await openRouteEditor(phone, 'Stages');
  await phone.button('Stage 1: Terminal').click();
  await phone.field('Latitude').fill('14.5995, 120.9842');
  for (let count = 0; count < ', 120.9842'.length; count++) {
    await phone.field('Latitude').press('Backspace');
  }
  await expect(phone.field('Latitude')).toHaveValue('14.5995');
  await expect(phone.field('Longitude')).toHaveValue('120.9842');
});

test.describe('out-of-range stage values', () => {
  test.beforeEach(async ({phone}) => {
    await openRouteEditor(phone, 'Stages');
    await phone.button('Stage 1: Terminal').click();
    await fillFields(phone, {Latitude: '95', Radius: '5'});
    await phone.button('Done').click();
  });

  test('get errors at their fields', async ({phone}) => {
    await expectFieldError(phone, 'Latitude', '95', 'Must be at most 90');
    await expectFieldError(phone, 'Radius', '5', 'Must be at least 20');
  });

  test('are saved once corrected', async ({phone}) => {
    await expectFieldError(phone, 'Radius', '5', 'Must be at least 20');
    await fillFields(phone, {Latitude: '-9.5', Radius: '50'});
    await phone.button('Done').click();
    const {stages} = await saveAndReadRoute(phone);
    expect(stages[0]).toMatchObject({lat: -9.5, lng: 121, radiusM: 50});
  });
});

test('invalid fares keep their text and errors across tab changes', async ({
  phone,
}) => {
  await openRouteEditor(phone, 'Fares');
  await fillFields(phone, {'Base fare': '-5', 'Per extra stage': '1.250'});
  await phone.button('Save route').click();
  await openRouteTab(phone, 'Details');
  await openRouteTab(phone, 'Fares');
  await expectFieldError(phone, 'Base fare', '-5', 'cannot be negative');
  await expectFieldError(
    phone,
    'Per extra stage',
    '1.250',
    'thousands or decimals',
  );
});

test('going back with unsaved changes asks before discarding them', async ({
  phone,
}) => {
  await openRouteEditor(phone, 'Details');
  await phone.field('Route name').fill('Coast road');
  await goBack(phone);
  await answerAlert(phone, 'Keep editing');
  await expect(phone.field('Route name')).toHaveValue('Coast road');
});

test('the default radius applies only to new stages', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await openSettings(phone, 'Default stage radius');
  await phone.field('Radius').fill('80');
  await saveForm(phone);

  await phone.button(/^Routes/).click();
  await phone.button('Terminal - Harbor').click();
  await openRouteTab(phone, 'Stages');
  await addStages(phone, ['Lighthouse']);
  const {stages} = await saveAndReadRoute(phone);
  expect(stages.map(stage => stage.radiusM)).toEqual([150, 150, 150, 150, 80]);
});

test('matrix fares stay with their stages when stage orders change', async ({
  phone,
}) => {
  const fares = new FareMatrix(4, [
    {fromOrder: 1, toOrder: 2, amount: 1200},
    {fromOrder: 1, toOrder: 3, amount: 1300},
    {fromOrder: 3, toOrder: 4, amount: 3400},
  ]);
  await openRouteEditor(phone, 'Stages', {
    fareMode: 'matrix',
    fares: fares.pack(),
  });
  await phone.button('Move Harbor earlier').click();
  await phone.button('Stage 2: Market').click();
  await phone.button('Remove').click();
  await answerAlert(phone, 'Remove');
  await phone.button('Stage 1: Terminal').click();
  await phone.button('Insert before').click();
  await expect(phone.heading('New stage')).toBeVisible();
  await phone.field('Stage name').fill('Depot');
  await phone.button('Done').click();

  const route = await saveAndReadRoute(phone);
  expect(route.stages.map(({name}) => name)).toEqual([
    'Depot',
    'Terminal',
    'Harbor',
    'School',
  ]);
  expect(route.fares.cells()).toEqual([
    {fromOrder: 2, toOrder: 4, amount: 1300},
    {fromOrder: 4, toOrder: 3, amount: 3400},
  ]);
});

test.describe('Use my position', () => {
  test.beforeEach(async ({phone}) => {
    await openRouteEditor(phone, 'Stages');
    await phone.button('Stage 2: Market').click();
  });

  test("offers the phone's settings when permission is denied", async ({
    phone,
  }) => {
    await phone.set({gps: 'denied'});
    await phone.button('Use my position').click();
    await expect(phone.button('Open settings')).toBeVisible();
  });

  test('reports no position when GPS is off', async ({phone}) => {
    await phone.set({gps: 'off'});
    await phone.button('Use my position').click();
    await expect(phone.text('No position found')).toBeVisible();
  });

  test('uses the first accurate fix', async ({phone}) => {
    await phone.button('Use my position').click();
    await expect(phone.button('Finding your position')).toBeVisible();
    await phone.sendFix({lat: 10, lng: 120, accuracyM: 1400});
    await phone.sendFix({lat: 14.123456789, lng: 121.5});
    await expect(phone.field('Latitude')).toHaveValue('14.123457');
    await phone.button('Done').click();
    const {stages} = await saveAndReadRoute(phone);
    expect(stages[1]).toMatchObject({lat: 14.123457, lng: 121.5});
  });
});

test('search finds one route among 3,000', async ({phone}) => {
  const routes = Array.from({length: 3000}, (_, index) =>
    testRoute({
      id: `route-${index}`,
      code: `L${index}`,
      name: `Parañaque ${index}`,
    }),
  );
  await phone.setUp({pin: true, trip: null, routes});
  await openSettings(phone, 'Routes');
  await phone.field('Search routes').fill('paranaque 2718');
  await expect(phone.button('Parañaque 2718')).toBeVisible();
});

test.describe('during a trip', () => {
  test.beforeEach(async ({phone}) => {
    const unusedRoute = testRoute({
      id: 'route-2',
      code: 'R2',
      name: 'Hill road',
    });
    await phone.setUp({pin: true, routes: [testRoute(), unusedRoute]});
    await openFromMenu(phone, 'Home');
    await openSettings(phone, 'Routes');
  });

  test("the trip's route cannot be deleted", async ({phone}) => {
    await phone.button('Terminal - Harbor').click();
    await phone.button('Delete route').click();
    await answerAlert(phone, 'Delete');
    await expect(phone.text('The open trip is on this route')).toBeVisible();
  });

  test('another route can be deleted', async ({phone}) => {
    await phone.button('Hill road').click();
    await phone.button('Delete route').click();
    await answerAlert(phone, 'Delete');
    await expect(phone.button('Terminal - Harbor')).toBeVisible();
    await expect(phone.button('Hill road')).toBeHidden();
  });
});

test.describe('on a German phone', () => {
  test.use({locale: 'de-DE'});

  test('a base fare of 12,50 is stored as 1250', async ({phone}) => {
    await openRouteEditor(phone, 'Fares');
    await expect(phone.field('Base fare')).toHaveValue('13,00');
    await phone.field('Base fare').fill('12,50');
    await expect(
      phone.screen.getByRole('group', {name: /^End to end: 16,50/}),
    ).toBeVisible();
    expect((await saveAndReadRoute(phone)).baseFare).toBe(1250);
  });
});
