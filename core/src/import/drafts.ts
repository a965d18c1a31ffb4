import {countMissing, forEachPair, pairCount} from '../fareGrid';
import {DEFAULT_RADIUS_M, LIMITS} from '../model';
import type {FareMatrix, RouteGroup, Stop} from '../model';
import {nameKey, shorten} from './cells';
import {familyId} from './identity';
import {IMPORT_LIMITS} from './limits';
import {createReport, isBlocked} from './report';
import type {Report} from './report';
import type {ImportOptions, ImportResult, ImportedRoute} from './types';

export type DraftStop = Pick<Stop, 'name'> & Partial<Stop>;

/** A route with only what its file says. */
export interface Draft {
  id?: string;
  code?: string;
  name?: string;
  /** Stands in for a missing code and name. */
  title: string;
  group?: RouteGroup;
  stops: DraftStop[];
  /** Whether `stops` are the route, and not just the names on a chart. */
  listsStops: boolean;
  fares?: FareMatrix;
}

/** One import under way. */
export interface Job {
  options: ImportOptions;
  report: Report;
  groups: Map<string, RouteGroup>;
  tally: {routes: number; farePairs: number};
}

export const startJob = (options: ImportOptions): Job => ({
  options,
  report: createReport(options.name),
  groups: new Map(),
  tally: {routes: 0, farePairs: 0},
});

export const checkName = (
  name: string,
  row: number,
  report: Report,
): string => {
  if (name === '') {
    report.error('stopUnnamed', {}, row);
  } else if (name.length > LIMITS.nameLength) {
    const details = {value: shorten(name, 40), limit: LIMITS.nameLength};
    report.error('nameTooLong', details, row);
  }
  return shorten(name, LIMITS.nameLength);
};

export const checkStageCount = (
  count: number,
  route: string,
  row: number | undefined,
  complain: Report['error'],
): boolean => {
  const limit = LIMITS.stagesPerRoute;
  if (count < 2) {
    complain('tooFewStages', {route}, row);
  } else if (count > limit) {
    complain('tooManyStages', {route, limit}, row);
  }
  return count >= 2 && count <= limit;
};

export const checkTally = (tally: Job['tally'], report: Report): void => {
  if (tally.routes > LIMITS.routes) {
    throw report.refusal('tooManyRoutes', {limit: LIMITS.routes});
  }
  if (tally.farePairs > IMPORT_LIMITS.farePairs) {
    throw report.refusal('tooManyFares', {limit: IMPORT_LIMITS.farePairs});
  }
};

/** Keeps a return fare only where it differs, so that every layout packs alike. */
export const foldMirrors = (fares: FareMatrix): FareMatrix => {
  forEachPair(fares.stageCount, (from, to) => {
    const outward = fares.fare(from, to);
    fares.set(from, to, outward);
    if (fares.get(to, from) === outward) {
      fares.set(to, from, null);
    }
  });
  return fares;
};

export const toRoute = (draft: Draft, job: Job): ImportedRoute => {
  const {stops, fares, group} = draft;
  const label = draft.code || draft.name || draft.title;
  const code = shorten(label, LIMITS.codeLength);
  const total = pairCount(stops.length);
  const missing = fares ? countMissing(fares) : total;
  job.tally.routes += 1;
  job.tally.farePairs += fares ? total : 0;
  checkTally(job.tally, job.report);
  if (fares && missing > 0) {
    job.report.warn('faresMissing', {route: code, missing, total});
  }
  if (group && !job.groups.has(group.id)) {
    job.groups.set(group.id, group);
  }
  return {
    id: draft.id ?? familyId('sheet', nameKey(label)),
    groupId: group?.id ?? null,
    code,
    name: shorten(draft.name || label, LIMITS.nameLength),
    fareMode: 'matrix',
    baseFare: 0,
    perStageFare: 0,
    updatedAt: job.options.now,
    stages: stops.map(({name, lat = null, lng = null, radiusM}) => ({
      name,
      lat,
      lng,
      radiusM: radiusM ?? job.options.radiusM ?? DEFAULT_RADIUS_M,
    })),
    fares: fares?.pack() ?? '',
    brought: {
      stops: draft.listsStops,
      fares: missing < total,
      radius: stops.some(stop => stop.radiusM !== undefined),
      code: Boolean(draft.code),
      name: Boolean(draft.name),
    },
  };
};

export const finishJob = (job: Job, read: ImportedRoute[]): ImportResult => {
  if (job.groups.size > LIMITS.groups) {
    job.report.error('tooManyGroups', {limit: LIMITS.groups});
  }
  const problems = job.report.listProblems();
  const blocked = isBlocked({problems});
  const routes = blocked ? [] : read;
  job.options.onProgress?.(1);
  return {
    routes,
    groups: blocked ? [] : [...job.groups.values()],
    hasFares: routes.some(route => route.brought.fares),
    // A fare that could not be read has its own problem, and is not also missing.
    problems: blocked ? job.report.listProblems('faresMissing') : problems,
  };
};

export const failJob = (job: Job, error: unknown): ImportResult => {
  job.report.caught(error);
  return finishJob(job, []);
};
