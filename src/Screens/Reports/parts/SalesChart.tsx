import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import type {Currency} from '@farestub/core/model';
import {Divider, Text} from '../../../Components';
import {SPACE} from '../../../constant';
import {useFormat, useTheme} from '../../../hooks';
import {FigureRow} from './FigureRow';

const HEIGHT = 84;
const WIDEST_BAR = 28;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Its words are asked for only when they show, since formatting dates is slow on a phone. */
export interface Bar {
  amount: number;
  name(): string;
  tick(): string;
  open?(): void;
}

interface Props {
  label: string;
  bars: Bar[];
  /** With more bars than this, only the first and the last are named. */
  mostTicks?: number;
  currency: Currency;
}

/** A touch, a drag or a screen reader's swipe picks a bar, which the row below names and opens. */
export const SalesChart = ({
  label,
  bars,
  mostTicks = 4,
  currency,
}: Props): ReactNode => {
  const {colors} = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState<number | null>(null);
  const amounts = bars.map(({amount}) => amount);
  const highest = Math.max(...amounts);
  const last = bars.length - 1;
  const index = Math.min(picked ?? amounts.indexOf(highest), last);
  const bar = bars[index];
  if (!bar || last === 0 || highest === 0) {
    return null;
  }

  const column = width / bars.length;
  const barWidth = Math.min(column * 0.66, WIDEST_BAR);
  const value = format.money(bar.amount, currency);
  const tickEach = bars.length <= mostTicks;
  const pick = (wanted: number): void =>
    setPicked(Math.min(Math.max(wanted, 0), last));
  const follow = ({nativeEvent}: GestureResponderEvent): void =>
    pick(Math.floor(nativeEvent.locationX / column));

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={index}
        aria-valuetext={`${bar.name()}: ${value}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          pick(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderMove={follow}
        onResponderRelease={follow}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <View
          aria-hidden
          style={[styles.plot, {paddingLeft: (column - barWidth) / 2}]}>
          {width > 0 && (
            <BarChart
              data={amounts.map((amount, at) => ({
                value: amount,
                frontColor: at === index ? colors.primary : colors.chartBar,
              }))}
              width={width}
              height={HEIGHT}
              maxValue={highest}
              barWidth={barWidth}
              spacing={column - barWidth}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={barWidth / 4}
              barBorderTopRightRadius={barWidth / 4}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={0}
              xAxisThickness={0}
              hideAxesAndRules
              disablePress
              disableScroll
            />
          )}
        </View>
        <Divider />
        <View aria-hidden style={styles.ticks}>
          {bars.map(
            ({tick}, at) =>
              (tickEach || at === 0 || at === last) && (
                <Text
                  key={at}
                  variant="small"
                  color={tickEach && at === index ? 'text' : 'muted'}
                  align="center"
                  numberOfLines={1}
                  style={tickEach ? styles.tick : styles.end}>
                  {tick()}
                </Text>
              ),
          )}
        </View>
      </View>
      <FigureRow
        row={{id: 'picked', label: bar.name(), value}}
        onPress={bar.open}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {marginTop: SPACE.tight, marginBottom: -SPACE.gap},
  plot: {height: HEIGHT, overflow: 'hidden', pointerEvents: 'none'},
  ticks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: SPACE.tight,
    pointerEvents: 'none',
  },
  tick: {flex: 1},
  end: {maxWidth: '48%'},
});
