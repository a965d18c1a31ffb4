import {FareMatrix, LIMITS} from '../../model';
import type {Currency} from '../../model';
import {createFareReader, isNoFare, looksLikeAmount} from '../amounts';
import {cellAt, isNumber, nameKey} from '../cells';
import {columnNamed} from '../columns';
import {foldMirrors} from '../drafts';
import type {Draft} from '../drafts';
import type {Report} from '../report';
import type {Row} from '../types';

/** A chart's stops, and the order of the stop that each row and column is for. */
export interface Grid {
  names: string[];
  rows: {row: Row; order: number}[];
  columns: {column: number; order: number}[];
}

/** How many rows and columns are enough to tell a chart by. */
export const SAMPLE = 12;

/** Enough to see that a chart has too many stops, without reading them all. */
export const MOST_LABELS = LIMITS.stagesPerRoute * 2;

export const isName = (cell: string): boolean =>
  !isNoFare(cell) && !isNumber(cell);

const NON_FARE_HEADING =
  /^(stage|kms?|dist|distance|miles|total|notes?|remarks?|comments?)(( in)? kms?)?$/;

/** Whether `cell` labels a chart's stage numbers, distances, totals or notes. */
export const isNonFareHeading = (cell: string): boolean =>
  columnNamed(cell) === 'order' || NON_FARE_HEADING.test(nameKey(cell));

/** Whether there are amounts among the cells, and more of them than of words. */
export const mostlyAmounts = (cells: readonly string[]): boolean => {
  const filled = cells.filter(cell => !isNoFare(cell));
  return filled.filter(looksLikeAmount).length * 2 > filled.length;
};

export const withoutEmptyColumns = (rows: readonly Row[]): Row[] => {
  const used = new Set<number>();
  for (const {cells} of rows) {
    cells.forEach((cell, column) => cell !== '' && used.add(column));
  }
  return rows.map(({number, cells}) => ({
    number,
    cells: cells.filter((_, column) => used.has(column)),
  }));
};

/** A row is where the ride starts, and a column where it ends. */
export const readGrid = (
  {names, rows, columns}: Grid,
  title: string,
  currency: Currency,
  report: Report,
): Draft => {
  const rides = rows.flatMap(({row, order: from}) =>
    columns
      .filter(({order}) => order !== from)
      .map(({column, order: to}) => ({
        from,
        to,
        row,
        cell: cellAt(row, column),
      })),
  );
  const readFare = createFareReader(
    rides.map(({cell}) => cell),
    currency,
    report,
  );
  const fares = new FareMatrix(names.length);
  for (const {from, to, row, cell} of rides) {
    fares.set(from, to, readFare(cell, row.number));
  }
  return {
    title,
    stops: names.map(name => ({name})),
    listsStops: false,
    fares: foldMirrors(fares),
  };
};
