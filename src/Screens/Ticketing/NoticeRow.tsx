import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAppSelector, useConfirm, useHaptics} from '../../hooks';
import {selectShowPrinterBanner} from '../../redux/printerSlice';
import {PrinterBanner} from '../Printing/PrinterBanner';
import {LastSale} from './LastSale';
import type {Journey} from './journey';

/** The last sale, unless something more pressing needs its place. */
export const NoticeRow = ({journey}: {journey: Journey}): ReactNode => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const haptics = useHaptics();
  const overtaken = useAppSelector(state => state.sale.overtaken);
  const clockBehind = useAppSelector(state => state.ledger.clockBehind);
  const printerNeedsCare = useAppSelector(selectShowPrinterBanner);
  const [clockNoted, setClockNoted] = useState(false);

  useEffect(() => {
    if (overtaken) {
      haptics.play('warning');
    }
  }, [overtaken, haptics]);

  if (clockNoted && !clockBehind) {
    setClockNoted(false);
  }

  const explainClock = async (): Promise<void> => {
    await confirm({
      title: t('ticketing.clock.title'),
      message: t('ticketing.clock.advice'),
      icon: 'clock-alert-outline',
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
    setClockNoted(true);
  };

  if (overtaken) {
    return (
      <Banner
        tone="warning"
        icon="bus-alert"
        title={t('ticketing.overtaken')}
      />
    );
  }
  if (clockBehind && !clockNoted) {
    return (
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('ticketing.clock.title')}
        action={{label: t('ticketing.clock.more'), onPress: explainClock}}
      />
    );
  }
  return printerNeedsCare ? <PrinterBanner /> : <LastSale journey={journey} />;
};
