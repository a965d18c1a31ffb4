import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PricedSale} from '@farestub/core/fares';
import {Badge, Divided, ListRow, Sheet, Touchable} from '../../Components';
import {SIZE} from '../../constant';
import {
  useAppNavigation,
  useAppSelector,
  useHaptics,
  useLatest,
  useServices,
  useToast,
} from '../../hooks';
import {selectWaitingPayments} from '../../redux/walletSlice';
import type {WaitingPayment} from '../../redux/walletSlice';
import {useSaleWords} from './useSaleWords';

const phaseOf = ({
  progress: {phase},
}: WaitingPayment): 'waiting' | 'timedOut' | 'unissued' =>
  phase === 'timedOut' || phase === 'unissued' ? phase : 'waiting';

const isStuck = (payment: WaitingPayment): boolean =>
  phaseOf(payment) !== 'waiting';

const STUCK = {icon: 'clock-alert-outline', tone: 'warning'} as const;
const POLLING = {icon: 'wallet-outline', tone: 'primary'} as const;

/** Listens to the store itself, since a selector sleeps while another screen covers this one. */
const usePaidToast = (): void => {
  const {t} = useTranslation();
  const {store} = useServices();
  const haptics = useHaptics();
  const toast = useToast();
  const words = useSaleWords();
  const announce = useLatest((sale: PricedSale) => {
    haptics.play('success');
    toast(
      t('wallet.paid', {
        amount: words.formatMoney(sale.total),
        ride: words.ride(sale),
      }),
      'success',
    );
  });
  useEffect(() => {
    let told = store.getState().wallet.lastIssued;
    return store.subscribe(() => {
      const {lastIssued} = store.getState().wallet;
      if (lastIssued && lastIssued !== told) {
        told = lastIssued;
        announce(lastIssued.sale);
      }
    });
  }, [store, announce]);
};

/** A pill that counts the payments set aside and reopens them. It also tells when one is paid. */
export const WaitingPayments = (): ReactNode => {
  const payments = useAppSelector(selectWaitingPayments);
  usePaidToast();
  return payments.length > 0 && <Pill payments={payments} />;
};

const Pill = ({payments}: {payments: WaitingPayment[]}): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const words = useSaleWords();
  const [listing, setListing] = useState(false);
  const [first, second] = payments;

  const open = ({ref}: WaitingPayment): void => {
    setListing(false);
    navigation.navigate('WalletPayment', {ref});
  };

  return (
    <>
      <Touchable
        aria-label={t('wallet.waitingLabel', {total: payments.length})}
        onPress={() => (first && !second ? open(first) : setListing(true))}
        style={styles.target}>
        <Badge
          label={String(payments.length)}
          {...(payments.some(isStuck) ? STUCK : POLLING)}
        />
      </Touchable>
      <Sheet
        visible={listing}
        title={t('wallet.waitingTitle')}
        onClose={() => setListing(false)}>
        <View>
          <Divided>
            {payments.map(payment => (
              <ListRow
                key={payment.ref}
                {...(isStuck(payment) ? STUCK : POLLING)}
                title={t('wallet.destination', {
                  stop: words.getStopLabel(payment.sale.toOrder),
                })}
                subtitle={t(`wallet.phases.${phaseOf(payment)}`)}
                value={words.formatMoney(payment.sale.total)}
                onPress={() => open(payment)}
              />
            ))}
          </Divided>
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  // A full-size target that takes only the badge's height in its row.
  target: {
    minWidth: SIZE.target,
    height: SIZE.target,
    marginVertical: -SIZE.target / 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
