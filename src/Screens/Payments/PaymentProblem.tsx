import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '@farestub/core/refusal';
import {EmptyState} from '../../Components';
import {describeError} from '../../i18n/messages';
import type {Progress} from '../../redux/walletSlice';

const OFFLINE = [
  'walletOffline',
  'walletStandalone',
  'apiUnreachable',
  'apiTimeout',
];

interface Props {
  progress: Exclude<Progress, {phase: 'preparing' | 'waiting'}>;
}

export const PaymentProblem = ({progress}: Props): ReactNode => {
  const {t} = useTranslation();
  if (progress.phase === 'timedOut') {
    return (
      <EmptyState
        icon="clock-alert-outline"
        tone="warning"
        title={t('wallet.timedOut')}
        message={t('wallet.timedOutAdvice')}
      />
    );
  }
  const message = describeError(t, progress.error);
  if (progress.phase === 'unissued') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('wallet.unissued')}
        message={message}
      />
    );
  }
  const offline = OFFLINE.some(code => isRefusal(progress.error, code));
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'wallet-outline'}
      tone="warning"
      title={t(offline ? 'wallet.offline' : 'wallet.unavailable')}
      message={message}
    />
  );
};
