import {createSelector} from '@reduxjs/toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {loadOf} from '@farestub/core/reports';
import type {Load} from '@farestub/core/reports';
import {Icon, Row, Text} from '../../Components';
import {SPACE} from '../../constant';
import {useAppSelector, useFormat} from '../../hooks';
import {selectTrip} from '../../redux/ledgerSlice';
import type {RootState} from '../../redux/store';
import {WaitingPayments} from '../Payments/WaitingPayments';
import {GpsBadge} from './GpsBadge';
import type {Journey} from './journey';
import {useAfterSale} from './useAfterSale';

const COUNT_ICONS = {onBoard: 'account-multiple', dropped: 'exit-run'} as const;

const selectLoad = createSelector(
  selectTrip,
  (state: RootState) => state.ledger.open?.book.figures.byOrder,
  (trip, byOrder) => trip && byOrder && loadOf(trip, {byOrder}),
);

export const StatusRow = ({journey}: {journey: Journey}): ReactNode => (
  <Row gap={10} style={styles.row}>
    <GpsBadge journey={journey} />
    <WaitingPayments />
    <Count of="onBoard" />
    <Count of="dropped" />
  </Row>
);

const Count = ({of}: {of: keyof Load}): ReactNode => {
  const {t} = useTranslation();
  const label = t(`ticketing.${of}`);
  const count = useFormat().number(
    useAfterSale(state => selectLoad(state)?.[of] ?? 0),
  );
  // The GPS badge needs the label's width to show the offered stop's name.
  const isCompact = useAppSelector(state => state.gps.offeredOrder !== null);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      style={[styles.count, isCompact && styles.compactCount]}>
      {isCompact ? (
        <Icon name={COUNT_ICONS[of]} size={16} color="muted" />
      ) : (
        <Text variant="small" color="muted">
          {label}
        </Text>
      )}
      <Text variant="subheading" weight="extraBold" tabular>
        {count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 32, marginBottom: 2},
  count: {flexDirection: 'row', alignItems: 'baseline', gap: SPACE.tight},
  compactCount: {alignItems: 'center'},
});
