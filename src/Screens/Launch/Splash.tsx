import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {BrandMark, Text} from '../../Components';
import {BRAND} from '../../constant';

const MARK_SIZE = 115;

/** Takes over from the system's launch screen, with the mark in the same place. */
export const Splash = (): ReactNode => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.page}>
      <StatusBar barStyle="light-content" />
      <BrandMark size={MARK_SIZE} fill={BRAND.white} />
      <Text variant="display" style={styles.name}>
        {t('common.appName')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRAND.navy,
  },
  name: {
    position: 'absolute',
    top: '50%',
    marginTop: MARK_SIZE / 2,
    color: BRAND.white,
  },
});
