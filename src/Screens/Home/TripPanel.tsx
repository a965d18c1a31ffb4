import {memo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {routeLabel} from '@farestub/core/reports';
import {Badge, Button, Row, Text} from '../../Components';
import {SPACE} from '../../constant';
import {useAppNavigation, useAppSelector} from '../../hooks';
import {selectTrip} from '../../redux/ledgerSlice';

export const TripPanel = memo((): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const trip = useAppSelector(selectTrip);
  if (!trip) {
    return (
      <Button
        icon="play"
        label={t('home.start')}
        onPress={() => navigation.navigate('RoutePicker')}
      />
    );
  }
  return (
    <>
      <Row gap={SPACE.small} style={styles.trip}>
        <Text weight="bold" numberOfLines={1} style={styles.route}>
          {routeLabel(trip)}
        </Text>
        <Badge tone="success" icon="bus" label={t('home.tripOpen')} />
      </Row>
      <Button
        icon="ticket-outline"
        label={t('home.resume')}
        onPress={() => navigation.navigate('Ticketing')}
      />
    </>
  );
});

const styles = StyleSheet.create({
  trip: {marginTop: -SPACE.tight, paddingLeft: SPACE.tight},
  route: {flex: 1},
});
