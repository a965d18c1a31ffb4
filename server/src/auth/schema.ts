import type {Caller} from '@farestub/core/api/endpoint';
import {bigint, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';
import {admins, apiKeys, operators} from '../operators/schema';
import {devices, staff} from '../people/schema';

/** Every bearer token, by its SHA-256. */
export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    kind: text().$type<Caller>().notNull(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    deviceKey: integer().references(() => devices.key),
    staffId: uuid().references(() => staff.id),
    adminId: uuid().references(() => admins.id, {onDelete: 'cascade'}),
    apiKeyId: uuid().references(() => apiKeys.id, {onDelete: 'cascade'}),
    /** `null` for an API key, which lasts until it is revoked. */
    expiresAt: instant(),
  },
  table => [index('tokens_by_staff').on(table.staffId)],
);

/** A phone's latest mailed PIN code. */
export const pinCodes = pgTable('pin_codes', {
  deviceKey: integer()
    .primaryKey()
    .references(() => devices.key),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The counters of rate-limiter-flexible, in the columns that it asks for. */
export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
