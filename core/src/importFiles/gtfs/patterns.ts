import {shorten} from '../../import/cells';
import {entryOf} from '../../import/collections';
import {checkStageCount} from '../../import/drafts';
import {readById} from './feed';
import type {Feed} from './feed';
import {readStops} from './stops';
import type {FeedStop} from './stops';

/** A row of routes.txt. */
export interface Line {
  id: string;
  agencyId: string;
  shortName: string;
  longName: string;
  row: number;
}

/** The stops that one or more trips of a line call at, in order. */
export interface Pattern {
  line: Line;
  stops: FeedStop[];
}

interface Call {
  sequence: number;
  stop: FeedStop;
}

const readCalls = (
  feed: Feed,
  isTrip: (id: string) => boolean,
): Map<string, Call[]> => {
  const stopOf = readStops(feed);
  const report = feed.reportOn('stop_times.txt');
  const calls = new Map<string, Call[]>();
  feed.read('stop_times.txt', (field, row) => {
    const tripId = field('trip_id');
    const stopId = field('stop_id');
    const value = field('stop_sequence');
    // Trips on demand call at areas, which have no stop_id.
    if (stopId === '' && (field('location_id') || field('location_group_id'))) {
      return;
    }
    const stop = stopOf(stopId);
    const sequence = Number(value);
    if (!isTrip(tripId)) {
      feed.unknown('stop_times.txt', row, tripId, 'trips.txt');
    } else if (!stop) {
      feed.unknown('stop_times.txt', row, stopId, 'stops.txt');
    } else if (value === '' || !Number.isFinite(sequence)) {
      report.error('orderInvalid', {value: shorten(value, 40)}, row);
    } else {
      entryOf(calls, tripId, () => []).push({sequence, stop});
    }
  });
  return calls;
};

const stopsOf = (trip: string, calls: Call[], feed: Feed): FeedStop[] =>
  calls
    .sort((a, b) => a.sequence - b.sequence)
    .filter(({sequence, stop}, index) => {
      const before = calls[index - 1];
      if (before?.sequence !== sequence) {
        return true;
      }
      if (before.stop !== stop) {
        feed
          .reportOn('stop_times.txt')
          .warn('sequenceRepeated', {trip, value: sequence});
      }
      return before.stop !== stop;
    })
    .map(({stop}) => stop);

interface Variant {
  key: string;
  direction: number;
  stops: FeedStop[];
}

/** An order that neither the timetable nor the order of rows can change. */
const compareVariants = (a: Variant, b: Variant): number =>
  a.direction - b.direction ||
  b.stops.length - a.stops.length ||
  (a.key < b.key ? -1 : 1);

export const readPatterns = (feed: Feed): Pattern[] => {
  const lines = readById(feed, 'routes.txt', field => ({
    id: field('route_id'),
    agencyId: field('agency_id'),
    shortName: field('route_short_name'),
    longName: field('route_long_name'),
  }));
  const trips = readById(feed, 'trips.txt', field => ({
    lineId: field('route_id'),
    direction: field('direction_id') === '1' ? 1 : 0,
  }));
  const calls = readCalls(feed, id => trips.has(id));

  const variantsByLine = new Map<string, Map<string, Variant>>();
  trips.forEach(({lineId, direction, row}, tripId) => {
    const stops = stopsOf(tripId, calls.get(tripId) ?? [], feed);
    if (!lines.has(lineId)) {
      feed.unknown('trips.txt', row, lineId, 'routes.txt');
    } else if (stops.length > 1) {
      const key = stops.map(({id}) => id).join('\n');
      const variants = entryOf(variantsByLine, lineId, () => new Map());
      const variant = entryOf(variants, key, () => ({key, direction, stops}));
      variant.direction = Math.min(variant.direction, direction);
    }
  });

  const {warn} = feed.reportOn('routes.txt');
  return [...lines.values()].flatMap(line => {
    const route = line.shortName || line.longName || line.id;
    const variants = [...(variantsByLine.get(line.id)?.values() ?? [])];
    if (variants.length === 0) {
      warn('tooFewStages', {route}, line.row);
    }
    return variants
      .filter(({stops}) => checkStageCount(stops.length, route, line.row, warn))
      .sort(compareVariants)
      .map(({stops}) => ({line, stops}));
  });
};
