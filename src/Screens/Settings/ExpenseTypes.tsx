import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {expenseTypeSchema} from '@farestub/core/model';
import type {ExpenseType} from '@farestub/core/model';
import {searchKey} from '@farestub/core/text';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  FormInput,
  ListRow,
  Screen,
  Section,
  Sheet,
} from '../../Components';
import {SPACE} from '../../constant';
import {useAction, useAppSelector, useServices} from '../../hooks';
import {selectSettings} from '../../redux/catalogSlice';
import {ItemButtons} from './ItemButtons';
import {SearchList, idOf, nameOf} from './SearchList';
import {useItemForm} from './useItemForm';

const COMMON = ['fuel', 'toll', 'wage', 'meals', 'parking'] as const;

export const ExpenseTypes = (): ReactNode => {
  const {t} = useTranslation();
  const {editing} = useServices();
  const types = useAppSelector(selectSettings).expenseTypes;
  const [open, setOpen] = useState<ExpenseType | null>(null);
  const suggestions = <Suggestions types={types} />;

  return (
    <Screen
      title={t('expenseTypes.title')}
      scroll={false}
      footer={
        <Button
          label={t('expenseTypes.add')}
          icon="plus"
          onPress={() => setOpen({id: editing.newId(), name: ''})}
        />
      }>
      {types.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon="receipt-text-outline"
            title={t('expenseTypes.none')}
            message={t('expenseTypes.noneAdvice')}
          />
          {suggestions}
        </ScrollView>
      ) : (
        <SearchList
          items={types}
          searchLabel={t('expenseTypes.search')}
          textOf={nameOf}
          keyOf={idOf}
          footer={suggestions}>
          {type => (
            <ListRow
              icon="tag-outline"
              title={type.name}
              onPress={() => setOpen(type)}
            />
          )}
        </SearchList>
      )}
      {open && <TypeSheet type={open} onClose={() => setOpen(null)} />}
    </Screen>
  );
};

const Suggestions = ({types}: {types: ExpenseType[]}): ReactNode => {
  const {t} = useTranslation();
  const {editing} = useServices();
  const add = useAction((name: string) =>
    editing.saveSettings({
      expenseTypes: [...types, {id: editing.newId(), name}],
    }),
  );
  const names = COMMON.map(key => t(`expenseTypes.common.${key}`)).filter(
    name => types.every(type => searchKey(type.name) !== searchKey(name)),
  );
  return (
    names.length > 0 && (
      <Section title={t('expenseTypes.suggested')}>
        <ChipRow wrap label={t('expenseTypes.suggested')}>
          {names.map(name => (
            <Chip
              key={name}
              icon="plus"
              label={name}
              onPress={() => add.run(name)}
            />
          ))}
        </ChipRow>
      </Section>
    )
  );
};

interface SheetProps {
  type: ExpenseType;
  onClose(): void;
}

const TypeSheet = ({type, onClose}: SheetProps): ReactNode => {
  const {t} = useTranslation();
  const {editing} = useServices();
  const {form, deletion} = useItemForm({
    schema: expenseTypeSchema,
    item: type,
    items: useAppSelector(selectSettings).expenseTypes,
    consequence: t('expenseTypes.deletion'),
    save: expenseTypes => editing.saveSettings({expenseTypes}).then(onClose),
  });
  return (
    <Sheet
      visible
      title={t(deletion ? 'expenseTypes.edit' : 'expenseTypes.new')}
      dirty={form.dirty}
      onClose={onClose}>
      <FormInput
        control={form.control}
        name="name"
        label={t('expenseTypes.name')}
        autoFocus={!deletion}
        onSubmitEditing={form.submit}
      />
      <ItemButtons form={form} deletion={deletion} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  empty: {flexGrow: 1, paddingBottom: SPACE.gutter},
});
