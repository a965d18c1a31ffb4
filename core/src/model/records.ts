import {z} from 'zod';
import {
  amountField,
  codeField,
  countField,
  currencySchema,
  dayField,
  directionSchema,
  idField,
  instantField,
  latField,
  lngField,
  nameField,
  noteField,
  orderField,
  quantityField,
  serialField,
  text,
} from './fields';
import {LIMITS} from './limits';
import {stopsField} from './route';

const uuidField = z.guid().lowercase();

/** One phone writes a record, and raises `rev` from 1 at each change. */
const revised = z.object({id: uuidField, rev: serialField});

export const tripSchema = revised.extend({
  routeId: idField,
  routeCode: codeField,
  routeName: nameField,
  direction: directionSchema,
  vehicleNo: text(LIMITS.codeLength),
  staffId: idField,
  staffName: nameField,
  notes: noteField,
  currency: currencySchema,
  /** The configuration that priced the trip. 0 on a standalone phone. */
  configVersion: countField,
  /** The phone's local day at the start. The whole trip counts on it. */
  day: dayField,
  startedAt: instantField,
  endedAt: instantField.nullable(),
  currentStageOrder: orderField,
  /** Nobody boards before this stage, in the direction of travel. */
  lockedBelowOrder: orderField,
  status: z.enum(['open', 'closed', 'synced']),
});
export type Trip = z.infer<typeof tripSchema>;

/** The stages a trip started with, in the route's order. `id` is the trip's. */
export const itinerarySchema = revised.extend({stages: stopsField});
export type Itinerary = z.infer<typeof itinerarySchema>;

export const TICKET_TYPES = [
  'adult',
  'child',
  'concession',
  'luggage',
  'prebooked',
] as const;
export type TicketType = (typeof TICKET_TYPES)[number];

export const PAYMENTS = ['cash', 'ewallet', 'pass', 'prebooked'] as const;
export type Payment = (typeof PAYMENTS)[number];

export const ticketId = (deviceId: string, serial: number): string =>
  `${deviceId}-${serial}`;

/**
 * One line of a sale. A rider on a pass is type `concession`, payment `pass`.
 * A revision may change only the fields from `printed` down.
 */
export const ticketSchema = z.object({
  id: idField,
  rev: serialField,
  tripId: uuidField,
  serial: serialField,
  /** The first serial of the slip that the ticket is on. */
  saleId: serialField,
  fromOrder: orderField,
  toOrder: orderField,
  type: z.enum(TICKET_TYPES),
  qty: quantityField,
  /** For the whole line: the unit fare times `qty`. */
  amount: amountField,
  payment: z.enum(PAYMENTS),
  /** The wallet's reference, the pass's number or the booking's code. */
  paymentRef: codeField.nullable(),
  /** A booking accepted on its signature alone. */
  needsReconciliation: z.boolean(),
  issuedAt: instantField,
  lat: latField.nullable(),
  lng: lngField.nullable(),
  printed: z.boolean(),
  /** Slips marked DUPLICATE that were sent to the printer. */
  duplicates: countField,
  /** The conductor's reason for marking a mistake. It changes no total. */
  mistake: noteField.nullable(),
  voided: z.boolean(),
  voidReason: noteField.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const expenseSchema = revised.extend({
  tripId: uuidField,
  typeId: idField,
  typeName: nameField,
  amount: amountField.min(1),
  note: noteField,
  createdAt: instantField,
  deleted: z.boolean(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const locationPingSchema = revised.extend({
  tripId: uuidField,
  lat: latField,
  lng: lngField,
  at: instantField,
});
export type LocationPing = z.infer<typeof locationPingSchema>;

export const inspectionSchema = revised.extend({
  tripId: uuidField,
  inspector: nameField,
  stageOrder: orderField,
  /** Passengers on board by the tickets. */
  onBoard: countField,
  headCount: z.int().min(0).max(999),
  at: instantField,
});
export type Inspection = z.infer<typeof inspectionSchema>;

/** A conductor's count for a day. Counting again is a new revision. */
export const cashUpSchema = revised.extend({
  day: dayField,
  staffId: idField,
  staffName: nameField,
  currency: currencySchema,
  cashSales: amountField,
  expenses: amountField,
  counted: amountField,
  firstSerial: serialField.nullable(),
  lastSerial: serialField.nullable(),
  voids: countField,
  duplicates: countField,
  unprinted: countField,
  at: instantField,
});
export type CashUp = z.infer<typeof cashUpSchema>;

export const AUDIT_KINDS = [
  'void', // serial, amount, currency, decimals, reason
  'stageBack', // from, to: stage names
  'lockReset', // stage
  'fareEdit', // subject (route, rules, currency), action (saved, deleted), name
  'configEdit', // subject (pass, groups, expenseTypes, template, radius), action, name
  'clockJump', // from, to: instants
  'clockAccepted', // from, to: instants
  'modeChange', // mode, operator
  'restore', // records
  'powerCut', // commits: how many the journal put back; lost: how many it could not
] as const;
export type AuditKind = (typeof AUDIT_KINDS)[number];

export const auditEntrySchema = revised.extend({
  kind: z.enum(AUDIT_KINDS),
  tripId: uuidField.nullable(),
  staffName: nameField.nullable(),
  details: z
    .record(
      z.string().regex(/^[a-z][A-Za-z]{0,23}$/),
      z.union([noteField, z.number()]),
    )
    .refine(details => Object.keys(details).length <= 12, 'At most 12 details'),
  at: instantField,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const walletRefField = z
  .string()
  .regex(/^[A-Z0-9]{12,25}$/, 'Not a valid payment reference');

/** The phone's side of a wallet payment. `id` is the payment's reference. */
export const walletAttemptSchema = z.object({
  id: walletRefField,
  rev: serialField,
  tripId: uuidField,
  amount: amountField,
  /** `abandoned`: no ticket will follow, so money that arrives is a refund due. */
  status: z.enum(['waiting', 'issued', 'abandoned']),
  createdAt: instantField,
});
export type WalletAttempt = z.infer<typeof walletAttemptSchema>;

/** Every kind of record that a phone keeps and syncs. */
export const recordSchemas = {
  trips: tripSchema,
  itineraries: itinerarySchema,
  tickets: ticketSchema,
  expenses: expenseSchema,
  pings: locationPingSchema,
  inspections: inspectionSchema,
  cashUps: cashUpSchema,
  audits: auditEntrySchema,
  walletAttempts: walletAttemptSchema,
};
export type RecordKind = keyof typeof recordSchemas;
export type RecordOf = {
  [Kind in RecordKind]: z.infer<(typeof recordSchemas)[Kind]>;
};
export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

/** Records by kind, as a sync batch carries them. */
export type RecordBatch = {[Kind in RecordKind]?: RecordOf[Kind][]};
