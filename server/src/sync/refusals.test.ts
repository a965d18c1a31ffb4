import {createFleet} from '../../../test/support/fleet';
import {
  aCashUp,
  aPing,
  aWalletAttempt,
  anAudit,
  anExpense,
  anInspection,
  anItinerary,
} from '../../../test/support/records';
import {startServer} from '../../../test/support/server';

let server, fleet, phone, trip;

beforeAll(async () => {
  server = await startServer();
  fleet = await createFleet(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
  phone = await fleet.addPhone();
  trip = fleet.newTrip();
});

const reasons = async (records, sender = phone) =>
  (await sender.send(records)).refused.map(({reason}) => reason);

test('when record 2 of 100 is invalid, 99 are accepted and it is refused with its reason', async () => {
  const tickets = phone.tickets(trip, 1, 100);
  tickets[1].qty = 51;
  const {accepted, refused} = await phone.send({trips: [trip], tickets});
  expect(accepted.tickets).toHaveLength(99);
  expect(refused).toEqual([
    {
      kind: 'tickets',
      id: tickets[1].id,
      rev: 1,
      reason: expect.stringMatching(/^qty: .*50/),
    },
  ]);
  expect((await fleet.trip(trip)).totals.sales.tickets).toBe(99);
});

test.each([
  [{mistake: 'a\0b'}, /^mistake: Holds a character/],
  [{voidReason: 'half \ud83d'}, /^voidReason: Holds a character/],
  [{amount: 2 ** 63}, /^amount: /],
  [{amount: -1}, /^amount: /],
  [{amount: 17.5}, /^amount: /],
  [{saleId: 2 ** 31}, /^saleId: /],
  [{toOrder: 40_000}, /^toOrder: /],
  [{issuedAt: '0000-01-01T00:00:00Z'}, /^issuedAt: /],
  [{issuedAt: '2027-02-30T00:00:00Z'}, /^issuedAt: /],
  [{tripId: 'trip-1'}, /^tripId: /],
  [{type: 'goat'}, /^type: /],
  [{id: 'OTHERPHONE-1'}, /not this device's/],
  [{serial: 9}, /not this device's/],
])('a ticket with %j is refused alone', async (changes, reason) => {
  const tickets = [phone.ticket(trip, 1, changes), phone.ticket(trip, 2)];
  expect(await reasons({trips: [trip], tickets})).toEqual([
    expect.stringMatching(reason),
  ]);
  expect((await fleet.tickets(trip)).items).toEqual([tickets[1]]);
});

test('things that are not records are refused', async () => {
  const {refused} = await phone.send({
    trips: [null, 7, 'trip', [], {id: {}, rev: 'one'}],
  });
  expect(refused).toEqual(
    Array(5).fill({kind: 'trips', id: '', rev: 0, reason: expect.any(String)}),
  );
});

test('a batch of over 1,000 records, or of another format, is refused whole', async () => {
  const invalid = {status: 400, code: 'invalid'};
  await expect(
    phone.send({trips: [trip], tickets: phone.tickets(trip, 1, 1000)}),
  ).rejects.toMatchObject(invalid);
  await expect(phone.send({}, {format: 2})).rejects.toMatchObject(invalid);
});

test('of a record that a batch holds twice, the higher revision counts, once', async () => {
  const ticket = phone.ticket(trip, 1);
  const revised = {...ticket, rev: 2, duplicates: 1};
  const {accepted, refused} = await phone.send({
    trips: [trip],
    tickets: [ticket, revised, ticket],
  });
  expect(accepted.tickets).toEqual([{id: ticket.id, rev: 2}]);
  expect(refused).toMatchObject(
    Array(2).fill({rev: 1, reason: 'The batch holds this record twice'}),
  );
  expect((await fleet.trip(trip)).totals).toMatchObject({
    sales: {tickets: 1},
    duplicates: 1,
  });
});

test.each([
  [{rev: 3, amount: 100}, /^amount: /],
  [{rev: 3, payment: 'pass'}, /^payment: /],
  [{rev: 3, qty: 2}, /^qty: /],
  [{rev: 1, issuedAt: '2027-01-07T23:00:00.000Z'}, /^issuedAt: /],
  [{rev: 3, voided: false}, /void cannot be undone/],
])('a voided ticket sent again with %j is refused', async (changes, reason) => {
  const ticket = phone.ticket(trip, 1, {
    rev: 2,
    voided: true,
    voidReason: 'Test',
  });
  await phone.send({trips: [trip], tickets: [ticket]});
  expect(await reasons({tickets: [{...ticket, ...changes}]})).toEqual([
    expect.stringMatching(reason),
  ]);
  expect((await fleet.tickets(trip)).items).toEqual([ticket]);
});

test('no revision reopens a trip, changes its currency or rewrites the audit trail', async () => {
  const audit = anAudit();
  await phone.send({trips: [{...trip, status: 'closed'}], audits: [audit]});
  expect([
    ...(await reasons({
      trips: [{...trip, rev: 2}],
      audits: [{...audit, rev: 2, details: {}}],
    })),
    ...(await reasons({
      trips: [
        {
          ...trip,
          rev: 2,
          status: 'closed',
          currency: {code: 'JPY', decimals: 0},
        },
      ],
    })),
  ]).toEqual(
    [/closed trip/, /^details: /, /^currency: /].map(expect.stringMatching),
  );
});

test.each(['device', 'operator'])(
  "another %s can't write to a phone's records or its trip",
  async whose => {
    const own = {
      trips: [trip],
      itineraries: [anItinerary(trip)],
      expenses: [anExpense(trip)],
      pings: [aPing(trip)],
      inspections: [anInspection(trip)],
      cashUps: [aCashUp(trip)],
      audits: [anAudit()],
      walletAttempts: [aWalletAttempt(trip)],
    };
    await phone.send({...own, tickets: [phone.ticket(trip, 1)]});
    const before = await fleet.trip(trip);

    const stranger =
      whose === 'device'
        ? await fleet.addPhone()
        : await (await createFleet(server)).addPhone(phone.id);
    const {accepted, refused} = await stranger.send({
      ...Object.fromEntries(
        Object.entries(own).map(([kind, [record]]) => [
          kind,
          [{...record, rev: 2}],
        ]),
      ),
      tickets: [stranger.ticket(trip, 1, {rev: 2, voided: true})],
    });
    expect(accepted).toEqual({});
    expect(refused).toMatchObject(
      Array(9).fill({
        reason: expect.stringMatching(/belongs to another device/),
      }),
    );
    expect(await fleet.trip(trip)).toEqual(before);
  },
);
