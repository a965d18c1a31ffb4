import {CommonActions, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {routeLabel} from '@farestub/core/reports';
import type {TripReport} from '@farestub/core/reports';
import {oppositeOf} from '@farestub/core/stages';
import {
  Button,
  Card,
  IconDisc,
  KeyValue,
  Row,
  Screen,
  Text,
} from '../../Components';
import {SPACE} from '../../constant';
import {useAction, useAppNavigation, useFormat} from '../../hooks';
import {useStartTrip} from '../../hooks/useStartTrip';
import {findSection} from './parts/Figures';

interface Props {
  report: TripReport;
  /** How the printing of the report stands. */
  children: ReactNode;
}

export const TripEnded = ({
  report: {trip, sheet},
  children,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {key} = useRoute();
  const format = useFormat();
  const startTrip = useStartTrip();
  const {routeId, direction, vehicleNo, notes, day, startedAt, endedAt} = trip;
  const turnRound = useAction(() =>
    startTrip({routeId, direction: oppositeOf(direction), vehicleNo, notes}),
  );

  // Ticketing lies underneath with nothing left to sell, so Back must not find it.
  useEffect(() => {
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        (route, index) => index === 0 || route.key === key,
      );
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  }, [navigation, key]);

  return (
    <Screen
      footer={
        <>
          <Button
            icon="swap-horizontal"
            label={t('endTrip.returnTrip')}
            busy={turnRound.busy}
            onPress={turnRound.run}
          />
          <Row equal gap={SPACE.small}>
            <Button
              compact
              variant="secondary"
              icon="cash-multiple"
              label={t('cashUp.open')}
              onPress={() => navigation.navigate('CashUp', {day})}
            />
            <Button
              compact
              variant="secondary"
              icon="home-variant-outline"
              label={t('tabs.Home')}
              onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
            />
          </Row>
        </>
      }>
      <View style={styles.done}>
        <IconDisc name="flag-checkered" tone="success" size={64} />
        <Text role="heading" variant="title" align="center">
          {t('endTrip.ended')}
        </Text>
        <View>
          <Text color="muted" align="center" numberOfLines={2}>
            {routeLabel(trip)}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {format.time(startedAt)} – {format.time(endedAt ?? startedAt)}
          </Text>
        </View>
      </View>
      {children}
      <Card>
        {findSection(sheet, 'summary')?.rows.map(
          ({id, label, value, strong}) => (
            <KeyValue key={id} label={label} value={value} strong={strong} />
          ),
        )}
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  done: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    paddingTop: SPACE.small,
  },
});
