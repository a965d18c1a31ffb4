import {settleFlag} from '@farestub/core/api/flags';
import {getSales, getTrip} from '@farestub/core/api/reports';
import type {Device} from '../device';
import {assertMatch} from './invariants';
import {accumulateTotals, sumAmounts} from './tally';
import type {Tally, TallyTrip} from './tally';

const DEVICE_FILTER = 'device_key = (select key from devices where id = $1)';

const assertServerMatch = (label: string, actual, expected) =>
  assertMatch('server matches tally', label, actual, expected);

const sortById = records => records.toSorted((a, b) => (a.id < b.id ? -1 : 1));
const sortNumbers = (numbers: number[]) => numbers.toSorted((a, b) => a - b);

/** `tickets` are the phone's newest, already verified against the tally. */
export const verifyTicketRows = async (device: Device, tickets) => {
  const rows = await device.backend.queryRows(
    `select serial, rev, trip_id as "tripId", sale_id as "saleId",
       from_order as "fromOrder", to_order as "toOrder", type, qty, amount::int,
       payment, payment_ref as "paymentRef", printed, duplicates, mistake, voided
     from tickets where ${DEVICE_FILTER} and serial >= $2 order by serial`,
    [device.id, tickets[0].serial],
  );
  assertServerMatch('ticket row count', rows.length, tickets.length);
  rows.forEach((row, index) => {
    const expectedRow = Object.fromEntries(
      Object.keys(row).map(column => [column, tickets[index][column]]),
    );
    assertServerMatch(`ticket ${row.serial}`, row, expectedRow);
  });
};

export const verifyTripOnServer = async (device: Device, trip: TallyTrip) => {
  const {id, day} = trip;
  const actual = await device.operator.callApi(getTrip, {params: {id}});
  assertServerMatch(
    `trip ${id}`,
    {
      ...actual,
      expenses: sortById(actual.expenses),
      pingCount: actual.pings.length,
    },
    {
      day,
      status: 'closed',
      totals: {...accumulateTotals(trip), unprinted: 0},
      expenses: sortById(trip.expenses.filter(({deleted}) => !deleted)),
      pingCount: device.hardware.readValue(`pingCount:${id}`) ?? 0,
    },
  );
};

export const verifyDayOnServer = async (device: Device, day: string) => {
  const {reports} = await device.operator.callApi(getSales, {
    query: {from: day, to: day, vehicleNo: device.vehicleNo},
  });
  assertServerMatch(`report of ${day}`, reports, [
    {totals: device.tally.totalsByDay.get(day)},
  ]);
};

const listExpectedRefunds = (tally: Tally) => {
  const voidedWalletTickets = [...tally.entriesBySerial.values()]
    .map(({ticket}) => ticket)
    .filter(({voided, payment}) => voided && payment === 'ewallet');
  return [
    ...[...tally.unissuedPayments.values()].map(sumAmounts),
    ...voidedWalletTickets.map(({amount}) => amount),
  ];
};

/** Expects one flag for each refund due, and allows `clockSkew` after a clock jump. Then settles them. */
export const verifyAndSettleFlags = async (device: Device) => {
  const flags = await device.backend.queryRows(
    'select id, kind, message, money from flags where device_id = $1 and settled is null',
    [device.id],
  );
  const allowedKinds = device.clock.hasJumped
    ? ['refundDue', 'clockSkew']
    : ['refundDue'];
  const unexpectedFlags = flags.filter(
    ({kind}) => !allowedKinds.includes(kind),
  );
  assertMatch('server flags match tally', 'other flags', unexpectedFlags, []);

  const refunds = flags
    .filter(({kind}) => kind === 'refundDue')
    .map(({money}) => money.amount);
  assertMatch(
    'server flags match tally',
    'refunds due',
    sortNumbers(refunds),
    sortNumbers(listExpectedRefunds(device.tally)),
  );
  device.counters.operations.refundsDue += refunds.length;

  for (const {id} of flags) {
    await device.operator.callApi(settleFlag, {
      params: {id},
      body: {note: 'Resolved'},
    });
  }
};

/** Runs last, to show that no delayed request changed rows that were already verified. */
export const verifyFullHistory = async ({backend, tally, id}: Device) => {
  const [actual] = await backend.queryRows(
    `select count(*)::int as "ticketCount", max(serial) as "lastSerial",
       sum(amount) filter (where not voided)::float8 as amount
     from tickets where ${DEVICE_FILTER}`,
    [id],
  );
  assertServerMatch('full history', actual, {
    ticketCount: tally.nextSerial - 1,
    lastSerial: tally.nextSerial - 1,
    amount: sumAmounts([...tally.totalsByDay.values()].map(({sales}) => sales)),
  });
  const unsettledFlags = await backend.queryRows(
    'select message from flags where settled is null',
  );
  assertMatch(
    'server flags match tally',
    'unsettled flags',
    unsettledFlags,
    [],
  );
};
