import {resolve} from 'node:path';
import {createGeofence} from '@farestub/core/geofence';
import {DEFAULT_RADIUS_M} from '@farestub/core/model';
import {readPositionCsv} from './positionCsv';

/** Replays the fixes in `directory`, and returns one CSV line for each stage change. */
const replayFixes = (directory: string): string[] => {
  const resolveFile = (name: string): string =>
    resolve(process.env.INIT_CWD ?? '.', directory, name);
  const stops = readPositionCsv(
    resolveFile('stops.csv'),
    'order',
    'radius_m',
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
  let currentOrder = 1;
  for (const {epoch_s, lat, lng, accuracy_m} of readPositionCsv(
    resolveFile('fixes.csv'),
    'epoch_s',
    'accuracy_m',
  )) {
    const sighting =
      lat === null || lng === null
        ? null
        : geofence({lat, lng, accuracyM: accuracy_m ?? 0}, currentOrder);
    if (sighting?.certainty === 'reached') {
      currentOrder = sighting.order;
      changes.push(
        `${directory},${epoch_s},${stops[currentOrder - 1]?.order}\n`,
      );
    }
  }
  return changes;
};

const directories = process.argv.slice(2);
if (directories.length === 0) {
  console.error(
    'Usage: npm run -s replay -- DIR...   (each holds stops.csv and fixes.csv)',
  );
  process.exitCode = 2;
}
for (const directory of directories) {
  try {
    process.stdout.write(replayFixes(directory).join(''));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
