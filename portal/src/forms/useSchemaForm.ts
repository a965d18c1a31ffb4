import {useForm} from '@mantine/form';
import type {FormErrors, UseFormReturnType} from '@mantine/form';
import {zod4Resolver} from 'mantine-form-zod-resolver';
import {useState} from 'react';
import type {FormEventHandler} from 'react';
import type {z} from 'zod';
import {failureOf} from '../api';

export type FormValues = Record<string, unknown>;

export interface SchemaFormOptions<Values, Schema extends z.ZodType> {
  /** One of core's schemas, so that form and server hold the same rules. */
  schema: Schema;
  initialValues: Values;
  onSubmit: (parsed: z.output<Schema>) => Promise<unknown>;
}

export interface SchemaForm<Values> {
  form: UseFormReturnType<Values>;
  submit: FormEventHandler<HTMLFormElement>;
  /** A reason for failing that belongs to no field on show. */
  problem: string | undefined;
}

/** A form checked by a schema, with the API's field errors shown at their fields. */
export const useSchemaForm = <
  Values extends FormValues,
  Schema extends z.ZodType,
>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values, Schema>): SchemaForm<Values> => {
  const [problem, setProblem] = useState<string>();
  // The API's answers are frozen, and Mantine's own copies of them would be too.
  const [thawed] = useState(() => structuredClone(initialValues));
  const form = useForm<Values>({
    initialValues: thawed,
    validate: zod4Resolver(schema, {errorPriority: 'first'}),
  });

  const pointAt = (errors: FormErrors, otherwise: string): void => {
    const field = Object.keys(errors)
      .map(path => form.getInputNode(path))
      .filter(node => node !== null)
      .sort((a, b) =>
        a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING
          ? -1
          : 1,
      )[0];
    field?.focus();
    setProblem(field ? undefined : otherwise);
  };

  const submit = form.onSubmit(
    async values => {
      setProblem(undefined);
      try {
        await onSubmit(schema.parse(values));
        form.resetDirty(values);
      } catch (thrown) {
        const {message, fields = []} = failureOf(thrown);
        const errors = Object.fromEntries(
          fields.map(field => [field.path, field.message]),
        );
        form.setErrors(errors);
        pointAt(errors, message);
      }
    },
    errors => pointAt(errors, Object.values(errors).join('. ')),
  );

  return {form, submit, problem};
};
