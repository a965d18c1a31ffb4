import {testRoute} from '../../../test/support/routes';
import {testPass} from '../../../test/support/serverNetwork';
import {TIME_SLICE_MS, downloadConfigChanges} from './download';

const routes = [testRoute({id: 'a'}), testRoute({id: 'b'})];
const passes = [testPass()];
const validChanges = {
  since: 0,
  configVersion: 1,
  routes,
  removedRouteIds: [],
  passes,
  removedPassIds: [],
  staff: [],
};

const createApi = responseBody => ({
  call: async endpoint => endpoint.response.parse(responseBody),
});

/** Each reading of the clock advances it by `stepMs`. */
const createSteppingClock = stepMs => {
  let nowMs = 0;
  return {
    monotonicMs: () => (nowMs += stepMs),
    after: jest.fn((_delayMs, callback) => setImmediate(callback)),
  };
};

test('valid changes are returned complete and in order', async () => {
  const clock = createSteppingClock(TIME_SLICE_MS);
  expect(
    await downloadConfigChanges(createApi(validChanges), clock, 0),
  ).toEqual(validChanges);
});

test('validation yields to the event loop whenever a time slice has elapsed', async () => {
  const clock = createSteppingClock(TIME_SLICE_MS);
  await downloadConfigChanges(createApi(validChanges), clock, 0);
  expect(clock.after).toHaveBeenCalledTimes(routes.length + passes.length);
});

test('validation that fits in one time slice sets no timer', async () => {
  const clock = createSteppingClock(0);
  await downloadConfigChanges(createApi(validChanges), clock, 0);
  expect(clock.after).not.toHaveBeenCalled();
});

test.each([
  ['route', {routes: [...routes, testRoute({fares: 'malformed'})]}],
  ['pass', {passes: [...passes, testPass({validTo: 'malformed'})]}],
])('one invalid %s rejects the whole download', async (_kind, invalidList) => {
  const api = createApi({...validChanges, ...invalidList});
  await expect(
    downloadConfigChanges(api, createSteppingClock(0), 0),
  ).rejects.toMatchObject({code: 'apiBadAnswer'});
});
