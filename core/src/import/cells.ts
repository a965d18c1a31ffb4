import type {Row} from './types';

const PLAIN = /^[ -~]*$/;
const INVISIBLE = /[\u00AD\u200B\u2060\uFEFF\uD800-\uDFFF]/gu;
// Control characters, line breaks and no-break spaces.
const ODD_SPACES = /(?:[^ -~\u00A1-\uFFFF]|[\u2007\u2028\u2029\u202F])+/g;

/** A cell as one line of storable text, without padding. */
export const cleanCell = (cell: string): string =>
  (PLAIN.test(cell)
    ? cell
    : cell.replace(INVISIBLE, '').replace(ODD_SPACES, ' ').normalize('NFC')
  ).trim();

export const cellAt = (row: Row | undefined, column?: number): string =>
  column === undefined ? '' : (row?.cells[column] ?? '');

export const filledCells = (row: Row): string[] =>
  row.cells.filter(cell => cell !== '');

/** How many cells there are up to the last that is filled. */
export const filledWidth = (cells: readonly string[]): number =>
  cells.reduce((width, cell, index) => (cell === '' ? width : index + 1), 0);

/** A name as compared: letter case, spacing and punctuation don't count. */
export const nameKey = (name: string): string =>
  (PLAIN.test(name) ? name : name.normalize('NFKC'))
    .toLowerCase()
    .replace(/['\u2019]/g, '')
    .replace(/[\s.,:()/_\u2010-\u2015-]+/g, ' ')
    .trim();

/** Keys that tell a loop's second visit to a stop from its first. */
export const visitKeys = (
  names: readonly string[],
  keyOf: (name: string) => string = nameKey,
): string[] => {
  const visits = new Map<string, number>();
  return names.map(name => {
    const key = keyOf(name);
    const visit = (visits.get(key) ?? 0) + 1;
    visits.set(key, visit);
    return `${visit} ${key}`;
  });
};

export const isNumber = (cell: string): boolean =>
  /^[+-]?[.,]?\d[\d., ]*(e[+-]?\d+)?$/i.test(cell);

/** Whether a row's only word is "Total". */
export const isTotalRow = (row: Row): boolean => {
  const words = row.cells.filter(cell => cell !== '' && !isNumber(cell));
  return words.length === 1 && /^(grand |sub)?totals?:?$/i.test(words[0] ?? '');
};

/** Cuts text to `length`, never through the middle of a character. */
export const shorten = (text: string, length: number): string =>
  text.length <= length
    ? text
    : `${text
        .slice(0, length - 1)
        .replace(/[\uD800-\uDBFF]$/, '')
        .trimEnd()}…`;
