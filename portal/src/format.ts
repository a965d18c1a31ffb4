import type {Currency} from '@farestub/core/model';
import {formatAmount, numberMarksOf, wholeUnit} from '@farestub/core/money';
import type {NumberMarks} from '@farestub/core/money';
import {periodOf} from '@farestub/core/time';
import type {Period} from '@farestub/core/time';

/** Amounts are in minor units. Instants show in the operator's time zone. */
export interface Format {
  currency: Currency;
  marks: NumberMarks;
  money: (amount: number, currency?: Currency) => string;
  /** For a chart's axis: ₱12K. */
  roughMoney: (amount: number, currency: Currency) => string;
  number: (value: number) => string;
  /** "1 trip", "2 trips". */
  count: (value: number, one: string, many?: string) => string;
  day: (day: string) => string;
  shortDay: (day: string) => string;
  period: (period: Period) => string;
  time: (instant: string) => string;
  dateTime: (instant: string) => string;
  today: () => string;
}

export const createFormat = (
  operator: {currency: Currency; timeZone: string},
  locale: string,
): Format => {
  const {timeZone} = operator;
  const numbers = new Intl.NumberFormat(locale);
  const inZone = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, {timeZone, ...options});
  const shownBy = (format: Intl.DateTimeFormat) => (iso: string) =>
    format.format(new Date(iso));
  // A day has no zone, and `Date` reads it as midnight in UTC.
  const days = inZone({timeZone: 'UTC', dateStyle: 'medium'});
  const months = inZone({timeZone: 'UTC', month: 'long', year: 'numeric'});

  return {
    currency: operator.currency,
    marks: numberMarksOf(locale),
    money: (amount, currency = operator.currency) =>
      formatAmount(amount, currency, locale),
    roughMoney: (amount, currency) =>
      (amount / wholeUnit(currency)).toLocaleString(locale, {
        style: 'currency',
        currency: currency.code,
        notation: 'compact',
        maximumSignificantDigits: 3,
      }),
    number: numbers.format,
    count: (value, one, many = `${one}s`) =>
      `${numbers.format(value)} ${value === 1 ? one : many}`,
    day: shownBy(days),
    shortDay: shownBy(
      inZone({timeZone: 'UTC', month: 'short', day: 'numeric'}),
    ),
    period: ({from, to}) => {
      const month = periodOf('month', from);
      return month.from === from && month.to === to
        ? months.format(new Date(from))
        : days.formatRange(new Date(from), new Date(to));
    },
    time: shownBy(inZone({timeStyle: 'short'})),
    dateTime: shownBy(inZone({dateStyle: 'medium', timeStyle: 'short'})),
    // Swedish writes dates as ISO 8601 does.
    today: () => new Date().toLocaleDateString('sv-SE', {timeZone}),
  };
};

/** How long ago, in as few letters as a table has room for. */
export const agoOf = (elapsedMs: number): string => {
  const minutes = Math.floor(elapsedMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return 'Just now';
  }
  if (hours < 1) {
    return `${minutes} min ago`;
  }
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
};
