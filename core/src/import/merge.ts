import {carryFares, fillByStages, forEachPair} from '../fareGrid';
import {unpackRoute} from '../model';
import type {FareMatrix, PackedRoute, Stop} from '../model';
import {searchKey} from '../text';
import {nameKey, visitKeys} from './cells';
import {createReport} from './report';
import type {Brought, ImportedRoute, Problem} from './types';

type Orders = (number | null)[];

const looseKey = (name: string): string => searchKey(nameKey(name));

/** For each of `stops`, its order in `among`. Accents count only where they decide. */
export const matchStops = (
  stops: readonly Stop[],
  among: readonly Stop[],
): Orders => {
  const orders: Orders = stops.map(() => null);
  const used = new Set<number>();
  for (const keyOf of [nameKey, looseKey]) {
    if (used.size === Math.min(stops.length, among.length)) {
      break;
    }
    const keysOf = (list: readonly Stop[]): string[] =>
      visitKeys(
        list.map(({name}) => name),
        keyOf,
      );
    const orderOf = new Map(
      keysOf(among).map((key, index) => [key, index + 1]),
    );
    keysOf(stops).forEach((key, index) => {
      const order = orderOf.get(key);
      if (order && orders[index] === null && !used.has(order)) {
        orders[index] = order;
        used.add(order);
      }
    });
  }
  return orders;
};

/** For each stage, its order on a chart, which names the stages or numbers them. */
export const matchChart = (
  stages: readonly Stop[],
  chart: readonly Stop[],
): Orders => {
  const byName = matchStops(stages, chart);
  return byName.some(Boolean)
    ? byName
    : matchStops(
        stages.map((stage, index) => ({...stage, name: `${index + 1}`})),
        chart,
      );
};

const namesLeftOut = (stops: readonly Stop[], orders: Orders): string[] =>
  stops.filter((_, index) => !orders.includes(index + 1)).map(({name}) => name);

const overlay = (fares: FareMatrix, newer: FareMatrix): FareMatrix => {
  forEachPair(fares.stageCount, (from, to) => {
    const outward = newer.fare(from, to);
    const back = newer.fare(to, from);
    if (outward !== null) {
      fares.set(from, to, outward);
      fares.set(to, from, back === outward ? null : back);
    }
  });
  return fares;
};

/** A route that comes without a file is taken whole, but for fares that it lacks. */
const broughtBy = (route: ImportedRoute | PackedRoute): Brought =>
  'brought' in route
    ? route.brought
    : {
        stops: true,
        fares: route.fares !== '',
        radius: true,
        code: true,
        name: true,
      };

/** Changes in `existing` what the file brought, and keeps all else. */
export const mergeRoute = (
  existing: PackedRoute,
  imported: ImportedRoute | PackedRoute,
): {route: PackedRoute; problems: Problem[]} => {
  const brought = broughtBy(imported);
  const {fareMode, baseFare, perStageFare} = imported;
  const report = createReport();
  const route = existing.code;
  let {stages} = existing;
  let {fares} = unpackRoute(existing);
  let newFares = unpackRoute(imported).fares;

  if (brought.stops) {
    const orders = matchStops(imported.stages, existing.stages);
    stages = imported.stages.map((stop, index) => {
      const former = existing.stages[(orders[index] ?? 0) - 1] ?? stop;
      const {lat, lng} = stop.lat === null ? former : stop;
      const {radiusM} = brought.radius ? stop : former;
      return {name: stop.name, lat, lng, radiusM};
    });
    fares = carryFares(fares, orders);
    namesLeftOut(existing.stages, orders).forEach(name =>
      report.warn('stopRemoved', {name, route}),
    );
  } else {
    const orders = matchChart(existing.stages, imported.stages);
    newFares = carryFares(newFares, orders);
    if (orders.filter(Boolean).length < 2) {
      report.error('chartUnmatched', {route});
    }
    namesLeftOut(imported.stages, orders).forEach(name =>
      report.warn('stopUnmatched', {name, route}),
    );
  }

  if (brought.fares) {
    // Rides that the file does not price keep the price that they had.
    const former =
      existing.fareMode === 'perStage'
        ? fillByStages(fares, existing, 'all')
        : fares;
    fares = overlay(former, newFares);
  }
  return {
    route: {
      ...existing,
      groupId: imported.groupId ?? existing.groupId,
      code: brought.code ? imported.code : existing.code,
      name: brought.name ? imported.name : existing.name,
      fareMode: brought.fares ? 'matrix' : existing.fareMode,
      ...(fareMode === 'perStage' && {fareMode, baseFare, perStageFare}),
      updatedAt: imported.updatedAt,
      stages,
      fares: fares.pack(),
    },
    problems: report.listProblems(),
  };
};
