import type {Booking} from '@farestub/core/api/bookings';
import {formatBookingCode} from '@farestub/core/bookings';
import {Button, Group, Stack, Text} from '@mantine/core';
import {IconMail, IconPrinter} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {createPortal} from 'react-dom';
import {Dialog, Facts} from '../../components';
import {QrCode} from '../../components/QrCode';
import {useFormat} from '../../hooks';
import {useAccount} from '../../session/account';
import {routeOf} from '../labels';
import classes from './BookingSlip.module.css';

interface Props {
  booking: Booking;
  onMail: () => void;
  onClose: () => void;
}

export const BookingSlip = ({booking, onMail, onClose}: Props): ReactNode => {
  const {operator} = useAccount();
  const {day} = useFormat();
  const slip = (
    <Stack>
      <Stack align="center" gap={4} ta="center">
        <Text fw={700}>{operator.name}</Text>
        <Text size="sm" c="dimmed" mb={4}>
          {routeOf(booking)}
        </Text>
        <QrCode text={booking.qrText} label="Booking QR code" size={248} />
        <Text fz={24} fw={800} lts="0.06em">
          {formatBookingCode(booking.code)}
        </Text>
      </Stack>
      <Facts
        facts={{
          From: booking.fromName,
          To: booking.toName,
          'Travel date': day(booking.travelDate),
          Passenger: booking.passengerName,
        }}
      />
    </Stack>
  );
  return (
    <Dialog title="Booking" onClose={onClose}>
      {slip}
      <Group grow gap="sm" mt="lg">
        <Button
          variant="default"
          leftSection={<IconMail size={18} aria-hidden />}
          onClick={onMail}>
          Mail
        </Button>
        <Button
          leftSection={<IconPrinter size={18} aria-hidden />}
          data-autofocus
          onClick={() => window.print()}>
          Print
        </Button>
      </Group>
      {createPortal(<div className={classes.paper}>{slip}</div>, document.body)}
    </Dialog>
  );
};
