import {useRef, useState} from 'react';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Banner, Button, EmptyState, Input, Row, Screen} from '../../Components';
import {SIZE, SPACE} from '../../constant';
import {
  useAction,
  useAppSelector,
  useHaptics,
  useLatest,
  useServices,
} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {selectDevice} from '../../redux/ledgerSlice';
import {Viewfinder} from './Viewfinder';
import {useSaleWords} from './useSaleWords';

/** A QR that has been out of sight this long is a new showing. */
const OUT_OF_SIGHT_MS = 2_500;
const LONGEST_TEXT = 500;

/** It stays open, since booked passengers board one after another. */
export const ScanBooking = ({
  navigation,
}: ScreenProps<'ScanBooking'>): ReactNode => {
  const {t} = useTranslation();
  const {bookings, ports} = useServices();
  const haptics = useHaptics();
  const words = useSaleWords();
  const {mode} = useAppSelector(selectDevice);
  const [typed, setTyped] = useState('');
  const [verdict, setVerdict] = useState<ComponentProps<typeof Banner>>();
  const lastSeenMs = useRef(new Map<string, number>());

  const redeem = useAction(
    async (text: string) => {
      setVerdict({title: t('scan.checking'), icon: 'timer-sand'});
      const ticket = await bookings.redeem(text);
      haptics.play('success');
      setVerdict({
        tone: 'success',
        title: t(
          ticket.needsReconciliation ? 'scan.acceptedOffline' : 'scan.accepted',
        ),
        message: t('scan.ticket', {
          serial: ticket.serial,
          ride: words.ride(ticket),
        }),
      });
      setTyped(now => (now === text ? '' : now));
      Keyboard.dismiss();
    },
    title => setVerdict({tone: 'danger', title}),
  );

  const onCode = useLatest((text: string) => {
    const nowMs = ports.clock.monotonicMs();
    const isNew =
      nowMs - (lastSeenMs.current.get(text) ?? -Infinity) > OUT_OF_SIGHT_MS;
    // A new QR waits for a later frame while another is being checked.
    if (isNew && redeem.isRunning()) {
      return;
    }
    lastSeenMs.current.set(text, nowMs);
    if (isNew) {
      void redeem.run(text);
    }
  });

  if (mode !== 'linked') {
    return (
      <Screen title={t('scan.title')}>
        <EmptyState
          icon="qrcode-remove"
          title={t('scan.standalone')}
          message={t('refusals.bookingStandalone')}
          action={{label: t('common.ok'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }

  const blank = typed.trim() === '';
  return (
    <Screen
      title={t('scan.title')}
      header={verdict && <Banner {...verdict} style={styles.verdict} />}
      footer={
        <Row gap={SPACE.small} style={styles.entry}>
          <View style={styles.field}>
            <Input
              label={t('scan.codeLabel')}
              placeholder={t('scan.codePlaceholder')}
              autoCapitalize="characters"
              enterKeyHint="go"
              maxLength={LONGEST_TEXT}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={() => blank || redeem.run(typed)}
            />
          </View>
          <Button
            label={t('scan.check')}
            disabled={blank || redeem.busy}
            onPress={() => redeem.run(typed)}
            style={styles.check}
          />
        </Row>
      }>
      <Viewfinder onCode={onCode} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  verdict: {minHeight: SIZE.button},
  entry: {alignItems: 'flex-end'},
  field: {flex: 1},
  check: {minHeight: SIZE.field},
});
