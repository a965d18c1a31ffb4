import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Button, Card, IconDisc, Row, Text} from '../../Components';
import {SPACE} from '../../constant';
import {useAction, useAppSelector, useServices} from '../../hooks';
import {
  selectPairedPrinter,
  selectPrinterFault,
  selectPrinterStatus,
} from '../../redux/printerSlice';
import {AccessProblem} from './AccessProblem';

/** The paired printer, how it is, and the way to reconnect it. */
export const PrinterCard = (): ReactNode => {
  const {t} = useTranslation();
  const {printing} = useServices();
  const printer = useAppSelector(selectPairedPrinter);
  const status = useAppSelector(selectPrinterStatus);
  const fault = useAppSelector(selectPrinterFault);
  const reconnect = useAction(printing.reconnect);
  if (!printer) {
    return null;
  }
  const connecting = status === 'connecting';
  const settledTone = fault ? 'warning' : 'success';
  const tone = connecting ? 'primary' : settledTone;

  return (
    <Card style={styles.card}>
      <Row>
        <IconDisc
          name={fault ? 'printer-off-outline' : 'printer-outline'}
          tone={tone}
          size={40}
        />
        <Text variant="subheading" numberOfLines={2} style={styles.name}>
          {printer.name}
        </Text>
        <Badge label={t(`printer.status.${status}`)} tone={tone} />
      </Row>
      {fault === 'offline' ? (
        <Text variant="caption" color="muted">
          {t('printer.advice.offline')}
        </Text>
      ) : (
        fault && <AccessProblem access={fault} />
      )}
      {fault && fault !== 'unsupported' && (
        <Button
          compact
          variant="secondary"
          icon="bluetooth-connect"
          label={t('printer.reconnect')}
          busy={connecting}
          onPress={reconnect.run}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: SPACE.gap},
  name: {flex: 1},
});
