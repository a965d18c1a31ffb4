import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Trip} from '@farestub/core/model';
import {routeLabel} from '@farestub/core/reports';
import {Button, Divided, IconButton, ListRow, Sheet} from '../../Components';
import {useAppNavigation} from '../../hooks';

export const TripMenu = ({trip}: {trip: Trip}): ReactNode => {
  const {t} = useTranslation();
  const {navigate, popTo} = useAppNavigation();
  const [open, setOpen] = useState(false);
  const leaving = (go: () => void) => (): void => {
    setOpen(false);
    go();
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('ticketing.menu.open')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={routeLabel(trip)}
        subtitle={[
          t(`directions.${trip.direction}`),
          trip.vehicleNo,
          trip.staffName,
        ]
          .filter(Boolean)
          .join(' · ')}
        onClose={() => setOpen(false)}>
        <View>
          <Divided>
            <ListRow
              icon="ticket-outline"
              title={t('ticketing.menu.tickets')}
              onPress={leaving(() => navigate('Tickets', {tripId: trip.id}))}
            />
            <ListRow
              icon="clipboard-check-outline"
              title={t('ticketing.menu.check')}
              onPress={leaving(() => navigate('CheckReport'))}
            />
            <ListRow
              icon="receipt-text-outline"
              title={t('tabs.Expenses')}
              onPress={leaving(() => navigate('TripExpenses'))}
            />
            <ListRow
              icon="chart-box-outline"
              title={t('tabs.Reports')}
              onPress={leaving(() => navigate('TripReports'))}
            />
            <ListRow
              icon="home-outline"
              title={t('tabs.Home')}
              onPress={leaving(() => popTo('Tabs', {screen: 'Home'}))}
            />
          </Divided>
        </View>
        <Button
          variant="dangerQuiet"
          icon="flag-checkered"
          label={t('ticketing.menu.endTrip')}
          onPress={leaving(() => navigate('EndTrip'))}
        />
      </Sheet>
    </>
  );
};
