import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BrandMark, Text} from '../../Components';
import {themedStyles} from '../../hooks';

const MARK_SIZE = 115;

/** Replaces the native launch screen, with the same colours and mark position. */
export const Splash = (): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.page}>
      <BrandMark size={MARK_SIZE} />
      <Text variant="display" color="primary" style={styles.name}>
        {t('common.appName')}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  name: {
    position: 'absolute',
    top: '50%',
    marginTop: MARK_SIZE / 2,
  },
}));
