import type {NewBooking} from '@farestub/core/api/bookings';
import {newBookingCode} from '@farestub/core/bookings';
import {Refusal} from '@farestub/core/refusal';
import {shiftDay, toInstant} from '@farestub/core/time';
import {and, eq} from 'drizzle-orm';
import {randomBytes} from 'node:crypto';
import {searchTextOf} from '../db/paging';
import type {Deps} from '../deps';
import {HttpError, taken} from '../http/errors';
import {currentRoute} from '../network/history';
import {signRide} from './keys';
import {bookings} from './schema';
import type {BookingRow} from './schema';
import {operatorToday} from './today';

const RIDE_FIELDS = ['routeId', 'fromOrder', 'toOrder', 'travelDate'] as const;

const matchesRequest = (booking: BookingRow, request: NewBooking): boolean =>
  RIDE_FIELDS.every(name => booking[name] === request[name]) &&
  booking.passengerName === (request.passengerName ?? '');

const findByRequestId = async (
  {db}: Deps,
  operatorId: string,
  request: NewBooking,
): Promise<BookingRow | undefined> => {
  if (request.requestId === undefined) {
    return undefined;
  }
  const [booking] = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.operatorId, operatorId),
        eq(bookings.requestId, request.requestId),
      ),
    );
  if (booking && !matchesRequest(booking, request)) {
    throw taken(
      'requestIdTaken',
      'requestId',
      'This request id belongs to a different booking',
    );
  }
  return booking;
};

export const makeBooking = async (
  deps: Deps,
  operatorId: string,
  request: NewBooking,
): Promise<BookingRow> => {
  const existingBooking = await findByRequestId(deps, operatorId, request);
  if (existingBooking) {
    return existingBooking;
  }
  const {db, clock} = deps;
  const {passengerName = '', requestId, email: _email, ...ride} = request;
  const {route} = (await currentRoute(db, operatorId, ride.routeId)) ?? {};
  if (!route) {
    throw new HttpError(404, 'notFound', 'No such route');
  }
  const from = route.stages[ride.fromOrder - 1];
  const to = route.stages[ride.toOrder - 1];
  if (!from || !to) {
    throw new Refusal(
      'stopMissing',
      `Route ${route.code} has ${route.stages.length} stops`,
    );
  }
  // Yesterday's last trips may still be running.
  const today = await operatorToday(db, operatorId, clock.now());
  if (ride.travelDate < shiftDay(today, -1)) {
    throw new Refusal('travelDatePast', 'The travel date has passed');
  }
  const code = newBookingCode(randomBytes);
  const [booking] = await db
    .insert(bookings)
    .values({
      ...(await signRide(db, operatorId, {...ride, code})),
      status: 'valid',
      routeCode: route.code,
      routeName: route.name,
      fromName: from.name,
      toName: to.name,
      passengerName,
      searchText: searchTextOf(code, passengerName),
      requestId,
      createdAt: toInstant(clock.now()),
    })
    .onConflictDoNothing()
    .returning();
  // Either the code was taken, or the same request has just been answered.
  return booking ?? makeBooking(deps, operatorId, request);
};
