import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import Papa from 'papaparse';
import {createGeofence} from '@farestub/core/geofence';
import {DEFAULT_RADIUS_M} from '@farestub/core/model';
import {parseDecimal} from '@farestub/core/money';

type Numbers<Needed extends string, Optional extends string> = Record<
  Needed,
  number
> &
  Record<Optional, number | null>;

/** Reads a file's numeric columns. An optional one may be absent or blank. */
const readNumbers = <Needed extends string, Optional extends string>(
  path: string,
  needed: Needed[],
  optional: Optional[],
): Numbers<Needed, Optional>[] => {
  const lines = readFileSync(path, 'utf8').split(/\r\n?|\n/);
  const headerLine = lines.findIndex(line =>
    [...needed, 'lat', 'lng'].every(name => line.toLowerCase().includes(name)),
  );
  if (headerLine < 0) {
    throw new Error(
      `${path}: no UTF-8 header with the columns ${needed.join(', ')}, lat and lng`,
    );
  }
  const {data} = Papa.parse<Record<string, string | undefined>>(
    lines.slice(headerLine).join('\n'),
    {
      header: true,
      skipEmptyLines: 'greedy',
      delimiter: Papa.parse(lines[headerLine] ?? '').meta.delimiter,
      transformHeader: name => name.trim().toLowerCase(),
    },
  );
  return data.map((row, index) => {
    const read = (
      name: string,
      mayBeBlank: boolean,
    ): [string, number | null] => {
      const cell = row[name]?.trim() ?? '';
      try {
        return [name, cell === '' && mayBeBlank ? null : parseDecimal(cell)];
      } catch (cause) {
        throw new Error(
          `${path}: ${name} of record ${index + 1} is "${cell}", not a number`,
          {cause},
        );
      }
    };
    return Object.fromEntries([
      ...needed.map(name => read(name, false)),
      ...optional.map(name => read(name, true)),
    ]) as Numbers<Needed, Optional>;
  });
};

/** One line for each change of stage. */
const replay = (folder: string): string[] => {
  const inFolder = (name: string): string =>
    resolve(process.env.INIT_CWD ?? '.', folder, name);
  const stops = readNumbers(
    inFolder('stops.csv'),
    ['order'],
    ['lat', 'lng', 'radius_m'],
  ).sort((a, b) => a.order - b.order);
  const geofence = createGeofence(
    stops.map(({lat, lng, radius_m}) => ({
      name: '',
      lat,
      lng,
      radiusM: radius_m ?? DEFAULT_RADIUS_M,
    })),
    'forward',
  );
  const changes: string[] = [];
  let current = 1;
  for (const {epoch_s, lat, lng, accuracy_m} of readNumbers(
    inFolder('fixes.csv'),
    ['epoch_s'],
    ['lat', 'lng', 'accuracy_m'],
  )) {
    const sighting =
      lat === null || lng === null
        ? null
        : geofence({lat, lng, accuracyM: accuracy_m ?? 0}, current);
    if (sighting?.certainty === 'reached') {
      current = sighting.order;
      changes.push(`${folder},${epoch_s},${stops[current - 1]?.order}\n`);
    }
  }
  return changes;
};

const folders = process.argv.slice(2);
if (folders.length === 0) {
  console.error(
    'Usage: npm run -s replay -- DIR...   (each holds stops.csv and fixes.csv)',
  );
  process.exitCode = 2;
}
for (const folder of folders) {
  try {
    process.stdout.write(replay(folder).join(''));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
