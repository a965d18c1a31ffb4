import type {Booking} from '@farestub/core/api/bookings';
import {
  acceptBooking,
  bookingQrText,
  bookingRefusal,
} from '@farestub/core/bookings';
import type {Boarding} from '@farestub/core/bookings';
import {BOOKING_STATUSES, bookingSchema} from '@farestub/core/api/bookings';
import {and, eq, inArray} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {PhoneCaller} from '../auth/caller';
import type {Queryable} from '../db/connect';
import {HttpError} from '../http/errors';
import {applyChecks} from '../payments/checks';
import {lockReferences, ticketsReferringTo} from '../payments/references';
import {holderOf, judgeBooking, statusOf} from './judge';
import {bookings} from './schema';
import type {BookingRow} from './schema';

const withCodes = (operatorId: string, codes: string[]): SQL | undefined =>
  and(eq(bookings.operatorId, operatorId), inArray(bookings.code, codes));

const refuse = (
  status: number,
  reason: Parameters<typeof bookingRefusal>[0],
): never => {
  throw new HttpError(status, reason, bookingRefusal(reason).message);
};

/** Parsing drops the columns that are the server's own. */
export const showBooking = (row: BookingRow): Booking =>
  bookingSchema.parse({...row, qrText: bookingQrText(row)});

export const findBooking = async (
  db: Queryable,
  operatorId: string,
  code: string,
): Promise<BookingRow> => {
  const [booking] = await db
    .select()
    .from(bookings)
    .where(withCodes(operatorId, [code]));
  return booking ?? refuse(404, 'bookingUnknown');
};

export const assertValid = ({status}: BookingRow): void => {
  if (status !== 'valid') {
    refuse(409, status === 'used' ? 'bookingUsed' : 'bookingCancelled');
  }
};

/** Brings statuses and flags into line with the tickets. The caller has locked the codes. */
export const reconcileBookings = async (
  tx: Queryable,
  operatorId: string,
  codes: string[],
): Promise<void> => {
  if (codes.length === 0) {
    return;
  }
  const rows = await tx
    .select()
    .from(bookings)
    .where(withCodes(operatorId, codes));
  const ticketsOf = await ticketsReferringTo(
    tx,
    operatorId,
    'prebooked',
    codes,
  );
  for (const status of BOOKING_STATUSES) {
    const changed = rows
      .filter(
        row =>
          row.status !== status &&
          statusOf(row, ticketsOf(row.code)) === status,
      )
      .map(row => row.code);
    if (changed.length > 0) {
      await tx
        .update(bookings)
        .set({status})
        .where(withCodes(operatorId, changed));
    }
  }
  const byCode = new Map(rows.map(row => [row.code, row]));
  await applyChecks(
    tx,
    operatorId,
    codes.flatMap(code => judgeBooking(byCode.get(code), ticketsOf(code))),
  );
};

const changeBooking = (
  db: Queryable,
  operatorId: string,
  code: string,
  change: (booking: BookingRow, tx: Queryable) => Promise<Partial<BookingRow>>,
): Promise<BookingRow> =>
  db.transaction(async tx => {
    await lockReferences(tx, operatorId, [code]);
    const changes = await change(await findBooking(tx, operatorId, code), tx);
    await tx
      .update(bookings)
      .set(changes)
      .where(withCodes(operatorId, [code]));
    await reconcileBookings(tx, operatorId, [code]);
    return findBooking(tx, operatorId, code);
  });

export const cancel = (
  db: Queryable,
  operatorId: string,
  code: string,
): Promise<BookingRow> =>
  changeBooking(db, operatorId, code, async ({status}) =>
    status === 'used' ? refuse(409, 'bookingUsed') : {status: 'cancelled'},
  );

export const redeem = (
  db: Queryable,
  {operatorId, deviceKey}: PhoneCaller,
  code: string,
  {nextSerial, ...bus}: Boarding & {nextSerial: number},
): Promise<BookingRow> =>
  changeBooking(db, operatorId, code, async (booking, tx) => {
    const ticketsOf = await ticketsReferringTo(tx, operatorId, 'prebooked', [
      code,
    ]);
    const isHolder =
      booking.status === 'used' &&
      holderOf(booking, ticketsOf(code)) === deviceKey;
    if (!isHolder) {
      assertValid(booking);
    }
    acceptBooking(booking, bus);
    // A request that was delayed on its way must not undo a later one.
    const earlier =
      booking.redeemedBy === deviceKey && booking.redeemedAtSerial;
    return {
      redeemedBy: deviceKey,
      redeemedAtSerial: Math.max(nextSerial, earlier || 0),
    };
  });
