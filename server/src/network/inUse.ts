import type {ExpenseType} from '@farestub/core/model';
import {codeKey} from '@farestub/core/text';
import {toInstant} from '@farestub/core/time';
import {and, between, eq, exists, gt, isNull, not} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {HttpError} from '../http/errors';
import type {ConfigEdit} from '../operators/configVersion';
import {devices} from '../people/schema';
import {trips} from '../reports/schema';
import {expenses, tickets} from '../sync/schema';

const SILENCE_LIMIT_MS = 24 * 3_600_000;

const tripColumns = {routeCode: trips.routeCode, staffName: trips.staffName};

/** A lost phone never ends its trip, so a silent or revoked one doesn't count. */
const isRunning = (
  {tx, operatorId}: ConfigEdit,
  nowMs: number,
): SQL | undefined =>
  and(
    eq(trips.operatorId, operatorId),
    eq(trips.status, 'open'),
    exists(
      tx
        .select({key: devices.key})
        .from(devices)
        .where(
          and(
            eq(devices.key, trips.deviceKey),
            isNull(devices.revokedAt),
            gt(devices.lastHeardAt, toInstant(nowMs - SILENCE_LIMIT_MS)),
          ),
        ),
    ),
  );

const refuseFor = (
  trip: {routeCode: string; staffName: string} | undefined,
  code: string,
  what: string,
): void => {
  if (trip) {
    throw new HttpError(
      409,
      code,
      `${what} is in use on ${trip.staffName}'s open trip on ${trip.routeCode}. Delete it when the trip ends, or revoke the phone if it is lost`,
    );
  }
};

export const assertRouteUnused = async (
  edit: ConfigEdit,
  routeId: string,
  nowMs: number,
): Promise<void> => {
  const [trip] = await edit.tx
    .select(tripColumns)
    .from(trips)
    .where(and(isRunning(edit, nowMs), eq(trips.routeId, routeId)))
    .limit(1);
  refuseFor(trip, 'routeInUse', 'This route');
};

export const assertExpenseTypeUnused = async (
  edit: ConfigEdit,
  type: ExpenseType,
  nowMs: number,
): Promise<void> => {
  const [trip] = await edit.tx
    .select(tripColumns)
    .from(trips)
    .innerJoin(expenses, eq(expenses.tripId, trips.id))
    .where(
      and(
        isRunning(edit, nowMs),
        eq(expenses.typeId, type.id),
        not(expenses.deleted),
      ),
    )
    .limit(1);
  refuseFor(trip, 'expenseTypeInUse', type.name);
};

export const assertPassUnused = async (
  edit: ConfigEdit,
  number: string,
  nowMs: number,
): Promise<void> => {
  const rides = await edit.tx
    .select({...tripColumns, number: tickets.paymentRef})
    .from(trips)
    .innerJoin(
      tickets,
      and(
        eq(tickets.deviceKey, trips.deviceKey),
        between(tickets.serial, trips.firstSerial, trips.lastSerial),
        eq(tickets.tripId, trips.id),
      ),
    )
    .where(
      and(
        isRunning(edit, nowMs),
        eq(tickets.payment, 'pass'),
        not(tickets.voided),
      ),
    );
  const key = codeKey(number);
  const trip = rides.find(ride => codeKey(ride.number ?? '') === key);
  refuseFor(trip, 'passInUse', 'This pass');
};
