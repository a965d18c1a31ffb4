import {LIMITS, defaultSettings, summarizeRoute} from '@farestub/core/model';
import type {
  ConfigChanges,
  Currency,
  OperatorProfile,
  PackedRoute,
  Pass,
  RouteSummary,
  Settings,
} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {codeKey} from '@farestub/core/text';
import type {StoragePort} from '../ports';
import {assertFormat, readMany} from '../storage/keyValue';
import type {Key} from '../storage/keyValue';

const CATALOG_FORMAT = 1;
const PASS_BUCKETS = 64;

/**
 * One version of a configuration. Routes and passes are written first, under
 * keys with a new stamp; writing the edition then switches to them all at once.
 */
export interface Edition {
  format: number;
  /** The operator's id, or `standalone`. Each keeps its own configuration. */
  owner: string;
  configVersion: number;
  operator: OperatorProfile | null;
  settings: Settings;
  /** Edited on this phone since the server's version came. */
  locallyEdited: boolean;
  routeCount: number;
  routeIndexStamp: string;
  passCount: number;
  passStamps: Record<number, string>;
}

export interface IndexedRoute extends RouteSummary {
  stamp: string;
}

export type ListChanges = Partial<
  Pick<
    ConfigChanges,
    'routes' | 'removedRouteIds' | 'passes' | 'removedPassIds'
  >
>;

/** What to write before an edition, and what to free after it. */
export interface Staging {
  fields: Partial<Edition>;
  writes: [string, unknown][];
  garbage: string[];
}

export const catalogKeys = {
  edition: (owner: string): Key<Edition> => `catalog:${owner}`,
  routeIndex: (stamp: string): Key<IndexedRoute[]> => `routeIndex:${stamp}`,
  route: ({id, stamp}: Pick<IndexedRoute, 'id' | 'stamp'>): Key<PackedRoute> =>
    `route:${stamp}:${id}`,
  passes: (stamp: string, bucket: number | string): Key<Pass[]> =>
    `passes:${stamp}:${bucket}`,
};

export const passBucket = (number: string): number =>
  [...codeKey(number)].reduce(
    (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65_521,
    0,
  ) % PASS_BUCKETS;

export const readEdition = async (
  storage: StoragePort,
  operatorId: string | null,
  currency: Currency,
): Promise<Edition> => {
  const owner = operatorId ?? 'standalone';
  const [edition] = await readMany(storage, [catalogKeys.edition(owner)]);
  assertFormat(edition, CATALOG_FORMAT);
  return (
    edition ?? {
      format: CATALOG_FORMAT,
      owner,
      configVersion: 0,
      operator: null,
      settings: defaultSettings(currency),
      locallyEdited: false,
      routeCount: 0,
      routeIndexStamp: '',
      passCount: 0,
      passStamps: {},
    }
  );
};

export const readRouteIndex = async (
  storage: StoragePort,
  edition: Edition,
): Promise<IndexedRoute[]> =>
  (
    await readMany(storage, [catalogKeys.routeIndex(edition.routeIndexStamp)])
  )[0] ?? [];

export const readPasses = async (
  storage: StoragePort,
  edition: Edition,
): Promise<Pass[]> => {
  const wanted = Object.entries(edition.passStamps).map(([bucket, stamp]) =>
    catalogKeys.passes(stamp, bucket),
  );
  return (await readMany(storage, wanted)).flatMap(passes => passes ?? []);
};

export const stageRoutes = (
  edition: Edition,
  held: IndexedRoute[],
  changes: ListChanges,
  stamp: string,
): Staging => {
  const {routes = [], removedRouteIds = []} = changes;
  const index = new Map(held.map(route => [route.id, route]));
  removedRouteIds.forEach(id => index.delete(id));
  routes.forEach(route =>
    index.set(route.id, {...summarizeRoute(route), stamp}),
  );
  if (index.size > LIMITS.routes) {
    throw new Refusal('tooManyRoutes', `At most ${LIMITS.routes} routes`, {
      max: LIMITS.routes,
    });
  }
  return {
    fields: {routeCount: index.size, routeIndexStamp: stamp},
    writes: [
      ...routes.map((route): [string, unknown] => [
        catalogKeys.route({id: route.id, stamp}),
        route,
      ]),
      [catalogKeys.routeIndex(stamp), [...index.values()]],
    ],
    garbage: [
      catalogKeys.routeIndex(edition.routeIndexStamp),
      ...held
        .filter(route => index.get(route.id) !== route)
        .map(catalogKeys.route),
    ],
  };
};

export const stagePasses = (
  edition: Edition,
  held: Pass[],
  changes: ListChanges,
  stamp: string,
): Staging => {
  const {passes = [], removedPassIds = []} = changes;
  const all = new Map(held.map(pass => [pass.id, pass]));
  removedPassIds.forEach(id => all.delete(id));
  passes.forEach(pass => all.set(pass.id, pass));
  if (all.size > LIMITS.passes) {
    throw new Refusal('tooManyPasses', `At most ${LIMITS.passes} passes`, {
      max: LIMITS.passes,
    });
  }
  const touched = [
    ...passes,
    ...held.filter(pass => all.get(pass.id) !== pass),
  ];
  const buckets = new Map(
    touched.map((pass): [number, Pass[]] => [passBucket(pass.number), []]),
  );
  all.forEach(pass => buckets.get(passBucket(pass.number))?.push(pass));
  const passStamps = {...edition.passStamps};
  buckets.forEach((_, bucket) => (passStamps[bucket] = stamp));
  return {
    fields: {passCount: all.size, passStamps},
    writes: [...buckets].map(([bucket, inBucket]) => [
      catalogKeys.passes(stamp, bucket),
      inBucket,
    ]),
    garbage: [...buckets.keys()].map(bucket =>
      catalogKeys.passes(edition.passStamps[bucket] ?? '', bucket),
    ),
  };
};
