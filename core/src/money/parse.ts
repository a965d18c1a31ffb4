import {LIMITS} from '../model';
import type {Currency} from '../model';
import {Refusal} from '../refusal';
import {toAsciiDigits} from '../text';

/** How a locale, or a file, writes numbers. */
export interface NumberMarks {
  decimal: string;
  grouping: string;
}

const toAscii = (typed: string): string =>
  toAsciiDigits(typed.normalize('NFKC'))
    .replace(/\u066B/g, '.')
    .replace(/[\u066C'\u2019]/g, ' ')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[\u061C\u200B-\u200F]/g, '')
    .trim();

// A currency's sign or abbreviation, before or after the number: ₱17, Rs. 17, 17 EUR.
const SIGN = '[$¢£¥฿៛৳円元\\u20A0-\\u20BF]';
const LABELLED = new RegExp(
  `^(?:[A-Z]{0,3}${SIGN}|[A-Z]{2,3}\\.?|[PRKN]|S/\\.?)? ?([\\d., ]*\\d[.,]?) ?(?:${SIGN}|[A-Z]{2,3}|zł|Kč|đ)?$`,
  'i',
);

// How a whole amount is closed in India, East Africa and Germany: 10/-, 50/=, 2,-.
const NO_FRACTION = /(\d) ?(?:\/[-=]|[.,]-{1,2})/;

// Cents, thousands and kilometres, which would pass for a currency's abbreviation.
const OTHER_UNIT = /\d ?(?:¢|cts?|sen|gr|rb|jt|mil|km)$/i;

/** Groups of three, or India's twos before a last three, with one kind of mark. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;

const invalid = (typed: string): Refusal =>
  new Refusal('amountInvalid', `"${typed}" is not a number`, {typed});

/** Splits a number into its whole and fractional digits. */
const splitDigits = (
  number: string,
  typed: string,
  decimals: number,
  marks: NumberMarks,
): [string, string] => {
  const mark = GROUPED.exec(number)?.[1];
  // 1.234 is the one shape that reads both ways, so there the locale decides.
  const readsBothWays =
    mark !== undefined && mark !== ' ' && number.split(mark).length === 2;
  if (
    mark !== undefined &&
    (!readsBothWays || (mark === marks.grouping && decimals < 3))
  ) {
    return [number.split(mark).join(''), ''];
  }
  if (readsBothWays && (decimals < 3 || mark !== toAscii(marks.decimal))) {
    throw new Refusal(
      'amountAmbiguous',
      `"${typed}" could mean thousands or decimals: write it without a thousands mark`,
      {typed},
    );
  }
  const [, whole = number, decimalMark, fraction = ''] =
    /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const groupMark = GROUPED.exec(whole)?.[1];
  if (
    /\D/.test(whole) &&
    (groupMark === undefined || groupMark === decimalMark)
  ) {
    throw invalid(typed);
  }
  return [whole.replace(/\D/g, ''), fraction];
};

/** Reads an amount in major units, as a person types it, into minor units. */
export const parseAmount = (
  typed: string,
  {decimals}: Pick<Currency, 'decimals'>,
  marks: NumberMarks,
): number => {
  const ascii = toAscii(typed).replace(NO_FRACTION, '$1');
  if (ascii === '') {
    throw new Refusal('required', 'Required');
  }
  if (/^\D*-\D*\d/.test(ascii)) {
    throw new Refusal('amountNegative', 'An amount cannot be negative');
  }
  const number = LABELLED.exec(ascii)?.[1]?.trim();
  if (number === undefined || OTHER_UNIT.test(ascii)) {
    throw invalid(typed);
  }
  const [whole, fraction] = splitDigits(number, typed, decimals, marks);
  if (/[1-9]/.test(fraction.slice(decimals))) {
    throw new Refusal(
      'amountDecimals',
      `"${typed}" has more than ${decimals} decimals`,
      {typed, decimals},
    );
  }
  const amount = Number(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  if (amount > LIMITS.amount) {
    throw new Refusal('amountTooLarge', `"${typed}" is too large`, {typed});
  }
  return amount;
};

/** Reads a signed number that has no thousands marks, such as a latitude. */
export const parseDecimal = (typed: string): number => {
  const ascii = toAscii(typed).replace(',', '.').replace(/°$/, '');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(ascii)) {
    throw invalid(typed);
  }
  return Number(ascii);
};
