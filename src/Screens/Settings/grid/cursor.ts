import {nextMissing} from '@farestub/core/fareGrid';
import type {FareMatrix} from '@farestub/core/model';
import type {Ride} from '@farestub/core/stages';

export const mirrorOf = ({fromOrder, toOrder}: Ride): Ride => ({
  fromOrder: toOrder,
  toOrder: fromOrder,
});

export const isMissing = (
  fares: FareMatrix,
  {fromOrder, toOrder}: Ride,
): boolean => fares.fare(fromOrder, toOrder) === null;

/** Along the row and on to the next, on the same side of the diagonal, as a printed chart is read. */
const following = (count: number, {fromOrder, toOrder}: Ride): Ride | null => {
  const outward = toOrder > fromOrder;
  if (toOrder < (outward ? count : fromOrder - 1)) {
    return {fromOrder, toOrder: toOrder + 1};
  }
  const next = {fromOrder: fromOrder + 1, toOrder: outward ? fromOrder + 2 : 1};
  return Math.max(next.fromOrder, next.toOrder) <= count ? next : null;
};

/** Someone who is filling gaps is taken to the next gap. `null` when nothing follows. */
export const cellAfter = (
  fares: FareMatrix,
  cell: Ride,
  fillingGaps: boolean,
): Ride | null => {
  const next = following(fares.stageCount, cell);
  return !fillingGaps || (next && isMissing(fares, next))
    ? next
    : nextMissing(fares, cell);
};
