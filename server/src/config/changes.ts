import type {ConfigChanges, OperatorProfile} from '@farestub/core/model';
import {and, eq, gt, isNotNull, isNull, sql} from 'drizzle-orm';
import {bookingKeysOf} from '../bookings/keys';
import type {Queryable} from '../db/connect';
import {found} from '../http/errors';
import {currentSettings, storedRoute} from '../network/history';
import {passes, routeVersions, routes} from '../network/schema';
import {operators} from '../operators/schema';
import {walletAvailable} from '../payments/merchant';
import {staff} from '../people/schema';

const ROUTES_A_READ = 100;
const PASSES_A_READ = 2000;

type Operator = typeof operators.$inferSelect;

export interface Delta {
  operatorId: string;
  since: number;
}

const changed = (
  table: typeof routes | typeof routeVersions | typeof passes,
  {operatorId, since}: Delta,
) => and(eq(table.operatorId, operatorId), gt(table.version, since));

const removedIds = async (tx: Queryable, delta: Delta) => {
  if (delta.since === 0) {
    return {removedRouteIds: [], removedPassIds: []};
  }
  const goneRoutes = await tx
    .select({id: routeVersions.id})
    .from(routeVersions)
    .where(changed(routeVersions, delta))
    .except(
      tx.select({id: routes.id}).from(routes).where(changed(routes, delta)),
    );
  const gonePasses = await tx
    .select({id: passes.id})
    .from(passes)
    .where(and(changed(passes, delta), isNull(passes.pass)));
  return {
    removedRouteIds: goneRoutes.map(row => row.id),
    removedPassIds: gonePasses.map(row => row.id),
  };
};

const profileOf = async (
  db: Queryable,
  {id, code, name}: Operator,
): Promise<OperatorProfile> => ({
  id,
  code,
  name,
  walletAvailable: await walletAvailable(db, id),
  bookingKeys: await bookingKeysOf(db, id),
});

/** Tells a phone who its operator is, and leaves all else to be pulled. */
export const profileOnly = async (
  db: Queryable,
  operator: Operator,
): Promise<ConfigChanges> => ({
  since: 0,
  configVersion: 0,
  operator: await profileOf(db, operator),
  routes: [],
  removedRouteIds: [],
  passes: [],
  removedPassIds: [],
  staff: [],
});

const smallParts = async (
  tx: Queryable,
  {operatorId, since: held}: Delta,
): Promise<Omit<ConfigChanges, 'routes' | 'passes'>> => {
  const operator = found(
    await tx.select().from(operators).where(eq(operators.id, operatorId)),
    'operator',
  );
  const {id, configVersion, profileVersion} = operator;
  const since = held > configVersion ? 0 : held;
  const {settings, version} = await currentSettings(tx, id);
  return {
    since,
    configVersion,
    ...(profileVersion > since && {operator: await profileOf(tx, operator)}),
    ...(version > since && {settings}),
    ...(await removedIds(tx, {operatorId, since})),
    staff: await tx
      .select({
        id: staff.id,
        active: staff.active,
        credentialVersion: staff.credentialVersion,
      })
      .from(staff)
      .where(and(eq(staff.operatorId, id), gt(staff.standingVersion, since))),
  };
};

async function* jsonItems(
  readAfter: (id: string) => Promise<{id: string; json: string}[]>,
): AsyncGenerator<string> {
  for (let after = ''; ;) {
    const rows = await readAfter(after);
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    yield (after && ',') + rows.map(row => row.json).join(',');
    after = last.id;
  }
}

/**
 * A `ConfigChanges` as JSON text, a piece at a time. Routes and passes go out
 * as they are stored, unparsed. `tx` must hold one snapshot.
 */
export async function* changesAsJson(
  tx: Queryable,
  asked: Delta,
  opening = '',
): AsyncGenerator<string> {
  const head = await smallParts(tx, asked);
  const delta = {...asked, since: head.since};
  yield `${opening}${JSON.stringify(head).slice(0, -1)},"routes":[`;
  yield* jsonItems(after =>
    tx
      .select({id: routes.id, json: sql<string>`${storedRoute}::text`})
      .from(routes)
      .where(and(changed(routes, delta), gt(routes.id, after)))
      .orderBy(routes.id)
      .limit(ROUTES_A_READ),
  );
  yield '],"passes":[';
  yield* jsonItems(after =>
    tx
      .select({id: passes.id, json: sql<string>`${passes.pass}::text`})
      .from(passes)
      .where(
        and(
          changed(passes, delta),
          isNotNull(passes.pass),
          gt(passes.id, after),
        ),
      )
      .orderBy(passes.id)
      .limit(PASSES_A_READ),
  );
  yield ']}';
}
