import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {printerSettingsSchema} from '@farestub/core/model';
import {
  Button,
  EmptyState,
  Screen,
  SegmentedTabs,
  SettingsGroup,
} from '../../Components';
import {SPACE} from '../../constant';
import {useAction, useAppSelector, useServices} from '../../hooks';
import {selectPairedPrinter} from '../../redux/printerSlice';
import {PrinterCard} from './PrinterCard';
import {PrinterChoice} from './PrinterChoice';
import {RadioRow} from './RadioRow';
import {useTestPage} from './useTestPage';

const WIDTHS = [...printerSettingsSchema.shape.widthMm.values];
const COMMAND_SETS = printerSettingsSchema.shape.commandSet.options;

export const PrinterSettings = (): ReactNode => {
  const {t} = useTranslation();
  const printer = useAppSelector(selectPairedPrinter);
  const configure = useAction(useServices().printing.configure);
  const testPage = useTestPage();

  return (
    <Screen
      grouped
      title={t('printer.title')}
      footer={
        printer && (
          <Button
            icon="receipt-text-outline"
            label={t('printer.printTestPage')}
            busy={testPage.busy}
            onPress={testPage.run}
          />
        )
      }>
      {printer ? (
        <PrinterCard />
      ) : (
        <View>
          <EmptyState
            icon="printer-wireless"
            tone="primary"
            title={t('printer.intro')}
            message={t('printer.introAdvice')}
          />
        </View>
      )}
      <View style={styles.choice}>
        <PrinterChoice />
      </View>
      {printer && (
        <>
          <SettingsGroup title={t('printer.width')}>
            <View style={styles.widths}>
              <SegmentedTabs
                kind="choice"
                label={t('printer.width')}
                options={WIDTHS.map(mm => ({
                  value: mm,
                  label: t('printer.millimetres', {mm}),
                }))}
                value={printer.widthMm}
                onChange={widthMm => configure.run({widthMm})}
              />
            </View>
          </SettingsGroup>
          <SettingsGroup title={t('printer.commandSet')}>
            {COMMAND_SETS.map(commandSet => (
              <RadioRow
                key={commandSet}
                label={t(`printer.commandSets.${commandSet}.name`)}
                hint={t(`printer.commandSets.${commandSet}.hint`)}
                selected={commandSet === printer.commandSet}
                onPress={() => configure.run({commandSet})}
              />
            ))}
          </SettingsGroup>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  choice: {gap: SPACE.small, marginVertical: SPACE.small},
  widths: {paddingVertical: SPACE.gap},
});
