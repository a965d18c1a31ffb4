import type {
  AuditRow,
  CashUpRow,
  InspectionRow,
  TripFilter,
} from '@farestub/core/api/reports';
import {
  auditEntrySchema,
  cashUpSchema,
  expenseSchema,
  inspectionSchema,
} from '@farestub/core/model';
import type {AuditKind, Expense, Trip} from '@farestub/core/model';
import {shiftDay} from '@farestub/core/time';
import type {Period} from '@farestub/core/time';
import {and, between, eq, inArray, not, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {operators} from '../operators/schema';
import {devices} from '../people/schema';
import {
  audits,
  cashUps,
  expenses,
  inspections,
  itineraries,
} from '../sync/schema';
import {eqIfGiven, fieldsOf, tripsIn} from './filters';
import {trips} from './schema';
import type {Listing} from './slices';

export const cashUpListing = (
  db: Queryable,
  operatorId: string,
  {from, to, staffId}: Period & {staffId?: string},
): Listing<CashUpRow> => {
  const matches = and(
    eq(cashUps.operatorId, operatorId),
    between(cashUps.day, from, to),
    eqIfGiven(cashUps.staffId, staffId),
  );
  return {
    table: cashUps,
    order: [cashUps.day, cashUps.at],
    count: () => db.$count(cashUps, matches),
    read: ({after, orderBy, limit, offset}) =>
      db
        .select({...fieldsOf(cashUps, cashUpSchema), deviceId: devices.id})
        .from(cashUps)
        .innerJoin(devices, eq(devices.key, cashUps.deviceKey))
        .where(and(matches, after))
        .orderBy(...orderBy)
        .limit(limit)
        .offset(offset),
  };
};

export const inspectionListing = (
  db: Queryable,
  operatorId: string,
  filter: TripFilter,
): Listing<InspectionRow> => {
  const matches = tripsIn(operatorId, filter);
  const {routeCode, routeName, vehicleNo, staffName} = trips;
  const {stageOrder} = inspections;
  // A subquery, unlike a join, reads itineraries only for the rows returned.
  const storedStageName = db
    .select({
      name: sql`${itineraries.stages} -> (${stageOrder} - 1) ->> 'name'`,
    })
    .from(itineraries)
    .where(eq(itineraries.id, inspections.tripId));
  const stageName = sql<string>`coalesce(${storedStageName}, '#' || ${stageOrder})`;
  return {
    table: inspections,
    order: [inspections.at],
    count: () =>
      db.$count(
        inspections,
        inArray(
          inspections.tripId,
          db.select({id: trips.id}).from(trips).where(matches),
        ),
      ),
    read: ({after, orderBy, limit, offset}) =>
      db
        .select({
          ...fieldsOf(inspections, inspectionSchema),
          routeCode,
          routeName,
          vehicleNo,
          staffName,
          stageName,
        })
        .from(inspections)
        .innerJoin(trips, eq(trips.id, inspections.tripId))
        .where(and(matches, after))
        .orderBy(...orderBy)
        .limit(limit)
        .offset(offset),
  };
};

/** An entry need not belong to a trip, so it counts on the operator's day. */
export const auditListing = (
  db: Queryable,
  operatorId: string,
  {from, to, kind}: Period & {kind?: AuditKind},
): Listing<AuditRow> => {
  const zone = db
    .select({name: operators.timeZone})
    .from(operators)
    .where(eq(operators.id, operatorId));
  const startOf = (day: string): SQL =>
    sql`${day}::timestamp at time zone (${zone})`;
  const matches = and(
    eq(audits.operatorId, operatorId),
    sql`${audits.at} >= ${startOf(from)} and ${audits.at} < ${startOf(shiftDay(to, 1))}`,
    eqIfGiven(audits.kind, kind),
  );
  return {
    table: audits,
    order: [audits.at],
    count: () => db.$count(audits, matches),
    read: ({after, orderBy, limit, offset}) =>
      db
        .select({...fieldsOf(audits, auditEntrySchema), deviceId: devices.id})
        .from(audits)
        .innerJoin(devices, eq(devices.key, audits.deviceKey))
        .where(and(matches, after))
        .orderBy(...orderBy)
        .limit(limit)
        .offset(offset),
  };
};

/** Without those that were deleted. */
export const expensesOf = (
  db: Queryable,
  tripIds: Trip['id'][],
): Promise<Expense[]> =>
  db
    .select(fieldsOf(expenses, expenseSchema))
    .from(expenses)
    .where(and(inArray(expenses.tripId, tripIds), not(expenses.deleted)))
    .orderBy(expenses.createdAt, expenses.id);
