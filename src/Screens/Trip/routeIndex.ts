import type {RouteGroup, RouteSummary} from '@farestub/core/model';
import {createSearch, sortNaturally} from '@farestub/core/text';

export interface FilledGroup extends RouteGroup {
  routes: RouteSummary[];
}

export interface RouteIndex {
  routes: RouteSummary[];
  /** Those that hold a route. */
  groups: FilledGroup[];
  /** By code, name or group. The route whose code was typed comes first. */
  search(query: string): RouteSummary[];
}

export const indexRoutes = (
  unsorted: readonly RouteSummary[],
  groups: readonly RouteGroup[],
): RouteIndex => {
  const routes = sortNaturally(unsorted, route => route.code);
  const filled = new Map<string | null, FilledGroup>(
    sortNaturally(groups, group => group.name).map(group => [
      group.id,
      {...group, routes: []},
    ]),
  );
  routes.forEach(route => filled.get(route.groupId)?.routes.push(route));
  const textOf = ({code, name, groupId}: RouteSummary): string =>
    `${code} ${name} ${filled.get(groupId)?.name ?? ''}`;
  let search: RouteIndex['search'] | undefined;
  return {
    routes,
    groups: [...filled.values()].filter(group => group.routes.length > 0),
    search(query) {
      const typedCode = query.trim().toUpperCase();
      const isTyped = ({code}: RouteSummary): boolean =>
        code.toUpperCase() === typedCode;
      const found = (search ??= createSearch(routes, textOf))(query);
      return [
        ...found.filter(isTyped),
        ...found.filter(route => !isTyped(route)),
      ];
    },
  };
};
