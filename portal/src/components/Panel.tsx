import {Box, Group, Paper, Text, Title} from '@mantine/core';
import type {ReactNode} from 'react';

interface Props {
  title?: string;
  description?: ReactNode;
  /** Buttons, or a list's search and filters. */
  actions?: ReactNode;
  /** The content runs to the edges, as a table does. */
  flush?: boolean;
  children: ReactNode;
}

export const Panel = ({
  title,
  description,
  actions,
  flush = false,
  children,
}: Props): ReactNode => {
  const hasHeader = Boolean(title ?? actions);
  return (
    <Paper withBorder radius="lg" miw={0} style={{overflow: 'clip'}}>
      {hasHeader && (
        <Group justify="space-between" gap="sm" px="lg" py="md">
          {title && (
            <Box flex="1 1 12rem" miw={0}>
              <Title order={2}>{title}</Title>
              {description && (
                <Text c="dimmed" size="sm">
                  {description}
                </Text>
              )}
            </Box>
          )}
          {actions}
        </Group>
      )}
      {flush ? (
        children
      ) : (
        <Box p="lg" pt={hasHeader ? 0 : 'lg'}>
          {children}
        </Box>
      )}
    </Paper>
  );
};
