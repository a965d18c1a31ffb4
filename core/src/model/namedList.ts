import type {z} from 'zod';
import {because} from '../refusal';
import {searchKey} from '../text';

/** A group or an expense type. */
export type Named = {id: string; name: string};

/** `schema` for editing `item`, which may not take the name of another in `items`. */
export const withUniqueName = <Item extends Named>(
  schema: z.ZodType<Item, Item>,
  item: Item,
  items: readonly Item[],
): z.ZodType<Item, Item> =>
  schema.refine(
    ({name}) =>
      name === item.name ||
      items.every(
        other =>
          other.id === item.id || searchKey(other.name) !== searchKey(name),
      ),
    because('nameTaken', 'This name is already in the list', ['name']),
  );

/** Replaces the item that has this one's id, or else adds it last. */
export const withItem = <Item extends Named>(
  items: readonly Item[],
  item: Item,
): Item[] =>
  items.some(({id}) => id === item.id)
    ? items.map(each => (each.id === item.id ? item : each))
    : [...items, item];
