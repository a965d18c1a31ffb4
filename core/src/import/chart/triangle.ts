import {isNoFare, looksLikeAmount} from '../amounts';
import {cellAt, filledCells, filledWidth, isNumber, isTotalRow} from '../cells';
import {TITLE_ROWS, skipRow} from '../columns';
import {checkName, checkStageCount} from '../drafts';
import type {Report} from '../report';
import type {Row} from '../types';
import {
  MOST_LABELS,
  SAMPLE,
  isName,
  isNonFareHeading,
  mostlyAmounts,
} from './grid';
import type {Grid} from './grid';

/** A chart with no header: each row names its stop on the diagonal. */
export interface Triangle {
  body: Row[];
  /** The column of the first name. */
  left: number;
  notes: Row[];
}

/** Whether `cell` is a no-fare marker or zero, as for a ride from a stop to itself. */
const isDiagonalPlaceholder = (cell: string): boolean =>
  isNoFare(cell) || /^0([.,]0+)?$/.test(cell);

/** Where each row is a name and then one more fare, moves the names to the diagonal. */
const withNamesOnDiagonal = (rows: Row[], left: number): Row[] => {
  const isStep = (row: Row, index: number): boolean =>
    filledWidth(row.cells) <= left + index + 2 &&
    isDiagonalPlaceholder(cellAt(row, left + index + 1)) &&
    isName(cellAt(row, left)) &&
    (index === 0 || looksLikeAmount(cellAt(row, left + index)));
  if (rows.length < 3 || !rows.slice(0, 3).every(isStep)) {
    return rows;
  }
  return rows.map((row, index) => {
    if (filledCells(row).length === 1) {
      return row;
    }
    const cells = row.cells.filter((_, column) => column !== left);
    const placeholderCount = isDiagonalPlaceholder(cells[left + index] ?? '')
      ? 1
      : 0;
    cells.splice(left + index, placeholderCount, cellAt(row, left));
    return {number: row.number, cells};
  });
};

/** The first stop's stage number or distance, in a column left of the chart. */
const ORIGIN_NUMBER = /^(1\.?|0([.,]0+)?)$/;

const triangleFrom = (sourceRows: Row[]): Triangle | null => {
  const left =
    sourceRows[0]?.cells.findIndex(
      cell => !isNoFare(cell) && !ORIGIN_NUMBER.test(cell),
    ) ?? -1;
  // A heading above the stage numbers or distances lies on the diagonal too.
  if (left < 0 || isNonFareHeading(cellAt(sourceRows[0], left))) {
    return null;
  }
  const rows = withNamesOnDiagonal(sourceRows, left);
  const isNamed = (row: Row, index: number): boolean =>
    isName(cellAt(row, left + index));
  const end = rows
    .map(
      (row, index) =>
        isNamed(row, index) ||
        (filledCells(row).length > 1 && !isTotalRow(row)),
    )
    .lastIndexOf(true);
  const body = rows.slice(0, end + 1);
  const sample = body.slice(0, SAMPLE);
  const fares = sample.map((row, index) =>
    row.cells
      .slice(left, left + SAMPLE)
      .filter((_, column) => column !== index),
  );
  const firstStopFares = fares.flatMap((cells, index) =>
    index === 0 ? cells : cells.slice(0, 1),
  );
  const isTriangle =
    body.length > 1 &&
    sample.filter(isNamed).length >= sample.length * 0.75 &&
    firstStopFares.some(looksLikeAmount) &&
    mostlyAmounts(fares.flat());
  return isTriangle ? {body, left, notes: rows.slice(end + 1)} : null;
};

/** "Km 5" may be a name, and "P15" a fare, so such cells count for less. */
const nameScore = ({body, left}: Triangle): number =>
  body
    .map((row, index) => cellAt(row, left + index))
    .filter(isName)
    .reduce((score, cell) => score + (looksLikeAmount(cell) ? 1 : 2), 0);

/** Starting at a title, the diagonal runs through fewer names than the true one does. */
export const findTriangle = (rows: readonly Row[]): Triangle | null => {
  let best: Triangle | null = null;
  let mostNames = -1;
  for (let start = 0; start < Math.min(TITLE_ROWS, rows.length); start++) {
    const found =
      triangleFrom(rows.slice(start, start + SAMPLE)) &&
      triangleFrom(rows.slice(start, start + MOST_LABELS));
    if (found && nameScore(found) > mostNames) {
      best = found;
      mostNames = nameScore(found);
    }
  }
  return best;
};

export const triangleGrid = (
  {body, left, notes}: Triangle,
  title: string,
  report: Report,
): Grid | null => {
  if (!checkStageCount(body.length, title, body[0]?.number, report.error)) {
    return null;
  }
  notes.forEach(row => skipRow(row, report));
  for (const row of body) {
    const value = row.cells.slice(left + body.length).find(isNumber);
    if (value) {
      report.error('fareWithoutStop', {value}, row.number);
    }
  }
  return {
    names: body.map((row, index) =>
      checkName(cellAt(row, left + index), row.number, report),
    ),
    rows: body.map((row, index) => ({row, order: index + 1})),
    columns: body.map((_, index) => ({column: left + index, order: index + 1})),
  };
};
