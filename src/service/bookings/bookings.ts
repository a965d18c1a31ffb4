import {Mutex} from 'async-mutex';
import {redeemBooking} from '@farestub/core/api/bookings';
import {
  acceptBooking,
  bookingRefusal,
  isBookingRefusal,
  readBooking,
  verifyBooking,
} from '@farestub/core/bookings';
import type {Boarding, BookedRide, ShownBooking} from '@farestub/core/bookings';
import type {OperatorProfile, Ticket} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import {keys} from '../ledger/layout';
import type {Selling} from '../selling';

/** A queue at the door can't wait long when the signature is there to go by. */
const SIGNED_TIMEOUT_MS = 3_000;

export interface Bookings {
  /**
   * Issues the boarding ticket for a QR's text or a typed code, or throws the
   * `Refusal`. A ticket accepted without the server has `needsReconciliation`.
   */
  redeem(shown: string): Promise<Ticket>;
}

const noOpenTrip = (): never => {
  throw new Refusal('noOpenTrip', 'No trip is open');
};

export const createBookings = (
  {ports, store, ledger, catalog}: ServiceBase,
  api: ApiClient,
  selling: Selling,
): Bookings => {
  const turns = new Mutex();

  /** `null` when the server gives no verdict on the booking itself. */
  const askServer = async (
    code: string,
    bus: Boarding,
    timeoutMs?: number,
  ): Promise<BookedRide | null> => {
    if (!store.getState().sync.connected) {
      return null;
    }
    const body = {...bus, nextSerial: ledger.head().nextSerial};
    try {
      return await api.call(redeemBooking, {params: {code}, body}, {timeoutMs});
    } catch (error) {
      if (isBookingRefusal(error)) {
        throw error;
      }
      return null;
    }
  };

  const check = async (
    {code, signed}: ShownBooking,
    operator: OperatorProfile,
    bus: Boarding,
  ): Promise<{booking: BookedRide; needsReconciliation: boolean}> => {
    // A key too new or too old for this phone leaves the server to decide.
    if (signed && verifyBooking(signed, operator, ports.crypto.verifyEd25519)) {
      acceptBooking(signed, bus);
      const redeemed = await askServer(code, bus, SIGNED_TIMEOUT_MS);
      return {booking: signed, needsReconciliation: redeemed === null};
    }
    const booking = await askServer(code, bus);
    if (!booking) {
      throw bookingRefusal(
        signed ? 'bookingKeyUnknown' : 'bookingNeedsConnection',
      );
    }
    return {booking, needsReconciliation: false};
  };

  const redeem: Bookings['redeem'] = async text => {
    const {operator} = catalog.edition();
    if (!operator) {
      throw bookingRefusal('bookingStandalone');
    }
    const {trip, tariff} = ledger.view().open ?? noOpenTrip();
    const shown = readBooking(text);
    const line = {
      type: 'prebooked',
      qty: 1,
      amount: 0,
      payment: 'prebooked',
      paymentRef: shown.code,
    } as const;
    if ((await ledger.read(keys.claim({...line, tripId: trip.id}))) !== null) {
      throw bookingRefusal('bookingUsed');
    }
    const bus: Boarding = {
      routeId: trip.routeId,
      direction: trip.direction,
      stageCount: tariff.route.stages.length,
      lockedBelowOrder: trip.lockedBelowOrder,
      tripDay: trip.day,
      today: ledger.latestDay(),
    };
    const {booking, needsReconciliation} = await check(shown, operator, bus);
    const [ticket] = await selling.issue(
      {...acceptBooking(booking, bus), lines: [line], total: 0},
      {
        needsReconciliation,
        alongside: tx =>
          tx.head.openTripId === trip.id ? undefined : noOpenTrip(),
      },
    );
    return ticket as Ticket;
  };

  return {redeem: text => turns.runExclusive(() => redeem(text))};
};
