import {listFlags} from '@farestub/core/api/flags';
import {Badge} from '@mantine/core';
import type {ReactNode} from 'react';
import {useRead} from '../api';

const REFRESH_MS = 30_000;

export const AttentionCount = (): ReactNode => {
  const {data} = useRead(
    listFlags,
    {query: {status: 'open', page: 1, pageSize: 1}},
    {everyMs: REFRESH_MS},
  );
  const open = data?.open ?? 0;
  return (
    open > 0 && (
      <Badge color="red" px={8} ml="auto" mr={-4}>
        {open > 99 ? '99+' : open}
      </Badge>
    )
  );
};
