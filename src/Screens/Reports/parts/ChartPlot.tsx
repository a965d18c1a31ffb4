import {memo, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {useTheme} from '../../../hooks';

const HEIGHT = 84;
const MAX_BAR_WIDTH = 28;

/** Replaces the empty `Text` that `BarChart` would mount under each bar. */
const renderNoLabel = (): null => null;

interface Props {
  seriesId: string;
  amounts: number[];
  selectedIndex: number;
  width: number;
}

/**
 * Renders the bars in a commit after the rest of the report. `BarChart` mounts four
 * views for each bar, so a month's bars take longer than all of its figures.
 */
export const ChartPlot = (props: Props): ReactNode => {
  const [delayedProps, setDelayedProps] = useState<Props | null>(null);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedProps(props));
    return () => cancelAnimationFrame(frameId);
  }, [props]);
  const isStale = delayedProps?.seriesId !== props.seriesId;
  return (
    <View aria-hidden style={[styles.plot, {opacity: isStale ? 0 : 1}]}>
      {delayedProps && delayedProps.width > 0 && <Bars {...delayedProps} />}
    </View>
  );
};

const Bars = memo(({amounts, selectedIndex, width}: Props): ReactNode => {
  const {colors} = useTheme();
  const columnWidth = width / amounts.length;
  const barWidth = Math.min(columnWidth * 0.66, MAX_BAR_WIDTH);
  const spacing = columnWidth - barWidth;
  return (
    <View style={{paddingLeft: spacing / 2}}>
      <BarChart
        data={amounts.map((amount, index) => ({
          value: amount,
          frontColor:
            index === selectedIndex ? colors.primary : colors.chartBar,
          labelComponent: renderNoLabel,
        }))}
        width={width}
        height={HEIGHT}
        maxValue={Math.max(...amounts)}
        barWidth={barWidth}
        spacing={spacing}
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
    </View>
  );
});

const styles = StyleSheet.create({
  plot: {height: HEIGHT, overflow: 'hidden', pointerEvents: 'none'},
});
