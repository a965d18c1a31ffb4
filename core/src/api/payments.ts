import {z} from 'zod';
import {
  amountField,
  currencySchema,
  instantField,
  requiredText,
  text,
  walletRefField,
} from '../model';
import {merchantSchema} from '../paymentQr/merchant';
import {doneSchema, endpoint} from './endpoint';
import {pageOf, pageQuery} from './paging';

export const CALLBACK_FORMAT = 1;

/** A request for one sale's money. */
export const paymentSchema = z.object({
  ref: walletRefField,
  amount: amountField,
  currency: currencySchema,
  qrText: z.string(),
  merchant: merchantSchema,
  /** `wrongAmount`: money has come, but no payment of exactly `amount`. */
  status: z.enum(['pending', 'paid', 'wrongAmount']),
});
export type PaymentState = z.infer<typeof paymentSchema>;

/** 409 `walletNotSetUp`, `paymentRefTaken`; 422 `merchantQrCurrency`. */
export const createPaymentQr = endpoint({
  method: 'POST',
  path: '/payments/qr',
  summary: 'Make the QR for a payment. The same reference gives the same QR',
  access: ['staff', 'device'],
  body: z.object({
    ref: walletRefField,
    tripId: z.guid(),
    amount: amountField.min(1),
    currency: currencySchema,
  }),
  response: paymentSchema,
});

/** 404 `notFound`. */
export const getPayment = endpoint({
  method: 'GET',
  path: '/payments/:ref',
  summary: "Whether one of this phone's payments has been paid",
  access: ['staff', 'device'],
  params: z.object({ref: walletRefField}),
  response: paymentSchema,
});

export const paymentNoticeSchema = z.object({
  format: z.literal(CALLBACK_FORMAT),
  /** The bank's own id for this transfer. Each counts once. */
  transactionId: requiredText(100),
  /** As the QR carried it. Empty when the payer sent none. */
  reference: text(140),
  /** Major units with a dot, as in the QR: `17.00`. */
  amount: z
    .string()
    .regex(/^\d{1,12}(\.\d{1,3})?$/, 'Give major units as text, as in "17.00"'),
  currency: currencySchema.shape.code,
});
export type PaymentNotice = z.infer<typeof paymentNoticeSchema>;

/** 401 `badSignature`; 409 `transactionChanged`. */
export const paymentCallback = endpoint({
  method: 'POST',
  path: '/payments/callback/:operatorId',
  summary:
    'The bank reports money received, signed as Standard Webhooks describes',
  access: 'public',
  params: z.object({operatorId: z.guid()}),
  body: paymentNoticeSchema,
  response: doneSchema,
});

export const merchantSetupSchema = z.object({
  /** `null` until a QR is entered. The wallet is then unavailable. */
  merchant: merchantSchema
    .extend({
      qrText: z.string(),
      /** Why it can't take payments now, as after a change of currency. */
      problem: z.string().nullable(),
    })
    .nullable(),
  callbackUrl: z.string(),
  /** Given once: with the first QR, and at each rotation. */
  callbackSecret: z.string().nullable(),
});
export type MerchantSetup = z.infer<typeof merchantSetupSchema>;

export const getMerchant = endpoint({
  method: 'GET',
  path: '/operator/merchant',
  summary: "The merchant QR and the bank's callback address",
  access: ['admin'],
  response: merchantSetupSchema,
});

/** 422 `merchantQr…`, with the reason as the error of the field `qrText`. */
export const setMerchant = endpoint({
  method: 'PUT',
  path: '/operator/merchant',
  summary: 'Enter the text of the static merchant QR that the bank gave',
  access: ['admin'],
  body: z.object({qrText: requiredText(600)}),
  response: merchantSetupSchema,
});

export const removeMerchant = endpoint({
  method: 'DELETE',
  path: '/operator/merchant',
  summary: 'Stop wallet payments. Money on its way is still accounted for',
  access: ['admin'],
  response: merchantSetupSchema,
});

/** 409 `walletNotSetUp`. */
export const rotateCallbackSecret = endpoint({
  method: 'POST',
  path: '/operator/merchant/secret',
  summary: "Replace the callback's secret. The old one stops working at once",
  access: ['admin'],
  response: merchantSetupSchema,
});

/** `awaitingTicket` becomes `noTicket` when the phone stays silent. */
export const RECEIPT_OUTCOMES = [
  'ticketed',
  'awaitingTicket',
  'noTicket',
  'refundDue',
] as const;
export type ReceiptOutcome = (typeof RECEIPT_OUTCOMES)[number];

/** Money that the bank reported: one line of its statement. */
export const receiptSchema = z.object({
  transactionId: z.string(),
  ref: z.string(),
  amount: amountField,
  currency: currencySchema,
  receivedAt: instantField,
  outcome: z.enum(RECEIPT_OUTCOMES),
  /** Both `null` when no phone asked for this reference. */
  deviceId: z.string().nullable(),
  tripId: z.guid().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const listPayments = endpoint({
  method: 'GET',
  path: '/operator/payments',
  summary: 'Wallet money received, newest first, with what became of each',
  access: ['admin'],
  query: pageQuery.extend({
    outcome: z.enum(RECEIPT_OUTCOMES).optional(),
    /** A whole reference or transaction id. */
    search: text(140).optional(),
  }),
  response: pageOf(receiptSchema),
});
