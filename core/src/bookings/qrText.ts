import {base64, base64urlnopad, utf8} from '@scure/base';
import {z} from 'zod';
import {idField} from '../model';
import type {OperatorProfile} from '../model';
import {bookedRideSchema, bookingRefusal} from './booking';
import {bookingCodeField} from './code';

const MARK = 'FSB';
const FORMAT = 1;
const SEPARATOR = '/';
const QR_START = new RegExp(`^${MARK}(\\d+)${SEPARATOR}`);
const ORDER = /^[1-9]\d*$/;

const signedBookingSchema = bookedRideSchema.extend({
  keyId: idField,
  operatorId: idField,
  /** Ed25519, as base64url. */
  signature: z.string(),
});
export type SignedBooking = z.infer<typeof signedBookingSchema>;
type SignedFields = Omit<SignedBooking, 'signature'>;

// 64 bytes. The last character carries two bits, so it has four values.
const SIGNATURE = /^[\w-]{85}[AQgw]$/;

const signedText = (fields: SignedFields): string =>
  [
    MARK + FORMAT,
    fields.keyId,
    fields.operatorId,
    fields.code,
    fields.routeId,
    fields.fromOrder,
    fields.toOrder,
    fields.travelDate,
  ].join(SEPARATOR);

export const signBooking = (
  fields: SignedFields,
  sign: (message: Uint8Array) => Uint8Array,
): string => base64urlnopad.encode(sign(utf8.decode(signedText(fields))));

export const bookingQrText = (booking: SignedBooking): string =>
  signedText(booking) + SEPARATOR + booking.signature;

/** What a passenger shows: a QR, or a code alone, which has no signature. */
export interface ShownBooking {
  code: string;
  signed: SignedBooking | null;
}

/** Reads a scanned or typed text. Spaces and line breaks, as mail adds them, don't count. */
export const readBooking = (shown: string): ShownBooking => {
  const text = shown.replace(/\s/g, '');
  const format = QR_START.exec(text)?.[1];
  if (format === undefined) {
    const {data: code} = bookingCodeField.safeParse(text);
    if (code === undefined) {
      throw bookingRefusal('bookingUnreadable');
    }
    return {code, signed: null};
  }
  if (format !== String(FORMAT)) {
    throw bookingRefusal('bookingNewerFormat');
  }
  const [, keyId, operatorId, code, routeId, from, to, travelDate, ...rest] =
    text.split(SEPARATOR);
  const [fromOrder, toOrder] = [from, to].map((order = '') =>
    ORDER.test(order) ? Number(order) : null,
  );
  const {data: signed} = signedBookingSchema.safeParse({
    keyId,
    operatorId,
    code,
    routeId,
    fromOrder,
    toOrder,
    travelDate,
    signature: rest.join(SEPARATOR),
  });
  if (!signed || signed.code !== code) {
    throw bookingRefusal('bookingSignature');
  }
  return {code, signed};
};

/** Throws at a forgery. `false` means that the key is not held, so nothing is known. */
export const verifyBooking = (
  booking: SignedBooking,
  operator: Pick<OperatorProfile, 'id' | 'bookingKeys'>,
  verify: (
    publicKey: Uint8Array,
    message: Uint8Array,
    signature: Uint8Array,
  ) => boolean,
): boolean => {
  if (booking.operatorId !== operator.id) {
    throw bookingRefusal('bookingOtherOperator');
  }
  const key = operator.bookingKeys.find(({id}) => id === booking.keyId);
  if (!key) {
    return false;
  }
  if (
    !SIGNATURE.test(booking.signature) ||
    !verify(
      base64.decode(key.publicKey),
      utf8.decode(signedText(booking)),
      base64urlnopad.decode(booking.signature),
    )
  ) {
    throw bookingRefusal('bookingSignature');
  }
  return true;
};
