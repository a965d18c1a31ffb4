import {listPasses, savePass} from '@farestub/core/api/network';
import type {TestFleet} from '../../support/fleet';
import {expect, test} from './support';

const fetchFirstPass = async (fleet: TestFleet) =>
  (await fleet.asAdmin(listPasses, {query: {}})).items[0]!;

test.beforeEach(async ({portal, fleet}) => {
  await portal.signIn(fleet.operator, '/passes');
  await portal.press('New pass');
  await portal.fill({Number: 'MP-001', 'Holder (optional)': 'Liza Santos'});
  await portal.field('Valid on all routes').uncheck();
  await portal.choose('Add a route', 'R1');
  await portal.press('Save');
  await expect(portal.row('MP-001')).toBeVisible();
});

test('a new pass is valid for one month on the selected route', async ({
  portal,
  fleet,
}) => {
  await expect(portal.row('MP-001')).toContainText(/1 route.*Feb 7, 2027Valid/);
  expect((await fetchFirstPass(fleet)).pass).toMatchObject({
    allRoutes: false,
    routeIds: ['route-1'],
  });
});

test('a pass number is unique regardless of case and separators', async ({
  portal,
}) => {
  await portal.press('New pass');
  await portal.fill({Number: 'mp 001'});
  await portal.press('Save');
  await expect(portal.field('Number')).toHaveAccessibleDescription(
    /Another pass has this number/,
  );
});

test('a concurrent edit is overwritten only after a warning', async ({
  portal,
  fleet,
}) => {
  await portal.press('Edit MP-001');
  await portal.fill({'First day': '2027-01-01', 'Last day': '2027-01-07'});
  const {pass, version} = await fetchFirstPass(fleet);
  await fleet.asAdmin(savePass, {
    body: {pass: {...pass, validTo: '2027-03-01'}, version},
  });
  await portal.press('Save');
  await expect(portal.dialog.getByRole('alert')).toContainText(
    'Someone else changed this pass',
  );
  await portal.press('Save');
  await expect(portal.row('MP-001')).toContainText('Expired');
});

test('a pass is deleted', async ({page, portal}) => {
  await portal.press('Delete MP-001');
  await portal.press('Delete');
  await expect(page.getByText('No passes yet')).toBeVisible();
});
