import {listFlags, settleFlag} from '@farestub/core/api/flags';
import {FareMatrix} from '@farestub/core/model';
import {createFleet} from '../../../test/support/fleet';
import {anAudit} from '../../../test/support/records';
import {PESO, testRoute} from '../../../test/support/routes';
import {startServer} from '../../../test/support/server';

const NOW = Date.parse('2027-01-08T02:00:00Z');
const MINUTE = 60_000;

let server, fleet, phone, trip;

beforeAll(async () => {
  server = await startServer({now: () => NOW});
});
afterAll(() => server.stop());
beforeEach(async () => {
  fleet = await createFleet(server);
  phone = await fleet.addPhone();
  trip = fleet.newTrip();
});

const details = async () => (await fleet.flags()).map(flag => flag.details);
const settle = ({id}, as = fleet) =>
  as.asAdmin(settleFlag, {
    params: {id},
    body: {note: 'Spoke to the conductor'},
  });

describe('a gap in the serials', () => {
  const sell = (serials, backlog = 0) =>
    phone.send(
      {
        trips: [trip],
        tickets: serials.map(serial => phone.ticket(trip, serial)),
      },
      {backlog},
    );

  test('is flagged only once the phone has nothing more to send', async () => {
    await sell([1, 5], 3);
    expect(await fleet.flags()).toEqual([]);
    await sell([]);
    await sell([6]);
    expect(await fleet.flags()).toMatchObject([
      {
        kind: 'serialGap',
        deviceId: phone.id,
        message: expect.stringContaining('serials 2 to 4'),
      },
    ]);
  });

  test('narrows, moves and clears as tickets arrive', async () => {
    await sell([1, 4]);
    await sell([2]);
    expect(await details()).toEqual([{first: 3, last: 3}]);
    await sell([3, 6]);
    expect(await details()).toEqual([{first: 5, last: 5}]);
    await sell([5]);
    expect(await details()).toEqual([]);
  });

  test('stays settled when part of it arrives, while a new gap is flagged', async () => {
    await sell([1, 5]);
    await settle((await fleet.flags())[0]);
    await sell([3, 8]);
    expect(await details()).toEqual([{first: 6, last: 7}]);
  });

  test('is not seen in what a phone sold before it was linked', async () => {
    await sell([51, 52]);
    expect(await fleet.flags()).toEqual([]);
  });
});

describe('a fare', () => {
  test('that the configuration gives is not flagged, for any type of ticket', async () => {
    const lines = [
      {qty: 3, amount: 5100},
      {type: 'child', amount: 1400},
      {type: 'concession', amount: 1300},
      {type: 'luggage', qty: 2, amount: 2000},
      {type: 'concession', payment: 'pass', paymentRef: 'P1', amount: 0},
      {fromOrder: 3, toOrder: 2, amount: 1300},
    ];
    await phone.send({
      trips: [trip],
      tickets: lines.map((line, index) => phone.ticket(trip, index + 1, line)),
    });
    expect((await fleet.tickets(trip)).total).toBe(6);
    expect(await fleet.flags()).toEqual([]);
  });

  test.each([
    ['first', [0, 1, 2, 1]],
    ['between them', [2, 0, 1]],
    ['last', [2, 1, 0, 0]],
  ])(
    'that differs makes one flag for its trip, when the trip comes %s',
    async (_, order) => {
      const batches = [
        {trips: [trip]},
        {
          tickets: [
            phone.ticket(trip, 1),
            phone.ticket(trip, 2, {amount: 1500}),
          ],
        },
        {tickets: [phone.ticket(trip, 3, {amount: 1000})]},
      ];
      for (const index of order) {
        await phone.send(batches[index]);
      }
      expect(await fleet.flags()).toMatchObject([
        {
          kind: 'fareMismatch',
          tripId: trip.id,
          money: {amount: 900, currency: PESO},
          details: {tickets: 2},
          message: expect.stringContaining(
            'Serial 2 cost PHP 15.00, where the fare is PHP 17.00',
          ),
        },
      ]);
    },
  );

  test('is judged by the version that it was sold under', async () => {
    const fares = new FareMatrix(4, [
      {fromOrder: 1, toOrder: 4, amount: 2500},
    ]).pack();
    const later = fleet.newTrip({
      configVersion: await fleet.publish(
        testRoute({fareMode: 'matrix', fares}),
      ),
    });
    await phone.send({
      trips: [trip, later],
      tickets: [phone.ticket(trip, 1), phone.ticket(later, 2, {amount: 2500})],
    });
    expect(await fleet.flags()).toEqual([]);
    await phone.send({tickets: [phone.ticket(later, 3)]});
    expect(await details()).toMatchObject([
      {serial: 3, charged: 1700, expected: 2500},
    ]);
  });

  test.each([
    [{routeId: 'made-on-the-phone'}, {}],
    [{configVersion: 99}, {}],
    [{currency: {code: 'USD', decimals: 2}}, {}],
    [{}, {toOrder: 9}],
  ])(
    'that the configuration lacks is flagged, and its money still counts: %j %j',
    async (ofTrip, ofTicket) => {
      await phone.send({
        trips: [{...trip, ...ofTrip}],
        tickets: [phone.ticket(trip, 1, ofTicket)],
      });
      expect(await fleet.flags()).toMatchObject([
        {message: expect.stringContaining('no fare is set')},
      ]);
      expect((await fleet.trip(trip)).totals.sales.amount).toBe(1700);
    },
  );

  test('is not flagged again on a trip that was settled', async () => {
    await phone.send({
      trips: [trip],
      tickets: [phone.ticket(trip, 1, {amount: 1})],
    });
    await settle((await fleet.flags())[0]);
    await phone.send({tickets: [phone.ticket(trip, 2, {amount: 1})]});
    expect(await fleet.flags()).toEqual([]);
  });
});

const edit = (kind, subject, name) =>
  anAudit({kind, details: {subject, action: 'saved', name}});

test('local edits make one flag for each thing edited, and other audit entries none', async () => {
  await phone.send({
    audits: [
      edit('fareEdit', 'route', 'R1'),
      edit('fareEdit', 'route', 'R1'),
      anAudit(),
    ],
  });
  await phone.send({
    audits: [
      edit('fareEdit', 'route', 'R1'),
      edit('configEdit', 'template', ''),
    ],
  });
  expect((await fleet.flags()).map(({message}) => message)).toEqual([
    expect.stringContaining('changed the ticket header and footer on phone'),
    expect.stringContaining('changed the route "R1" on phone'),
  ]);
});

test('a wrong clock is flagged once for as long as it stays wrong', async () => {
  const sendAhead = minutes =>
    phone.send(
      {},
      {sentAt: new Date(server.clock.now() + minutes * MINUTE).toISOString()},
    );
  await sendAhead(4);
  expect(await fleet.flags()).toEqual([]);

  await sendAhead(-180);
  const [flag] = await fleet.flags();
  expect(flag).toMatchObject({
    kind: 'clockSkew',
    message: expect.stringContaining('3 hours behind'),
  });
  await settle(flag);
  server.clock.advance(24 * 60 * MINUTE);
  await sendAhead(-180);
  expect(await fleet.flags()).toEqual([]);

  await sendAhead(0);
  await sendAhead(20);
  expect(await details()).toEqual([{aheadMinutes: 20}]);
});

test('a flag is settled once, with a note, by its own operator', async () => {
  await phone.send({
    tickets: [phone.ticket(trip, 1), phone.ticket(trip, 3)],
    audits: [edit('fareEdit', 'route', 'R1'), edit('fareEdit', 'route', 'R2')],
  });
  const page = await fleet.asAdmin(listFlags, {
    query: {kind: 'localEdit', pageSize: 1},
  });
  expect(page).toMatchObject({
    items: [{kind: 'localEdit'}],
    total: 2,
    open: 3,
    openByKind: {localEdit: 2, serialGap: 1},
  });
  const [flag] = page.items;

  const other = await createFleet(server);
  expect(await other.flags()).toEqual([]);
  await expect(settle(flag, other)).rejects.toMatchObject({status: 404});

  const settled = await settle(flag);
  expect(settled.settled).toMatchObject({
    by: 'Olive Admin',
    note: 'Spoke to the conductor',
  });
  expect(await fleet.flags({status: 'settled'})).toEqual([settled]);
  expect(await fleet.flags()).toHaveLength(2);
  await expect(settle(flag)).rejects.toMatchObject({code: 'flagSettled'});
});
