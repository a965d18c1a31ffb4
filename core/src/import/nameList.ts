import {filledCells, filledWidth, isNumber} from './cells';
import {TITLE_ROWS, columnNamed, skipRow} from './columns';
import {checkName, checkStageCount} from './drafts';
import type {Draft} from './drafts';
import type {Report} from './report';
import type {Row, Table} from './types';

/** Whether a heading is also what real stops are called. */
export const isPlaceWord = (cell: string): boolean =>
  /^(station|place|halt)\b(?! name)/i.test(cell);

const headingIndex = (rows: readonly Row[]): number =>
  rows
    .slice(0, TITLE_ROWS)
    .map(row => {
      const [only = '', other] = filledCells(row);
      return !other && columnNamed(only) === 'stop' && !isPlaceWord(only);
    })
    .lastIndexOf(true);

/** Whether a table is one column of names, some of which may hold commas. */
export const isNameList = ({rows, splitAt}: Table): boolean => {
  const body = rows.slice(headingIndex(rows) + 1);
  const split = body.map(filledCells).filter(cells => cells.length > 1);
  if (split.length > 0) {
    return splitAt !== null && !split.some(cells => cells.some(isNumber));
  }
  return (
    new Set(body.map(row => filledWidth(row.cells))).size === 1 &&
    body.filter(row => row.cells.some(isNumber)).length * 2 < body.length
  );
};

/** Titles are comments, or a first row that alone has an empty row after it. */
const titleCount = (rows: readonly Row[]): number => {
  const comments = rows.findIndex(row => !row.cells[0]?.startsWith('# '));
  const isSetApart =
    rows.length > 2 &&
    rows.slice(1).every((row, index) => {
      const followsGap = row.number - (rows[index]?.number ?? 0) > 1;
      return followsGap === (index === 0);
    });
  return Math.max(comments, isSetApart ? 1 : 0);
};

export const readNameList = (
  {rows, title, splitAt}: Table,
  report: Report,
): Draft[] => {
  const textOf = (row: Row): string => filledCells(row).join(`${splitAt} `);
  const heading = headingIndex(rows);
  const start = heading < 0 ? titleCount(rows) : heading + 1;
  const body = rows.slice(start);
  if (heading < 0) {
    rows.slice(0, start).forEach(row => skipRow(row, report));
    const doubtful = body.find(
      (row, index) =>
        filledCells(row).length > 1 ||
        (index === 0 && columnNamed(textOf(row))),
    );
    if (doubtful) {
      report.warn('readAsStop', {value: textOf(doubtful)}, doubtful.number);
    }
  }
  if (!checkStageCount(body.length, title, body[0]?.number, report.error)) {
    return [];
  }
  const stops = body.map(row => ({
    name: checkName(textOf(row), row.number, report),
  }));
  return [{title, stops, listsStops: true}];
};
