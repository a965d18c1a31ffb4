import {listInspections} from '@farestub/core/api/reports';
import type {InspectionRow} from '@farestub/core/api/reports';
import {IconClipboardCheck} from '@tabler/icons-react';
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
import {routeOf, vehicleOf} from '../labels';
import {ExportButton} from '../sales/ExportButton';
import {TripFilters, useTripFilter} from '../sales/TripFilters';
import {HeadCount} from './HeadCount';

export const Inspections = (): ReactNode => {
  const {dateTime} = useFormat();
  const filter = useTripFilter();
  const inspections = useRead(listInspections, {
    query: {...useListQuery(), ...filter},
  });
  const columns: Column<InspectionRow>[] = [
    {
      header: 'Inspector',
      cell: row => <TwoLines top={row.inspector} bottom={dateTime(row.at)} />,
    },
    {
      header: 'Trip',
      cell: row => (
        <TwoLines
          top={<TextLink to={`/trips/${row.tripId}`}>{routeOf(row)}</TextLink>}
          bottom={`${vehicleOf(row)} · ${row.staffName}`}
        />
      ),
    },
    {header: 'Stage', wideOnly: true, cell: row => row.stageName},
    {header: 'Ticketed', numeric: true, cell: row => row.onBoard},
    {header: 'Counted', numeric: true, cell: row => row.headCount},
    {header: 'Result', numeric: true, cell: row => <HeadCount {...row} />},
  ];
  return (
    <Page
      title="Inspections"
      description="Each inspector's head count, beside the passengers on board by the tickets."
      actions={<ExportButton name="inspections" filter={filter} />}>
      <TripFilters />
      <Panel flush>
        <PagedTable
          label="Inspections"
          reading={inspections}
          columns={columns}
          rowKey={row => row.id}
          empty={
            <EmptyState
              icon={IconClipboardCheck}
              title="No inspections in this period"
              hint="An inspector records a head count on the conductor's phone."
            />
          }
        />
      </Panel>
    </Page>
  );
};
