import type {PaymentState} from '@farestub/core/api/payments';
import type {PricedSale} from '@farestub/core/fares';
import {Refusal} from '@farestub/core/refusal';
import {keys} from '../ledger/layout';
import {requireOpenTrip, revise, saveRecord} from '../ledger/records';
import type {Transaction} from '../ledger/transaction';
import {assertFormat} from '../storage/keyValue';
import type {Key} from '../storage/keyValue';

const FORMAT = 1;
const MAX_WAITING = 10;

/** A priced sale of the open trip that waits for its money. */
export interface SavedPayment {
  ref: string;
  tripId: string;
  sale: PricedSale;
  /** `null` until the server has made it, so nobody can have paid. */
  qr: Pick<PaymentState, 'qrText' | 'merchant'> | null;
}

const WAITING = 'wallet' as Key<{format: number; payments: SavedPayment[]}>;

export const savedPayments = async (
  tx: Transaction,
): Promise<SavedPayment[]> => {
  const stored = await tx.get(WAITING);
  assertFormat(stored, FORMAT);
  return stored?.payments ?? [];
};

export const openAttempt = async (
  tx: Transaction,
  ref: string,
  sale: PricedSale,
): Promise<SavedPayment> => {
  const {id: tripId} = await requireOpenTrip(tx);
  const others = await savedPayments(tx);
  if (others.length >= MAX_WAITING) {
    throw new Refusal('walletTooMany', `${MAX_WAITING} payments are waiting`, {
      max: MAX_WAITING,
    });
  }
  const payment = {ref, tripId, sale, qr: null};
  tx.put(WAITING, {format: FORMAT, payments: [...others, payment]});
  await saveRecord(
    tx,
    'walletAttempts',
    {
      id: ref,
      rev: 1,
      tripId,
      amount: sale.total,
      status: 'waiting',
      createdAt: tx.now,
    },
    tripId,
  );
  return payment;
};

/** Throws unless the payment still waits, which undoes the rest of the commit. */
const replaceWaiting = async (
  tx: Transaction,
  ref: string,
  replace: (payment: SavedPayment) => SavedPayment[],
): Promise<void> => {
  const payments = await savedPayments(tx);
  if (!payments.some(payment => payment.ref === ref)) {
    throw paymentClosed();
  }
  tx.put(WAITING, {
    format: FORMAT,
    payments: payments.flatMap(payment =>
      payment.ref === ref ? replace(payment) : payment,
    ),
  });
};

export const paymentClosed = (): Refusal =>
  new Refusal('paymentClosed', 'This payment is no longer waiting');

export const keepQr = (
  tx: Transaction,
  ref: string,
  qr: SavedPayment['qr'],
): Promise<void> => replaceWaiting(tx, ref, payment => [{...payment, qr}]);

export const closeAttempt = async (
  tx: Transaction,
  ref: string,
  status: 'issued' | 'abandoned',
): Promise<void> => {
  await replaceWaiting(tx, ref, () => []);
  const attempt = await tx.require(keys.record('walletAttempts', ref));
  await saveRecord(
    tx,
    'walletAttempts',
    revise(attempt, {status}),
    attempt.tripId,
  );
};

/** Part of closing a trip, so that no payment can issue on the next. */
export const abandonWaiting = async (tx: Transaction): Promise<void> => {
  for (const {ref} of await savedPayments(tx)) {
    await closeAttempt(tx, ref, 'abandoned');
  }
};
