import {memo, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, ScrollView, View} from 'react-native';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {Currency, Stop} from '@farestub/core/model';
import {stageName} from '@farestub/core/stages';
import type {Ride} from '@farestub/core/stages';
import {Icon, Row, Text} from '../../../Components';
import {SPACE} from '../../../constant';
import {themedStyles, useFormat, useLatest} from '../../../hooks';
import {createStopLabels} from '../../Ticketing/stopLabels';
import {CELL, Cell, NAMES, StageName} from './Cells';
import {useAxis} from './useAxis';
import type {Chart} from './useChart';

interface Props {
  stops: Stop[];
  chart: Chart;
  currency: Currency;
  cell: Ride;
  onSelect(ride: Ride): void;
}

/** Draws only the cells in view. The names stay put along both edges. */
export const Grid = memo(
  ({stops, chart: {fares}, currency, cell, onSelect}: Props) => {
    const styles = useStyles();
    const {plainMoney} = useFormat();
    const count = stops.length;
    const stopLabels = useMemo(
      () => createStopLabels(stops.map(({name}) => name)),
      [stops],
    );
    const [view, setView] = useState({width: NAMES.width, height: 0});
    const [row, column] = useMemo(
      () => [{order: cell.fromOrder}, {order: cell.toOrder}],
      [cell],
    );
    const rows = useAxis({
      along: 'y',
      count,
      cellSize: CELL.height,
      viewSize: view.height,
      target: row,
    });
    const columns = useAxis({
      along: 'x',
      count,
      cellSize: CELL.width,
      viewSize: view.width - NAMES.width,
      target: column,
    });

    const listener = useLatest(
      (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        columns.scrolled(event.nativeEvent.contentOffset.x),
    );
    // Driven natively, so that the names on top never lag behind their columns.
    const [sideways] = useState(() => {
      const x = new Animated.Value(0);
      return {
        shift: {transform: [{translateX: Animated.multiply(x, -1)}]},
        onScroll: Animated.event([{nativeEvent: {contentOffset: {x}}}], {
          useNativeDriver: Platform.OS !== 'web',
          listener,
        }),
      };
    });

    const names = (
      of: 'row' | 'column',
      orders: number[],
      chosen: number,
    ): ReactNode =>
      orders.map(order => (
        <StageName
          key={order}
          of={of}
          order={order}
          name={stopLabels[order - 1] ?? ''}
          selected={order === chosen}
        />
      ));

    const cellAt = (fromOrder: number, toOrder: number): ReactNode => {
      const fare = fares.fare(fromOrder, toOrder);
      return (
        <Cell
          key={`${fromOrder}-${toOrder}`}
          fromOrder={fromOrder}
          toOrder={toOrder}
          from={stageName(stops, fromOrder)}
          to={stageName(stops, toOrder)}
          fare={fare === null ? null : plainMoney(fare, currency)}
          mirrored={fares.get(fromOrder, toOrder) === null}
          selected={fromOrder === cell.fromOrder && toOrder === cell.toOrder}
          onSelect={onSelect}
        />
      );
    };

    const width = count * CELL.width;
    const height = count * CELL.height;
    return (
      <View style={styles.fill}>
        <View aria-hidden style={styles.top}>
          <Corner />
          <View style={styles.clipped}>
            <Animated.View
              style={[{width, height: NAMES.height}, sideways.shift]}>
              {names('column', columns.orders, cell.toOrder)}
            </Animated.View>
          </View>
        </View>
        <ScrollView
          ref={rows.scroller}
          style={styles.fill}
          contentContainerStyle={[styles.body, {height}]}
          keyboardShouldPersistTaps="always"
          scrollEventThrottle={16}
          onLayout={({nativeEvent: {layout}}) => setView(layout)}
          onScroll={event => rows.scrolled(event.nativeEvent.contentOffset.y)}>
          <View aria-hidden style={{width: NAMES.width}}>
            {names('row', rows.orders, cell.fromOrder)}
          </View>
          <Animated.ScrollView
            ref={columns.scroller}
            horizontal
            bounces={false}
            overScrollMode="never"
            style={styles.fill}
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={sideways.onScroll}>
            <View style={{width, height}}>
              {rows.orders.flatMap(from =>
                columns.orders.map(to => cellAt(from, to)),
              )}
            </View>
          </Animated.ScrollView>
        </ScrollView>
      </View>
    );
  },
);

const Corner = (): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.corner}>
      <Row gap={2} style={styles.to}>
        <Text variant="small" color="muted">
          {t('fareGrid.to')}
        </Text>
        <Icon name="arrow-right" size={14} color="muted" />
      </Row>
      <Row gap={2}>
        <Text variant="small" color="muted">
          {t('fareGrid.from')}
        </Text>
        <Icon name="arrow-down" size={14} color="muted" />
      </Row>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  fill: {flex: 1},
  top: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border},
  clipped: {flex: 1, overflow: 'hidden'},
  body: {flexDirection: 'row'},
  corner: {
    ...NAMES,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.tight,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  to: {alignSelf: 'flex-end'},
}));
