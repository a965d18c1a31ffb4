import {assertMatch, assertOutcomeMatchesStorage} from '../checks/invariants';
import {parseCentavos} from '../checks/paper';
import {accumulateTotals, getManilaDay} from '../checks/tally';
import type {TallyTrip} from '../checks/tally';
import type {Device} from '../device';
import type {Operation} from '../environment/appDriver';
import {randomizeConditions, updateFaults} from '../environment/faults';
import {ROUTE_IDS, STOPS} from '../environment/operator';
import {createSalesWorkload} from './sales';
import {SECONDARY_OPERATIONS} from './secondaryOperations';

/** Rarer operations have higher fault probabilities, so that faults cover them too. */
const FAULT_PROBABILITY = {frequent: 0.03, occasional: 0.1, rare: 0.3};

/** Retries `operation` until `isStoredIn` accepts the stored ledger head. */
const retryUntilStored = async (
  device: Device,
  label: string,
  operation: Operation,
  isStoredIn: (head) => boolean,
) => {
  let isStored = false;
  while (!isStored) {
    updateFaults(device, FAULT_PROBABILITY.rare);
    const outcome = await device.runOperation(operation);
    isStored = isStoredIn(device.hardware.readValue('ledger'));
    assertOutcomeMatchesStorage(label, outcome, isStored);
  }
};

const startTrip = async (device: Device, direction) => {
  const {hardware, operator, tally, vehicleNo} = device;
  const routeId = device.random.pickItem(ROUTE_IDS);
  const getPhoneDay = () => getManilaDay(hardware.phone.clock.port.nowMs());
  let dayAtRequest;
  await retryUntilStored(
    device,
    'trip start',
    app => {
      dayAtRequest = getPhoneDay();
      return app.trips.start({routeId, direction, vehicleNo, notes: ''});
    },
    head => head.openTripId !== null,
  );
  const {openTripId} = hardware.readValue('ledger');
  const stored = hardware.readValue(`trips:${openTripId}`);
  const trip: TallyTrip = {
    id: openTripId,
    // Midnight can pass between the request and the commit.
    day: stored.day === dayAtRequest ? dayAtRequest : getPhoneDay(),
    routeId,
    fares: operator.getFares(stored.configVersion, routeId),
    entries: [],
    expenses: [],
  };
  tally.trips.push(trip);
  device.counters.operations.trips++;
  return trip;
};

const endTrip = async (device: Device, trip: TallyTrip) => {
  await retryUntilStored(
    device,
    'trip end',
    app => app.trips.end(),
    head => head.openTripId === null,
  );
  const {status} = await device.runOperation(
    async ({reports}) => reports.print(await reports.trip(trip.id)),
    {allowedErrorCodes: ['printerOffline']},
  );
  if (status === 'succeeded') {
    const {sales, expenses} = accumulateTotals(trip);
    const report = device.printedReports.at(-1);
    const printedNet = parseCentavos(/^Net\s+(\S+)$/im.exec(report)?.[1]);
    assertMatch(
      'paper matches tally',
      `trip report:\n${report}\nnet`,
      printedNet,
      sales.amount - expenses,
    );
  }
};

const advanceStage = async (device: Device, trip: TallyTrip, order: number) => {
  const {random, hardware} = device;
  const delayMs = random.nextInt(15_000, 70_000);
  updateFaults(device, FAULT_PROBABILITY.frequent);
  if (random.nextBoolean(0.6)) {
    const sendFix = () => hardware.phone.gps.sendFix(STOPS[order - 1]);
    await device.runOperation(sendFix, {delayMs});
    await device.runOperation(sendFix, {delayMs: 1000});
    return;
  }
  const outcome = await device.runOperation(app => app.trips.advanceTo(order), {
    delayMs,
  });
  const {currentStageOrder} = hardware.readValue(`trips:${trip.id}`);
  assertOutcomeMatchesStorage(
    `move to stage ${order}`,
    outcome,
    currentStageOrder === order,
  );
};

async function* runTrip(device: Device, targetSaleCount: number) {
  const {random} = device;
  const direction = random.pickItem(['forward', 'reverse']);
  const remainingOrders = STOPS.map((_, index) =>
    direction === 'forward' ? index + 1 : STOPS.length - index,
  );
  const trip = await startTrip(device, direction);
  const sales = createSalesWorkload(device, trip);
  const isBelowTarget = () => device.saleCount < targetSaleCount;

  while (remainingOrders.length > 1 && isBelowTarget()) {
    const fromOrder = remainingOrders.shift();
    randomizeConditions(device);
    // A burst is a full bus sold with the Repeat button, at about two sales a second.
    const isBurst = random.nextBoolean(0.04);
    const attemptCount = isBurst
      ? random.nextInt(40, 120)
      : random.nextInt(0, 20);
    const pickDelayMs = () => random.nextInt(300, isBurst ? 700 : 3500);

    for (let index = 0; index < attemptCount && isBelowTarget(); index++) {
      const toOrder = random.pickItem(remainingOrders);
      updateFaults(device, FAULT_PROBABILITY.frequent);
      await sales.attemptSale({fromOrder, toOrder}, pickDelayMs());
      if (random.nextBoolean(0.05)) {
        updateFaults(device, FAULT_PROBABILITY.occasional);
        await random.pickItem(SECONDARY_OPERATIONS)(device, pickDelayMs());
      }
      yield;
    }
    await advanceStage(device, trip, remainingOrders[0]);
    yield;
  }
  await endTrip(device, trip);
}

const restartSession = async (device: Device) => {
  updateFaults(device, FAULT_PROBABILITY.rare);
  await device.runOperation(app => app.session.signOut());
  if (device.hardware.readValue('ledger').staff === null) {
    await retryUntilStored(
      device,
      'sign-in',
      app => app.session.signIn(device.credentials),
      head => head.staff !== null,
    );
  }
};

/** Runs trips until `saleCount` sales are stored. Yields after each step, so that devices interleave. */
export async function* runShift(device: Device, saleCount: number) {
  const targetSaleCount = device.saleCount + saleCount;
  randomizeConditions(device);
  await device.advanceTime(0);
  if (device.random.nextBoolean(0.2)) {
    await restartSession(device);
  }
  while (device.saleCount < targetSaleCount) {
    yield* runTrip(device, targetSaleCount);
  }
}
