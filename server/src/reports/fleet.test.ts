import {
  GONE_AFTER_S,
  SILENT_AFTER_S,
  getFleet,
} from '@farestub/core/api/reports';
import {createFleet} from '../../../test/support/fleet';
import {aPing, anItinerary} from '../../../test/support/records';
import {PESO} from '../../../test/support/routes';
import {startServer} from '../../../test/support/server';

const NOW = '2027-01-07T22:30:00.000Z';
const LATEST = {lat: 14.52, lng: 121, at: '2027-01-07T22:29:00.000Z'};

let server, fleet, phone, trip;

beforeAll(async () => {
  server = await startServer({now: () => 0});
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(NOW);
  fleet = await createFleet(server);
  phone = await fleet.addPhone();
  trip = fleet.newTrip({currentStageOrder: 3});
  await phone.send({
    trips: [trip],
    itineraries: [anItinerary(trip)],
    tickets: [
      phone.ticket(trip, 1, {toOrder: 3, qty: 3, amount: 4500}),
      phone.ticket(trip, 2, {qty: 2, amount: 3400}),
    ],
    pings: [aPing(trip, LATEST)],
  });
  const second = await fleet.addPhone();
  const its = fleet.newTrip({vehicleNo: 'NBC-4821', staffName: 'José Peña'});
  await second.send({trips: [its], tickets: [second.ticket(its, 1)]});
});

const live = (query = {}) => fleet.asAdmin(getFleet, {query});
const vehicles = async query =>
  (await live(query)).items.map(bus => bus.vehicleNo);

test('a page shows each bus, and the sums cover the whole fleet', async () => {
  expect(await live({pageSize: 1})).toMatchObject({
    total: 2,
    onBoard: 3,
    silent: 0,
    takings: [{currency: PESO, amount: 9600}],
    items: [
      {
        id: trip.id,
        currentStageOrder: 3,
        stageNames: ['Terminal', 'Market', 'School', 'Harbor'],
        position: LATEST,
        onBoard: 2,
        totals: {sales: {amount: 7900}},
        lastHeardAt: NOW,
        silent: false,
      },
    ],
  });
  expect((await live({pageSize: 1, page: 2})).items).toMatchObject([
    {stageNames: [], position: null},
  ]);
});

test('a ping that comes late joins the track without moving the bus', async () => {
  await phone.send({pings: [aPing(trip)]});
  expect((await live()).items[0].position).toEqual(LATEST);
  expect((await fleet.trip(trip)).pings).toEqual([
    {lat: 14.5, lng: 121, at: trip.startedAt},
    LATEST,
  ]);
});

test('search ignores case, accents and dashes, and has no wildcards', async () => {
  expect(await vehicles({search: 'PENA r1'})).toEqual(['NBC-4821']);
  expect(await vehicles({search: 'nbc4821'})).toEqual(['NBC-4821']);
  expect(await vehicles({search: '%'})).toEqual([]);
});

test('a bus that is not heard goes silent, and after a day leaves', async () => {
  server.clock.advance((SILENT_AFTER_S + 1) * 1000);
  await phone.send({});
  expect(await live()).toMatchObject({total: 2, silent: 1});
  expect(await vehicles({only: 'silent'})).toEqual(['NBC-4821']);
  expect(await vehicles({only: 'heard'})).toEqual(['BUS 101']);
  server.clock.advance((GONE_AFTER_S - 60) * 1000);
  expect(await vehicles()).toEqual(['BUS 101']);
});

test('a bus leaves when its trip ends', async () => {
  await phone.send({
    trips: [{...trip, rev: 2, status: 'closed', endedAt: NOW}],
  });
  expect(await vehicles()).toEqual(['NBC-4821']);
});
