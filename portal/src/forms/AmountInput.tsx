import {LIMITS} from '@farestub/core/model';
import {parseAmount, plainAmount} from '@farestub/core/money';
import {Text, TextInput} from '@mantine/core';
import type {TextInputProps} from '@mantine/core';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {failureOf} from '../api';
import {useFormat} from '../hooks/useFormat';

interface Props extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'onChange' | 'max'
> {
  /** Minor units; `null` when empty, and `NaN`, which no schema takes, when unreadable. */
  value?: number | null;
  onChange: (amount: number | null) => void;
  max?: number;
}

interface Entry {
  text: string;
  amount: number | null;
  problem?: string;
}

/** An amount in the operator's currency, typed as the browser's locale writes it. */
export const AmountInput = ({
  value = null,
  onChange,
  onBlur,
  error,
  max = LIMITS.fare,
  ...rest
}: Props): ReactNode => {
  const {currency, marks, money} = useFormat();
  const [typed, setTyped] = useState<Entry>();
  const [isLeft, setLeft] = useState(false);

  const read = (text: string): Entry => {
    try {
      const amount = text.trim() ? parseAmount(text, currency, marks) : null;
      return amount !== null && amount > max
        ? {text, amount: NaN, problem: `At most ${money(max)}`}
        : {text, amount};
    } catch (thrown) {
      return {text, amount: NaN, problem: failureOf(thrown).message};
    }
  };

  const entry: Entry =
    typed && Object.is(typed.amount, value)
      ? typed
      : {
          amount: value,
          text:
            value === null || Number.isNaN(value)
              ? ''
              : plainAmount(value, currency, marks.decimal),
        };

  return (
    <TextInput
      {...rest}
      inputMode="decimal"
      autoComplete="off"
      value={entry.text}
      error={((isLeft || error) && entry.problem) || error}
      rightSectionWidth={48}
      rightSectionPointerEvents="none"
      rightSection={
        <Text size="xs" fw={600} c="dimmed">
          {currency.code}
        </Text>
      }
      onChange={event => {
        const next = read(event.currentTarget.value);
        setTyped(next);
        setLeft(false);
        onChange(next.amount);
      }}
      onBlur={event => {
        setLeft(true);
        if (!entry.problem) {
          setTyped(undefined);
        }
        onBlur?.(event);
      }}
    />
  );
};
