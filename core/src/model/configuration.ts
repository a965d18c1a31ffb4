import {z} from 'zod';
import {because} from '../refusal';
import {codeKey} from '../text';
import {
  codeField,
  countField,
  currencySchema,
  dayField,
  fareField,
  idField,
  nameField,
  noteField,
  radiusField,
  text,
} from './fields';
import type {Currency} from './fields';
import {LIMITS} from './limits';
import {DEFAULT_RADIUS_M, packedRouteSchema, routeGroupSchema} from './route';

export const fareRuleSchema = z
  .object({
    id: idField,
    type: z.enum(['child', 'concession', 'luggage']),
    /** Whole percent, or minor units when flat. */
    value: fareField,
    valueKind: z.enum(['percent', 'flat']),
  })
  .refine(
    rule => rule.valueKind === 'flat' || rule.value <= 100,
    because('percentRange', 'A percentage is from 0 to 100', ['value']),
  );
export type FareRule = z.infer<typeof fareRuleSchema>;

export const passSchema = z
  .object({
    id: idField,
    number: codeField.refine(
      value => codeKey(value) !== '',
      because('required', 'Required'),
    ),
    kind: z.enum(['concession', 'monthly']),
    allRoutes: z.boolean(),
    /** Empty means no route, unless `allRoutes` is set. */
    routeIds: z.array(idField).max(LIMITS.routesPerPass),
    validFrom: dayField,
    validTo: dayField,
    holderNote: noteField,
  })
  .refine(
    pass => pass.validFrom <= pass.validTo,
    because('passDatesReversed', 'The last day is before the first', [
      'validTo',
    ]),
  );
export type Pass = z.infer<typeof passSchema>;

export const expenseTypeSchema = z.object({id: idField, name: nameField});
export type ExpenseType = z.infer<typeof expenseTypeSchema>;

/** Takes hex as printer manuals write it: `1d 56 00`, `0x1D,0x56,0x00`. */
export const cutterHexField = z
  .string()
  .overwrite(value => value.replace(/0x|[\s,]/gi, '').toUpperCase())
  .refine(
    hex => /^[0-9A-F]*$/.test(hex),
    because('cutterNotHex', 'Use only 0-9 and A-F'),
  )
  .refine(
    hex => hex.length % 2 === 0,
    because('cutterOdd', 'Each byte takes two hex digits'),
  )
  .refine(
    hex => hex.length <= LIMITS.cutterBytes * 2,
    because('cutterTooLong', `At most ${LIMITS.cutterBytes} bytes`),
  );

export const printTemplateSchema = z.object({
  header: text(LIMITS.templateLength),
  footer: text(LIMITS.templateLength),
  cutterHex: cutterHexField,
});
export type PrintTemplate = z.infer<typeof printTemplateSchema>;

/** The small part of a configuration: all but routes and passes. */
export const settingsSchema = z.object({
  currency: currencySchema,
  /** Minor units that discounted fares round to. `null` is one whole unit. */
  roundingStep: fareField.min(1).nullable(),
  defaultRadiusM: radiusField,
  groups: z.array(routeGroupSchema).max(LIMITS.groups),
  rules: z
    .array(fareRuleSchema)
    .refine(
      rules => new Set(rules.map(rule => rule.type)).size === rules.length,
      because('ruleRepeated', 'Each ticket type takes one rule'),
    ),
  expenseTypes: z.array(expenseTypeSchema).max(LIMITS.expenseTypes),
  template: printTemplateSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings = (currency: Currency): Settings => ({
  currency,
  roundingStep: null,
  defaultRadiusM: DEFAULT_RADIUS_M,
  groups: [],
  rules: [],
  expenseTypes: [],
  template: {header: '', footer: '', cutterHex: ''},
});

export const staffSchema = z.object({
  id: idField,
  name: nameField,
  role: z.enum(['conductor', 'driver']),
  operatorId: idField.nullable(),
});
export type Staff = z.infer<typeof staffSchema>;

/** What a linked phone knows of its operator. Only the server writes it. */
export const operatorProfileSchema = z.object({
  id: idField,
  code: codeField,
  name: nameField,
  walletAvailable: z.boolean(),
  /** Ed25519 public keys, as base64 SPKI DER. */
  bookingKeys: z.array(z.object({id: idField, publicKey: z.base64()})),
});
export type OperatorProfile = z.infer<typeof operatorProfileSchema>;

/** Lets a phone drop a cached credential after a dismissal or a new password. */
export const staffStandingSchema = z.object({
  id: idField,
  active: z.boolean(),
  credentialVersion: countField,
});
export type StaffStanding = z.infer<typeof staffStandingSchema>;

/** What changed after version `since`. With `since` 0 it is the whole. */
export const configChangesSchema = z.object({
  since: countField,
  configVersion: countField,
  /** Absent when unchanged. */
  operator: operatorProfileSchema.optional(),
  /** Absent when unchanged. */
  settings: settingsSchema.optional(),
  routes: z.array(packedRouteSchema).max(LIMITS.routes),
  removedRouteIds: z.array(idField),
  passes: z.array(passSchema).max(LIMITS.passes),
  removedPassIds: z.array(idField),
  staff: z.array(staffStandingSchema),
});
export type ConfigChanges = z.infer<typeof configChangesSchema>;
