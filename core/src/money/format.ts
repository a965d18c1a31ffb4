import type {Currency} from '../model';
import {wholeUnit} from './currencies';
import type {NumberMarks} from './parse';

// Making a formatter is slow under Hermes, so each is made once.
const formatters = new Map<string, Intl.NumberFormat>();

/** An amount in minor units as the locale shows it: ₱17.00. */
export const formatAmount = (
  amount: number,
  currency: Currency,
  localeTag: string,
): string => {
  const key = `${localeTag} ${currency.code} ${currency.decimals}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(localeTag, {
      style: 'currency',
      currency: currency.code,
      minimumFractionDigits: currency.decimals,
      maximumFractionDigits: currency.decimals,
    });
    formatters.set(key, formatter);
  }
  return formatter.format(amount / wholeUnit(currency));
};

/** An amount in major units with no currency or grouping, for fields and files: 17.00. */
export const plainAmount = (
  amount: number,
  {decimals}: Pick<Currency, 'decimals'>,
  decimalMark = '.',
): string => {
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  const split = digits.length - decimals;
  const fraction = decimals === 0 ? '' : decimalMark + digits.slice(split);
  return `${amount < 0 ? '-' : ''}${digits.slice(0, split)}${fraction}`;
};

/** A locale's marks, read off a sample: iOS has no `formatToParts`. */
export const numberMarksOf = (localeTag: string): NumberMarks => {
  const sample = new Intl.NumberFormat(localeTag, {
    numberingSystem: 'latn',
  }).format(1234567.5);
  const marks = sample.replace(/\d/g, '');
  return {decimal: marks.slice(-1), grouping: marks.slice(-2, -1)};
};
