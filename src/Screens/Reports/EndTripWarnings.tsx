import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAppNavigation, useAppSelector, useFormat} from '../../hooks';
import {
  selectAwaitingPrint,
  selectPairedPrinter,
} from '../../redux/printerSlice';
import {selectWaitingPayments} from '../../redux/walletSlice';

export const EndTripWarnings = ({
  unprinted,
}: {
  unprinted: number;
}): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const format = useFormat();
  const waiting = useAppSelector(selectWaitingPayments);
  const printer = useAppSelector(selectPairedPrinter);
  const queued = useAppSelector(selectAwaitingPrint) > 0;
  const [oldest] = waiting;
  const label = t('endTrip.review');
  return (
    <>
      {oldest && (
        <Banner
          tone="danger"
          icon="wallet-outline"
          title={t('endTrip.waiting', {
            count: waiting.length,
            shown: format.number(waiting.length),
          })}
          message={t('endTrip.waitingAdvice')}
          action={{
            label,
            onPress: () => navigate('WalletPayment', {ref: oldest.ref}),
          }}
        />
      )}
      {printer && unprinted > 0 && (
        <Banner
          tone="warning"
          icon="printer-alert"
          title={t('endTrip.unprinted', {
            count: unprinted,
            shown: format.number(unprinted),
          })}
          message={t('endTrip.unprintedAdvice')}
          action={
            queued
              ? {label, onPress: () => navigate('ReprintQueue')}
              : undefined
          }
        />
      )}
    </>
  );
};
