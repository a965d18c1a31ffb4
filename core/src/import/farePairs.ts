import {FareMatrix} from '../model';
import type {Currency} from '../model';
import {createFareReader} from './amounts';
import type {FareReader} from './amounts';
import {cellAt, nameKey} from './cells';
import {entryOf} from './collections';
import {checkHeader, rowsBelow, splitByRoute} from './columns';
import type {Header, RouteRows} from './columns';
import {checkName, checkStageCount, foldMirrors} from './drafts';
import type {Draft} from './drafts';
import type {Report} from './report';
import type {Row, Table} from './types';

interface NamedStop {
  name: string;
  /** The stops that rows lead here from, return fares aside. */
  after: Set<NamedStop>;
  /** 0 until the stop has its place. */
  order: number;
}

/** A From cell that repeats the one above. Merged cells are exported as empty. */
const DITTO_CELL = /^("|〃|-do-|ditto)?$/i;

/** Puts each "from" before its "to". Where that leaves a choice, the first named wins. */
const placeStops = (
  named: NamedStop[],
): {stops: NamedStop[]; settled: boolean} => {
  const waiting = new Set(named);
  const stops: NamedStop[] = [];
  let settled = true;
  for (let [first] = waiting; first; [first] = waiting) {
    const ready = [...waiting].filter(stop => stop.after.size === 0);
    const next = ready[0] ?? first;
    settled &&= ready.length === 1;
    next.order = stops.push(next);
    waiting.delete(next);
    waiting.forEach(stop => stop.after.delete(next));
  }
  return {stops, settled};
};

const risesFromFirstStop = (fares: FareMatrix): boolean =>
  Array.from({length: fares.stageCount - 1}, (_, index) =>
    fares.fare(1, index + 2),
  )
    .filter(amount => amount !== null)
    .every((amount, index, all) => amount >= (all[index - 1] ?? 0));

const readRoute = (
  {rows, ...labels}: RouteRows,
  {row: head, columns}: Header,
  readFare: FareReader,
  report: Report,
): Draft[] => {
  const byKey = new Map<string, NamedStop>();
  const bySpelling = new Map<string, NamedStop>();
  const stopIn = (row: Row, column?: number): NamedStop | null => {
    const name = cellAt(row, column);
    if (name === '') {
      report.error('cellEmpty', {column: cellAt(head, column)}, row.number);
      return null;
    }
    return entryOf(bySpelling, name, () =>
      entryOf(byKey, nameKey(name), () => ({
        name: checkName(name, row.number, report),
        after: new Set(),
        order: 0,
      })),
    );
  };

  let hasReturns = false;
  let previousFrom: NamedStop | null = null;
  const rides = rows.flatMap(row => {
    const isDitto = DITTO_CELL.test(cellAt(row, columns.from));
    const from =
      isDitto && previousFrom ? previousFrom : stopIn(row, columns.from);
    previousFrom = from;
    const to = stopIn(row, columns.to);
    const amount = readFare(cellAt(row, columns.fare), row.number);
    if (!from || !to || from === to) {
      return [];
    }
    if (from.after.has(to)) {
      hasReturns = true;
    } else {
      to.after.add(from);
    }
    return amount === null ? [] : [{from, to, amount, row}];
  });
  if (
    !checkStageCount(byKey.size, labels.title, rows[0]?.number, report.error)
  ) {
    return [];
  }

  const {stops, settled} = placeStops([...byKey.values()]);
  const fares = new FareMatrix(stops.length);
  const firstRides = new Map<number, (typeof rides)[number]>();
  for (const ride of rides) {
    const {from, to, amount, row} = ride;
    const first = entryOf(
      firstRides,
      from.order * stops.length + to.order,
      () => ride,
    );
    if (first.amount !== amount) {
      const value = cellAt(row, columns.fare);
      const otherRow = first.row.number;
      report.error(
        'fareConflict',
        {from: from.name, to: to.name, value, otherRow},
        row.number,
      );
    }
    fares.set(from.order, to.order, amount);
  }
  // Rows that go both ways fit any order, such as that of the alphabet.
  if (!settled || (hasReturns && !risesFromFirstStop(fares))) {
    report.warn('orderGuessed', {route: labels.title}, rows[0]?.number);
  }
  return [{...labels, stops, listsStops: false, fares: foldMirrors(fares)}];
};

const NEEDED = [
  ['from', 'From'],
  ['to', 'To'],
  ['fare', 'Fare'],
] as const;

/** The headings that a table of from, to and fare rows still needs. */
export const missingPairColumns = ({columns}: Header): string[] =>
  NEEDED.filter(([column]) => columns[column] === undefined).map(
    ([, heading]) => heading,
  );

export const readFarePairs = (
  table: Table,
  header: Header,
  currency: Currency,
  report: Report,
): Draft[] => {
  const [column] = missingPairColumns(header);
  if (column) {
    report.error('columnMissing', {column}, header.row.number);
    return [];
  }
  checkHeader(header, report);
  const rows = rowsBelow(table, header, report);
  const cells = rows.map(row => cellAt(row, header.columns.fare));
  const readFare = createFareReader(cells, currency, report);
  return splitByRoute(rows, header, table.title).flatMap(route =>
    readRoute(route, header, readFare, report),
  );
};
