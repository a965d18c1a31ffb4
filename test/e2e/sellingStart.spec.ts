import {sampleRoutes, sampleSettings} from '../../dev/sample/network';
import {expect, test} from './support';
import {currentStage, sell, startTrip} from './support/selling';

test('acceptance 3: in reverse, stage 4 is first and the fare to stage 1 is 17', async ({
  phone,
}) => {
  await phone.setUp({trip: null});
  await phone.button('Start trip').click();
  await startTrip(phone, {direction: 'Reverse'});
  await expect(currentStage(phone)).toHaveAccessibleName(
    'Stage 4 of 4: Harbor',
  );
  await expect(
    phone.screen.getByRole('group', {name: 'Destinations'}).getByRole('button'),
  ).toHaveText([/School₱13/, /Market₱15/, /Terminal₱17/]);
  await sell(phone, 'Terminal');
  await expect
    .poll(() => phone.lastPrintout())
    .toMatch(/From\W+Harbor.*To\W+Terminal.*P17\.00/is);
});

test('a route is found by group or search, and the next trip starts from the same answers', async ({
  phone,
}) => {
  await phone.setUp({
    routes: sampleRoutes(),
    settings: sampleSettings(),
    trip: null,
  });
  await phone.button('Start trip').click();
  await phone.field('Search routes').fill('tagaytay');
  await expect(phone.button(/stages/)).toHaveText([/^T1/]);
  await phone.button('Clear search').click();
  await phone.screen.getByRole('radio', {name: 'Depot'}).click();
  await phone.button('Parañaque Depot').click();
  await expect(phone.button(/stages/)).toHaveCount(2);
  await phone.button('PITX – Sucat').click();
  const answers = {vehicleNo: 'NAB 4471', notes: 'Driver Ben Cruz'};
  await startTrip(phone, {direction: 'Reverse', ...answers});

  await phone.run(({services}) => services.trips.end());
  await expect(phone.button('Start trip')).toBeVisible();
  await phone.relaunch();
  await phone.button('Start trip').click();
  await startTrip(phone);
  expect(
    await phone.run(({services}) => services.ledger.view().open?.trip),
  ).toMatchObject({
    routeCode: 'P2',
    direction: 'reverse',
    ...answers,
  });
});
