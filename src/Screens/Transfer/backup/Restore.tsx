import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isRefusal} from '@farestub/core/refusal';
import {
  Banner,
  Button,
  Card,
  Divider,
  EmptyState,
  KeyValue,
  ListRow,
  Screen,
  Text,
} from '../../../Components';
import {
  useAppNavigation,
  useAppSelector,
  useBackButton,
  useFormat,
  useHaptics,
} from '../../../hooks';
import {selectTrip} from '../../../redux/ledgerSlice';
import type {
  BackupSummary,
  ValidatedBackup,
} from '../../../service/transfer/backups';
import type {RestoreResult} from '../../../service/transfer/restore/restore';
import {formatPeriod} from '../formatPeriod';
import {JobProgress} from '../JobProgress';
import {useJob} from '../useJob';

interface Props {
  backup: ValidatedBackup;
  onBack(): void;
}

/** Shows a validated backup's summary, runs the restore, and shows its result. */
export const Restore = ({backup, onBack}: Props): ReactNode => {
  const {t} = useTranslation();
  const haptics = useHaptics();
  const isTripOpen = useAppSelector(state => selectTrip(state) !== null);
  const [result, setResult] = useState<RestoreResult | null>(null);
  const {run, busy, progressFraction, failure} = useJob(async jobOptions => {
    setResult(await backup.restore(jobOptions));
    haptics.play('success');
  });
  useBackButton(onBack, !result);

  if (result) {
    return <ResultScreen {...result} />;
  }
  return (
    <Screen
      title={t('backup.review.title')}
      onBack={busy ? null : onBack}
      footer={
        busy ? (
          <JobProgress
            label={t('backup.review.restoring')}
            fraction={progressFraction}
            onAbort={onBack}
          />
        ) : (
          <>
            {isTripOpen && (
              <Banner
                tone="warning"
                title={t('refusals.tripOpen')}
                message={t('backup.review.tripOpenAdvice')}
              />
            )}
            {failure && (
              <Banner
                tone="danger"
                title={t('backup.review.failed')}
                message={
                  isRefusal(failure.error, 'storageFull')
                    ? t('backup.review.storageFull')
                    : failure.message
                }
              />
            )}
            <Button
              label={t('backup.review.restore')}
              icon="backup-restore"
              disabled={isTripOpen}
              onPress={run}
            />
          </>
        )
      }>
      <Summary {...backup.summary} />
    </Screen>
  );
};

const Summary = ({
  savedAt,
  sourceModel,
  period,
  unsyncedCount,
  skipReason,
  ...summary
}: BackupSummary): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {number} = format;
  return (
    <>
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('backup.review.unsynced', {
            count: unsyncedCount,
            total: number(unsyncedCount),
          })}
          message={t('backup.review.unsyncedAdvice')}
        />
      )}
      <Card>
        <ListRow
          icon="file-check-outline"
          tone="success"
          title={t('backup.review.savedAt', {time: format.dateTime(savedAt)})}
          subtitle={
            sourceModel === null
              ? t('backup.review.thisPhone')
              : t('backup.review.otherPhone', {model: sourceModel})
          }
          style={styles.source}
        />
        <Divider />
        {period && (
          <KeyValue
            label={t('backup.review.days')}
            value={formatPeriod(format, period)}
          />
        )}
        <KeyValue
          label={t('transfer.trips')}
          value={number(summary.tripCount)}
        />
        <KeyValue
          label={t('transfer.tickets')}
          value={number(summary.ticketCount)}
        />
        {!skipReason && (
          <KeyValue
            label={t('backup.review.routes')}
            value={number(summary.routeCount)}
          />
        )}
      </Card>
      {skipReason && (
        <Banner
          title={t('backup.review.skipped')}
          message={t(`backup.review.skipReasons.${skipReason}`)}
        />
      )}
      <Text variant="caption" color="muted">
        {t('backup.review.merges')}
        {summary.hasOpenTrip && ` ${t('backup.review.openTrip')}`}
      </Text>
    </>
  );
};

const ResultScreen = ({
  recordCount,
  ticketCount,
  configurationChanged,
}: RestoreResult): ReactNode => {
  const {t} = useTranslation();
  const {number} = useFormat();
  const navigation = useAppNavigation();
  const hasChanges = recordCount > 0 || configurationChanged;
  const ticketMessage = t('backup.restoredTickets', {
    count: ticketCount,
    total: number(ticketCount),
  });
  return (
    <Screen
      title={t('backup.review.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      {hasChanges ? (
        <EmptyState
          icon="check"
          tone="success"
          title={t('backup.restored')}
          message={ticketCount > 0 ? ticketMessage : undefined}
        />
      ) : (
        <EmptyState
          icon="check"
          tone="success"
          title={t('backup.nothingNew')}
          message={t('backup.nothingNewAdvice')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  source: {minHeight: 0, paddingTop: 0, paddingBottom: 6},
});
