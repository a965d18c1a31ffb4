import {PING_EVERY_MS} from '../../src/service/tracking/tracking';
import {expect, test} from './support';
import type {Phone} from './support';
import {currentStage} from './support/selling';

const BETWEEN_STAGES = {lat: 14.505, lng: 121};
const AT_MARKET = {lat: 14.51, lng: 121};

/** React reports each commit to the DevTools hook, in production builds too. */
const installCommitCounter = () => {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.commitCount++,
  };
};

const getCommitCount = (phone: Phone) =>
  phone.run(async ({services}) => {
    // An empty transaction resolves after every earlier one has reached the store.
    await services.ledger.transact(() => undefined);
    await new Promise(requestAnimationFrame);
    return window.commitCount;
  });

test.beforeEach(async ({phone}) => {
  await phone.page.clock.install();
  await phone.page.addInitScript(installCommitCounter);
  await phone.setUp();
  // Home mounts under Ticketing after the launch. That render must not be counted.
  await expect(phone.screen.getByText('Recent trips')).toBeAttached();
  await phone.sendFix(BETWEEN_STAGES);
  await expect(phone.text('GPS off')).toBeHidden();
});

test('GPS fixes between stages render nothing, even when one is saved as a ping', async ({
  phone,
}) => {
  const fixIntervalMs = 1000;
  await phone.page.clock.runFor(fixIntervalMs);
  const initialCommitCount = await getCommitCount(phone);

  for (let index = 1; index <= PING_EVERY_MS / fixIntervalMs; index++) {
    await phone.page.clock.fastForward(fixIntervalMs);
    await phone.sendFix({...BETWEEN_STAGES, lng: 121 + index / 100_000});
  }

  expect(await getCommitCount(phone)).toBe(initialCommitCount);
  const pingCount = await phone.run(({services: {ledger}}) =>
    ledger.read(`pingCount:${ledger.head().openTripId}`),
  );
  expect(pingCount).toBeGreaterThan(1);
});

test('GPS fixes that advance the stage do render', async ({phone}) => {
  const initialCommitCount = await getCommitCount(phone);

  await phone.sendFix(AT_MARKET);
  await phone.sendFix(AT_MARKET);

  await expect(currentStage(phone)).toContainText('Market');
  expect(await getCommitCount(phone)).toBeGreaterThan(initialCommitCount);
});
