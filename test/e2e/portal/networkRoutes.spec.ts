import {deleteRoute, importRoutes, saveRoute} from '@farestub/core/api/network';
import {MAX_PAGE_SIZE} from '@farestub/core/api/paging';
import {testRoute} from '../../support/routes';
import {
  clickLink,
  fetchConfig,
  fetchRoute,
  getSaveError,
  saveChanges,
} from './networkSupport';
import {expect, test} from './support';

test.describe('the route list', () => {
  test('deletes a route', async ({page, portal, fleet}) => {
    await portal.signIn(fleet.operator, '/routes');
    await portal.press('Delete R1');
    await portal.press('Delete');
    await expect(page.getByText('No routes yet')).toBeVisible();
  });

  test('refuses to delete a route with an open trip', async ({
    portal,
    fleet,
  }) => {
    const phone = await fleet.addPhone();
    await phone.send({trips: [fleet.newTrip()]});
    await portal.signIn(fleet.operator, '/routes');
    await portal.press('Delete R1');
    await portal.press('Delete');
    await expect(portal.dialog.getByRole('alert')).toContainText('trip');
  });

  test('searches all 2,000 routes from any page', async ({
    page,
    portal,
    backend,
    fleet,
  }) => {
    const routes = Array.from({length: 1999}, (_, index) =>
      testRoute({id: `line-${index}`, code: `L${index}`}),
    );
    const {configVersion} = await fetchConfig(backend, fleet.operator);
    await fleet.asAdmin(importRoutes, {
      body: {dryRun: false, basedOn: configVersion, groups: [], routes},
    });
    await portal.signIn(fleet.operator, '/routes');
    await portal.press('Page 80');
    await expect(portal.row('L1998')).toBeVisible();
    await page.getByRole('searchbox').fill('l1217');
    await expect(page.getByRole('row')).toHaveText([/Code/, /L1217/]);
  });

  test('is opened from Get started with only the routes without fares', async ({
    page,
    portal,
    fleet,
  }) => {
    const pricedRoutes = Array.from({length: MAX_PAGE_SIZE}, (_, index) =>
      testRoute({id: `line-${index}`, code: `L${index}`}),
    );
    await fleet.asAdmin(importRoutes, {
      body: {dryRun: false, groups: [], routes: pricedRoutes},
    });
    await fleet.publish(
      testRoute({id: 'unpriced', code: 'Z9', fareMode: 'matrix'}),
    );
    await portal.signIn(fleet.operator, '/start');
    await clickLink(page, 'Show routes without fares');
    await expect(page.getByRole('row')).toHaveText([/Code/, /Z9/]);
  });
});

test.describe('a new route', () => {
  test.beforeEach(({portal, fleet}) =>
    portal.signIn(fleet.operator, '/routes/new'),
  );

  test('shows an error beside each required field', async ({portal}) => {
    await portal.press('Save');
    await expect(portal.field('Code')).toBeFocused();
    await expect(portal.field('Next stage')).toHaveAccessibleDescription(
      'A route needs at least two stages',
    );
    await expect(portal.field('Base fare')).toHaveAccessibleDescription(
      /Required/,
    );
  });

  test('rejects an ambiguous amount', async ({portal}) => {
    await portal.fill({'Base fare': '13.505'});
    await portal.press('Save');
    await expect(portal.field('Base fare')).toHaveAccessibleDescription(
      /thousands or decimals/,
    );
  });

  test('is saved with its stages and per-stage fares', async ({
    page,
    portal,
    backend,
    fleet,
  }) => {
    await portal.fill({
      Code: 'N5',
      Name: 'Night line',
      'Base fare': '13',
      'Each further stage': '2,50',
    });
    await portal.field('Next stage').pressSequentially('Plaza\nMall\nPier\n');
    await expect(portal.tile('Examples')).toContainText('2 stages₱15.50');
    await saveChanges(page);
    await expect(page).toHaveTitle('N5 · Night line · Farestub');
    const {routes} = await fetchConfig(backend, fleet.operator);
    expect(routes.find(({code}) => code === 'N5')).toMatchObject({
      fareMode: 'perStage',
      baseFare: 1300,
      perStageFare: 250,
      stages: [{name: 'Plaza'}, {name: 'Mall'}, {name: 'Pier'}],
    });
  });
});

test.describe('unsaved changes to a route', () => {
  test.beforeEach(async ({portal, fleet}) => {
    await portal.signIn(fleet.operator, '/routes/route-1');
    await portal.fill({Name: 'Local name'});
  });

  test('are kept when navigation is cancelled', async ({page, portal}) => {
    await clickLink(page, 'All routes');
    await portal.press('Keep editing');
    await expect(portal.field('Name')).toHaveValue('Local name');
  });

  test('are discarded when navigation is confirmed', async ({page, portal}) => {
    await clickLink(page, 'All routes');
    await portal.press('Leave');
    await expect(portal.row('Terminal - Harbor')).toBeVisible();
  });

  test('can be saved again after a network error', async ({
    page,
    portal,
    fleet,
  }) => {
    await page.route('**/operator/routes', route => route.abort(), {times: 1});
    await portal.press('Save');
    await expect(getSaveError(page)).toContainText(
      'The server cannot be reached',
    );
    await saveChanges(page);
    expect((await fetchRoute(fleet, 'route-1')).route.name).toBe('Local name');
  });

  test('are merged with a concurrent edit after a warning', async ({
    page,
    portal,
    fleet,
  }) => {
    const {route, version} = await fetchRoute(fleet, 'route-1');
    await fleet.asAdmin(saveRoute, {
      body: {route: {...route, code: 'R9', name: 'Remote name'}, version},
    });
    await portal.press('Save');
    await expect(getSaveError(page)).toContainText(
      /changed the code and name .* replaces their name with yours/,
    );
    expect((await fetchRoute(fleet, 'route-1')).route.name).toBe('Remote name');

    await saveChanges(page);
    expect((await fetchRoute(fleet, 'route-1')).route).toMatchObject({
      code: 'R9',
      name: 'Local name',
    });
  });

  test('recreate a concurrently deleted route after a warning', async ({
    page,
    portal,
    fleet,
  }) => {
    await fleet.asAdmin(deleteRoute, {params: {id: 'route-1'}});
    await portal.press('Save');
    await expect(getSaveError(page)).toContainText('Someone else deleted this');
    await saveChanges(page);
    expect((await fetchRoute(fleet, 'route-1')).route.name).toBe('Local name');
  });
});
