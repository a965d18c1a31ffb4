import {removeMerchant} from '@farestub/core/api/payments';
import {payingBus} from '../support/payingBus';
import {NOW, payingOperator} from '../support/payments';
import {readyPhone} from '../support/phone';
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

test('a kill at each write of a paid sale in turn leaves one ticket a payment', async () => {
  const refs = [];
  for (let killed = true; killed;) {
    const ref = await start();
    let writesLeft = refs.push(ref);
    killed = false;
    await bus.app.sync.now();
    bus.phone.disk.onWrite = write => {
      if (--writesLeft === 0) {
        killed = true;
        return bus.phone.kill();
      }
      write.apply();
    };
    await operator.pay(ref);
    await bus.wait(2_000);
    bus.phone.disk.onWrite = write => write.apply();
    await bus.relaunch();
    await bus.wait(5_000);
  }
  expect(refs.length).toBeGreaterThan(2);
  expect((await bus.tickets()).map(({paymentRef}) => paymentRef)).toEqual(refs);
  await bus.app.sync.now();
  expect(await operator.outcomes()).toEqual(refs.map(() => 'ticketed'));
});

describe('the wallet is unavailable', () => {
  test('offline', async () => {
    bus.phone.setOnline(false);
    await expect(start()).rejects.toMatchObject({code: 'walletOffline'});
    expect(waiting()).toEqual([]);
  });

  test('when requests hang, until Retry gets through under the same reference', async () => {
    const working = bus.phone.fetch;
    bus.phone.fetch = () => new Promise(() => undefined);
    const ref = await start();
    await bus.wait(10_000);
    expect(waiting()).toMatchObject([
      {qr: null, progress: {error: {code: 'apiTimeout'}}},
    ]);
    bus.phone.fetch = working;
    bus.app.wallet.retry(ref);
    await bus.wait();
    expect(waiting()[0].qr.qrText).toContain(ref);
  });

  test('with no merchant QR, whether or not the phone has heard', async () => {
    await operator.admin(removeMerchant, {});
    await start();
    expect(waiting()[0].progress.error.code).toBe('walletNotSetUp');
    await bus.relaunch();
    expect(waiting()).toEqual([]);
    await bus.app.sync.now();
    await expect(start()).rejects.toMatchObject({code: 'walletNotSetUp'});
  });

  test('on a standalone phone, which calls nobody', async () => {
    const {phone, app} = await readyPhone();
    phone.fetch = jest.fn();
    await expect(app.wallet.start(draftOf(1, 4))).rejects.toMatchObject({
      code: 'walletStandalone',
    });
    await expect(app.bookings.redeem('4K1M290XR5')).rejects.toMatchObject({
      code: 'bookingStandalone',
    });
    expect(phone.fetch).not.toHaveBeenCalled();
  });
});
