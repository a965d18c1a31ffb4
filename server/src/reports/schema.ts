import type {Direction} from '@farestub/core/model';
import {sql} from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';
import {currency} from '../sync/columns';
import {bySum} from './sums';

/**
 * Each trip with its totals, written with every batch that changes them.
 * Reports add these rows up and read no tickets. PostgreSQL decodes a row up to
 * the last column that a query uses, so the columns that reports group by
 * precede the sums.
 */
export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    operatorId: uuid().notNull(),
    deviceKey: integer().notNull(),
    day: date().notNull(),
    startedAt: instant().notNull(),
    currency: currency().notNull(),
    routeId: text().notNull(),
    vehicleNo: text().notNull(),
    staffId: text().notNull(),
    routeCode: text().notNull(),
    routeName: text().notNull(),
    staffName: text().notNull(),
    ...bySum(() => bigint({mode: 'number'}).notNull()),
    rev: integer().notNull(),
    configVersion: integer().notNull(),
    onBoard: integer().notNull(),
    currentStageOrder: smallint().notNull(),
    lockedBelowOrder: smallint().notNull(),
    status: text({enum: ['open', 'closed']}).notNull(),
    direction: text().$type<Direction>().notNull(),
    searchText: text().notNull(),
    notes: text().notNull(),
    firstSerial: integer(),
    lastSerial: integer(),
    endedAt: instant(),
  },
  // No index holds a column that a sale changes, so a sale updates none.
  table => [
    index('trips_by_day').on(
      table.operatorId,
      table.day,
      table.startedAt,
      table.id,
    ),
    index('trips_open')
      .on(table.operatorId, table.routeCode, table.vehicleNo, table.id)
      .where(sql`${table.status} = 'open'`),
  ],
);
