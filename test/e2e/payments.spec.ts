import {formatBookingCode} from '@farestub/core/bookings';
import {QRPay} from 'vietnam-qr-pay';
import {STAND_IN_PRINTER} from '../../dev/standins/printer';
import {NOW, payingOperator} from '../support/payments';
import type {PayingOperator} from '../support/payments';
import {readQr} from '../support/readQr';
import {test as base, expect} from './support';
import type {Phone} from './support';
import {destination} from './support/selling';

const test = base.extend<{operator: PayingOperator}>({
  page: async ({page}, use) => {
    await page.clock.install({time: NOW});
    await use(page);
  },
  /** The phone is linked to it, and on a trip. */
  operator: async ({phone, backend}, use) => {
    backend.clock.set(NOW);
    const operator = await payingOperator(backend);
    await phone.run(
      async ({services, world}, {credentials, printer}) => {
        await services.session.link(
          world.ports.http.defaultApiUrl,
          credentials,
        );
        await services.sync.now();
        await services.printing.pair({
          ...printer,
          widthMm: 58,
          commandSet: 'escpos',
        });
        await services.trips.start({
          routeId: 'route-1',
          direction: 'forward',
          vehicleNo: 'BUS-1',
          notes: '',
        });
      },
      {credentials: operator.staff.credentials, printer: STAND_IN_PRINTER},
    );
    await phone.relaunch();
    await use(operator);
  },
});

const payByWallet = async (phone: Phone, stop = 'Harbor') => {
  await destination(phone, stop).click();
  await phone.button(/E-wallet/).click();
};

/** What a passenger's wallet reads off the display. */
const scanDisplay = async (phone: Phone) => {
  await expect(
    phone.screen.getByRole('img', {name: 'Payment QR code'}),
  ).toBeVisible();
  return new QRPay(readQr(await phone.screen.owner().screenshot()));
};

const tenders = async (phone: Phone) =>
  (await phone.printouts()).map(
    slip => /Cash|E-wallet|Pre-booked/.exec(slip)?.[0],
  );

const flagsAfterSync = async (phone: Phone, operator: PayingOperator) => {
  await phone.run(({services}) => services.sync.now());
  return operator.flags();
};

test('acceptance 8: offline, E-wallet is unavailable and cash is offered', async ({
  phone,
  operator,
}) => {
  await phone.set({network: 'off'});
  await payByWallet(phone);
  await expect(phone.text('E-wallet unavailable offline')).toBeVisible();
  await phone.button('Switch to cash').dblclick();
  await expect.poll(() => tenders(phone)).toEqual(['Cash']);
  expect(await phone.lastPrintout()).toContain('17.00');

  await phone.set({network: 'hanging'});
  await payByWallet(phone);
  await expect(phone.text('Getting the QR code…')).toBeVisible();
  await phone.button('Switch to cash').click();
  await expect.poll(() => tenders(phone)).toEqual(['Cash', 'Cash']);
  expect(await operator.outcomes()).toEqual([]);
});

test('the QR on screen is right, and its ticket prints once across a restart', async ({
  phone,
  operator,
}) => {
  await phone.page.emulateMedia({colorScheme: 'dark'});
  await payByWallet(phone);
  const qr = await scanDisplay(phone);
  const ref = await phone.run(
    ({services}) => services.store.getState().wallet.payments[0].ref,
  );
  expect(qr).toMatchObject({
    isValid: true,
    initMethod: '12',
    amount: '17.00',
    currency: '608',
    additionalData: {reference: ref},
  });

  await phone.relaunch();
  await phone.button('Waiting payments: 1').click();
  await operator.pay(ref, {amount: '1.70'});
  await expect(phone.text('A different amount was paid')).toBeVisible();
  await operator.pay(ref, {transactionId: 'T1'});
  await operator.pay(ref, {transactionId: 'T1'});
  await expect(phone.text('₱17.00 paid by e-wallet')).toBeVisible();
  await expect(phone.heading('E-wallet')).toBeHidden();
  await expect.poll(() => tenders(phone)).toEqual(['E-wallet']);
  expect(await flagsAfterSync(phone, operator)).toEqual(['refundDue 170']);
});

test('payments set aside time out into Retry or cash, and late money is a refund due', async ({
  phone,
  operator,
}) => {
  const refs = [];
  for (const stop of ['Harbor', 'School']) {
    await payByWallet(phone, stop);
    refs.push((await scanDisplay(phone)).additionalData.reference);
    await phone.button('Keep selling').click();
  }
  await expect(phone.button(/Pay Cash/)).toBeDisabled();
  await phone.page.clock.fastForward(120_000);
  await phone.button('Waiting payments: 2').click();
  await phone.button(/^To Harbor/).click();
  await expect(phone.text('Payment not confirmed')).toBeVisible();
  await phone.button('Switch to cash').click();
  await phone.page.clock.fastForward(5_000);
  await operator.pay(refs[0]);
  await operator.pay(refs[1], {amount: '15.00'});

  await phone.button('Waiting payments: 1').click();
  await phone.button('Retry').click();
  await expect.poll(() => tenders(phone)).toEqual(['Cash', 'E-wallet']);
  expect(await flagsAfterSync(phone, operator)).toEqual(['refundDue 1700']);
});

test('a booking seen in ten frames boards once, and a changed one is refused offline', async ({
  phone,
  operator,
}) => {
  const [first, second] = [
    await operator.book(),
    await operator.book({toOrder: 3}),
  ];
  await phone.button('Scan QR').click();
  await phone.button('Turn the torch on').click();
  await phone.showCode(first.qrText);
  await expect(phone.text('Ticket 1 · Terminal → Harbor')).toBeVisible();
  await phone.page.clock.runFor(3_500);
  await expect(phone.text('Booking accepted')).toBeVisible();
  await phone.showCode(first.qrText);
  await expect(phone.text('Booking already used')).toBeVisible();

  await phone.set({network: 'off'});
  await phone.showCode(second.qrText.replace('/1/3/', '/1/4/'));
  await expect(
    phone.text("This booking's signature is not valid"),
  ).toBeVisible();
  await phone.showCode(second.qrText);
  await expect(phone.text('Booking accepted offline')).toBeVisible();
  await expect.poll(() => tenders(phone)).toEqual(['Pre-booked', 'Pre-booked']);
  expect(await phone.lastPrintout()).toMatch(/total\s+P0\.00/i);
  await phone.button('Back').click();
  await expect(
    phone.screen.getByRole('group', {name: 'On board: 2'}),
  ).toBeVisible();
});

test('without the camera, a booking is typed in', async ({phone, operator}) => {
  const {code} = await operator.book();
  await phone.set({camera: 'denied', network: 'off'});
  await phone.button('Scan QR').click();
  await expect(phone.text('Camera permission denied')).toBeVisible();
  await phone.button('Open settings').click();
  expect(await phone.run(({world}) => world.requests)).toMatchObject({
    settingsOpened: 1,
  });

  await phone.field('Booking code').fill(formatBookingCode(code).toLowerCase());
  await phone.button('Check').click();
  await expect(phone.text('A typed code has no signature')).toBeVisible();
  await phone.set({network: 'on'});
  await phone.field('Booking code').press('Enter');
  await expect(phone.text('Booking accepted')).toBeVisible();
  await expect(phone.field('Booking code')).toHaveValue('');
});

const isScreenKeptOn = (phone: Phone) =>
  phone.run(({world}) => world.requests.isScreenKeptOn);

test('the screen is kept on only while the payment QR is shown', async ({
  phone,
  operator: _operator,
}) => {
  await payByWallet(phone);
  await expect(
    phone.screen.getByRole('img', {name: 'Payment QR code'}),
  ).toBeVisible();
  expect(await isScreenKeptOn(phone)).toBe(true);
  await phone.button('Back').click();
  await expect.poll(() => isScreenKeptOn(phone)).toBe(false);
});
