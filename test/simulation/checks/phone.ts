import {sumNumbers} from '../counters';
import type {Device} from '../device';
import {ROUTE_IDS} from '../environment/operator';
import {InvariantViolation, assertMatch} from './invariants';
import {accumulateTotals, sumAmounts} from './tally';
import type {TallyEntry, TallyTrip} from './tally';

const assertPhoneMatch = (label: string, actual, expected) =>
  assertMatch('phone matches tally', label, actual, expected);

/** The phone lists its voids, and the tally keeps their count and sum. */
const aggregateVoids = totals => ({
  ...totals,
  voids: {tickets: totals.voids.length, amount: sumAmounts(totals.voids)},
});

/** Requires an empty reprint queue. Returns the stored ticket. */
const verifyTicket = (device: Device, {ticket, paper}: TallyEntry) => {
  const label = `ticket ${ticket.serial}`;
  const stored = device.readTicket(ticket.serial);
  if (!stored) {
    throw new InvariantViolation(
      'acknowledged writes are stored',
      `${label} is missing`,
    );
  }
  assertPhoneMatch(label, stored, ticket);

  const isPrintedFlagValid = stored.printed
    ? paper.hasCompleteSlip
    : ticket.voided;
  // A kill between the commit and the first byte counts a duplicate that never printed.
  const isDuplicateCountValid = stored.duplicates >= paper.duplicateCount;
  if (!isPrintedFlagValid || !isDuplicateCountValid) {
    throw new InvariantViolation(
      'paper matches tally',
      JSON.stringify({stored, paper}),
    );
  }
  return stored;
};

/** Returns the trip's stored tickets. */
export const verifyTripOnPhone = (device: Device, trip: TallyTrip) => {
  const {readValue} = device.hardware;
  const {id, day, entries, expenses} = trip;
  const tickets = entries.map(entry => verifyTicket(device, entry));
  assertPhoneMatch(`trip ${id}`, readValue(`trips:${id}`), {
    day,
    status: 'synced',
  });
  for (const expense of expenses) {
    assertPhoneMatch(
      `expense ${expense.id}`,
      readValue(`expenses:${expense.id}`),
      expense,
    );
  }
  assertPhoneMatch(
    `totals of trip ${id}`,
    aggregateVoids(readValue(`book:${id}`).figures.totals),
    {
      ...accumulateTotals(trip),
      duplicates: sumNumbers(tickets.map(({duplicates}) => duplicates)),
      unprinted: 0,
    },
  );
  return tickets;
};

export const verifyDayOnPhone = async (device: Device, day: string) => {
  const expected = device.tally.totalsByDay.get(day);
  const [{totals}] = await device.requireSuccess(app =>
    app.reports.period('day', day),
  );
  assertPhoneMatch(`report of ${day}`, aggregateVoids(totals), expected);
  const [{byDay}] = await device.requireSuccess(app =>
    app.reports.period('month', day),
  );
  assertPhoneMatch(
    `sales of ${day} in the month report`,
    byDay.find(row => row.day === day)?.sales,
    expected?.sales,
  );
};

export const verifyConfiguration = async (device: Device) => {
  const {version, faresByRoute, passCount} = device.operator.getLatestConfig();
  const {catalog} = device.driver.app;
  assertPhoneMatch('configVersion', catalog.edition().configVersion, version);
  assertPhoneMatch('pass count', (await catalog.passes()).length, passCount);
  for (const id of ROUTE_IDS) {
    const route = await device.requireSuccess(() => catalog.route(id));
    assertPhoneMatch(`route ${id}`, route, faresByRoute[id]);
  }
};
