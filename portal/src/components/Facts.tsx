import {SimpleGrid, Text} from '@mantine/core';
import type {SimpleGridProps} from '@mantine/core';
import type {ReactNode} from 'react';

interface Props {
  /** Values by their labels. One that is empty or `null` is left out. */
  facts: Record<string, ReactNode>;
  cols?: SimpleGridProps['cols'];
}

export const Facts = ({facts, cols = 2}: Props): ReactNode => (
  <SimpleGrid component="dl" cols={cols} verticalSpacing="sm" m={0}>
    {Object.entries(facts)
      .filter(([, value]) => (value ?? '') !== '')
      .map(([label, value]) => (
        <div key={label}>
          <Text component="dt" size="xs" c="dimmed">
            {label}
          </Text>
          <Text component="dd" size="sm" fw={600}>
            {value}
          </Text>
        </div>
      ))}
  </SimpleGrid>
);
