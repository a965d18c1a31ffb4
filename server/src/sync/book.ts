import type {LocationPing, Trip} from '@farestub/core/model';
import {NO_FIGURES} from '@farestub/core/reports';
import type {TripFigures} from '@farestub/core/reports';

export interface Mispricing {
  tickets: number;
  /** Charged less expected, over the tickets that have a fare. */
  difference: number;
  /** The one with the lowest serial. `expected` is `null` where no fare is set. */
  first: {serial: number; charged: number; expected: number | null};
}

/** A trip's running state. It opens with whichever of the trip's records comes first. */
export interface TripBook {
  trip: Trip | null;
  figures: TripFigures;
  lastPing: Omit<LocationPing, 'tripId' | 'rev'> | null;
  mispriced: Mispricing | null;
}

export const EMPTY_BOOK: TripBook = {
  trip: null,
  figures: NO_FIGURES,
  lastPing: null,
  mispriced: null,
};

type PackedStage = [
  order: number,
  tickets: number,
  qty: number,
  amount: number,
  boarded: number,
  alighted: number,
];

/** Stages are tuples, to keep a usual book under the 2 kB at which PostgreSQL compresses. */
export interface StoredBook
  extends Omit<TripBook, 'figures'>, Omit<TripFigures, 'byOrder'> {
  format: 1;
  stages: PackedStage[];
}

export const packBook = ({
  trip,
  figures,
  lastPing,
  mispriced,
}: TripBook): StoredBook => ({
  format: 1,
  trip,
  lastPing,
  mispriced,
  totals: figures.totals,
  serials: figures.serials,
  stages: Object.entries(figures.byOrder).map(
    ([order, {tickets, qty, amount, boarded, alighted}]) => [
      Number(order),
      tickets,
      qty,
      amount,
      boarded,
      alighted,
    ],
  ),
});

export const unpackBook = (stored: StoredBook): TripBook => {
  const {trip, totals, serials, stages, lastPing, mispriced} = stored;
  const byOrder: TripFigures['byOrder'] = {};
  for (const [order, tickets, qty, amount, boarded, alighted] of stages) {
    byOrder[order] = {tickets, qty, amount, boarded, alighted};
  }
  return {trip, figures: {totals, byOrder, serials}, lastPing, mispriced};
};
