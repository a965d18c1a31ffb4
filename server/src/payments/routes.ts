import {
  createPaymentQr,
  getMerchant,
  getPayment,
  listPayments,
  paymentCallback,
  removeMerchant,
  rotateCallbackSecret,
  setMerchant,
} from '@farestub/core/api/payments';
import {codeKey} from '@farestub/core/text';
import {and, desc, eq, or} from 'drizzle-orm';
import {offsetOf} from '../db/paging';
import type {Deps} from '../deps';
import {HttpError} from '../http/errors';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {eqIfGiven} from '../reports/filters';
import {assertFromBank, recordReceipt} from './callback';
import {findPayment, requestPayment} from './charges';
import {
  removeMerchantQr,
  replaceCallbackSecret,
  saveMerchantQr,
  showSetup,
} from './merchant';
import {paymentOfReceipt, reviewUnticketedMoney} from './reconcile';
import {payments, receipts} from './schema';

export const paymentRoutes = (deps: Deps): Handler[] => {
  const {db, clock} = deps;
  return [
    handle(getPayment, async ({caller, params}) => {
      const payment = await findPayment(db, caller, params.ref);
      if (!payment) {
        throw new HttpError(404, 'notFound', 'No such payment');
      }
      return payment;
    }),

    handle(createPaymentQr, ({caller, body}) =>
      requestPayment(deps, caller, body),
    ),

    handle(paymentCallback, async ({params, body, rawBody, request}) => {
      // Locks go by the id's text, so it must be spelled as tokens spell it.
      const operatorId = params.operatorId.toLowerCase();
      await assertFromBank(db, operatorId, rawBody, request.headers);
      await recordReceipt(deps, operatorId, body);
      return DONE;
    }),

    handle(getMerchant, ({caller}) => showSetup(deps, caller.operatorId)),

    handle(setMerchant, async ({caller: {operatorId}, body}) =>
      showSetup(
        deps,
        operatorId,
        await saveMerchantQr(db, operatorId, body.qrText),
      ),
    ),

    handle(removeMerchant, async ({caller: {operatorId}}) => {
      await removeMerchantQr(db, operatorId);
      return showSetup(deps, operatorId);
    }),

    handle(rotateCallbackSecret, async ({caller: {operatorId}}) =>
      showSetup(deps, operatorId, await replaceCallbackSecret(db, operatorId)),
    ),

    handle(listPayments, async ({caller: {operatorId}, query}) => {
      await reviewUnticketedMoney(db, operatorId, clock.now());
      const matches = and(
        eq(receipts.operatorId, operatorId),
        eqIfGiven(receipts.outcome, query.outcome),
        query.search
          ? or(
              eq(receipts.ref, codeKey(query.search)),
              eq(receipts.transactionId, query.search),
            )
          : undefined,
      );
      const [items, total] = await Promise.all([
        db
          .select({
            transactionId: receipts.transactionId,
            ref: receipts.ref,
            amount: receipts.amount,
            currency: receipts.currency,
            receivedAt: receipts.receivedAt,
            outcome: receipts.outcome,
            deviceId: payments.deviceId,
            tripId: payments.tripId,
          })
          .from(receipts)
          .leftJoin(payments, paymentOfReceipt)
          .where(matches)
          .orderBy(desc(receipts.id))
          .limit(query.pageSize)
          .offset(offsetOf(query)),
        db.$count(receipts, matches),
      ]);
      return {items, total};
    }),
  ];
};
