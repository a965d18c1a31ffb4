import type {Direction, Trip} from '../model';

/** A journey between two stage orders, as the route numbers them. */
export interface Ride {
  fromOrder: number;
  toOrder: number;
}

/** How many stages `toOrder` lies past `fromOrder`. Negative when behind. */
export const stagesAhead = (
  direction: Direction,
  fromOrder: number,
  toOrder: number,
): number =>
  direction === 'forward' ? toOrder - fromOrder : fromOrder - toOrder;

export const firstOrder = (direction: Direction, stageCount: number): number =>
  direction === 'forward' ? 1 : stageCount;

export const oppositeOf = (direction: Direction): Direction =>
  direction === 'forward' ? 'reverse' : 'forward';

/** The order `steps` further on (or back), or `null` past either end. */
export const stepOrder = (
  direction: Direction,
  stageCount: number,
  order: number,
  steps: number,
): number | null => {
  const next = direction === 'forward' ? order + steps : order - steps;
  return next >= 1 && next <= stageCount ? next : null;
};

/** A route's stages as the bus meets them. */
export const inTravelOrder = <Item>(
  direction: Direction,
  stages: readonly Item[],
): Item[] => (direction === 'forward' ? [...stages] : [...stages].reverse());

export const isLocked = (
  trip: Pick<Trip, 'direction' | 'lockedBelowOrder'>,
  order: number,
): boolean => stagesAhead(trip.direction, trip.lockedBelowOrder, order) < 0;

export const hasReached = (
  trip: Pick<Trip, 'direction' | 'currentStageOrder'>,
  order: number,
): boolean => stagesAhead(trip.direction, order, trip.currentStageOrder) >= 0;

export const isUnderWay = (
  trip: Pick<Trip, 'direction' | 'currentStageOrder'>,
  ride: Ride,
): boolean =>
  hasReached(trip, ride.fromOrder) && !hasReached(trip, ride.toOrder);

export const stageName = (
  stages: readonly {name: string}[],
  order: number,
): string => stages[order - 1]?.name ?? `#${order}`;
