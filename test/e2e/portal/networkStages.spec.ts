import {FareMatrix} from '@farestub/core/model';
import type {Page} from '@playwright/test';
import {testRoute} from '../../support/routes';
import {fetchFares, pasteText, saveChanges} from './networkSupport';
import {expect, test} from './support';

const INITIAL_FARES = {'Terminal > Market': 1200, 'Terminal > Harbor': 1400};

const expectStages = (page: Page, names: string[]) =>
  expect(page.getByRole('rowheader')).toHaveText(
    names.map((name, index) => `${index + 1} ${name}`),
  );

test.beforeEach(async ({portal, fleet}) => {
  const fares = new FareMatrix(4, [
    {fromOrder: 1, toOrder: 2, amount: 1200},
    {fromOrder: 1, toOrder: 4, amount: 1400},
  ]).pack();
  await fleet.publish(testRoute({id: 'grid', fareMode: 'matrix', fares}));
  await portal.signIn(fleet.operator, '/routes/grid');
});

test('a stage moved by keyboard keeps its fares', async ({page, fleet}) => {
  await page.getByRole('button', {name: 'Move Terminal down'}).press('Enter');
  await page.keyboard.press('Enter');
  await expectStages(page, ['Market', 'School', 'Terminal', 'Harbor']);
  await saveChanges(page);
  expect(await fetchFares(fleet, 'grid')).toEqual(INITIAL_FARES);
});

test('the skip button moves keyboard focus past the stage list', async ({
  page,
  portal,
}) => {
  await page.getByRole('button', {name: 'Skip the stages'}).press('Enter');
  await page.keyboard.press('Tab');
  await expect(portal.field('Next stage')).toBeFocused();
});

test('inserting a stage changes no fare', async ({page, portal, fleet}) => {
  await portal.press('Insert a stage before Harbor');
  await portal.fill({'Stage name': 'Mall'});
  await portal.press('Done');
  await expectStages(page, ['Terminal', 'Market', 'School', 'Mall', 'Harbor']);
  await saveChanges(page);
  expect(await fetchFares(fleet, 'grid')).toEqual(INITIAL_FARES);
});

test('removing a stage removes only its fares', async ({
  page,
  portal,
  fleet,
}) => {
  await portal.press('Remove Market');
  await saveChanges(page);
  expect(await fetchFares(fleet, 'grid')).toEqual({'Terminal > Harbor': 1400});
});

test('a pasted stop list keeps the fares of the stages that it names', async ({
  page,
  portal,
  fleet,
}) => {
  await portal.press('Paste a stop list');
  await portal.fill({Cells: 'Depot\nTerminal\nSchool\nHarbor'});
  await expect(portal.dialog).toContainText(
    '"Market" and its fares will be removed from this route.',
  );
  await portal.press('Use these cells');
  await expectStages(page, ['Depot', 'Terminal', 'School', 'Harbor']);
  await saveChanges(page);
  expect(await fetchFares(fleet, 'grid')).toEqual({'Terminal > Harbor': 1400});
});

test('a latitude out of range is rejected', async ({portal}) => {
  await portal.press('Insert a stage before Harbor');
  await portal.fill({'Stage name': 'Mall', Latitude: '95'});
  await portal.press('Done');
  await expect(portal.field('Latitude')).toHaveAccessibleDescription(
    /At most 90/,
  );
});

test('a pasted coordinate pair fills both fields', async ({page, portal}) => {
  await portal.press('Insert a stage before Harbor');
  await portal.field('Latitude').click();
  await pasteText(page, '14.5995, 120.9842');
  await expect(portal.field('Latitude')).toHaveValue('14.5995');
  await expect(portal.field('Longitude')).toHaveValue('120.9842');
});
