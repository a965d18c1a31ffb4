import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {
  useAppDispatch,
  useAppSelector,
  useConfirm,
  useServices,
} from '../../hooks';
import {saleEntered} from '../../redux/saleSlice';
import {LastSale} from './LastSale';
import type {Journey} from './journey';

const WARNING_MS = 8_000;

/** The last sale, unless something more pressing needs its place. */
export const NoticeRow = ({journey}: {journey: Journey}): ReactNode => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const {clock, haptics} = useServices().ports;
  const overtaken = useAppSelector(state => state.sale.overtaken);
  const clockBehind = useAppSelector(state => state.ledger.clockBehind);
  const [clockNoted, setClockNoted] = useState(false);

  useEffect(() => {
    if (!overtaken) {
      return undefined;
    }
    haptics.play('warning');
    return clock.after(WARNING_MS, () =>
      dispatch(saleEntered({overtaken: false})),
    );
  }, [overtaken, haptics, clock, dispatch]);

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
  return <LastSale journey={journey} />;
};
