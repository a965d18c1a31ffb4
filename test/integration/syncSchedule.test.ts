import {UPLOAD_TIMEOUT_MS} from '../../src/service/sync/round';
import {LONGEST_RETRY_MS, SYNC_EVERY_MS} from '../../src/service/sync/sync';
import {linkedBus, refusedWith} from '../support/linkedBus';
import {serverForSuite} from '../support/serverSuite';
import {faithfully} from '../support/wire';

const server = serverForSuite();

const gatewayDown = () => new Response('<h1>Bad Gateway</h1>', {status: 502});

test('a phone syncs by itself from linking on, and says "synced" only when it is', async () => {
  const bus = await linkedBus(server);
  expect(bus.standing()).toBe('checking');
  await bus.wire.wait(2000);
  expect(bus.standing()).toBe('synced');

  const trip = await bus.startTrip();
  await bus.wire.wait(2000);
  await bus.sell(3);
  expect(bus.standing()).toBe('waiting');
  await bus.wire.wait(7000);
  expect(bus.wire.calls.at(-1).body.tickets).toHaveLength(3);
  await bus.expectEqualOnServer(trip.id);

  bus.phone.setOnline(false);
  expect(bus.standing()).toBe('offline');
});

test('failures back off to five minutes, with jitter, and a sale does not cut that short', async () => {
  const bus = await linkedBus(server);
  const {wire} = bus;
  await bus.startTrip();
  wire.calls.length = 0;
  wire.carry = gatewayDown;
  for (let minute = 0; minute < 60; minute++) {
    await bus.sell();
    await wire.wait(60_000);
  }
  const gaps = wire.calls
    .slice(1)
    .map(({atMs}, index) => atMs - wire.calls[index].atMs);
  expect(gaps.length).toBeGreaterThan(12);
  gaps.forEach((gap, index) => {
    const planned = Math.min(LONGEST_RETRY_MS, 4000 * 2 ** index);
    expect(Math.abs(gap - planned)).toBeLessThanOrEqual(planned / 4);
  });
  expect(new Set(gaps.slice(7)).size).toBeGreaterThan(1);
  expect(bus.app.store.getState().sync.problem).toBe('apiUnreachable');

  wire.carry = faithfully;
  bus.phone.setOnline(false);
  bus.phone.setOnline(true);
  await wire.wait(2000);
  expect(bus.standing()).toBe('synced');
});

test('sales wait for nothing while requests hang', async () => {
  const bus = await linkedBus(server);
  const trip = await bus.startTrip();
  bus.wire.carry = () => 'hang';
  await bus.wire.wait(2000);

  // No time passes here, so a sale that waited on the request would never end.
  expect((await bus.sell(10)).serial).toBe(10);
  expect(bus.app.store.getState().sync.activity).toBe('uploading');

  bus.wire.carry = faithfully;
  await bus.wire.wait(UPLOAD_TIMEOUT_MS);
  expect(bus.standing()).toBe('failing');
  await bus.wire.wait(SYNC_EVERY_MS);
  await bus.expectEqualOnServer(trip.id);
});

test("a hotspot's sign-in page acknowledges nothing", async () => {
  const bus = await linkedBus(server);
  await bus.startTrip();
  await bus.sell();
  bus.wire.carry = () => new Response('<h1>Welcome to the terminal</h1>');
  await refusedWith(bus.app.sync.now(), 'apiBadAnswer');
  expect(bus.view().awaitingSync).toBe(3);
});
