import {memo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandMark, Text, Touchable} from '../../Components';
import {BRAND, RADIUS, SPACE} from '../../constant';
import {
  useAppNavigation,
  useAppSelector,
  useFormat,
  useLoader,
  useServices,
} from '../../hooks';
import {useCounted} from './useCounted';

/** A day's sales, the open trip's included: one figure for each currency. */
export const Takings = memo(({day}: {day: string}): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const navigation = useAppNavigation();
  const format = useFormat();
  const counted = useCounted();
  const seq = useAppSelector(state => state.ledger.seq);
  const {data, status} = useLoader(
    () => reports.period('day', day),
    [day, seq],
  );

  return (
    <Touchable
      aria-busy={status === 'loading'}
      onPress={() => navigation.navigate('Tabs', {screen: 'Reports'})}
      style={styles.card}>
      <View style={styles.mark}>
        <BrandMark size={132} fill={BRAND.sky} />
      </View>
      <Text variant="label" style={styles.quiet}>
        {t('home.takings')}
      </Text>
      {status === 'loading' && <View style={styles.skeleton} />}
      {status === 'failed' && (
        <Text style={styles.ink}>{t('common.loadFailed')}</Text>
      )}
      {data?.map(({currency, totals: {sales}, tripIds}) => (
        <View key={currency.code}>
          <Text
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.ink}>
            {format.money(sales.amount, currency)}
          </Text>
          <Text variant="caption" style={styles.quiet}>
            {t('home.tickets', counted(sales.tickets))} ·{' '}
            {t('home.trips', counted(tripIds.length))}
          </Text>
        </View>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: 109,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: BRAND.navy,
    overflow: 'hidden',
  },
  mark: {
    position: 'absolute',
    right: -14,
    bottom: -34,
    opacity: 0.16,
    transform: [{rotate: '-14deg'}],
  },
  ink: {color: BRAND.white},
  quiet: {color: BRAND.white, opacity: 0.8},
  skeleton: {
    width: 150,
    height: 32,
    marginTop: SPACE.small,
    borderRadius: RADIUS.banner,
    backgroundColor: BRAND.white,
    opacity: 0.15,
  },
});
