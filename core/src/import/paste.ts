import {copyFares} from '../fareGrid';
import type {Currency, FareMatrix} from '../model';
import type {Ride} from '../stages';
import {createFareReader, isNoFare, looksLikeAmount} from './amounts';
import {filledWidth} from './cells';
import {checkText, readRows, toDelimited} from './delimited';
import {ImportRefusal, createReport} from './report';
import type {Report} from './report';

const blockOf = (pasted: string, report: Report): string[][] => {
  checkText(pasted, report);
  const {text, delimiter} = toDelimited(pasted);
  // Spreadsheets put tabs between cells, so a lone 12,50 is one number.
  const isOneColumn =
    delimiter === ',' &&
    text
      .split('\n', 1000)
      .every(line => isNoFare(line.trim()) || looksLikeAmount(line));
  const block = readRows(
    {text, delimiter: isOneColumn ? '\t' : delimiter},
    report,
  ).map(({cells}) => cells.slice(0, filledWidth(cells)));
  return block.slice(
    0,
    block.map(cells => cells.length > 0).lastIndexOf(true) + 1,
  );
};

/**
 * Pastes a block of amounts with its top left corner at `at`, whole or not at
 * all. An empty cell changes nothing, a dash clears, and the diagonal is skipped.
 */
export const pasteFares = (
  fares: FareMatrix,
  text: string,
  at: Ride,
  currency: Currency,
): FareMatrix => {
  const report = createReport();
  const block = blockOf(text, report);
  const rows = block.length;
  const columns = block.reduce(
    (most, cells) => Math.max(most, cells.length),
    0,
  );
  if (rows === 0) {
    throw report.refusal('fileEmpty');
  }
  if (
    Math.max(at.fromOrder + rows, at.toOrder + columns) - 1 >
    fares.stageCount
  ) {
    throw report.refusal('pasteTooLarge', {rows, columns});
  }
  const readFare = createFareReader(block.flat(), currency, report);
  const pasted = copyFares(fares);
  block.forEach((cells, row) =>
    cells.forEach((cell, column) => {
      const [from, to] = [at.fromOrder + row, at.toOrder + column];
      if (cell !== '' && from !== to) {
        pasted.set(from, to, readFare(cell, row + 1));
      }
    }),
  );
  const [problem] = report.listProblems();
  if (problem) {
    throw new ImportRefusal(problem);
  }
  return pasted;
};
