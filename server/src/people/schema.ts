import {
  boolean,
  date,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';
import {operators} from '../operators/schema';

export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey().defaultRandom(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    /** The badge or payroll number that the person signs in with. */
    staffId: text().notNull(),
    staffIdKey: text().notNull(),
    name: text().notNull(),
    role: text({enum: ['conductor', 'driver']}).notNull(),
    searchText: text().notNull(),
    passwordHash: text().notNull(),
    active: boolean().notNull().default(true),
    /** Rises with each new password. */
    credentialVersion: integer().notNull().default(1),
    /** The `configVersion` of the last dismissal or new password; else 0. */
    standingVersion: integer().notNull().default(0),
    lastSignInAt: instant(),
  },
  table => [unique('staff_sign_in').on(table.operatorId, table.staffIdKey)],
);

export const devices = pgTable(
  'devices',
  {
    /** Stands for operator and device in the record tables. */
    key: integer().primaryKey().generatedAlwaysAsIdentity(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    id: text().notNull(),
    model: text().notNull(),
    appVersion: text().notNull(),
    lastStaffId: uuid()
      .notNull()
      .references(() => staff.id),
    linkedAt: instant().notNull(),
    relinkedAt: instant(),
    revokedAt: instant(),
    // Each sync writes the columns below, so none of them is indexed.
    lastHeardAt: instant(),
    configVersion: integer().notNull().default(0),
    backlog: integer().notNull().default(0),
    ticketCount: integer().notNull().default(0),
    firstSerial: integer(),
    lastSerial: integer(),
    gapsUnchecked: boolean().notNull().default(false),
    skewedSince: date({mode: 'string'}),
  },
  table => [unique('devices_identity').on(table.operatorId, table.id)],
);
