import {pairCount} from '../../fareGrid';
import {checkTally, toRoute} from '../../import/drafts';
import type {Job} from '../../import/drafts';
import {groupNamed} from '../../import/identity';
import type {ImportedRoute} from '../../import/types';
import type {ZipEntry} from '../zip';
import {readPricing} from './fares';
import {READING_SHARE, openFeed} from './feed';
import {labelPatterns} from './labels';
import {readPatterns} from './patterns';
import type {Line} from './patterns';

const ROUTES_A_REPORT = 100;

/** Reads a GTFS feed as a route for each stop pattern, grouped by agency if it has several. */
export const readFeed = (
  entries: readonly ZipEntry[],
  job: Job,
): ImportedRoute[] => {
  const {options, report} = job;
  const feed = openFeed(entries, job);
  const agencies = new Map<string, string>();
  feed.read('agency.txt', field =>
    agencies.set(field('agency_id'), field('agency_name')),
  );
  const hasAgencies = agencies.size > 1;
  const [onlyAgency = ''] = hasAgencies ? [] : agencies.values();
  const agencyOf = (line: Line): string =>
    agencies.get(line.agencyId) ?? onlyAgency;

  const price = readPricing(feed, options.currency, hasAgencies);
  const patterns = readPatterns(feed);
  if (patterns.length === 0) {
    throw report.refusal('feedHasNoRoutes');
  }
  const pairs = patterns.reduce(
    (sum, {stops}) => sum + pairCount(stops.length),
    0,
  );
  checkTally({routes: patterns.length, farePairs: price ? pairs : 0}, report);

  return labelPatterns(patterns, agencyOf).map((pattern, index) => {
    if (index % ROUTES_A_REPORT === 0) {
      options.onProgress?.(
        READING_SHARE + ((1 - READING_SHARE) * index) / patterns.length,
      );
    }
    const {id, code, name, stops, line} = pattern;
    const agency = hasAgencies ? agencyOf(line) : '';
    const group = agency ? groupNamed(agency, 'custom') : undefined;
    const fares = price?.(pattern);
    return toRoute(
      {id, code, name, title: name, group, stops, listsStops: true, fares},
      job,
    );
  });
};
