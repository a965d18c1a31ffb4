import {MAX_PAGE_SIZE} from '@farestub/core/api/paging';
import {sendMorning} from './morning';
import {expect, test} from './support';

test('selecting a vehicle filters the sales report', async ({
  portal,
  fleet,
}) => {
  await sendMorning(fleet);
  await portal.signIn(fleet.operator, '/sales');
  await portal.choose('Vehicle', '202');
  await expect(portal.tile('Sales')).toContainText('₱34.00');
});

test('clearing the vehicle lists all trips', async ({page, portal, fleet}) => {
  await sendMorning(fleet);
  await portal.signIn(fleet.operator, '/trips?vehicleNo=BUS+202');
  await expect(page.getByRole('row')).toHaveCount(2);
  await portal.press('Show all vehicles');
  await expect(page.getByRole('row')).toHaveCount(3);
});

test('trips without a vehicle number can be selected', async ({
  page,
  portal,
  fleet,
}) => {
  const {phone} = await sendMorning(fleet);
  await phone.send({trips: [fleet.newTrip({vehicleNo: ''})]});
  await portal.signIn(fleet.operator, '/trips');
  await portal.choose('Vehicle', 'No vehicle');
  await expect(page.getByRole('row')).toHaveCount(2);
  await expect(portal.field('Vehicle')).toHaveValue('No vehicle number');
  await expect(
    page.getByRole('button', {name: 'Show all vehicles'}),
  ).toBeVisible();
});

test('a vehicle beyond the first page of options is selected by its number', async ({
  page,
  portal,
  fleet,
}) => {
  const phone = await fleet.addPhone();
  const trips = Array.from({length: MAX_PAGE_SIZE}, (_, index) =>
    fleet.newTrip({vehicleNo: `BUS ${index}`}),
  );
  await phone.send({trips: [...trips, fleet.newTrip({vehicleNo: 'VAN 1'})]});
  await portal.signIn(fleet.operator, '/trips');
  await portal.choose('Vehicle', 'VAN 1');
  await expect(page.getByRole('row')).toHaveText([/Route/, /VAN 1/]);
});
