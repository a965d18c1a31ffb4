import {Anchor} from '@mantine/core';
import type {AnchorProps} from '@mantine/core';
import type {ReactNode} from 'react';
import {Link} from 'react-router';

interface Props extends AnchorProps {
  to: string;
  children: ReactNode;
}

export const TextLink = (props: Props): ReactNode => (
  <Anchor component={Link} size="sm" {...props} />
);
