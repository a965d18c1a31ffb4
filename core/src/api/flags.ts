import {z} from 'zod';
import {LIMITS, currencySchema, instantField, requiredText} from '../model';
import {endpoint} from './endpoint';
import {pageOf, pageQuery} from './paging';

export const FLAG_KINDS = [
  'serialGap',
  'fareMismatch',
  'localEdit',
  'clockSkew',
  'deviceRelinked',
  'bookingUnknown',
  'bookingCancelled',
  'bookingUsedTwice',
  'moneyWithoutTicket',
  'ticketWithoutMoney',
  'refundDue',
] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

/** Something that an operator must look at. There is one for each cause. */
export const flagSchema = z.object({
  id: z.guid(),
  kind: z.enum(FLAG_KINDS),
  /** A whole sentence in English. */
  message: z.string(),
  /** The facts in the message, for programs. */
  details: z.record(z.string(), z.union([z.string(), z.number()])),
  /** The money at stake, in minor units. */
  money: z.object({amount: z.int(), currency: currencySchema}).nullable(),
  deviceId: z.string().nullable(),
  tripId: z.guid().nullable(),
  raisedAt: instantField,
  settled: z
    .object({at: instantField, by: z.string(), note: z.string()})
    .nullable(),
});
export type Flag = z.infer<typeof flagSchema>;

export const listFlags = endpoint({
  method: 'GET',
  path: '/operator/flags',
  summary: 'What needs attention, newest first',
  access: ['admin'],
  query: pageQuery.extend({
    status: z.enum(['open', 'settled']).default('open'),
    kind: z.enum(FLAG_KINDS).optional(),
    tripId: z.guid().optional(),
  }),
  response: pageOf(flagSchema).extend({
    /** All the operator's open flags, whatever the filters. */
    open: z.int(),
    openByKind: z.partialRecord(z.enum(FLAG_KINDS), z.int()),
  }),
});

/** 404 `notFound`; 409 `flagSettled` when someone else was first. */
export const settleFlag = endpoint({
  method: 'POST',
  path: '/operator/flags/:id/settle',
  summary: 'Settle a flag with a note',
  access: ['admin'],
  params: z.object({id: z.guid()}),
  body: z.object({note: requiredText(LIMITS.noteLength)}),
  response: flagSchema,
});
