import {number as currencyByNumber} from 'currency-codes';
import {plainAmount} from '../money';
import {Refusal} from '../refusal';
import {editTemplate, readEmvco, readFields, writeEmvco} from './emvco';
import type {Fields} from './emvco';
import {namesNoAccount} from './merchant';
import type {Charge, Merchant, Scheme} from './merchant';

const TAG = {
  initiation: '01',
  currency: '53',
  amount: '54',
  name: '59',
  additional: '62',
};
const DYNAMIC = '12';
/** A tip or a fee would make the payment differ from the fare. */
const TIP_TAGS = ['55', '56', '57'];

/** How each scheme's account template starts: tag 00, a length, its identifier. */
const IDENTIFIERS: [Scheme, RegExp][] = [
  ['qrPh', /^00\d\d(ph\.ppmi\.|com\.p2pqrpay)/i],
  ['qris', /^00\d\did\.co\.qris\./i],
  ['promptPay', /^00\d\dA000000677/i],
  ['duitNow', /^00\d\dA000000615/i],
  ['vietQr', /^00\d\dA000000727/i],
  ['bharatQr', /^00\d\dA000000524/i],
  ['pix', /^00\d\dbr\.gov\.bcb\.pix/i],
];

const accountOf = (fields: Fields): {scheme: Scheme; account: string} => {
  const accounts = [...fields].flatMap(([tag, value]) =>
    tag >= '02' && tag <= '51' ? [value] : [],
  );
  for (const [scheme, identifier] of IDENTIFIERS) {
    const account = accounts.find(value => identifier.test(value));
    if (account !== undefined) {
      return {scheme, account};
    }
  }
  if (accounts[0] === undefined) {
    throw namesNoAccount();
  }
  return {scheme: 'emvco', account: accounts[0]};
};

export const readEmvcoMerchant = (text: string): Merchant => {
  const fields = readEmvco(text);
  const {scheme, account} = accountOf(fields);
  if (scheme === 'pix' && readFields(account).has('25')) {
    throw new Refusal(
      'merchantQrLink',
      'This Pix code is a link to one charge. Enter the static code that holds your Pix key',
    );
  }
  if (fields.get(TAG.initiation) === DYNAMIC) {
    throw new Refusal(
      'merchantQrDynamic',
      'This QR was made for one payment. Enter the static QR that your bank gave you',
    );
  }
  const currency = currencyByNumber(fields.get(TAG.currency) ?? '');
  if (!currency) {
    throw new Refusal('merchantQrNoCurrency', 'This QR names no currency');
  }
  return {
    scheme,
    name: fields.get(TAG.name)?.trim() || null,
    currencyCode: currency.code,
  };
};

/** Where a scheme's banks look for the reference, besides the standard's 62.05. */
const REFERENCE_COPIES: Partial<
  Record<Scheme, (fields: Fields, ref: string) => void>
> = {
  // The transfer's description.
  vietQr: (fields, ref) =>
    editTemplate(fields, TAG.additional, data => data.set('08', ref)),
  // The UPI transaction reference.
  bharatQr: (fields, ref) =>
    editTemplate(fields, '27', upi =>
      upi.set('00', 'A000000524').set('01', ref),
    ),
  // A biller's second reference, unless the bank has filled it.
  promptPay: (fields, ref) => {
    if (fields.has('30')) {
      editTemplate(fields, '30', bill => bill.set('03', bill.get('03') ?? ref));
    }
  },
};

/** Rupiah and dong are written without decimals. */
const WHOLE_AMOUNTS: Scheme[] = ['qris', 'vietQr'];

export const chargeEmvco = (text: string, charge: Charge): string => {
  const fields = readEmvco(text);
  const {scheme} = accountOf(fields);
  const amount = plainAmount(charge.amount, charge.currency);
  // Pix keeps "dynamic" for links. Its static code takes an amount and a reference.
  if (scheme !== 'pix') {
    fields.set(TAG.initiation, DYNAMIC);
  }
  fields.set(
    TAG.amount,
    WHOLE_AMOUNTS.includes(scheme) ? amount.replace(/\.0+$/, '') : amount,
  );
  TIP_TAGS.forEach(tag => fields.delete(tag));
  editTemplate(fields, TAG.additional, data => data.set('05', charge.ref));
  REFERENCE_COPIES[scheme]?.(fields, charge.ref);
  return writeEmvco(fields);
};
