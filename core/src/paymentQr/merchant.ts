import {z} from 'zod';
import type {Currency} from '../model';
import {Refusal} from '../refusal';

export const SCHEME_NAMES = {
  qrPh: 'QR Ph',
  qris: 'QRIS',
  promptPay: 'PromptPay',
  duitNow: 'DuitNow',
  vietQr: 'VietQR',
  bharatQr: 'Bharat QR',
  pix: 'Pix',
  upi: 'UPI',
  emvco: 'EMVCo QR',
};
export type Scheme = keyof typeof SCHEME_NAMES;

/** What a merchant's static code says. */
export const merchantSchema = z.object({
  scheme: z.enum(Object.keys(SCHEME_NAMES) as Scheme[]),
  /** PromptPay and VietQR codes carry none. */
  name: z.string().nullable(),
  currencyCode: z.string(),
});
export type Merchant = z.infer<typeof merchantSchema>;

/** What one passenger is asked to pay. */
export interface Charge {
  ref: string;
  amount: number;
  currency: Currency;
}

export const notPaymentQr = (): Refusal =>
  new Refusal(
    'merchantQrUnreadable',
    'This is not a payment QR: its text must start with 0002 or upi://pay',
  );

export const namesNoAccount = (): Refusal =>
  new Refusal('merchantQrNoAccount', 'This QR names no account to pay');
