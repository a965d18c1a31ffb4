import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {serialSpan} from '@farestub/core/reports';
import {
  Button,
  Divider,
  EmptyState,
  Loaded,
  Row,
  Screen,
} from '../../Components';
import {SPACE} from '../../constant';
import {
  useAction,
  useAppSelector,
  useConfirm,
  useLoader,
  useServices,
} from '../../hooks';
import {
  selectAwaitingPrint,
  selectPrinterStatus,
} from '../../redux/printerSlice';
import type {QueuedSlip} from '../../service/printing/reprintQueue';
import {PrinterCard} from './PrinterCard';
import {QueuedSlipRow} from './QueuedSlipRow';

const PAGE_SIZE = 40;

export const ReprintQueue = (): ReactNode => {
  const {t} = useTranslation();
  const {printing} = useServices();
  const confirm = useConfirm();
  const count = useAppSelector(selectAwaitingPrint);
  const status = useAppSelector(selectPrinterStatus);
  const printingAll = useAppSelector(state => state.printer.printingAll);
  const [limit, setLimit] = useState(PAGE_SIZE);
  // A failed attempt leaves the count alone, but can turn a slip into a duplicate.
  const loader = useLoader(
    () => printing.queuedSlips(limit),
    [limit, count, status],
  );
  const printAll = useAction(printing.printAll);
  const dismiss = useAction(async (slip?: QueuedSlip) => {
    const agreed = await confirm({
      title: slip
        ? t('reprintQueue.dismissTitle', {serials: serialSpan(...slip.serials)})
        : t('reprintQueue.dismissAllTitle'),
      message: t('reprintQueue.dismissMessage'),
      confirmLabel: t('reprintQueue.dismissConfirm'),
      icon: 'printer-off-outline',
    });
    if (agreed) {
      await printing.dismiss(slip?.serials);
    }
  });

  const footer = (
    <Row equal>
      {printingAll ? (
        <Button
          variant="dangerQuiet"
          label={t('reprintQueue.stop')}
          onPress={printing.stopPrintAll}
        />
      ) : (
        <Button
          variant="outline"
          label={t('reprintQueue.dismissAll')}
          onPress={dismiss.run}
        />
      )}
      <Button
        label={t('reprintQueue.printAll')}
        busy={printingAll}
        onPress={printAll.run}
      />
    </Row>
  );

  return (
    <Screen
      title={t('reprintQueue.title')}
      subtitle={count > 0 ? t('reprintQueue.waiting', {count}) : undefined}
      scroll={false}
      padded={false}
      footer={count > 0 && footer}>
      <FlashList
        data={loader.data?.slips}
        keyExtractor={slip => slip.ticketId}
        renderItem={({item}) => (
          <QueuedSlipRow slip={item} onDismiss={dismiss.run} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={PrinterCard}
        ListEmptyComponent={
          <Loaded loader={loader}>
            {() => (
              <EmptyState
                icon="receipt-text-check-outline"
                title={t('reprintQueue.empty')}
                message={t('reprintQueue.emptyAdvice')}
              />
            )}
          </Loaded>
        }
        onEndReached={() => loader.data?.more && setLimit(limit + PAGE_SIZE)}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small},
});
