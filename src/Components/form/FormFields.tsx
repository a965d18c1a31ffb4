import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {Field} from '../Field';
import {Input} from '../Input';
import type {InputProps} from '../Input';
import {SegmentedTabs} from '../SegmentedTabs';
import {Select} from '../Select';
import type {OptionValue, SelectProps} from '../Select';
import {SwitchRow} from '../SettingsGroup';
import type {SwitchRowProps} from '../SettingsGroup';

/** A control's props, with its value and error coming from a form. */
export type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export const FormInput = <Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<InputProps, Values, Output>): ReactNode => {
  const {field, fieldState} = useController({control, name});
  return (
    <Input
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

export const FormSelect = <Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectProps<OptionValue>, Values, Output>): ReactNode => {
  const {field, fieldState} = useController({control, name});
  return (
    <Select
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

/** Two to four options, all in view. */
export const FormChoice = <Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: Bound<SelectProps<OptionValue>, Values, Output>): ReactNode => {
  const {field, fieldState} = useController({control, name});
  return (
    <Field {...props} error={fieldState.error?.message}>
      <SegmentedTabs
        kind="choice"
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export const FormSwitch = <Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, Values, Output>): ReactNode => {
  const {field} = useController({control, name});
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
};
