import {savePass} from '@farestub/core/api/network';
import {QRPay} from 'vietnam-qr-pay';
import {payingBus} from '../support/payingBus';
import {NOW, payingOperator} from '../support/payments';
import {draftOf} from '../support/routes';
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
afterEach(() => bus.phone.kill());

const waiting = () => bus.app.store.getState().wallet.payments;

const start = async (draft = draftOf(1, 4)) => {
  const ref = await bus.app.wallet.start(draft);
  await bus.wait();
  return ref;
};

const sold = async () =>
  (await bus.tickets()).map(({payment, amount}) => `${payment} ${amount}`);

const books = async () => {
  await bus.app.sync.now();
  return {
    sold: await sold(),
    flags: await operator.flags(),
    outcomes: await operator.outcomes(),
  };
};

const PAID_ONCE = {sold: ['ewallet 1700'], flags: [], outcomes: ['ticketed']};
const REFUND = {flags: ['refundDue 1700'], outcomes: ['refundDue']};

test('a ticket issues and prints when the money arrives, and not before', async () => {
  const ref = await start();
  expect(new QRPay(waiting()[0].qr.qrText)).toMatchObject({
    isValid: true,
    amount: '17.00',
    additionalData: {reference: ref},
  });
  await bus.wait(10_000);
  expect(await sold()).toEqual([]);

  await operator.pay(ref);
  await bus.wait(10_000);
  expect(await bus.tickets()).toMatchObject([{paymentRef: ref, printed: true}]);
  expect(waiting()).toEqual([]);
  expect(await books()).toEqual(PAID_ONCE);
});

test('a restart while waiting resumes, also after a power cut', async () => {
  bus.phone.disk.flush();
  const ref = await start();
  const {qr} = waiting()[0];
  bus.phone.kill();
  bus.phone.disk.dropLastCommits(2);
  await bus.relaunch();
  expect(waiting()).toMatchObject([{ref, qr, progress: {phase: 'waiting'}}]);

  bus.phone.kill();
  await operator.pay(ref);
  await bus.relaunch();
  await bus.relaunch();
  expect(await books()).toEqual(PAID_ONCE);
});

test('a repeated callback counts once', async () => {
  const ref = await start();
  const answers = await Promise.all(
    Array.from({length: 5}, () => operator.pay(ref, {transactionId: 'T1'})),
  );
  expect(answers.map(({status}) => status)).toEqual(Array(5).fill(200));
  await bus.wait(5_000);
  await operator.pay(ref, {transactionId: 'T1'});
  expect(await books()).toEqual(PAID_ONCE);
});

test('a QR that is paid twice gives one ticket and a refund due', async () => {
  const ref = await start();
  await Promise.all([operator.pay(ref), operator.pay(ref)]);
  await bus.wait(5_000);
  expect(await books()).toEqual({
    sold: ['ewallet 1700'],
    flags: ['refundDue 1700'],
    outcomes: ['ticketed', 'refundDue'],
  });
});

test('a wrong amount buys nothing and is a refund due; the right one still can', async () => {
  const ref = await start();
  await operator.pay(ref, {amount: '1.70'});
  await bus.wait(5_000);
  expect(waiting()[0].progress.lastAnswer).toBe('wrongAmount');
  expect(await books()).toEqual({
    sold: [],
    flags: ['refundDue 170'],
    outcomes: ['refundDue'],
  });

  await operator.pay(ref);
  await bus.wait(5_000);
  expect(await books()).toMatchObject({
    sold: ['ewallet 1700'],
    flags: ['refundDue 170'],
  });
});

test('polling stops at 120 s, and Retry finds money that came later', async () => {
  const ref = await start();
  await bus.wait(119_999);
  expect(waiting()[0].progress.phase).toBe('waiting');
  await bus.wait(1);
  expect(waiting()[0].progress.phase).toBe('timedOut');
  await operator.pay(ref);
  await bus.wait(10_000);
  expect(await books()).toEqual({
    sold: [],
    flags: [],
    outcomes: ['awaitingTicket'],
  });

  bus.app.wallet.retry(ref);
  bus.app.wallet.retry(ref);
  await bus.wait();
  expect(await books()).toEqual(PAID_ONCE);
});

test('a wallet that pays at 125 s, after Switch to cash, gives one ticket and a refund due', async () => {
  const ref = await start();
  await bus.wait(121_000);
  const taps = await Promise.allSettled([
    bus.app.wallet.switchToCash(ref),
    bus.app.wallet.switchToCash(ref),
  ]);
  expect(taps[1].reason.code).toBe('paymentClosed');
  await bus.wait(4_000);
  await operator.pay(ref);
  await bus.relaunch();
  await bus.wait(5_000);
  expect(await books()).toEqual({sold: ['cash 1700'], ...REFUND});
});

test('payments wait side by side while selling goes on and the bus moves', async () => {
  const first = await start();
  const second = await start(draftOf(1, 2, {adult: 2}));
  await bus.app.selling.sellForCash(draftOf(1, 3));
  await bus.app.trips.advanceTo(2);
  await operator.pay(second, {amount: '26'});
  await bus.wait(2_000);
  expect(waiting()).toMatchObject([{ref: first}]);
  await operator.pay(first);
  await bus.wait(2_000);
  expect(await books()).toEqual({
    sold: ['cash 1500', 'ewallet 2600', 'ewallet 1700'],
    flags: [],
    outcomes: ['ticketed', 'ticketed'],
  });
});

test('an eleventh waiting payment is refused', async () => {
  for (let count = 0; count < 10; count++) {
    await start();
  }
  await expect(start()).rejects.toMatchObject({code: 'walletTooMany'});
});

test('money for a closed trip issues nothing on the next', async () => {
  const ref = await start();
  await bus.app.trips.end();
  expect(waiting()).toEqual([]);
  await bus.startTrip();
  await operator.pay(ref);
  await bus.wait(5_000);
  await bus.relaunch();
  expect(await books()).toEqual({sold: [], ...REFUND});
});

test('a voided wallet ticket is a refund due', async () => {
  await operator.pay(await start());
  await bus.wait(2_000);
  await bus.app.selling.voidTicket((await bus.tickets())[0].id, 'Wrong stop');
  expect(await books()).toMatchObject(REFUND);
});

test.each([
  ['retry', PAID_ONCE],
  ['abandon', {sold: [], ...REFUND}],
])(
  'a paid ticket that a full phone cannot save waits for %s',
  async (action, expected) => {
    const ref = await start();
    bus.phone.disk.full = true;
    await operator.pay(ref);
    await bus.wait(2_000);
    expect(waiting()[0].progress).toMatchObject({
      phase: 'unissued',
      error: {code: 'storageFull'},
    });
    bus.phone.disk.full = false;
    await bus.app.wallet[action](ref);
    await bus.wait();
    expect(await books()).toEqual(expected);
  },
);

test("a pass used meanwhile does not cost its companion's paid ticket", async () => {
  const pass = {
    id: 'p1',
    number: 'P1',
    kind: 'monthly',
    allRoutes: true,
    routeIds: [],
    validFrom: '2027-03-01',
    validTo: '2027-03-31',
    holderNote: '',
  };
  await operator.admin(savePass, {body: {pass, version: null}});
  await bus.app.sync.now();
  const ref = await start(draftOf(1, 4, {adult: 1}, ['P1']));
  await bus.app.selling.sellForCash(draftOf(1, 4, {}, ['P1']));
  await operator.pay(ref);
  await bus.wait(2_000);
  expect(await books()).toEqual({
    ...PAID_ONCE,
    sold: ['pass 0', 'ewallet 1700'],
  });
});

test('a connection that drops while waiting loses nothing', async () => {
  const ref = await start();
  bus.phone.setOnline(false);
  await operator.pay(ref);
  await bus.wait(20_000);
  expect(waiting()[0].progress.lastAnswer).toBe('none');
  bus.phone.setOnline(true);
  await bus.wait(2_000);
  expect(await books()).toEqual(PAID_ONCE);
});
