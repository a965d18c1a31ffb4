import {integer, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';

export const operators = pgTable('operators', {
  id: uuid().primaryKey().defaultRandom(),
  code: text().notNull(),
  codeKey: text().notNull().unique('operators_code'),
  name: text().notNull(),
  timeZone: text().notNull(),
  /** Rises by one with each change that phones must hear of. */
  configVersion: integer().notNull().default(1),
  /** The `configVersion` at which the profile last changed. */
  profileVersion: integer().notNull().default(1),
  createdAt: instant().notNull(),
});

export const admins = pgTable('admins', {
  id: uuid().primaryKey().defaultRandom(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
});

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    email: text().notNull(),
    tokenHash: text().notNull().unique('invitations_token'),
    /** `null` when it came from the command line. */
    invitedBy: uuid().references(() => admins.id, {onDelete: 'cascade'}),
    expiresAt: instant().notNull(),
  },
  table => [unique('invitations_email').on(table.operatorId, table.email)],
);

export const passwordResets = pgTable('password_resets', {
  tokenHash: text().primaryKey(),
  adminId: uuid()
    .notNull()
    .references(() => admins.id, {onDelete: 'cascade'}),
  expiresAt: instant().notNull(),
});

export const apiKeys = pgTable('api_keys', {
  id: uuid().primaryKey().defaultRandom(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
  name: text().notNull(),
  hint: text().notNull(),
  createdAt: instant().notNull(),
});
