import {LIMITS, hasFares} from '../model';
import type {PackedRoute, RouteGroup} from '../model';
import {nameKey} from './cells';
import {
  createCodeClaims,
  createIdClaims,
  familyOf,
  isFromFeed,
} from './identity';
import {mergeRoute} from './merge';
import {pairRoutes} from './pairing';
import type {KnownRoute, LoadRoutes} from './pairing';
import {createReport, isBlocked} from './report';
import type {Report} from './report';
import type {ImportResult, ImportedRoute, Problem} from './types';

/** The routes and groups that an import goes into. */
export interface Network {
  routes: readonly KnownRoute[];
  groups: readonly RouteGroup[];
  /** Called at most once, for the routes that the file may update. */
  loadRoutes: LoadRoutes;
  /** The route that the user chose to update, whatever the file calls it. */
  intoRouteId?: string;
}

export interface RouteChange {
  action: 'add' | 'update' | 'unchanged';
  route: PackedRoute;
}

export interface ImportPlan {
  /** One for each route of the file. Empty when a problem blocks the import. */
  changes: RouteChange[];
  /** Only the groups that the network does not have yet. */
  newGroups: RouteGroup[];
  /** The file's problems and the plan's own. */
  problems: Problem[];
}

const contentOf = (route: PackedRoute): string =>
  JSON.stringify([
    route.groupId,
    route.code,
    route.name,
    route.fareMode,
    route.baseFare,
    route.perStageFare,
    route.fares,
    route.stages.map(({name, lat, lng, radiusM}) => [name, lat, lng, radiusM]),
  ]);

const findTargets = async (
  routes: ImportedRoute[],
  {routes: known, loadRoutes, intoRouteId}: Network,
  report: Report,
): Promise<Map<ImportedRoute, PackedRoute>> => {
  if (intoRouteId === undefined) {
    return pairRoutes(routes, known, loadRoutes);
  }
  if (routes.length > 1) {
    report.error('oneRouteExpected', {total: routes.length});
  }
  const [target] = await loadRoutes([intoRouteId]);
  return new Map(routes[0] && target ? [[routes[0], target]] : []);
};

/** Works out what importing would change, for the preview and then for saving. */
export const planImport = async (
  result: ImportResult,
  network: Network,
): Promise<ImportPlan> => {
  const report = createReport();
  const groupIds = new Map<string | null, string | undefined>(
    result.groups.map(({id, name}) => [
      id,
      network.groups.find(
        group => group.id === id || nameKey(group.name) === nameKey(name),
      )?.id,
    ]),
  );
  const newGroups = result.groups.filter(({id}) => !groupIds.get(id));
  const routes = result.routes.map(route => ({
    ...route,
    groupId: groupIds.get(route.groupId) ?? route.groupId,
  }));

  const targets = await findTargets(routes, network, report);
  const targetIds = new Set([...targets.values()].map(({id}) => id));
  const untouched = network.routes.filter(({id}) => !targetIds.has(id));
  const merged = routes.map(imported => {
    const existing = targets.get(imported);
    const {brought, ...added} = imported;
    const {route, problems} = existing
      ? mergeRoute(existing, imported)
      : {route: added, problems: []};
    problems.forEach(report.add);
    return {route, existing, keepsCode: route.code === existing?.code};
  });

  const claimId = createIdClaims(network.routes.map(({id}) => id));
  const claimCode = createCodeClaims([
    ...untouched.map(({code}) => code),
    ...merged.filter(({keepsCode}) => keepsCode).map(({route}) => route.code),
  ]);
  const changes = merged.map(
    ({route: wanted, existing, keepsCode}): RouteChange => {
      const route = keepsCode
        ? wanted
        : {...wanted, code: claimCode(wanted.code)};
      if (!existing) {
        return {action: 'add', route: {...route, id: claimId(route.id)}};
      }
      return contentOf(route) === contentOf(existing)
        ? {action: 'unchanged', route: existing}
        : {action: 'update', route};
    },
  );

  if (untouched.length + changes.length > LIMITS.routes) {
    report.error('tooManyRoutes', {limit: LIMITS.routes});
  }
  if (network.groups.length + newGroups.length > LIMITS.groups) {
    report.error('tooManyGroups', {limit: LIMITS.groups});
  }
  const families = new Set(routes.map(({id}) => familyOf(id)));
  untouched
    .filter(({id}) => isFromFeed(id) && families.has(familyOf(id)))
    .forEach(({code}) => report.warn('routeNotInFeed', {route: code}));
  const unpriced = changes.filter(({route}) => !hasFares(route));
  if (unpriced.length > 0) {
    report.warn('routesUnpriced', {total: unpriced.length});
  }

  // A route that exists keeps its own order of stops, so none was guessed.
  const adds = changes.some(({action}) => action === 'add');
  const problems = [
    ...report.listProblems(),
    ...result.problems.filter(({code}) => adds || code !== 'orderGuessed'),
  ];
  return isBlocked({problems})
    ? {changes: [], newGroups: [], problems}
    : {changes, newGroups, problems};
};
