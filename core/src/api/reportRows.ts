import {z} from 'zod';
import {
  PAYMENTS,
  TICKET_TYPES,
  auditEntrySchema,
  cashUpSchema,
  currencySchema,
  expenseSchema,
  inspectionSchema,
  instantField,
  locationPingSchema,
  tripSchema,
} from '../model';

const tallySchema = z.object({tickets: z.int(), qty: z.int(), amount: z.int()});

/** Sums in one currency. A voided ticket counts only in `voids` and `duplicates`. */
export const salesTotalsSchema = z.object({
  sales: tallySchema,
  passengers: z.int(),
  byPayment: z.record(z.enum(PAYMENTS), tallySchema),
  byType: z.record(z.enum(TICKET_TYPES), tallySchema),
  expenses: z.int(),
  net: z.int(),
  voids: z.object({tickets: z.int(), amount: z.int()}),
  duplicates: z.int(),
  unprinted: z.int(),
  mistakes: z.int(),
});
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

export const salesRowSchema = z.object({
  /** The period's first day, or the `routeId`, `vehicleNo` or `staffId` to filter by. */
  key: z.string(),
  label: z.string(),
  trips: z.int(),
  tickets: z.int(),
  passengers: z.int(),
  cash: z.int(),
  ewallet: z.int(),
  amount: z.int(),
  expenses: z.int(),
  net: z.int(),
});
export type SalesRow = z.infer<typeof salesRowSchema>;

export const currencySalesSchema = z.object({
  currency: currencySchema,
  trips: z.int(),
  totals: salesTotalsSchema,
  rows: z.array(salesRowSchema),
  /** Over all pages. */
  rowCount: z.int(),
});
export type CurrencySales = z.infer<typeof currencySalesSchema>;

export const positionSchema = locationPingSchema.pick({
  lat: true,
  lng: true,
  at: true,
});

export const tripRowSchema = tripSchema.extend({
  status: z.enum(['open', 'closed']),
  deviceId: z.string(),
  serials: z.object({first: z.int(), last: z.int()}).nullable(),
  onBoard: z.int(),
  totals: salesTotalsSchema,
});
export type TripRow = z.infer<typeof tripRowSchema>;

/** An open trip. `id` is the trip's. */
export const busSchema = tripRowSchema.extend({
  /** In the route's order. Empty until the itinerary has arrived. */
  stageNames: z.array(z.string()),
  position: positionSchema.nullable(),
  lastHeardAt: instantField,
  silent: z.boolean(),
  /** Records that the phone had still to send when last heard. */
  backlog: z.int(),
});
export type Bus = z.infer<typeof busSchema>;

export const tripDetailSchema = tripRowSchema.extend({
  /** As the bus meets them. Empty until the itinerary has arrived. */
  stages: z.array(
    tallySchema.extend({
      order: z.int(),
      name: z.string(),
      lat: z.number().nullable(),
      lng: z.number().nullable(),
      boarded: z.int(),
      alighted: z.int(),
    }),
  ),
  voidedTickets: z.array(
    z.object({serial: z.int(), amount: z.int(), reason: z.string()}),
  ),
  pings: z.array(positionSchema),
  /** Without those that were deleted. */
  expenses: z.array(expenseSchema),
  inspections: z.array(inspectionSchema),
});
export type TripDetail = z.infer<typeof tripDetailSchema>;

export const cashUpRowSchema = cashUpSchema.extend({deviceId: z.string()});
export type CashUpRow = z.infer<typeof cashUpRowSchema>;

export const inspectionRowSchema = inspectionSchema.extend({
  ...tripSchema.pick({
    routeCode: true,
    routeName: true,
    vehicleNo: true,
    staffName: true,
  }).shape,
  stageName: z.string(),
});
export type InspectionRow = z.infer<typeof inspectionRowSchema>;

export const auditRowSchema = auditEntrySchema.extend({deviceId: z.string()});
export type AuditRow = z.infer<typeof auditRowSchema>;
