import {useTranslation} from 'react-i18next';
import type {PeriodReport, StageRow, TripReport} from '@farestub/core/reports';
import {useAppNavigation, useFormat} from '../../../hooks';
import type {Bar, SalesSeries} from './SalesChart';

const MAX_STAGE_BARS = 30;

/** On a long route, adjacent stages share a bar. */
const createStageBars = (stages: StageRow[]): Bar[] => {
  const stagesPerBar = Math.ceil(stages.length / MAX_STAGE_BARS);
  return stages.flatMap(({name}, index) => {
    if (index % stagesPerBar > 0) {
      return [];
    }
    const group = stages.slice(index, index + stagesPerBar);
    const lastName = group[group.length - 1]?.name ?? name;
    return {
      amount: group.reduce((sum, {amount}) => sum + amount, 0),
      getName: () => (group.length > 1 ? `${name} – ${lastName}` : name),
      getTick: () => (index === 0 ? name : lastName),
    };
  });
};

/** A trip's sales by stage, a day's by trip, or a week's or month's by day. */
export const useSalesSeries = (
  report: TripReport | PeriodReport,
  onOpenDay?: (day: string) => void,
): SalesSeries => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const format = useFormat();
  if ('trip' in report) {
    return {
      id: report.trip.id,
      label: t('reports.charts.stages'),
      bars: createStageBars(report.byStage),
    };
  }

  const {kind, from} = report.period;
  const id = `${kind}:${from}:${report.currency.code}`;
  if (kind === 'day') {
    return {
      id,
      label: t('reports.charts.trips'),
      bars: report.trips.map(({trip, totals}) => ({
        amount: totals.sales.amount,
        getName: () => `${format.time(trip.startedAt)} · ${trip.routeCode}`,
        getTick: () => format.time(trip.startedAt),
        open: () => navigate('TripReport', {tripId: trip.id}),
      })),
    };
  }
  return {
    id,
    label: t('reports.charts.days'),
    maxTickCount: kind === 'week' ? report.byDay.length : undefined,
    bars: report.byDay.map(({day, sales}) => ({
      amount: sales.amount,
      getName: () =>
        `${format.day(day, 'weekday')}, ${format.day(day, 'dayMonth')}`,
      getTick: () => format.day(day, kind === 'week' ? 'weekday' : 'dayMonth'),
      open: onOpenDay && (() => onOpenDay(day)),
    })),
  };
};
