import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {serialSpan} from '@farestub/core/reports';
import type {StageRow, TripReport} from '@farestub/core/reports';
import {Badge, Divided, ListRow} from '../../Components';
import {useAppNavigation, useFormat} from '../../hooks';
import {BelowFold} from './parts/BelowFold';
import {Figures, RowCard, findSection} from './parts/Figures';
import {Hero} from './parts/Hero';
import {SalesBreakdown, SalesSummary} from './parts/Sales';
import {SalesChart} from './parts/SalesChart';
import type {Bar} from './parts/SalesChart';

const MOST_BARS = 30;

/** On a long route, neighbouring stages share a bar. */
const stageBars = (stages: StageRow[]): Bar[] => {
  const size = Math.ceil(stages.length / MOST_BARS);
  return stages.flatMap(({name}, index) => {
    if (index % size > 0) {
      return [];
    }
    const run = stages.slice(index, index + size);
    const lastName = run[run.length - 1]?.name ?? name;
    return {
      amount: run.reduce((sum, {amount}) => sum + amount, 0),
      name: () => (run.length > 1 ? `${name} – ${lastName}` : name),
      tick: () => (index === 0 ? name : lastName),
    };
  });
};

interface Props {
  report: TripReport;
  /** More rows, under the one that leads to the tickets. */
  children: ReactNode;
}

export const TripFigures = ({report, children}: Props): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const format = useFormat();
  const {trip, totals, serials, byStage, sheet} = report;
  const open = trip.status === 'open';
  return (
    <>
      <Hero
        label={t('sheet.sales')}
        value={format.money(totals.sales.amount, trip.currency)}
        badge={
          <Badge
            tone={open ? 'success' : 'primary'}
            icon={open ? 'bus' : 'clock-outline'}
            label={
              open
                ? `${trip.routeCode} · ${t('sheet.stillOpen')}`
                : format.dateTime(trip.startedAt, 'dayMonth')
            }
          />
        }>
        <SalesChart
          label={t('reports.charts.stages')}
          bars={stageBars(byStage)}
          currency={trip.currency}
        />
      </Hero>
      <SalesSummary report={report} />
      <RowCard>
        <Divided>
          <ListRow
            icon="ticket-outline"
            title={t('sheet.tickets')}
            subtitle={
              serials ? serialSpan(serials.first, serials.last) : undefined
            }
            onPress={() => navigate('Tickets', {tripId: trip.id})}
          />
          {children}
        </Divided>
      </RowCard>
      <BelowFold>
        <SalesBreakdown report={report} />
        <Figures section={findSection(sheet, 'facts')} />
      </BelowFold>
    </>
  );
};
