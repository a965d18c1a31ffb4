import {getSettings, saveSettings} from '@farestub/core/api/network';
import {testRoute} from '../../support/routes';
import {
  clickLink,
  fetchConfig,
  getSaveError,
  saveChanges,
} from './networkSupport';
import type {TestOperator} from '../../support/server';
import {expect, test} from './support';

test.describe('fare rules', () => {
  let operator: TestOperator;

  test.beforeEach(async ({portal, backend}) => {
    operator = await backend.createOperator();
    await portal.signIn(operator, '/settings');
    await portal.tile('Child').getByText('Percent').click();
    await portal.tile('Luggage').getByText('Amount').click();
    await portal.fill({'Child percent': '20', 'Luggage amount': '10'});
  });

  test('update the example fares while they are edited', async ({
    page,
    portal,
  }) => {
    const exampleFares = page.getByRole('definition');
    await expect(exampleFares).toHaveText([
      '₱17.00',
      '₱14.00',
      'Not sold',
      '₱10.00',
    ]);
    await portal.fill({'Round to': '0.25'});
    await expect(exampleFares.nth(1)).toHaveText('₱13.50');
  });

  test('reject a percentage over 100', async ({portal}) => {
    await portal.fill({'Child percent': '120'});
    await portal.press('Save');
    await expect(portal.field('Child percent')).toHaveAccessibleDescription(
      'A percentage is from 0 to 100',
    );
  });

  test('are saved to the configuration', async ({page, portal, backend}) => {
    await portal.fill({'Round to': '0.25'});
    await saveChanges(page);
    expect((await fetchConfig(backend, operator)).settings).toMatchObject({
      roundingStep: 25,
      rules: [
        {type: 'child', value: 20, valueKind: 'percent'},
        {type: 'luggage', value: 1000, valueKind: 'flat'},
      ],
    });
  });
});

test.describe('the ticket template', () => {
  test.beforeEach(({portal, fleet}) =>
    portal.signIn(fleet.operator, '/settings/ticket'),
  );

  test('is previewed as it prints', async ({portal}) => {
    await portal.fill({
      Header: 'Parañaque <b> Lines',
      Footer: 'Lost ticket: ₱50',
    });
    await expect(portal.tile('Sample ticket')).toHaveText(
      /^Parañaque <b> Lines.*TOTAL.*Lost ticket: P50$/,
    );
  });

  test('rejects a cutter code with an odd digit count', async ({portal}) => {
    await portal.fill({'Cutter code': '1D5'});
    await portal.press('Save');
    await expect(portal.field('Cutter code')).toHaveAccessibleDescription(
      /two hex digits/,
    );
  });

  test('is merged with a concurrent change to another setting', async ({
    page,
    portal,
    fleet,
  }) => {
    const stored = await fleet.asAdmin(getSettings, {});
    await fleet.asAdmin(saveSettings, {
      body: {...stored, settings: {...stored.settings, roundingStep: 50}},
    });
    await portal.fill({Header: 'Bay Lines', 'Cutter code': '1d 56 00'});
    await saveChanges(page);
    expect((await fleet.asAdmin(getSettings, {})).settings).toMatchObject({
      roundingStep: 50,
      template: {header: 'Bay Lines', cutterHex: '1D5600'},
    });
  });
});

test.describe('operator details', () => {
  test.beforeEach(({portal, fleet}) =>
    portal.signIn(fleet.operator, '/settings/operator'),
  );

  test('are saved', async ({page, portal, fleet}) => {
    await portal.fill({
      'Time zone': 'Asia/Kolkata',
      Name: 'Coast Lines',
      'Default radius': '80',
    });
    await portal.choose('Currency', 'INR');
    await saveChanges(page);
    expect(await fleet.asAdmin(getSettings, {})).toMatchObject({
      name: 'Coast Lines',
      timeZone: expect.stringMatching(/Kolkata|Calcutta/),
      settings: {currency: {code: 'INR', decimals: 2}, defaultRadiusM: 80},
    });
  });

  test('reject a currency with a different decimal count once fares exist', async ({
    page,
    portal,
  }) => {
    await portal.choose('Currency', 'JPY');
    await portal.press('Save');
    await expect(getSaveError(page)).toContainText(
      'Fares are already set in PHP',
    );
  });
});

test.describe('an expense type', () => {
  test.beforeEach(({portal, fleet}) =>
    portal.signIn(fleet.operator, '/settings/expenses'),
  );

  test('is added', async ({portal}) => {
    await portal.press('Add expense type');
    await portal.fill({Name: 'Meals'});
    await portal.press('Save');
    await expect(portal.row('Meals')).toBeVisible();
  });

  test('needs a unique name', async ({portal}) => {
    await portal.press('Add expense type');
    await portal.fill({Name: 'fuel'});
    await portal.press('Save');
    await expect(portal.field('Name')).toHaveAccessibleDescription(
      'This name is already in the list',
    );
  });

  test('is renamed', async ({portal}) => {
    await portal.press('Edit Fuel');
    await portal.fill({Name: 'Diesel'});
    await portal.press('Save');
    await expect(portal.row('Diesel')).toBeVisible();
    await expect(portal.row('Fuel')).toBeHidden();
  });

  test('is deleted', async ({page, portal}) => {
    await portal.press('Delete Toll');
    await portal.press('Delete');
    await expect(page.getByRole('row')).toHaveText([/Name/, 'Fuel']);
  });
});

test('a new group filters the route list', async ({page, portal, fleet}) => {
  await fleet.publish(testRoute({id: 'other', code: 'R2', name: 'Hill line'}));
  await portal.signIn(fleet.operator, '/settings/groups');
  await portal.press('Add group');
  await portal.fill({Name: 'North depot'});
  await portal.press('Save');
  await expect(portal.row('North depot')).toBeVisible();
  await portal.open('/routes/other');
  await portal.field('Group').selectOption('North depot');
  await saveChanges(page);

  await clickLink(page, 'All routes');
  await expect(page.getByRole('row')).toHaveCount(3);
  await portal.field('Group').selectOption('North depot');
  await expect(page.getByRole('row')).toHaveText([
    /Code/,
    /Hill lineNorth depot/,
  ]);
});
