import {plainAmount} from '../money';
import {namesNoAccount, notPaymentQr} from './merchant';
import type {Charge, Merchant} from './merchant';

const LINK_START = /^upi:\/\/pay\/?\?/i;

/** Set for each charge, or true only of the static link, as its signature is. */
const REPLACED = ['am', 'mam', 'cu', 'tr', 'tn', 'tid', 'mode', 'sign'];

export const isUpiLink = (text: string): boolean => LINK_START.test(text);

/**
 * The link's percent-encoded `name=value` pairs. A raw space or `#` would end the
 * query before the amount and reference. A link copied from HTML has `&amp;`.
 */
const getQueryPairs = (link: string): string[] =>
  link
    .replace(LINK_START, '')
    .replace(/[ #]/g, encodeURIComponent)
    .split(/&(?:amp;)?/)
    .filter(Boolean);

const nameOf = (pair: string): string => pair.replace(/=.*/, '').toLowerCase();

const valueOf = (link: string, name: string): string => {
  const pair =
    getQueryPairs(link).find(candidate => nameOf(candidate) === name) ?? '';
  try {
    return decodeURIComponent(pair.slice(name.length + 1).replace(/\+/g, ' '));
  } catch {
    throw notPaymentQr();
  }
};

export const readUpiMerchant = (link: string): Merchant => {
  if (!/^[\w.-]+@[\w.-]+$/.test(valueOf(link, 'pa'))) {
    throw namesNoAccount();
  }
  return {
    scheme: 'upi',
    name: valueOf(link, 'pn').trim() || null,
    currencyCode: valueOf(link, 'cu').toUpperCase() || 'INR',
  };
};

export const chargeUpi = (
  link: string,
  {ref, amount, currency}: Charge,
): string =>
  `upi://pay?${[
    ...getQueryPairs(link).filter(pair => !REPLACED.includes(nameOf(pair))),
    `tr=${ref}`,
    `tn=${ref}`,
    `am=${plainAmount(amount, currency)}`,
    `cu=${currency.code}`,
  ].join('&')}`;
