import type {TripDetail} from '@farestub/core/api/reports';
import {Badge, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {DataTable, Panel, TwoLines} from '../../components';
import {useFormat} from '../../hooks';
import {HeadCount} from '../records/HeadCount';
import {PATH_HEIGHT} from './TripPath';

interface Props {
  trip: TripDetail;
}

const NONE = (
  <Text size="sm" c="dimmed" px="lg" pb="lg">
    None on this trip.
  </Text>
);

export const TripStages = ({trip}: Props): ReactNode => {
  const {money, number} = useFormat();
  return (
    <Panel
      flush
      title="Stages"
      description="Passengers on and off, by their tickets.">
      <DataTable
        label="Stages"
        maxHeight={PATH_HEIGHT}
        rows={trip.stages}
        rowKey={stage => stage.order}
        columns={[
          {header: 'No.', width: 48, cell: stage => stage.order},
          {
            header: 'Stage',
            cell: stage => (
              <>
                {stage.name}{' '}
                {trip.status === 'open' &&
                  stage.order === trip.currentStageOrder && (
                    <Badge color="green">Now</Badge>
                  )}
              </>
            ),
          },
          {header: 'On', numeric: true, cell: stage => number(stage.boarded)},
          {header: 'Off', numeric: true, cell: stage => number(stage.alighted)},
          {
            header: 'Sales',
            numeric: true,
            cell: stage => money(stage.amount, trip.currency),
          },
        ]}
      />
    </Panel>
  );
};

export const TripExpenses = ({trip}: Props): ReactNode => {
  const {money, time} = useFormat();
  return (
    <Panel flush title="Expenses">
      <DataTable
        label="Expenses on this trip"
        rows={trip.expenses}
        rowKey={expense => expense.id}
        empty={NONE}
        columns={[
          {
            header: 'Type',
            cell: expense => (
              <TwoLines top={expense.typeName} bottom={expense.note} />
            ),
          },
          {
            header: 'Time',
            numeric: true,
            cell: expense => time(expense.createdAt),
          },
          {
            header: 'Amount',
            numeric: true,
            cell: expense => <b>{money(expense.amount, trip.currency)}</b>,
          },
        ]}
      />
    </Panel>
  );
};

export const TripInspections = ({trip}: Props): ReactNode => {
  const {time} = useFormat();
  return (
    <Panel flush title="Inspections">
      <DataTable
        label="Inspections"
        rows={trip.inspections}
        rowKey={inspection => inspection.id}
        empty={NONE}
        columns={[
          {
            header: 'Inspector',
            cell: ({inspector, at, stageOrder}) => (
              <TwoLines
                top={inspector}
                bottom={`${time(at)}, stage ${stageOrder}`}
              />
            ),
          },
          {header: 'Counted', numeric: true, cell: ({headCount}) => headCount},
          {
            header: 'Result',
            numeric: true,
            cell: inspection => <HeadCount {...inspection} />,
          },
        ]}
      />
    </Panel>
  );
};
