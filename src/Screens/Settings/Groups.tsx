import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {routeGroupSchema} from '@farestub/core/model';
import type {RouteGroup} from '@farestub/core/model';
import {sortNaturally} from '@farestub/core/text';
import {
  Button,
  EmptyState,
  FormInput,
  FormSelect,
  ListRow,
  Screen,
  Sheet,
} from '../../Components';
import {useAppSelector, useLoader, useServices} from '../../hooks';
import {selectSettings} from '../../redux/catalogSlice';
import {GROUP_ICONS} from './groupIcons';
import {ItemButtons} from './ItemButtons';
import {SearchList, idOf, nameOf} from './SearchList';
import {useItemForm} from './useItemForm';

export const Groups = (): ReactNode => {
  const {t} = useTranslation();
  const {catalog, editing} = useServices();
  const {groups} = useAppSelector(selectSettings);
  const sorted = useMemo(() => sortNaturally(groups, nameOf), [groups]);
  const [open, setOpen] = useState<RouteGroup | null>(null);
  const sizes = useLoader(async () => {
    const counts = new Map<string | null, number>();
    for (const {groupId} of await catalog.routes()) {
      counts.set(groupId, (counts.get(groupId) ?? 0) + 1);
    }
    return counts;
  }, [groups]).data;

  const describe = ({id, kind}: RouteGroup): string =>
    t(`groups.kinds.${kind}`) +
    (sizes
      ? ` · ${t('routePicker.routeCount', {count: sizes.get(id) ?? 0})}`
      : '');

  return (
    <Screen
      title={t('groups.title')}
      scroll={false}
      footer={
        <Button
          label={t('groups.add')}
          icon="plus"
          onPress={() =>
            setOpen({id: editing.newId(), name: '', kind: 'depot'})
          }
        />
      }>
      {sorted.length === 0 ? (
        <EmptyState
          icon="folder-multiple-outline"
          title={t('groups.none')}
          message={t('groups.noneAdvice')}
        />
      ) : (
        <SearchList
          items={sorted}
          searchLabel={t('groups.search')}
          textOf={nameOf}
          keyOf={idOf}>
          {group => (
            <ListRow
              icon={GROUP_ICONS[group.kind]}
              title={group.name}
              subtitle={describe(group)}
              onPress={() => setOpen(group)}
            />
          )}
        </SearchList>
      )}
      {open && <GroupSheet group={open} onClose={() => setOpen(null)} />}
    </Screen>
  );
};

interface SheetProps {
  group: RouteGroup;
  onClose(): void;
}

const GroupSheet = ({group, onClose}: SheetProps): ReactNode => {
  const {t} = useTranslation();
  const {editing} = useServices();
  const {form, deletion} = useItemForm({
    schema: routeGroupSchema,
    item: group,
    items: useAppSelector(selectSettings).groups,
    consequence: t('groups.deletion'),
    save: groups => editing.saveSettings({groups}).then(onClose),
  });
  return (
    <Sheet
      visible
      title={t(deletion ? 'groups.edit' : 'groups.new')}
      dirty={form.dirty}
      onClose={onClose}>
      <FormInput
        control={form.control}
        name="name"
        label={t('groups.name')}
        autoFocus={!deletion}
        autoCapitalize="words"
      />
      <FormSelect
        control={form.control}
        name="kind"
        label={t('groups.kind')}
        options={routeGroupSchema.shape.kind.options.map(value => ({
          value,
          label: t(`groups.kinds.${value}`),
        }))}
      />
      <ItemButtons form={form} deletion={deletion} />
    </Sheet>
  );
};
