import {z} from 'zod';
import {dayField, directionSchema, idField, orderField} from '../model';
import {Refusal, isRefusal} from '../refusal';
import type {RefusalDetails} from '../refusal';
import {isLocked, stagesAhead} from '../stages';
import type {Ride} from '../stages';
import {shiftDay} from '../time';
import {bookingCodeField} from './code';

/** What a booking entitles its holder to. */
export const bookedRideSchema = z.object({
  code: bookingCodeField,
  routeId: idField,
  fromOrder: orderField,
  toOrder: orderField,
  travelDate: dayField,
});
export type BookedRide = z.infer<typeof bookedRideSchema>;

/** The bus that a booking is shown on. */
export const boardingSchema = z.object({
  routeId: idField,
  direction: directionSchema,
  stageCount: orderField,
  lockedBelowOrder: orderField,
  /** The local day on which the trip started. */
  tripDay: dayField,
  /** The latest local day that the phone has seen. */
  today: dayField,
});
export type Boarding = z.infer<typeof boardingSchema>;

const REASONS = {
  bookingUnreadable: 'Not a booking code',
  bookingNewerFormat: 'This booking needs a newer version of the app',
  bookingOtherOperator: 'This booking is for another operator',
  bookingKeyUnknown: 'This booking is signed with a key that is not held here',
  bookingSignature: "The booking's signature is not valid",
  bookingUnknown: 'No booking has this code',
  bookingCancelled: 'Booking cancelled',
  bookingUsed: 'Booking already used',
  bookingWrongRoute: 'This booking is for another route',
  bookingWrongDirection: 'This booking is for the opposite direction',
  bookingWrongDate: 'This booking is for another day',
  bookingStopPassed: "The bus has passed this booking's destination",
  bookingNeedsConnection: 'A typed code can be checked only online',
  bookingStandalone: 'Bookings need a phone that is linked to an operator',
};

export const bookingRefusal = (
  code: keyof typeof REASONS,
  details?: RefusalDetails,
): Refusal => new Refusal(code, REASONS[code], details);

export const isBookingRefusal = (error: unknown): error is Refusal =>
  isRefusal(error) && error.code in REASONS;

/** A trip that runs past midnight takes the bookings of both its days. */
const isTravelDay = (day: string, {tripDay, today}: Boarding): boolean =>
  day === today || (day === tripDay && shiftDay(day, 1) === today);

/**
 * Returns the ride to issue, or throws the reason that the booking isn't for
 * this bus. One shown after its boarding stop boards at the stage lock.
 */
export const acceptBooking = (booking: BookedRide, bus: Boarding): Ride => {
  const {fromOrder, toOrder, travelDate} = booking;
  if (
    booking.routeId !== bus.routeId ||
    Math.max(fromOrder, toOrder) > bus.stageCount
  ) {
    throw bookingRefusal('bookingWrongRoute');
  }
  if (stagesAhead(bus.direction, fromOrder, toOrder) <= 0) {
    throw bookingRefusal('bookingWrongDirection');
  }
  if (!isTravelDay(travelDate, bus)) {
    throw bookingRefusal('bookingWrongDate', {day: travelDate});
  }
  if (stagesAhead(bus.direction, bus.lockedBelowOrder, toOrder) <= 0) {
    throw bookingRefusal('bookingStopPassed');
  }
  return {
    fromOrder: isLocked(bus, fromOrder) ? bus.lockedBelowOrder : fromOrder,
    toOrder,
  };
};
