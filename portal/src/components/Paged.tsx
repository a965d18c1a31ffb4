import {Group, Pagination, Text} from '@mantine/core';
import {useRef} from 'react';
import type {ReactNode} from 'react';
import {Navigate, useLocation} from 'react-router';
import {useFormat} from '../hooks/useFormat';
import {useListQuery, useUrlParams, withChanges} from '../hooks/useUrlParams';

interface Props {
  /** Rows over all pages. */
  total: number;
  children: ReactNode;
}

/** One page of a list, over the control that turns the pages that `useListQuery` reads. */
export const Paged = ({total, children}: Props): ReactNode => {
  const top = useRef<HTMLDivElement>(null);
  const {page, pageSize} = useListQuery();
  const [, setParams] = useUrlParams();
  const {search} = useLocation();
  const {number} = useFormat();
  const pages = Math.max(1, Math.ceil(total / pageSize));

  if (page > pages) {
    return <Navigate replace to={`?${withChanges(search, {page: pages})}`} />;
  }
  return (
    <div ref={top} style={{scrollMarginTop: '9rem'}}>
      {children}
      {pages > 1 && (
        <Group
          component="nav"
          aria-label="Pages"
          justify="space-between"
          px="lg"
          py="sm"
          style={{borderTop: '1px solid var(--fs-border)'}}>
          <Text size="sm" c="dimmed" role="status">
            {number((page - 1) * pageSize + 1)}–
            {number(Math.min(page * pageSize, total))} of {number(total)}
          </Text>
          <Pagination
            total={pages}
            value={page}
            radius="sm"
            gap={4}
            onChange={next => {
              setParams({page: next});
              top.current?.scrollIntoView();
            }}
            getItemProps={item => ({'aria-label': `Page ${item}`})}
            getControlProps={control => ({
              'aria-label': `Go to ${control} page`,
            })}
          />
        </Group>
      )}
    </div>
  );
};
