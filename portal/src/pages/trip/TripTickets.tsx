import {listTickets} from '@farestub/core/api/reports';
import type {TripDetail} from '@farestub/core/api/reports';
import type {Ticket} from '@farestub/core/model';
import {inTravelOrder, stageName} from '@farestub/core/stages';
import {Text} from '@mantine/core';
import {IconTicket} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead} from '../../api';
import {EmptyState, PagedTable, Panel, TwoLines} from '../../components';
import type {Column} from '../../components';
import {useFormat, useListQuery} from '../../hooks';
import {PAYMENT_LABELS, TICKET_TYPE_LABELS} from '../labels';

const withReason = (remark: string, reason: string | null): string =>
  reason ? `${remark}: ${reason}` : remark;

const Remarks = ({ticket}: {ticket: Ticket}): ReactNode => {
  const {count} = useFormat();
  return (
    <Text size="xs" fw={600} c={ticket.voided ? 'red' : 'yellow'}>
      {[
        ticket.voided && withReason('Voided', ticket.voidReason),
        ticket.mistake !== null &&
          withReason('Marked as a mistake', ticket.mistake),
        !ticket.printed && 'Not printed',
        ticket.duplicates > 0 &&
          `${count(ticket.duplicates, 'duplicate')} printed`,
        ticket.needsReconciliation && 'Accepted offline',
      ]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
};

interface Props {
  trip: TripDetail;
  everyMs: number;
}

export const TripTickets = ({trip, everyMs}: Props): ReactNode => {
  const {money, time} = useFormat();
  const tickets = useRead(
    listTickets,
    {params: {id: trip.id}, query: useListQuery()},
    {everyMs},
  );
  // The stages came in the order of travel, so turning them again gives the route's.
  const stages = inTravelOrder(trip.direction, trip.stages);
  const columns: Column<Ticket>[] = [
    {
      header: 'Serial',
      width: 100,
      cell: ticket => (
        <TwoLines top={ticket.serial} bottom={time(ticket.issuedAt)} />
      ),
    },
    {
      header: 'Ride',
      cell: ticket => (
        <>
          {stageName(stages, ticket.fromOrder)} →{' '}
          {stageName(stages, ticket.toOrder)}
          <Remarks ticket={ticket} />
        </>
      ),
    },
    {
      header: 'Type',
      width: 136,
      cell: ticket => `${ticket.qty} × ${TICKET_TYPE_LABELS[ticket.type]}`,
    },
    {
      header: 'Payment',
      cell: ticket => (
        <>
          {PAYMENT_LABELS[ticket.payment]}
          <Text size="xs" c="dimmed">
            {ticket.paymentRef}
          </Text>
        </>
      ),
    },
    {
      header: 'Amount',
      numeric: true,
      cell: ({amount, voided}) =>
        voided ? (
          <s>{money(amount, trip.currency)}</s>
        ) : (
          <b>{money(amount, trip.currency)}</b>
        ),
    },
  ];
  return (
    <Panel flush title="Tickets">
      <PagedTable
        label="Tickets"
        reading={tickets}
        columns={columns}
        rowKey={ticket => ticket.id}
        empty={
          <EmptyState
            icon={IconTicket}
            title="No tickets have arrived from this trip"
          />
        }
      />
    </Panel>
  );
};
