import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Divider, Loaded, Screen, Section, Text} from '../../Components';
import {SPACE} from '../../constant';
import {
  useAction,
  useAppSelector,
  useLoader,
  useServices,
  useToast,
} from '../../hooks';
import {RefusedRow} from './RefusedRow';
import {SyncSummary} from './SyncSummary';

export const SyncStatus = (): ReactNode => {
  const {t} = useTranslation();
  const {sync, ledger} = useServices();
  const toast = useToast();
  const linked = useAppSelector(state => state.ledger.device.mode === 'linked');
  const total = useAppSelector(state => state.ledger.refused);
  const syncedAt = useAppSelector(state => state.sync.syncedAt);
  const refused = useLoader(sync.refused, [total, syncedAt]);
  const shown = refused.data?.length ?? 0;
  const send = useAction(async (round: () => Promise<void>) => {
    await round();
    if (ledger.view().refused > 0) {
      toast(t('sync.stillRefused'), 'error');
    } else {
      toast(t('sync.sent'), 'success');
    }
  });

  const header = (
    <>
      <SyncSummary />
      {total > 0 && (
        <Section
          title={t('sync.refusedTitle')}
          action={{
            label: t('sync.sendAgain'),
            disabled: send.busy,
            onPress: () => send.run(sync.retryRefused),
          }}>
          <Loaded loader={refused}>
            {() =>
              shown > 0 &&
              shown < total && (
                <Text variant="caption" color="muted">
                  {t('sync.refusedShown', {shown, total})}
                </Text>
              )
            }
          </Loaded>
        </Section>
      )}
    </>
  );

  return (
    <Screen
      title={t('sync.title')}
      scroll={false}
      padded={false}
      footer={
        linked && (
          <Button
            icon="sync"
            label={t('sync.force')}
            busy={send.busy}
            onPress={() => send.run(sync.now)}
          />
        )
      }>
      <FlashList
        data={refused.data}
        renderItem={({item}) => <RefusedRow entry={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small},
});
