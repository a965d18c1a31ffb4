import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../constant';
import type {Tone} from '../constant';
import type {Loader} from '../hooks/useLoader';
import {describeError} from '../i18n/messages';
import {Button} from './Button';
import type {Offer} from './Button';
import {IconDisc} from './Icon';
import type {IconName} from './Icon';
import {Skeleton} from './Skeleton';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Offer;
}

export const EmptyState = ({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode => (
  <View style={styles.state}>
    <IconDisc name={icon} tone={tone} size={80} />
    <View style={styles.words}>
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
    {action && <Button {...action} compact style={styles.action} />}
  </View>
);

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export const ErrorState = ({error, onRetry}: ErrorStateProps): ReactNode => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(t, error)}
      action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
    />
  );
};

interface LoadedProps<Data> {
  loader: Loader<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A skeleton, then the data or the reason that it is missing. */
export const Loaded = <Data,>({
  loader,
  skeleton = <Skeleton />,
  children,
}: LoadedProps<Data>): ReactNode => {
  if (loader.status === 'failed') {
    return <ErrorState error={loader.error} onRetry={loader.reload} />;
  }
  return loader.status === 'ready' ? children(loader.data) : skeleton;
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gutter,
    paddingVertical: SPACE.section,
    paddingHorizontal: SPACE.gutter,
  },
  words: {alignSelf: 'stretch', gap: SPACE.tight},
  action: {maxWidth: '100%', paddingHorizontal: 20},
});
