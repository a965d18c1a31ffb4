import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {routeLabel} from '@farestub/core/reports';
import {EmptyState, ListRow, Screen} from '../../Components';
import {useFormat, useServices} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {PagedList} from './parts/PagedList';

export const AllTrips = ({navigation}: ScreenProps<'AllTrips'>): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const format = useFormat();
  return (
    <Screen title={t('reports.allTrips')} scroll={false}>
      <PagedList
        load={reports.recentTrips}
        keyOf={({trip}) => trip.id}
        empty={
          <EmptyState
            icon="bus-stop"
            title={t('reports.noTrips')}
            action={{
              label: t('reports.startTrip'),
              icon: 'play',
              onPress: () => navigation.navigate('RoutePicker'),
            }}
          />
        }>
        {({trip, totals: {sales}}) => (
          <ListRow
            title={routeLabel(trip)}
            subtitle={format.dateTime(trip.startedAt)}
            value={format.money(sales.amount, trip.currency)}
            valueNote={
              trip.status === 'open'
                ? t('sheet.stillOpen')
                : t('sheet.ticketCount', {
                    count: sales.tickets,
                    shown: format.number(sales.tickets),
                  })
            }
            onPress={() => navigation.navigate('TripReport', {tripId: trip.id})}
          />
        )}
      </PagedList>
    </Screen>
  );
};
