import {failJob, finishJob, startJob} from '../import/drafts';
import type {Job} from '../import/drafts';
import {IMPORT_LIMITS, MEGABYTE} from '../import/limits';
import {readText} from '../import/tables';
import type {ImportOptions, ImportResult, ImportedRoute} from '../import/types';
import {decodeText} from './decode';
import {readFeed} from './gtfs/routes';
import {isWorkbook, readWorkbook} from './workbook';
import {isZip, listZip} from './zip';

/** A file that is not read until its size has passed. A `File` or `Blob` is one. */
export interface UnreadFile {
  size: number;
  arrayBuffer: () => Promise<ArrayBuffer>;
}

// How an old .xls or a workbook with a password begins, and how a PDF does.
const OTHER_FORMATS = ['\xD0\xCF\x11\xE0', '%PDF'];

const readFile = async (
  file: Uint8Array | UnreadFile,
  job: Job,
): Promise<ImportedRoute[]> => {
  const {report} = job;
  const checkSize = (limit: number): void => {
    if (('size' in file ? file.size : file.length) > limit) {
      throw report.refusal('fileTooLarge', {megabytes: limit / MEGABYTE});
    }
  };
  const isNamedText = /\.(csv|tsv|txt)$/i.test(job.options.name);
  checkSize(isNamedText ? IMPORT_LIMITS.textBytes : IMPORT_LIMITS.fileBytes);
  const bytes =
    'size' in file ? new Uint8Array(await file.arrayBuffer()) : file;

  if (isZip(bytes)) {
    const entries = listZip(bytes, report);
    const isOpenDocument = entries.some(({name}) => name === 'mimetype');
    if (isOpenDocument) {
      throw report.refusal('fileUnsupported');
    }
    return isWorkbook(entries)
      ? readWorkbook(entries, job)
      : readFeed(entries, job);
  }
  if (OTHER_FORMATS.includes(String.fromCharCode(...bytes.subarray(0, 4)))) {
    throw report.refusal('fileUnsupported');
  }
  checkSize(IMPORT_LIMITS.textBytes);
  return readText(decodeText(bytes, report), job);
};

/** Reads a GTFS zip, an XLSX workbook or CSV, told by its content. Bad input never throws. */
export const importFile = async (
  file: Uint8Array | UnreadFile,
  options: ImportOptions,
): Promise<ImportResult> => {
  const job = startJob(options);
  try {
    return finishJob(job, await readFile(file, job));
  } catch (error) {
    return failJob(job, error);
  }
};
