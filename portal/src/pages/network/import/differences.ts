import {forEachPair} from '@farestub/core/fareGrid';
import {adultFare} from '@farestub/core/fares';
import {unpackRoute} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import isEqual from 'fast-deep-equal';

const namesOf = ({stages}: PackedRoute): string[] =>
  stages.map(({name}) => name);

/** Pairs of stages whose fare differs, either way. Both routes have the same stages. */
const countRepriced = (before: PackedRoute, after: PackedRoute): number => {
  const [was, is] = [unpackRoute(before), unpackRoute(after)];
  const differs = (fromOrder: number, toOrder: number): boolean =>
    adultFare(was, {fromOrder, toOrder}) !==
    adultFare(is, {fromOrder, toOrder});
  let count = 0;
  forEachPair(after.stages.length, (from, to) => {
    count += Number(differs(from, to) || differs(to, from));
  });
  return count;
};

/** What an import changes in a route, in a few words each. */
export const differencesOf = (
  before: PackedRoute,
  after: PackedRoute,
  count: (value: number, one: string) => string,
): string[] => {
  const sameStops = isEqual(namesOf(before), namesOf(after));
  const repriced = sameStops ? countRepriced(before, after) : 0;
  return [
    before.code !== after.code && 'code',
    before.name !== after.name && 'name',
    before.groupId !== after.groupId && 'group',
    !sameStops && (before.fares === after.fares ? 'stops' : 'stops and fares'),
    sameStops && !isEqual(before.stages, after.stages) && 'positions',
    repriced > 0 && count(repriced, 'fare'),
  ].filter(part => part !== false);
};
