import {useDidUpdate} from '@mantine/hooks';
import {useState} from 'react';
import type {z} from 'zod';
import {notifyDone} from '../../../components';
import {useSchemaForm} from '../../../forms';
import type {FormValues, SchemaForm} from '../../../forms';
import {changedFields, rebase} from './rebase';
import {unless} from './unless';

export const SAVED = 'Saved. Phones take it at their next sync.';

export interface EditorOptions<Saved, Values, Schema extends z.ZodType> {
  /** The record as the page last read it. */
  saved: Saved;
  valuesOf: (saved: Saved) => Values;
  /** What to call each field when someone else has changed it. */
  names: Record<keyof Values, string>;
  schema: Schema;
  readLatest: () => Promise<Saved>;
  save: (parsed: z.output<Schema>, over: Saved) => Promise<Saved>;
}

export interface Editor<Values> extends SchemaForm<Values> {
  isDirty: boolean;
  isSaving: boolean;
  /** Why the last save was held back. Saving again goes through. */
  conflict: string | undefined;
  discard: () => void;
}

const lists = new Intl.ListFormat('en-GB');

/** A form over a record that another administrator may save meanwhile. Nothing typed is lost to that. */
export const useEditor = <
  Saved extends {version: number | null},
  Values extends FormValues,
  Schema extends z.ZodType,
>({
  saved,
  valuesOf,
  names,
  schema,
  readLatest,
  save,
}: EditorOptions<Saved, Values, Schema>): Editor<Values> => {
  const [base, setBase] = useState(saved);
  const [conflict, setConflict] = useState<string>();

  const show = (record: Saved, values: Values, reason?: string): void => {
    setBase(record);
    setConflict(reason);
    form.setValues(structuredClone(values));
    form.clearErrors();
  };

  const listOf = (fields: (keyof Values)[]): string =>
    lists.format(new Set(fields.map(field => names[field])));

  const saveOver = async (
    record: Saved,
    parsed: z.output<Schema>,
    sent: Values,
  ): Promise<void> => {
    const stored = await unless('staleVersion', save(parsed, record));
    if (stored) {
      // What was typed while the save was on its way stays.
      show(stored, rebase(sent, form.getValues(), valuesOf(stored)).values);
      return notifyDone(SAVED);
    }
    const latest = await readLatest();
    if (latest.version === null) {
      return show(
        latest,
        form.getValues(),
        'Someone else deleted this while you were editing. What you typed is still here: save again to bring it back.',
      );
    }
    const {values, theirs, overruled} = rebase(
      valuesOf(record),
      form.getValues(),
      valuesOf(latest),
    );
    if (theirs.length === 0) {
      return saveOver(latest, parsed, sent);
    }
    const outcome =
      overruled.length > 0
        ? `saving again replaces their ${listOf(overruled)} with yours`
        : 'check their change, then save again';
    show(
      latest,
      values,
      `Someone else changed the ${listOf(theirs)} while you were editing. What you typed is still here: ${outcome}.`,
    );
  };

  const {form, submit, problem} = useSchemaForm({
    schema,
    initialValues: valuesOf(saved),
    onSubmit: (parsed): Promise<void> =>
      saveOver(base, parsed, form.getValues()),
  });
  const isDirty = changedFields(valuesOf(base), form.values).length > 0;

  // The page may have opened on a cached answer.
  useDidUpdate(() => {
    if (!isDirty && Number(saved.version) > Number(base.version)) {
      show(saved, valuesOf(saved));
    }
  }, [saved.version]);

  return {
    form,
    submit,
    problem: isDirty ? problem : undefined,
    isDirty,
    isSaving: form.submitting,
    conflict,
    discard: () => show(base, valuesOf(base)),
  };
};
