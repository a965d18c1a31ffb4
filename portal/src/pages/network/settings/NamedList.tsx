import {getSettings, saveSettings} from '@farestub/core/api/network';
import {withItem, withUniqueName} from '@farestub/core/model';
import type {Named, Settings} from '@farestub/core/model';
import {Text, TextInput} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import {IconPencil, IconTrash} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import type {z} from 'zod';
import {newId, useReadNow, useWrite} from '../../../api';
import {
  AddButton,
  DataTable,
  IconButton,
  Panel,
  confirm,
} from '../../../components';
import type {Column} from '../../../components';
import {FormModal} from '../../../forms';
import {SAVED} from '../editor/useEditor';

interface Props<Item extends Named> {
  title: string;
  description: string;
  /** What one item is called. */
  noun: string;
  /** What deleting one does. */
  consequence: string;
  limit: number;
  items: Item[];
  schema: z.ZodType<Item, Item>;
  blank: (id: string) => Item;
  revise: (
    settings: Settings,
    edit: (items: Item[]) => Item[],
  ) => Partial<Settings>;
  columns?: Column<Item>[];
  fields?: (form: UseFormReturnType<Item>) => ReactNode;
  empty: ReactNode;
}

/** A short list in the settings. Each change is saved at once, onto the latest list. */
export const NamedList = <Item extends Named>({
  title,
  description,
  noun,
  consequence,
  limit,
  items,
  schema,
  blank,
  revise,
  columns = [],
  fields,
  empty,
}: Props<Item>): ReactNode => {
  const read = useReadNow(getSettings);
  const write = useWrite(saveSettings);
  const [editing, setEditing] = useState<Item>();
  const isFull = items.length >= limit;

  const save = async (edit: (latest: Item[]) => Item[]): Promise<void> => {
    const {settings, ...rest} = await read({});
    await write({
      body: {...rest, settings: {...settings, ...revise(settings, edit)}},
    });
  };

  const askToDelete = ({id, name}: Item): void =>
    confirm({
      title: `Delete ${name}?`,
      body: consequence,
      confirmLabel: 'Delete',
      danger: true,
      action: () => save(latest => latest.filter(item => item.id !== id)),
      done: `${name} is deleted`,
    });

  const nameColumn: Column<Item> = {
    header: 'Name',
    cell: ({name}) => (
      <Text size="sm" fw={600} style={{overflowWrap: 'anywhere'}}>
        {name}
      </Text>
    ),
  };

  return (
    <Panel
      flush
      title={title}
      description={isFull ? `The list is full, at ${limit}.` : description}
      actions={
        <AddButton disabled={isFull} onClick={() => setEditing(blank(newId()))}>
          Add {noun}
        </AddButton>
      }>
      <DataTable
        label={title}
        columns={[nameColumn, ...columns]}
        rows={items}
        rowKey={item => item.id}
        empty={empty}
        actions={item => (
          <>
            <IconButton
              icon={IconPencil}
              label={`Edit ${item.name}`}
              onClick={() => setEditing(item)}
            />
            <IconButton
              icon={IconTrash}
              label={`Delete ${item.name}`}
              onClick={() => askToDelete(item)}
            />
          </>
        )}
      />
      {editing && (
        <FormModal
          title={editing.name ? `Edit ${editing.name}` : `New ${noun}`}
          submitLabel="Save"
          done={SAVED}
          schema={withUniqueName(schema, editing, items)}
          initialValues={editing}
          onSubmit={item => save(latest => withItem(latest, item))}
          onClose={() => setEditing(undefined)}>
          {form => (
            <>
              <TextInput
                label="Name"
                autoComplete="off"
                data-autofocus
                {...form.getInputProps('name')}
              />
              {fields?.(form)}
            </>
          )}
        </FormModal>
      )}
    </Panel>
  );
};
