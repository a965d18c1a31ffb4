import {createCashLines, getManilaDay} from '../checks/tally';
import type {Ride, TallyTrip} from '../checks/tally';
import type {Device} from '../device';
import {pickQuantities} from './quantities';
import {createWalletWorkload} from './walletPayments';

const ZERO_FARE = {qty: 1, amount: 0};

/** Generates the cash, pass, booking and wallet sales of `trip`. */
export const createSalesWorkload = (device: Device, trip: TallyTrip) => {
  const {random, operator, backend, driver, clock} = device;
  const wallet = createWalletWorkload(device, trip);

  const isRedeemed = (paymentRef: string) =>
    trip.entries.some(
      ({ticket}) => ticket.paymentRef === paymentRef && !ticket.voided,
    );

  const sellForCash = (ride: Ride, delayMs: number) => {
    const quantities = pickQuantities(random);
    return device.runOperation(
      app => app.selling.sellForCash({quantities, passNumbers: [], ...ride}),
      {delayMs, expectedSale: createCashLines(trip.fares, ride, quantities)},
    );
  };

  const sellWithPass = (ride: Ride, delayMs: number) => {
    const {configVersion} = driver.app.catalog.edition();
    const passNumber = `MP-${random.nextInt(1, operator.getPassCount(configVersion))}`;
    const quantities = random.nextBoolean(0.2) ? pickQuantities(random) : {};
    const expectedSale = [
      ...createCashLines(trip.fares, ride, quantities),
      {
        ...ride,
        ...ZERO_FARE,
        type: 'concession',
        payment: 'pass',
        paymentRef: passNumber,
      },
    ];
    // Without an `expectedSale`, a ticket for a redeemed pass is a violation.
    return device.runOperation(
      app =>
        app.selling.sellForCash({
          quantities,
          passNumbers: [passNumber],
          ...ride,
        }),
      isRedeemed(passNumber)
        ? {delayMs, allowedErrorCodes: ['passUsed']}
        : {delayMs, expectedSale},
    );
  };

  const redeemBooking = async (ride: Ride, delayMs: number) => {
    const {code, qrText} = await operator.createBooking({
      ...ride,
      routeId: trip.routeId,
      travelDate: trip.day,
    });
    const expectedSale = [
      {
        ...ride,
        ...ZERO_FARE,
        type: 'prebooked',
        payment: 'prebooked',
        paymentRef: code,
      },
    ];
    // The app validates a travel date against the highest clock reading that it has seen.
    const hasSeenLaterDay = getManilaDay(clock.getMaxReadingMs()) > trip.day;
    const allowedErrorCodes = hasSeenLaterDay ? ['bookingWrongDate'] : [];
    const scanCount = random.nextInt(1, 2);
    for (let scanIndex = 0; scanIndex < scanCount; scanIndex++) {
      await device.runOperation(
        app => app.bookings.redeem(qrText),
        isRedeemed(code)
          ? {delayMs, allowedErrorCodes: ['bookingUsed']}
          : {delayMs, allowedErrorCodes, expectedSale},
      );
    }
  };

  const canCreateBooking = () =>
    backend.server !== null &&
    trip.day === getManilaDay(backend.server.clock.now());

  return {
    async attemptSale(ride: Ride, delayMs: number) {
      const {connected} = driver.app.store.getState().sync;
      if (random.nextBoolean(0.05)) {
        await sellWithPass(ride, delayMs);
      } else if (random.nextBoolean(connected ? 0.02 : 0.001)) {
        await wallet.startPayment(ride, delayMs);
      } else if (random.nextBoolean(0.005) && canCreateBooking()) {
        await redeemBooking(ride, delayMs);
      } else {
        await sellForCash(ride, delayMs);
      }
      await wallet.advanceOldestPayment();
    },
  };
};
