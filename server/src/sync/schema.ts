import {AUDIT_KINDS, PAYMENTS, TICKET_TYPES} from '@farestub/core/model';
import type {AuditEntry, Stop, WalletAttempt} from '@farestub/core/model';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';
import type {StoredBook} from './book';
import {currency} from './columns';

// These tables have no foreign keys. Records arrive in any order, their owner
// comes from the token, and a trigger for each row would cost more than the row.
const owned = {
  id: uuid().primaryKey(),
  operatorId: uuid().notNull(),
  deviceKey: integer().notNull(),
  rev: integer().notNull(),
};

export const tripBooks = pgTable('trip_books', {
  id: uuid().primaryKey(),
  deviceKey: integer().notNull(),
  book: json().$type<StoredBook>().notNull(),
});

/**
 * The key is the only index: a trip's tickets are one run of its device's
 * serials. Columns go from wide to narrow, so that a row has no padding.
 */
export const tickets = pgTable(
  'tickets',
  {
    deviceKey: integer().notNull(),
    serial: integer().notNull(),
    tripId: uuid().notNull(),
    amount: bigint({mode: 'number'}).notNull(),
    issuedAt: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    rev: integer().notNull(),
    saleId: integer().notNull(),
    duplicates: integer().notNull(),
    fromOrder: smallint().notNull(),
    toOrder: smallint().notNull(),
    qty: smallint().notNull(),
    needsReconciliation: boolean().notNull(),
    printed: boolean().notNull(),
    voided: boolean().notNull(),
    type: text({enum: TICKET_TYPES}).notNull(),
    payment: text({enum: PAYMENTS}).notNull(),
    paymentRef: text(),
    mistake: text(),
    voidReason: text(),
  },
  table => [primaryKey({columns: [table.deviceKey, table.serial]})],
);

export const itineraries = pgTable('itineraries', {
  ...owned,
  stages: json().$type<Stop[]>().notNull(),
});

export const expenses = pgTable(
  'expenses',
  {
    ...owned,
    tripId: uuid().notNull(),
    amount: bigint({mode: 'number'}).notNull(),
    createdAt: instant().notNull(),
    deleted: boolean().notNull(),
    typeId: text().notNull(),
    typeName: text().notNull(),
    note: text().notNull(),
  },
  table => [index('expenses_by_trip').on(table.tripId)],
);

export const pings = pgTable(
  'pings',
  {
    tripId: uuid().notNull(),
    id: uuid().notNull(),
    at: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    rev: integer().notNull(),
    /** The server's UTC day. Retention uses it, since a phone's clock may be wrong. */
    receivedOn: date().notNull(),
  },
  table => [
    primaryKey({columns: [table.tripId, table.id]}),
    index('pings_by_received_on').on(table.receivedOn),
  ],
);

export const inspections = pgTable(
  'inspections',
  {
    ...owned,
    tripId: uuid().notNull(),
    at: instant().notNull(),
    onBoard: integer().notNull(),
    headCount: smallint().notNull(),
    stageOrder: smallint().notNull(),
    inspector: text().notNull(),
  },
  table => [index('inspections_by_trip').on(table.tripId)],
);

export const cashUps = pgTable(
  'cash_ups',
  {
    ...owned,
    at: instant().notNull(),
    cashSales: bigint({mode: 'number'}).notNull(),
    expenses: bigint({mode: 'number'}).notNull(),
    counted: bigint({mode: 'number'}).notNull(),
    day: date().notNull(),
    firstSerial: integer(),
    lastSerial: integer(),
    voids: integer().notNull(),
    duplicates: integer().notNull(),
    unprinted: integer().notNull(),
    currency: currency().notNull(),
    staffId: text().notNull(),
    staffName: text().notNull(),
  },
  table => [
    index('cash_ups_by_day').on(
      table.operatorId,
      table.day,
      table.at,
      table.id,
    ),
  ],
);

export const audits = pgTable(
  'audits',
  {
    ...owned,
    at: instant().notNull(),
    tripId: uuid(),
    kind: text({enum: AUDIT_KINDS}).notNull(),
    staffName: text(),
    details: json().$type<AuditEntry['details']>().notNull(),
  },
  table => [index('audits_by_time').on(table.operatorId, table.at, table.id)],
);

export const walletAttempts = pgTable('wallet_attempts', {
  ...owned,
  id: text().primaryKey(),
  tripId: uuid().notNull(),
  amount: bigint({mode: 'number'}).notNull(),
  createdAt: instant().notNull(),
  status: text().$type<WalletAttempt['status']>().notNull(),
});
