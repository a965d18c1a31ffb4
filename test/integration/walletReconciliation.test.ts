import {listFlags, settleFlag} from '@farestub/core/api/flags';
import {createPaymentQr, listPayments} from '@farestub/core/api/payments';
import {sync} from '@farestub/core/api/sync';
import {payingOperator} from '../support/payments';
import {aBatch, aTicket, aTrip, aWalletAttempt} from '../support/records';
import {PESO} from '../support/routes';
import {startServer} from '../support/server';

let server, operator;

beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => (operator = await payingOperator(server)));

/** One payment of 17 pesos, and each thing that the server may hear of it. */
const aPayment = async () => {
  const device = await server.linkDevice(operator, {staff: operator.staff});
  const trip = aTrip();
  const attempt = aWalletAttempt(trip);
  const ref = attempt.id;
  const send = async (records, backlog = 0) => {
    const {refused} = await server.call(
      sync,
      {body: aBatch(records, {backlog})},
      device.deviceToken,
    );
    expect(refused).toEqual([]);
  };
  const ticket = (changes = {}, serial = 1) =>
    send({
      tickets: [
        aTicket(device.id, trip, serial, {
          payment: 'ewallet',
          paymentRef: ref,
          ...changes,
        }),
      ],
    });
  const mark = status => send({walletAttempts: [{...attempt, rev: 2, status}]});
  await server.call(
    createPaymentQr,
    {body: {ref, tripId: trip.id, amount: 1700, currency: PESO}},
    device.deviceToken,
  );
  return {
    ref,
    ticket,
    money: async () => expect((await operator.pay(ref)).status).toBe(200),
    void: () => ticket({rev: 2, voided: true, voidReason: 'Wrong stop'}),
    waiting: () => send({trips: [trip], walletAttempts: [attempt]}),
    issued: () => mark('issued'),
    abandoned: () => mark('abandoned'),
    close: (backlog = 0) =>
      send(
        {
          trips: [{...trip, rev: 2, status: 'closed', endedAt: trip.startedAt}],
        },
        backlog,
      ),
    flags: async () =>
      (await operator.admin(listFlags, {query: {tripId: trip.id}})).items
        .filter(({details}) => details.ref)
        .map(({kind, money}) => `${kind} ${money.amount}`),
    outcomes: async () =>
      (await operator.admin(listPayments, {query: {search: ref}})).items.map(
        ({outcome}) => outcome,
      ),
  };
};

const orders = items =>
  items.length < 2
    ? [items]
    : items.flatMap((item, index) =>
        orders(items.toSpliced(index, 1)).map(rest => [item, ...rest]),
      );

describe.each([
  ['money ticket issued close', [], ['ticketed']],
  ['money ticket void close', ['refundDue 1700'], ['refundDue']],
  ['money waiting abandoned', ['refundDue 1700'], ['refundDue']],
  ['money waiting close', ['refundDue 1700'], ['refundDue']],
  ['money money ticket', ['refundDue 1700'], ['refundDue', 'ticketed']],
  ['ticket issued', ['ticketWithoutMoney 1700'], []],
  ['ticket void', [], []],
  ['waiting abandoned close', [], []],
])('%s', (story, flags, outcomes) => {
  const events = story.split(' ');
  const ending = async payment => ({
    flags: await payment.flags(),
    outcomes: await payment.outcomes(),
  });

  test('ends the same in every order', async () => {
    for (const order of orders(events)) {
      const payment = await aPayment();
      for (const event of order) {
        await payment[event]();
      }
      expect({order, ...(await ending(payment))}).toEqual({
        order,
        flags,
        outcomes,
      });
    }
  });

  test('ends the same when all arrive at once', async () => {
    for (let round = 0; round < 8; round++) {
      const payment = await aPayment();
      await Promise.all(events.map(event => payment[event]()));
      expect(await ending(payment)).toEqual({flags, outcomes});
    }
  });
});

test('money whose phone stays silent is flagged after 15 minutes, until its ticket comes', async () => {
  const payment = await aPayment();
  await payment.money();
  server.clock.advance(10 * 60_000);
  expect(await payment.flags()).toEqual([]);
  server.clock.advance(5 * 60_000);
  expect(await payment.flags()).toEqual(['moneyWithoutTicket 1700']);
  await payment.ticket({amount: 700});
  expect(await payment.flags()).toEqual(['moneyWithoutTicket 1000']);
  await payment.ticket({amount: 1000, type: 'luggage', saleId: 1}, 2);
  expect(await payment.flags()).toEqual([]);
  expect(await payment.outcomes()).toEqual(['ticketed']);
});

test('voiding one line of a sale makes only that line a refund due', async () => {
  const payment = await aPayment();
  await payment.money();
  await payment.ticket({amount: 700, voided: true, voidReason: 'Left'});
  await payment.ticket({amount: 1000, type: 'luggage', saleId: 1}, 2);
  expect(await payment.flags()).toEqual(['refundDue 700']);
});

test("one payment covers neither a second ticket nor another phone's", async () => {
  const [payment, other] = [await aPayment(), await aPayment()];
  await payment.money();
  await other.ticket({paymentRef: payment.ref});
  await payment.ticket();
  await payment.ticket({}, 2);
  expect(await payment.flags()).toEqual(['ticketWithoutMoney 1700']);
  expect(await other.flags()).toEqual(['ticketWithoutMoney 1700']);
});

test('money with an unknown reference, or none, is flagged at once', async () => {
  await operator.pay('for my fare', {amount: '13'});
  await operator.pay('', {amount: '15'});
  await operator.pay('', {amount: '17'});
  expect(await operator.flags()).toEqual([
    'moneyWithoutTicket 1300',
    'moneyWithoutTicket 1500',
    'moneyWithoutTicket 1700',
  ]);
  expect(await operator.outcomes()).toEqual(Array(3).fill('noTicket'));
});

test("a closed trip raises no refund while the phone's backlog may hold the ticket", async () => {
  const payment = await aPayment();
  await payment.money();
  await payment.close(300);
  expect(await payment.flags()).toEqual([]);
  expect(await payment.outcomes()).toEqual(['awaitingTicket']);
});

test.each(['abandoned', 'void'])(
  'a refund due after "%s" cites the earlier settlement of its transaction',
  async event => {
    const getFlag = async kind =>
      (await operator.admin(listFlags, {query: {kind}})).items[0];
    const payment = await aPayment();
    await payment.money();
    server.clock.advance(15 * 60_000);
    await operator.admin(settleFlag, {
      params: await getFlag('moneyWithoutTicket'),
      body: {note: 'Refunded at the bank'},
    });

    await payment[event]();

    expect((await getFlag('refundDue')).message).toContain(
      'Olive Admin settled an earlier flag for this transaction: "Refunded at the bank"',
    );
  },
);
