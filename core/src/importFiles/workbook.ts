import {strToU8, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {withCertainPoint} from '../import/amounts';
import {cleanCell} from '../import/cells';
import type {Job} from '../import/drafts';
import {IMPORT_LIMITS} from '../import/limits';
import type {Report} from '../import/report';
import {readTables, titleOf} from '../import/tables';
import type {ImportedRoute} from '../import/types';
import {decodeText} from './decode';
import {checkInflatedSize, inflateEntry} from './zip';
import type {ZipEntry} from './zip';

const NEEDED =
  /^xl\/(_rels\/workbook\.xml\.rels|(workbook|styles|sharedStrings\d*|(work|chart)sheets\/[^/]+)\.xml)$/i;

// Sheet names that say nothing of the route, which then takes the file's name.
const PLAIN_NAME =
  /^(sheet|tabelle|feuil|hoja|planilha|foglio|blad|lembar|лист|シート|data|stops?|stages?|fares?)? ?\d*$/i;

export const isWorkbook = (entries: readonly ZipEntry[]): boolean =>
  entries.some(({name}) => name === 'xl/workbook.xml');

/**
 * Drops cells and rows that hold only formatting, and turns errors such as #REF!
 * into text: the reader would pass them on as empty cells.
 */
const tidySheet = (xml: string): string =>
  xml
    .replace(/<c [^<>]*\/>/g, '')
    .replace(/<row [^<>]*(\/>|><\/row>)/g, '')
    .replace(/(<(?:\w+:)?c [^<>]*?\bt=)"e"/g, '$1"str"');

/** The reader fills a sheet out to its farthest cell, so that is measured first. */
const areaOf = (xml: string, report: Report): number => {
  let [rows, columns] = [0, 1];
  for (const [, address = ''] of xml.matchAll(/[\s:]r\s*=\s*["']([^"'<]*)/g)) {
    const [, letters = '', row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (row === undefined) {
      throw report.refusal('zipDamaged');
    }
    const column = [...letters].reduce(
      (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  if (rows > IMPORT_LIMITS.rows) {
    throw report.refusal('tooManyRows', {limit: IMPORT_LIMITS.rows});
  }
  return rows * columns;
};

/** A zip of the parts that hold cells, each checked, for the reader to open. */
const checkedWorkbook = (
  entries: readonly ZipEntry[],
  report: Report,
): Uint8Array => {
  const needed = entries.filter(({name}) => NEEDED.test(name));
  checkInflatedSize(needed, IMPORT_LIMITS.workbookInflatedBytes, report);
  let cells = 0;
  const parts = needed.map(entry => {
    const bytes = inflateEntry(entry, report);
    const xml = decodeText(bytes, report);
    if (!/[<:]sheetData/.test(xml)) {
      return [entry.name, bytes] as const;
    }
    const sheet = tidySheet(xml);
    cells += areaOf(sheet, report);
    if (cells > IMPORT_LIMITS.cells) {
      throw report.refusal('tooManyCells', {limit: IMPORT_LIMITS.cells});
    }
    return [entry.name, strToU8(sheet)] as const;
  });
  return zipSync(Object.fromEntries(parts), {level: 0});
};

const textOf = (value: unknown): string => {
  if (typeof value === 'number') {
    return withCertainPoint(String(value));
  }
  return value instanceof Date
    ? String(value.toJSON()).slice(0, 10)
    : cleanCell(String(value ?? ''));
};

export const readWorkbook = async (
  entries: readonly ZipEntry[],
  job: Job,
): Promise<ImportedRoute[]> => {
  const {report, options} = job;
  const workbook = checkedWorkbook(entries, report);
  options.onProgress?.(0.2);
  const sheets = await readXlsxFile(workbook.slice().buffer).catch(() => {
    throw report.refusal('zipDamaged');
  });
  const tables = sheets.map(({sheet, data}) => {
    const name = cleanCell(sheet);
    const isPlain = PLAIN_NAME.test(name) && !/^\d/.test(name);
    return {
      source: name,
      title: isPlain ? titleOf(options.name) : name,
      rows: data.map((values, index) => ({
        number: index + 1,
        cells: values.map(textOf),
      })),
      splitAt: null,
    };
  });
  return readTables(tables, job);
};
