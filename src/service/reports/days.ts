import {summarizeTrip} from '@farestub/core/reports';
import type {TripSummary} from '@farestub/core/reports';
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

/** The days' stored summaries, oldest first, and the open trip if it is theirs. */
export const readDays = async (
  ledger: Ledger,
  days: string[],
): Promise<DayBook> => {
  // Taken first: a trip that ends during the read is then in one place or in both.
  const open = summarizeOpenTrip(ledger);
  const books = await ledger.readAll(days.map(keys.day));
  const trips = books.flatMap(book => book.trips);
  if (
    open &&
    days.includes(open.trip.day) &&
    !trips.some(({trip}) => trip.id === open.trip.id)
  ) {
    trips.push(open);
  }
  return {trips, cashUpIds: books.flatMap(book => book.cashUpIds)};
};
