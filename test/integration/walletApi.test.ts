import {getSettings, saveSettings} from '@farestub/core/api/network';
import {
  createPaymentQr,
  getMerchant,
  getPayment,
  removeMerchant,
  rotateCallbackSecret,
  setMerchant,
} from '@farestub/core/api/payments';
import express from 'express';
import {createHmac, randomUUID} from 'node:crypto';
import {startWallet} from '../../dev/server/wallet';
import {SAMPLE_MERCHANT_QR, notifyPayment} from '../../dev/server/walletBank';
import {listen} from '../../server/src/http/listen';
import {payingOperator} from '../support/payments';
import {PESO} from '../support/routes';
import {startServer} from '../support/server';

const REF = '7K3M9QXP2B4D6F8H';
const NOTICE = {
  transactionId: 'T1',
  reference: REF,
  amount: '17.00',
  currency: 'PHP',
};
const tripId = randomUUID();

let server, operator, device;

beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  operator = await payingOperator(server);
  device = await server.linkDevice(operator, {staff: operator.staff});
});

const ask = (changes = {}, {deviceToken} = device) =>
  server.call(
    createPaymentQr,
    {body: {ref: REF, tripId, amount: 1700, currency: PESO, ...changes}},
    deviceToken,
  );

const statusOf = async (ref = REF, {deviceToken} = device) =>
  (await server.call(getPayment, {params: {ref}}, deviceToken)).status;

describe('a reference', () => {
  test('gives the same QR each time, even once the merchant QR is gone', async () => {
    const [first, second] = await Promise.all([ask(), ask()]);
    await operator.admin(removeMerchant, {});
    expect([second, await ask()]).toEqual([first, first]);
    await operator.pay(REF);
    expect(await statusOf()).toBe('paid');
  });

  test('belongs to one amount and one phone', async () => {
    const other = await server.linkDevice(operator, {staff: operator.staff});
    await ask();
    await expect(ask({amount: 1300})).rejects.toMatchObject({
      status: 409,
      code: 'paymentRefTaken',
    });
    await expect(ask({}, other)).rejects.toMatchObject({
      code: 'paymentRefTaken',
    });
    await expect(statusOf(REF, other)).rejects.toMatchObject({status: 404});
  });

  test("is not paid by another operator's bank", async () => {
    await ask();
    await (await payingOperator(server)).pay(REF);
    expect(await statusOf()).toBe('pending');
  });

  test('counted in whole pesos is paid by a bank that counts centavos', async () => {
    await ask({amount: 17, currency: {code: 'PHP', decimals: 0}});
    await operator.pay(REF);
    expect(await statusOf()).toBe('paid');
  });
});

describe('the callback', () => {
  test.each([
    ['paid', {amount: '17'}],
    ['paid', {amount: '17.000'}],
    ['paid', {reference: ` ${REF.toLowerCase()} `}],
    ['wrongAmount', {amount: '17.01'}],
    ['wrongAmount', {currency: 'USD'}],
  ])('gives %s for %j', async (status, changes) => {
    await ask();
    await operator.pay(REF, changes);
    expect(await statusOf()).toBe(status);
  });

  test('records nothing unsigned, stale, under an old secret or malformed', async () => {
    await ask();
    const {bank} = operator;
    const renewed = await operator.admin(rotateCallbackSecret, {});
    const answers = await Promise.all([
      fetch(bank.callbackUrl, {
        method: 'POST',
        body: JSON.stringify({format: 1, ...NOTICE}),
      }),
      notifyPayment(bank, NOTICE),
      notifyPayment(renewed, NOTICE, new Date(Date.now() - 6 * 60_000)),
      notifyPayment(
        {
          ...renewed,
          callbackUrl: bank.callbackUrl.replace(operator.id, randomUUID()),
        },
        NOTICE,
      ),
      notifyPayment(renewed, {...NOTICE, amount: '-17'}),
      notifyPayment(renewed, {...NOTICE, reference: 'a\0b'}),
      notifyPayment(renewed, {...NOTICE, amount: '0'}),
      notifyPayment(renewed, {...NOTICE, amount: '17.005'}),
      notifyPayment(renewed, {...NOTICE, amount: '999999999999'}),
      notifyPayment(renewed, {...NOTICE, currency: 'ZZZ'}),
    ]);
    expect(answers.map(({status}) => status)).toEqual([
      401, 401, 401, 401, 400, 400, 422, 422, 422, 422,
    ]);
    expect(await operator.outcomes()).toEqual([]);

    await notifyPayment(renewed, NOTICE);
    expect(await statusOf()).toBe('paid');
  });

  test.each([
    ['a plain body', ''],
    ['a body with a byte order mark', '\uFEFF'],
  ])('accepts %s signed with the documented HMAC', async (_, prefix) => {
    await ask();
    const {callbackUrl, callbackSecret} = operator.bank;
    const body = prefix + JSON.stringify({format: 1, ...NOTICE});
    const timestamp = String(Math.floor(Date.now() / 1000));
    const key = Buffer.from(callbackSecret.replace('whsec_', ''), 'base64');
    const signature = createHmac('sha256', key)
      .update(`msg_1.${timestamp}.${body}`)
      .digest('base64');

    await fetch(callbackUrl, {
      method: 'POST',
      headers: {
        'webhook-id': 'msg_1',
        'webhook-timestamp': timestamp,
        'webhook-signature': `v1,${signature}`,
      },
      body,
    });

    expect(await statusOf()).toBe('paid');
  });

  test('cannot spend one transaction on a second reference', async () => {
    const second = '0'.repeat(16);
    await Promise.all([ask(), ask({ref: second})]);
    await operator.pay(REF, {transactionId: 'T1'});
    expect((await operator.pay(second, {transactionId: 'T1'})).status).toBe(
      409,
    );
    expect(await statusOf(second)).toBe('pending');
  });
});

describe('the merchant QR', () => {
  test('shows its secret once', async () => {
    expect(operator.bank.callbackSecret).toMatch(/^whsec_/);
    const shown = {
      merchant: {scheme: 'qrPh', name: 'HABAGAT TRANSIT', problem: null},
      callbackSecret: null,
    };
    expect(await operator.admin(getMerchant, {})).toMatchObject(shown);
    expect(
      await operator.admin(setMerchant, {body: {qrText: SAMPLE_MERCHANT_QR}}),
    ).toMatchObject(shown);
  });

  test('is refused with the reason at its field, and the old one stays', async () => {
    await expect(
      operator.admin(setMerchant, {body: {qrText: 'upi://pay?pa=bus@bank'}}),
    ).rejects.toMatchObject({
      status: 422,
      fields: [
        {
          path: 'qrText',
          message: 'The merchant QR takes INR, but fares are in PHP',
        },
      ],
    });
    expect((await ask()).merchant.scheme).toBe('qrPh');
  });

  test('takes no payment once the fares are in another currency', async () => {
    const currency = {code: 'USD', decimals: 2};
    const saved = await operator.admin(getSettings, {});
    await operator.admin(saveSettings, {
      body: {...saved, settings: {...saved.settings, currency}},
    });
    expect((await operator.admin(getMerchant, {})).merchant.problem).toMatch(
      /USD/,
    );
    await expect(ask({currency})).rejects.toMatchObject({
      code: 'merchantQrCurrency',
    });
  });
});

test('the stand-in confirms, pays late or never pays', async () => {
  const wallet = await startWallet({
    deps: server.deps,
    apiUrl: server.url,
    operatorId: operator.id,
    adminToken: operator.adminToken,
  });
  const listener = await listen(0, '127.0.0.1');
  listener.server.on('request', express().use(wallet.router));
  const after = async (ms, ref) => {
    server.clock.advance(ms);
    await wallet.payWhatIsDue();
    return statusOf(ref);
  };
  try {
    expect(wallet.sampleBooking).toMatchObject({
      status: 'valid',
      routeCode: 'R1',
    });
    const seen = {};
    for (const mode of ['confirm', 'late', 'timeout']) {
      await fetch(`http://127.0.0.1:${listener.port}`, {
        method: 'POST',
        body: JSON.stringify({mode}),
      });
      const {ref} = await ask({ref: mode.toUpperCase().padEnd(16, '0')});
      seen[mode] = [await after(5_000, ref), await after(120_000, ref)];
    }
    expect(seen).toEqual({
      confirm: ['paid', 'paid'],
      late: ['pending', 'paid'],
      timeout: ['pending', 'pending'],
    });
  } finally {
    wallet.stop();
    await listener.close();
  }
});
