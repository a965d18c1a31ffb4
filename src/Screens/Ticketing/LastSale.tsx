import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sumAmounts} from '@farestub/core/fares';
import type {Ticket} from '@farestub/core/model';
import {
  getKindLabelKey,
  routeLabel,
  serialSpan,
  ticketKind,
} from '@farestub/core/reports';
import {Icon, Row, Sheet, Text, Touchable} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant';
import {
  themedStyles,
  useAppDispatch,
  useAppNavigation,
  useFormat,
  useHaptics,
  useServices,
  useToast,
} from '../../hooks';
import {saleEntered} from '../../redux/saleSlice';
import {ChangeDue} from './ChangeDue';
import {StackedButton} from './StackedButton';
import type {Journey} from './journey';
import {repeatOf} from './repeatOf';
import {useAfterSale} from './useAfterSale';
import {useSingleTap} from './useSingleTap';

/** Printing revises a ticket too, and that changes nothing here. */
const looksSame = (a: Ticket[], b: Ticket[]): boolean =>
  a.length === b.length &&
  a.every(({id, voided}, at) => id === b[at]?.id && voided === b[at].voided);

export const LastSale = ({journey}: {journey: Journey}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [givingChange, setGivingChange] = useState(false);
  const {trip} = journey;
  const sold = useAfterSale(
    state => state.ledger.open?.book.lastSale ?? [],
    looksSame,
  );
  const [first] = sold;

  if (!first) {
    return (
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="label" weight="bold" numberOfLines={1}>
            {routeLabel(trip)}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {t('ticketing.lastSale.none')}
          </Text>
        </View>
      </View>
    );
  }

  const live = sold.filter(ticket => !ticket.voided);
  const amount = sumAmounts(live);
  const total = format.money(amount, trip.currency);
  const serials = serialSpan(first.serial, first.serial + sold.length - 1);
  const party = live.map(ticket =>
    t('ticketing.lastSale.line', {
      qty: ticket.qty,
      kind: t(getKindLabelKey(ticketKind(ticket))),
    }),
  );

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('ticketing.lastSale.label', {serials, total})}
        aria-live="polite"
        onPress={() => navigation.navigate('Tickets', {tripId: trip.id})}
        style={styles.words}>
        <Row gap={SPACE.tight}>
          {live.length > 0 && (
            <Icon name="check-circle" size={16} color="success" />
          )}
          <Text weight="extraBold">
            {live.length > 0 ? total : t('tickets.marks.voided')}
          </Text>
          <Text
            variant="small"
            color="muted"
            numberOfLines={1}
            style={styles.serials}>
            {serials}
          </Text>
        </Row>
        <Row gap={SPACE.tight}>
          <Text
            variant="small"
            color="muted"
            numberOfLines={1}
            style={styles.destination}>
            {journey.stopAt(first.toOrder).label}
          </Text>
          <Text
            variant="small"
            color="muted"
            numberOfLines={1}
            style={styles.quantities}>
            {party.map(line => `· ${line}`).join(' ')}
          </Text>
        </Row>
      </Touchable>
      <StackedButton
        icon="cash-multiple"
        label={t('ticketing.change.title')}
        disabled={amount === 0 || first.payment !== 'cash'}
        onPress={() => setGivingChange(true)}
      />
      <RepeatButton journey={journey} sold={sold} />
      <Sheet
        visible={givingChange}
        title={t('ticketing.change.title')}
        subtitle={t('ticketing.lastSale.label', {serials, total})}
        onClose={() => setGivingChange(false)}>
        <ChangeDue
          total={amount}
          currency={trip.currency}
          onDone={() => setGivingChange(false)}
        />
      </Sheet>
    </View>
  );
};

const RepeatButton = ({
  journey,
  sold,
}: {
  journey: Journey;
  sold: Ticket[];
}): ReactNode => {
  const {t} = useTranslation();
  const {selling} = useServices();
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const toast = useToast();
  const repeat = repeatOf(sold, journey.trip);
  const press = useSingleTap(async () => {
    if (repeat?.exact) {
      await selling.sellForCash(repeat.draft);
      haptics.play('success');
    } else if (repeat) {
      const {passNumbers, ...entry} = repeat.draft;
      dispatch(saleEntered(entry));
      toast(t('ticketing.lastSale.refilled'), 'info');
    }
  });
  return (
    <StackedButton
      icon="repeat"
      label={t('ticketing.lastSale.repeat')}
      disabled={!repeat || press.busy}
      onPress={press.run}
    />
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    backgroundColor: colors.primaryTint,
  },
  words: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACE.gap,
    paddingRight: SPACE.tight,
  },
  destination: {flexShrink: 1},
  quantities: {flexShrink: 0, maxWidth: '65%'},
  serials: {flexShrink: 1, marginLeft: 2},
}));
