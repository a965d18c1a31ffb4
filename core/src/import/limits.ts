export const MEGABYTE = 1024 * 1024;

/** Routes, stages and groups are bounded by the model's `LIMITS`. */
export const IMPORT_LIMITS = {
  /** A GTFS zip or an XLSX workbook. */
  fileBytes: 50 * MEGABYTE,
  /** A CSV file or pasted cells. */
  textBytes: 5 * MEGABYTE,
  feedInflatedBytes: 200 * MEGABYTE,
  workbookInflatedBytes: 40 * MEGABYTE,
  zipEntries: 10_000,
  rows: 100_000,
  /** Rows times columns, empty cells included. */
  cells: 2_000_000,
  feedRows: 4_000_000,
  /** Pairs of stages, over all the routes of a file that has fares. */
  farePairs: 20_000_000,
  /** Of one code. The rest are counted. */
  problemsListed: 25,
} as const;
