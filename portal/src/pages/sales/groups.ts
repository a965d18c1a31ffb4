import type {
  SalesFilter,
  SalesGroup,
  SalesRow,
} from '@farestub/core/api/reports';
import {listDays, periodOf} from '@farestub/core/time';
import type {Period, PeriodKind} from '@farestub/core/time';
import type {Format} from '../../format';
import type {UrlChanges} from '../../hooks';
import {vehicleOf} from '../labels';

export const GROUP_LABELS: Record<SalesGroup, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  route: 'Route',
  vehicle: 'Vehicle',
  conductor: 'Conductor',
};

export const isByTime = (group: SalesGroup): group is PeriodKind =>
  group === 'day' || group === 'week' || group === 'month';

/** The part of a row's week or month that lies inside the report. */
export const spanOf = (
  kind: PeriodKind,
  key: string,
  report: Period,
): Period => {
  const {from, to} = periodOf(kind, key);
  return {
    from: from < report.from ? report.from : from,
    to: to > report.to ? report.to : to,
  };
};

/** The key of every day, week or month of a report. The API leaves out those with no trip. */
export const keysOver = (kind: PeriodKind, report: Period): string[] => [
  ...new Set(listDays(report).map(day => periodOf(kind, day).from)),
];

type Named = Pick<SalesRow, 'key' | 'label'>;

export const nameOf = (
  {key, label}: Named,
  filter: SalesFilter,
  format: Format,
): string => {
  if (isByTime(filter.groupBy)) {
    return format.period(spanOf(filter.groupBy, key, filter));
  }
  return filter.groupBy === 'vehicle' ? vehicleOf({vehicleNo: key}) : label;
};

/** The filters that narrow a list of trips to one row's. */
export const narrowingTo = (
  {key, label}: Named,
  filter: SalesFilter,
): UrlChanges => {
  switch (filter.groupBy) {
    case 'route':
      return {routeId: key, route: label};
    case 'vehicle':
      return {vehicleNo: key};
    case 'conductor':
      return {staffId: key, conductor: label};
    default:
      return {...spanOf(filter.groupBy, key, filter)};
  }
};
