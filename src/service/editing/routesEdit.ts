import {LIMITS, packedRouteSchema} from '@farestub/core/model';
import type {PackedRoute, RouteGroup} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import type {Catalog} from '../catalog/catalog';
import {audit, isSame} from './edit';
import type {Edit} from './edit';
import {settingsEdit} from './settingsEdit';

export type RouteDraft = Omit<PackedRoute, 'updatedAt'>;

const CODES_NAMED = 10;

const nameOf = (routes: PackedRoute[]): string => {
  const named = routes
    .slice(0, CODES_NAMED)
    .map(({code, name}) => (routes.length === 1 ? `${code} ${name}` : code));
  const more = routes.length - named.length;
  return named.join(', ') + (more > 0 ? ` +${more}` : '');
};

export const routesEdit = async (
  catalog: Catalog,
  drafts: RouteDraft[],
  addedGroups: RouteGroup[],
  now: string,
): Promise<Edit> => {
  if (drafts.length > LIMITS.routes) {
    throw new Refusal('tooManyRoutes', `At most ${LIMITS.routes} routes`, {
      max: LIMITS.routes,
    });
  }
  const groups = new Map(
    [...catalog.edition().settings.groups, ...addedGroups].map(group => [
      group.id,
      group,
    ]),
  );
  const edit = await settingsEdit(catalog, {groups: [...groups.values()]}, now);
  const heldIds = new Set((await catalog.routes()).map(({id}) => id));

  const routes: PackedRoute[] = [];
  for (const draft of drafts) {
    const route = packedRouteSchema.parse({...draft, updatedAt: now});
    if (route.groupId !== null && !groups.has(route.groupId)) {
      throw new Refusal(
        'groupUnknown',
        `The group of route ${route.code} does not exist`,
        {code: route.code},
      );
    }
    const held = heldIds.has(route.id) ? await catalog.route(route.id) : null;
    if (!held || !isSame({...held, updatedAt: now}, route)) {
      routes.push(route);
    }
  }
  return {
    ...edit,
    routes,
    audits: edit.audits.concat(
      routes.length > 0 ? audit('route', 'saved', nameOf(routes)) : [],
    ),
  };
};
