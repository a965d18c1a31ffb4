import type {Currency} from '../model';
import {filledCells, filledWidth} from './cells';
import {readGrid, withoutEmptyColumns} from './chart/grid';
import type {Grid} from './chart/grid';
import {findHeadedChart, headedGrid} from './chart/headed';
import {findTriangle, triangleGrid} from './chart/triangle';
import {knownColumns, possibleHeaders} from './columns';
import type {Header} from './columns';
import type {Draft} from './drafts';
import {missingPairColumns, readFarePairs} from './farePairs';
import {isNameList, isPlaceWord, readNameList} from './nameList';
import type {Report} from './report';
import {readStopList} from './stopList';
import type {Row, Table} from './types';

export interface Layout {
  /** Any column of text passes for a list of names, a sheet of notes too. */
  isGuess: boolean;
  read: (report: Report) => Draft[];
}

/** True for a triangular chart under a header row such as "No, Km, Stop". */
const hasCellsBeyondHeader = (table: Table, header: Header): boolean =>
  table.rows.some(
    row => filledWidth(row.cells) > filledWidth(header.row.cells),
  );

/** Whether `row` precedes a header with lat and lng, and so is a title such as "From, Plaza, To, Pier". */
const isAboveCoordinateHeader = (row: Row, headers: Header[]): boolean =>
  headers.some(
    header =>
      header.columns.lat !== undefined &&
      header.columns.lng !== undefined &&
      header.row.number > row.number,
  );

/** Tells what a table holds, trying the layouts with the surest signs first. */
export const layoutOf = (table: Table, currency: Currency): Layout | null => {
  const sure = (read: Layout['read']): Layout => ({isGuess: false, read});
  const pairs = (header: Header): Layout =>
    sure(report => readFarePairs(table, header, currency, report));
  const list = (header: Header): Layout =>
    sure(report => readStopList(table, header, report));
  const chart = (gridOf: (report: Report) => Grid | null): Layout =>
    sure(report => {
      const grid = gridOf(report);
      return grid ? [readGrid(grid, table.title, currency, report)] : [];
    });

  const headers = possibleHeaders(table);
  const pairsLacking = (count: number): Header | undefined =>
    headers.find(header => missingPairColumns(header).length === count);
  const wholePairs = pairsLacking(0);
  if (wholePairs) {
    return pairs(wholePairs);
  }
  const rows = withoutEmptyColumns(table.rows);
  const headed = findHeadedChart(rows);
  if (headed && !isAboveCoordinateHeader(headed.head, headers)) {
    return chart(report => headedGrid(headed, table.title, report));
  }
  const stopHeaders = headers.filter(({columns}) => columns.stop !== undefined);
  const stops = stopHeaders.find(({row}) => filledCells(row).length > 1);
  const triangle = findTriangle(rows);
  if (
    stops &&
    knownColumns(stops) > 1 &&
    !(triangle && hasCellsBeyondHeader(table, stops))
  ) {
    return list(stops);
  }
  const partPairs = pairsLacking(1);
  if (partPairs) {
    return pairs(partPairs);
  }
  if (triangle) {
    return chart(report => triangleGrid(triangle, table.title, report));
  }
  // A row with one known word may be a stop: "Station, North".
  const isNames = isNameList(table);
  if (stops && !(isNames && stops.row.cells.some(isPlaceWord))) {
    return list(stops);
  }
  const [best] = headers;
  if (best && knownColumns(best) > 1) {
    return {
      isGuess: true,
      read: report => {
        report.error('columnMissing', {column: 'Stop'}, best.row.number);
        return [];
      },
    };
  }
  return isNames
    ? {
        isGuess: stopHeaders.length === 0,
        read: report => readNameList(table, report),
      }
    : null;
};
