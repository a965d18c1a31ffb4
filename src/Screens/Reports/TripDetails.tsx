import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {serialSpan} from '@farestub/core/reports';
import type {TripReport} from '@farestub/core/reports';
import {Divided, ListRow} from '../../Components';
import {useAppNavigation} from '../../hooks';
import {Figures, RowCard, findSection} from './parts/Figures';
import {SalesBreakdown} from './parts/Sales';

interface Props {
  report: TripReport;
  /** More rows, under the one that leads to the tickets. */
  children: ReactNode;
}

/** The part of a trip's report that follows its `SalesOverview`. */
export const TripDetails = ({report, children}: Props): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {trip, serials, sheet} = report;
  return (
    <>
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

      <SalesBreakdown report={report} />
      <Figures section={findSection(sheet, 'facts')} />
    </>
  );
};
