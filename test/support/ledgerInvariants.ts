import {RECORD_KINDS} from '@farestub/core/model';
import {
  NO_FIGURES,
  sumDaySales,
  withExpense,
  withTicket,
} from '@farestub/core/reports';
import {keys} from '../../src/service/ledger/layout';
import {stored} from './randomTrips';

const readValue = (phone, key) =>
  JSON.parse(phone.disk.values.get(key) ?? 'null');

const getSortedIds = records => records.map(({id}) => id).sort();

/** Returns every stored record by key, except the audit entries of restores and power losses. */
export const readAllRecords = phone =>
  Object.fromEntries(
    RECORD_KINDS.flatMap(kind =>
      stored(phone, kind)
        .filter(record => !['restore', 'powerCut'].includes(record.kind))
        .map(record => [keys.record(kind, record.id), record]),
    ),
  );

const expectRegistersMatchRecords = phone => {
  const {registered} = readValue(phone, keys.head);
  const registeredKinds = RECORD_KINDS.filter(
    kind => kind !== 'tickets' && kind !== 'pings',
  );
  for (const kind of registeredKinds) {
    const ids = Array.from({length: registered[kind] ?? 0}, (_, index) =>
      readValue(phone, keys.register(kind, index)),
    );
    expect(ids.sort()).toEqual(getSortedIds(stored(phone, kind)));
  }
};

const readTripSummaries = phone =>
  stored(phone, 'day').flatMap(day => day.trips);

const expectDayIndexesMatchRecords = phone => {
  const {openTripId} = readValue(phone, keys.head);
  const closedTrips = stored(phone, 'trips').filter(
    ({id}) => id !== openTripId,
  );
  const indexedTrips = readTripSummaries(phone).map(({trip}) => trip);
  const indexedCashUpIds = stored(phone, 'day').flatMap(day => day.cashUpIds);
  expect(getSortedIds(indexedTrips)).toEqual(getSortedIds(closedTrips));
  expect(indexedCashUpIds.sort()).toEqual(
    getSortedIds(stored(phone, 'cashUps')),
  );
};

const expectDaySalesMatchDayIndexes = phone => {
  const days = new Set([
    ...stored(phone, 'trips').map(({day}) => day),
    ...stored(phone, 'daySales')
      .flat()
      .map(({day}) => day),
  ]);
  for (const day of days) {
    const trips = readValue(phone, keys.day(day))?.trips ?? [];
    expect(readValue(phone, keys.daySales(day)) ?? []).toEqual(
      sumDaySales(day, trips),
    );
  }
};

const normalizeTotals = totals => ({
  ...totals,
  byExpenseType: new Set(totals.byExpenseType),
});

const expectTripBookMatchesRecords = (phone, tripId) => {
  const readTripRecords = kind =>
    stored(phone, kind).filter(record => record.tripId === tripId);
  let expected = NO_FIGURES;
  for (const ticket of readTripRecords('tickets')) {
    expected = withTicket(expected, ticket);
  }
  for (const expense of readTripRecords('expenses')) {
    expected = withExpense(expected, expense);
  }
  const {figures, expenseIds, inspectionIds} = readValue(
    phone,
    keys.book(tripId),
  );
  const summary =
    readTripSummaries(phone).find(({trip}) => trip.id === tripId) ?? figures;
  expect(normalizeTotals(figures.totals)).toEqual(
    normalizeTotals(expected.totals),
  );
  expect(normalizeTotals(summary.totals)).toEqual(
    normalizeTotals(expected.totals),
  );
  expect(figures.serials).toEqual(expected.serials);
  expect(expenseIds.sort()).toEqual(getSortedIds(readTripRecords('expenses')));
  expect(inspectionIds.sort()).toEqual(
    getSortedIds(readTripRecords('inspections')),
  );
  expect(readValue(phone, keys.pingCount(tripId)) ?? 0).toBe(
    readTripRecords('pings').length,
  );
};

const expectClaimsMatchTickets = phone => {
  const tickets = stored(phone, 'tickets').filter(
    ({payment}) => payment !== 'cash',
  );
  const claimedKeys = new Set(
    tickets
      .filter(({voided, payment}) => !voided || payment === 'ewallet')
      .map(keys.claim),
  );
  for (const key of tickets.map(keys.claim)) {
    expect(readValue(phone, key) !== null).toBe(claimedKeys.has(key));
  }
};

/** Asserts that registers, day indexes, totals and claims agree with the stored records. */
export const expectConsistentLedger = phone => {
  expectRegistersMatchRecords(phone);
  expectDayIndexesMatchRecords(phone);
  expectDaySalesMatchDayIndexes(phone);
  expectClaimsMatchTickets(phone);
  for (const {id} of stored(phone, 'trips')) {
    expectTripBookMatchesRecords(phone, id);
  }
};
