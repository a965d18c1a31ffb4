import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../Components';
import type {ColorName} from '../../constant';
import {useSecondsLeft} from '../../hooks/useSecondsLeft';

interface Props {
  /** By the monotonic clock. */
  deadlineMs: number;
  color: ColorName;
}

export const Countdown = ({deadlineMs, color}: Props): ReactNode => {
  const {t} = useTranslation();
  const seconds = useSecondsLeft(deadlineMs);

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
