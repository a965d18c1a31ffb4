import type {Inspection} from '@farestub/core/model';
import {Badge} from '@mantine/core';
import type {ReactNode} from 'react';

/** How an inspector's count compares with the tickets. */
export const HeadCount = ({
  headCount,
  onBoard,
}: Pick<Inspection, 'headCount' | 'onBoard'>): ReactNode => {
  const extra = headCount - onBoard;
  if (extra === 0) {
    return <Badge color="green">Matches</Badge>;
  }
  return extra > 0 ? (
    <Badge color="red">{extra} without a ticket</Badge>
  ) : (
    <Badge color="yellow">{-extra} fewer on board</Badge>
  );
};
