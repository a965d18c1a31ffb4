import type {PackedRoute, RouteSummary} from '../model';
import {nameKey} from './cells';
import {entryOf, groupBy} from './collections';
import {familyOf, isFromFeed} from './identity';
import {matchChart} from './merge';
import type {ImportedRoute} from './types';

export type KnownRoute = Pick<RouteSummary, 'id' | 'code' | 'name'>;
export type LoadRoutes = (ids: string[]) => Promise<readonly PackedRoute[]>;

/** The share of stops or legs from which two routes count as one. */
const ALIKE = 0.5;

const legsOf = ({stages}: PackedRoute): Set<string> => {
  const keys = stages.map(({name}) => nameKey(name));
  return new Set(keys.slice(1).map((key, index) => `${keys[index]}\n${key}`));
};

/** Scores how surely `imported` is a new edition of `existing`. 0 is "it is not". */
const createScorer = (): ((
  imported: ImportedRoute,
  existing: PackedRoute,
) => number) => {
  const legs = new Map<PackedRoute, Set<string>>();
  return (imported, existing) => {
    const ours = entryOf(legs, imported, () => legsOf(imported));
    const theirs = entryOf(legs, existing, () => legsOf(existing));
    const sharedLegs =
      [...ours].filter(leg => theirs.has(leg)).length /
      Math.max(ours.size, theirs.size);
    const sameId = imported.id === existing.id;
    const sameCode = nameKey(imported.code) === nameKey(existing.code);
    const score =
      1 + sharedLegs + (Number(sameId) * 2 + Number(sameCode)) / 10_000;
    if (isFromFeed(imported.id)) {
      const isKin = familyOf(imported.id) === familyOf(existing.id);
      return sameId || sharedLegs >= ALIKE || (isKin && sharedLegs > 0)
        ? score
        : 0;
    }
    const {code, name} = imported.brought;
    if ((code && sameCode) || ((code || name) && sameId)) {
      return score + 1;
    }
    // Two files called stops.csv are one route only if their stops say so.
    const shared = matchChart(existing.stages, imported.stages).filter(
      Boolean,
    ).length;
    const fewest = Math.min(existing.stages.length, imported.stages.length);
    return !code && shared > fewest * ALIKE ? score : 0;
  };
};

/** Finds the route that each imported one updates. No route is updated twice. */
export const pairRoutes = async (
  routes: readonly ImportedRoute[],
  known: readonly KnownRoute[],
  loadRoutes: LoadRoutes,
): Promise<Map<ImportedRoute, PackedRoute>> => {
  const lookups = [
    ({id}: KnownRoute) => familyOf(id),
    ({code}: KnownRoute) => nameKey(code),
    ({name}: KnownRoute) => nameKey(name),
  ].map(keyOf => ({keyOf, index: groupBy(known, keyOf)}));
  const candidates = routes.flatMap(imported =>
    [
      ...new Set(
        lookups.flatMap(({keyOf, index}) => index.get(keyOf(imported)) ?? []),
      ),
    ].map(({id}) => ({imported, id})),
  );
  const ids = [...new Set(candidates.map(({id}) => id))];
  const loaded = ids.length > 0 ? await loadRoutes(ids) : [];
  const free = new Map(loaded.map(route => [route.id, route]));

  const scoreOf = createScorer();
  const ranked = candidates
    .map(({imported, id}) => {
      const existing = free.get(id);
      return {imported, id, score: existing ? scoreOf(imported, existing) : 0};
    })
    .filter(({score}) => score > 0)
    .sort((a, b) => b.score - a.score);
  const pairs = new Map<ImportedRoute, PackedRoute>();
  for (const {imported, id} of ranked) {
    const existing = free.get(id);
    if (existing && !pairs.has(imported)) {
      pairs.set(imported, existing);
      free.delete(id);
    }
  }
  return pairs;
};
