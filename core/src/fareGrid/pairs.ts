import type {FareMatrix} from '../model';
import type {Ride} from '../stages';

/** How many fares price a route: one for each two stages, either way. */
export const pairCount = (stageCount: number): number =>
  (stageCount * (stageCount - 1)) / 2;

/** Visits each two stages once, row by row, with `fromOrder` the lower. */
export const forEachPair = (
  stageCount: number,
  visit: (fromOrder: number, toOrder: number) => void,
): void => {
  for (let fromOrder = 1; fromOrder < stageCount; fromOrder++) {
    for (let toOrder = fromOrder + 1; toOrder <= stageCount; toOrder++) {
      visit(fromOrder, toOrder);
    }
  }
};

/** The pairs that have no fare in either direction, row by row. */
export const missingPairs = (fares: FareMatrix): Ride[] => {
  const missing: Ride[] = [];
  forEachPair(fares.stageCount, (fromOrder, toOrder) => {
    if (fares.fare(fromOrder, toOrder) === null) {
      missing.push({fromOrder, toOrder});
    }
  });
  return missing;
};

export const countMissing = (fares: FareMatrix): number => {
  let count = 0;
  forEachPair(fares.stageCount, (fromOrder, toOrder) => {
    count += fares.fare(fromOrder, toOrder) === null ? 1 : 0;
  });
  return count;
};

/** The first missing pair past `after`, going round to the start. */
export const nextMissing = (fares: FareMatrix, after?: Ride): Ride | null => {
  const place = ({fromOrder, toOrder}: Ride): number =>
    Math.min(fromOrder, toOrder) * fares.stageCount +
    Math.max(fromOrder, toOrder);
  const start = after ? place(after) : 0;
  const missing = missingPairs(fares);
  return missing.find(pair => place(pair) > start) ?? missing[0] ?? null;
};
