import type {Currency, Stop, Trip} from '../model';
import {sumTotals} from './totals';
import type {Totals} from './totals';
import {addStageTally, stageRows} from './tripFigures';
import type {StageRow, StageTally, TripFigures} from './tripFigures';

/** What the reports of a day, a week and a month need to know of a trip. */
export interface TripSummary {
  trip: Trip;
  totals: Totals;
  serials: TripFigures['serials'];
  /** Only the stages where something happened. */
  byStage: StageRow[];
}

/** Sales in one currency, over one trip or many. */
export interface SalesReport {
  currency: Currency;
  totals: Totals;
  byStage: StageRow[];
  trips: TripSummary[];
}

export const summarizeTrip = (
  trip: Trip,
  stages: readonly Stop[],
  figures: TripFigures,
): TripSummary => ({
  trip,
  totals: figures.totals,
  serials: figures.serials,
  byStage: stageRows(trip, stages, figures).filter(
    row => row.tickets + row.alighted > 0,
  ),
});

const sumStagesByName = (trips: TripSummary[]): StageRow[] => {
  const talliesByName = new Map<string, StageTally>();
  for (const {byStage} of trips) {
    for (const row of byStage) {
      const sum = talliesByName.get(row.name);
      talliesByName.set(row.name, sum ? addStageTally(sum, row) : row);
    }
  }
  return [...talliesByName].map(([name, tally]) => ({name, ...tally}));
};

/** Sums trips that share a currency. */
export const salesReport = (
  currency: Currency,
  trips: TripSummary[],
): SalesReport => ({
  currency,
  totals: sumTotals(trips.map(({totals}) => totals)),
  byStage: sumStagesByName(trips),
  trips,
});

/** One report for each currency among the trips: amounts never add across currencies. */
export const salesReports = (trips: TripSummary[]): SalesReport[] => {
  const currencies = new Map(
    trips.map(({trip}) => [trip.currency.code, trip.currency]),
  );
  return [...currencies.values()].map(currency =>
    salesReport(
      currency,
      trips.filter(({trip}) => trip.currency.code === currency.code),
    ),
  );
};
