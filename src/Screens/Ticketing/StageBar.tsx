import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {stepOrder} from '@farestub/core/stages';
import {IconButton, Text, Touchable} from '../../Components';
import {SIZE, SPACE} from '../../constant';
import {useAppNavigation, useHaptics, useServices} from '../../hooks';
import {TripMenu} from './TripMenu';
import type {Journey} from './journey';
import {useMoveBack} from './useMoveBack';
import {useSingleTap} from './useSingleTap';

const FITS_ONE_LINE = 17;

export const StageBar = ({journey}: {journey: Journey}): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {trips} = useServices();
  const haptics = useHaptics();
  const {trip, stops, stopAt} = journey;
  const {order, name, label} = stopAt(trip.currentStageOrder);
  const total = stops.length;
  const previous = stepOrder(trip.direction, total, order, -1);
  const next = stepOrder(trip.direction, total, order, 1);
  const moveBack = useMoveBack();
  const advance = useSingleTap(() => {
    haptics.play('tap');
    return trips.advanceTo(next ?? order);
  });
  const long = label.length > FITS_ONE_LINE;

  return (
    <View style={styles.bar}>
      <IconButton
        icon="skip-previous"
        variant="outline"
        label={t('ticketing.stage.previous')}
        disabled={previous === null}
        onPress={() => moveBack.run(stopAt(previous ?? order))}
      />
      <Touchable
        aria-label={t('ticketing.stage.label', {order, total, name})}
        aria-live="polite"
        onPress={() => navigation.navigate('StopView')}
        style={styles.stage}>
        <Text variant="small" color="muted" align="center" numberOfLines={1}>
          {t('ticketing.stage.position', {order, total})}
        </Text>
        <Text
          variant="heading"
          weight="extraBold"
          align="center"
          numberOfLines={long ? 2 : 1}
          style={long && styles.long}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="skip-next"
        variant="secondary"
        label={t('ticketing.stage.next')}
        disabled={next === null || advance.busy}
        onPress={advance.run}
      />
      <TripMenu trip={trip} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.gap},
  stage: {
    flex: 1,
    minHeight: SIZE.button,
    justifyContent: 'center',
    paddingHorizontal: SPACE.small,
  },
  long: {fontSize: 14, lineHeight: 17},
});
