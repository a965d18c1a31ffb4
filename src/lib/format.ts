import type {Currency} from '@farestub/core/model';
import {formatAmount, parseAmount, plainAmount} from '@farestub/core/money';
import type {NumberMarks} from '@farestub/core/money';
import {Refusal} from '@farestub/core/refusal';
import {dayLayoutOf, readDay, writeDay} from './typedDay';
import type {DayLayout} from './typedDay';

const STYLES = {
  /** 01/07/2027 */
  numeric: {year: 'numeric', month: '2-digit', day: '2-digit'},
  /** Jan 7, 2027 */
  medium: {year: 'numeric', month: 'short', day: 'numeric'},
  /** Thursday, January 7 */
  long: {weekday: 'long', month: 'long', day: 'numeric'},
  /** Jan 7 */
  dayMonth: {month: 'short', day: 'numeric'},
  /** Thu */
  weekday: {weekday: 'short'},
  /** January 2027 */
  month: {year: 'numeric', month: 'long'},
  time: {hour: 'numeric', minute: '2-digit'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;
export type DateStyle = Exclude<Style, 'time'>;

/** Writes and reads values in the phone's locale. Amounts are in minor units. */
export interface Format {
  money(amount: number, currency: Currency): string;
  /** With no sign or grouping, as a field holds it. */
  plainMoney(amount: number, currency: Currency): string;
  /** Throws a `Refusal` that says what is wrong. */
  parseMoney(typed: string, currency: Currency): number;
  number(value: number): string;
  /** With every decimal and no grouping, as a field holds it. */
  plainNumber(value: number): string;
  /** Takes thousands marks. Throws a `Refusal` for anything but a whole number. */
  parseWhole(typed: string): number;
  /** A calendar day: `2027-01-07`. */
  day(day: string, style?: DateStyle): string;
  plainDay(day: string): string;
  /** Throws a `Refusal` that says what is wrong. */
  parseDay(typed: string): string;
  dayLayout(): DayLayout;
  date(instant: string, style?: DateStyle): string;
  time(instant: string): string;
  dateTime(instant: string, style?: DateStyle): string;
}

export const createFormat = (
  localeTag: string,
  marks: NumberMarks,
  utcOffsetMinutes: (atMs: number) => number,
): Format => {
  // Making a formatter is slow under Hermes, so each is made once, when first needed.
  const dateFormats: Partial<Record<Style, Intl.DateTimeFormat>> = {};
  let numberFormat: Intl.NumberFormat | undefined;
  let layout: DayLayout | undefined;

  const dayLayout = (): DayLayout => (layout ??= dayLayoutOf(localeTag));
  const inUtc = (epochMs: number, style: Style): string =>
    (dateFormats[style] ??= new Intl.DateTimeFormat(localeTag, {
      ...STYLES[style],
      timeZone: 'UTC',
    })).format(epochMs);
  // Hermes refuses some valid zone names, so the instant is shifted instead.
  const local = (instant: string, style: Style = 'medium'): string => {
    const epochMs = Date.parse(instant);
    const text = inUtc(epochMs + utcOffsetMinutes(epochMs) * 60_000, style);
    // A no-break space keeps the Spanish "a. m." on one line.
    return style === 'time' ? text.replace('. ', '.\u00A0') : text;
  };

  return {
    money: (amount, currency) => formatAmount(amount, currency, localeTag),
    plainMoney: (amount, currency) =>
      plainAmount(amount, currency, marks.decimal),
    parseMoney: (typed, currency) => parseAmount(typed, currency, marks),
    number: value =>
      (numberFormat ??= new Intl.NumberFormat(localeTag)).format(value),
    plainNumber: value => String(value).replace('.', marks.decimal),
    parseWhole: typed => {
      try {
        return parseAmount(typed.replace(/%\s*$/, ''), {decimals: 0}, marks);
      } catch (cause) {
        throw new Refusal(
          'wholeInvalid',
          'Use a whole number, 0 or more',
          {},
          {cause},
        );
      }
    },
    day: (day, style = 'medium') => inUtc(Date.parse(day), style),
    plainDay: day => writeDay(day, dayLayout()),
    parseDay: typed => readDay(typed, dayLayout()),
    dayLayout,
    date: local,
    time: instant => local(instant, 'time'),
    dateTime: (instant, style) =>
      // Without the comma, the date's last digits read as part of the hour.
      `${local(instant, style)}, ${local(instant, 'time')}`,
  };
};
