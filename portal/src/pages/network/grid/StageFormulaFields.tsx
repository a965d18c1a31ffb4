import {SimpleGrid} from '@mantine/core';
import type {GetInputPropsReturnType} from '@mantine/form';
import type {ReactNode} from 'react';
import {AmountInput} from '../../../forms';

interface Props {
  getInputProps: (
    field: 'baseFare' | 'perStageFare',
  ) => GetInputPropsReturnType;
}

export const StageFormulaFields = ({getInputProps}: Props): ReactNode => (
  <SimpleGrid cols={2}>
    <AmountInput
      label="Base fare"
      description="For a ride to the next stage."
      data-autofocus
      {...getInputProps('baseFare')}
    />
    <AmountInput
      label="Each further stage"
      description="0 makes it a flat fare."
      {...getInputProps('perStageFare')}
    />
  </SimpleGrid>
);
