import {DAY_MS} from '@farestub/core/time';
import {createFleet} from '../../../test/support/fleet';
import {aPing} from '../../../test/support/records';
import {serverForSuite} from '../../../test/support/serverSuite';
import {PING_RETENTION_DAYS, deleteExpiredPings} from './pingRetention';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

const server = serverForSuite({now: () => NOW_MS});

/** Syncs a trip with one ticket and five pings. Returns a reader for the trip. */
const syncTrip = async (pingChanges = {}) => {
  const fleet = await createFleet(server);
  const phone = await fleet.addPhone();
  const trip = fleet.newTrip();
  await phone.send({
    trips: [trip],
    tickets: [phone.ticket(trip, 1)],
    pings: Array.from({length: 5}, () => aPing(trip, pingChanges)),
  });
  return () => fleet.trip(trip);
};

const deleteAfterDays = dayCount =>
  deleteExpiredPings(
    {...server.deps, clock: {now: () => NOW_MS + dayCount * DAY_MS}},
    2,
  );

test('keeps pings through the last day of the retention period', async () => {
  const readTrip = await syncTrip();
  await deleteAfterDays(PING_RETENTION_DAYS);
  expect((await readTrip()).pings).toHaveLength(5);
});

test('deletes all expired pings and nothing else of their trip', async () => {
  const readTrip = await syncTrip();
  const tripBeforeDeletion = await readTrip();
  await deleteAfterDays(PING_RETENTION_DAYS + 1);
  expect(await readTrip()).toEqual({...tripBeforeDeletion, pings: []});
});

test("measures age by the server's clock, not the phone's", async () => {
  const readTrip = await syncTrip({at: '2020-01-01T00:00:00.000Z'});
  await deleteAfterDays(1);
  expect((await readTrip()).pings).toHaveLength(5);
});
