import {useState} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {Currency} from '@farestub/core/model';
import {parseDecimal} from '@farestub/core/money';
import {useFormat} from '../../hooks/useFormat';
import {describeError, describeIssue} from '../../i18n/messages';
import type {IssueError} from '../../lib/schemaResolver';
import {Input} from '../Input';
import type {InputProps} from '../Input';
import type {Bound} from './FormFields';

interface Notation<Value> {
  /** Throws a `Refusal` for text that it can't read. */
  read(text: string): Value;
  write(value: Value): string;
  showBound?(bound: number): string;
  /** Called after the form has the parsed value, unless the edit only deleted from the end. */
  onTextEntered?(text: string): void;
}

interface Typed {
  text: string;
  value: unknown;
  problem?: unknown;
}

/** Empty is `null`. Text that can't be read is NaN, which no schema accepts. */
const interpret = (text: string, read: (text: string) => unknown): Typed => {
  try {
    return {text, value: text.trim() === '' ? null : read(text)};
  } catch (problem) {
    return {text, value: NaN, problem};
  }
};

/** The form holds the value, so that core's schemas check it as they are; the text stays here. */
const ParsedInput = <Values extends FieldValues, Output, Value>({
  control,
  name,
  read,
  write,
  showBound,
  onTextEntered,
  ...props
}: Bound<InputProps, Values, Output> & Notation<Value>): ReactNode => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const [lastTyped, setTyped] = useState<Typed | null>(null);
  // A value that the form was given since then replaces the text.
  const typed = Object.is(lastTyped?.value, field.value) ? lastTyped : null;

  const currentText =
    typed?.text ?? (field.value || field.value === 0 ? write(field.value) : '');

  const describe = ({issue, message}: IssueError): string | undefined => {
    if (typed?.problem) {
      return describeError(t, typed.problem);
    }
    return issue ? describeIssue(t, issue, showBound) : message;
  };

  return (
    <Input
      {...props}
      ref={field.ref}
      value={currentText}
      error={fieldState.error && describe(fieldState.error)}
      onChangeText={text => {
        const next = interpret(text, read);
        setTyped(next);
        field.onChange(next.value);
        if (!currentText.startsWith(text)) {
          onTextEntered?.(text);
        }
      }}
      onBlur={event => {
        // Shows how the text was understood.
        if (!typed?.problem) {
          setTyped(null);
        }
        props.onBlur?.(event);
      }}
    />
  );
};

/** Typed in major units, in the phone's locale; held in minor units. */
export const FormAmount = <Values extends FieldValues, Output>({
  currency,
  ...props
}: Bound<InputProps, Values, Output> & {currency: Currency}): ReactNode => {
  const format = useFormat();
  return (
    <ParsedInput
      inputMode="decimal"
      suffix={currency.code}
      {...props}
      read={text => format.parseMoney(text, currency)}
      write={amount => format.plainMoney(amount, currency)}
      showBound={amount => format.money(amount, currency)}
    />
  );
};

/** A signed number with any decimals, such as a latitude. */
export const FormDecimal = <Values extends FieldValues, Output>({
  read = parseDecimal,
  ...props
}: Bound<InputProps, Values, Output> &
  Partial<Pick<Notation<number>, 'read' | 'onTextEntered'>>): ReactNode => {
  const format = useFormat();
  return (
    <ParsedInput
      // The number pads of iOS have no minus sign.
      keyboardType={
        Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
      }
      {...props}
      read={read}
      write={format.plainNumber}
      showBound={format.number}
    />
  );
};

export const FormWhole = <Values extends FieldValues, Output>(
  props: Bound<InputProps, Values, Output>,
): ReactNode => {
  const format = useFormat();
  return (
    <ParsedInput
      inputMode="numeric"
      {...props}
      read={format.parseWhole}
      write={format.plainNumber}
      showBound={format.number}
    />
  );
};

/** Typed in the locale's order; held as `2027-01-07`. */
export const FormDay = <Values extends FieldValues, Output>(
  props: Bound<InputProps, Values, Output>,
): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {order, separator} = format.dayLayout();
  const pattern = order.map(part => t(`dayParts.${part}`)).join(separator);
  return (
    <ParsedInput
      inputMode="decimal"
      hint={pattern}
      {...props}
      read={format.parseDay}
      write={format.plainDay}
    />
  );
};
