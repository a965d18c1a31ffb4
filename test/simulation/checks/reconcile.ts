import type {Device} from '../device';
import {assertMatch} from './invariants';
import {
  verifyConfiguration,
  verifyDayOnPhone,
  verifyTripOnPhone,
} from './phone';
import {
  verifyAndSettleFlags,
  verifyDayOnServer,
  verifyTicketRows,
  verifyTripOnServer,
} from './server';
import {accumulateTotals} from './tally';

/** Longer than the app's longest request timeout. */
const REQUEST_EXPIRY_MS = 200_000;
const PRUNABLE_KEY = /^(tickets|sent|claim|pings):/;

const drainQueues = async (device: Device) => {
  const {hardware, network, clock, driver} = device;
  hardware.clearFaults();
  network.faultRate = 0;
  clock.setOffset(0);
  hardware.phone.setOnline(false);
  await device.advanceTime(REQUEST_EXPIRY_MS);
  if (clock.hasJumped) {
    await device.requireSuccess(app => app.editing.acceptClock());
  }
  await device.requireSuccess(app => app.printing.printAll());
  hardware.phone.setOnline(true);
  await device.requireSuccess(app => app.sync.now());
  assertMatch(
    'server matches tally',
    'sync queue',
    {
      refused: await driver.app.sync.refused(),
      pendingCount: driver.app.ledger.view().awaitingSync,
    },
    {refused: [], pendingCount: 0},
  );
};

/** Deletes verified tickets from the tally and the in-memory disk, to bound a long run's memory. */
const pruneVerifiedRecords = ({tally, hardware: {disk}}: Device) => {
  tally.trips = [];
  tally.entriesBySerial.clear();
  tally.unissuedPayments.clear();
  for (const key of disk.values.keys()) {
    if (PRUNABLE_KEY.test(key)) {
      disk.values.delete(key);
    }
  }
};

/** Clears all faults, drains the print and sync queues, then compares phone, paper and server with the tally. */
export const reconcileDevice = async (device: Device) => {
  const {trips, totalsByDay} = device.tally;
  await drainQueues(device);
  const tickets = trips.flatMap(trip => verifyTripOnPhone(device, trip));
  await verifyTicketRows(device, tickets);
  for (const trip of trips) {
    await verifyTripOnServer(device, trip);
    totalsByDay.set(
      trip.day,
      accumulateTotals(trip, totalsByDay.get(trip.day)),
    );
  }
  for (const day of new Set(trips.map(trip => trip.day))) {
    await verifyDayOnPhone(device, day);
    await verifyDayOnServer(device, day);
  }
  await verifyConfiguration(device);
  await verifyAndSettleFlags(device);
  pruneVerifiedRecords(device);
  device.clock.clearHistory();
};
