import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import type {Currency} from '@farestub/core/model';
import {Divider, Text} from '../../../Components';
import {SPACE} from '../../../constant';
import {useFormat} from '../../../hooks';
import {ChartPlot} from './ChartPlot';
import {FigureRow} from './FigureRow';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The texts are formatted only when they are visible, since formatting dates is slow under Hermes. */
export interface Bar {
  amount: number;
  getName(): string;
  getTick(): string;
  open?(): void;
}

export interface SalesSeries {
  /** A selection applies only to its own series. Others select their highest bar. */
  id: string;
  label: string;
  bars: Bar[];
  /** With more bars than this, only the first and the last have a tick. */
  maxTickCount?: number;
}

interface Props {
  series: SalesSeries;
  currency: Currency;
}

/** A touch, a drag or a screen reader's swipe picks a bar, which the row below names and opens. */
export const SalesChart = ({
  series: {id, label, bars, maxTickCount = 4},
  currency,
}: Props): ReactNode => {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState({seriesId: '', index: 0});
  const amounts = bars.map(({amount}) => amount);
  const highest = Math.max(...amounts);
  const last = bars.length - 1;
  const index =
    selection.seriesId === id
      ? Math.min(selection.index, last)
      : amounts.indexOf(highest);
  const bar = bars[index];
  if (!bar || last === 0 || highest === 0) {
    return null;
  }

  const columnWidth = width / bars.length;
  const value = format.money(bar.amount, currency);
  const tickEach = bars.length <= maxTickCount;
  const selectBar = (barIndex: number): void =>
    setSelection({seriesId: id, index: Math.min(Math.max(barIndex, 0), last)});
  const selectTouchedBar = ({nativeEvent}: GestureResponderEvent): void =>
    selectBar(Math.floor(nativeEvent.locationX / columnWidth));

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={index}
        aria-valuetext={`${bar.getName()}: ${value}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectBar(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedBar}
        onResponderRelease={selectTouchedBar}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <ChartPlot
          seriesId={id}
          amounts={amounts}
          selectedIndex={index}
          width={width}
        />
        <Divider />
        <View aria-hidden style={styles.ticks}>
          {bars.map(
            ({getTick}, barIndex) =>
              (tickEach || barIndex === 0 || barIndex === last) && (
                <Text
                  key={barIndex}
                  variant="small"
                  color={tickEach && barIndex === index ? 'text' : 'muted'}
                  align="center"
                  numberOfLines={1}
                  style={tickEach ? styles.tick : styles.end}>
                  {getTick()}
                </Text>
              ),
          )}
        </View>
      </View>
      <FigureRow
        row={{id: 'picked', label: bar.getName(), value}}
        onPress={bar.open}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {marginTop: SPACE.tight, marginBottom: -SPACE.gap},
  ticks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: SPACE.tight,
    pointerEvents: 'none',
  },
  tick: {flex: 1},
  end: {maxWidth: '48%'},
});
