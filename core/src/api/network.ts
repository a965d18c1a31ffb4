import {z} from 'zod';
import {
  LIMITS,
  countField,
  idField,
  nameField,
  packedRouteSchema,
  passSchema,
  routeDetailsSchema,
  routeGroupSchema,
  routeSummarySchema,
  settingsSchema,
} from '../model';
import {doneSchema, endpoint} from './endpoint';
import {pageOf, searchQuery} from './paging';

const MIB = 1024 * 1024;

const idParams = z.object({id: idField});

/** An IANA name, such as `Asia/Manila`. The server checks that it exists. */
export const timeZoneField = z
  .string()
  .trim()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, 'Not a time zone');

/**
 * A save names the `version` that it read, or `null` for something new. When
 * someone else has saved since, it gets 409 `staleVersion`.
 */
const readVersion = countField.nullable();

export const operatorSettingsSchema = z.object({
  /** The operator's name. */
  name: nameField,
  timeZone: timeZoneField,
  settings: settingsSchema,
  version: countField,
});
export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;

export const getSettings = endpoint({
  method: 'GET',
  path: '/operator/settings',
  summary: 'Currency, time zone, groups, rules, expense types and template',
  access: ['admin'],
  response: operatorSettingsSchema,
});

/**
 * 409 `staleVersion`, `decimalsFixed` or `expenseTypeInUse`; 422
 * `timeZoneUnknown`. The routes of a group that is left out lose their group.
 */
export const saveSettings = endpoint({
  method: 'PUT',
  path: '/operator/settings',
  summary: 'Replace the settings',
  access: ['admin'],
  body: operatorSettingsSchema,
  maxBodyBytes: MIB,
  response: operatorSettingsSchema,
});

export const routeRowSchema = routeDetailsSchema.extend({
  stageCount: z.int(),
  hasFares: z.boolean(),
});
export type RouteRow = z.infer<typeof routeRowSchema>;

const routeListQuery = searchQuery.extend({
  groupId: idField.optional(),
  /** `none` selects the routes whose `hasFares` is false. */
  fares: z.literal('none').optional(),
});
export type RouteListQuery = z.infer<typeof routeListQuery>;

export const listRoutes = endpoint({
  method: 'GET',
  path: '/operator/routes',
  summary: 'Routes by code, searched by code and name',
  access: ['admin', 'apiKey'],
  query: routeListQuery,
  response: pageOf(routeRowSchema),
});

export const savedRouteSchema = z.object({
  route: packedRouteSchema,
  version: countField,
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

export const getRoute = endpoint({
  method: 'GET',
  path: '/operator/routes/:id',
  summary: 'A route with its stages and fares',
  access: ['admin', 'apiKey'],
  params: idParams,
  response: savedRouteSchema,
});

/** 409 `staleVersion`; 422 `groupUnknown`. The server sets `updatedAt`. */
export const saveRoute = endpoint({
  method: 'POST',
  path: '/operator/routes',
  summary: 'Create or replace the route with this id',
  access: ['admin'],
  body: z.object({route: packedRouteSchema, version: readVersion}),
  maxBodyBytes: 2 * MIB,
  response: savedRouteSchema,
});

/** 409 `routeInUse` while an open trip runs on it. */
export const deleteRoute = endpoint({
  method: 'DELETE',
  path: '/operator/routes/:id',
  summary: 'Delete a route',
  access: ['admin'],
  params: idParams,
  response: doneSchema,
});

export const importCountsSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  /** Changed routes that had fares, and are left with none. */
  losingFares: z.int(),
  groupsAdded: z.int(),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

/**
 * Adds or updates by id. A route keeps the group, coordinates and fares that the
 * import does not bring, for the stops that stay (see `mergeRoute`). A group
 * with the id or name of an existing one is that group. Send a large body with
 * `Content-Encoding: gzip`.
 */
export const importRoutes = endpoint({
  method: 'POST',
  path: '/operator/route-imports',
  summary: 'Add or update many routes, whole or not at all',
  access: ['admin'],
  body: z.object({
    /** Counts what would change, and changes nothing. */
    dryRun: z.boolean(),
    /** The `configVersion` previewed: 409 `staleVersion` if one of these routes changed since. */
    basedOn: countField.optional(),
    groups: z.array(routeGroupSchema).max(LIMITS.groups),
    routes: z.array(packedRouteSchema).min(1).max(LIMITS.routes),
  }),
  maxBodyBytes: 48 * MIB,
  response: importCountsSchema,
});

export const savedPassSchema = z.object({
  pass: passSchema,
  version: countField,
});
export type SavedPass = z.infer<typeof savedPassSchema>;

export const listPasses = endpoint({
  method: 'GET',
  path: '/operator/passes',
  summary: "Passes by number, searched by number and holder's note",
  access: ['admin'],
  query: searchQuery,
  response: pageOf(savedPassSchema),
});

export const getPass = endpoint({
  method: 'GET',
  path: '/operator/passes/:id',
  summary: 'A pass, with the routes that it names',
  access: ['admin'],
  params: idParams,
  response: savedPassSchema.extend({routes: z.array(routeSummarySchema)}),
});

/** 409 `staleVersion` or `passNumberTaken`. */
export const savePass = endpoint({
  method: 'POST',
  path: '/operator/passes',
  summary: 'Create or replace the pass with this id',
  access: ['admin'],
  body: z.object({pass: passSchema, version: readVersion}),
  response: savedPassSchema,
});

/** 409 `passInUse` while an open trip has a ticket on it. */
export const deletePass = endpoint({
  method: 'DELETE',
  path: '/operator/passes/:id',
  summary: 'Delete a pass',
  access: ['admin'],
  params: idParams,
  response: doneSchema,
});
