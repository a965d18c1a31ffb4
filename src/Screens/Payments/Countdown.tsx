import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../Components';
import type {ColorName} from '../../constant';
import {useServices} from '../../hooks';

interface Props {
  /** By the monotonic clock. */
  deadlineMs: number;
  color: ColorName;
}

export const Countdown = ({deadlineMs, color}: Props): ReactNode => {
  const {t} = useTranslation();
  const {clock} = useServices().ports;
  const [nowMs, setNowMs] = useState(() => clock.monotonicMs());
  const leftMs = Math.max(0, deadlineMs - nowMs);
  const seconds = Math.ceil(leftMs / 1000);

  useEffect(
    () => clock.after((leftMs % 1000) + 1, () => setNowMs(clock.monotonicMs())),
    [clock, leftMs],
  );

  return (
    <Text
      role="timer"
      aria-label={t('wallet.timeLeftLabel', {seconds})}
      variant="heading"
      weight="extraBold"
      color={color}
      tabular>
      {t('wallet.timeLeft', {seconds})}
    </Text>
  );
};
