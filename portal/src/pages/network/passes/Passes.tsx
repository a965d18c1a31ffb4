import {deletePass, getPass, listPasses} from '@farestub/core/api/network';
import type {SavedPass} from '@farestub/core/api/network';
import type {Pass} from '@farestub/core/model';
import {createBlankPass, standingOf} from '@farestub/core/passes';
import type {PassStanding} from '@farestub/core/passes';
import {Badge} from '@mantine/core';
import {IconId, IconPencil, IconTrash} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {newId, useRead, useReadNow, useWrite} from '../../../api';
import {
  AddButton,
  EmptyState,
  IconButton,
  Page,
  PagedTable,
  Panel,
  SearchInput,
  TwoLines,
  confirm,
  notifyFailure,
} from '../../../components';
import type {Column} from '../../../components';
import {useFormat, useListQuery} from '../../../hooks';
import {PASS_KINDS, PassForm} from './PassForm';
import type {PassRecord} from './PassForm';

const STANDINGS: Record<PassStanding, ReactNode> = {
  valid: <Badge color="green">Valid</Badge>,
  notYetValid: <Badge color="yellow">Not valid yet</Badge>,
  expired: <Badge color="gray">Expired</Badge>,
};

const createBlankPassRecord = (today: string): PassRecord => ({
  pass: createBlankPass(newId(), today),
  version: null,
  routes: [],
});

export const Passes = (): ReactNode => {
  const {day, count, today} = useFormat();
  const passes = useRead(listPasses, {query: useListQuery()});
  const read = useReadNow(getPass);
  const remove = useWrite(deletePass);
  const [editing, setEditing] = useState<PassRecord>();

  const askToDelete = ({id, number}: Pass): void =>
    confirm({
      title: `Delete pass ${number}?`,
      body: 'Each phone refuses it from its next sync. Its past rides stay in the reports.',
      confirmLabel: 'Delete',
      danger: true,
      action: () => remove({params: {id}}),
      done: 'Pass deleted',
    });

  const columns: Column<SavedPass>[] = [
    {
      header: 'Number',
      cell: ({pass}) => <TwoLines top={pass.number} bottom={pass.holderNote} />,
    },
    {
      header: 'Kind',
      cell: ({pass}) => (
        <TwoLines
          top={PASS_KINDS[pass.kind]}
          bottom={
            pass.allRoutes ? 'All routes' : count(pass.routeIds.length, 'route')
          }
        />
      ),
    },
    {
      header: 'First day',
      wideOnly: true,
      cell: ({pass}) => day(pass.validFrom),
    },
    {header: 'Last day', cell: ({pass}) => day(pass.validTo)},
    {header: 'Status', cell: ({pass}) => STANDINGS[standingOf(pass, today())]},
  ];

  return (
    <Page
      title="Passes"
      description="A pass covers one rider once a trip, at no charge. Phones check it without a connection."
      actions={
        <AddButton onClick={() => setEditing(createBlankPassRecord(today()))}>
          New pass
        </AddButton>
      }>
      <Panel flush actions={<SearchInput label="Search number or holder" />}>
        <PagedTable
          label="Passes"
          reading={passes}
          columns={columns}
          rowKey={({pass}) => pass.id}
          actions={({pass}) => (
            <>
              <IconButton
                icon={IconPencil}
                label={`Edit ${pass.number}`}
                onClick={() =>
                  read({params: {id: pass.id}}).then(setEditing, notifyFailure)
                }
              />
              <IconButton
                icon={IconTrash}
                label={`Delete ${pass.number}`}
                onClick={() => askToDelete(pass)}
              />
            </>
          )}
          empty={
            <EmptyState
              icon={IconId}
              title="No passes yet"
              hint="Choose New pass to enter a monthly or concession pass that you have issued."
            />
          }
        />
      </Panel>
      {editing && (
        <PassForm
          key={editing.pass.id}
          {...editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
};
