import {getDistance} from 'geolib';
import {fareByStages} from '../fares';
import {LIMITS} from '../model';
import type {FareMatrix, Route, Stop} from '../model';
import {Refusal} from '../refusal';
import type {Ride} from '../stages';
import {forEachPair} from './pairs';
import {copyFares} from './restage';

export type FillScope = 'all' | 'missing';

/** Money is in minor units. */
export interface DistanceFormula {
  baseFare: number;
  /** The distance that the base fare covers. */
  baseKm: number;
  /** For each kilometre past `baseKm`, and in proportion for part of one. */
  perKm: number;
  /** Fares round to the nearest multiple of this, half up. */
  step: number;
}

const fill = (
  fares: FareMatrix,
  scope: FillScope,
  priceOf: (ride: Ride) => number,
): FareMatrix => {
  const filled = copyFares(fares);
  forEachPair(fares.stageCount, (fromOrder, toOrder) => {
    if (scope === 'missing' && fares.fare(fromOrder, toOrder) !== null) {
      return;
    }
    const amount = priceOf({fromOrder, toOrder});
    if (amount > LIMITS.fare) {
      throw new Refusal(
        'fareTooLarge',
        'The fare from end to end is too large',
      );
    }
    filled.set(fromOrder, toOrder, amount);
    filled.set(toOrder, fromOrder, null);
  });
  return filled;
};

export const fillByStages = (
  fares: FareMatrix,
  formula: Pick<Route, 'baseFare' | 'perStageFare'>,
  scope: FillScope,
): FareMatrix => fill(fares, scope, ride => fareByStages(formula, ride));

type Place = Pick<Stop, 'name' | 'lat' | 'lng'>;

/** Metres from the first stage to each, in straight lines from stage to stage. */
export const metresAlong = (stops: readonly Place[]): number[] => {
  const points = stops.map(({name, lat, lng}) => {
    if (lat === null || lng === null) {
      throw new Refusal(
        'stageUnlocated',
        `${name} has no coordinates, so its distance is unknown`,
        {name},
      );
    }
    return {latitude: lat, longitude: lng};
  });
  let metres = 0;
  return points.map((point, index) => {
    metres += getDistance(points[index - 1] ?? point, point);
    return metres;
  });
};

/** Never less than the base fare, whatever the step. */
export const fareByDistance = (
  {baseFare, baseKm, perKm, step}: DistanceFormula,
  metres: number,
): number => {
  const beyond = metres - Math.round(baseKm * 1000);
  if (beyond <= 0) {
    return baseFare;
  }
  const unit = Math.max(1, step);
  const thousandths = baseFare * 1000 + perKm * beyond;
  return Math.max(baseFare, Math.round(thousandths / (unit * 1000)) * unit);
};

export const fillByDistance = (
  fares: FareMatrix,
  stops: readonly Place[],
  formula: DistanceFormula,
  scope: FillScope,
): FareMatrix => {
  const along = metresAlong(stops);
  return fill(fares, scope, ({fromOrder, toOrder}) =>
    fareByDistance(
      formula,
      (along[toOrder - 1] ?? 0) - (along[fromOrder - 1] ?? 0),
    ),
  );
};
