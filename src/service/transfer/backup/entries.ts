import {z} from 'zod';
import {
  RECORD_KINDS,
  countField,
  deviceIdField,
  directionSchema,
  idField,
  instantField,
  itinerarySchema,
  packedRouteSchema,
  passSchema,
  printerSettingsSchema,
  settingsSchema,
  tripSchema,
} from '@farestub/core/model';
import type {Preferences} from '../../../redux/preferencesSlice';
import {tableSchema} from './columnar';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.string().nullable(),
  lastTrip: z
    .object({
      routeId: idField,
      groupId: idField.nullable(),
      direction: directionSchema,
      vehicleNo: z.string(),
      notes: z.string(),
    })
    .nullable(),
}) satisfies z.ZodType<Preferences>;

const headerSchema = z.object({
  type: z.literal('header'),
  savedAt: instantField,
  deviceId: deviceIdField,
  model: z.string(),
  appVersion: z.string(),
  /** Records that the server had not acknowledged. */
  unsyncedCount: countField,
  printer: printerSettingsSchema.nullable(),
  preferences: preferencesSchema,
});

/** Followed by the catalog's `route` and `passes` entries. */
const catalogSchema = z.object({
  type: z.literal('catalog'),
  owner: idField,
  configVersion: countField,
  settings: settingsSchema,
});

/** The stages of every following trip, up to the next `itinerary` entry. */
const itineraryEntrySchema = z.object({
  type: z.literal('itinerary'),
  stages: itinerarySchema.shape.stages,
});

/** Followed by the trip's tickets, expenses, inspections and pings. */
const tripEntrySchema = z.object({
  type: z.literal('trip'),
  trip: tripSchema,
  deviceId: deviceIdField,
  operatorId: idField.nullable(),
});

/** The value of one backup frame. */
export const entrySchema = z.discriminatedUnion('type', [
  headerSchema,
  catalogSchema,
  z.object({type: z.literal('route'), route: packedRouteSchema}),
  z.object({type: z.literal('passes'), passes: z.array(passSchema)}),
  itineraryEntrySchema,
  tripEntrySchema,
  z.object({
    type: z.literal('records'),
    kind: z.enum(RECORD_KINDS).exclude(['trips', 'itineraries']),
    table: tableSchema,
  }),
]);

export type BackupEntry = z.infer<typeof entrySchema>;
export type EntryOf<Type extends BackupEntry['type']> = Extract<
  BackupEntry,
  {type: Type}
>;
export type TableKind = EntryOf<'records'>['kind'];
