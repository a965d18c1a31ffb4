import {expect} from '@playwright/test';
import {FareMatrix} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import {testRoute} from '../../support/routes';
import type {Phone} from './phone';
import {TEST_PIN} from './setUp';

/** Waits for the boxes to be empty, as a person does. */
export const typeDigits = async (
  phone: Phone,
  label: string,
  digits: string,
) => {
  await expect(phone.field(label)).toHaveValue('');
  await phone.field(label).fill(digits);
};

export const enterPin = (phone: Phone, pin = TEST_PIN) =>
  typeDigits(phone, 'PIN', pin);

export const choosePin = async (phone: Phone, pin = TEST_PIN) => {
  await typeDigits(phone, 'New PIN', pin);
  await typeDigits(phone, 'Repeat PIN', pin);
};

export const shownRecoveryKey = (phone: Phone) =>
  phone.screen.getByRole('group', {name: 'Recovery key'}).innerText();

/** Opens the Settings tab with the PIN, and then one of its rows. */
export const openSettings = async (phone: Phone, row?: string) => {
  await phone.openTab('Settings');
  await enterPin(phone);
  await expect(phone.button('Lock Settings')).toBeVisible();
  if (row) {
    await phone.button(new RegExp(`^${row}`)).click();
  }
};

export const getExactButton = (phone: Phone, name: string) =>
  phone.screen.getByRole('button', {name, exact: true});

export const answerAlert = (phone: Phone, name: string) =>
  phone.screen.getByRole('alertdialog').getByRole('button', {name}).click();

export const selectRadio = (phone: Phone, name: string) =>
  phone.screen.getByRole('radio', {name, exact: true}).click();

export const fillFields = async (
  phone: Phone,
  values: Record<string, string>,
) => {
  for (const [label, value] of Object.entries(values)) {
    await phone.field(label).fill(value);
  }
};

/** Asserts that the field `label` shows `expectedMessage` and still holds `expectedValue`. */
export const expectFieldError = async (
  phone: Phone,
  label: string,
  expectedValue: string,
  expectedMessage: string,
) => {
  const field = phone.field(label);
  await expect(field.locator('../..').getByRole('alert')).toContainText(
    expectedMessage,
  );
  await expect(field).toHaveValue(expectedValue);
};

export const addStages = async (phone: Phone, names: string[]) => {
  await phone.field("Next stage's name").focus();
  for (const name of names) {
    await phone.page.keyboard.insertText(name);
    await phone.page.keyboard.press('Enter');
  }
};

/** From an empty route editor, saves 4 stages with base fare 13 and per-stage fare 2. */
export const createRoute = async (phone: Phone) => {
  await fillFields(phone, {
    'Route code': 'R1',
    'Route name': 'Terminal - Harbor',
  });
  await phone.button('Continue').click();
  await addStages(phone, ['Terminal', 'Market', 'School', 'Harbor']);
  await phone.button('Continue').click();
  await fillFields(phone, {'Base fare': '13', 'Per extra stage': '2'});
  await saveRoute(phone);
};

export const saveRoute = async (phone: Phone) => {
  await phone.button('Save route').click();
  await expect(phone.button('Save route')).toBeHidden();
};

export const saveForm = async (phone: Phone) => {
  await getExactButton(phone, 'Save').click();
  await expect(getExactButton(phone, 'Save')).toBeHidden();
};

export const goBack = (phone: Phone) => getExactButton(phone, 'Back').click();

export const readSettings = (phone: Phone) =>
  phone.run(({services}) => services.catalog.edition().settings);

type RouteTab = 'Details' | 'Stages' | 'Fares';

export const openRouteTab = (phone: Phone, name: RouteTab) =>
  phone.screen.getByRole('tab', {name}).click();

/** Sets up a phone with `testRoute(routeChanges)` and opens that route on `tab`. */
export const openRouteEditor = async (
  phone: Phone,
  tab: RouteTab,
  routeChanges: Partial<PackedRoute> = {},
) => {
  await phone.setUp({pin: true, trip: null, routes: [testRoute(routeChanges)]});
  await openSettings(phone, 'Routes');
  await phone.button('Terminal - Harbor').click();
  await openRouteTab(phone, tab);
};

/** Saves the route editor, and resolves to the first stored route with its fares unpacked. */
export const saveAndReadRoute = async (phone: Phone) => {
  await saveRoute(phone);
  const route = await phone.run(async ({services: {catalog}}) => {
    const [summary] = await catalog.routes();
    return catalog.route(summary.id);
  });
  return {
    ...route,
    fares: FareMatrix.unpack(route.stages.length, route.fares)!,
  };
};
