import {listCashUps} from '@farestub/core/api/reports';
import type {CashUpRow} from '@farestub/core/api/reports';
import {cashDifference, cashToHandIn} from '@farestub/core/reports';
import {Badge, Text} from '@mantine/core';
import {IconCash} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead} from '../../api';
import {
  EmptyState,
  Page,
  PagedTable,
  Panel,
  TextLink,
  TwoLines,
} from '../../components';
import type {Column} from '../../components';
import {useFormat, useListQuery} from '../../hooks';
import {ExportButton} from '../sales/ExportButton';
import {TripFilters, useTripFilter} from '../sales/TripFilters';

const Difference = ({row}: {row: CashUpRow}): ReactNode => {
  const difference = cashDifference(row);
  const size = useFormat().money(Math.abs(difference), row.currency);
  if (difference === 0) {
    return <Badge color="green">Exact</Badge>;
  }
  return difference < 0 ? (
    <Badge color="red">{size} short</Badge>
  ) : (
    <Badge color="yellow">{size} over</Badge>
  );
};

const Serials = ({row}: {row: CashUpRow}): ReactNode => {
  const {count} = useFormat();
  return (
    <>
      {row.firstSerial === null
        ? 'None'
        : `${row.firstSerial} to ${row.lastSerial}`}
      <Text size="xs" c="dimmed">
        {[
          row.voids > 0 && count(row.voids, 'void'),
          row.duplicates > 0 && count(row.duplicates, 'duplicate'),
          row.unprinted > 0 && `${row.unprinted} not printed`,
        ]
          .filter(Boolean)
          .join(', ')}
      </Text>
    </>
  );
};

const tripsOf = ({day, staffId, staffName}: CashUpRow): string =>
  `/trips?${new URLSearchParams({from: day, to: day, staffId, conductor: staffName})}`;

export const CashUps = (): ReactNode => {
  const {day, money} = useFormat();
  const {from, to, staffId} = useTripFilter();
  const filter = {from, to, staffId};
  const cashUps = useRead(listCashUps, {query: {...useListQuery(), ...filter}});
  const columns: Column<CashUpRow>[] = [
    {
      header: 'Conductor',
      cell: row => (
        <TwoLines
          top={<TextLink to={tripsOf(row)}>{row.staffName}</TextLink>}
          bottom={day(row.day)}
        />
      ),
    },
    {header: 'Serials', cell: row => <Serials row={row} />},
    {
      header: 'Cash sales',
      numeric: true,
      wideOnly: true,
      cell: row => money(row.cashSales, row.currency),
    },
    {
      header: 'Expenses',
      numeric: true,
      wideOnly: true,
      cell: row => money(row.expenses, row.currency),
    },
    {
      header: 'To hand in',
      numeric: true,
      cell: row => money(cashToHandIn(row), row.currency),
    },
    {
      header: 'Counted',
      numeric: true,
      cell: row => <b>{money(row.counted, row.currency)}</b>,
    },
    {
      header: 'Difference',
      numeric: true,
      cell: row => <Difference row={row} />,
    },
  ];
  return (
    <Page
      title="Cash-ups"
      description="What each conductor counted, beside cash sales less expenses."
      actions={<ExportButton name="cash-ups" filter={filter} />}>
      <TripFilters by={['staff']} />
      <Panel flush>
        <PagedTable
          label="Cash-ups"
          reading={cashUps}
          columns={columns}
          rowKey={row => row.id}
          empty={
            <EmptyState
              icon={IconCash}
              title="No cash-ups in this period"
              hint="Conductors count their cash on the phone at the end of the day."
            />
          }
        />
      </Panel>
    </Page>
  );
};
