import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routeLabel} from '@farestub/core/reports';
import {Divided, ListRow, Loaded, Section, Skeleton} from '../../Components';
import {useAppNavigation, useAppSelector, useFormat} from '../../hooks';
import type {Loader} from '../../hooks';
import type {RecentTrip} from '../../service/reports/reports';
import {useCounted} from './useCounted';

interface Props {
  trips: Loader<RecentTrip[]>;
  today: string;
}

export const RecentTrips = ({trips, today}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const counted = useCounted();
  const linked = useAppSelector(state => state.ledger.device.mode === 'linked');
  const seeAll = {
    label: t('home.allReports'),
    onPress: () => navigation.navigate('Tabs', {screen: 'Reports'}),
  };

  const row = ({trip, totals: {sales}}: RecentTrip): ReactNode => {
    const started =
      trip.day === today
        ? format.time(trip.startedAt)
        : format.dateTime(trip.startedAt, 'dayMonth');
    // A trip sold while standalone has no version, and goes nowhere.
    const syncs = linked && trip.configVersion > 0;
    const syncNote = t(
      trip.status === 'synced' ? 'home.tripSynced' : 'home.tripUnsynced',
    );
    return (
      <ListRow
        key={trip.id}
        icon="bus"
        title={routeLabel(trip)}
        subtitle={`${started} · ${t('home.tickets', counted(sales.tickets))}`}
        value={format.money(sales.amount, trip.currency)}
        valueNote={syncs ? syncNote : undefined}
        chevron={false}
        onPress={() => navigation.navigate('TripReport', {tripId: trip.id})}
      />
    );
  };

  return (
    <Section
      title={t('home.recent')}
      action={trips.data?.length ? seeAll : undefined}>
      <View>
        <Loaded loader={trips} skeleton={<Skeleton rows={2} />}>
          {items =>
            items.length > 0 ? (
              <Divided>{items.map(row)}</Divided>
            ) : (
              <ListRow
                icon="bus"
                tone="neutral"
                title={t('home.noTrips')}
                subtitle={t('home.noTripsAdvice')}
              />
            )
          }
        </Loaded>
      </View>
    </Section>
  );
};
