import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '@farestub/core/refusal';
import {Banner, Button, EmptyState, Screen} from '../../Components';
import {describeError} from '../../i18n/messages';

interface Props {
  /** The records could not be read, or a screen threw. */
  kind: 'failed' | 'crashed';
  error: unknown;
  onRetry(): void;
}

export const Trouble = ({kind, error, onRetry}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      footer={
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      }>
      <EmptyState
        icon={
          kind === 'failed' ? 'database-alert-outline' : 'alert-circle-outline'
        }
        tone="danger"
        title={t(`launch.${kind}Title`)}
        message={t(`launch.${kind}Advice`)}
      />
      {isRefusal(error) && (
        <Banner tone="danger" title={describeError(t, error)} />
      )}
    </Screen>
  );
};
