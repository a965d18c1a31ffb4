import {BOOKING_STATUSES} from '@farestub/core/api/bookings';
import type {BookingKey} from '@farestub/core/api/bookings';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';
import {operators} from '../operators/schema';

const operatorId = uuid()
  .notNull()
  .references(() => operators.id);

export const bookingKeys = pgTable(
  'booking_keys',
  {
    operatorId,
    /** Counts up from 1. Phones and QRs name the key by it. */
    number: integer().notNull(),
    status: text().$type<BookingKey['status']>().notNull(),
    /** Base64 SPKI DER. */
    publicKey: text().notNull(),
    /** PKCS #8 PEM. Erased when the key retires. */
    privateKey: text(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.operatorId, table.number]})],
);

export const bookings = pgTable(
  'bookings',
  {
    operatorId,
    code: text().notNull(),
    routeId: text().notNull(),
    fromOrder: integer().notNull(),
    toOrder: integer().notNull(),
    travelDate: date().notNull(),
    keyId: text().notNull(),
    signature: text().notNull(),
    status: text({enum: BOOKING_STATUSES}).notNull(),
    /** The device that last redeemed it, and that device's next serial then. */
    redeemedBy: integer(),
    redeemedAtSerial: integer(),
    routeCode: text().notNull(),
    routeName: text().notNull(),
    fromName: text().notNull(),
    toName: text().notNull(),
    passengerName: text().notNull(),
    searchText: text().notNull(),
    requestId: text(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.operatorId, table.code]}),
    unique('bookings_request').on(table.operatorId, table.requestId),
    index('bookings_by_time').on(table.operatorId, table.createdAt),
    index('bookings_by_day').on(table.operatorId, table.travelDate),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;
