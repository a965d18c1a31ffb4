import type {DefaultValues} from 'react-hook-form';
import type {z} from 'zod';
import {withItem, withUniqueName} from '@farestub/core/model';
import type {Named} from '@farestub/core/model';
import {useAppForm} from '../../hooks';
import type {Action, AppForm} from '../../hooks';
import {useDeletion} from './useDeletion';

interface Options<Item extends Named> {
  schema: z.ZodType<Item, Item>;
  item: Item;
  items: Item[];
  /** What deleting it does. */
  consequence: string;
  save(items: Item[]): Promise<void>;
}

export interface ItemForm<Item extends Named> {
  form: AppForm<Item>;
  /** `null` for an item that is new. */
  deletion: Action<[]> | null;
}

/** Edits one item of a short list in the settings, whose names must differ. */
export const useItemForm = <Item extends Named>({
  schema,
  item,
  items,
  consequence,
  save,
}: Options<Item>): ItemForm<Item> => {
  const others = items.filter(({id}) => id !== item.id);
  const isNew = others.length === items.length;
  const form = useAppForm({
    schema: withUniqueName(schema, item, items),
    defaultValues: item as DefaultValues<Item>,
    onSubmit: saved => save(withItem(items, saved)),
  });
  const deletion = useDeletion(item.name, consequence, () => save(others));
  return {form, deletion: isNew ? null : deletion};
};
