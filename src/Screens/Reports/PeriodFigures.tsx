import {memo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PeriodReport} from '@farestub/core/reports';
import {Badge, EmptyState} from '../../Components';
import {useAppNavigation, useFormat} from '../../hooks';
import {BelowFold} from './parts/BelowFold';
import {Figures, findSection} from './parts/Figures';
import {Hero} from './parts/Hero';
import {SalesBreakdown, SalesSummary} from './parts/Sales';
import {SalesChart} from './parts/SalesChart';
import type {Bar} from './parts/SalesChart';
import {TripRows} from './parts/TripRows';

interface Props {
  report: PeriodReport;
  onOpenDay(day: string): void;
}

export const PeriodFigures = memo(({report, onOpenDay}: Props): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const format = useFormat();
  const {
    period: {kind, from},
    currency,
    totals,
    trips,
    byDay,
    sheet,
  } = report;
  if (trips.length === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t(`reports.empty.${kind}`)}
        message={t('reports.emptyAdvice')}
        action={{
          label: t('reports.allTrips'),
          onPress: () => navigate('AllTrips'),
        }}
      />
    );
  }

  const parts = kind === 'day' ? 'trips' : 'days';
  const bars: Bar[] =
    parts === 'trips'
      ? trips.map(({trip, totals: {sales}}) => ({
          amount: sales.amount,
          name: () => `${format.time(trip.startedAt)} · ${trip.routeCode}`,
          tick: () => format.time(trip.startedAt),
          open: () => navigate('TripReport', {tripId: trip.id}),
        }))
      : byDay.map(({day, totals: {sales}}) => ({
          amount: sales.amount,
          name: () =>
            `${format.day(day, 'weekday')}, ${format.day(day, 'dayMonth')}`,
          tick: () => format.day(day, kind === 'week' ? 'weekday' : 'dayMonth'),
          open: () => onOpenDay(day),
        }));
  const tripCount = t('reports.tripCount', {
    count: trips.length,
    shown: format.number(trips.length),
  });

  return (
    <>
      <Hero
        label={t('sheet.sales')}
        value={format.money(totals.sales.amount, currency)}
        badge={<Badge tone="primary" icon="bus" label={tripCount} />}>
        <SalesChart
          key={kind + from}
          label={t(`reports.charts.${parts}`)}
          bars={bars}
          mostTicks={kind === 'week' ? bars.length : undefined}
          currency={currency}
        />
      </Hero>
      <SalesSummary report={report} />
      <BelowFold>
        {parts === 'trips' ? (
          <TripRows report={report} />
        ) : (
          <Figures section={findSection(sheet, parts)} onOpen={onOpenDay} />
        )}
        <SalesBreakdown sortStagesBySales report={report} />
      </BelowFold>
    </>
  );
});
