import type {FareRule, Route, Settings} from '../model';
import {wholeUnit} from '../money';
import type {Ride} from '../stages';

export const PAID_TYPES = ['adult', 'child', 'concession', 'luggage'] as const;
export type PaidType = (typeof PAID_TYPES)[number];

export type Pricing = Pick<Settings, 'currency' | 'roundingStep' | 'rules'>;
export type RouteFares = Pick<
  Route,
  'fareMode' | 'baseFare' | 'perStageFare' | 'fares'
>;

/** All that prices a ticket. A trip keeps the one that it started with. */
export interface Tariff extends Pricing {
  route: RouteFares;
}

export const fareByStages = (
  {baseFare, perStageFare}: Pick<Route, 'baseFare' | 'perStageFare'>,
  {fromOrder, toOrder}: Ride,
): number => baseFare + perStageFare * (Math.abs(toOrder - fromOrder) - 1);

/** `null` is "Fare not set", as for a ride that the route does not have. */
export const adultFare = (route: RouteFares, ride: Ride): number | null => {
  const {fromOrder, toOrder} = ride;
  if (
    fromOrder === toOrder ||
    Math.min(fromOrder, toOrder) < 1 ||
    Math.max(fromOrder, toOrder) > route.fares.stageCount
  ) {
    return null;
  }
  return route.fareMode === 'matrix'
    ? route.fares.fare(fromOrder, toOrder)
    : fareByStages(route, ride);
};

// Percentages are worked in hundredths of a minor unit, so that all is integer.
const roundDown = (hundredths: number, step: number): number =>
  (hundredths - (hundredths % (step * 100))) / 100;

const roundHalfUp = (hundredths: number, step: number): number =>
  roundDown(hundredths + step * 50, step);

const ruleHundredths = (adult: number, rule: FareRule): number =>
  rule.value * (rule.valueKind === 'percent' ? adult : 100);

/**
 * The fare for one passenger or item. Without its rule a child pays the adult
 * fare, and concession and luggage tickets have no price (`null`).
 */
export const unitFare = (
  pricing: Pricing,
  type: PaidType,
  adult: number,
): number | null => {
  const rule = pricing.rules.find(candidate => candidate.type === type);
  if (!rule) {
    return type === 'adult' || type === 'child' ? adult : null;
  }
  const share = ruleHundredths(adult, rule);
  if (type === 'luggage') {
    // The default step of one whole unit would round 25% of 1.50 to 0.
    return rule.valueKind === 'flat'
      ? rule.value
      : roundHalfUp(share, pricing.roundingStep ?? 1);
  }
  const step = pricing.roundingStep ?? wholeUnit(pricing.currency);
  const discounted = Math.max(0, adult * 100 - share);
  if (type !== 'concession') {
    return Math.min(adult, roundHalfUp(discounted, step));
  }
  // A concession rounds down, so that a discount set by law is never short.
  const concessionFare = roundDown(discounted, step);
  // The default step would make every fare below one whole unit free.
  return concessionFare === 0 && pricing.roundingStep === null
    ? roundDown(discounted, 1)
    : concessionFare;
};

/** The ticket types that have a price. */
export const offeredTypes = (pricing: Pricing): PaidType[] =>
  PAID_TYPES.filter(type => unitFare(pricing, type, 0) !== null);

/** The fare for one of `type` on a ride, or `null` when it is not set. */
export const rideFare = (
  tariff: Tariff,
  type: PaidType,
  ride: Ride,
): number | null => {
  const adult = adultFare(tariff.route, ride);
  return adult === null ? null : unitFare(tariff, type, adult);
};
