import {LIMITS} from '../model';
import type {Currency} from '../model';
import {listCurrencies, parseAmount, plainAmount, wholeUnit} from '../money';
import type {NumberMarks} from '../money';
import {isRefusal} from '../refusal';
import {shorten} from './cells';
import {entryOf} from './collections';
import type {ProblemCode} from './messages';
import type {Report} from './report';

const POINT: NumberMarks = {decimal: '.', grouping: ','};
const COMMA: NumberMarks = {decimal: ',', grouping: '.'};
const UNSETTLED: NumberMarks = {decimal: '.', grouping: ''};

const LONGEST_AMOUNT = 40;

// Accounting formats put the currency's sign before the dash.
const NO_FARE =
  /^(|[$£¥\u20A0-\u20BF]? *[-\u2010-\u2015\u2212\u30FC\uFF0D]+|x|×|\*+|n\/a)$/i;

const CURRENCY_BY_SIGN: Record<string, string> = {
  '€': 'EUR',
  '₱': 'PHP',
  '₹': 'INR',
  '₫': 'VND',
  '฿': 'THB',
  '₦': 'NGN',
  '৳': 'BDT',
};

const PROBLEM_BY_REFUSAL: Record<string, ProblemCode> = {
  amountAmbiguous: 'fareAmbiguous',
  amountDecimals: 'fareDecimals',
  amountTooLarge: 'fareTooLarge',
};

export const isNoFare = (cell: string): boolean => NO_FARE.test(cell);

/** Writes a number whose point is known to be decimal so that it reads one way. */
export const withCertainPoint = (number: string): string =>
  /^[1-9]\d{0,2}\.\d{3}$/.test(number) ? `${number}0` : number;

/** Undoes what programs do to numbers: 1.35E+01, 13.499999999999998. */
export const withoutFloatMarks = (cell: string): string =>
  /^-?\d+([.,]\d{10,}|([.,]\d+)?e[+-]?\d{1,2})$/i.test(cell)
    ? withCertainPoint(
        String(Number(Number(cell.replace(',', '.')).toFixed(9))),
      )
    : cell;

/** The marks that a file's plain cases show, which then settle its `1.234`. */
const marksOf = (cells: readonly string[]): NumberMarks => {
  const hasPoint = cells.some(cell => /\d\.\d\d?(?![\d.])|\b0\.\d/.test(cell));
  const hasComma = cells.some(cell => /\d,\d\d?(?![\d,])|\b0,\d/.test(cell));
  if (hasPoint === hasComma) {
    return UNSETTLED;
  }
  return hasPoint ? POINT : COMMA;
};

/** An amount in minor units, or what is wrong with it. */
export const amountOf = (
  cell: string,
  {decimals}: Pick<Currency, 'decimals'>,
  fileMarks: NumberMarks = UNSETTLED,
): number | ProblemCode => {
  if (cell.length > LONGEST_AMOUNT) {
    return 'fareInvalid';
  }
  // Where there are no decimals, 7.000 can only be thousands.
  const ownMarks = /\d\.\d/.test(cell) ? COMMA : POINT;
  const marks =
    decimals === 0 && fileMarks === UNSETTLED ? ownMarks : fileMarks;
  try {
    const amount = parseAmount(withoutFloatMarks(cell), {decimals}, marks);
    return amount > LIMITS.fare ? 'fareTooLarge' : amount;
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    return PROBLEM_BY_REFUSAL[error.code] ?? 'fareInvalid';
  }
};

export const looksLikeAmount = (cell: string): boolean =>
  !isNoFare(cell) && amountOf(cell, {decimals: 3}) !== 'fareInvalid';

/** Gives `null` for a cell with no fare, and for a bad one, which it reports. */
export type FareReader = (cell: string, row: number) => number | null;

/** `cells` are all the fares of a table, which write their numbers one way. */
export const createFareReader = (
  cells: readonly string[],
  currency: Currency,
  report: Report,
): FareReader => {
  const marks = marksOf([...new Set(cells)]);
  const example = plainAmount(Math.floor(12.5 * wholeUnit(currency)), currency);
  const amounts = new Map<string, number | ProblemCode>();
  let codes: string[] | undefined;

  const foreignCurrencyIn = (cell: string): string | undefined => {
    const label = /[A-Z]{3}|[฿৳\u20A0-\u20BF]/.exec(cell.toUpperCase())?.[0];
    const code = label && (CURRENCY_BY_SIGN[label] ?? label);
    if (!code || code === currency.code) {
      return undefined;
    }
    codes ??= listCurrencies().map(known => known.code);
    return codes.includes(code) ? code : undefined;
  };

  return (cell, row) => {
    if (isNoFare(cell)) {
      return null;
    }
    const amount = entryOf(amounts, cell, () =>
      amountOf(cell, currency, marks),
    );
    if (typeof amount === 'string') {
      const value = shorten(cell, LONGEST_AMOUNT);
      report.error(amount, {value, example, currency: currency.code}, row);
      return null;
    }
    const found = foreignCurrencyIn(cell);
    if (found) {
      report.error('currencyDiffers', {found, currency: currency.code}, row);
      return null;
    }
    return amount;
  };
};
