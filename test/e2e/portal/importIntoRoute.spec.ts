import {saveRoute} from '@farestub/core/api/network';
import {fetchFares, fetchRoute} from './networkSupport';
import {expect, test} from './support';

test.beforeEach(async ({portal, fleet}) => {
  await portal.signIn(fleet.operator, '/import');
  await portal.fill({Cells: 'From\tTo\tFare\nterminal\tharbor\t25'});
  await portal.press('Preview');
  await portal.choose('Route to update', 'R1');
  await expect(portal.row('Terminal - Harbor')).toContainText('Changed1 fare');
});

test('a fare chart is imported into the selected route', async ({
  page,
  portal,
  fleet,
}) => {
  await portal.press('Import 1 route');
  await expect(page.getByText('0 routes added, 1 changed')).toBeVisible();
  expect(await fetchFares(fleet, 'route-1')).toMatchObject({
    'Terminal > Market': 1300,
    'Terminal > Harbor': 2500,
  });
});

test('an edit made after the preview is not overwritten', async ({
  page,
  portal,
  fleet,
}) => {
  const {route, version} = await fetchRoute(fleet, 'route-1');
  await fleet.asAdmin(saveRoute, {
    body: {route: {...route, baseFare: 1400}, version},
  });
  await portal.press('Import 1 route');
  await expect(page.getByRole('alert')).toContainText('nothing was imported');

  await portal.press('Import 1 route');
  await expect(page.getByText('0 routes added, 1 changed')).toBeVisible();
  expect(await fetchFares(fleet, 'route-1')).toMatchObject({
    'Terminal > Market': 1400,
    'Terminal > Harbor': 2500,
  });
});
