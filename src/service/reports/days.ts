import {getTripSales, summarizeTrip} from '@farestub/core/reports';
import type {
  DaySales,
  PeriodSales,
  ReportPeriod,
  TripSummary,
} from '@farestub/core/reports';
import {listDays} from '@farestub/core/time';
import {keys} from '../ledger/layout';
import type {DayBook} from '../ledger/layout';
import type {Ledger} from '../ledger/ledger';

export const summarizeOpenTrip = (ledger: Ledger): TripSummary | null => {
  const {open} = ledger.view();
  return (
    open &&
    summarizeTrip(open.trip, open.tariff.route.stages, open.book.figures)
  );
};

/**
 * `open` must be summarized before `storedTripIds` are read. A trip that ends
 * during the read is then in one of them or in both.
 */
const listUnstoredTrips = (
  open: TripSummary | null,
  days: string[],
  storedTripIds: string[],
): TripSummary[] =>
  open && days.includes(open.trip.day) && !storedTripIds.includes(open.trip.id)
    ? [open]
    : [];

/** The days' stored summaries, oldest first, and the open trip if it is theirs. */
export const readDays = async (
  ledger: Ledger,
  days: string[],
): Promise<DayBook> => {
  const open = summarizeOpenTrip(ledger);
  const books = await ledger.readAll(days.map(keys.day));
  const trips = books.flatMap(book => book.trips);
  const tripIds = trips.map(({trip}) => trip.id);
  return {
    trips: [...trips, ...listUnstoredTrips(open, days, tripIds)],
    cashUpIds: books.flatMap(book => book.cashUpIds),
  };
};

/** The days' stored sums, oldest first, and the open trip's if it is theirs. */
const readDaySales = async (
  ledger: Ledger,
  days: string[],
): Promise<DaySales[]> => {
  const open = summarizeOpenTrip(ledger);
  const sales = (await ledger.readAll(days.map(keys.daySales))).flat();
  const tripIds = sales.flatMap(daySales => daySales.tripIds);
  return [
    ...sales,
    ...listUnstoredTrips(open, days, tripIds).map(getTripSales),
  ];
};

export const readPeriodSales = async (
  ledger: Ledger,
  period: ReportPeriod,
): Promise<PeriodSales> => {
  const days = listDays(period);
  if (period.kind !== 'day') {
    return {period, trips: [], sales: await readDaySales(ledger, days)};
  }
  const {trips} = await readDays(ledger, days);
  return {period, trips, sales: trips.map(getTripSales)};
};
