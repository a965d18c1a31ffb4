import {z} from 'zod';
import {HttpError} from './errors';

const MAX_FIELD_ERRORS = 20;

/** The parsed value, or a 400 `invalid` that names the fields at fault. */
export const validate = (
  schema: z.core.$ZodType,
  value: unknown,
  within: PropertyKey[] = [],
): unknown => {
  const result = z.safeParse(schema, value);
  if (result.success) {
    return result.data;
  }
  const fields = result.error.issues
    .slice(0, MAX_FIELD_ERRORS)
    .map(({path, message}) => ({
      path: [...within, ...path].join('.'),
      message,
    }));
  const summary = [fields[0]?.path, fields[0]?.message].filter(Boolean);
  throw new HttpError(400, 'invalid', summary.join(': '), {fields});
};

type Part = [key: string | number, schema: z.core.$ZodType, value: unknown];

function* partsOf(schema: z.core.$ZodType, value: unknown): Generator<Part> {
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    for (const [index, item] of value.entries()) {
      yield [index, schema.element, item];
    }
  } else if (
    schema instanceof z.ZodObject &&
    value &&
    typeof value === 'object'
  ) {
    for (const [key, field] of Object.entries(schema.shape)) {
      yield [key, field, Object(value)[key]];
    }
  }
}

/**
 * Like `validate`, but names only the first fault. A large body can hold
 * millions, and listing them all would exhaust the memory.
 */
export const validateLarge: typeof validate = (schema, value, within = []) => {
  for (const [key, partSchema, part] of partsOf(schema, value)) {
    if (!z.validate(partSchema, part)) {
      validateLarge(partSchema, part, [...within, key]);
    }
  }
  return validate(schema, value, within);
};
