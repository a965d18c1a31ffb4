import {useEffect, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {adultFare} from '@farestub/core/fares';
import {isLocked, stagesAhead} from '@farestub/core/stages';
import {Badge, Icon, Sheet, Text, Touchable} from '../../Components';
import type {ListRowProps} from '../../Components';
import {SIZE, SPACE} from '../../constant';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
  useServices,
} from '../../hooks';
import {saleEntered, selectHalfEntered} from '../../redux/saleSlice';
import {StopLabel} from './StopLabel';
import {StopSearch} from './StopSearch';
import type {Journey, JourneyStop} from './journey';
import {useBoardingOrder} from './useBoardingOrder';

const useStageHold = (choosing: boolean): void => {
  const {tracking} = useServices();
  const held = useAppSelector(selectHalfEntered) || choosing;
  useEffect(() => {
    tracking.holdStage(held);
    return () => tracking.holdStage(false);
  }, [tracking, held]);
};

/** The sale's two ends, each opening a list of stops. */
export const RideRow = ({journey}: {journey: Journey}): ReactNode => {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState<'boarding' | 'destination' | null>(
    null,
  );
  const from = journey.stopAt(useBoardingOrder(journey));
  const toOrder = useAppSelector(state => state.sale.toOrder);
  const elsewhere = from.order !== journey.trip.currentStageOrder;
  const close = (): void => setChoosing(null);
  const Choice = choosing === 'boarding' ? BoardingChoice : DestinationChoice;
  useStageHold(choosing !== null);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${t('ticketing.from')}: ${from.name}`}
        onPress={() => setChoosing('boarding')}
        style={styles.end}>
        <View style={styles.words}>
          <Text variant="small" color="muted">
            {t('ticketing.from')}
          </Text>
          <StopLabel
            label={from.label}
            color={elsewhere ? 'warning' : 'text'}
          />
        </View>
        <Icon name="chevron-down" size={20} color="primary" />
      </Touchable>
      <Touchable
        aria-label={t('ticketing.searchAll')}
        onPress={() => setChoosing('destination')}
        style={[styles.end, styles.far]}>
        <View style={styles.words}>
          <Text variant="small" color="muted" align="right">
            {t('ticketing.to')}
          </Text>
          <StopLabel
            label={
              toOrder === null
                ? t('ticketing.allStops')
                : journey.stopAt(toOrder).label
            }
            color="primary"
            align="right"
          />
        </View>
        <Icon name="magnify" color="primary" />
      </Touchable>
      {choosing && (
        <Sheet
          visible
          tall
          title={t(`ticketing.stops.${choosing}`)}
          onClose={close}>
          <Choice
            journey={journey}
            fromOrder={from.order}
            toOrder={toOrder}
            onChosen={close}
          />
        </Sheet>
      )}
    </View>
  );
};

interface ChoiceProps {
  journey: Journey;
  fromOrder: number;
  toOrder: number | null;
  onChosen(): void;
}

const BoardingChoice = ({
  journey: {trip, stops},
  fromOrder,
  toOrder,
  onChosen,
}: ChoiceProps): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  const detailsOf = ({order}: JourneyStop): Partial<ListRowProps> =>
    isLocked(trip, order)
      ? {
          disabled: true,
          trailing: <Badge icon="lock" label={t('ticketing.stops.locked')} />,
        }
      : {
          trailing: order === trip.currentStageOrder && (
            <Badge
              tone="primary"
              icon="bus"
              label={t('ticketing.stops.current')}
            />
          ),
        };

  const choose = (order: number): void => {
    const stillAhead =
      toOrder !== null && stagesAhead(trip.direction, order, toOrder) > 0;
    dispatch(
      saleEntered({
        fromOrder:
          stillAhead || order !== trip.currentStageOrder ? order : null,
        toOrder: stillAhead ? toOrder : null,
      }),
    );
    onChosen();
  };

  return (
    <StopSearch
      stops={useMemo(() => stops.slice(0, -1), [stops])}
      chosenOrder={fromOrder}
      detailsOf={detailsOf}
      onChoose={choose}
    />
  );
};

const DestinationChoice = ({
  journey,
  fromOrder,
  toOrder,
  onChosen,
}: ChoiceProps): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {route, currency} = journey.tariff;

  const detailsOf = ({order}: JourneyStop): Partial<ListRowProps> => {
    const fare = adultFare(route, {fromOrder, toOrder: order});
    return fare === null
      ? {trailing: <Badge tone="warning" label={t('refusals.fareNotSet')} />}
      : {value: format.money(fare, currency)};
  };

  return (
    <StopSearch
      typeFirst
      stops={useMemo(() => journey.stopsAfter(fromOrder), [journey, fromOrder])}
      chosenOrder={toOrder}
      detailsOf={detailsOf}
      onChoose={order => {
        dispatch(saleEntered({fromOrder, toOrder: order}));
        onChosen();
      }}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.tight,
  },
  end: {
    flex: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  far: {justifyContent: 'flex-end'},
  words: {flexShrink: 1},
});
