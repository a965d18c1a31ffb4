import {getSettings, saveSettings} from '@farestub/core/api/network';
import type {OperatorSettings} from '@farestub/core/api/network';
import type {z} from 'zod';
import {useReadNow, useWrite} from '../../../api';
import type {FormValues} from '../../../forms';
import {useEditor} from '../editor/useEditor';
import type {Editor, EditorOptions} from '../editor/useEditor';

export interface PartProps {
  saved: OperatorSettings;
}

interface Options<Values, Schema extends z.ZodType> extends Omit<
  EditorOptions<OperatorSettings, Values, Schema>,
  'readLatest' | 'save'
> {
  apply: (parsed: z.output<Schema>, to: OperatorSettings) => OperatorSettings;
}

/** Edits one part of the settings. What someone else saves in another part is kept. */
export const useSettingsEditor = <
  Values extends FormValues,
  Schema extends z.ZodType,
>({
  apply,
  ...options
}: Options<Values, Schema>): Editor<Values> => {
  const read = useReadNow(getSettings);
  const write = useWrite(saveSettings);
  return useEditor({
    ...options,
    readLatest: () => read({}),
    save: (parsed, over) => write({body: apply(parsed, over)}),
  });
};
