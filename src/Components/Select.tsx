import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {themedStyles} from '../hooks/useTheme';
import {Button} from './Button';
import {Field, useFieldStyles} from './Field';
import type {FieldProps} from './Field';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {Sheet} from './overlay/Sheet';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
}

export interface SelectProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  /** One that no option has shows the placeholder. */
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
  placeholder?: string;
}

/** The platform's own picker, behind a box that looks like the other fields. */
export const Select = <Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<Value>): ReactNode => {
  const box = useFieldStyles();
  const styles = useStyles();
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  // iOS has only a wheel, which needs a sheet to stand in.
  const wheel = Platform.OS === 'ios';
  const close = (): void => setOpen(false);

  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={chosen ? String(chosen.value) : ''}
      onValueChange={picked => {
        const option = options.find(each => String(each.value) === picked);
        if (option) {
          onChange(option.value);
        }
      }}
      onFocus={() => setOpen(true)}
      onBlur={close}
      itemStyle={styles.items}
      style={
        !wheel && [StyleSheet.absoluteFill, styles.items, styles.transparent]
      }>
      {[...(chosen ? [] : [{value: '', label: shown}]), ...options].map(
        option => (
          <Picker.Item
            key={String(option.value)}
            value={String(option.value)}
            label={option.label}
          />
        ),
      )}
    </Picker>
  );

  return (
    <Field {...field}>
      <View
        style={[
          box.box,
          open && box.focused,
          Boolean(field.error) && box.invalid,
        ]}>
        <Text
          aria-hidden
          numberOfLines={1}
          style={[box.text, !chosen && styles.placeholder]}>
          {shown}
        </Text>
        <Icon name="chevron-down" color="muted" />
        {wheel ? (
          <Touchable
            aria-label={field.label}
            aria-valuetext={shown}
            onPress={() => setOpen(true)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          picker
        )}
      </View>
      <Sheet visible={wheel && open} title={field.label} onClose={close}>
        {picker}
        <Button label={t('common.done')} onPress={close} />
      </Sheet>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  items: {color: colors.text, backgroundColor: colors.card},
  // TalkBack skips a view whose opacity is 0.
  transparent: {opacity: 0.01, width: '100%'},
  placeholder: {color: colors.muted},
}));
