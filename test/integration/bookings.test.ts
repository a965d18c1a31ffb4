import {
  cancelBooking,
  getBooking,
  removeBookingKey,
  rotateBookingKey,
} from '@farestub/core/api/bookings';
import {saveRoute} from '@farestub/core/api/network';
import {
  bookingQrText,
  formatBookingCode,
  readBooking,
} from '@farestub/core/bookings';
import {payingBus} from '../support/payingBus';
import {NOW, payingOperator} from '../support/payments';
import {testRoute} from '../support/routes';
import {startServer} from '../support/server';

let server, operator, bus;

beforeAll(async () => {
  server = await startServer();
  server.clock.set(NOW);
});
afterAll(() => server.stop());
beforeEach(async () => {
  operator = await payingOperator(server);
  bus = await payingBus(server, operator);
});

/** How a phone takes what it is shown: `online`, `offline`, or the refusal's code. */
const show = (text, {app} = bus) =>
  app.bookings.redeem(text).then(
    ticket => (ticket.needsReconciliation ? 'offline' : 'online'),
    error => error.code ?? error,
  );

const statusOf = async ({code}) =>
  (await operator.admin(getBooking, {params: {code}})).status;

const voidLast = async ({app, tickets} = bus) =>
  app.selling.voidTicket((await tickets()).at(-1).id, 'Wrong bus');

const reconnect = ({phone, app} = bus) => {
  phone.setOnline(true);
  return app.sync.now();
};

test('a good booking prints a boarding ticket at zero fare', async () => {
  const booking = await operator.book();
  expect(await show(booking.qrText)).toBe('online');
  expect(await statusOf(booking)).toBe('used');
  await bus.wait(10_000);
  expect(await bus.tickets()).toMatchObject([
    {
      type: 'prebooked',
      payment: 'prebooked',
      paymentRef: booking.code,
      amount: 0,
      qty: 1,
      fromOrder: 1,
      toOrder: 4,
      printed: true,
    },
  ]);
  await bus.app.sync.now();
  expect([await statusOf(booking), await operator.flags()]).toEqual([
    'used',
    [],
  ]);
});

describe.each(['online', 'offline'])('%s', how => {
  beforeEach(() => bus.phone.setOnline(how === 'online'));

  test('the same QR seen ten times gives one ticket, on the next trip too', async () => {
    const {qrText} = await operator.book();
    const results = await Promise.all(
      Array.from({length: 10}, () => show(qrText)),
    );
    expect(results).toEqual([how, ...Array(9).fill('bookingUsed')]);
    await bus.app.trips.end();
    await bus.relaunch();
    await bus.startTrip();
    expect(await show(qrText)).toBe('bookingUsed');
    expect(await bus.tickets()).toHaveLength(1);
  });

  test('another route, direction or date has its own refusal, and uses nothing up', async () => {
    await operator.admin(saveRoute, {
      body: {route: testRoute({id: 'route-2', code: 'R2'}), version: null},
    });
    for (const [refusal, changes] of [
      ['bookingWrongRoute', {routeId: 'route-2'}],
      ['bookingWrongDirection', {fromOrder: 4, toOrder: 1}],
      ['bookingWrongDate', {travelDate: '2027-03-11'}],
    ]) {
      const booking = await operator.book(changes);
      expect(await show(booking.qrText)).toBe(refusal);
      expect(await show(booking.code)).toBe(
        how === 'online' ? refusal : 'bookingNeedsConnection',
      );
      expect(await statusOf(booking)).toBe('valid');
    }
    expect(await bus.tickets()).toEqual([]);
  });
});

test('a booking with any signed field changed is refused offline', async () => {
  const {signed} = readBooking((await operator.book({toOrder: 3})).qrText);
  bus.phone.setOnline(false);
  for (const [change, refusal = 'bookingSignature'] of [
    [{keyId: '2'}],
    [{keyId: '9'}, 'bookingKeyUnknown'],
    [{operatorId: 'another'}, 'bookingOtherOperator'],
    [{code: '0000000000'}],
    [{routeId: 'route-2'}],
    [{fromOrder: 2}],
    [{toOrder: 4}],
    [{travelDate: '2027-03-11'}],
  ]) {
    expect([change, await show(bookingQrText({...signed, ...change}))]).toEqual(
      [change, refusal],
    );
  }
  expect(await show(bookingQrText(signed))).toBe('offline');
});

test('a typed code works online as people type it', async () => {
  const {code} = await operator.book();
  expect(await show('00000 00000')).toBe('bookingUnknown');
  expect(
    await show(` ${formatBookingCode(code).toLowerCase().replace(/0/g, 'o')} `),
  ).toBe('online');
});

test('a cancelled booking is refused online, and flagged when taken offline', async () => {
  const booking = await operator.book();
  await operator.admin(cancelBooking, {params: booking});
  expect(await show(booking.qrText)).toBe('bookingCancelled');
  bus.phone.setOnline(false);
  expect(await show(booking.qrText)).toBe('offline');
  await reconnect();
  expect(await operator.flags()).toEqual(['bookingCancelled']);
  await voidLast();
  await bus.app.sync.now();
  expect([await statusOf(booking), await operator.flags()]).toEqual([
    'cancelled',
    [],
  ]);
});

test('a booking taken offline is used once its ticket has synced', async () => {
  const booking = await operator.book();
  bus.phone.setOnline(false);
  await show(booking.qrText);
  await reconnect();
  expect(await show(booking.qrText, await payingBus(server, operator))).toBe(
    'bookingUsed',
  );
  expect(await operator.flags()).toEqual([]);
});

test('a server that hangs delays a signed booking by 3 s at most', async () => {
  const {qrText} = await operator.book();
  bus.phone.fetch = () => new Promise(() => undefined);
  const result = show(qrText);
  await bus.wait(3_000);
  expect(await result).toBe('offline');
});

test('a redeem whose answer was lost gives one ticket, to that phone alone', async () => {
  const {code} = await operator.book();
  const working = bus.phone.fetch;
  bus.phone.fetch = (...args) =>
    working(...args).then(() => Promise.reject(new TypeError('Lost')));
  expect(await show(code)).toBe('bookingNeedsConnection');
  expect(await show(code, await payingBus(server, operator))).toBe(
    'bookingUsed',
  );
  bus.phone.fetch = working;
  expect([await show(code), await show(code)]).toEqual([
    'online',
    'bookingUsed',
  ]);
  await bus.app.sync.now();
  expect(await operator.flags()).toEqual([]);
});

test('a void frees its booking, unless the phone has taken it again', async () => {
  const booking = await operator.book();
  await show(booking.qrText);
  await bus.app.sync.now();
  await voidLast();
  expect(await show(booking.qrText)).toBe('online');
  await bus.app.sync.now();
  expect(await statusOf(booking)).toBe('used');

  await voidLast();
  await bus.app.sync.now();
  const other = await payingBus(server, operator);
  expect(await show(booking.qrText, other)).toBe('online');
  await other.app.sync.now();
  expect(await operator.flags()).toEqual([]);
});

describe('after a rotation', () => {
  test('old and new bookings are good on a phone that has not heard of it', async () => {
    const before = await operator.book();
    bus.phone.setOnline(false);
    await operator.admin(rotateBookingKey, {});
    const after = await operator.book();
    expect(readBooking(after.qrText).signed.keyId).toBe('2');
    expect([await show(before.qrText), await show(after.qrText)]).toEqual([
      'offline',
      'offline',
    ]);
  });

  test("a retired key's bookings stay good, and need the server once it is removed", async () => {
    const [first, second] = [await operator.book(), await operator.book()];
    await operator.admin(rotateBookingKey, {});
    await reconnect();
    bus.phone.setOnline(false);
    expect(await show(first.qrText)).toBe('offline');

    await operator.admin(removeBookingKey, {params: {id: '1'}});
    await reconnect();
    bus.phone.setOnline(false);
    expect(await show(second.qrText)).toBe('bookingKeyUnknown');
    bus.phone.setOnline(true);
    expect(await show(second.qrText)).toBe('online');
  });
});
