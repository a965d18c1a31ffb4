import type {RouteChange} from '@farestub/core/import';
import {hasFares} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import {createSearch} from '@farestub/core/text';
import {Anchor, Badge, Text} from '@mantine/core';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {
  DataTable,
  NoMatch,
  Paged,
  Panel,
  SearchInput,
  Segments,
} from '../../../components';
import type {Column} from '../../../components';
import {useFormat, useListQuery, useUrlParams} from '../../../hooks';
import {FareSummary, RouteCode} from '../RouteParts';
import {routeTitle} from '../labels';
import {RouteDialog} from './RouteDialog';
import {differencesOf} from './differences';
import type {Previewed} from './useImport';

const ACTIONS = {add: 'New', update: 'Changed', unchanged: 'Unchanged'};
const TONES = {add: 'green', update: 'yellow', unchanged: 'gray'};

export const ChangeList = ({
  preview: {changes},
  before,
}: Previewed): ReactNode => {
  const {count} = useFormat();
  const {page, pageSize, search = ''} = useListQuery();
  const [{show}] = useUrlParams();
  const [opened, setOpened] = useState<PackedRoute>();
  const find = useMemo(
    () => createSearch(changes, ({route}) => routeTitle(route)),
    [changes],
  );
  const found = find(search).filter(({action}) => !show || action === show);

  const columns: Column<RouteChange>[] = [
    {
      header: 'Code',
      width: 1,
      cell: ({route}) => <RouteCode code={route.code} />,
    },
    {
      header: 'Name',
      cell: ({route}) => (
        <Anchor
          component="button"
          size="sm"
          ta="start"
          style={{overflowWrap: 'anywhere'}}
          onClick={() => setOpened(route)}>
          {route.name}
        </Anchor>
      ),
    },
    {
      header: 'Change',
      width: '18%',
      cell: ({action, route}) => {
        const former = action === 'update' && before.get(route.id);
        return (
          <>
            <Badge color={TONES[action]}>{ACTIONS[action]}</Badge>
            {former && (
              <Text size="xs" c="dimmed">
                {differencesOf(former, route, count).join(', ')}
              </Text>
            )}
          </>
        );
      },
    },
    {
      header: 'Fares',
      width: '8rem',
      cell: ({route}) => (
        <FareSummary route={route} hasFares={hasFares(route)} />
      ),
    },
    {
      header: 'Stages',
      numeric: true,
      width: 1,
      cell: ({route}) => route.stages.length,
    },
  ];

  return (
    <Panel
      flush
      title="Routes"
      description="Open one to see its stages and fares."
      actions={
        changes.length > 1 && (
          <>
            <SearchInput label="Search code or name" />
            <Segments
              label="Show"
              param="show"
              options={{all: 'All', ...ACTIONS}}
            />
          </>
        )
      }>
      <Paged total={found.length}>
        <DataTable
          label="Routes to import"
          columns={columns}
          rows={found.slice((page - 1) * pageSize, page * pageSize)}
          rowKey={({route}) => route.id}
          empty={<NoMatch />}
        />
      </Paged>
      {opened && (
        <RouteDialog route={opened} onClose={() => setOpened(undefined)} />
      )}
    </Panel>
  );
};
