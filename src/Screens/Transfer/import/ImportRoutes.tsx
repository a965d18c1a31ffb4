import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ImportPlan} from '@farestub/core/import';
import {
  Banner,
  Button,
  Input,
  Screen,
  SegmentedTabs,
  Text,
} from '../../../Components';
import {useFormat, useLeaveGuard, useServices, useToast} from '../../../hooks';
import type {ScreenProps} from '../../../Navigations/types';
import {JobProgress} from '../JobProgress';
import {useJob} from '../useJob';
import {Examples} from './Examples';
import {Preview} from './Preview';
import type {ParsedImport} from './Preview';

const SOURCE_KINDS = ['file', 'paste'] as const;

/** Parsing blocks the JavaScript thread, so the progress bar must render first. */
const waitForRender = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

export const ImportRoutes = ({
  navigation,
}: ScreenProps<'ImportRoutes'>): ReactNode => {
  const {t} = useTranslation();
  const {number} = useFormat();
  const {transfer} = useServices();
  const toast = useToast();
  const [sourceKind, setSourceKind] =
    useState<(typeof SOURCE_KINDS)[number]>('file');
  const [pastedText, setPastedText] = useState('');
  const [parsedImport, setParsedImport] = useState<ParsedImport | null>(null);
  const isFileSource = sourceKind === 'file';

  const parseJob = useJob(async ({onProgress}) => {
    setParsedImport(null);
    applyJob.clearFailure();
    const source = isFileSource
      ? await transfer.pickCsvFile()
      : {name: t('importRoutes.pasted'), text: pastedText};
    if (source) {
      onProgress(0.2);
      await waitForRender();
      const result = transfer.parseImport(source);
      onProgress(0.7);
      await waitForRender();
      const plan = await transfer.planImport(result);
      setParsedImport({
        fileName: isFileSource ? source.name : null,
        result,
        plan,
      });
    }
  });
  const applyJob = useJob(async ({onProgress, signal}, plan: ImportPlan) => {
    onProgress(0.5);
    await waitForRender();
    const count = await transfer.applyImport(plan);
    toast(t('importRoutes.done', {count, total: number(count)}), 'success');
    if (!signal.aborted) {
      navigation.popTo('Routes');
    }
  });
  useLeaveGuard(pastedText.trim() !== '', applyJob);

  if (parsedImport) {
    const closePreview = (): void => setParsedImport(null);
    return (
      <Preview
        parsedImport={parsedImport}
        applyJob={applyJob}
        onBack={closePreview}
        changeSourceAction={
          isFileSource
            ? {label: t('importRoutes.chooseAnother'), onPress: parseJob.run}
            : {label: t('importRoutes.editCells'), onPress: closePreview}
        }
      />
    );
  }
  return (
    <Screen
      title={t('importRoutes.title')}
      footer={
        parseJob.busy ? (
          <JobProgress
            label={t('importRoutes.reading')}
            fraction={parseJob.progressFraction}
          />
        ) : (
          <>
            {parseJob.failure && (
              <Banner tone="danger" title={parseJob.failure.message} />
            )}
            <Button
              label={t(
                isFileSource ? 'importRoutes.choose' : 'importRoutes.preview',
              )}
              icon={isFileSource ? 'file-delimited-outline' : undefined}
              disabled={!isFileSource && pastedText.trim() === ''}
              onPress={parseJob.run}
            />
          </>
        )
      }>
      <SegmentedTabs
        label={t('importRoutes.sourceLabel')}
        options={SOURCE_KINDS.map(value => ({
          value,
          label: t(`importRoutes.sources.${value}`),
        }))}
        value={sourceKind}
        onChange={kind => {
          parseJob.clearFailure();
          setSourceKind(kind);
        }}
      />
      {isFileSource ? (
        <Text color="muted">{t('importRoutes.intro')}</Text>
      ) : (
        <Input
          multiline
          label={t('importRoutes.cells')}
          hint={t('importRoutes.cellsHint')}
          autoCapitalize="none"
          value={pastedText}
          onChangeText={setPastedText}
          style={styles.pasteInput}
        />
      )}
      <Examples />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pasteInput: {height: 150},
});
