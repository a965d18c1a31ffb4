import {dayField} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {toAsciiDigits} from '@farestub/core/text';

export type DayPart = 'year' | 'month' | 'day';

/** How a locale writes a date in digits. */
export interface DayLayout {
  order: DayPart[];
  separator: string;
}

const ISO_ORDER: DayPart[] = ['year', 'month', 'day'];
const SAMPLE_DAY = '2030-12-25';

const partOf = (day: string, part: DayPart): string =>
  day.split('-')[ISO_ORDER.indexOf(part)] ?? '';

/** Read off a sample, since Hermes has no dependable `formatToParts`. */
export const dayLayoutOf = (localeTag: string): DayLayout => {
  const sample = new Intl.DateTimeFormat(localeTag, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  }).format(Date.parse(SAMPLE_DAY));
  const place = (part: DayPart): number =>
    sample.indexOf(partOf(SAMPLE_DAY, part));
  return {
    order: [...ISO_ORDER].sort((a, b) => place(a) - place(b)),
    separator: /[./-]/.exec(sample)?.[0] ?? '/',
  };
};

export const writeDay = (day: string, {order, separator}: DayLayout): string =>
  order.map(part => partOf(day, part)).join(separator);

/** Reads a date in the locale's order, with any separators or none, or an ISO date. */
export const readDay = (typed: string, layout: DayLayout): string => {
  const unseparated = new RegExp(
    `^${layout.order.map(part => (part === 'year' ? '(\\d{4}|\\d\\d)' : '(\\d\\d)')).join('')}$`,
  );
  const text = toAsciiDigits(typed).trim();
  const numbers =
    unseparated.exec(text)?.slice(1) ?? text.split(/[\s,./-]+/).filter(Boolean);
  const order = numbers[0]?.length === 4 ? ISO_ORDER : layout.order;
  const day = ISO_ORDER.map(part => {
    const digits = numbers[order.indexOf(part)] ?? '';
    return part === 'year'
      ? digits.replace(/^\d\d$/, '20$&')
      : digits.padStart(2, '0');
  }).join('-');
  if (numbers.length !== 3 || !dayField.safeParse(day).success) {
    const example = writeDay(SAMPLE_DAY, layout);
    throw new Refusal('dayInvalid', `Write a real date, such as ${example}`, {
      example,
    });
  }
  return day;
};
