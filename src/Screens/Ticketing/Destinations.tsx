import {FlashList} from '@shopify/flash-list';
import {memo, useMemo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {adultFare} from '@farestub/core/fares';
import {EmptyState, Text, Touchable} from '../../Components';
import type {TextProps} from '../../Components/Text';
import {RADIUS, SPACE} from '../../constant';
import {
  themedStyles,
  useAppDispatch,
  useAppSelector,
  useFormat,
  useHaptics,
  useLatest,
} from '../../hooks';
import {useListFromTop} from '../../hooks/useListFromTop';
import {saleEntered} from '../../redux/saleSlice';
import type {Journey, JourneyStop} from './journey';
import {SHORT_LABEL_LENGTH} from './stopLabels';
import {useBoardingOrder} from './useBoardingOrder';

const HALF_GAP = 3;
/** Less than FlashList's default, since a stage change renders every mounted tile. */
const DRAW_DISTANCE = 120;
const MAX_LABEL_LINES = 4;
/** A longer fare would touch the stage number, which then takes its own line. */
const MAX_INLINE_FARE_LENGTH = 10;

/** Returns the largest text variant in which `fareText` fits beside the stage number. */
const getFareVariant = (fareText: string): TextProps['variant'] => {
  if (fareText.length <= 6) {
    return 'subheading';
  }
  return fareText.length <= 7 ? 'label' : 'small';
};

export const Destinations = ({journey}: {journey: Journey}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const fromOrder = useBoardingOrder(journey);
  const stops = useMemo(
    () => journey.stopsAfter(fromOrder),
    [journey, fromOrder],
  );
  const listProps = useListFromTop<JourneyStop>(fromOrder);
  const {route, currency} = journey.tariff;
  const choose = useLatest((toOrder: number) => {
    haptics.play('tap');
    dispatch(saleEntered({fromOrder, toOrder}));
  });

  return (
    <View
      role="group"
      aria-label={t('ticketing.destinations')}
      style={styles.grid}>
      <FlashList
        // Cells are keyed by index. With a `keyExtractor`, FlashList's recycler
        // leaves duplicate cells when every index shifts.
        {...listProps}
        data={stops}
        numColumns={3}
        drawDistance={DRAW_DISTANCE}
        persistentScrollbar
        ListEmptyComponent={
          <EmptyState icon="flag-checkered" title={t('ticketing.lastStage')} />
        }
        renderItem={({item}) => {
          const fare = adultFare(route, {fromOrder, toOrder: item.order});
          return (
            <Tile
              // Remounting cancels a press that began before the stops shifted.
              key={fromOrder}
              stop={item}
              fare={fare === null ? null : format.money(fare, currency)}
              onChoose={choose}
            />
          );
        }}
      />
    </View>
  );
};

interface TileProps {
  stop: JourneyStop;
  fare: string | null;
  onChoose(order: number): void;
}

/** Each tile watches the choice itself, so that a sale redraws one tile and not the list. */
const Tile = memo(({stop, fare, onChoose}: TileProps): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {order, name, label} = stop;
  const chosen = useAppSelector(state => state.sale.toOrder === order);
  const price = fare ?? t('refusals.fareNotSet');
  const fareInk = fare === null ? 'warning' : 'primary';
  const state = {
    'aria-pressed': chosen,
    accessibilityState: {selected: chosen},
  };
  return (
    <Touchable
      {...state}
      aria-label={t('ticketing.tile', {name, order, fare: price})}
      onPress={() => onChoose(order)}
      style={[styles.tile, chosen && styles.chosen]}>
      <Text
        variant="caption"
        weight="bold"
        color={chosen ? 'onPrimary' : 'text'}
        numberOfLines={MAX_LABEL_LINES}
        style={
          label.length > SHORT_LABEL_LENGTH ? styles.longName : styles.name
        }>
        {label}
      </Text>
      <View
        style={
          price.length > MAX_INLINE_FARE_LENGTH
            ? styles.stackedFooter
            : styles.footer
        }>
        <Text
          variant={getFareVariant(price)}
          weight={fare === null ? 'semiBold' : 'extraBold'}
          color={chosen ? 'onPrimary' : fareInk}
          numberOfLines={fare === null ? 2 : 1}
          adjustsFontSizeToFit
          style={styles.fare}>
          {price}
        </Text>
        {fare !== null && (
          <Text
            variant="small"
            align="right"
            color={chosen ? 'onPrimary' : 'muted'}>
            {order}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  grid: {flex: 1, marginHorizontal: -HALF_GAP},
  tile: {
    flexGrow: 1,
    minHeight: 66,
    marginHorizontal: HALF_GAP,
    marginBottom: HALF_GAP * 2,
    paddingHorizontal: SPACE.small,
    paddingTop: 6,
    paddingBottom: SPACE.tight,
    justifyContent: 'space-between',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  chosen: {backgroundColor: colors.primary, borderColor: colors.primary},
  name: {lineHeight: 16},
  longName: {fontSize: 12, lineHeight: 14},
  footer: {flexDirection: 'row', alignItems: 'baseline'},
  stackedFooter: {flexDirection: 'column-reverse'},
  fare: {flexGrow: 1, flexShrink: 1},
}));
