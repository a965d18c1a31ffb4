import {z} from 'zod';
import {
  AUDIT_KINDS,
  LIMITS,
  currencySchema,
  dayField,
  idField,
  text,
  ticketSchema,
} from '../model';
import {because} from '../refusal';
import {DAY_MS} from '../time';
import {endpoint} from './endpoint';
import {pageOf, pageQuery, searchQuery} from './paging';
import {
  auditRowSchema,
  busSchema,
  cashUpRowSchema,
  currencySalesSchema,
  inspectionRowSchema,
  tripDetailSchema,
  tripRowSchema,
} from './reportRows';

export * from './reportRows';

export const MAX_REPORT_DAYS = 400;
/** A bus that has not been heard for this long is silent. */
export const SILENT_AFTER_S = 5 * 60;
/** After this long it leaves the live fleet. Its trip stays in the list of trips. */
export const GONE_AFTER_S = 24 * 60 * 60;

/** Both days are included. A trip and all its tickets count on the trip's `day`. */
export const periodQuery = z
  .object({from: dayField, to: dayField})
  .refine(
    ({from, to}) => from <= to,
    because('periodReversed', 'The last day is before the first', ['to']),
  )
  .refine(
    ({from, to}) =>
      !(Date.parse(to) - Date.parse(from) >= MAX_REPORT_DAYS * DAY_MS),
    because('periodTooLong', `At most ${MAX_REPORT_DAYS} days`, ['to']),
  );

const tripFilter = periodQuery.safeExtend({
  routeId: idField.optional(),
  vehicleNo: text(LIMITS.codeLength).optional(),
  staffId: idField.optional(),
});
export type TripFilter = z.infer<typeof tripFilter>;

export const SALES_GROUPS = [
  'day',
  'week',
  'month',
  'route',
  'vehicle',
  'conductor',
] as const;
export type SalesGroup = (typeof SALES_GROUPS)[number];

const salesFilter = tripFilter.safeExtend({
  groupBy: z.enum(SALES_GROUPS).default('day'),
});
export type SalesFilter = z.infer<typeof salesFilter>;

const tripParams = z.object({id: z.guid()});

export const getFleet = endpoint({
  method: 'GET',
  path: '/operator/fleet',
  summary: 'The buses on a trip now, by route and vehicle',
  access: ['admin'],
  /** `search` looks in the vehicle number, the route and the conductor's name. */
  query: searchQuery.extend({
    routeId: idField.optional(),
    only: z.enum(['heard', 'silent']).optional(),
  }),
  /** The sums cover every bus that matches, not the page. */
  response: pageOf(busSchema).extend({
    onBoard: z.int(),
    silent: z.int(),
    takings: z.array(z.object({currency: currencySchema, amount: z.int()})),
  }),
});

export const getSales = endpoint({
  method: 'GET',
  path: '/operator/sales',
  summary:
    'Sales in a period, one report for each currency. Days, weeks and months come whole and in order; other groups are paged, largest first',
  access: ['admin'],
  query: salesFilter.safeExtend(pageQuery.shape),
  response: z.object({reports: z.array(currencySalesSchema)}),
});

export const listTrips = endpoint({
  method: 'GET',
  path: '/operator/trips',
  summary: 'Trips with their totals, newest first',
  access: ['admin'],
  query: tripFilter.safeExtend({
    ...pageQuery.shape,
    status: tripRowSchema.shape.status.optional(),
  }),
  response: pageOf(tripRowSchema),
});

export const getTrip = endpoint({
  method: 'GET',
  path: '/operator/trips/:id',
  summary: 'A trip with its stages, pings, expenses and inspections',
  access: ['admin'],
  params: tripParams,
  response: tripDetailSchema,
});

export const listTickets = endpoint({
  method: 'GET',
  path: '/operator/trips/:id/tickets',
  summary: "A trip's tickets, by serial",
  access: ['admin'],
  params: tripParams,
  query: pageQuery,
  response: pageOf(ticketSchema),
});

export const listCashUps = endpoint({
  method: 'GET',
  path: '/operator/cash-ups',
  summary: "Conductors' cash counts, newest first",
  access: ['admin'],
  query: periodQuery.safeExtend({
    ...pageQuery.shape,
    staffId: idField.optional(),
  }),
  response: pageOf(cashUpRowSchema),
});

export const listInspections = endpoint({
  method: 'GET',
  path: '/operator/inspections',
  summary: "Inspectors' head counts, newest first",
  access: ['admin'],
  query: tripFilter.safeExtend(pageQuery.shape),
  response: pageOf(inspectionRowSchema),
});

export const listAudits = endpoint({
  method: 'GET',
  path: '/operator/audits',
  summary: "The phones' audit trail, newest first, by the operator's days",
  access: ['admin'],
  query: periodQuery.safeExtend({
    ...pageQuery.shape,
    kind: z.enum(AUDIT_KINDS).optional(),
  }),
  response: pageOf(auditRowSchema),
});

export const EXPORTS = [
  'tickets',
  'trips',
  'sales',
  'expenses',
  'cash-ups',
  'inspections',
  'audits',
] as const;
export type ExportName = (typeof EXPORTS)[number];

export const exportCsv = endpoint({
  method: 'GET',
  path: '/operator/exports/:name',
  summary: 'A whole list as CSV. It takes the filters that the list takes',
  access: ['admin'],
  params: z.object({name: z.enum(EXPORTS)}),
  query: salesFilter.safeExtend({kind: z.enum(AUDIT_KINDS).optional()}),
  response: z.string(),
  produces: 'text/csv',
});
