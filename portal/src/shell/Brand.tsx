import {Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import classes from './Shell.module.css';

export const Brand = (): ReactNode => (
  <Group gap={10} wrap="nowrap">
    <span className={classes.mark} />
    <Text component="span" fz={20} fw={800} lts="-0.02em">
      Farestub
    </Text>
  </Group>
);
