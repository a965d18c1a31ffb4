import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null | undefined;

// What a spreadsheet would run as a formula. A plain negative number is not one.
// The escapes are the full-width forms of = + - @. As literals, they would make
// V8 store the whole server bundle at two bytes a character.
const FORMULA_PATTERN =
  /^(?!-\d+(\.\d+)?$)(\s*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20]|[\t\r\n])/;

// Without it, Excel reads UTF-8 in the system's old code page.
const BYTE_ORDER_MARK = '\uFEFF';

/** Whole lines of CSV, so that chunks can be joined or streamed as they are. */
export const csvRows = (rows: readonly (readonly CsvValue[])[]): string =>
  rows.length === 0
    ? ''
    : `${Papa.unparse([...rows], {escapeFormulae: FORMULA_PATTERN, newline: '\r\n'})}\r\n`;

/** The first chunk of a file. */
export const csvHeader = (columns: readonly string[]): string =>
  BYTE_ORDER_MARK + csvRows([columns]);
