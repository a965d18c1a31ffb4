import {
  createDevice,
  restoreBackup,
  saveBackup,
} from '../../../../test/support/transfer';
import {
  HOUR_MS,
  completeTrip,
  startTrip,
} from '../../../../test/support/tripActions';

let target;
let morningTrip;
let localNoonTrip;
let afternoonTrip;

beforeAll(async () => {
  const source = await createDevice();
  morningTrip = await completeTrip(source);
  source.phone.clock.jump(8 * HOUR_MS);
  await startTrip(source);
  afternoonTrip = await completeTrip(source);
  target = await createDevice({now: '2027-03-10T03:00:00.000Z'});
  localNoonTrip = await completeTrip(target);
  await restoreBackup(target, await saveBackup(source));
});

test('lists restored and local trips in chronological order', async () => {
  const {items} = await target.app.reports.recentTrips(10);
  expect(items.map(({trip}) => trip.id)).toEqual([
    afternoonTrip.id,
    localNoonTrip.id,
    morningTrip.id,
  ]);
});

test("lists the day's trips chronologically in the conductor's cash-up", async () => {
  const [cashUp] = await target.app.reports.cashUps('2027-03-10');
  expect(cashUp.trips.map(({trip}) => trip.id)).toEqual([
    morningTrip.id,
    localNoonTrip.id,
    afternoonTrip.id,
  ]);
});
