import Papa from 'papaparse';
import {cleanCell} from './cells';
import {IMPORT_LIMITS, MEGABYTE} from './limits';
import type {Report} from './report';
import type {Row} from './types';

export interface Delimited {
  text: string;
  delimiter: string;
}

// Commas also stand in names and numbers, so tabs and semicolons go before them.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 50_000;

/** Papa's own guess wants rows of one length, which a triangle does not have. */
const delimiterOf = (text: string): string => {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, '')
    .split('\n');
  const counts = DELIMITERS.map(
    mark => lines.filter(line => line.trim().includes(mark)).length,
  );
  const most = Math.max(...counts);
  return DELIMITERS[counts.findIndex(count => count * 2 >= most)] ?? ',';
};

/** Evens out line ends, and takes off a byte order mark and Excel's `sep=` line. */
export const toDelimited = (saved: string): Delimited => {
  const text = saved.replace(/^\uFEFF+/, '').replace(/\r\n?/g, '\n');
  const [line, stated] = /^"?sep=([,;|\t])"?[,;\t ]*\n/i.exec(text) ?? [];
  return line && stated
    ? {text: text.slice(line.length), delimiter: stated}
    : {text, delimiter: delimiterOf(text)};
};

/** Visits each row as it is written, with the share of the text read so far. */
export const forEachRow = (
  {text, delimiter}: Delimited,
  limit: number,
  report: Report,
  visit: (row: Row, fraction: number) => void,
): void => {
  let lines = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) {
    if (++lines > limit) {
      throw report.refusal('tooManyRows', {limit});
    }
  }
  // Papa takes a quote for text when a space comes before it.
  const padded = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm');
  const tight = text.includes(`${delimiter} `)
    ? text.replace(padded, '$1$2')
    : text;
  let number = 0;
  Papa.parse<string[]>(tight, {
    delimiter,
    newline: '\n',
    step: ({data, errors, meta}) => {
      number += 1;
      if (errors.length > 0) {
        throw report.refusal('quoteUnclosed', {}, number);
      }
      visit({number, cells: data}, meta.cursor / tight.length);
    },
  });
};

/** Refuses text that is too long, or that was not UTF-8 before it was decoded. */
export const checkText = (text: string, report: Report): void => {
  if (text.length > IMPORT_LIMITS.textBytes) {
    throw report.refusal('fileTooLarge', {
      megabytes: IMPORT_LIMITS.textBytes / MEGABYTE,
    });
  }
  if (text.startsWith('PK\x03\x04') || text.startsWith('%PDF')) {
    throw report.refusal('fileUnsupported');
  }
  // A decoder leaves U+FFFD for bytes that it cannot read, and UTF-16 leaves NULs.
  if (text.includes('\uFFFD') || text.includes('\0\n\0')) {
    throw report.refusal('notUtf8');
  }
};

/** Every row with its cells cleaned, the empty rows too. */
export const readRows = (delimited: Delimited, report: Report): Row[] => {
  const rows: Row[] = [];
  let width = 0;
  forEachRow(delimited, IMPORT_LIMITS.rows, report, ({number, cells}) => {
    width = Math.max(width, cells.length);
    if (width * number > IMPORT_LIMITS.cells) {
      throw report.refusal('tooManyCells', {limit: IMPORT_LIMITS.cells});
    }
    const isCodeFence = cells.length === 1 && /^```\w*$/.test(cells[0] ?? '');
    if (!isCodeFence) {
      rows.push({number, cells: cells.map(cleanCell)});
    }
  });
  return rows;
};
