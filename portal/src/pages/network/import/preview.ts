import {filled} from '@farestub/core/fareGrid';
import type {Fill} from '@farestub/core/fareGrid';
import {importText, planImport} from '@farestub/core/import';
import type {ImportPlan, RouteChange} from '@farestub/core/import';
import {importFile} from '@farestub/core/importFiles';
import {FareMatrix, hasFares} from '@farestub/core/model';
import type {PackedRoute, Settings} from '@farestub/core/model';
import {isRefusal} from '@farestub/core/refusal';

export interface Source {
  /** The file's name, or the route name that goes with pasted cells. */
  name: string;
  content: File | string;
}

export interface PreviewJob {
  source: Source;
  settings: Settings;
  routes: PackedRoute[];
  intoRouteId: string | undefined;
  /** Prices the routes that would be left without fares. */
  pricing: Fill | undefined;
}

export interface Preview extends ImportPlan {
  /** How many routes the source holds, even when the plan is blocked. */
  routeCount: number;
}

/** The share of the work that reading is. */
const READING = 0.9;

const priced = (route: PackedRoute, fill: Fill): PackedRoute => {
  if (fill.by === 'stage') {
    const {baseFare, perStageFare} = fill;
    return {...route, fareMode: 'perStage', baseFare, perStageFare};
  }
  try {
    const blank = new FareMatrix(route.stages.length);
    return {...route, fares: filled(blank, route.stages, fill).pack()};
  } catch (error) {
    if (isRefusal(error, 'stageUnlocated')) {
      return route;
    }
    throw error;
  }
};

const withPricing = (change: RouteChange, fill?: Fill): RouteChange => {
  const route =
    fill && !hasFares(change.route) ? priced(change.route, fill) : change.route;
  return route === change.route
    ? change
    : {action: change.action === 'add' ? 'add' : 'update', route};
};

export const makePreview = async (
  {source: {name, content}, settings, routes, intoRouteId, pricing}: PreviewJob,
  onProgress: (fraction: number) => void,
): Promise<Preview> => {
  const options = {
    name,
    currency: settings.currency,
    radiusM: settings.defaultRadiusM,
    now: new Date().toISOString(),
    onProgress: (fraction: number) => onProgress(fraction * READING),
  };
  const result =
    typeof content === 'string'
      ? importText(content, options)
      : await importFile(content, options);
  const byId = new Map(routes.map(route => [route.id, route]));
  const plan = await planImport(result, {
    routes,
    groups: settings.groups,
    intoRouteId,
    loadRoutes: async ids => ids.flatMap(id => byId.get(id) ?? []),
  });
  return {
    ...plan,
    changes: plan.changes.map(change => withPricing(change, pricing)),
    // The preview counts these itself, after the pricing.
    problems: plan.problems.filter(({code}) => code !== 'routesUnpriced'),
    routeCount: result.routes.length,
  };
};
