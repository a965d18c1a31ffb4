import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {toInstant} from '@farestub/core/time';
import {Banner} from '../../../Components';
import {
  useAction,
  useAppSelector,
  useConfirm,
  useFormat,
  useServices,
} from '../../../hooks';

export const ClockBanner = (): ReactNode => {
  const {t} = useTranslation();
  const {editing, ledger, ports} = useServices();
  const {dateTime} = useFormat();
  const confirm = useConfirm();
  const behind = useAppSelector(state => state.ledger.clockBehind);

  const accept = useAction(async () => {
    const sure = await confirm({
      title: t('settings.clock.ask'),
      message: t('settings.clock.advice', {
        now: dateTime(toInstant(ports.clock.nowMs())),
      }),
      confirmLabel: t('settings.clock.accept'),
      icon: 'clock-check-outline',
    });
    if (sure) {
      await editing.acceptClock();
    }
  });

  return (
    behind && (
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('settings.clock.title')}
        message={t('settings.clock.latest', {
          latest: dateTime(toInstant(ledger.head().latestMs)),
        })}
        action={{label: t('settings.clock.review'), onPress: accept.run}}
      />
    )
  );
};
