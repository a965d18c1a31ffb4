import {formatBookingCode} from '@farestub/core/bookings';
import type {Check} from '../payments/checks';
import type {ReferringTicket} from '../payments/references';
import type {BookingRow} from './schema';

/** The device that has the right to a booking, or `null` while it is free. */
export const holderOf = (
  {redeemedBy, redeemedAtSerial}: BookingRow,
  tickets: readonly ReferringTicket[],
): number | null => {
  const fromRedeem = tickets.filter(
    ticket =>
      ticket.deviceKey === redeemedBy &&
      ticket.serial >= (redeemedAtSerial ?? 0),
  );
  // A redeem holds from before its ticket syncs until that ticket is voided.
  if (
    redeemedBy !== null &&
    (fromRedeem.length === 0 || fromRedeem.some(ticket => !ticket.voided))
  ) {
    return redeemedBy;
  }
  return tickets.find(ticket => !ticket.voided)?.deviceKey ?? null;
};

export const statusOf = (
  booking: BookingRow,
  tickets: readonly ReferringTicket[],
): BookingRow['status'] => {
  if (booking.status === 'cancelled') {
    return 'cancelled';
  }
  return holderOf(booking, tickets) === null ? 'valid' : 'used';
};

/** All that can be wrong with the tickets issued on one code, oldest ticket first. */
export const judgeBooking = (
  booking: BookingRow | undefined,
  tickets: readonly ReferringTicket[],
): Check[] => {
  const holder = booking && holderOf(booking, tickets);
  const rightful = tickets.find(
    ticket => !ticket.voided && ticket.deviceKey === holder,
  );
  return tickets.flatMap((ticket): Check[] => {
    const {ref, serial, deviceId, tripId, voided} = ticket;
    const about = {
      cause: `${ref} ${deviceId} ${serial}`,
      details: {code: ref, serial},
      deviceId,
      tripId,
    };
    const accepted = `Ticket ${serial} was issued on booking ${formatBookingCode(ref)}`;
    const cancelled = booking?.status === 'cancelled';
    return [
      {
        ...about,
        kind: 'bookingUnknown',
        fails: !voided && !booking,
        message: `${accepted}, which does not exist.`,
      },
      {
        ...about,
        kind: 'bookingCancelled',
        fails: !voided && cancelled,
        message: `${accepted}, which is cancelled. The phone was offline.`,
      },
      {
        ...about,
        kind: 'bookingUsedTwice',
        fails: !voided && !!booking && !cancelled && ticket !== rightful,
        message: `${accepted}, which another phone also accepted. This one was offline.`,
      },
    ];
  });
};
