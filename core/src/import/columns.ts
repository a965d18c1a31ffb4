import {searchKey} from '../text';
import {
  cellAt,
  filledCells,
  filledWidth,
  isNumber,
  isTotalRow,
  nameKey,
  shorten,
} from './cells';
import {entryOf} from './collections';
import type {Report} from './report';
import type {Row, Table} from './types';

/** What people head each column with, the surest first. */
const HEADINGS = {
  stop: 'stopname stagename busstopname stationname nameofstop nameofthestop nameofstage nameofthestage nameofbusstop nameofthebusstop nameofstation nameofthestation busstop busstops stop stops name stage stages farestage station location place halt halte parada paragem arret haltestelle nom nombre nome nama',
  order:
    'order stoporder stageorder stopsequence sequence seq stageno stagenumber orden ordre ordem no # nr sno slno srno serialno number',
  lat: 'latitude lat stoplat stoplatitude gpslat latitud breitengrad',
  lng: 'longitude lng lon long stoplon stoplng stoplongitude gpslon gpslng gpslong longitud langengrad',
  coordinates: 'coordinates coords latlng latlon latlong latitudelongitude gps',
  radius: 'radius radiusm radiusmetres radiusmeters geofence geofenceradius',
  routeCode:
    'routecode routeno routenumber route# routeshortname route routeid line lineno service ruta rota rute linea ligne linie',
  routeName: 'routename routelongname linename',
  direction: 'direction directionid dir',
  group: 'group groupname routegroup depot',
  from: 'from fromstop fromstage fromstation fromname fromorder origin originstop source boarding boardingpoint boardingstop boardingstage pickup pickuppoint start desde origen von dari de',
  to: 'to tostop tostage tostation toname toorder destination destinationstop dest alighting alightingpoint alightingstop alightingstage droppingpoint dropoff dropoffpoint end hasta destino nach ke',
  fare: 'fare adultfare regularfare fullfare fareamount fares price ticketprice adult regular amount cost tariff tarif tarifa precio prix preis',
};

export type Column = keyof typeof HEADINGS;

const MEANINGS = new Map(
  (Object.keys(HEADINGS) as Column[]).flatMap(column =>
    HEADINGS[column]
      .split(' ')
      .map((word, rank) => [word, {column, rank}] as const),
  ),
);

/** How far down a header or a chart may start, not counting empty rows. */
export const TITLE_ROWS = 20;

const LONGEST_HEADING = 60;

const meaningOf = (
  cell: string,
): {column: Column; rank: number} | undefined => {
  if (cell === '' || cell.length > LONGEST_HEADING) {
    return undefined;
  }
  const key = searchKey(cell)
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/[\s.,:*/_$£¥\u20A0-\u20BF-]/g, '');
  // A fare's heading may end in its currency: fare_php, Fare Rs.
  return (
    MEANINGS.get(key) ??
    MEANINGS.get(key.replace(/^(fare|price)(in)?([a-z]{3}|rs|rp|rm|tk)$/, '$1'))
  );
};

export const columnNamed = (cell: string): Column | undefined =>
  meaningOf(cell)?.column;

export interface Header {
  row: Row;
  /** Each column's place, by its surest heading. */
  columns: Partial<Record<Column, number>>;
}

const toHeader = (row: Row): Header => {
  const columns: Header['columns'] = {};
  const ranks: Header['columns'] = {};
  row.cells.forEach((cell, index) => {
    const meaning = meaningOf(cell);
    if (meaning && meaning.rank < (ranks[meaning.column] ?? Infinity)) {
      ranks[meaning.column] = meaning.rank;
      columns[meaning.column] = index;
    }
  });
  return {row, columns};
};

export const knownColumns = (header: Header): number =>
  Object.keys(header.columns).length;

/** The rows that could be the header, the one with most known columns first. */
export const possibleHeaders = (table: Table): Header[] =>
  table.rows
    .slice(0, TITLE_ROWS)
    .map(toHeader)
    .sort(
      (a, b) =>
        knownColumns(b) - knownColumns(a) || a.row.number - b.row.number,
    );

export const checkHeader = ({row, columns}: Header, report: Report): void =>
  row.cells.forEach((second, index) => {
    const meaning = meaningOf(second);
    const chosen = meaning && columns[meaning.column];
    const first = cellAt(row, chosen);
    if (meaning && chosen !== index && meaningOf(first) === meaning) {
      report.error('columnRepeated', {first, second}, row.number);
    }
  });

/** Whether `row` is a total, or a single text cell outside the stop name columns. */
const isFooterRow = (row: Row, headerRow: Row): boolean => {
  const [cell = '', ...otherCells] = filledCells(row);
  const heading = cellAt(headerRow, row.cells.indexOf(cell));
  const isNote =
    otherCells.length === 0 &&
    !isNumber(cell) &&
    columnNamed(heading) !== 'stop';
  return isNote || isTotalRow(row);
};

/** Returns the rows below the header, excluding repeated headers and trailing footer rows. */
export const rowsBelow = (
  table: Table,
  {row: headerRow}: Header,
  report: Report,
): Row[] => {
  const bodyRows = table.rows.filter(
    row =>
      row.number > headerRow.number &&
      headerRow.cells.some((cell, index) => cell !== cellAt(row, index)),
  );
  if (bodyRows.length === 0) {
    report.error('noRows', {}, headerRow.number);
  }
  const lastDataIndex = bodyRows
    .map(row => isFooterRow(row, headerRow))
    .lastIndexOf(false);
  return bodyRows.filter((row, index) => {
    if (table.splitAt && filledWidth(row.cells) > headerRow.cells.length) {
      const value = shorten(filledCells(row).slice(-2).join(','), 40);
      report.error('rowTooWide', {value}, row.number);
      return false;
    }
    if (index > 0 && index > lastDataIndex) {
      skipRow(row, report);
      return false;
    }
    return true;
  });
};

export const skipRow = (row: Row, report: Report): void =>
  report.warn(
    'rowSkipped',
    {value: shorten(filledCells(row).join(' '), 40)},
    row.number,
  );

export interface RouteRows {
  code: string;
  name: string;
  title: string;
  rows: Row[];
}

/** Splits rows by route and direction. An empty cell means "as above". */
export const splitByRoute = (
  rows: readonly Row[],
  {columns}: Header,
  title: string,
): RouteRows[] => {
  const routes = new Map<string, Map<string, RouteRows & {way: string}>>();
  let [code, name, way] = ['', '', ''];
  for (const row of rows) {
    const ownCode = cellAt(row, columns.routeCode);
    const ownName = cellAt(row, columns.routeName);
    if (ownCode ? ownCode !== code : ownName && ownName !== name) {
      [code, name, way] = [ownCode, ownName, ''];
    }
    way = cellAt(row, columns.direction) || way;
    const ways = entryOf(routes, nameKey(code || name), () => new Map());
    entryOf(ways, nameKey(way), () => ({
      code,
      name,
      title,
      way,
      rows: [],
    })).rows.push(row);
  }
  return [...routes.values()].flatMap(ways =>
    [...ways.values()].map(route => {
      const withWay = (label: string): string =>
        label && ways.size > 1 ? `${label} ${route.way}`.trim() : label;
      return {
        code: withWay(route.code),
        name: withWay(route.name),
        title: withWay(route.code || route.name || title),
        rows: route.rows,
      };
    }),
  );
};
