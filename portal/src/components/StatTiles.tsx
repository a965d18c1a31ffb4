import {Group, Paper, SimpleGrid, Text} from '@mantine/core';
import type {TablerIcon} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import type {ToneName} from '../theme/palette';
import {IconDisc} from './IconDisc';

export interface Stat {
  label: string;
  value: string;
  note?: string;
  icon: TablerIcon;
  tone?: ToneName;
}

/** Returns one font size for all `stats`, at which the longest value fits its tile. */
const getValueFontSize = (stats: Stat[]): string => {
  const maxLength = Math.max(...stats.map(({value}) => value.length));
  return `min(2rem, ${Math.floor(150 / maxLength)}cqi)`;
};

export const StatTiles = ({stats}: {stats: Stat[]}): ReactNode => (
  <SimpleGrid cols={{base: 2, sm: stats.length}} spacing="sm">
    {stats.map(({label, value, note, icon, tone}) => (
      <Paper
        key={label}
        role="group"
        aria-label={label}
        withBorder
        radius="lg"
        p="md"
        style={{containerType: 'inline-size'}}>
        <Group justify="space-between" gap={4} wrap="nowrap">
          <Text size="sm" fw={600} c="dimmed">
            {label}
          </Text>
          <IconDisc icon={icon} tone={tone} />
        </Group>
        <Text fw={800} lh="2.5rem" style={{fontSize: getValueFontSize(stats)}}>
          {value}
        </Text>
        {note && (
          <Text size="xs" c="dimmed">
            {note}
          </Text>
        )}
      </Paper>
    ))}
  </SimpleGrid>
);
