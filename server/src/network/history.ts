import type {PackedRoute, Settings} from '@farestub/core/model';
import {and, desc, eq, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {found} from '../http/errors';
import {operators} from '../operators/schema';
import {routeVersions, routes, settingsVersions} from './schema';

export interface SoldUnder {
  routeId: string;
  configVersion: number;
}

export interface Tariff {
  route: PackedRoute;
  settings: Settings;
}

/**
 * Route and settings as they stood at each version, in the order asked, by one
 * statement. `null` where the route did not exist then, or the version does not
 * yet. Any other answer holds for good, so it can be cached.
 */
export const tariffsAt = async (
  db: Queryable,
  operatorId: string,
  wanted: readonly SoldUnder[],
): Promise<(Tariff | null)[]> => {
  const {rows} = await db.execute<{
    route: PackedRoute | null;
    settings: Settings | null;
  }>(sql`
    select
      (select route from ${routeVersions}
        where operator_id = o.id and id = w.route_id and version <= w.at
        order by version desc limit 1),
      (select settings from ${settingsVersions}
        where operator_id = o.id and version <= w.at and w.at <= o.config_version
        order by version desc limit 1)
    from ${operators} o, unnest(
      ${sql.param(wanted.map(each => each.routeId))}::text[],
      ${sql.param(wanted.map(each => each.configVersion))}::int[]
    ) with ordinality as w(route_id, at, position)
    where o.id = ${operatorId}
    order by w.position`);
  return rows.map(
    ({route, settings}) => route && settings && {route, settings},
  );
};

export const currentSettings = async (
  db: Queryable,
  operatorId: string,
): Promise<{settings: Settings; version: number}> =>
  found(
    await db
      .select({
        settings: settingsVersions.settings,
        version: settingsVersions.version,
      })
      .from(settingsVersions)
      .where(eq(settingsVersions.operatorId, operatorId))
      .orderBy(desc(settingsVersions.version))
      .limit(1),
    'operator',
  );

export const currentRoute = async (
  db: Queryable,
  operatorId: string,
  id: string,
): Promise<{route: PackedRoute; version: number} | null> => {
  const [latest] = await db
    .select()
    .from(routeVersions)
    .where(
      and(eq(routeVersions.operatorId, operatorId), eq(routeVersions.id, id)),
    )
    .orderBy(desc(routeVersions.version))
    .limit(1);
  return latest?.route ? {route: latest.route, version: latest.version} : null;
};

/** The whole route, as a column of a select from `routes`. */
export const storedRoute = sql<PackedRoute>`(
  select v.route from ${routeVersions} v
  where (v.operator_id, v.id, v.version)
    = (${routes}.operator_id, ${routes}.id, ${routes}.version))`;
