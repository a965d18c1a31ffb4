import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, Touchable} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant';
import {
  themedStyles,
  useAppNavigation,
  useAppSelector,
  useFormat,
} from '../../hooks';
import {describeError} from '../../i18n/messages';
import {selectQuote} from '../../redux/saleSlice';
import {StackedButton} from './StackedButton';
import type {Journey} from './journey';
import {useCashSale} from './useCashSale';

export const PayRow = ({journey}: {journey: Journey}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <View style={styles.row}>
      <StackedButton
        icon="qrcode-scan"
        label={t('ticketing.pay.scan')}
        onPress={() => navigate('ScanBooking')}
        style={styles.other}
      />
      <PayWallet />
      <PayCash journey={journey} />
    </View>
  );
};

const PayWallet = (): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const quote = useAppSelector(selectQuote);
  const draft = quote.status === 'priced' && quote.total > 0 && quote.draft;
  return (
    <StackedButton
      icon="wallet-outline"
      label={t('paymentMethods.ewallet')}
      aria-label={t('ticketing.pay.wallet')}
      disabled={!draft}
      onPress={() => draft && navigate('WalletPayment', {draft})}
      style={useStyles().other}
    />
  );
};

const PayCash = ({journey}: {journey: Journey}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const quote = useAppSelector(selectQuote);
  const pay = useCashSale(quote);

  const priced = quote.status === 'priced';
  const label = t(
    priced && quote.total === 0 ? 'ticketing.pay.issue' : 'ticketing.pay.cash',
  );
  const describe = (): string => {
    switch (quote.status) {
      case 'priced':
        return format.money(quote.total, journey.trip.currency);
      case 'refused':
        return describeError(t, quote.reason);
      case 'noDestination':
        return t('ticketing.pay.noDestination');
    }
  };
  const detail = describe();
  const waitingInk = quote.status === 'refused' ? 'danger' : 'muted';

  return (
    <Touchable
      aria-label={`${label} ${detail}`}
      disabled={!priced}
      onPress={pay}
      style={[styles.cash, !priced && styles.waiting]}>
      <Text
        variant={priced ? 'caption' : 'subheading'}
        weight="extraBold"
        color={priced ? 'onPrimary' : 'muted'}
        numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant={priced ? 'title' : 'small'}
        color={priced ? 'onPrimary' : waitingInk}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {detail}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', gap: 6},
  other: {
    minWidth: 68,
    maxWidth: 84,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
  cash: {
    flex: 1,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  // It says what is missing, so it stays readable while disabled.
  waiting: {opacity: 1, backgroundColor: colors.quiet},
}));
