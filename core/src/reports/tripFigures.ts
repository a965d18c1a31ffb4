import type {Expense, Stop, Ticket, Trip} from '../model';
import {hasReached, inTravelOrder} from '../stages';
import {
  NO_TALLY,
  NO_TOTALS,
  addTally,
  countExpense,
  countTicket,
  passengersOf,
  tallyOf,
} from './totals';
import type {Tally, Totals} from './totals';

/** Sales count at the boarding stage. `alighted` counts all who are ticketed to this one. */
export interface StageTally extends Tally {
  boarded: number;
  alighted: number;
}

/** A trip's running sums, stored with every change so that no report reads tickets. */
export interface TripFigures {
  totals: Totals;
  byOrder: Record<number, StageTally>;
  /** A phone runs one trip at a time, so the trip has every serial in this range. */
  serials: {first: number; last: number} | null;
}

export const NO_FIGURES: TripFigures = {
  totals: NO_TOTALS,
  byOrder: {},
  serials: null,
};

const NO_STAGE_TALLY: StageTally = {...NO_TALLY, boarded: 0, alighted: 0};

export const addStageTally = (
  a: StageTally,
  b: StageTally,
  times = 1,
): StageTally => {
  // The server runs this twice a ticket, and V8 is slow to add fields after a spread.
  const {tickets, qty, amount} = addTally(a, b, times);
  const boarded = a.boarded + b.boarded * times;
  const alighted = a.alighted + b.alighted * times;
  return {tickets, qty, amount, boarded, alighted};
};

const count = (
  figures: TripFigures,
  ticket: Ticket,
  times: 1 | -1,
): TripFigures => {
  const {fromOrder, toOrder, serial} = ticket;
  const byOrder = {...figures.byOrder};
  if (!ticket.voided) {
    const riders = passengersOf(ticket);
    const add = (order: number, part: Partial<StageTally>): void => {
      byOrder[order] = addStageTally(
        byOrder[order] ?? NO_STAGE_TALLY,
        {...NO_STAGE_TALLY, ...part},
        times,
      );
    };
    add(fromOrder, {...tallyOf(ticket), boarded: riders});
    add(toOrder, {alighted: riders});
  }
  const {first, last} = figures.serials ?? {first: serial, last: serial};
  return {
    totals: countTicket(figures.totals, ticket, times),
    byOrder,
    serials: {first: Math.min(first, serial), last: Math.max(last, serial)},
  };
};

/** The figures once `ticket` is new, or has replaced `before`. */
export const withTicket = (
  figures: TripFigures,
  ticket: Ticket,
  before: Ticket | null = null,
): TripFigures =>
  count(before ? count(figures, before, -1) : figures, ticket, 1);

/** The figures once `expense` is new, or has replaced `before`. */
export const withExpense = (
  figures: TripFigures,
  expense: Expense,
  before: Expense | null = null,
): TripFigures => ({
  ...figures,
  totals: countExpense(
    before ? countExpense(figures.totals, before, -1) : figures.totals,
    expense,
    1,
  ),
});

export interface Load {
  onBoard: number;
  /** Passengers who have got off so far on the trip. */
  dropped: number;
}

export const loadOf = (
  trip: Pick<Trip, 'direction' | 'currentStageOrder'>,
  {byOrder}: Pick<TripFigures, 'byOrder'>,
): Load => {
  const passed = Object.entries(byOrder)
    .filter(([order]) => hasReached(trip, Number(order)))
    .reduce((sum, [, tally]) => addStageTally(sum, tally), NO_STAGE_TALLY);
  return {onBoard: passed.boarded - passed.alighted, dropped: passed.alighted};
};

export interface StageRow extends StageTally {
  name: string;
}

/** Every stage of a trip with its tally, as the bus meets them. */
export const stageRows = (
  trip: Pick<Trip, 'direction'>,
  stages: readonly Pick<Stop, 'name'>[],
  {byOrder}: Pick<TripFigures, 'byOrder'>,
): (StageRow & {order: number})[] =>
  inTravelOrder(
    trip.direction,
    stages.map(({name}, index) => ({
      name,
      order: index + 1,
      ...(byOrder[index + 1] ?? NO_STAGE_TALLY),
    })),
  );
