import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Currency, Expense, ExpenseType} from '@farestub/core/model';
import {expenseEntrySchema} from '@farestub/core/reports';
import type {ExpenseEntry} from '@farestub/core/reports';
import {
  Button,
  Chip,
  ChipRow,
  Field,
  FormAmount,
  FormInput,
  Row,
  Select,
  Sheet,
} from '../../Components';
import {useAppForm, useAppSelector, useFormat, useServices} from '../../hooks';
import {selectSettings} from '../../redux/catalogSlice';
import {useDeletion} from '../Settings/useDeletion';

const MOST_CHIPS = 8;

interface Props {
  /** Left out for a new one. */
  expense?: Expense;
  currency: Currency;
  onClose(): void;
}

export const ExpenseSheet = ({
  expense,
  currency,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {expenses} = useServices();
  const {expenseTypes} = useAppSelector(selectSettings);
  // An expense keeps a type that the operator has removed since.
  const types =
    expense && !expenseTypes.some(({id}) => id === expense.typeId)
      ? [{id: expense.typeId, name: expense.typeName}, ...expenseTypes]
      : expenseTypes;
  const form = useAppForm({
    schema: expenseEntrySchema,
    defaultValues: {
      typeId:
        expense?.typeId ?? (types.length === 1 ? types[0]?.id : undefined),
      amount: expense?.amount,
      note: expense?.note ?? '',
    },
    onSubmit: entry =>
      (expense ? expenses.edit(expense.id, entry) : expenses.add(entry)).then(
        onClose,
      ),
  });
  const {control} = form;

  return (
    <Sheet
      visible
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      dirty={form.dirty}
      onClose={onClose}>
      <TypeField control={control} types={types} />
      <FormAmount
        control={control}
        name="amount"
        label={t('expenses.amount')}
        currency={currency}
      />
      <FormInput
        control={control}
        name="note"
        label={t('expenses.note')}
        onSubmitEditing={form.submit}
      />
      <Row equal>
        {expense && (
          <DeleteButton
            expense={expense}
            currency={currency}
            onClose={onClose}
          />
        )}
        <Button
          label={t('common.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      </Row>
    </Sheet>
  );
};

interface TypeFieldProps {
  control: Control<ExpenseEntry>;
  types: ExpenseType[];
}

const TypeField = ({control, types}: TypeFieldProps): ReactNode => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'typeId'});
  const label = t('expenses.type');
  const error = fieldState.error?.message;
  return types.length > MOST_CHIPS ? (
    <Select
      label={label}
      error={error}
      options={types.map(({id, name}) => ({value: id, label: name}))}
      value={field.value}
      onChange={field.onChange}
    />
  ) : (
    <Field label={label} error={error}>
      <ChipRow wrap label={label}>
        {types.map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            selected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
};

const DeleteButton = ({
  expense,
  currency,
  onClose,
}: Required<Props>): ReactNode => {
  const {t} = useTranslation();
  const {expenses} = useServices();
  const amount = useFormat().money(expense.amount, currency);
  const deletion = useDeletion(
    expense.typeName,
    t('expenses.deletion', {amount}),
    () => expenses.remove(expense.id).then(onClose),
  );
  return (
    <Button
      label={t('common.delete')}
      variant="dangerQuiet"
      onPress={deletion.run}
    />
  );
};
