import type {ImportCounts} from '@farestub/core/api/network';
import {mergeRoute} from '@farestub/core/import';
import {LIMITS, hasFares} from '@farestub/core/model';
import type {PackedRoute, RouteGroup} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {searchKey} from '@farestub/core/text';
import {toInstant} from '@farestub/core/time';
import type {ConfigEdit} from '../operators/configVersion';
import {assertAtMost, staleVersion} from './guards';
import {currentSettings} from './history';
import {
  assertGroupKnown,
  countRoutes,
  inBatches,
  isSameRoute,
  readRoutes,
  writeRoutes,
} from './routeStore';
import {writeSettings} from './settings';

interface Import {
  dryRun: boolean;
  basedOn?: number;
  groups: RouteGroup[];
  routes: PackedRoute[];
}

const mergeGroups = (existing: RouteGroup[], incoming: RouteGroup[]) => {
  const groups = [...existing];
  const storedIds = new Map<string | null, string>();
  for (const group of incoming) {
    const match =
      groups.find(({id}) => id === group.id) ??
      groups.find(({name}) => searchKey(name) === searchKey(group.name));
    if (match) {
      storedIds.set(group.id, match.id);
    } else {
      groups.push(group);
    }
  }
  return {groups, storedIds};
};

const assertDistinct = (routes: PackedRoute[]): void => {
  const seen = new Set<string>();
  for (const {id, code} of routes) {
    if (seen.has(id)) {
      throw new Refusal('routeRepeated', `Route ${code} (${id}) comes twice`);
    }
    seen.add(id);
  }
};

export const importRoutes = async (
  edit: ConfigEdit,
  {dryRun, basedOn = Infinity, ...file}: Import,
  nowMs: number,
): Promise<ImportCounts> => {
  assertDistinct(file.routes);
  const {settings} = await currentSettings(edit.tx, edit.operatorId);
  const {groups, storedIds} = mergeGroups(settings.groups, file.groups);
  assertAtMost(LIMITS.groups, groups.length, 'groups');
  const groupsAdded = groups.length - settings.groups.length;
  if (groupsAdded > 0 && !dryRun) {
    await writeSettings(edit, {...settings, groups});
  }

  const before = await countRoutes(edit);
  const counts = {added: 0, changed: 0, unchanged: 0, losingFares: 0};
  for (const batch of inBatches(file.routes)) {
    const known = await readRoutes(
      edit,
      batch.map(route => route.id),
    );
    const toWrite: PackedRoute[] = [];
    for (const given of batch) {
      const incoming = {
        ...given,
        groupId: storedIds.get(given.groupId) ?? given.groupId,
        updatedAt: toInstant(nowMs),
      };
      assertGroupKnown(incoming, groups);
      const {route: stored, version = 0} =
        known.find(({route}) => route.id === given.id) ?? {};
      const route =
        stored && !isSameRoute(stored, incoming)
          ? mergeRoute(stored, incoming).route
          : incoming;
      if (stored && isSameRoute(stored, route)) {
        counts.unchanged++;
        continue;
      }
      if (version > basedOn) {
        throw staleVersion(`changed route ${route.code}`);
      }
      counts[stored ? 'changed' : 'added']++;
      if (stored && hasFares(stored) && !hasFares(route)) {
        counts.losingFares++;
      }
      toWrite.push(route);
    }
    if (toWrite.length > 0 && !dryRun) {
      await writeRoutes(edit, toWrite);
    }
  }
  assertAtMost(LIMITS.routes, before + counts.added, 'routes');
  return {...counts, groupsAdded};
};
