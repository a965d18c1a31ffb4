import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Refusal} from '@farestub/core/refusal';
import {Banner, Card, EmptyState, KeyValue} from '../../Components';
import {SPACE} from '../../constant';
import {useAppSelector, useFormat} from '../../hooks';
import {describeError} from '../../i18n/messages';
import {selectSyncStanding} from '../../redux/syncSlice';
import {SYNC_LOOKS} from './syncLooks';

export const SyncSummary = (): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const standing = useAppSelector(selectSyncStanding);
  const {problem, syncedAt} = useAppSelector(state => state.sync);
  const waiting = useAppSelector(state => state.ledger.awaitingSync);
  const version = useAppSelector(state => state.catalog.configVersion);
  const explained = ['revoked', 'expired', 'offline'].includes(standing);
  const statusProps = {
    ...SYNC_LOOKS[standing],
    title: t(`sync.standings.${standing}.title`),
    message: t(`sync.standings.${standing}.advice`),
  };

  return (
    <View>
      {standing === 'refused' ? (
        <Banner {...statusProps} style={styles.banner} />
      ) : (
        <EmptyState {...statusProps} />
      )}
      {problem !== null && !explained && (
        <Banner
          tone="warning"
          title={describeError(
            t,
            new Refusal(problem, t('refusals.unexpected')),
          )}
          style={styles.banner}
        />
      )}
      {standing !== 'off' && (
        <Card>
          <KeyValue label={t('sync.waiting')} value={format.number(waiting)} />
          {syncedAt && (
            <KeyValue
              label={t('sync.lastSync')}
              value={format.dateTime(syncedAt, 'dayMonth')}
            />
          )}
          <KeyValue
            label={t('home.config.label')}
            value={
              version > 0
                ? t('home.config.version', {version})
                : t('home.config.missing')
            }
          />
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({banner: {marginBottom: SPACE.gap}});
