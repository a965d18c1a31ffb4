import {memo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PeriodReport, TripReport} from '@farestub/core/reports';
import {EmptyState, ListRow} from '../../Components';
import {useAppNavigation} from '../../hooks';
import {NoTrip} from './NoTrip';
import {TripDetails} from './TripDetails';
import {BelowFold} from './parts/BelowFold';
import {Figures, findSection} from './parts/Figures';
import {SalesBreakdown} from './parts/Sales';
import {SalesOverview} from './parts/SalesOverview';
import {TripRows} from './parts/TripRows';

interface Props {
  /** `null` on the trip tab when no trip is open. */
  report: TripReport | PeriodReport | null;
  onOpenDay(day: string): void;
}

/** The contents of the Reports screen's selected tab. */
export const ReportBody = memo(({report, onOpenDay}: Props): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const openAllTrips = (): void => navigate('AllTrips');
  if (!report) {
    return <NoTrip message={t('reports.noTripAdvice')} />;
  }
  if ('period' in report && report.tripIds.length === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t(`reports.empty.${report.period.kind}`)}
        message={t('reports.emptyAdvice')}
        action={{label: t('reports.allTrips'), onPress: openAllTrips}}
      />
    );
  }

  return (
    <>
      <SalesOverview report={report} onOpenDay={onOpenDay} />
      <BelowFold>
        {'trip' in report ? (
          <TripDetails report={report}>
            <ListRow
              icon="clipboard-check-outline"
              title={t('sheet.titles.check')}
              onPress={() => navigate('CheckReport')}
            />
            <ListRow
              icon="history"
              title={t('reports.allTrips')}
              onPress={openAllTrips}
            />
          </TripDetails>
        ) : (
          <>
            <TripRows report={report} />
            <Figures
              section={findSection(report.sheet, 'days')}
              onOpen={onOpenDay}
            />
            <SalesBreakdown sortStagesBySales report={report} />
          </>
        )}
      </BelowFold>
    </>
  );
});
