import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../Components';
import {SIZE} from '../../constant';
import type {Loader} from '../../hooks';
import {describeError} from '../../i18n/messages';

interface Props<Data> {
  loader: Loader<Data>;
  children(data: Data): ReactNode;
}

/**
 * Renders `children` with the result of a keychain read. While `loader` is
 * pending it reserves the height of the PIN input; on failure it offers a retry.
 */
export const KeychainLoader = <Data,>({
  loader,
  children,
}: Props<Data>): ReactNode => {
  const {t} = useTranslation();
  if (loader.status === 'failed') {
    return (
      <Banner
        tone="danger"
        title={describeError(t, loader.error)}
        message={t('pin.keychainAdvice')}
        action={{label: t('common.retry'), onPress: loader.reload}}
      />
    );
  }
  return loader.status === 'ready' ? (
    children(loader.data)
  ) : (
    <View style={styles.placeholder} />
  );
};

const styles = StyleSheet.create({placeholder: {height: SIZE.field}});
