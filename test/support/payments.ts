import {createBooking} from '@farestub/core/api/bookings';
import type {NewBooking} from '@farestub/core/api/bookings';
import {listFlags} from '@farestub/core/api/flags';
import {saveRoute} from '@farestub/core/api/network';
import {listPayments, setMerchant} from '@farestub/core/api/payments';
import type {PaymentNotice} from '@farestub/core/api/payments';
import {randomUUID} from 'node:crypto';
import {SAMPLE_MERCHANT_QR, notifyPayment} from '../../dev/server/walletBank';
import type {BankLink} from '../../dev/server/walletBank';
import {testRoute} from './routes';
import type {TestServer} from './server';

/** 06:00 on `TODAY` in Manila, which is when a test phone's clock starts. */
export const NOW = '2027-03-09T22:00:00.000Z';
export const TODAY = '2027-03-10';

/** An operator with `testRoute()`, a merchant QR and a bank that reports to it. */
export const payingOperator = async (server: TestServer) => {
  const operator = await server.createOperator();
  const admin: TestServer['call'] = (endpoint, request) =>
    server.call(endpoint, request, operator.adminToken);
  await admin(saveRoute, {body: {route: testRoute(), version: null}});
  const bank = (await admin(setMerchant, {
    body: {qrText: SAMPLE_MERCHANT_QR},
  })) as BankLink;
  return {
    ...operator,
    staff: await server.createStaff(operator),
    admin,
    bank,
    pay: (reference: string, changes: Partial<PaymentNotice> = {}) =>
      notifyPayment(bank, {
        transactionId: randomUUID(),
        reference,
        amount: '17.00',
        currency: 'PHP',
        ...changes,
      }),
    book: (changes: Partial<NewBooking> = {}) =>
      admin(createBooking, {
        body: {
          routeId: 'route-1',
          fromOrder: 1,
          toOrder: 4,
          travelDate: TODAY,
          ...changes,
        },
      }),
    /** Open flags about money and bookings, each as its kind and amount. */
    flags: async () =>
      (await admin(listFlags, {})).items
        .filter(({kind}) => /booking|money|refund/i.test(kind))
        .map(({kind, money}) => (money ? `${kind} ${money.amount}` : kind))
        .sort(),
    /** What became of each transfer, oldest first. */
    outcomes: async () =>
      (await admin(listPayments, {})).items
        .map(({outcome}) => outcome)
        .reverse(),
  };
};

export type PayingOperator = Awaited<ReturnType<typeof payingOperator>>;
