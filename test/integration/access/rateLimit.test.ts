import {listFlags} from '@farestub/core/api/flags';
import {getConfig} from '@farestub/core/api/phone';
import {createFleet} from '../../support/fleet';
import {linkedBus} from '../../support/linkedBus';
import {outcomeOf, serverForSuite} from '../../support/serverSuite';

const REQUESTS_PER_MINUTE = 20;
const START_MS = Date.now();

const server = serverForSuite({
  now: () => START_MS,
  settings: {requestsPerMinute: REQUESTS_PER_MINUTE},
});

const repeatToLimit = (sendRequest: () => Promise<unknown>) =>
  Promise.all(
    Array.from({length: REQUESTS_PER_MINUTE}, () => outcomeOf(sendRequest())),
  );

const createThrottledPhone = async () => {
  const fleet = await createFleet(server);
  const phone = await fleet.addPhone();
  const outcomes = await repeatToLimit(() => phone.send({}));
  expect(new Set(outcomes)).toEqual(new Set(['ok']));
  return {fleet, phone};
};

const requestConfig = (token: string) =>
  server.send(getConfig, {query: {since: 0}}, token);

test('a phone past the limit gets 429 with Retry-After', async () => {
  const {phone} = await createThrottledPhone();
  const response = await requestConfig(phone.deviceToken);
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('the limit resets in the next minute', async () => {
  const {phone} = await createThrottledPhone();
  server.clock.advance(60_000);
  expect(await outcomeOf(phone.send({}))).toBe('ok');
});

test("a phone's staff token shares the counter of its device token", async () => {
  const {phone} = await createThrottledPhone();
  expect((await requestConfig(phone.token)).status).toBe(429);
});

test('a throttled phone does not affect another phone at the same address', async () => {
  const {fleet} = await createThrottledPhone();
  const otherPhone = await fleet.addPhone();
  expect(await outcomeOf(otherPhone.send({}))).toBe('ok');
});

test('an administrator past the limit gets 429', async () => {
  const fleet = await createFleet(server);
  const readFlags = () => fleet.asAdmin(listFlags, {query: {}});
  await repeatToLimit(readFlags);
  expect(await outcomeOf(readFlags())).toBe('429 throttled');
});

describe('the app, when sync gets 429', () => {
  /** Replays the server's own 429 until `endThrottling` is called. */
  const createThrottledBus = async () => {
    const {phone} = await createThrottledPhone();
    const response = await requestConfig(phone.deviceToken);
    const body = await response.text();
    const bus = await linkedBus(server);
    const trip = await bus.startTrip();
    const {carry} = bus.wire;
    bus.wire.carry = () => new Response(body, response);
    bus.wire.calls.length = 0;
    await bus.sell(3);
    await bus.wire.wait(60_000);
    return {bus, trip, endThrottling: () => (bus.wire.carry = carry)};
  };

  test('waits longer before each retry', async () => {
    const {bus} = await createThrottledBus();
    const [first, second, third, fourth] = bus.wire.calls.map(({atMs}) => atMs);
    expect(second - first).toBeGreaterThanOrEqual(3000);
    expect(third - second).toBeGreaterThan(second - first);
    expect(fourth - third).toBeGreaterThan(third - second);
  });

  test('delivers every ticket once the limit resets', async () => {
    const {bus, trip, endThrottling} = await createThrottledBus();
    endThrottling();
    await bus.wire.wait(120_000);
    await bus.expectEqualOnServer(trip.id);
  });
});
