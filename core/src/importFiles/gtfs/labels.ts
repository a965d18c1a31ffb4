import {nameKey, shorten} from '../../import/cells';
import {groupBy} from '../../import/collections';
import {
  codeWithSuffix,
  createCodeClaims,
  createIdClaims,
  familyId,
  fingerprint,
} from '../../import/identity';
import {LIMITS} from '../../model';
import type {Line, Pattern} from './patterns';

export interface LabelledPattern extends Pattern {
  id: string;
  code: string;
  name: string;
}

/** How much of a stop's name goes into a route's. */
const STOP_LENGTH = 40;

const endsOf = ({stops}: Pattern): string[] =>
  [stops[0], stops.at(-1)].map(stop => stop?.name ?? '');

const spanOf = (pattern: Pattern): string =>
  endsOf(pattern)
    .map(name => shorten(name, STOP_LENGTH))
    .join(' – ');

/** The stop that fewest of the others call at, if there is one that some don't. */
const viaOf = (
  pattern: Pattern,
  callers: Map<string, unknown[]>,
  total: number,
): string | null => {
  const rarest = pattern.stops
    .map(({name}) => ({name, count: callers.get(name)?.length ?? 0}))
    .reduce((best, stop) => (stop.count < best.count ? stop : best));
  return rarest.count < total
    ? `via ${shorten(rarest.name, STOP_LENGTH)}`
    : null;
};

const clashes = <Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Item[][] =>
  [...groupBy(items, item => keyOf(item).toLowerCase()).values()].filter(
    same => same.length > 1,
  );

/** Adds to names that are alike their ends, then a stop on the way, then a number. */
const namesOf = (patterns: readonly Pattern[]): string[] => {
  const labels = patterns.map(pattern => ({
    pattern,
    base: pattern.line.longName || spanOf(pattern),
    notes: [] as string[],
  }));
  const nameOf = ({base, notes}: (typeof labels)[number]): string => {
    const suffix = notes.length > 0 ? ` (${notes.join(', ')})` : '';
    return shorten(base, LIMITS.nameLength - suffix.length) + suffix;
  };
  for (const same of clashes(labels, nameOf)) {
    if (new Set(same.map(({pattern}) => spanOf(pattern))).size > 1) {
      same.forEach(({pattern, notes}) => notes.push(spanOf(pattern)));
    }
  }
  for (const same of clashes(labels, nameOf)) {
    const calls = same.flatMap(({pattern}) => [
      ...new Set(pattern.stops.map(({name}) => name)),
    ]);
    const callers = groupBy(calls, name => name);
    for (const {pattern, notes} of same) {
      const via = viaOf(pattern, callers, same.length);
      if (via) {
        notes.push(via);
      }
    }
  }
  for (const same of clashes(labels, nameOf)) {
    same.forEach(({notes}, index) => notes.push(`${index + 1}`));
  }
  return labels.map(nameOf);
};

/** An id rests on the agency, the line and its two ends, so it outlasts a changed stop. */
export const labelPatterns = (
  patterns: readonly Pattern[],
  agencyOf: (line: Line) => string,
): LabelledPattern[] => {
  const names = namesOf(patterns);
  const claimId = createIdClaims();
  const labelled = patterns.map((pattern, index) => {
    const {line} = pattern;
    const family = familyId('gtfs', `${nameKey(agencyOf(line))}\n${line.id}`);
    const ends = fingerprint(endsOf(pattern).map(nameKey).join('\n'));
    const name = names[index] ?? '';
    const code = shorten(line.shortName || line.id || name, LIMITS.codeLength);
    return {...pattern, id: claimId(`${family}.${ends}`), code, name};
  });
  for (const same of clashes(labelled, ({code}) => code)) {
    same.forEach((route, index) => {
      route.code = codeWithSuffix(route.code, `/${index + 1}`);
    });
  }
  const claimCode = createCodeClaims();
  return labelled.map(route => ({...route, code: claimCode(route.code)}));
};
