import {Anchor, Box, Group, Stack, Text, Title} from '@mantine/core';
import {IconChevronLeft} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {Link} from 'react-router';

interface Props {
  title: string;
  /** Beside the title. */
  badge?: ReactNode;
  description?: ReactNode;
  actions?: ReactNode;
  back?: {to: string; label: string};
  children: ReactNode;
}

export const Page = ({
  title,
  badge,
  description,
  actions,
  back,
  children,
}: Props): ReactNode => (
  <Stack gap="lg">
    <title>{`${title} · Farestub`}</title>
    <Group justify="space-between" align="flex-end" gap="sm">
      <Box flex="1 1 20rem" miw={0}>
        {back && (
          <Anchor
            component={Link}
            to={back.to}
            size="sm"
            display="inline-block"
            mb={6}>
            <Group component="span" gap={2} ml={-4}>
              <IconChevronLeft size={18} aria-hidden />
              {back.label}
            </Group>
          </Anchor>
        )}
        <Group gap="sm">
          <Title order={1} miw={0}>
            {title}
          </Title>
          {badge}
        </Group>
        {description && (
          <Text c="dimmed" size="sm" mt={4} maw="46rem">
            {description}
          </Text>
        )}
      </Box>
      {actions && <Group gap="xs">{actions}</Group>}
    </Group>
    {children}
  </Stack>
);
