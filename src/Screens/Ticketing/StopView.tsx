import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Trip} from '@farestub/core/model';
import {routeLabel, stageRows} from '@farestub/core/reports';
import {hasReached, isLocked} from '@farestub/core/stages';
import {Icon, Row, Screen, Text, Touchable} from '../../Components';
import {SIZE, SPACE} from '../../constant';
import {
  themedStyles,
  useAction,
  useAppSelector,
  useConfirm,
  useFormat,
  useServices,
} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {selectOpenTrip} from '../../redux/ledgerSlice';
import {StageNumber} from './StageNumber';
import {selectJourney} from './journey';
import {useMoveBack} from './useMoveBack';

type Stage = ReturnType<typeof stageRows>[number];

/** The list opens with this many passed stages above the bus. */
const SHOWN_BEHIND = 3;

export const StopView = ({navigation}: ScreenProps<'StopView'>): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {trips} = useServices();
  const confirm = useConfirm();
  const open = useAppSelector(selectOpenTrip);
  const journey = useAppSelector(selectJourney);
  const moveBack = useMoveBack();
  const jump = useAction(async ({order, name}: Stage) => {
    const sure = await confirm({
      title: t('stopView.jump.title', {name}),
      message: t('stopView.jump.message'),
      confirmLabel: t('stopView.jump.confirm'),
      icon: 'skip-next',
    });
    if (sure) {
      await trips.advanceTo(order);
      navigation.popTo('Ticketing');
    }
  });
  if (!open || !journey) {
    return <Screen title={t('stopView.title')} />;
  }
  const {trip, tariff, book} = open;
  const stages = stageRows(trip, tariff.route.stages, book.figures);
  const here = stages.findIndex(({order}) => order === trip.currentStageOrder);

  return (
    <Screen
      title={t('stopView.title')}
      subtitle={routeLabel(trip)}
      scroll={false}
      padded={false}>
      <View aria-hidden style={[styles.row, styles.heads]}>
        <Text variant="small" color="muted" style={styles.words}>
          {t('stopView.stage')}
        </Text>
        {(['boarded', 'alighted'] as const).map(column => (
          <Text
            key={column}
            variant="small"
            color="muted"
            align="right"
            numberOfLines={1}
            style={styles.figure}>
            {t(`stopView.${column}`)}
          </Text>
        ))}
      </View>
      <FlashList
        data={stages}
        initialScrollIndex={
          here > SHOWN_BEHIND * 2 ? here - SHOWN_BEHIND : undefined
        }
        keyExtractor={stage => String(stage.order)}
        renderItem={({item, index}) => (
          <StageLine
            trip={trip}
            stage={item}
            label={journey.stopAt(item.order).label}
            first={index === 0}
            last={index === stages.length - 1}
            onPress={() => (index < here ? moveBack : jump).run(item)}
          />
        )}
      />
    </Screen>
  );
};

interface LineProps {
  trip: Trip;
  stage: Stage;
  label: string;
  first: boolean;
  last: boolean;
  onPress(): void;
}

const StageLine = ({
  trip,
  stage,
  label,
  first,
  last,
  onPress,
}: LineProps): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const {order, name, boarded, alighted} = stage;
  const current = order === trip.currentStageOrder;
  const reached = hasReached(trip, order);
  const mark = current
    ? t('ticketing.stops.current')
    : isLocked(trip, order) && t('ticketing.stops.locked');
  const markInk = current ? 'primary' : 'muted';
  const counts = t(reached ? 'stopView.counts' : 'stopView.countsDue', {
    boarded,
    alighted,
  });

  return (
    <Touchable
      aria-label={[name, mark, counts].filter(Boolean).join(', ')}
      disabled={current}
      onPress={onPress}
      style={[styles.row, styles.line, current && styles.current]}>
      <View style={styles.track}>
        <View style={[styles.rail, first && styles.unseen]} />
        <StageNumber order={order} marked={current} />
        <View style={[styles.rail, last && styles.unseen]} />
      </View>
      <View style={styles.words}>
        <Text weight={current ? 'extraBold' : 'semiBold'}>{label}</Text>
        {label !== name && (
          <Text variant="small" weight="medium" color="muted" numberOfLines={1}>
            {name}
          </Text>
        )}
        {mark && (
          <Row gap={SPACE.tight}>
            <Icon name={current ? 'bus' : 'lock'} size={13} color={markInk} />
            <Text variant="small" color={markInk}>
              {mark}
            </Text>
          </Row>
        )}
      </View>
      {[boarded, alighted].map((count, column) => (
        <View key={column} style={styles.figure}>
          <Text
            variant="subheading"
            weight={count > 0 ? 'extraBold' : 'medium'}
            color={reached && count > 0 ? 'text' : 'muted'}
            align="right"
            tabular>
            {reached || count > 0 ? format.number(count) : '–'}
          </Text>
          {!reached && count > 0 && (
            <Text variant="small" color="muted" align="right" numberOfLines={1}>
              {t('stopView.due')}
            </Text>
          )}
        </View>
      ))}
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
  },
  heads: {borderBottomWidth: 1, borderColor: colors.border},
  line: {minHeight: SIZE.button},
  current: {opacity: 1, backgroundColor: colors.primaryTint},
  track: {alignSelf: 'stretch', alignItems: 'center', marginRight: SPACE.gap},
  rail: {flex: 1, width: 2, backgroundColor: colors.border},
  unseen: {opacity: 0},
  words: {flex: 1, paddingVertical: SPACE.small},
  figure: {width: 62},
}));
