import {Stack, Text} from '@mantine/core';
import type {TablerIcon} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import type {ToneName} from '../theme/palette';
import {IconDisc} from './IconDisc';

interface Props {
  icon: TablerIcon;
  tone?: ToneName;
  title: string;
  /** What to do next. */
  hint?: ReactNode;
  action?: ReactNode;
}

export const EmptyState = ({
  icon,
  tone = 'gray',
  title,
  hint,
  action,
}: Props): ReactNode => (
  <Stack align="center" ta="center" gap="sm" px="lg" py={48}>
    <IconDisc icon={icon} tone={tone} size={64} />
    <div>
      <Text fw={700}>{title}</Text>
      {hint && (
        <Text c="dimmed" size="sm" maw="28rem" mt={2}>
          {hint}
        </Text>
      )}
    </div>
    {action}
  </Stack>
);
