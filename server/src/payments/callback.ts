import type {PaymentNotice} from '@farestub/core/api/payments';
import {currencyOf, parseAmount} from '@farestub/core/money';
import {Refusal} from '@farestub/core/refusal';
import {codeKey} from '@farestub/core/text';
import {toInstant} from '@farestub/core/time';
import {and, eq} from 'drizzle-orm';
import type {IncomingHttpHeaders} from 'node:http';
import {Webhook, WebhookVerificationError} from 'standardwebhooks';
import type {Queryable} from '../db/connect';
import type {Deps} from '../deps';
import {HttpError, found, taken} from '../http/errors';
import {isSameMoney} from './judge';
import {merchantOf} from './merchant';
import {reconcilePayments} from './reconcile';
import {lockReferences} from './references';
import {receipts} from './schema';

const badSignature = (why: string): HttpError =>
  new HttpError(401, 'badSignature', why);

/** The signature covers a timestamp, which must be within five minutes of now. */
export const assertFromBank = async (
  db: Queryable,
  operatorId: string,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> => {
  const merchant = await merchantOf(db, operatorId);
  if (!merchant) {
    throw badSignature('No matching signature found');
  }
  try {
    new Webhook(merchant.callbackSecret).verify(
      body,
      headers as Record<string, string>,
      {jsonParse: false},
    );
  } catch (error) {
    throw error instanceof WebhookVerificationError
      ? badSignature(error.message)
      : error;
  }
};

/** A transaction that is reported again changes nothing. */
export const recordReceipt = async (
  {db, clock}: Deps,
  operatorId: string,
  notice: PaymentNotice,
): Promise<void> => {
  const {transactionId} = notice;
  const ref = codeKey(notice.reference);
  const currency = currencyOf(notice.currency);
  // With four decimals, 17.000 can't be taken for seventeen thousand.
  const amount = parseAmount(Number(notice.amount).toFixed(4), currency, {
    decimal: '.',
    grouping: ',',
  });
  if (amount === 0) {
    throw new Refusal('amountZero', 'The amount must be above zero');
  }
  await db.transaction(async tx => {
    await lockReferences(tx, operatorId, [ref]);
    await tx
      .insert(receipts)
      .values({
        operatorId,
        transactionId,
        ref,
        amount,
        currency,
        receivedAt: toInstant(clock.now()),
        outcome: 'awaitingTicket',
      })
      .onConflictDoNothing();
    const receipt = found(
      await tx
        .select()
        .from(receipts)
        .where(
          and(
            eq(receipts.operatorId, operatorId),
            eq(receipts.transactionId, transactionId),
          ),
        ),
      'transaction',
    );
    if (receipt.ref !== ref || !isSameMoney(receipt, {amount, currency})) {
      throw taken(
        'transactionChanged',
        'transactionId',
        'This transaction was reported before with another reference or amount',
      );
    }
    await reconcilePayments(tx, operatorId, [ref]);
  });
};
