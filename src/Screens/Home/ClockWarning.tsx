import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, Sheet, Text} from '../../Components';
import {useAction, useFormat, useServices, useToast} from '../../hooks';
import {useBehindPin} from '../../hooks/useBehindPin';

export const ClockWarning = ({now}: {now: string}): ReactNode => {
  const {t} = useTranslation();
  const {editing, ledger} = useServices();
  const format = useFormat();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const accept = useBehindPin(t('home.clock.pinReason'), editing.acceptClock);
  const recheck = useAction(async () => {
    await ledger.recheckClock();
    if (ledger.view().clockBehind) {
      toast(t('home.clock.stillBehind'), 'error');
    }
  });

  return (
    <>
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('home.clock.title')}
        message={t('home.clock.message')}
        action={{label: t('home.clock.fix'), onPress: () => setOpen(true)}}
      />
      <Sheet
        visible={open}
        title={t('home.clock.title')}
        onClose={() => setOpen(false)}>
        <Card label={t('home.clock.now')} amount={format.time(now)}>
          <Text weight="bold">{format.date(now)}</Text>
        </Card>
        <Text color="muted">{t('home.clock.advice')}</Text>
        <Button
          label={t('home.clock.recheck')}
          busy={recheck.busy}
          onPress={recheck.run}
        />
        <Button
          variant="outline"
          icon="shield-key-outline"
          label={t('home.clock.accept')}
          onPress={accept}
        />
      </Sheet>
    </>
  );
};
