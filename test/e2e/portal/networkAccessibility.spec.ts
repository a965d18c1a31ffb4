import {feedZip} from '../../fixtures/import/files';
import {testRoute} from '../../support/routes';
import {chooseFile, getFareCell} from './networkSupport';
import {expect, test} from './support';

const DIALOGS = [
  {path: '/routes', buttonName: 'Delete R1'},
  {path: '/routes/grid', buttonName: 'Insert a stage before Harbor'},
  {path: '/routes/grid', buttonName: 'Paste a stop list'},
  {path: '/routes/grid', buttonName: 'Fill fares'},
  {path: '/passes', buttonName: 'New pass'},
  {path: '/settings/expenses', buttonName: 'Add expense type'},
  {path: '/settings/groups', buttonName: 'Add group'},
];

test.beforeEach(({fleet}) =>
  fleet.publish(testRoute({id: 'grid', code: 'G1', fareMode: 'matrix'})),
);

for (const {path, buttonName} of DIALOGS) {
  test(`the "${buttonName}" dialog is accessible`, async ({
    page,
    portal,
    fleet,
  }) => {
    await portal.signIn(fleet.operator, path);
    const button = page.getByRole('button', {name: buttonName, exact: true});
    await button.press('Enter');
    await expect(portal.dialog.locator(':focus')).toHaveCount(1);
    await portal.expectAccessible();
    await page.keyboard.press('Escape');
    await expect(button).toBeFocused();
  });
}

test('a new route with validation errors is accessible', async ({
  portal,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/routes/new');
  await portal.press('Save');
  await expect(portal.field('Code')).toBeFocused();
  await portal.expectAccessible();
});

test('a grid with set, mirrored, missing and invalid cells is accessible', async ({
  page,
  portal,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/routes/grid');
  await getFareCell(page, 1, 3).click();
  await page.keyboard.type('15\nabc\n');
  await expect(page.getByRole('alert')).toBeVisible();
  await portal.expectAccessible();
});

test('the import preview and its route dialog are accessible', async ({
  page,
  portal,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/import');
  await chooseFile(page, 'bay.zip', feedZip());
  await expect(portal.tile('New routes')).toBeVisible();
  await portal.expectAccessible();
  await portal.row('7/1').getByRole('button').press('Enter');
  await expect(getFareCell(page, 1, 4)).toBeVisible();
  await portal.expectAccessible();
  await portal.segment('Stages');
  await portal.expectAccessible();
});

test('the import progress dialog is accessible', async ({
  page,
  context,
  portal,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/import');
  // The worker script's request stays pending, so the dialog stays open.
  await context.route('**/preview.worker*', () => undefined);
  await chooseFile(page, 'bay.zip', feedZip());
  await expect(page.getByRole('progressbar')).toBeAttached();
  await portal.expectAccessible();
});

test('the import error list is accessible', async ({page, portal, fleet}) => {
  await portal.signIn(fleet.operator, '/import');
  await chooseFile(
    page,
    'stops.csv',
    'Stop,Lat,Lng\nPlaza,14.5,121\nPier,north,121',
  );
  await expect(portal.row('stops.csv, row 3')).toBeVisible();
  await portal.expectAccessible();
});
