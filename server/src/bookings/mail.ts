import {bookingQrText, formatBookingCode} from '@farestub/core/bookings';
import {eq} from 'drizzle-orm';
import {toBuffer} from 'qrcode';
import {createThrottle} from '../auth/throttle';
import type {Deps} from '../deps';
import {found} from '../http/errors';
import {sendMail} from '../mail/mailer';
import {operators} from '../operators/schema';
import type {BookingRow} from './schema';

const MAILS = {name: 'bookingMail', limit: 2_000, windowS: 3_600};

const longDate = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'full',
  timeZone: 'UTC',
});

export const createBookingMailer = (
  deps: Deps,
): ((booking: BookingRow, to: string) => Promise<void>) => {
  const throttle = createThrottle(deps.db, MAILS);
  return async (booking, to) => {
    await throttle.take(booking.operatorId);
    const operator = found(
      await deps.db
        .select({name: operators.name})
        .from(operators)
        .where(eq(operators.id, booking.operatorId)),
      'operator',
    );
    const code = formatBookingCode(booking.code);
    await sendMail(deps, {
      to: [to],
      subject: `Your ${operator.name} booking ${code}`,
      text: [
        'Show the attached QR code to the conductor when you board. Save it now: it works without a connection.',
        '',
        ...(booking.passengerName
          ? [`Passenger: ${booking.passengerName}`]
          : []),
        `Date: ${longDate.format(new Date(booking.travelDate))}`,
        `Route: ${booking.routeCode} ${booking.routeName}`,
        `From: ${booking.fromName}`,
        `To: ${booking.toName}`,
        `Booking code: ${code}`,
        '',
        'It is good for one passenger, once.',
      ].join('\n'),
      attachments: [
        {
          filename: `booking-${code}.png`,
          contentType: 'image/png',
          content: await toBuffer(bookingQrText(booking), {scale: 8}),
        },
      ],
    });
  };
};
