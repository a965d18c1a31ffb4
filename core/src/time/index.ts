import moment from 'moment';

export type PeriodKind = 'day' | 'week' | 'month';

/** A run of calendar days, both ends included. */
export interface Period {
  from: string;
  to: string;
}

const dayOf = (utc: moment.Moment): string => utc.toISOString().slice(0, 10);

export const toInstant = (epochMs: number): string =>
  new Date(epochMs).toISOString();

/** The calendar day of an instant, `utcOffsetMinutes` east of UTC. */
export const localDay = (epochMs: number, utcOffsetMinutes: number): string =>
  toInstant(epochMs + utcOffsetMinutes * 60_000).slice(0, 10);

export const shiftDay = (
  day: string,
  count: number,
  unit: PeriodKind = 'day',
): string => dayOf(moment.utc(day).add(count, unit));

/** The day, week or month that holds `day`. Weeks start on Monday. */
export const periodOf = (kind: PeriodKind, day: string): Period => {
  const unit = kind === 'week' ? 'isoWeek' : kind;
  return {
    from: dayOf(moment.utc(day).startOf(unit)),
    to: dayOf(moment.utc(day).endOf(unit)),
  };
};

export const daysOf = ({from, to}: Period): string[] => {
  // Parsing is moment's slowest step, so `from` is parsed once and cloned.
  const firstDay = moment.utc(from);
  const dayCount = moment.utc(to).diff(firstDay, 'days') + 1;
  return Array.from({length: dayCount}, (_, index) =>
    dayOf(firstDay.clone().add(index, 'day')),
  );
};
