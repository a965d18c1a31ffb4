import {cleanCell, filledWidth} from './cells';
import {checkText, readRows, toDelimited} from './delimited';
import {failJob, finishJob, startJob, toRoute} from './drafts';
import type {Job} from './drafts';
import {createCodeClaims, createIdClaims} from './identity';
import {layoutOf} from './layouts';
import {matchStops, mergeRoute} from './merge';
import type {ImportOptions, ImportResult, ImportedRoute, Table} from './types';

/** A file's name without its extension. */
export const titleOf = (fileName: string): string =>
  cleanCell(fileName.replace(/\.(csv|tsv|txt|xls[xm])$/i, '')) || 'Route';

interface Found {
  route: ImportedRoute;
  source: string;
}

/** The stop list of the same code, or else the only one with all of the chart's stops. */
const listFor = (chart: ImportedRoute, lists: Found[]): Found | undefined => {
  const open = lists.filter(({route}) => !route.brought.fares);
  const named = open.filter(({route}) => route.id === chart.id);
  if (named.length === 1 || chart.brought.code) {
    return named[0];
  }
  const holding = open.filter(({route}) =>
    matchStops(chart.stages, route.stages).every(Boolean),
  );
  return holding.length === 1 ? holding[0] : undefined;
};

/** Makes one route of a stop list on one sheet and its chart on another. */
const joinSheets = (found: Found[], {report}: Job): ImportedRoute[] => {
  const lists = found.filter(({route}) => route.brought.stops);
  const apart = found.filter(({route: chart, source}) => {
    const list = chart.brought.stops ? undefined : listFor(chart, lists);
    if (list) {
      const {route, problems} = mergeRoute(list.route, chart);
      const brought = {...list.route.brought, fares: chart.brought.fares};
      list.route = {...route, brought};
      problems.forEach(problem => report.add({...problem, source}));
    }
    return !list;
  });
  const claimId = createIdClaims();
  const claimCode = createCodeClaims();
  return apart.map(({route}) => ({
    ...route,
    id: claimId(route.id),
    code: claimCode(route.code),
  }));
};

export const readTables = (
  all: readonly Table[],
  job: Job,
): ImportedRoute[] => {
  const tables = all
    .map(table => ({
      ...table,
      rows: table.rows.filter(row => filledWidth(row.cells) > 0),
    }))
    .filter(table => table.rows.length > 0)
    .map(table => ({...table, layout: layoutOf(table, job.options.currency)}));
  if (tables.length === 0) {
    throw job.report.refusal('fileEmpty');
  }
  const hasSure = tables.some(({layout}) => layout && !layout.isGuess);
  const hasAny = tables.some(({layout}) => layout);
  const found = tables.flatMap(({source, rows, layout}, index) => {
    job.options.onProgress?.(0.5 + index / tables.length / 2);
    const report = job.report.within(source);
    if (!layout || (hasSure && layout.isGuess)) {
      (hasAny ? report.warn : report.error)(
        'layoutUnknown',
        {},
        rows[0]?.number,
      );
      return [];
    }
    return layout
      .read(report)
      .map(draft => ({route: toRoute(draft, {...job, report}), source}));
  });
  return joinSheets(found, job);
};

export const readText = (text: string, job: Job): ImportedRoute[] => {
  checkText(text, job.report);
  const delimited = toDelimited(text);
  const table = {
    source: job.options.name,
    title: titleOf(job.options.name),
    rows: readRows(delimited, job.report),
    splitAt: delimited.delimiter === '\t' ? null : delimited.delimiter,
  };
  return readTables([table], job);
};

/** Reads a stop list or a fare chart from CSV or pasted cells. Bad input never throws. */
export const importText = (
  text: string,
  options: ImportOptions,
): ImportResult => {
  const job = startJob(options);
  try {
    return finishJob(job, readText(text, job));
  } catch (error) {
    return failJob(job, error);
  }
};
