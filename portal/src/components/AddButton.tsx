import {Button} from '@mantine/core';
import type {ButtonProps} from '@mantine/core';
import {IconPlus} from '@tabler/icons-react';
import type {ReactNode} from 'react';

export const AddButton = (
  props: ButtonProps & {onClick: () => void},
): ReactNode => (
  <Button leftSection={<IconPlus size={18} aria-hidden />} {...props} />
);
