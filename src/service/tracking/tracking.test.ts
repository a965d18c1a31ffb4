import {readyPhone} from '../../../test/support/phone';
import {draftOf, lineOfStops, testRoute} from '../../../test/support/routes';
import {keys} from '../ledger/layout';
import {STALE_AFTER_MS} from './fixFeed';
import {MAX_HOLD_MS} from './heldAdvance';

const stops = lineOfStops(4);

const stayAt = async (phone, place, seconds) => {
  for (let second = 0; second < seconds; second++) {
    phone.gps.sendFix(place);
    await phone.clock.advance(1000);
  }
};
const tripOf = app => app.ledger.view().open.trip;

test('two fixes in a stage move the trip and its lock, and tickets carry the position', async () => {
  const {phone, app} = await readyPhone();
  await stayAt(phone, stops[1], 2);
  expect(tripOf(app)).toMatchObject({
    currentStageOrder: 2,
    lockedBelowOrder: 2,
  });
  expect(await app.selling.sellForCash(draftOf(2, 3))).toMatchObject([
    {lat: 14.51, lng: 121},
  ]);
});

test('an advance waits for a half-entered sale, but for 10 s at most', async () => {
  const {phone, app} = await readyPhone();
  app.tracking.holdStage(true);
  await stayAt(phone, stops[1], 5);
  expect(tripOf(app).currentStageOrder).toBe(1);
  app.tracking.holdStage(false);
  await phone.clock.advance(0);
  expect(tripOf(app).currentStageOrder).toBe(2);

  app.tracking.holdStage(true);
  await stayAt(phone, stops[2], 2 + MAX_HOLD_MS / 1000);
  expect(tripOf(app).currentStageOrder).toBe(3);
});

test.each([
  ['off', 'silent'],
  ['denied', 'denied'],
])('a trip begun with GPS %s recovers by itself', async (mode, status) => {
  const {phone, app} = await readyPhone({trip: null});
  phone.gps.setMode(mode);
  await app.trips.start({
    routeId: 'route-1',
    direction: 'forward',
    vehicleNo: '',
    notes: '',
  });
  await stayAt(phone, stops[1], 3);
  expect(app.store.getState().gps.status).toBe(status);
  expect(phone.inBackground).toBe(mode !== 'denied');

  phone.gps.setMode('on');
  await stayAt(phone, stops[1], 12);
  expect(app.store.getState().gps.status).toBe('on');
  expect(tripOf(app).currentStageOrder).toBe(2);
  expect(phone.inBackground).toBe(true);
});

test('a stale fix is not shown as GPS, nor put on a ticket', async () => {
  const {phone, app} = await readyPhone();
  await stayAt(phone, stops[0], 1);
  await phone.clock.advance(STALE_AFTER_MS + 2000);
  expect(app.store.getState().gps.status).toBe('silent');
  expect(await app.selling.sellForCash(draftOf(1, 2))).toMatchObject([
    {lat: null},
  ]);
});

test('pings come every 30 s until the trip ends, and other fixes change no state', async () => {
  const {phone, app} = await readyPhone();
  const pingCount = keys.pingCount(tripOf(app).id);
  await stayAt(phone, stops[0], 61);
  const state = app.store.getState();
  await stayAt(phone, stops[0], 20);
  expect(app.store.getState()).toBe(state);

  await app.trips.end();
  await stayAt(phone, stops[0], 60);
  expect(await app.ledger.read(pingCount)).toBe(3);
  expect(phone.inBackground).toBe(false);
});

test('a fix that changes nothing notifies no store subscriber', async () => {
  const {phone, app} = await readyPhone();
  await stayAt(phone, stops[0], 1);
  const subscriber = jest.fn();
  app.store.subscribe(subscriber);

  await stayAt(phone, stops[0], 10);
  await stayAt(phone, {lat: 14.505, lng: 121}, 10);

  expect(subscriber).not.toHaveBeenCalled();
});

test('an offered stage is withdrawn once the conductor confirms it', async () => {
  const doublingBack = [stops[0], stops[2], stops[3], stops[1]];
  const {phone, app} = await readyPhone({
    routes: [testRoute({stages: doublingBack})],
  });
  await stayAt(phone, stops[1], 2);
  expect([
    tripOf(app).currentStageOrder,
    app.store.getState().gps.offeredOrder,
  ]).toEqual([1, 4]);
  await app.trips.advanceTo(4);
  expect(app.store.getState().gps.offeredOrder).toBeNull();
});
