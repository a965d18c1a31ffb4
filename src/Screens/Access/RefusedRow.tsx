import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {routeLabel} from '@farestub/core/reports';
import {ListRow, Text} from '../../Components';
import {SPACE} from '../../constant';
import {useFormat} from '../../hooks';
import type {RefusedEntry} from '../../service/sync/sync';

const madeAt = ({record, trip}: RefusedEntry): string | undefined => {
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
  const {kind, record, trip, reason} = entry;
  const at = madeAt(entry);
  return (
    <View>
      <ListRow
        title={
          kind === 'tickets'
            ? t('sync.ticket', {serial: record.serial})
            : t(`sync.kinds.${kind}`)
        }
        subtitle={[
          at && format.dateTime(at, 'dayMonth'),
          trip && routeLabel(trip),
        ]
          .filter(Boolean)
          .join(' · ')}
        value={
          trip && 'amount' in record
            ? format.money(record.amount, trip.currency)
            : undefined
        }
      />
      <Text
        variant="caption"
        weight="semiBold"
        color="danger"
        style={styles.reason}>
        {reason}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  reason: {marginTop: -SPACE.tight, marginBottom: SPACE.gap},
});
