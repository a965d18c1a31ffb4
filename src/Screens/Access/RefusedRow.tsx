import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {recordSchemas} from '@farestub/core/model';
import {routeLabel} from '@farestub/core/reports';
import {ListRow, Text} from '../../Components';
import {SPACE} from '../../constant';
import {useConfirm, useFormat} from '../../hooks';
import type {RefusedEntry} from '../../service/sync/sync';

const getTimestamp = ({record, trip}: RefusedEntry): string | undefined => {
  if ('issuedAt' in record) {
    return record.issuedAt;
  }
  if ('createdAt' in record) {
    return record.createdAt;
  }
  return 'at' in record ? record.at : trip?.startedAt;
};

export const RefusedRow = ({entry}: {entry: RefusedEntry}): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const {kind, record, trip, reason} = entry;
  const timestamp = getTimestamp(entry);
  const title =
    kind === 'tickets'
      ? t('sync.ticket', {serial: record.serial})
      : t(`sync.kinds.${kind}`);
  // The server refuses a record that fails this schema or conflicts with a stored one.
  const cause = recordSchemas[kind].safeParse(record).success
    ? 'conflict'
    : 'invalid';

  const showServerReason = (): void =>
    void confirm({
      title,
      message: t('sync.serverReason', {reason}),
      icon: 'cloud-alert-outline',
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });

  return (
    <View>
      <ListRow
        title={title}
        subtitle={[
          timestamp && format.dateTime(timestamp, 'dayMonth'),
          trip && routeLabel(trip),
        ]
          .filter(Boolean)
          .join(' · ')}
        value={
          trip && 'amount' in record
            ? format.money(record.amount, trip.currency)
            : undefined
        }
        onPress={showServerReason}
      />
      <Text
        variant="caption"
        weight="semiBold"
        color="danger"
        style={styles.reason}>
        {t(`sync.refusedReasons.${cause}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  reason: {marginTop: -SPACE.tight, marginBottom: SPACE.gap},
});
