import {cleanCell, filledWidth, shorten} from '../../import/cells';
import {forEachRow, toDelimited} from '../../import/delimited';
import type {Job} from '../../import/drafts';
import {IMPORT_LIMITS} from '../../import/limits';
import type {Report} from '../../import/report';
import {decodeText} from '../decode';
import {checkInflatedSize, inflateEntry} from '../zip';
import type {ZipEntry} from '../zip';

/** The files that are read, with the columns that each must have. */
const COLUMNS = {
  'agency.txt': ['agency_name'],
  'routes.txt': ['route_id'],
  'stops.txt': ['stop_id', 'stop_name'],
  'trips.txt': ['trip_id', 'route_id'],
  'stop_times.txt': ['trip_id', 'stop_id', 'stop_sequence'],
  'fare_attributes.txt': ['fare_id', 'price'],
  'fare_rules.txt': ['fare_id'],
} as const;

export type FeedFile = keyof typeof COLUMNS;

const REQUIRED: FeedFile[] = [
  'stop_times.txt',
  'stops.txt',
  'trips.txt',
  'routes.txt',
];

/** The share of the progress that reading takes. Pricing takes the rest. */
export const READING_SHARE = 0.85;
const ROWS_A_REPORT = 10_000;

export interface Feed {
  has: (file: string) => boolean;
  /** Visits each row. A file or column that the feed lacks is empty. */
  read: (
    file: FeedFile,
    visit: (field: (column: string) => string, row: number) => void,
  ) => void;
  reportOn: (file: FeedFile) => Report;
  /** Warns, once for each value, of an id that `target` does not define. */
  unknown: (
    file: FeedFile,
    row: number,
    value: string,
    target: FeedFile,
  ) => void;
}

const folderOf = (path: string): string =>
  path.slice(0, path.lastIndexOf('/') + 1);

/** The files, by name, of the outermost folder that has a stop_times.txt. */
const feedFiles = (
  entries: readonly ZipEntry[],
  report: Report,
): Map<string, ZipEntry> => {
  const depthOf = (path: string): number => path.split('/').length;
  const [folder = '', next] = entries
    .map(({name}) => name)
    .filter(
      name =>
        /(^|\/)stop_times\.txt$/i.test(name) && !name.includes('__MACOSX/'),
    )
    .map(folderOf)
    .sort((a, b) => depthOf(a) - depthOf(b));
  if (next !== undefined && depthOf(next) === depthOf(folder)) {
    throw report.refusal('severalFeeds');
  }
  return new Map(
    entries
      .filter(({name}) => folderOf(name) === folder)
      .map(entry => [entry.name.slice(folder.length).toLowerCase(), entry]),
  );
};

export const openFeed = (
  entries: readonly ZipEntry[],
  {report, options}: Job,
): Feed => {
  const files = feedFiles(entries, report);
  const lacking = REQUIRED.find(file => !files.has(file));
  if (lacking) {
    throw report.refusal('feedFileMissing', {file: lacking});
  }
  const needed = Object.keys(COLUMNS).flatMap(file => files.get(file) ?? []);
  checkInflatedSize(needed, IMPORT_LIMITS.feedInflatedBytes, report);
  const totalBytes = needed.reduce((sum, {size}) => sum + size, 1);
  let bytesRead = 0;
  const progress = (bytes: number): void =>
    options.onProgress?.((READING_SHARE * bytes) / totalBytes);

  const read: Feed['read'] = (file, visit) => {
    const entry = files.get(file);
    if (!entry) {
      return;
    }
    const here = report.within(file);
    const delimited = toDelimited(decodeText(inflateEntry(entry, here), here));
    const [key] = COLUMNS[file];
    let header: string[] | undefined;
    let current: string[] = [];
    const field = (column: string): string =>
      cleanCell(current[header?.indexOf(column) ?? -1] ?? '');

    forEachRow(
      delimited,
      IMPORT_LIMITS.feedRows,
      here,
      ({cells, number}, fraction) => {
        current = cells;
        if (number % ROWS_A_REPORT === 0) {
          progress(bytesRead + entry.size * Math.min(1, fraction));
        }
        if (!header) {
          const names = cells.map(cell =>
            cleanCell(cell).toLowerCase().replaceAll(' ', '_'),
          );
          const column = COLUMNS[file].find(name => !names.includes(name));
          if (column && column !== key) {
            throw here.refusal('columnMissing', {column}, number);
          }
          header = column ? undefined : names;
        } else if (
          cells.length > header.length &&
          filledWidth(cells.map(cleanCell)) > header.length
        ) {
          here.error(
            'rowTooWide',
            {value: shorten(cells.slice(-2).join(','), 40)},
            number,
          );
        } else if (cells.some(cell => cell.trim() !== '')) {
          visit(field, number);
        }
      },
    );
    if (!header && (REQUIRED.includes(file) || delimited.text.trim() !== '')) {
      throw here.refusal('columnMissing', {column: key}, 1);
    }
    bytesRead += entry.size;
    progress(bytesRead);
  };

  const warned = new Set<string>();
  return {
    read,
    has: file => files.has(file),
    reportOn: report.within,
    unknown: (file, row, value, target) => {
      const mention = `${file} ${target} ${value}`;
      if (!warned.has(mention)) {
        warned.add(mention);
        const details = {column: COLUMNS[target][0], value, file: target};
        report.within(file).warn('referenceUnknown', details, row);
      }
    },
  };
};

/** The rows of a file by their id. Of two different rows with one id, the first counts. */
export const readById = <Value extends object>(
  feed: Feed,
  file: FeedFile,
  valueOf: (field: (column: string) => string) => Value,
): Map<string, Value & {row: number}> => {
  const [column] = COLUMNS[file];
  const values = new Map<string, Value & {row: number}>();
  feed.read(file, (field, row) => {
    const id = field(column);
    const first = values.get(id);
    const value = {...valueOf(field), row: first?.row ?? row};
    if (!first) {
      values.set(id, value);
    } else if (JSON.stringify(first) !== JSON.stringify(value)) {
      feed.reportOn(file).warn('idRepeated', {column, value: id}, row);
    }
  });
  return values;
};
