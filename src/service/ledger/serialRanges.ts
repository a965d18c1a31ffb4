import {KEYS_PER_CALL} from '../storage/keyValue';

/** Serials from the first to the last, both included. A dead printer's whole day is one. */
export type SerialRange = [first: number, last: number];

export const numbersIn = ([first, last]: SerialRange): number[] =>
  Array.from(
    {length: Math.max(0, last - first + 1)},
    (_, index) => first + index,
  );

/** Splits a range into subranges of at most `KEYS_PER_CALL` numbers. */
export const splitIntoPages = ([first, last]: SerialRange): SerialRange[] => {
  const pages: SerialRange[] = [];
  for (let start = first; start <= last; start += KEYS_PER_CALL) {
    pages.push([start, Math.min(last, start + KEYS_PER_CALL - 1)]);
  }
  return pages;
};

export const countSerials = (ranges: readonly SerialRange[]): number =>
  ranges.reduce((count, [first, last]) => count + last - first + 1, 0);

/** Adds serials that come after all those held. */
export const appendRange = (
  ranges: readonly SerialRange[],
  [first, last]: SerialRange,
): SerialRange[] => {
  const newest = ranges[ranges.length - 1];
  return newest?.[1] === first - 1
    ? [...ranges.slice(0, -1), [newest[0], last]]
    : [...ranges, [first, last]];
};

export const removeRange = (
  ranges: readonly SerialRange[],
  [from, to]: SerialRange,
): SerialRange[] =>
  ranges
    .flatMap(([first, last]): SerialRange[] => [
      [first, Math.min(last, from - 1)],
      [Math.max(first, to + 1), last],
    ])
    .filter(([first, last]) => first <= last);
