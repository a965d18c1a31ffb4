import {lineOfStops, testRoute} from '../support/routes';
import {expect, test} from './support';

test('the panel loads the sample, drives the bus and resets the phone', async ({
  phone,
  page,
}) => {
  const panel = (name: string) => page.getByRole('button', {name});
  const ledger = () => phone.run(({services}) => services.ledger.view());
  await phone.setUp({routes: []});

  await panel('Load sample network').click();
  await phone.run(({services}) =>
    services.trips.start({
      routeId: 'route-p1',
      direction: 'reverse',
      vehicleNo: 'BUS-1',
      notes: '',
    }),
  );
  await panel('Drive the route').click();
  await expect
    .poll(async () => (await ledger()).open?.trip.currentStageOrder)
    .toBeLessThan(12);

  page.once('dialog', dialog => dialog.accept());
  await Promise.all([page.waitForEvent('load'), panel('Reset phone').click()]);
  await expect(panel('Drive the route')).toBeDisabled();
  expect((await ledger()).device.mode).toBeNull();
});

test('ending the trip stops the drive', async ({phone, page}) => {
  await phone.setUp({routes: [testRoute({stages: lineOfStops(40)})]});
  const driveButton = page.getByRole('button', {name: 'Drive the route'});
  await driveButton.click();
  await expect(driveButton).toBeHidden();
  await phone.run(({services}) => services.trips.end());
  await expect(driveButton).toBeDisabled();
});

test('the network switch stands between phone and API, also after a relaunch', async ({
  phone,
  backend,
}) => {
  const {credentials} = await backend.createStaff(
    await backend.createOperator(),
  );
  const link = () =>
    phone.run(
      ({services}, typed) =>
        services.session.link(services.ports.http.defaultApiUrl, typed),
      credentials,
    );

  await phone.set({network: 'off'});
  await phone.relaunch();
  await expect(link()).rejects.toThrow('The server cannot be reached');

  await phone.set({network: 'on'});
  await link();
  await expect(phone.screen.getByRole('tab', {name: 'Home'})).toBeVisible();
});
