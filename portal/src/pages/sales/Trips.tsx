import {listTrips} from '@farestub/core/api/reports';
import type {TripRow} from '@farestub/core/api/reports';
import {IconRoad} from '@tabler/icons-react';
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
import {DIRECTION_LABELS, routeOf, vehicleOf} from '../labels';
import {TripStatus} from '../trip/TripStatus';
import {ExportButton} from './ExportButton';
import {TripFilters, useTripFilter} from './TripFilters';

export const Trips = (): ReactNode => {
  const {day, money, number, time} = useFormat();
  const filter = useTripFilter();
  const trips = useRead(listTrips, {query: {...useListQuery(), ...filter}});
  const columns: Column<TripRow>[] = [
    {
      header: 'Route',
      cell: trip => (
        <TwoLines
          top={<TextLink to={`/trips/${trip.id}`}>{routeOf(trip)}</TextLink>}
          bottom={DIRECTION_LABELS[trip.direction]}
        />
      ),
    },
    {
      header: 'Started',
      width: 120,
      cell: trip => (
        <TwoLines top={day(trip.day)} bottom={time(trip.startedAt)} />
      ),
    },
    {
      header: 'Vehicle',
      cell: trip => <TwoLines top={vehicleOf(trip)} bottom={trip.staffName} />,
    },
    {header: 'Status', cell: trip => <TripStatus status={trip.status} />},
    {
      header: 'Passengers',
      numeric: true,
      wideOnly: true,
      cell: trip => number(trip.totals.passengers),
    },
    {
      header: 'Sales',
      numeric: true,
      cell: trip => <b>{money(trip.totals.sales.amount, trip.currency)}</b>,
    },
    {
      header: 'Net',
      numeric: true,
      wideOnly: true,
      cell: trip => money(trip.totals.net, trip.currency),
    },
  ];

  return (
    <Page
      title="Trips"
      description="Open a trip to see its path, stages, tickets and expenses."
      actions={
        <>
          <ExportButton name="trips" filter={filter} label="Export trips" />
          <ExportButton
            name="expenses"
            filter={filter}
            label="Export expenses"
          />
        </>
      }>
      <TripFilters />
      <Panel flush>
        <PagedTable
          label="Trips"
          reading={trips}
          columns={columns}
          rowKey={trip => trip.id}
          empty={
            <EmptyState
              icon={IconRoad}
              title="No trips in this period"
              hint="Choose other days, or clear the filters."
            />
          }
        />
      </Panel>
    </Page>
  );
};
