import {ThemeIcon} from '@mantine/core';
import type {TablerIcon} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import type {ToneName} from '../theme/palette';

interface Props {
  icon: TablerIcon;
  tone?: ToneName;
  size?: number;
}

export const IconDisc = ({
  icon: Icon,
  tone = 'brand',
  size = 36,
}: Props): ReactNode => (
  <ThemeIcon variant="light" color={tone} size={size} radius={size} aria-hidden>
    <Icon size={size * 0.55} />
  </ThemeIcon>
);
