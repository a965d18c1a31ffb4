import {LIMITS} from '../model';
import type {RouteGroup} from '../model';
import {amountOf, isNoFare} from './amounts';
import {cellAt, isNumber, nameKey, shorten} from './cells';
import {checkHeader, columnNamed, rowsBelow, splitByRoute} from './columns';
import type {Header} from './columns';
import {readCoordinates} from './coordinates';
import {checkName, checkStageCount} from './drafts';
import type {Draft, DraftStop} from './drafts';
import {groupNamed} from './identity';
import type {Report} from './report';
import type {Row, Table} from './types';

/** "Stop" beside "Name" may hold ids, and "Name" the route's: the names say most. */
const nameColumn = (
  {row: head}: Header,
  rows: readonly Row[],
): number | undefined => {
  const textIn = (column: number): number =>
    [...new Set(rows.map(row => cellAt(row, column)))]
      .filter(cell => !isNumber(cell))
      .join('').length;
  const headed = (pattern: RegExp): number[] =>
    head.cells.flatMap((cell, column) =>
      columnNamed(cell) === 'stop' && pattern.test(cell) ? [column] : [],
    );
  return (
    headed(/.name|name./i)[0] ??
    headed(/stop|stage|name/i).sort((a, b) => textIn(b) - textIn(a))[0]
  );
};

/** A dash in a column that may be left empty is the same as nothing. */
const optionalCell = (row: Row, column?: number): string => {
  const cell = cellAt(row, column);
  return isNoFare(cell) ? '' : cell;
};

const coordinateCells = (
  row: Row,
  {columns}: Header,
): {lat: string; lng: string} => {
  if (columns.lat !== undefined) {
    return {
      lat: optionalCell(row, columns.lat),
      lng: optionalCell(row, columns.lng),
    };
  }
  const both = optionalCell(row, columns.coordinates);
  const [lat = both, lng = ''] =
    [';', ', ', ',', ' ']
      .map(mark => both.split(mark))
      .find(parts => parts.length === 2) ?? [];
  return {lat: lat.trim(), lng: lng.trim()};
};

const readRadius = (
  cell: string,
  row: number,
  report: Report,
): number | undefined => {
  if (cell === '') {
    return undefined;
  }
  const {radiusMinM: min, radiusMaxM: max} = LIMITS;
  const number = cell.replace(/ ?m$/i, '');
  const metres = /[a-z]$/i.test(number)
    ? null
    : amountOf(number, {decimals: 0});
  if (typeof metres === 'number' && metres >= min && metres <= max) {
    return metres;
  }
  report.error('radiusInvalid', {value: shorten(cell, 40), min, max}, row);
  return undefined;
};

const readStop = (row: Row, header: Header, report: Report): DraftStop => {
  const {stop, radius} = header.columns;
  const name = checkName(cellAt(row, stop), row.number, report);
  const cells = {name, ...coordinateCells(row, header)};
  return {
    name,
    ...readCoordinates(cells, row.number, report.error),
    radiusM: readRadius(optionalCell(row, radius), row.number, report),
  };
};

const inOrder = (
  rows: Row[],
  {row: head, columns}: Header,
  report: Report,
): Row[] => {
  if (rows.every(row => cellAt(row, columns.order) === '')) {
    return rows;
  }
  const rowOfOrder = new Map<number, number>();
  const orderOf = (row: Row): number => {
    const value = shorten(cellAt(row, columns.order), 40);
    const order = amountOf(value, {decimals: 2});
    if (value === '') {
      report.error(
        'cellEmpty',
        {column: cellAt(head, columns.order)},
        row.number,
      );
      return 0;
    }
    if (typeof order !== 'number') {
      report.error('orderInvalid', {value}, row.number);
      return 0;
    }
    const otherRow = rowOfOrder.get(order);
    if (otherRow !== undefined) {
      report.error('orderRepeated', {value, otherRow}, row.number);
    }
    rowOfOrder.set(order, row.number);
    return order;
  };
  return rows
    .map(row => ({row, order: orderOf(row)}))
    .sort((a, b) => a.order - b.order)
    .map(({row}) => row);
};

const groupOf = (
  rows: readonly Row[],
  {row: head, columns}: Header,
): RouteGroup | undefined => {
  const name = rows.map(row => optionalCell(row, columns.group)).find(Boolean);
  const isDepot = nameKey(cellAt(head, columns.group)) === 'depot';
  return name ? groupNamed(name, isDepot ? 'depot' : 'custom') : undefined;
};

/** Reads a table with a row for each stop, of one route or several. */
export const readStopList = (
  table: Table,
  found: Header,
  report: Report,
): Draft[] => {
  const {row: head, columns} = found;
  if ((columns.lat === undefined) !== (columns.lng === undefined)) {
    const column = columns.lat === undefined ? 'Latitude' : 'Longitude';
    report.error('columnMissing', {column}, head.number);
    return [];
  }
  if (columns.fare !== undefined) {
    report.warn(
      'fareColumnIgnored',
      {column: cellAt(head, columns.fare)},
      head.number,
    );
  }
  checkHeader(found, report);
  const body = rowsBelow(table, found, report);
  const stop = nameColumn(found, body) ?? columns.stop;
  const header = {row: head, columns: {...columns, stop}};

  return splitByRoute(body, header, table.title).flatMap(
    ({rows, ...labels}) => {
      const ordered = inOrder(rows, header, report);
      const stops = ordered.map(row => readStop(row, header, report));
      if (stops.some(({lat}) => lat !== null)) {
        ordered
          .filter(
            row => Object.values(coordinateCells(row, header)).join('') === '',
          )
          .forEach(row =>
            report.warn(
              'coordinatesMissing',
              {name: cellAt(row, stop)},
              row.number,
            ),
          );
      }
      return checkStageCount(
        stops.length,
        labels.title,
        rows[0]?.number,
        report.error,
      )
        ? [{...labels, stops, listsStops: true, group: groupOf(rows, header)}]
        : [];
    },
  );
};
