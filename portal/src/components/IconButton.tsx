import {ActionIcon, Tooltip} from '@mantine/core';
import type {ActionIconProps} from '@mantine/core';
import type {TablerIcon} from '@tabler/icons-react';
import type {ReactNode} from 'react';

interface Props extends ActionIconProps {
  icon: TablerIcon;
  /** Names the action and its object: "Edit Ana Reyes". */
  label: string;
  onClick: () => void;
}

export const IconButton = ({icon: Icon, label, ...rest}: Props): ReactNode => (
  <Tooltip label={label} openDelay={300} multiline maw={320}>
    <ActionIcon aria-label={label} {...rest}>
      <Icon size={20} aria-hidden />
    </ActionIcon>
  </Tooltip>
);
