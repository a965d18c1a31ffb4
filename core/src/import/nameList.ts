import {filledCells, filledWidth, isNumber} from './cells';
import {TITLE_ROWS, columnNamed, skipRow} from './columns';
import {checkName, checkStageCount} from './drafts';
import type {Draft} from './drafts';
import type {Report} from './report';
import type {Row, Table} from './types';

// Headings that are also what real stops are called.
const PLACE_WORD = /^(station|place|halt)\b/i;

const textOf = (row: Row): string => filledCells(row).join(', ');

const headingIndex = (rows: readonly Row[]): number =>
  rows
    .slice(0, TITLE_ROWS)
    .map(row => {
      const [only = '', other] = filledCells(row);
      return !other && columnNamed(only) === 'stop' && !PLACE_WORD.test(only);
    })
    .lastIndexOf(true);

/** Whether a table is one column of names, some of which may hold commas. */
export const isNameList = ({rows, splitAtCommas}: Table): boolean => {
  const body = rows.slice(headingIndex(rows) + 1);
  const split = body.map(filledCells).filter(cells => cells.length > 1);
  if (split.length > 0) {
    return splitAtCommas && !split.some(cells => cells.some(isNumber));
  }
  return (
    new Set(body.map(row => filledWidth(row.cells))).size === 1 &&
    body.filter(row => isNumber(textOf(row))).length * 2 < body.length
  );
};

/** A first row is a title when it alone has an empty row after it. */
const hasTitle = (rows: readonly Row[]): boolean =>
  rows.length > 2 &&
  rows.slice(1).every((row, index) => {
    const followsGap = row.number - (rows[index]?.number ?? 0) > 1;
    return followsGap === (index === 0);
  });

export const readNameList = ({rows, title}: Table, report: Report): Draft[] => {
  const heading = headingIndex(rows);
  let body = rows.slice(heading + 1);
  if (heading < 0) {
    if (rows[0] && hasTitle(rows)) {
      skipRow(rows[0], report);
      body = rows.slice(1);
    }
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
