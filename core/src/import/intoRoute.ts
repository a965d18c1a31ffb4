import type {PackedRoute} from '../model';
import {mergeRoute} from './merge';
import {createReport, isBlocked} from './report';
import {importText} from './tables';
import type {ImportOptions, Problem} from './types';

export interface RouteImport {
  /** `null` when a problem blocks the import. */
  route: PackedRoute | null;
  hasFares: boolean;
  problems: Problem[];
}

/** Imports cells into one route that is being edited, and may have no stages yet. */
export const importIntoRoute = (
  existing: PackedRoute,
  text: string,
  options: ImportOptions,
): RouteImport => {
  const {routes, hasFares, problems: own} = importText(text, options);
  const report = createReport();
  if (routes.length > 1) {
    report.error('oneRouteExpected', {total: routes.length});
  }
  const [imported] = routes;
  const isEmpty = existing.stages.length === 0;
  const merged =
    imported && routes.length === 1
      ? mergeRoute(existing, {
          ...imported,
          brought: {
            ...imported.brought,
            stops: imported.brought.stops || isEmpty,
          },
        })
      : {route: null, problems: []};
  const problems = [
    ...report.listProblems(),
    ...merged.problems,
    ...own.filter(({code}) => isEmpty || code !== 'orderGuessed'),
  ];
  return {
    route: isBlocked({problems}) ? null : merged.route,
    hasFares,
    problems,
  };
};
