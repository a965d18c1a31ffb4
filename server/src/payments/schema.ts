import {RECEIPT_OUTCOMES} from '@farestub/core/api/payments';
import type {Merchant} from '@farestub/core/paymentQr';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';
import {operators} from '../operators/schema';
import {currency} from '../sync/columns';

const operatorId = uuid()
  .notNull()
  .references(() => operators.id);

export const merchants = pgTable(
  'merchants',
  {
    operatorId,
    /** `null` once removed. The secret stays, for money that is on its way. */
    qrText: text(),
    callbackSecret: text().notNull(),
  },
  table => [primaryKey({columns: [table.operatorId]})],
);

/** What phones have asked passengers to pay. A row never changes. */
export const payments = pgTable(
  'payments',
  {
    operatorId,
    ref: text().notNull(),
    deviceKey: integer().notNull(),
    deviceId: text().notNull(),
    tripId: uuid().notNull(),
    amount: bigint({mode: 'number'}).notNull(),
    currency: currency().notNull(),
    qrText: text().notNull(),
    merchant: json().$type<Merchant>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.operatorId, table.ref]})],
);
export type PaymentRow = typeof payments.$inferSelect;

/** Money that the bank has reported, whether or not anyone asked for it. */
export const receipts = pgTable(
  'receipts',
  {
    /** Rises in the order of arrival. */
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    operatorId,
    transactionId: text().notNull(),
    ref: text().notNull(),
    amount: bigint({mode: 'number'}).notNull(),
    currency: currency().notNull(),
    receivedAt: instant().notNull(),
    /** Its phone has had time enough to send the ticket. */
    overdue: boolean().notNull().default(false),
    outcome: text({enum: RECEIPT_OUTCOMES}).notNull(),
  },
  table => [
    unique('receipts_once').on(table.operatorId, table.transactionId),
    index('receipts_by_ref').on(table.operatorId, table.ref),
    index('receipts_in_order').on(table.operatorId, table.id),
    index('receipts_unticketed')
      .on(table.operatorId, table.outcome)
      .where(sql`${table.outcome} <> 'ticketed'`),
  ],
);
export type ReceiptRow = typeof receipts.$inferSelect;

/** Finds tickets by wallet reference or booking code, at no cost to cash tickets. */
export const ticketReferences = pgTable(
  'ticket_references',
  {
    operatorId: uuid().notNull(),
    ref: text().notNull(),
    deviceKey: integer().notNull(),
    serial: integer().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.operatorId, table.ref, table.deviceKey, table.serial],
    }),
  ],
);
