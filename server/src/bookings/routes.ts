import {
  cancelBooking,
  createBooking,
  getBooking,
  listBookingKeys,
  listBookings,
  mailBooking,
  redeemBooking,
  removeBookingKey,
  rotateBookingKey,
} from '@farestub/core/api/bookings';
import {bookingCodeField} from '@farestub/core/bookings';
import {and, desc, eq, or} from 'drizzle-orm';
import {holdsEveryWord, offsetOf} from '../db/paging';
import type {Deps} from '../deps';
import {handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {eqIfGiven} from '../reports/filters';
import {makeBooking} from './create';
import {listKeys, removeRetiredKey, rotateKeys} from './keys';
import {createBookingMailer} from './mail';
import {bookings} from './schema';
import {assertValid, cancel, findBooking, redeem, showBooking} from './store';

export const bookingRoutes = (deps: Deps): Handler[] => {
  const {db, clock} = deps;
  const mailTo = createBookingMailer(deps);
  return [
    handle(redeemBooking, async ({caller, params, body}) =>
      showBooking(await redeem(db, caller, params.code, body)),
    ),

    handle(getBooking, async ({caller, params}) =>
      showBooking(await findBooking(db, caller.operatorId, params.code)),
    ),

    handle(createBooking, async ({caller, body}) => {
      const booking = await makeBooking(deps, caller.operatorId, body);
      const mailed =
        body.email !== undefined &&
        booking.status === 'valid' &&
        (await mailTo(booking, body.email).then(
          () => true,
          () => false,
        ));
      return {...showBooking(booking), mailed};
    }),

    handle(listBookings, async ({caller, query}) => {
      const {data: code} = bookingCodeField.safeParse(query.search);
      const matches = and(
        eq(bookings.operatorId, caller.operatorId),
        eqIfGiven(bookings.status, query.status),
        eqIfGiven(bookings.travelDate, query.travelDate),
        or(
          eqIfGiven(bookings.code, code),
          holdsEveryWord(bookings.searchText, query.search),
        ),
      );
      const [rows, total] = await Promise.all([
        db
          .select()
          .from(bookings)
          .where(matches)
          .orderBy(desc(bookings.createdAt), bookings.code)
          .limit(query.pageSize)
          .offset(offsetOf(query)),
        db.$count(bookings, matches),
      ]);
      return {items: rows.map(showBooking), total};
    }),

    handle(cancelBooking, async ({caller, params}) =>
      showBooking(await cancel(db, caller.operatorId, params.code)),
    ),

    handle(mailBooking, async ({caller, params, body}) => {
      const booking = await findBooking(db, caller.operatorId, params.code);
      assertValid(booking);
      await mailTo(booking, body.email);
      return showBooking(booking);
    }),

    handle(listBookingKeys, ({caller}) =>
      listKeys(db, caller.operatorId, clock.now()),
    ),

    handle(rotateBookingKey, async ({caller}) => {
      await rotateKeys(db, caller.operatorId, clock.now());
      return listKeys(db, caller.operatorId, clock.now());
    }),

    handle(removeBookingKey, async ({caller, params}) => {
      await removeRetiredKey(db, caller.operatorId, params.id);
      return listKeys(db, caller.operatorId, clock.now());
    }),
  ];
};
