import type {Booking} from '@farestub/core/api/bookings';
import {plainAmount} from '@farestub/core/money';
import {toInstant} from '@farestub/core/time';
import {and, eq, gte, isNull, sql} from 'drizzle-orm';
import {Router, json} from 'express';
import {z} from 'zod';
import type {Deps} from '../../server/src/deps';
import {getCallbackUrl} from '../../server/src/payments/merchant';
import {paymentOfReceipt} from '../../server/src/payments/reconcile';
import {merchants, payments, receipts} from '../../server/src/payments/schema';
import type {PaymentRow} from '../../server/src/payments/schema';
import {walletAttempts} from '../../server/src/sync/schema';
import {notifyPayment} from './walletBank';
import {seedPayments} from './walletSeed';

const LOOK_EVERY_MS = 500;

/** How long after its QR is made each payment arrives. */
const PAYS_AFTER_MS = {confirm: 4_000, late: 125_000};

const switchSchema = z.object({mode: z.enum(['confirm', 'timeout', 'late'])});
export type WalletMode = z.infer<typeof switchSchema>['mode'];

export interface WalletSetup {
  deps: Deps;
  /** The API, which is already listening. */
  apiUrl: string;
  /** The sample operator, and a session of its administrator. */
  operatorId: string;
  adminToken: string;
}

export interface WalletStandIn {
  /** Mounted at /dev/wallet. POST takes `{mode}`; GET gives `{mode, sampleBooking}`. */
  router: Router;
  sampleBooking: Booking | null;
  /** Runs by itself twice a second. */
  payWhatIsDue(): Promise<void>;
  stop(): void;
}

/** Plays passenger and bank: it sees each QR that the server makes, and pays it. */
export const startWallet = async (
  setup: WalletSetup,
): Promise<WalletStandIn> => {
  const {db, clock, logger} = setup.deps;
  const sampleBooking = await seedPayments(setup);
  const startedAt = toInstant(clock.now());
  const dueMs = new Map<string, number>();
  let mode: WalletMode = 'confirm';

  const pay = (
    {operatorId, ref, amount, currency}: PaymentRow,
    callbackSecret: string,
  ): Promise<Response> =>
    notifyPayment(
      {
        callbackUrl: getCallbackUrl(setup.apiUrl, operatorId),
        callbackSecret,
      },
      {
        transactionId: `SAMPLE-${ref.slice(0, 8)}`,
        reference: ref,
        amount: plainAmount(amount, currency),
        currency: currency.code,
      },
    );

  const payWhatIsDue = async (): Promise<void> => {
    const unpaid = await db
      .select({
        payment: payments,
        secret: merchants.callbackSecret,
        abandoned: sql<boolean | null>`${walletAttempts.status} = 'abandoned'`,
      })
      .from(payments)
      .innerJoin(merchants, eq(merchants.operatorId, payments.operatorId))
      .leftJoin(walletAttempts, eq(walletAttempts.id, payments.ref))
      .leftJoin(receipts, paymentOfReceipt)
      .where(and(gte(payments.createdAt, startedAt), isNull(receipts.id)));
    for (const {payment, secret, abandoned} of unpaid) {
      const {ref, createdAt} = payment;
      if (mode !== 'timeout' && !abandoned && !dueMs.has(ref)) {
        dueMs.set(ref, Date.parse(createdAt) + PAYS_AFTER_MS[mode]);
      }
      if (clock.now() >= (dueMs.get(ref) ?? Infinity)) {
        await pay(payment, secret);
      }
    }
  };

  const timer = setInterval(
    () =>
      payWhatIsDue().catch(err =>
        logger.warn({err}, 'The wallet stand-in failed'),
      ),
    LOOK_EVERY_MS,
  );

  const router = Router()
    .get('/', (_request, response) => response.json({mode, sampleBooking}))
    .post('/', json({type: () => true}), (request, response) => {
      const {data, error} = switchSchema.safeParse(request.body);
      if (data) {
        mode = data.mode;
        response.json({mode});
      } else {
        const message = z.prettifyError(error);
        response.status(400).json({error: {code: 'invalid', message}});
      }
    });

  return {
    router,
    sampleBooking,
    payWhatIsDue,
    stop: () => clearInterval(timer),
  };
};
