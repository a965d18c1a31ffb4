import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PeriodReport, TripReport} from '@farestub/core/reports';
import {Badge} from '../../../Components';
import {useFormat} from '../../../hooks';
import {Hero} from './Hero';
import {SalesSummary} from './Sales';
import {SalesChart} from './SalesChart';
import {useSalesSeries} from './useSalesSeries';

interface Props {
  report: TripReport | PeriodReport;
  onOpenDay?(day: string): void;
}

/**
 * The total, chart and counts of a report. Trips and periods share it, so
 * switching between them updates the mounted views and does not replace them.
 */
export const SalesOverview = ({report, onOpenDay}: Props): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const series = useSalesSeries(report, onOpenDay);
  const {currency} = 'trip' in report ? report.trip : report;
  return (
    <>
      <Hero
        label={t('sheet.sales')}
        value={format.money(report.totals.sales.amount, currency)}
        badge={<ReportBadge report={report} />}>
        <SalesChart series={series} currency={currency} />
      </Hero>
      <SalesSummary report={report} />
    </>
  );
};

const ReportBadge = ({report}: Pick<Props, 'report'>): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  if ('period' in report) {
    const count = report.tripIds.length;
    const label = t('reports.tripCount', {count, shown: format.number(count)});
    return <Badge tone="primary" icon="bus" label={label} />;
  }

  const {status, routeCode, startedAt} = report.trip;
  if (status === 'open') {
    const label = `${routeCode} · ${t('sheet.stillOpen')}`;
    return <Badge tone="success" icon="bus" label={label} />;
  }
  const label = format.dateTime(startedAt, 'dayMonth');
  return <Badge tone="primary" icon="clock-outline" label={label} />;
};
