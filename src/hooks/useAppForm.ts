import {useForm} from 'react-hook-form';
import type {
  DefaultValues,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {isRefusal} from '@farestub/core/refusal';
import {schemaResolver} from '../lib/schemaResolver';
import {useAction} from './useAction';
import {useHaptics} from './useServices';
import {useToast} from './useToast';

interface Options<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit(values: NoInfer<Output>): unknown;
  /** The field at which to show each refusal code. Any other refusal is a toast. */
  refusalFields?: Record<string, NoInfer<FieldPath<Values>>>;
}

export interface AppForm<
  Values extends FieldValues,
  Output = Values,
> extends UseFormReturn<Values, unknown, Output> {
  submit(): Promise<void>;
  busy: boolean;
  dirty: boolean;
  isRunning(): boolean;
}

/** A form whose rules are a zod schema's, with each message translated at its field. */
export const useAppForm = <Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  refusalFields,
}: Options<Values, Output>): AppForm<Values, Output> => {
  const {t} = useTranslation();
  const toast = useToast();
  const haptics = useHaptics();
  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: schemaResolver(schema, t),
  });

  const {run, busy, isRunning} = useAction(
    () =>
      form.handleSubmit(
        async values => {
          await onSubmit(values);
          form.reset(form.getValues(), {
            keepErrors: true,
            keepIsSubmitted: true,
          });
        },
        errors => {
          haptics.play('warning');
          if (typeof errors.form?.message === 'string') {
            toast(errors.form.message, 'error');
          }
        },
      )(),
    (message, error) => {
      const field = isRefusal(error) && refusalFields?.[error.code];
      if (field) {
        form.setError(field, {message}, {shouldFocus: true});
      } else {
        toast(message, 'error');
      }
    },
  );

  return {...form, submit: run, busy, isRunning, dirty: form.formState.isDirty};
};
