import type {
  RouteListQuery,
  RouteRow,
  SavedRoute,
} from '@farestub/core/api/network';
import type {Page} from '@farestub/core/api/paging';
import {LIMITS, hasFares} from '@farestub/core/model';
import type {PackedRoute, RouteGroup} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {searchKey} from '@farestub/core/text';
import {toInstant} from '@farestub/core/time';
import {and, eq, inArray, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {ownRow} from '../db/ownRow';
import {holdsEveryWord, offsetOf, searchTextOf} from '../db/paging';
import {found} from '../http/errors';
import type {ConfigEdit} from '../operators/configVersion';
import {assertAtMost, assertVersion, isSame} from './guards';
import {currentRoute, currentSettings, storedRoute} from './history';
import {assertRouteUnused} from './inUse';
import {routeVersions, routes} from './schema';

const ROUTES_A_STATEMENT = 100;

/** Splits work on many routes, so that only some are in memory at a time. */
export const inBatches = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({length: Math.ceil(items.length / ROUTES_A_STATEMENT)}, (_, n) =>
    items.slice(n * ROUTES_A_STATEMENT, (n + 1) * ROUTES_A_STATEMENT),
  );

export const isSameRoute = (one: PackedRoute, other: PackedRoute): boolean =>
  isSame({...one, updatedAt: ''}, {...other, updatedAt: ''});

const listedAs = (route: PackedRoute) => {
  const {stages, fares, ...details} = route;
  const {id, groupId, code, name} = route;
  return {
    id,
    groupId,
    code,
    name,
    summary: {...details, stageCount: stages.length, hasFares: hasFares(route)},
    searchText: searchTextOf(code, name),
    // Padded, so that route 2 comes before route 10.
    sortKey: searchKey(code).replace(/\d+/g, digits =>
      digits.padStart(10, '0'),
    ),
  };
};

export const readRoutes = (
  {tx, operatorId}: ConfigEdit,
  ids: string[],
): Promise<SavedRoute[]> =>
  tx
    .select({route: storedRoute, version: routes.version})
    .from(routes)
    .where(and(eq(routes.operatorId, operatorId), inArray(routes.id, ids)));

export const writeRoutes = async (
  {tx, operatorId, newVersion}: ConfigEdit,
  batch: PackedRoute[],
): Promise<number> => {
  const version = await newVersion();
  await tx
    .insert(routeVersions)
    .values(batch.map(route => ({operatorId, version, id: route.id, route})));
  await tx
    .insert(routes)
    .values(batch.map(route => ({operatorId, version, ...listedAs(route)})))
    .onConflictDoUpdate({
      target: [routes.operatorId, routes.id],
      set: {
        version,
        groupId: sql`excluded.group_id`,
        code: sql`excluded.code`,
        name: sql`excluded.name`,
        summary: sql`excluded.summary`,
        searchText: sql`excluded.search_text`,
        sortKey: sql`excluded.sort_key`,
      },
    });
  return version;
};

export const countRoutes = ({tx, operatorId}: ConfigEdit): Promise<number> =>
  tx.$count(routes, eq(routes.operatorId, operatorId));

export const assertGroupKnown = (
  {code, groupId}: PackedRoute,
  groups: RouteGroup[],
): void => {
  if (groupId !== null && !groups.some(group => group.id === groupId)) {
    throw new Refusal(
      'groupUnknown',
      `The group of route ${code} does not exist`,
    );
  }
};

export const listRoutes = async (
  db: Queryable,
  operatorId: string,
  query: RouteListQuery,
): Promise<Page<RouteRow>> => {
  const matches = and(
    eq(routes.operatorId, operatorId),
    query.groupId ? eq(routes.groupId, query.groupId) : undefined,
    query.fares === 'none'
      ? sql`not (${routes.summary} ->> 'hasFares')::boolean`
      : undefined,
    holdsEveryWord(routes.searchText, query.search),
  );
  const rows = await db
    .select({summary: routes.summary})
    .from(routes)
    .where(matches)
    .orderBy(routes.sortKey, routes.name, routes.id)
    .limit(query.pageSize)
    .offset(offsetOf(query));
  return {
    items: rows.map(row => row.summary),
    total: await db.$count(routes, matches),
  };
};

export const saveRoute = async (
  edit: ConfigEdit,
  given: {route: PackedRoute; version: number | null},
  nowMs: number,
): Promise<SavedRoute> => {
  const {tx, operatorId} = edit;
  const route = {...given.route, updatedAt: toInstant(nowMs)};
  const stored = await currentRoute(tx, operatorId, route.id);
  if (stored && isSameRoute(stored.route, route)) {
    return stored;
  }
  assertVersion('this route', given.version, stored?.version);
  const {settings} = await currentSettings(tx, operatorId);
  assertGroupKnown(route, settings.groups);
  if (!stored) {
    assertAtMost(LIMITS.routes, (await countRoutes(edit)) + 1, 'routes');
  }
  return {route, version: await writeRoutes(edit, [route])};
};

export const deleteRoute = async (
  edit: ConfigEdit,
  id: string,
  nowMs: number,
): Promise<void> => {
  const {tx, operatorId, newVersion} = edit;
  found(
    await tx
      .delete(routes)
      .where(ownRow(routes, operatorId, id))
      .returning(),
    'route',
  );
  await assertRouteUnused(edit, id, nowMs);
  await tx
    .insert(routeVersions)
    .values({operatorId, id, version: await newVersion(), route: null});
};
