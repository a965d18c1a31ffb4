import {deleteRoute, getSettings, listRoutes} from '@farestub/core/api/network';
import type {RouteRow} from '@farestub/core/api/network';
import {Button, Checkbox, NativeSelect} from '@mantine/core';
import {
  IconFileImport,
  IconPlus,
  IconRoute,
  IconTrash,
} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {Link} from 'react-router';
import {useRead, useWrite} from '../../api';
import {
  EmptyState,
  IconButton,
  Page,
  PagedTable,
  Panel,
  SearchInput,
  TextLink,
  confirm,
} from '../../components';
import type {Column} from '../../components';
import {choiceOf, useFormat, useListQuery, useUrlParams} from '../../hooks';
import {useAccount} from '../../session/account';
import {FareSummary, RouteCode} from './RouteParts';
import {groupOptions, routeTitle} from './labels';

const DeleteButton = ({route}: {route: RouteRow}): ReactNode => {
  const remove = useWrite(deleteRoute);
  return (
    <IconButton
      icon={IconTrash}
      label={`Delete ${route.code}`}
      onClick={() =>
        confirm({
          title: `Delete ${routeTitle(route)}?`,
          body: 'Its stages and fares leave every phone at the next sync. Its past trips stay in the reports.',
          confirmLabel: 'Delete',
          danger: true,
          action: () => remove({params: {id: route.id}}),
          done: 'Route deleted',
        })
      }
    />
  );
};

export const RouteList = (): ReactNode => {
  const {counts} = useAccount();
  const {count} = useFormat();
  const [params, setParams] = useUrlParams();
  const groupId = params.group;
  const fares = choiceOf(['none'], params.fares);
  const routes = useRead(listRoutes, {
    query: {...useListQuery(), groupId, fares},
  });
  const groups = useRead(getSettings, {}).data?.settings.groups ?? [];

  const columns: Column<RouteRow>[] = [
    {header: 'Code', width: 1, cell: ({code}) => <RouteCode code={code} />},
    {
      header: 'Name',
      cell: ({id, name}) => (
        <TextLink to={`/routes/${id}`} style={{overflowWrap: 'anywhere'}}>
          {name}
        </TextLink>
      ),
    },
    {
      header: 'Group',
      wideOnly: true,
      cell: route => groups.find(({id}) => id === route.groupId)?.name ?? '–',
    },
    {
      header: 'Fares',
      width: '9rem',
      cell: route => <FareSummary route={route} hasFares={route.hasFares} />,
    },
    {
      header: 'Stages',
      numeric: true,
      width: 1,
      cell: route => route.stageCount,
    },
  ];

  return (
    <Page
      title="Routes"
      description={`${count(counts.routes, 'route')}. Phones take a change at their next sync, and an open trip keeps the fares that it started with.`}
      actions={
        <>
          <Button
            component={Link}
            to="/import"
            variant="default"
            leftSection={<IconFileImport size={18} aria-hidden />}>
            Import routes
          </Button>
          <Button
            component={Link}
            to="/routes/new"
            leftSection={<IconPlus size={18} aria-hidden />}>
            New route
          </Button>
        </>
      }>
      <Panel
        flush
        actions={
          counts.routes > 0 && (
            <>
              <SearchInput label="Search code or name" />
              <Checkbox
                ml="auto"
                label="Without fares"
                checked={fares === 'none'}
                onChange={event =>
                  setParams({
                    fares: event.currentTarget.checked ? 'none' : null,
                  })
                }
              />
              {(groups.length > 0 || groupId) && (
                <NativeSelect
                  aria-label="Group"
                  maw="16rem"
                  data={groupOptions(groups, 'All groups')}
                  value={groupId ?? ''}
                  onChange={event =>
                    setParams({group: event.currentTarget.value || null})
                  }
                />
              )}
            </>
          )
        }>
        <PagedTable
          label="Routes"
          reading={routes}
          isFiltered={groupId !== undefined || fares !== undefined}
          columns={columns}
          rowKey={route => route.id}
          actions={route => <DeleteButton route={route} />}
          empty={
            <EmptyState
              icon={IconRoute}
              title="No routes yet"
              hint="Bring them in from a GTFS feed or a spreadsheet, or enter one with New route."
              action={
                <Button component={Link} to="/import">
                  Import from a file
                </Button>
              }
            />
          }
        />
      </Panel>
    </Page>
  );
};
