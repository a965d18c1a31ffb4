import {listRoutes, saveRoute} from '@farestub/core/api/network';
import {login} from '@farestub/core/api/phone';
import type {Credentials} from '@farestub/core/api/phone';
import {testRoute} from '../../support/routes';
import type {TestServer} from '../../support/server';
import {expect, test} from './support';

const signInOnPhone = (backend: TestServer, credentials: Credentials) =>
  backend.call(login, {
    body: {
      ...credentials,
      device: {id: 'PHONE0001', model: 'Galaxy A15', appVersion: '1.0.0'},
    },
  });

test('the checklist takes an empty operator to a signed-in phone', async ({
  page,
  portal,
  backend,
}) => {
  const operator = await backend.createOperator();
  await portal.signIn(operator);
  await expect(page.getByText('0 of 3 done')).toBeVisible();
  await expect(portal.field('Server address')).toHaveValue(backend.url);
  const operatorCode = await portal.field('Operator code').inputValue();

  await backend.call(
    saveRoute,
    {body: {route: testRoute(), version: null}},
    operator.adminToken,
  );
  await page.getByRole('link', {name: 'Add staff'}).click();
  await portal.press('Add staff');
  await portal.fill({
    Name: 'Rey Santos',
    'Staff ID': 'C7',
    Password: 'first morning',
  });
  await portal.press('Add');
  await page.getByRole('link', {name: 'Get started'}).click();
  await expect(page.getByText('2 of 3 done')).toBeVisible();

  await signInOnPhone(backend, {
    operatorCode,
    staffId: 'C7',
    password: 'first morning',
  });
  await page.clock.fastForward(5_000);
  await expect(page.getByText('Ready to sell')).toBeVisible();
});

test('staff are edited, given a new password and dismissed', async ({
  page,
  portal,
  backend,
  fleet,
}) => {
  const {credentials} = fleet.staff;
  const renewed = {...credentials, password: 'second morning'};
  await portal.signIn(fleet.operator, '/people');

  await portal.press('Add staff');
  await portal.fill({
    Name: 'Twin',
    'Staff ID': credentials.staffId.toLowerCase(),
    Password: 'long enough',
  });
  await portal.press('Add');
  await expect(portal.field('Staff ID')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expect(portal.field('Staff ID')).toBeFocused();
  await page.keyboard.press('Escape');
  await portal.press('Discard');

  await portal.press('Edit Ana Reyes');
  await portal.fill({Name: 'Ana Peña'});
  await portal.field('Role').selectOption('Driver');
  await portal.press('Save');
  await expect(portal.row('Ana Peña')).toContainText('Driver');

  await portal.press("Set Ana Peña's password");
  await portal.fill({'New password': renewed.password});
  await portal.press('Set password');
  await expect(portal.dialog).toBeHidden();
  expect((await signInOnPhone(backend, renewed)).staff.name).toBe('Ana Peña');

  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByRole('searchbox').fill('pena');
  await portal.press('Dismiss Ana Peña');
  await portal.press('Dismiss', portal.dialog);
  await expect(portal.row('Ana Peña')).toContainText('Dismissed');
  await expect(signInOnPhone(backend, renewed)).rejects.toMatchObject({
    code: 'staffDismissed',
  });
});

test('Devices shows which phones are behind, and revokes one', async ({
  portal,
  fleet,
}) => {
  const [behind, current] = [await fleet.addPhone(), await fleet.addPhone()];
  const configVersion = await fleet.publish(testRoute({baseFare: 1500}));
  await behind.send({});
  await current.send({}, {configVersion});

  await portal.signIn(fleet.operator, '/devices');
  await expect(portal.row(current.id)).toContainText('Up to date');
  await portal.segment('Behind (1)');
  await expect(portal.row(current.id)).toBeHidden();

  await portal.press(`Revoke phone ${behind.id}`);
  await portal.press('Revoke', portal.dialog);
  await portal.segment('Revoked (1)');
  await expect(portal.row(behind.id)).toContainText('Restore');
  await expect(behind.send({})).rejects.toMatchObject({code: 'deviceRevoked'});
});

test('an API key is shown once, works, and is revoked', async ({
  page,
  portal,
  backend,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/api-keys');
  await portal.press('New key');
  await portal.fill({Name: 'Passenger app'});
  await portal.press('Create key');
  const secret = await portal.field('API key').inputValue();
  await page.keyboard.press('Escape');
  await portal.expectAccessible();
  await portal.press('I have copied it');
  await expect(portal.row('Passenger app')).toContainText(secret.slice(-4));
  expect((await backend.call(listRoutes, {}, secret)).total).toBe(1);

  await portal.press('Revoke Passenger app');
  await portal.press('Revoke', portal.dialog);
  await expect(page.getByText('No API keys')).toBeVisible();
  await expect(backend.call(listRoutes, {}, secret)).rejects.toMatchObject({
    status: 401,
  });
});
