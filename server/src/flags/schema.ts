import {FLAG_KINDS} from '@farestub/core/api/flags';
import type {Flag} from '@farestub/core/api/flags';
import {isNull, sql} from 'drizzle-orm';
import {index, json, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';
import {operators} from '../operators/schema';

export const flags = pgTable(
  'flags',
  {
    id: uuid().primaryKey().defaultRandom(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    kind: text({enum: FLAG_KINDS}).notNull(),
    /** Names what went wrong, so that it is flagged once. */
    cause: text().notNull(),
    message: text().notNull(),
    details: json().$type<Flag['details']>().notNull().default({}),
    money: json().$type<Flag['money']>(),
    deviceId: text(),
    tripId: uuid(),
    raisedAt: instant()
      .notNull()
      .default(sql`now()`),
    settled: json().$type<Flag['settled']>(),
  },
  table => [
    unique('flags_cause').on(table.operatorId, table.kind, table.cause),
    index('flags_open')
      .on(table.operatorId, table.raisedAt)
      .where(isNull(table.settled)),
  ],
);
