import {selectWaitingPayments} from '../../../src/redux/walletSlice';
import {InvariantViolation} from '../checks/invariants';
import {createCashLines, sumAmounts} from '../checks/tally';
import type {Ride, SaleLine, TallyTrip} from '../checks/tally';
import type {Device} from '../device';
import {pickQuantities} from './quantities';

/** Generates the wallet payments of `trip`. */
export const createWalletWorkload = (device: Device, trip: TallyTrip) => {
  const {random, tally, operator, backend, driver} = device;
  const unpaidSales = new Map<string, SaleLine[]>();

  const paySale = async (paymentRef: string) => {
    const lines = unpaidSales
      .get(paymentRef)
      .map(line => ({...line, payment: 'ewallet', paymentRef}));
    unpaidSales.delete(paymentRef);
    tally.unissuedPayments.set(paymentRef, lines);
    await operator.confirmPayment(paymentRef, sumAmounts(lines));
  };

  /** The payment must become a refund due, and never a second ticket. */
  const payAfterCashSale = async (paymentRef: string) => {
    await paySale(paymentRef);
    await device.advanceTime(5000);
    if (!tally.unissuedPayments.has(paymentRef)) {
      throw new InvariantViolation(
        'phone matches tally',
        `payment ${paymentRef} issued after its cash sale`,
      );
    }
  };

  const switchToCash = async (paymentRef: string, canPay: boolean) => {
    const {status} = await device.runOperation(
      app => app.wallet.switchToCash(paymentRef),
      {
        expectedSale: unpaidSales.get(paymentRef),
      },
    );
    if (status === 'succeeded' && canPay && random.nextBoolean(0.5)) {
      await payAfterCashSale(paymentRef);
    }
  };

  return {
    async startPayment(ride: Ride, delayMs: number) {
      const quantities = pickQuantities(random);
      const outcome = await device.runOperation(
        app => app.wallet.start({quantities, passNumbers: [], ...ride}),
        {delayMs, allowedErrorCodes: ['walletOffline', 'walletTooMany']},
      );
      if (outcome.status === 'succeeded') {
        unpaidSales.set(
          outcome.value,
          createCashLines(trip.fares, ride, quantities),
        );
      }
    },

    /** Pays, switches to cash, abandons or retries the oldest waiting payment. */
    async advanceOldestPayment() {
      const [payment] = selectWaitingPayments(driver.app.store.getState());
      if (!payment) {
        return;
      }
      const {ref, qr, progress} = payment;
      const isUnpaid = unpaidSales.has(ref);
      const canPay = qr !== null && backend.server !== null;
      const wasStartInterrupted = !isUnpaid && !tally.unissuedPayments.has(ref);
      if (isUnpaid && canPay && random.nextBoolean(0.7)) {
        await paySale(ref);
      } else if (isUnpaid && random.nextBoolean(qr ? 0.6 : 0.05)) {
        await switchToCash(ref, canPay);
      } else if (wasStartInterrupted || random.nextBoolean(0.03)) {
        await device.runOperation(app => app.wallet.abandon(ref), {
          allowedErrorCodes: ['paymentClosed'],
        });
      } else if (progress.phase !== 'waiting') {
        await device.runOperation(app => app.wallet.retry(ref));
      }
    },
  };
};
