import {
  BOOKING_STATUSES,
  cancelBooking,
  listBookings,
} from '@farestub/core/api/bookings';
import type {Booking} from '@farestub/core/api/bookings';
import {formatBookingCode} from '@farestub/core/bookings';
import {Badge, Button} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {IconQrcode, IconTicket, IconTicketOff} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {Link} from 'react-router';
import {useRead, useWrite} from '../../api';
import {
  AddButton,
  EmptyState,
  IconButton,
  Page,
  PagedTable,
  Panel,
  SearchInput,
  Segments,
  TwoLines,
  confirm,
} from '../../components';
import type {Column} from '../../components';
import {choiceOf, useFormat, useListQuery, useUrlParams} from '../../hooks';
import {routeOf} from '../labels';
import {BookingSlip} from './BookingSlip';
import {MailBooking} from './MailBooking';
import {NewBooking} from './NewBooking';

const STATUS_LABELS = {valid: 'Valid', used: 'Used', cancelled: 'Cancelled'};
const STATUS_TONES = {valid: 'green', used: 'gray', cancelled: 'red'};

const CancelButton = ({code}: {code: string}): ReactNode => {
  const cancel = useWrite(cancelBooking);
  const label = `Cancel booking ${formatBookingCode(code)}`;
  const ask = (): void =>
    confirm({
      title: `${label}?`,
      body: 'This cannot be undone. A bus that is offline may still accept the QR, which then shows under Needs attention.',
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep it',
      danger: true,
      action: () => cancel({params: {code}}),
      done: 'Booking cancelled',
    });
  return <IconButton icon={IconTicketOff} label={label} onClick={ask} />;
};

export const Bookings = (): ReactNode => {
  const {day} = useFormat();
  const [params] = useUrlParams();
  const status = choiceOf(BOOKING_STATUSES, params.status);
  const bookings = useRead(listBookings, {query: {...useListQuery(), status}});
  const [isAdding, adding] = useDisclosure();
  const [shown, setShown] = useState<Booking>();
  const [isMailing, mailing] = useDisclosure();
  const columns: Column<Booking>[] = [
    {
      header: 'Booking',
      width: 170,
      cell: booking => (
        <TwoLines
          top={formatBookingCode(booking.code)}
          bottom={booking.passengerName}
        />
      ),
    },
    {
      header: 'Ride',
      cell: booking => (
        <TwoLines
          top={`${booking.fromName} → ${booking.toName}`}
          bottom={routeOf(booking)}
        />
      ),
    },
    {
      header: 'Travel date',
      width: 120,
      cell: booking => day(booking.travelDate),
    },
    {
      header: 'Status',
      cell: booking => (
        <Badge color={STATUS_TONES[booking.status]}>
          {STATUS_LABELS[booking.status]}
        </Badge>
      ),
    },
  ];

  return (
    <Page
      title="Bookings"
      description="Rides sold in advance. The conductor scans the QR and takes no fare."
      actions={
        <>
          <Button component={Link} to="keys" variant="default">
            Signing keys
          </Button>
          <AddButton onClick={adding.open}>New booking</AddButton>
        </>
      }>
      <Panel
        flush
        actions={
          <>
            <SearchInput label="Search code or passenger" />
            <Segments
              label="Status"
              param="status"
              options={{all: 'All', ...STATUS_LABELS}}
            />
          </>
        }>
        <PagedTable
          label="Bookings"
          reading={bookings}
          columns={columns}
          rowKey={booking => booking.code}
          actions={booking =>
            booking.status === 'valid' && (
              <>
                <IconButton
                  icon={IconQrcode}
                  label={`Show booking ${formatBookingCode(booking.code)}`}
                  onClick={() => setShown(booking)}
                />
                <CancelButton code={booking.code} />
              </>
            )
          }
          isFiltered={status !== undefined}
          empty={
            <EmptyState
              icon={IconTicket}
              title="No bookings yet"
              hint="Book a passenger at the counter, then print or mail the QR."
            />
          }
        />
      </Panel>
      {isAdding && <NewBooking onBooked={setShown} onClose={adding.close} />}
      {shown &&
        (isMailing ? (
          <MailBooking code={shown.code} onClose={mailing.close} />
        ) : (
          <BookingSlip
            booking={shown}
            onMail={mailing.open}
            onClose={() => setShown(undefined)}
          />
        ))}
    </Page>
  );
};
