import {importIntoRoute, pasteFares} from '@farestub/core/import';
import type {Problem} from '@farestub/core/import';
import {unpackRoute} from '@farestub/core/model';
import type {Settings} from '@farestub/core/model';
import type {Ride} from '@farestub/core/stages';
import type {Chart} from './chart';
import {blankRoute} from './routeValues';

export type PasteSettings = Pick<Settings, 'currency' | 'defaultRadiusM'>;

/** Placeholder for the route code in import messages: an unsaved route has no code. */
const ROUTE_PLACEHOLDER = 'this route';

/** The importer quotes route codes, but the placeholder must read as plain words. */
const unquotePlaceholder = (message: string): string => {
  const quoted = `"${ROUTE_PLACEHOLDER}"`;
  return message.replace(
    quoted,
    message.startsWith(quoted) ? 'The chart' : ROUTE_PLACEHOLDER,
  );
};

export interface PastedTable {
  /** `null` when an error stands. */
  chart: Chart | null;
  hasFares: boolean;
  problems: Problem[];
}

/** What a stop list, or a fare chart that names its stops, makes of `chart`. */
export const pasteTable = (
  {stages, fares}: Chart,
  text: string,
  {currency, defaultRadiusM}: PasteSettings,
): PastedTable => {
  const draft = {
    ...blankRoute('draft'),
    code: ROUTE_PLACEHOLDER,
    stages,
    fares: fares.pack(),
    fareMode: 'matrix' as const,
  };
  const {route, hasFares, problems} = importIntoRoute(draft, text, {
    name: ROUTE_PLACEHOLDER,
    currency,
    now: draft.updatedAt,
    radiusM: defaultRadiusM,
  });
  return {
    chart: route && {stages: route.stages, fares: unpackRoute(route).fares},
    hasFares,
    problems: problems.map(problem => ({
      ...problem,
      source: null,
      message: unquotePlaceholder(problem.message),
    })),
  };
};

/** Pastes bare amounts at a cell. `null` when the cells are a chart that names its stops. */
export const pasteBlock = (
  chart: Chart,
  text: string,
  at: Ride,
  settings: PasteSettings,
): Chart | null => {
  try {
    return {
      ...chart,
      fares: pasteFares(chart.fares, text, at, settings.currency),
    };
  } catch (refusal) {
    const table = pasteTable(chart, text, settings);
    if (table.chart && table.hasFares) {
      return null;
    }
    throw refusal;
  }
};
