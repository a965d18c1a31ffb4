import {NumberInput, Text} from '@mantine/core';
import type {NumberInputProps} from '@mantine/core';
import type {ReactNode} from 'react';
import {useFormat} from '../../hooks';

/** A whole number of some unit, unless decimals are allowed. */
export const UnitInput = ({
  unit,
  allowDecimal = false,
  ...rest
}: NumberInputProps & {unit: string}): ReactNode => (
  <NumberInput
    {...rest}
    // A decimal mark is always taken, for the schema to refuse: dropping it would turn 7.5 into 75.
    inputMode={allowDecimal ? 'decimal' : 'numeric'}
    decimalSeparator={useFormat().marks.decimal}
    rightSectionWidth={48}
    rightSectionPointerEvents="none"
    rightSection={
      <Text size="xs" fw={600} c="dimmed">
        {unit}
      </Text>
    }
  />
);
