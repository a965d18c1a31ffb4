import type {RequestOf} from '@farestub/core/api/endpoint';
import type {PaymentState, createPaymentQr} from '@farestub/core/api/payments';
import {makePaymentQr} from '@farestub/core/paymentQr';
import {toInstant} from '@farestub/core/time';
import {and, eq} from 'drizzle-orm';
import type {PhoneCaller} from '../auth/caller';
import type {Queryable} from '../db/connect';
import type {Deps} from '../deps';
import {taken} from '../http/errors';
import {isSameMoney} from './judge';
import {merchantOf, walletNotSetUp} from './merchant';
import {paymentOfReceipt} from './reconcile';
import {payments, receipts} from './schema';

/** Only the phone that asked for a payment can see it. */
export const findPayment = async (
  db: Queryable,
  {operatorId, deviceKey}: PhoneCaller,
  ref: string,
): Promise<PaymentState | undefined> => {
  const rows = await db
    .select()
    .from(payments)
    .leftJoin(receipts, paymentOfReceipt)
    .where(
      and(
        eq(payments.operatorId, operatorId),
        eq(payments.ref, ref),
        eq(payments.deviceKey, deviceKey),
      ),
    );
  if (!rows[0]) {
    return undefined;
  }
  const {amount, currency, qrText, merchant} = rows[0].payments;
  const received = rows.flatMap(row => row.receipts ?? []);
  const unpaid = received.length > 0 ? 'wrongAmount' : 'pending';
  const paid = received.some(each => isSameMoney(each, {amount, currency}));
  return {
    ref,
    amount,
    currency,
    qrText,
    merchant,
    status: paid ? 'paid' : unpaid,
  };
};

export const requestPayment = async (
  {db, clock}: Deps,
  caller: PhoneCaller,
  charge: RequestOf<typeof createPaymentQr>['body'],
): Promise<PaymentState> => {
  const {operatorId, deviceKey, deviceId} = caller;
  let payment = await findPayment(db, caller, charge.ref);
  if (!payment) {
    const {qrText} = (await merchantOf(db, operatorId)) ?? {};
    if (!qrText) {
      throw walletNotSetUp();
    }
    await db
      .insert(payments)
      .values({
        ...charge,
        ...makePaymentQr(qrText, charge),
        operatorId,
        deviceKey,
        deviceId,
        createdAt: toInstant(clock.now()),
      })
      .onConflictDoNothing();
    payment = await findPayment(db, caller, charge.ref);
  }
  if (!payment || !isSameMoney(payment, charge)) {
    throw taken(
      'paymentRefTaken',
      'ref',
      'This reference belongs to a different payment',
    );
  }
  return payment;
};
