import {listDevices} from '@farestub/core/api/people';
import {listTrips} from '@farestub/core/api/reports';
import {sql} from 'drizzle-orm';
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
import {createLogger} from '../logger';

let server, fleet, phone, trip;

beforeAll(async () => {
  server = await startServer({logger: createLogger('silent')});
  fleet = await createFleet(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
  phone = await fleet.addPhone();
  trip = fleet.newTrip();
});

const salesOf = async sold => (await fleet.trip(sold)).totals.sales;

test('every kind of record is acknowledged by id and revision, and a replay changes nothing', async () => {
  const records = {
    trips: [trip],
    itineraries: [anItinerary(trip)],
    tickets: phone.tickets(trip, 1, 2),
    expenses: [anExpense(trip)],
    pings: [aPing(trip)],
    inspections: [anInspection(trip)],
    cashUps: [aCashUp(trip)],
    audits: [anAudit()],
    walletAttempts: [aWalletAttempt(trip)],
  };
  const answer = await phone.send(records);
  expect(answer).toEqual({
    accepted: Object.fromEntries(
      Object.entries(records).map(([kind, sent]) => [
        kind,
        sent.map(({id}) => ({id, rev: 1})),
      ]),
    ),
    refused: [],
    configVersion: fleet.configVersion,
  });
  const stored = await fleet.trip(trip);
  expect(stored).toMatchObject({...trip, totals: {net: 2900}});

  expect(await phone.send(records)).toEqual(answer);
  expect(await fleet.trip(trip)).toEqual(stored);
  expect((await fleet.tickets(trip)).items).toEqual(records.tickets);
});

test('awkward text and the ends of every range come back as they were sent', async () => {
  const texts = [
    'NULL',
    '',
    '{a,"b"}',
    "back\\slash 'quote'",
    'two\nlines\there',
    'Parañaque ₱17 🚌',
  ];
  const tickets = texts.map((mistake, index) =>
    phone.ticket(trip, 2_147_483_647 - index, {
      mistake,
      rev: 2_147_483_647,
      duplicates: 2_147_483_647,
      amount: 50_000_000_000,
      issuedAt:
        index % 2 ? '1900-01-01T00:00:00.000Z' : '2999-12-31T23:59:59.999Z',
      lat: index % 2 ? null : 1e-300,
      lng: -179.99999999999997,
    }),
  );
  await phone.send({trips: [{...trip, notes: texts.join('')}]});
  for (const ticket of tickets) {
    await phone.send({tickets: [ticket]});
  }
  expect((await phone.send({tickets})).refused).toEqual([]);
  expect((await fleet.tickets(trip)).items).toEqual(tickets.reverse());
  expect(await fleet.trip(trip)).toMatchObject({
    notes: texts.join(''),
    totals: {sales: {amount: 300_000_000_000}, duplicates: 6 * 2_147_483_647},
  });
});

test('a replay is known however finely its instant was written', async () => {
  const tickets = ['2027-01-07T22:00:00Z', '2027-01-07T22:00:00.9999999Z'].map(
    (issuedAt, index) => phone.ticket(trip, index + 1, {issuedAt}),
  );
  await phone.send({tickets});
  expect((await phone.send({tickets})).accepted.tickets).toHaveLength(2);
});

test('a void after sync leaves the totals, and its late first revision does not bring it back', async () => {
  const [first, second] = phone.tickets(trip, 1, 2);
  const voided = {...first, rev: 2, voided: true, voidReason: 'Wrong stop'};
  await phone.send({trips: [trip], tickets: [first, second]});
  await phone.send({tickets: [voided]});
  const late = await phone.send({tickets: [first]});

  expect(late.accepted.tickets).toEqual([{id: first.id, rev: 1}]);
  expect((await fleet.tickets(trip)).items).toEqual([voided, second]);
  expect(await fleet.trip(trip)).toMatchObject({
    totals: {
      sales: {tickets: 1, amount: 1700},
      voids: {tickets: 1, amount: 1700},
    },
    voidedTickets: [{serial: 1, amount: 1700, reason: 'Wrong stop'}],
  });
});

test('an expense is edited and deleted by its revisions', async () => {
  const expense = anExpense(trip);
  await phone.send({trips: [trip], expenses: [expense]});
  await phone.send({expenses: [{...expense, rev: 2, amount: 800}]});
  expect((await fleet.trip(trip)).totals.expenses).toBe(800);
  await phone.send({expenses: [{...expense, rev: 3, deleted: true}]});
  expect(await fleet.trip(trip)).toMatchObject({
    expenses: [],
    totals: {expenses: 0},
  });
});

test('a trip sent as synced is closed', async () => {
  await phone.send({
    trips: [{...trip, status: 'synced', endedAt: trip.startedAt}],
  });
  expect((await fleet.trip(trip)).status).toBe('closed');
});

test('a reinstalled phone that sells serial 1 again keeps both sales', async () => {
  const reinstalled = await fleet.addPhone();
  const next = fleet.newTrip();
  await phone.send({trips: [trip], tickets: [phone.ticket(trip, 1)]});
  await reinstalled.send({
    trips: [next],
    tickets: [reinstalled.ticket(next, 1)],
  });
  expect([
    (await salesOf(trip)).tickets,
    (await salesOf(next)).tickets,
  ]).toEqual([1, 1]);
});

test('a backlog of 10,000 tickets all goes up', async () => {
  for (let sent = 0; sent < 10_000; sent += 1000) {
    await phone.send(
      {tickets: phone.tickets(trip, sent + 1, sent + 1000)},
      {backlog: 9001 - sent},
    );
  }
  await phone.send({trips: [trip]});
  expect(await salesOf(trip)).toEqual({
    tickets: 10_000,
    qty: 10_000,
    amount: 17_000_000,
  });
  expect((await fleet.tickets(trip)).total).toBe(10_000);
});

test('an empty batch records when the phone was heard and which configuration it holds', async () => {
  await phone.send({}, {configVersion: 2});
  const {items} = await fleet.asAdmin(listDevices, {query: {}});
  const device = items.find(({id}) => id === phone.id);
  expect(device).toMatchObject({
    configVersion: 2,
    lastHeardAt: expect.any(String),
  });
});

describe('with two servers on one database', () => {
  let other;
  beforeAll(async () => {
    other = await startServer({databaseUrl: server.databaseUrl});
  });
  afterAll(() => other.stop());

  test('copies of a batch that arrive at once count once', async () => {
    for (let round = 0; round < 5; round++) {
      const records = {
        trips: [trip],
        tickets: phone.tickets(trip, round * 100 + 1, round * 100 + 100),
        expenses: [anExpense(trip)],
      };
      const answers = await Promise.all(
        [server, other, server, other].map(via => phone.send(records, {}, via)),
      );
      expect(answers.map(({accepted}) => accepted.tickets.length)).toEqual([
        100, 100, 100, 100,
      ]);
    }
    expect((await fleet.trip(trip)).totals).toMatchObject({
      sales: {tickets: 500},
      expenses: 2500,
    });
    expect((await fleet.tickets(trip)).total).toBe(500);
  });

  test("a phone's different batches that arrive at once all count", async () => {
    await phone.send({trips: [trip]});
    await Promise.all(
      phone
        .tickets(trip, 1, 40)
        .map(ticket =>
          phone.send(
            {tickets: [ticket]},
            {},
            ticket.serial % 2 ? server : other,
          ),
        ),
    );
    expect((await salesOf(trip)).tickets).toBe(40);
  });

  test('of phones that claim one trip id at once, one gets it', async () => {
    const phones = [
      phone,
      await fleet.addPhone(),
      await fleet.addPhone(),
      await fleet.addPhone(),
    ];
    const answers = await Promise.all(
      phones.map((each, index) =>
        each.send(
          {trips: [trip], tickets: [each.ticket(trip, 1)]},
          {},
          index % 2 ? server : other,
        ),
      ),
    );
    expect(answers.map(({refused}) => refused.length).sort()).toEqual([
      0, 2, 2, 2,
    ]);
    expect((await salesOf(trip)).tickets).toBe(1);
  });
});

test('a batch that the database fails leaves nothing behind, and goes in when sent again', async () => {
  const day = '2027-03-01';
  const records = {
    trips: [{...trip, day}],
    tickets: phone.tickets(trip, 1, 3),
    expenses: [anExpense(trip, {amount: 13})],
  };
  await server.db.execute(
    sql`alter table expenses add constraint broken check (amount <> 13)`,
  );
  await expect(phone.send(records)).rejects.toMatchObject({status: 500});
  await server.db.execute(sql`alter table expenses drop constraint broken`);

  expect(
    (await fleet.asAdmin(listTrips, {query: {from: day, to: day}})).total,
  ).toBe(0);
  await phone.send(records);
  expect((await salesOf(trip)).tickets).toBe(3);
});
