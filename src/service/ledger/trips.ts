import {tripSchema} from '@farestub/core/model';
import type {Fix, Trip} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {NO_FIGURES} from '@farestub/core/reports';
import {firstOrder, stageName, stagesAhead} from '@farestub/core/stages';
import {keys} from './layout';
import type {StoredTariff} from './layout';
import {
  fileUnderDay,
  recordAudit,
  requireOpenTrip,
  revise,
  saveRecord,
} from './records';
import type {Transaction} from './transaction';

export type TripPlan = Pick<
  Trip,
  'direction' | 'vehicleNo' | 'notes' | 'configVersion' | 'day'
>;

export const assertNoOpenTrip = (tx: Transaction): void => {
  if (tx.head.openTripId !== null) {
    throw new Refusal('tripOpen', 'End the open trip first');
  }
};

export const startTrip = async (
  tx: Transaction,
  plan: TripPlan,
  tariff: StoredTariff,
): Promise<Trip> => {
  assertNoOpenTrip(tx);
  const {staff, device} = tx.head;
  if (!staff) {
    throw new Refusal('signedOut', 'Sign in first');
  }
  const {route} = tariff;
  const order = firstOrder(plan.direction, route.stages.length);
  const trip = tripSchema.parse({
    ...plan,
    id: tx.newId(),
    rev: 1,
    routeId: route.id,
    routeCode: route.code,
    routeName: route.name,
    staffId: staff.id,
    staffName: staff.name,
    currency: tariff.currency,
    startedAt: tx.now,
    endedAt: null,
    currentStageOrder: order,
    lockedBelowOrder: order,
    status: 'open',
  } satisfies Trip);
  tx.updateHead({openTripId: trip.id});
  tx.put(keys.tariff(trip.id), tariff, 'bulky');
  tx.put(keys.book(trip.id), {
    deviceId: device.id,
    operatorId: device.operatorId,
    figures: NO_FIGURES,
    lastSale: [],
    expenseIds: [],
    inspectionIds: [],
  });
  await saveRecord(tx, 'trips', trip, trip.id);
  await saveRecord(
    tx,
    'itineraries',
    {id: trip.id, rev: 1, stages: route.stages},
    trip.id,
  );
  return trip;
};

const changeTrip = async (
  tx: Transaction,
  trip: Trip,
  changes: Partial<Trip>,
): Promise<Trip> => {
  const changed = revise(trip, changes);
  await saveRecord(tx, 'trips', changed, trip.id);
  return changed;
};

/**
 * Moves the trip and its lock. Only an administrator moves it back; anyone
 * else's backward move is a late one, overtaken by another, and does nothing.
 */
export const moveStage = async (
  tx: Transaction,
  order: number,
  by: 'crew' | 'administrator',
): Promise<void> => {
  const trip = await requireOpenTrip(tx);
  const {stages} = (await tx.require(keys.tariff(trip.id))).route;
  const ahead = stagesAhead(trip.direction, trip.currentStageOrder, order);
  if (!stages[order - 1] || ahead === 0 || (ahead < 0 && by === 'crew')) {
    return;
  }
  if (ahead < 0) {
    await recordAudit(tx, 'stageBack', {
      from: stageName(stages, trip.currentStageOrder),
      to: stageName(stages, order),
    });
  }
  await changeTrip(tx, trip, {
    currentStageOrder: order,
    lockedBelowOrder: order,
  });
};

/** Opens the passed stages for boarding, until the trip next moves. */
export const resetStageLock = async (tx: Transaction): Promise<void> => {
  const trip = await requireOpenTrip(tx);
  const {stages} = (await tx.require(keys.tariff(trip.id))).route;
  await recordAudit(tx, 'lockReset', {
    stage: stageName(stages, trip.currentStageOrder),
  });
  await changeTrip(tx, trip, {
    lockedBelowOrder: firstOrder(trip.direction, stages.length),
  });
};

export const endTrip = async (tx: Transaction): Promise<Trip> => {
  const trip = await changeTrip(tx, await requireOpenTrip(tx), {
    status: 'closed',
    endedAt: tx.now,
  });
  tx.updateHead({
    openTripId: null,
    staff: tx.head.staffDismissed ? null : tx.head.staff,
  });
  tx.discard(keys.tariff(trip.id));
  await fileUnderDay(tx, trip.id);
  return trip;
};

/** A ping's id is its trip's with a count at the end, so that a trip's pings can be listed. */
export const pingId = (tripId: string, index: number): string =>
  tripId.slice(0, -6) + index.toString(16).padStart(6, '0');

export const parsePingIndex = (id: string): number =>
  parseInt(id.slice(-6), 16);

export const recordPing = async (
  tx: Transaction,
  {lat, lng}: Fix,
): Promise<void> => {
  const {id: tripId} = await requireOpenTrip(tx);
  const index = (await tx.get(keys.pingCount(tripId))) ?? 0;
  tx.put(keys.pingCount(tripId), index + 1);
  await saveRecord(
    tx,
    'pings',
    {id: pingId(tripId, index), rev: 1, tripId, lat, lng, at: tx.now},
    tripId,
  );
};
