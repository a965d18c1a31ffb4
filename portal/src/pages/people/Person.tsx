import {Avatar, Group} from '@mantine/core';
import type {ReactNode} from 'react';
import {TwoLines} from '../../components';

export const Person = ({
  name,
  detail,
}: {
  name: string;
  detail: string;
}): ReactNode => (
  <Group gap="sm" wrap="nowrap">
    <Avatar name={name} color="brand" size={36} aria-hidden />
    <TwoLines top={name} bottom={detail} />
  </Group>
);
