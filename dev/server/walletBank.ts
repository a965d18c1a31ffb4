import {CALLBACK_FORMAT} from '@farestub/core/api/payments';
import type {PaymentNotice} from '@farestub/core/api/payments';
import {randomUUID} from 'node:crypto';
import {Webhook} from 'standardwebhooks';

/** A QR Ph code in pesos. Its bank and its account are made up. */
export const SAMPLE_MERCHANT_QR =
  '00020101021128440011ph.ppmi.p2m0111XMPLPHM0XXX0310SAMPLE00015204413153036085802PH5915HABAGAT TRANSIT6009PARANAQUE63047F1B';

export interface BankLink {
  callbackUrl: string;
  callbackSecret: string;
}

/** Reports money received, as a bank would: through the signed callback. */
export const notifyPayment = (
  {callbackUrl, callbackSecret}: BankLink,
  notice: Omit<PaymentNotice, 'format'>,
  sentAt = new Date(),
): Promise<Response> => {
  const id = randomUUID();
  const body = JSON.stringify({format: CALLBACK_FORMAT, ...notice});
  return fetch(callbackUrl, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(callbackSecret).sign(id, sentAt, body),
    },
    body,
  });
};
