import moment from 'moment';

export const DAY_MS = 86_400_000;

export const PERIOD_KINDS = ['day', 'week', 'month'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** A run of calendar days, both ends included. */
export interface Period {
  from: string;
  to: string;
}

const dayOf = (utc: moment.Moment): string => utc.toISOString().slice(0, 10);

// `Date.parse` is much faster than moment's own parser.
const parseDay = (day: string): moment.Moment => moment.utc(Date.parse(day));

export const toInstant = (epochMs: number): string =>
  new Date(epochMs).toISOString();

/** The calendar day of an instant, `utcOffsetMinutes` east of UTC. */
export const localDay = (epochMs: number, utcOffsetMinutes: number): string =>
  toInstant(epochMs + utcOffsetMinutes * 60_000).slice(0, 10);

export const shiftDay = (
  day: string,
  count: number,
  unit: PeriodKind = 'day',
): string => dayOf(parseDay(day).add(count, unit));

/** The day, week or month that holds `day`. Weeks start on Monday. */
export const periodOf = (kind: PeriodKind, day: string): Period => {
  const unit = kind === 'week' ? 'isoWeek' : kind;
  return {
    from: dayOf(parseDay(day).startOf(unit)),
    to: dayOf(parseDay(day).endOf(unit)),
  };
};

export const listDays = ({from, to}: Period): string[] => {
  const firstDayMs = Date.parse(from);
  const dayCount = (Date.parse(to) - firstDayMs) / DAY_MS + 1;
  return Array.from({length: dayCount}, (_, index) =>
    localDay(firstDayMs + index * DAY_MS, 0),
  );
};
