import {z} from 'zod';
import {boardingSchema, bookedRideSchema, bookingCodeField} from '../bookings';
import {
  LIMITS,
  dayField,
  idField,
  instantField,
  requiredText,
  serialField,
  text,
} from '../model';
import {because} from '../refusal';
import {emailField} from './account';
import {endpoint} from './endpoint';
import {pageOf, pageQuery} from './paging';

export const BOOKING_STATUSES = ['valid', 'used', 'cancelled'] as const;

export const bookingSchema = bookedRideSchema.extend({
  status: z.enum(BOOKING_STATUSES),
  signature: z.string(),
  /** What the passenger's QR code holds. */
  qrText: z.string(),
  /** The route and its stops as they were named when the booking was made. */
  routeCode: z.string(),
  routeName: z.string(),
  fromName: z.string(),
  toName: z.string(),
  passengerName: z.string(),
  requestId: z.string().nullable(),
  createdAt: instantField,
});
export type Booking = z.infer<typeof bookingSchema>;

export const newBookingSchema = bookedRideSchema
  .omit({code: true})
  .extend({
    passengerName: text(LIMITS.nameLength).optional(),
    /** Where to mail the QR. It is not kept. */
    email: emailField.optional(),
    /** The caller's own id for this booking. Sending it again makes no second one. */
    requestId: requiredText(80).optional(),
  })
  .refine(
    ({fromOrder, toOrder}) => fromOrder !== toOrder,
    because('stopsSame', 'Choose two different stops', ['toOrder']),
  );
export type NewBooking = z.infer<typeof newBookingSchema>;

const byCode = z.object({code: bookingCodeField});

/** 404 `notFound` (the route); 422 `stopMissing`, `travelDatePast`; 409 `requestIdTaken`. */
export const createBooking = endpoint({
  method: 'POST',
  path: '/operator/bookings',
  summary: 'Book one passenger, and mail the QR if an address is given',
  access: ['admin', 'apiKey'],
  body: newBookingSchema,
  /** The booking stands even when its mail could not be sent. */
  response: bookingSchema.extend({mailed: z.boolean()}),
});

export const listBookings = endpoint({
  method: 'GET',
  path: '/operator/bookings',
  summary: 'Bookings, newest first',
  access: ['admin', 'apiKey'],
  query: pageQuery.extend({
    status: z.enum(BOOKING_STATUSES).optional(),
    travelDate: dayField.optional(),
    /** A code, or part of a passenger's name. */
    search: text(LIMITS.nameLength).optional(),
  }),
  response: pageOf(bookingSchema),
});

/** 404 `bookingUnknown`; 409 `bookingUsed`. */
export const cancelBooking = endpoint({
  method: 'POST',
  path: '/operator/bookings/:code/cancel',
  summary: 'Cancel a booking that has not been used',
  access: ['admin', 'apiKey'],
  params: byCode,
  response: bookingSchema,
});

/** 404 `bookingUnknown`; 409 `bookingUsed`, `bookingCancelled`; 503 `mailUnavailable`. */
export const mailBooking = endpoint({
  method: 'POST',
  path: '/operator/bookings/:code/mail',
  summary: "Mail a booking's QR",
  access: ['admin', 'apiKey'],
  params: byCode,
  body: z.object({email: emailField}),
  response: bookingSchema,
});

/** 404 `bookingUnknown`. */
export const getBooking = endpoint({
  method: 'GET',
  path: '/bookings/:code',
  summary: 'Look a booking up',
  access: ['staff', 'device', 'admin', 'apiKey'],
  params: byCode,
  response: bookingSchema,
});

/**
 * 404 `bookingUnknown`; 409 `bookingUsed`, `bookingCancelled`; 422 as `acceptBooking`.
 * The phone that holds a booking may ask again: its own records stop a second ticket.
 */
export const redeemBooking = endpoint({
  method: 'POST',
  path: '/bookings/:code/redeem',
  summary: 'Take a booking for this phone, unless another has',
  access: ['staff', 'device'],
  params: byCode,
  body: boardingSchema.extend({
    /** The ticket will have this serial or a later one. */
    nextSerial: serialField,
  }),
  response: bookingSchema,
});

/** Phones get the `next` key ahead of its use, so a rotation turns nobody away offline. */
export const bookingKeySchema = z.object({
  id: idField,
  status: z.enum(['next', 'signing', 'retired']),
  /** Ed25519, as base64 SPKI DER. */
  publicKey: z.string(),
  createdAt: instantField,
  /** Valid bookings that it signed and that are still to travel. */
  openBookings: z.int(),
});
export type BookingKey = z.infer<typeof bookingKeySchema>;

const bookingKeysSchema = z.object({keys: z.array(bookingKeySchema)});

export const listBookingKeys = endpoint({
  method: 'GET',
  path: '/operator/booking-keys',
  summary: 'The keys that sign bookings, newest first',
  access: ['admin'],
  response: bookingKeysSchema,
});

/** 422 `tooManyKeys`. */
export const rotateBookingKey = endpoint({
  method: 'POST',
  path: '/operator/booking-keys/rotate',
  summary: 'Sign with the next key. Bookings signed by older keys stay good',
  access: ['admin'],
  response: bookingKeysSchema,
});

/** 404 `notFound`, also for a key that is not retired. */
export const removeBookingKey = endpoint({
  method: 'DELETE',
  path: '/operator/booking-keys/:id',
  summary: 'Remove a retired key. Its bookings are then good only online',
  access: ['admin'],
  params: z.object({id: idField}),
  response: bookingKeysSchema,
});
