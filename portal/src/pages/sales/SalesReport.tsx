import type {
  CurrencySales,
  SalesFilter,
  SalesRow,
} from '@farestub/core/api/reports';
import type {ReactNode} from 'react';
import {useLocation} from 'react-router';
import {DataTable, Paged, Panel, Segments, TextLink} from '../../components';
import type {Column} from '../../components';
import {useFormat, useListQuery, withChanges} from '../../hooks';
import {SalesChart} from './SalesChart';
import {Breakdowns, TotalTiles} from './Totals';
import {GROUP_LABELS, isByTime, nameOf, narrowingTo} from './groups';

interface Props {
  report: CurrencySales;
  filter: SalesFilter;
}

const SalesTable = ({report, filter}: Props): ReactNode => {
  const format = useFormat();
  const {search} = useLocation();
  const {page, pageSize} = useListQuery();
  const money = (amount: number): string =>
    format.money(amount, report.currency);
  const columns: Column<SalesRow>[] = [
    {
      header: GROUP_LABELS[filter.groupBy],
      cell: row => (
        <TextLink
          to={`/trips?${withChanges(search, {by: null, currency: null, ...narrowingTo(row, filter)})}`}>
          {nameOf(row, filter, format)}
        </TextLink>
      ),
    },
    {header: 'Trips', numeric: true, cell: row => format.number(row.trips)},
    {
      header: 'Passengers',
      numeric: true,
      cell: row => format.number(row.passengers),
    },
    {
      header: 'Cash',
      numeric: true,
      wideOnly: true,
      cell: row => money(row.cash),
    },
    {
      header: 'E-wallet',
      numeric: true,
      wideOnly: true,
      cell: row => money(row.ewallet),
    },
    {header: 'Sales', numeric: true, cell: row => <b>{money(row.amount)}</b>},
    {header: 'Expenses', numeric: true, cell: row => money(row.expenses)},
    {header: 'Net', numeric: true, cell: row => money(row.net)},
  ];
  // The API pages the other groups, but gives days whole, for the chart.
  const rows = isByTime(filter.groupBy)
    ? report.rows.toReversed().slice((page - 1) * pageSize, page * pageSize)
    : report.rows;

  return (
    <Paged total={report.rowCount}>
      <DataTable
        label={`Sales by ${filter.groupBy}`}
        columns={columns}
        rows={rows}
        rowKey={row => row.key}
      />
    </Paged>
  );
};

export const SalesReport = (props: Props): ReactNode => {
  const {count} = useFormat();
  const {totals, currency, trips} = props.report;
  const {groupBy} = props.filter;
  return (
    <>
      <TotalTiles
        totals={totals}
        currency={currency}
        passengersNote={`on ${count(trips, 'trip')}`}
      />
      <Panel
        title={`Sales by ${groupBy}`}
        actions={
          <Segments label="Group by" param="by" options={GROUP_LABELS} />
        }>
        <SalesChart {...props} />
      </Panel>
      <Breakdowns totals={totals} currency={currency} />
      <Panel
        flush
        title={`Each ${groupBy}`}
        description="Open one to see its trips and tickets.">
        <SalesTable {...props} />
      </Panel>
    </>
  );
};
