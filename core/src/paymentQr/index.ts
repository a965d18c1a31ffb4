import type {Currency} from '../model';
import {Refusal} from '../refusal';
import type {Charge, Merchant} from './merchant';
import {chargeEmvco, readEmvcoMerchant} from './schemes';
import {chargeUpi, isUpiLink, readUpiMerchant} from './upi';

export {readEmvco, readFields} from './emvco';
export {SCHEME_NAMES, merchantSchema} from './merchant';
export type {Charge, Merchant, Scheme} from './merchant';

const LONGEST_REF = '0'.repeat(25);

/** Undoes what copying from a mail or a web page does. Spaces inside are part of the code. */
const asIssued = (pasted: string): string =>
  pasted
    .replace(/[\r\n\t\u200B]/g, '')
    .replace(/\u00A0/g, ' ')
    .trim();

/** Reads a static merchant QR, or throws the reason that it can't serve as one. */
export const readMerchantQr = (pasted: string): Merchant => {
  const text = asIssued(pasted);
  return isUpiLink(text) ? readUpiMerchant(text) : readEmvcoMerchant(text);
};

/** Makes the code for one charge from a merchant's static one. */
export const makePaymentQr = (
  merchantQr: string,
  charge: Charge,
): {merchant: Merchant; qrText: string} => {
  const text = asIssued(merchantQr);
  const merchant = readMerchantQr(text);
  if (merchant.currencyCode !== charge.currency.code) {
    throw new Refusal(
      'merchantQrCurrency',
      `The merchant QR takes ${merchant.currencyCode}, but fares are in ${charge.currency.code}`,
    );
  }
  const make = merchant.scheme === 'upi' ? chargeUpi : chargeEmvco;
  return {merchant, qrText: make(text, charge)};
};

/** Throws the reason if any charge in this currency could fail. */
export const checkMerchantQr = (pasted: string, currency: Currency): Merchant =>
  makePaymentQr(pasted, {ref: LONGEST_REF, amount: 1, currency}).merchant;
