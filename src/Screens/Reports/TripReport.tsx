import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {routeLabel} from '@farestub/core/reports';
import {ListRow, Loaded, Screen, Skeleton} from '../../Components';
import type {ListRowProps} from '../../Components';
import {useAppSelector, useServices} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {TripDetails} from './TripDetails';
import {BelowFold} from './parts/BelowFold';
import {PrintButton} from './parts/PrintButton';
import {SalesOverview} from './parts/SalesOverview';
import {useReport} from './parts/useReport';

const SYNC_LOOKS = {
  local: {icon: 'cellphone', tone: 'neutral'},
  open: {icon: 'cloud-sync-outline', tone: 'primary'},
  closed: {icon: 'cloud-upload-outline', tone: 'warning'},
  synced: {icon: 'cloud-check-outline', tone: 'success'},
} satisfies Record<string, Pick<ListRowProps, 'icon' | 'tone'>>;

export const TripReport = ({
  route,
  navigation,
}: ScreenProps<'TripReport'>): ReactNode => {
  const {t} = useTranslation();
  const {reports, ledger} = useServices();
  const {tripId} = route.params;
  const linkedTo = useAppSelector(state => state.ledger.device.operatorId);
  const loader = useReport(async () => {
    const [report, {book}] = await Promise.all([
      reports.trip(tripId),
      ledger.trip(tripId),
    ]);
    return {report, soldFor: book.operatorId};
  }, [tripId]);
  const {data} = loader;

  return (
    <Screen
      title={t('sheet.titles.trip')}
      subtitle={data && routeLabel(data.report.trip)}
      footer={data && <PrintButton kind="trip" report={() => data.report} />}>
      <Loaded loader={loader} skeleton={<Skeleton card={240} rows={2} />}>
        {({report, soldFor}) => {
          const standing = soldFor ? report.trip.status : 'local';
          return (
            <>
              <SalesOverview report={report} />
              <BelowFold>
                <TripDetails report={report}>
                  <ListRow
                    {...SYNC_LOOKS[standing]}
                    title={t(`reports.tripSync.${standing}`)}
                    onPress={
                      soldFor && soldFor === linkedTo
                        ? () => navigation.navigate('SyncStatus')
                        : undefined
                    }
                  />
                </TripDetails>
              </BelowFold>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
};
