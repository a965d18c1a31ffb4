import {looksLikeAmount} from '../amounts';
import {cellAt, isNumber, isTotalRow, nameKey, visitKeys} from '../cells';
import {TITLE_ROWS, columnNamed, skipRow} from '../columns';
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

interface Label {
  name: string;
  column: number;
}

/** A chart with its stops along the top and down one side. */
export interface HeadedChart {
  head: Row;
  top: Label[];
  side: number;
  body: Row[];
}

const chartAt = (head: Row, body: Row[], side: number): HeadedChart | null => {
  if (looksLikeAmount(cellAt(head, side))) {
    return null;
  }
  const sideNames = body.slice(0, MOST_LABELS).map(row => cellAt(row, side));
  const sideKeys = new Set(sideNames.map(nameKey).filter(Boolean));
  const isOnSide = ({name}: Label): boolean => sideKeys.has(nameKey(name));
  let top = head.cells
    .slice(0, MOST_LABELS)
    .map((name, column) => ({name, column}))
    .filter(({name, column}) => name !== '' && column !== side)
    .filter(
      label =>
        isOnSide(label) ||
        !(columnNamed(label.name) || isNonFareHeading(label.name)),
    );
  const isNumbered =
    top.length > 1 && top.every(({name}, index) => name === `${index + 1}`);
  if (isNumbered && !sideNames.some(isNumber)) {
    top = top.map(({name, column}, index) => ({
      name: sideNames[index] ?? name,
      column,
    }));
  }
  const paired = top.filter(
    label => isOnSide(label) && (isNumbered || isName(label.name)),
  );
  const isOneFare =
    top.length === 1 && body.length === 1 && side === 0 && head.cells[0] === '';
  const cells = body
    .slice(0, SAMPLE)
    .flatMap(row =>
      top.slice(0, SAMPLE).map(({column}) => cellAt(row, column)),
    );
  return (isOneFare || paired.length * 2 >= top.length) && mostlyAmounts(cells)
    ? {head, top, side, body}
    : null;
};

export const findHeadedChart = (rows: readonly Row[]): HeadedChart | null => {
  for (const [index, head] of rows.slice(0, TITLE_ROWS).entries()) {
    const body = rows.slice(index + 1);
    // Names may follow a stage number and a distance, or stand at the right.
    for (const side of new Set([2, 1, 0, head.cells.length - 1])) {
      const chart = chartAt(head, body, side);
      if (chart) {
        return chart;
      }
    }
  }
  return null;
};

/** Keys for `names`, counting on from `other` where they are the same list, one stop later. */
const keysBeside = (names: string[], other: string[]): string[] => {
  const isOneLater =
    names.length === other.length &&
    names.length > 2 &&
    other
      .slice(1)
      .every((name, index) => nameKey(name) === nameKey(names[index] ?? ''));
  return isOneLater
    ? visitKeys([other[0] ?? '', ...names]).slice(1)
    : visitKeys(names);
};

interface Mention {
  name: string;
  key: string;
  row: number;
}

/**
 * The stops in the order of the side. A triangle may leave its first stop off one
 * edge and its last off the other. Any other name on one edge only is a slip.
 */
const joinEdges = (
  top: Mention[],
  side: Mention[],
  isSquare: boolean,
  report: Report,
): Mention[] => {
  const onlyIn = (edge: Mention[], other: Mention[]): Mention[] => {
    const keys = new Set(other.map(({key}) => key));
    return edge.filter(({key}) => !keys.has(key));
  };
  const topOnly = onlyIn(top, side);
  const unpaired = [...topOnly, ...onlyIn(side, top)];
  if (top.length === 1 && side.length === 1) {
    return [...side, ...topOnly];
  }
  const atStart = unpaired.filter(one => one === top[0] || one === side[0]);
  const atEnd = unpaired.filter(
    one => one === top[top.length - 1] || one === side[side.length - 1],
  );
  const isTrimmed =
    !isSquare &&
    atStart.length < 2 &&
    atEnd.length < 2 &&
    atStart.length + atEnd.length === unpaired.length;
  if (!isTrimmed || (unpaired.length === 1 && topOnly.length === 1)) {
    const complain = isTrimmed ? report.warn : report.error;
    unpaired.forEach(({name, row}) =>
      complain('chartNameUnpaired', {name}, row),
    );
  }
  return [
    ...topOnly.filter(one => one === top[0]),
    ...side,
    ...topOnly.filter(one => one !== top[0]),
  ];
};

export const headedGrid = (
  chart: HeadedChart,
  title: string,
  report: Report,
): Grid | null => {
  const {head, side} = chart;
  const topKeys = new Set(chart.top.map(({name}) => nameKey(name)));
  const body = chart.body.slice(0, MOST_LABELS).filter(row => {
    const isStop =
      topKeys.has(nameKey(cellAt(row, side))) ||
      (!isTotalRow(row) &&
        !isNonFareHeading(cellAt(row, side)) &&
        chart.top.some(({column}) => looksLikeAmount(cellAt(row, column))));
    if (!isStop) {
      skipRow(row, report);
    }
    return isStop;
  });
  const sideNames = body.map(row => cellAt(row, side));
  const sideKeys = new Set(sideNames.map(nameKey));
  const top = chart.top.filter(
    ({name, column}) =>
      sideKeys.has(nameKey(name)) ||
      body.some(row => looksLikeAmount(cellAt(row, column))),
  );
  const topNames = top.map(({name}) => name);

  const firstColumn = top[0]?.column ?? 0;
  for (const row of body) {
    const value = row.cells.find(
      (cell, column) =>
        column > firstColumn &&
        column !== side &&
        cellAt(head, column) === '' &&
        isNumber(cell),
    );
    if (value) {
      report.error('fareWithoutStop', {value}, row.number);
    }
  }

  const across = keysBeside(topNames, sideNames);
  const down = keysBeside(sideNames, topNames);
  const isSquare =
    body.length > 1 &&
    looksLikeAmount(cellAt(body[0], top[top.length - 1]?.column)) &&
    looksLikeAmount(cellAt(body[body.length - 1], firstColumn));
  const stops = joinEdges(
    across.map((key, index) => ({
      key,
      name: topNames[index] ?? '',
      row: head.number,
    })),
    body.map((row, index) => ({
      key: down[index] ?? '',
      name: cellAt(row, side),
      row: row.number,
    })),
    isSquare,
    report,
  );
  if (!checkStageCount(stops.length, title, head.number, report.error)) {
    return null;
  }
  const orderOf = (key?: string): number =>
    stops.findIndex(stop => stop.key === key) + 1;
  return {
    names: stops.map(({name, row}) => checkName(name, row, report)),
    rows: body.map((row, index) => ({row, order: orderOf(down[index])})),
    columns: top.map(({column}, index) => ({
      column,
      order: orderOf(across[index]),
    })),
  };
};
