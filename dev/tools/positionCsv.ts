import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {parseDecimal} from '@farestub/core/money';

type PositionRecord<Required extends string, Optional extends string> = Record<
  Required,
  number
> &
  Record<Optional | 'lat' | 'lng', number | null>;

/** Converts "Epoch S" to "epoch_s". */
const normalizeHeader = (header: string): string =>
  header.trim().toLowerCase().replace(/[ -]+/g, '_');

/** Accepts a decimal comma, and an exponent as in "4.2375703E+01". */
const parseNumber = (cell: string): number => {
  const [, mantissa = cell, exponent = ''] =
    /^(.+?)(e[+-]?\d+)$/i.exec(cell) ?? [];
  return Number(`${parseDecimal(mantissa)}${exponent}`);
};

/** Reads `requiredColumn`, `optionalColumn`, `lat` and `lng`. A record may leave both coordinates blank. */
export const readPositionCsv = <
  Required extends string,
  Optional extends string,
>(
  path: string,
  requiredColumn: Required,
  optionalColumn: Optional,
): PositionRecord<Required, Optional>[] => {
  const lines = readFileSync(path, 'utf8').split(/\r\n?|\n/);
  const headerIndex = lines.findIndex(line =>
    [requiredColumn, 'lat', 'lng'].every(column =>
      normalizeHeader(line).includes(column),
    ),
  );
  if (headerIndex < 0) {
    throw new Error(
      `${path}: no UTF-8 header with the columns ${requiredColumn}, lat and lng`,
    );
  }
  const {data: rows} = Papa.parse<Record<string, string | undefined>>(
    lines.slice(headerIndex).join('\n'),
    {
      header: true,
      skipEmptyLines: 'greedy',
      delimiter: Papa.parse(lines[headerIndex] ?? '').meta.delimiter,
      transformHeader: normalizeHeader,
    },
  );
  if (rows.length === 0) {
    throw new Error(`${path}: no records below the header`);
  }
  return rows.map((row, index) => {
    const readNumber = (column: string): number => {
      const cell = row[column]?.trim() ?? '';
      try {
        return parseNumber(cell);
      } catch (cause) {
        throw new Error(
          `${path}: ${column} of record ${index + 1} is "${cell}", not a number`,
          {cause},
        );
      }
    };
    const readOptionalNumber = (column: string): number | null =>
      row[column]?.trim() ? readNumber(column) : null;

    const lat = readOptionalNumber('lat');
    const lng = readOptionalNumber('lng');
    if ((lat === null) !== (lng === null)) {
      throw new Error(
        `${path}: record ${index + 1} must have both lat and lng, or neither`,
      );
    }
    return {
      [requiredColumn]: readNumber(requiredColumn),
      [optionalColumn]: readOptionalNumber(optionalColumn),
      lat,
      lng,
    } as PositionRecord<Required, Optional>;
  });
};
