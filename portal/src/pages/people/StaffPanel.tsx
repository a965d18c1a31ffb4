import {listStaff, updateStaff} from '@farestub/core/api/people';
import type {StaffMember} from '@farestub/core/api/people';
import {Badge} from '@mantine/core';
import {
  IconKey,
  IconPencil,
  IconUserCheck,
  IconUserOff,
  IconUsers,
} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useRead, useWrite} from '../../api';
import {
  Ago,
  EmptyState,
  IconButton,
  PagedTable,
  Panel,
  SearchInput,
  confirm,
} from '../../components';
import type {Column} from '../../components';
import {useListQuery} from '../../hooks';
import {Person} from './Person';
import {EditStaff, ROLE_LABELS, SetStaffPassword} from './StaffForms';

const COLUMNS: Column<StaffMember>[] = [
  {
    header: 'Name',
    cell: ({name, role}) => <Person name={name} detail={ROLE_LABELS[role]} />,
  },
  {header: 'Staff ID', cell: member => member.staffId},
  {
    header: 'Last signed in',
    cell: ({lastSignInAt}) =>
      lastSignInAt ? <Ago instant={lastSignInAt} /> : 'Not yet',
  },
  {
    header: 'Status',
    cell: ({active}) =>
      active ? (
        <Badge color="green">Active</Badge>
      ) : (
        <Badge color="gray">Dismissed</Badge>
      ),
  },
];

const DismissButton = ({member}: {member: StaffMember}): ReactNode => {
  const update = useWrite(updateStaff);
  const {id, name, active} = member;
  const verb = active ? 'Dismiss' : 'Reinstate';
  const ask = (): void =>
    confirm({
      title: `${verb} ${name}?`,
      body: active
        ? 'They can no longer sign in. A phone that is offline learns this when it next syncs. Their sales stay in the reports.'
        : 'They can sign in again with their staff ID and password.',
      confirmLabel: verb,
      danger: active,
      action: () => update({params: {id}, body: {active: !active}}),
      done: `${name} is ${active ? 'dismissed' : 'reinstated'}`,
    });
  return (
    <IconButton
      icon={active ? IconUserOff : IconUserCheck}
      label={`${verb} ${name}`}
      onClick={ask}
    />
  );
};

export const StaffPanel = (): ReactNode => {
  const staff = useRead(listStaff, {query: useListQuery()});
  const [editing, setEditing] = useState<StaffMember>();
  const [rekeying, setRekeying] = useState<StaffMember>();
  return (
    <Panel
      flush
      title="Conductors and drivers"
      description="They sign in on a phone."
      actions={<SearchInput label="Search name or staff ID" />}>
      <PagedTable
        label="Conductors and drivers"
        reading={staff}
        columns={COLUMNS}
        rowKey={member => member.id}
        actions={member => (
          <>
            <IconButton
              icon={IconPencil}
              label={`Edit ${member.name}`}
              onClick={() => setEditing(member)}
            />
            <IconButton
              icon={IconKey}
              label={`Set ${member.name}'s password`}
              onClick={() => setRekeying(member)}
            />
            <DismissButton member={member} />
          </>
        )}
        empty={
          <EmptyState
            icon={IconUsers}
            title="No staff yet"
            hint="Choose Add staff to give a conductor a staff ID and password."
          />
        }
      />
      {editing && (
        <EditStaff member={editing} onClose={() => setEditing(undefined)} />
      )}
      {rekeying && (
        <SetStaffPassword
          member={rekeying}
          onClose={() => setRekeying(undefined)}
        />
      )}
    </Panel>
  );
};
