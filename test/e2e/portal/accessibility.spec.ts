import {createBooking} from '@farestub/core/api/bookings';
import type {Locator, Page} from '@playwright/test';
import {lineOfStops, testRoute} from '../../support/routes';
import {sendMorning} from './morning';
import {TABLET, expect, test} from './support';

const LONG_STOPS = lineOfStops(4).map(stop => ({
  ...stop,
  name: `Epifanio de los Santos Avenue / ${stop.name} Intersection, Parañaque City, Metro Manila`,
}));

const PAGES = {
  'daily pages': [
    '/start',
    '/fleet',
    '/attention',
    '/bookings',
    '/bookings/keys',
  ],
  reports: [
    '/sales',
    '/trips',
    '/trips/:id',
    '/cash-ups',
    '/inspections',
    '/audit',
  ],
  'company pages': ['/people', '/devices', '/payments', '/api-keys'],
  'network pages': [
    '/routes',
    '/routes/new',
    '/routes/route-1',
    '/routes/grid',
    '/import',
    '/passes',
  ],
  'settings pages': [
    '/settings',
    '/settings/ticket',
    '/settings/expenses',
    '/settings/groups',
    '/settings/operator',
  ],
};

/** Tabs through the page. Resolves to the controls that focus never reached. */
const missedByTab = async (page: Page) => {
  const controls = page.locator(
    'main :is(a, button, select, textarea, input:not([type=radio], [type=file]), :checked:not(option)):not(:disabled)',
  );
  const visible = controls.filter({visible: true});
  await page.locator('main').evaluate(main => {
    main.addEventListener('focusin', ({target}) =>
      (target as Element).setAttribute('data-tabbed', ''),
    );
    main.focus();
  });
  const stops = await controls.or(page.locator('main [tabindex="0"]')).count();
  for (let press = 0; press < stops; press++) {
    await page.keyboard.press('Tab');
  }
  return visible
    .and(page.locator(':not([data-tabbed])'))
    .evaluateAll(missed => missed.map(control => control.outerHTML));
};

for (const [name, paths] of Object.entries(PAGES)) {
  test(`the ${name} pass axe in both themes, fit a tablet and take the keyboard`, async ({
    page,
    portal,
    fleet,
  }) => {
    test.slow();
    const {phone, trip} = await sendMorning(fleet, LONG_STOPS);
    await phone.send({tickets: [phone.ticket(trip, 9, {amount: 100})]});
    await fleet.publish(testRoute({stages: LONG_STOPS}));
    await fleet.publish(
      testRoute({
        id: 'grid',
        code: 'G1',
        fareMode: 'matrix',
        stages: LONG_STOPS,
      }),
    );
    await fleet.asAdmin(createBooking, {
      body: {
        routeId: trip.routeId,
        fromOrder: 1,
        toOrder: 4,
        travelDate: trip.day,
      },
    });
    await portal.signIn(fleet.operator);

    for (const path of paths) {
      await portal.open(path.replace(':id', trip.id));
      await portal.expectAccessible();
      await expect(page.getByText('could not be')).toBeHidden();
      expect.soft(await missedByTab(page), path).toEqual([]);
    }
  });
}

test('a conductor is added on a tablet by keyboard alone', async ({
  page,
  portal,
  fleet,
}) => {
  const {keyboard} = page;
  const activate = async (control: Locator, key = 'Tab') => {
    await expect(async () => {
      await keyboard.press(key);
      expect(await control.and(page.locator(':focus')).count()).toBe(1);
    }).toPass({intervals: [0], timeout: 15_000});
    await keyboard.press('Enter');
  };
  await page.setViewportSize(TABLET);
  await portal.signIn(fleet.operator, '/fleet');
  await page.reload();
  await portal.loaded();

  await keyboard.press('Tab');
  await expect(
    page.getByRole('link', {name: 'Skip to content'}),
  ).toBeInViewport();
  await keyboard.press('Enter');
  await expect(page.getByRole('main')).toBeFocused();
  await activate(page.getByRole('button', {name: 'Menu'}), 'Shift+Tab');
  await activate(page.getByRole('link', {name: 'People'}));
  await expect(page).toHaveTitle('People · Farestub');
  await expect(page.getByRole('main')).toBeFocused();

  const add = page.getByRole('button', {name: 'Add staff'});
  await activate(add);
  await expect(portal.field('Name')).toBeFocused();
  for (const typed of ['Rey Santos', 'C7', '']) {
    await keyboard.type(typed);
    await keyboard.press('Tab');
  }
  await keyboard.type('first morning\n');
  await expect(portal.row('Rey Santos')).toBeVisible();
  await expect(add).toBeFocused();
});
