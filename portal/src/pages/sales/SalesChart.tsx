import '@mantine/charts/styles.layer.css';
import type {CurrencySales, SalesFilter} from '@farestub/core/api/reports';
import {BarChart} from '@mantine/charts';
import type {ReactNode} from 'react';
import {useFormat} from '../../hooks';
import {PAYMENT_LABELS} from '../labels';
import {isByTime, keysOver, nameOf, spanOf} from './groups';

const SERIES = [
  {
    name: 'cash',
    label: PAYMENT_LABELS.cash,
    color: 'var(--mantine-primary-color-filled)',
  },
  {name: 'ewallet', label: PAYMENT_LABELS.ewallet, color: 'var(--fs-series)'},
];
const MOST_RANKED = 8;
const TICK_LETTERS = 26;

interface Props {
  report: CurrencySales;
  filter: SalesFilter;
}

export const SalesChart = ({report, filter}: Props): ReactNode => {
  const format = useFormat();
  const {groupBy} = filter;
  const {currency, rows} = report;
  const isTimeline = isByTime(groupBy);

  const bars = isTimeline
    ? keysOver(groupBy, filter).map(key => {
        const span = spanOf(groupBy, key, filter);
        const {cash = 0, ewallet = 0} = rows.find(row => row.key === key) ?? {};
        const name = format.period(span);
        return {
          name,
          tick: groupBy === 'month' ? name : format.shortDay(span.from),
          cash,
          ewallet,
        };
      })
    : rows.slice(0, MOST_RANKED).map(row => {
        const name = nameOf(row, filter, format);
        const tick =
          name.length > TICK_LETTERS
            ? `${name.slice(0, TICK_LETTERS - 1)}…`
            : name;
        return {name, tick, cash: row.cash, ewallet: row.ewallet};
      });

  const ticks = new Map(bars.map(({name, tick}) => [name, tick]));
  const names = {tickFormatter: (name: string) => ticks.get(name) ?? name};
  const amounts = {
    niceTicks: 'snap125' as const,
    tickFormatter: (amount: number) => format.roughMoney(amount, currency),
  };

  return (
    <BarChart
      role="img"
      aria-label={`Chart of sales by ${groupBy}. The table has the same figures.`}
      h={300}
      type="stacked"
      orientation={isTimeline ? 'horizontal' : 'vertical'}
      data={bars}
      dataKey="name"
      series={SERIES}
      valueFormatter={amount => format.money(amount, currency)}
      xAxisProps={isTimeline ? {...names, minTickGap: 24} : amounts}
      yAxisProps={
        isTimeline
          ? {...amounts, width: 'auto'}
          : {...names, width: 'auto', interval: 0}
      }
      gridAxis={isTimeline ? 'x' : 'y'}
      gridProps={{yAxisId: 'left'}}
      gridColor="var(--fs-border)"
      strokeDasharray="0"
      tickLine="none"
      maxBarWidth={isTimeline ? 56 : 20}
      withLegend
      barChartProps={{accessibilityLayer: false}}
    />
  );
};
