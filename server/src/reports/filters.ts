import type {TripFilter} from '@farestub/core/api/reports';
import {and, between, eq} from 'drizzle-orm';
import type {Column, SQL} from 'drizzle-orm';
import {trips} from './schema';

export const eqIfGiven = (
  column: Column,
  value: string | undefined,
): SQL | undefined => (value === undefined ? undefined : eq(column, value));

export const tripsIn = (
  operatorId: string,
  filter: TripFilter,
): SQL | undefined =>
  and(
    eq(trips.operatorId, operatorId),
    between(trips.day, filter.from, filter.to),
    eqIfGiven(trips.routeId, filter.routeId),
    eqIfGiven(trips.vehicleNo, filter.vehicleNo),
    eqIfGiven(trips.staffId, filter.staffId),
  );

/** The columns of `table` that make up a record of `schema`. */
export const fieldsOf = <
  Table,
  Shape extends {[Name in keyof Table]?: unknown},
>(
  table: Table,
  schema: {shape: Shape},
): Pick<Table, keyof Shape & keyof Table> =>
  Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, table[name as keyof Table]]),
  ) as Pick<Table, keyof Shape & keyof Table>;
