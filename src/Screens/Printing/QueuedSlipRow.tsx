import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {serialSpan} from '@farestub/core/reports';
import {Badge, IconButton, Row, Text} from '../../Components';
import {SPACE} from '../../constant';
import {useAction, useFormat, useServices} from '../../hooks';
import type {QueuedSlip} from '../../service/printing/reprintQueue';

interface Props {
  slip: QueuedSlip;
  onDismiss(slip: QueuedSlip): void;
}

export const QueuedSlipRow = ({slip, onDismiss}: Props): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {printing} = useServices();
  const print = useAction(() => printing.reprint(slip.ticketId));
  const serials = serialSpan(...slip.serials);
  return (
    <Row gap={SPACE.tight} style={styles.row}>
      <View style={styles.words}>
        <Text weight="extraBold" tabular>
          {serials} · {format.money(slip.total, slip.currency)}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {slip.from} → {slip.to}
        </Text>
        <Text variant="caption" color="muted">
          {format.dateTime(slip.issuedAt, 'dayMonth')}
        </Text>
        {slip.duplicate && (
          <Badge tone="warning" label={t('reprintQueue.asDuplicate')} />
        )}
      </View>
      <IconButton
        icon="close"
        color="muted"
        label={t('reprintQueue.dismiss', {serials})}
        onPress={() => onDismiss(slip)}
      />
      <IconButton
        icon="printer-outline"
        variant="secondary"
        label={t('reprintQueue.print', {serials})}
        busy={print.busy}
        onPress={print.run}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.gap},
  words: {flex: 1, gap: 2},
});
