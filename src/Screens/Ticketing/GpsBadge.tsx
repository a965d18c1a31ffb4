import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Touchable} from '../../Components';
import {SIZE} from '../../constant';
import {useAction, useAppSelector, useConfirm, useServices} from '../../hooks';
import type {Journey, JourneyStop} from './journey';

const LOOKS = {
  on: {tone: 'success', icon: 'crosshairs-gps'},
  off: {tone: 'neutral', icon: 'crosshairs-off'},
  offer: {tone: 'warning', icon: 'map-marker-question'},
} as const;

/** A longer label can be truncated, so it follows the question mark instead of preceding it. */
const MAX_INLINE_LABEL_LENGTH = 14;

export const GpsBadge = ({journey}: {journey: Journey}): ReactNode => {
  const {t} = useTranslation();
  const {trips, ports} = useServices();
  const confirm = useConfirm();
  const {status, offeredOrder} = useAppSelector(state => state.gps);
  const signal = status === 'on' ? 'on' : 'off';
  const formatOffer = ({order, label: name}: JourneyStop): string =>
    name.length > MAX_INLINE_LABEL_LENGTH
      ? t('ticketing.gps.offerByNumber', {order, name})
      : t('ticketing.gps.offer', {name});
  const label =
    offeredOrder === null
      ? t(`ticketing.gps.${signal}`)
      : formatOffer(journey.stopAt(offeredOrder));

  const press = useAction(async () => {
    const advice = {
      title: label,
      message: t(`ticketing.gps.advice.${status}`),
      icon: LOOKS[signal].icon,
    };
    if (offeredOrder !== null) {
      await trips.advanceTo(offeredOrder);
    } else if (status !== 'denied') {
      await confirm({
        ...advice,
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    } else if (
      await confirm({...advice, confirmLabel: t('ticketing.gps.openSettings')})
    ) {
      await ports.device.openSettings();
    }
  });

  return (
    <Touchable aria-live="polite" onPress={press.run} style={styles.target}>
      <Badge
        label={label}
        {...LOOKS[offeredOrder === null ? signal : 'offer']}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // A full-size target that takes only the badge's height in its row.
  target: {
    flexShrink: 1,
    height: SIZE.target,
    marginVertical: -SIZE.target / 4,
    marginRight: 'auto',
    justifyContent: 'center',
  },
});
