import {createApiKey} from '@farestub/core/api/account';
import {
  cancelBooking,
  createBooking,
  getBooking,
  listBookings,
  mailBooking,
  redeemBooking,
  removeBookingKey,
  rotateBookingKey,
} from '@farestub/core/api/bookings';
import {listFlags} from '@farestub/core/api/flags';
import {sync} from '@farestub/core/api/sync';
import {formatBookingCode} from '@farestub/core/bookings';
import {NOW, TODAY, payingOperator} from '../support/payments';
import {readQr} from '../support/readQr';
import {aBatch, aTicket, aTrip} from '../support/records';
import {startServer} from '../support/server';

let server, operator;

beforeAll(async () => {
  server = await startServer();
  server.clock.set(NOW);
});
afterAll(() => server.stop());
beforeEach(async () => (operator = await payingOperator(server)));

const aPhone = () => server.linkDevice(operator, {staff: operator.staff});

const redeem = ({code}, {deviceToken}, nextSerial = 1) =>
  server
    .call(
      redeemBooking,
      {
        params: {code},
        body: {
          routeId: 'route-1',
          direction: 'forward',
          stageCount: 4,
          lockedBelowOrder: 1,
          tripDay: TODAY,
          today: TODAY,
          nextSerial,
        },
      },
      deviceToken,
    )
    .then(
      () => 'redeemed',
      error => error.code,
    );

const sendTicket = ({code}, phone, changes = {}) => {
  const trip = aTrip();
  const ticket = aTicket(phone.id, trip, 1, {
    type: 'prebooked',
    payment: 'prebooked',
    paymentRef: code,
    amount: 0,
    needsReconciliation: true,
    ...changes,
  });
  return server.call(
    sync,
    {body: aBatch({trips: [trip], tickets: [ticket]})},
    phone.deviceToken,
  );
};

test('of 20 phones redeeming one booking at once, one succeeds', async () => {
  const booking = await operator.book();
  const phones = await Promise.all(Array.from({length: 20}, aPhone));
  const results = await Promise.all(
    phones.map(phone => redeem(booking, phone)),
  );
  expect(results.sort()).toEqual([
    ...Array(19).fill('bookingUsed'),
    'redeemed',
  ]);
});

test('of a cancel and a redeem at once, one succeeds', async () => {
  const phone = await aPhone();
  for (let round = 0; round < 10; round++) {
    const booking = await operator.book();
    const results = await Promise.all([
      redeem(booking, phone),
      operator.admin(cancelBooking, {params: booking}).then(
        ({status}) => status,
        error => error.code,
      ),
    ]);
    expect(['redeemed bookingUsed', 'bookingCancelled cancelled']).toContain(
      results.join(' '),
    );
  }
});

test("an earlier ticket's void does not free a later redeem, nor does a stale request hold one", async () => {
  const voided = {voided: true, voidReason: 'Wrong bus'};
  const [again, stale] = [await operator.book(), await operator.book()];
  const [first, second, third] = await Promise.all([
    aPhone(),
    aPhone(),
    aPhone(),
  ]);
  await redeem(again, first, 2);
  await redeem(again, first, 1);
  await sendTicket(again, first, voided);
  expect(await redeem(again, third)).toBe('bookingUsed');

  await sendTicket(stale, second, voided);
  await redeem(stale, second, 1);
  expect(await redeem(stale, third)).toBe('redeemed');
});

test.each(['first', 'last', 'together'])(
  'of two offline buses the later is flagged, when it syncs %s',
  async when => {
    const booking = await operator.book();
    const [early, late] = await Promise.all([aPhone(), aPhone()]);
    const sendEarly = () => sendTicket(booking, early, {issuedAt: NOW});
    const sendLate = () =>
      sendTicket(booking, late, {issuedAt: '2027-03-09T23:00:00.000Z'});
    await {
      first: () => sendLate().then(sendEarly),
      last: () => sendEarly().then(sendLate),
      together: () => Promise.all([sendEarly(), sendLate()]),
    }[when]();
    const {items} = await operator.admin(listFlags, {
      query: {kind: 'bookingUsedTwice'},
    });
    expect(items).toMatchObject([
      {deviceId: late.id, details: {code: booking.code}},
    ]);
  },
);

test('a ticket on a code that was never booked is flagged', async () => {
  await sendTicket({code: '0000000000'}, await aPhone());
  expect(await operator.flags()).toEqual(['bookingUnknown']);
});

test('a passenger app books once for each request id, looks up and cancels', async () => {
  const {secret: key} = await operator.admin(createApiKey, {
    body: {name: 'Passenger app'},
  });
  const body = {
    routeId: 'route-1',
    fromOrder: 3,
    toOrder: 1,
    travelDate: TODAY,
    requestId: 'order-7',
  };
  const [booking, repeat] = await Promise.all(
    [1, 2].map(() => server.call(createBooking, {body}, key)),
  );
  expect(booking).toMatchObject({
    status: 'valid',
    fromName: 'School',
    toName: 'Terminal',
    mailed: false,
  });
  expect(repeat).toEqual(booking);
  await expect(
    server.call(createBooking, {body: {...body, toOrder: 2}}, key),
  ).rejects.toMatchObject({
    code: 'requestIdTaken',
  });

  const stranger = await payingOperator(server);
  await expect(
    stranger.admin(cancelBooking, {params: booking}),
  ).rejects.toMatchObject({status: 404});
  await server.call(cancelBooking, {params: booking}, key);
  expect((await server.call(getBooking, {params: booking}, key)).status).toBe(
    'cancelled',
  );
});

test('a request id cannot be reused for a second passenger', async () => {
  await operator.book({requestId: 'order-7', passengerName: 'Liza Santos'});
  await expect(
    operator.book({requestId: 'order-7', passengerName: 'Ben Santos'}),
  ).rejects.toMatchObject({code: 'requestIdTaken'});
});

test('a booking that no bus could honour is refused', async () => {
  for (const [code, changes] of [
    ['notFound', {routeId: 'route-9'}],
    ['stopMissing', {toOrder: 5}],
    ['invalid', {toOrder: 1}],
    ['travelDatePast', {travelDate: '2027-03-08'}],
  ]) {
    await expect(operator.book(changes)).rejects.toMatchObject({code});
  }
});

test('the mailed picture is the QR, and a booking outlives a failed mail', async () => {
  const booking = await operator.book({
    email: 'liza@example.com',
    passengerName: '<b>Liza',
  });
  const mail = server.mails.at(-1);
  expect([booking.mailed, mail.to]).toEqual([true, ['liza@example.com']]);
  expect(mail.text).toContain(formatBookingCode(booking.code));
  expect(readQr(mail.attachments[0].content)).toBe(booking.qrText);

  jest
    .spyOn(server.deps.logger, 'error')
    .mockImplementationOnce(() => undefined);
  jest
    .spyOn(server.deps.mailer, 'send')
    .mockRejectedValueOnce(new Error('Down'));
  const unmailed = await operator.book({email: 'ben@example.com'});
  expect(unmailed).toMatchObject({status: 'valid', mailed: false});
  await operator.admin(mailBooking, {
    params: unmailed,
    body: {email: 'ben@example.com'},
  });
  expect(server.mails.at(-1).to).toEqual(['ben@example.com']);
});

test('the list is paged, filtered and searched', async () => {
  const names = async query =>
    (await operator.admin(listBookings, {query})).items.map(
      item => item.passengerName,
    );
  const booked = [];
  for (const passengerName of ['José Niño', 'Ben Cruz', 'Cora Lim']) {
    booked.push(await operator.book({passengerName}));
    server.clock.advance(1_000);
  }
  await operator.admin(cancelBooking, {params: booked[1]});
  expect(await names({pageSize: 2, page: 2})).toEqual(['José Niño']);
  expect(await names({status: 'cancelled'})).toEqual(['Ben Cruz']);
  expect(await names({search: 'nino'})).toEqual(['José Niño']);
  expect(
    await names({search: formatBookingCode(booked[2].code).toLowerCase()}),
  ).toEqual(['Cora Lim']);
  expect(await names({travelDate: '2027-03-11'})).toEqual([]);
});

test('a search finds a passenger whose name also parses as a booking code', async () => {
  const {code} = await operator.book({passengerName: 'Lois Morris'});
  const {items} = await operator.admin(listBookings, {
    query: {search: 'Lois Morris'},
  });
  expect(items).toMatchObject([{code}]);
});

test('keys rotate up to their limit, and only a retired one can be removed', async () => {
  await operator.book();
  const {keys} = await operator.admin(rotateBookingKey, {});
  expect(
    keys.map(({status, openBookings}) => `${status} ${openBookings}`),
  ).toEqual(['next 0', 'signing 0', 'retired 1']);
  expect(JSON.stringify(keys)).not.toContain('PRIVATE');
  await expect(
    operator.admin(removeBookingKey, {params: {id: '2'}}),
  ).rejects.toMatchObject({status: 404});
  await Promise.all(
    Array.from({length: 17}, () => operator.admin(rotateBookingKey, {})),
  );
  await expect(operator.admin(rotateBookingKey, {})).rejects.toMatchObject({
    code: 'tooManyKeys',
  });
});
