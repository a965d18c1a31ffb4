import crc32 from 'crc/calculators/crc32';
import {strToU8} from 'fflate';
import {LIMITS} from '../model';
import type {RouteGroup} from '../model';
import {nameKey, shorten} from './cells';

/** Sixteen hex digits that are the same for the same text, in any script. */
export const fingerprint = (text: string): string => {
  const bytes = strToU8(text);
  return [crc32(bytes), crc32(bytes.reverse())]
    .map(sum => (sum >>> 0).toString(16).padStart(8, '0'))
    .join('');
};

/**
 * An imported route's id begins with its family, which the stop patterns of one
 * GTFS route share, as do routes from files of one name.
 */
export const familyId = (kind: 'gtfs' | 'sheet', key: string): string =>
  `${kind}-${fingerprint(key)}`;

export const familyOf = (routeId: string): string =>
  routeId.split('.', 1)[0] ?? routeId;

export const isFromFeed = (routeId: string): boolean =>
  routeId.startsWith('gtfs-');

export const groupNamed = (
  name: string,
  kind: RouteGroup['kind'],
): RouteGroup => ({
  id: `group-${fingerprint(nameKey(name))}`,
  name: shorten(name, LIMITS.nameLength),
  kind,
});

type Claim = (wanted: string) => string;

const createClaims = (
  used: readonly string[],
  numbered: (wanted: string, number: number) => string,
): Claim => {
  const taken = new Set(used.map(value => value.toLowerCase()));
  return wanted => {
    let value = wanted;
    for (let number = 2; taken.has(value.toLowerCase()); number++) {
      value = numbered(wanted, number);
    }
    taken.add(value.toLowerCase());
    return value;
  };
};

/** Hands out each id once, numbering those that are taken. */
export const createIdClaims = (used: readonly string[] = []): Claim =>
  createClaims(used, (id, number) => `${id}.${number}`);

export const codeWithSuffix = (code: string, suffix: string): string =>
  shorten(code, LIMITS.codeLength - suffix.length) + suffix;

/** Hands out each route code once, numbering those that are taken. */
export const createCodeClaims = (used: readonly string[] = []): Claim =>
  createClaims(used, (code, number) => codeWithSuffix(code, ` (${number})`));
