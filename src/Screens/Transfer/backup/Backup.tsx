import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  Card,
  Icon,
  IconDisc,
  Row,
  Screen,
  Text,
} from '../../../Components';
import {SPACE} from '../../../constant';
import {useLoader, useServices, useToast} from '../../../hooks';
import type {ValidatedBackup} from '../../../service/transfer/backups';
import {JobProgress} from '../JobProgress';
import {useJob} from '../useJob';
import {Restore} from './Restore';

const CONTENT_ROWS = [
  ['records', 'check-circle-outline', 'success'],
  ['configuration', 'check-circle-outline', 'success'],
  ['secrets', 'shield-lock-outline', 'muted'],
] as const;

export const Backup = (): ReactNode => {
  const [backup, setBackup] = useState<ValidatedBackup | null>(null);
  useEffect(() => () => void backup?.close(), [backup]);
  return backup ? (
    <Restore backup={backup} onBack={() => setBackup(null)} />
  ) : (
    <BackupActions onValidated={setBackup} />
  );
};

const BackupActions = ({
  onValidated,
}: {
  onValidated(backup: ValidatedBackup | null): void;
}): ReactNode => {
  const {t} = useTranslation();
  const {transfer} = useServices();
  const toast = useToast();
  const {data: incompleteFileName} = useLoader(
    transfer.getIncompleteRestoreFileName,
    [],
  );
  const saveJob = useJob(async jobOptions => {
    validateJob.clearFailure();
    if (await transfer.saveBackup(jobOptions)) {
      toast(t('backup.saved'), 'success');
    }
  });
  const validateJob = useJob(async jobOptions => {
    saveJob.clearFailure();
    onValidated(await transfer.pickBackup(jobOptions));
  });
  const activeJob = [saveJob, validateJob].find(({busy}) => busy);
  const failure = saveJob.failure ?? validateJob.failure;

  return (
    <Screen
      title={t('backup.title')}
      footer={
        activeJob ? (
          <JobProgress
            label={t(saveJob.busy ? 'backup.saving' : 'backup.checking')}
            fraction={activeJob.progressFraction}
            onAbort={activeJob.abort}
          />
        ) : (
          <>
            {failure && <Banner tone="danger" title={failure.message} />}
            <Button
              label={t('backup.save')}
              icon="tray-arrow-down"
              onPress={saveJob.run}
            />
            <Button
              label={t('backup.pick')}
              icon="backup-restore"
              variant="secondary"
              onPress={validateJob.run}
            />
          </>
        )
      }>
      {typeof incompleteFileName === 'string' && (
        <Banner
          tone="warning"
          title={t('backup.incomplete')}
          message={t('backup.incompleteAdvice', {name: incompleteFileName})}
        />
      )}
      <View style={styles.intro}>
        <IconDisc name="archive-outline" size={72} />
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t('backup.headline')}
        </Text>
        <Text color="muted" align="center">
          {t('backup.advice')}
        </Text>
      </View>
      <Card style={styles.contents}>
        {CONTENT_ROWS.map(([key, icon, color]) => (
          <Row key={key}>
            <Icon name={icon} color={color} />
            <Text variant="label" weight="medium" style={styles.text}>
              {t(`backup.contents.${key}`)}
            </Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  intro: {alignItems: 'center', gap: SPACE.small, padding: SPACE.small},
  contents: {gap: SPACE.gap},
  text: {flex: 1},
});
