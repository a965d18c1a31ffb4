import {z} from 'zod';
import {because} from '../refusal';
import {LIMITS} from './limits';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Free text that a person typed. It may be empty. */
export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      value => !UNSTORABLE.test(value),
      because('textUnstorable', 'Holds a character that cannot be stored'),
    );

export const requiredText = (maxLength: number): z.ZodString =>
  text(maxLength).refine(
    value => value !== '',
    because('required', 'Required'),
  );

export const idField = z
  .string()
  .regex(/^[A-Za-z0-9][\w.:-]{0,79}$/, 'Not a valid id');
export const nameField = requiredText(LIMITS.nameLength);
export const codeField = requiredText(LIMITS.codeLength);
export const noteField = text(LIMITS.noteLength);
export const countField = z.int().min(0).max(LIMITS.counter);
export const serialField = z.int().min(1).max(LIMITS.counter);
export const orderField = z.int().min(1).max(LIMITS.stagesPerRoute);
export const quantityField = z.int().min(1).max(LIMITS.quantity);
export const fareField = z.int().min(0).max(LIMITS.fare);
export const amountField = z.int().min(0).max(LIMITS.amount);
export const latField = z.number().min(-90).max(90);
export const lngField = z.number().min(-180).max(180);
export const radiusField = z
  .int()
  .min(LIMITS.radiusMinM)
  .max(LIMITS.radiusMaxM);

const YEARS = /^(19|2\d)/;
const YEARS_MESSAGE = 'The year must be from 1900 to 2999';

/** An instant in UTC: `2027-01-07T22:00:00.000Z`. */
export const instantField = z.iso
  .datetime()
  .max(30)
  .regex(YEARS, YEARS_MESSAGE);

/** A calendar day with no zone: `2027-01-08`. */
export const dayField = z.iso.date().regex(YEARS, YEARS_MESSAGE);

export const currencySchema = z.object({
  code: z.string().regex(/^[A-Z]{3}$/, 'Not an ISO 4217 code'),
  decimals: z.literal([0, 2, 3]),
});
export type Currency = z.infer<typeof currencySchema>;

export const directionSchema = z.enum(['forward', 'reverse']);
export type Direction = z.infer<typeof directionSchema>;
