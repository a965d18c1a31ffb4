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
  tripIds: string[];
}

/** Sales of trips that started on `day`. */
export interface DaySales extends SalesReport {
  day: string;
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

export const getTripSales = ({
  trip,
  totals,
  byStage,
}: TripSummary): DaySales => ({
  day: trip.day,
  currency: trip.currency,
  totals,
  byStage,
  tripIds: [trip.id],
});

const sumStagesByName = (addends: SalesReport[]): StageRow[] => {
  const talliesByName = new Map<string, StageTally>();
  for (const {byStage} of addends) {
    for (const row of byStage) {
      const sum = talliesByName.get(row.name);
      talliesByName.set(row.name, sum ? addStageTally(sum, row) : row);
    }
  }
  return [...talliesByName].map(([name, tally]) => ({name, ...tally}));
};

/** Every addend must be in `currency`. */
export const sumSales = (
  currency: Currency,
  addends: SalesReport[],
): SalesReport => ({
  currency,
  totals: sumTotals(addends.map(({totals}) => totals)),
  byStage: sumStagesByName(addends),
  tripIds: addends.flatMap(({tripIds}) => tripIds),
});

/** Amounts never add across currencies. Groups are in order of first occurrence. */
export const groupByCurrency = (
  sales: DaySales[],
): {currency: Currency; addends: DaySales[]}[] => {
  const currencies = new Map(
    sales.map(({currency}) => [currency.code, currency]),
  );
  return [...currencies.values()].map(currency => ({
    currency,
    addends: sales.filter(addend => addend.currency.code === currency.code),
  }));
};

/** Returns one sum for each currency among `trips`, which all started on `day`. */
export const sumDaySales = (day: string, trips: TripSummary[]): DaySales[] =>
  groupByCurrency(trips.map(getTripSales)).map(({currency, addends}) => ({
    day,
    ...sumSales(currency, addends),
  }));
