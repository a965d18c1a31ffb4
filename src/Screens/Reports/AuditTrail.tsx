import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AuditEntry, AuditKind} from '@farestub/core/model';
import {EmptyState, IconDisc, Row, Screen, Text} from '../../Components';
import type {IconName} from '../../Components';
import {SPACE} from '../../constant';
import type {Tone} from '../../constant';
import {useFormat, useServices} from '../../hooks';
import {describeAudit} from './describeAudit';
import {PagedList} from './parts/PagedList';

const LOOKS: Record<AuditKind, {name: IconName; tone: Tone}> = {
  void: {name: 'cancel', tone: 'danger'},
  stageBack: {name: 'undo-variant', tone: 'warning'},
  lockReset: {name: 'lock-open-variant-outline', tone: 'warning'},
  fareEdit: {name: 'tag-edit-outline', tone: 'primary'},
  configEdit: {name: 'cog-outline', tone: 'neutral'},
  clockJump: {name: 'clock-alert-outline', tone: 'danger'},
  clockAccepted: {name: 'clock-check-outline', tone: 'success'},
  modeChange: {name: 'cellphone-link', tone: 'primary'},
  restore: {name: 'backup-restore', tone: 'primary'},
  powerCut: {name: 'battery-alert-variant-outline', tone: 'warning'},
};

export const AuditTrail = (): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  return (
    <Screen title={t('audit.title')} scroll={false}>
      <PagedList
        load={reports.auditTrail}
        keyOf={entry => entry.id}
        empty={
          <EmptyState
            icon="history"
            title={t('audit.none')}
            message={t('audit.noneAdvice')}
          />
        }>
        {entry => <AuditRow entry={entry} />}
      </PagedList>
    </Screen>
  );
};

const AuditRow = ({entry}: {entry: AuditEntry}): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {title, detail} = describeAudit(entry, t, format);
  return (
    <Row accessible style={styles.row}>
      <IconDisc {...LOOKS[entry.kind]} size={40} />
      <View style={styles.words}>
        <Text weight="bold">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        <Text variant="caption" color="muted">
          {[format.dateTime(entry.at), entry.staffName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingVertical: SPACE.gap},
  words: {flex: 1, gap: 1},
});
