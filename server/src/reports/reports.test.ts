import {
  EXPORTS,
  exportCsv,
  getSales,
  listAudits,
  listCashUps,
  listInspections,
  listTickets,
  listTrips,
} from '@farestub/core/api/reports';
import {SALES_COLUMNS, csvHeader, csvRows, salesRow} from '@farestub/core/csv';
import {listDays} from '@farestub/core/time';
import {eq} from 'drizzle-orm';
import Papa from 'papaparse';
import {createFleet} from '../../../test/support/fleet';
import {
  aCashUp,
  anAudit,
  anExpense,
  anInspection,
  anItinerary,
} from '../../../test/support/records';
import {PESO, testRoute} from '../../../test/support/routes';
import {startServer} from '../../../test/support/server';
import {trips as tripsTable} from './schema';

const YEN = {code: 'JPY', decimals: 0};
const PERIOD = {from: '2027-01-01', to: '2027-02-28'};

let server, fleet, phone, friday, sunday, monday, february, inYen;

beforeAll(async () => {
  server = await startServer();
  fleet = await createFleet(server);
  phone = await fleet.addPhone();
  friday = fleet.newTrip();
  sunday = fleet.newTrip({
    day: '2027-01-10',
    vehicleNo: '=1+1',
    staffId: 'staff-2',
    staffName: '<b>Ben</b>',
  });
  monday = fleet.newTrip({
    day: '2027-01-11',
    routeId: 'route-2',
    routeCode: 'R2',
    routeName: 'Hill',
  });
  february = fleet.newTrip({day: '2027-02-01', routeName: 'Renamed'});
  inYen = fleet.newTrip({day: '2027-02-02', currency: YEN});
  await phone.send({
    trips: [friday, sunday, monday, february, inYen],
    itineraries: [anItinerary(friday)],
    tickets: [
      ...phone.tickets(friday, 1, 3),
      phone.ticket(friday, 4, {voided: true, voidReason: '@wrong'}),
      ...phone.tickets(sunday, 5, 6),
      phone.ticket(monday, 7, {payment: 'ewallet', paymentRef: 'ABCDEFGHJKLM'}),
      phone.ticket(february, 8),
      phone.ticket(inYen, 9),
    ],
    expenses: [anExpense(friday), anExpense(friday, {deleted: true})],
    inspections: [anInspection(friday)],
    cashUps: [aCashUp(friday, {counted: 1100}), aCashUp(sunday)],
    audits: [
      anAudit(),
      anAudit({
        kind: 'restore',
        details: {records: 3},
        at: '2027-01-07T15:59:59.000Z',
      }),
    ],
  });
});
afterAll(() => server.stop());

const read = (endpoint, query = {}, as = fleet) =>
  as.asAdmin(endpoint, {query: {...PERIOD, ...query}});
const download = (name, query = {}, {operator} = fleet) =>
  server.send(
    exportCsv,
    {params: {name}, query: {...PERIOD, ...query}},
    operator.adminToken,
  );
const exported = async (...request) =>
  Papa.parse(await (await download(...request)).text(), {
    header: true,
    skipEmptyLines: true,
  }).data;

describe('sales', () => {
  test('never add across currencies', async () => {
    expect((await read(getSales)).reports).toMatchObject([
      {
        currency: PESO,
        trips: 4,
        totals: {
          sales: {amount: 11_900},
          byPayment: {cash: {amount: 10_200}, ewallet: {amount: 1700}},
          expenses: 500,
          net: 11_400,
        },
      },
      {
        currency: YEN,
        trips: 1,
        totals: {net: 1700},
        rows: [{key: '2027-02-02'}],
      },
    ]);
  });

  test.each([
    [
      'day',
      ['2027-01-08: 3', '2027-01-10: 2', '2027-01-11: 1', '2027-02-01: 1'],
    ],
    ['week', ['2027-01-04: 5', '2027-01-11: 1', '2027-02-01: 1']],
    ['month', ['2027-01-01: 6', '2027-02-01: 1']],
    ['route', ['R1 Renamed: 6', 'R2 Hill: 1']],
    ['vehicle', ['BUS 101: 5', '=1+1: 2']],
    ['conductor', ['Ana Reyes: 5', '<b>Ben</b>: 2']],
  ])('group by %s', async (groupBy, expected) => {
    const [{rows}] = (await read(getSales, {groupBy})).reports;
    expect(rows.map(({label, tickets}) => `${label}: ${tickets}`)).toEqual(
      expected,
    );
  });

  test('at 06:00 in UTC+8 count on that local day', async () => {
    expect((await read(getSales, {to: '2027-01-07'})).reports).toEqual([]);
    const [{rows}] = (
      await read(getSales, {from: '2027-01-08', to: '2027-01-08'})
    ).reports;
    expect(rows).toMatchObject([
      {
        trips: 1,
        passengers: 3,
        cash: 5100,
        ewallet: 0,
        amount: 5100,
        expenses: 500,
        net: 4600,
      },
    ]);
  });

  test.each([
    [{routeId: 'route-2'}, 1700],
    [{vehicleNo: '=1+1'}, 3400],
    [{staffId: 'staff-2'}, 3400],
  ])('filter by %j', async (filter, amount) => {
    expect((await read(getSales, filter)).reports).toMatchObject([
      {totals: {sales: {amount}}},
    ]);
    expect((await read(listTrips, filter)).total).toBe(1);
  });

  test('keep their totals and count on every page', async () => {
    const page = async number =>
      (await read(getSales, {groupBy: 'route', pageSize: 1, page: number}))
        .reports[0];
    expect(await page(2)).toMatchObject({
      trips: 4,
      rowCount: 2,
      rows: [{key: 'route-2'}],
    });
    expect(await page(3)).toMatchObject({trips: 4, rowCount: 2, rows: []});
  });

  test('page each currency separately', async () => {
    const {reports} = await read(getSales, {groupBy: 'route', pageSize: 1});
    expect(reports).toMatchObject([
      {currency: PESO, rowCount: 2, rows: [{amount: 10_200}]},
      {currency: YEN, rowCount: 1, rows: [{amount: 1700}]},
    ]);
  });

  test('are exact up to the largest safe integer', async () => {
    const period = {from: '2027-05-01', to: '2027-05-01'};
    for (const salesAmount of [Number.MAX_SAFE_INTEGER - 2, 1, 1]) {
      const trip = fleet.newTrip({day: period.from});
      await phone.send({trips: [trip]});
      await server.db
        .update(tripsTable)
        .set({salesAmount})
        .where(eq(tripsTable.id, trip.id));
    }
    const amount = Number.MAX_SAFE_INTEGER;
    expect((await read(getSales, period)).reports).toMatchObject([
      {totals: {sales: {amount}}, rows: [{amount}]},
    ]);
  });

  test.each([
    {to: '2026-12-31'},
    {to: '2028-12-31'},
    {from: 'today'},
    {vehicleNo: 'a\0'},
  ])('refuse %j', query =>
    expect(read(getSales, query)).rejects.toMatchObject({
      status: 400,
      code: 'invalid',
    }),
  );
});

test('trips are paged newest first, and their tickets by serial', async () => {
  expect(await read(listTrips, {pageSize: 2, page: 2})).toMatchObject({
    total: 5,
    items: [
      {id: monday.id},
      {id: sunday.id, deviceId: phone.id, serials: {first: 5, last: 6}},
    ],
  });
  expect(
    await fleet.asAdmin(listTickets, {
      params: {id: friday.id},
      query: {pageSize: 3, page: 2},
    }),
  ).toMatchObject({
    total: 4,
    items: [{serial: 4, voided: true}],
  });
});

test('cash-ups and inspections are listed with whose they are', async () => {
  expect(await read(listCashUps, {staffId: 'staff-1'})).toMatchObject({
    total: 1,
    items: [{counted: 1100, currency: PESO, deviceId: phone.id}],
  });
  expect(await read(listInspections)).toMatchObject({
    total: 1,
    items: [{stageName: 'Market', routeCode: 'R1', headCount: 4}],
  });
});

test("the audit trail goes by the operator's days", async () => {
  expect(await read(listAudits, {to: '2027-01-07'})).toMatchObject({
    total: 1,
    items: [{kind: 'restore'}],
  });
  expect(await read(listAudits, {from: '2027-01-08'})).toMatchObject({
    total: 1,
    items: [{kind: 'lockReset'}],
  });
  expect((await read(listAudits, {kind: 'restore'})).total).toBe(1);
});

describe('an export', () => {
  test("of tickets is the phone's own file", async () => {
    const response = await download('tickets', {to: friday.day});
    const {items} = await fleet.tickets(friday);
    expect(response.headers.get('content-disposition')).toContain(
      'farestub-tickets-2027-01-01-2027-01-08.csv',
    );
    expect(Buffer.from(await response.arrayBuffer()).toString()).toBe(
      csvHeader(SALES_COLUMNS) +
        csvRows(
          items.map(ticket => salesRow(friday, testRoute().stages, ticket)),
        ),
    );
  });

  test.each([
    ['tickets', 9, {Serial: '1', From: 'Terminal', Amount: '17.00'}],
    ['trips', 5, {Sales: '51.00', Net: '46.00', 'Voided amount': '17.00'}],
    ['sales', 5, {Day: '2027-01-08', Net: '46.00', Currency: 'PHP'}],
    ['expenses', 1, {Type: 'Toll', Amount: '5.00'}],
    ['cash-ups', 2, {'To hand in': '12.00', Difference: '-1.00'}],
    ['inspections', 1, {Stage: 'Market', Difference: '1'}],
    ['audits', 2, {Event: 'restore', Details: 'records: 3'}],
  ])('of %s has %d rows', async (name, count, first) => {
    const rows = await exported(name);
    expect(rows).toHaveLength(count);
    expect(rows[0]).toMatchObject(first);
  });

  test.each(['tickets', 'trips', 'sales'])(
    'of %s keeps a formula as text',
    async name => {
      const [row] = await exported(name, {
        staffId: 'staff-2',
        groupBy: 'vehicle',
      });
      expect(row.Vehicle).toBe("'=1+1");
    },
  );

  test('of tickets is ordered by trip when phones share serials', async () => {
    const period = {from: '2027-04-01', to: '2027-04-30'};
    const trips = listDays(period).map(day => fleet.newTrip({day}));
    const phones = [await fleet.addPhone(), await fleet.addPhone()];
    const expectedIds: string[] = [];
    for (const [index, trip] of trips.entries()) {
      const sender = phones[index % 2];
      const firstSerial = trips.length - index;
      const tickets = sender.tickets(trip, firstSerial, firstSerial + 1);
      await sender.send({trips: [trip], tickets});
      expectedIds.push(...tickets.map(({id}) => id));
    }
    const rows = await exported('tickets', period);
    expect(rows.map(row => row['Ticket id'])).toEqual(expectedIds);
  });

  test('that spans many chunks has each row once', async () => {
    const period = {from: '2027-06-01', to: '2027-06-01'};
    const trips = Array.from({length: 501}, () =>
      fleet.newTrip({
        day: period.from,
        startedAt: '2027-06-01T00:00:00.000123Z',
      }),
    );
    await phone.send({trips});
    for (const first of [10, 1010, 2010]) {
      await phone.send({tickets: phone.tickets(trips[0], first, first + 999)});
    }
    expect(
      (await exported('trips', period)).map(row => row['Trip id']),
    ).toEqual(trips.map(({id}) => id).sort());
    expect(
      (await exported('tickets', period)).map(row => Number(row.Serial)),
    ).toEqual(Array.from({length: 3000}, (_, index) => index + 10));
  });
});

test('another operator reads none of it', async () => {
  const other = await createFleet(server);
  expect((await read(getSales, {}, other)).reports).toEqual([]);
  for (const list of [listTrips, listCashUps, listInspections, listAudits]) {
    expect(await read(list, {}, other)).toEqual({items: [], total: 0});
  }
  for (const name of EXPORTS) {
    expect(await exported(name, {}, other)).toEqual([]);
  }
  await expect(other.trip(friday)).rejects.toMatchObject({status: 404});
  await expect(other.tickets(friday)).rejects.toMatchObject({status: 404});
});
