import {
  cancelInvitation,
  inviteAdmin,
  listAdmins,
  removeAdmin,
} from '@farestub/core/api/account';
import type {Admin, Invitation} from '@farestub/core/api/account';
import {Badge} from '@mantine/core';
import {IconMailForward, IconTrash} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead, useWrite} from '../../api';
import {DataTable, IconButton, Loaded, Panel, confirm} from '../../components';
import type {Column} from '../../components';
import {useFormat} from '../../hooks';
import {useAccount} from '../../session/account';
import {Person} from './Person';

const InvitationActions = ({id, email}: Invitation): ReactNode => {
  const invite = useWrite(inviteAdmin);
  const cancel = useWrite(cancelInvitation);
  const askToResend = (): void =>
    confirm({
      title: `Invite ${email} again?`,
      body: 'They get a new link, and the old one stops working.',
      confirmLabel: 'Send again',
      action: () => invite({body: {email}}),
      done: 'Invitation sent',
    });
  const askToWithdraw = (): void =>
    confirm({
      title: `Withdraw the invitation to ${email}?`,
      body: 'The link in their mail stops working.',
      confirmLabel: 'Withdraw',
      danger: true,
      action: () => cancel({params: {id}}),
      done: 'Invitation withdrawn',
    });
  return (
    <>
      <IconButton
        icon={IconMailForward}
        label={`Invite ${email} again`}
        onClick={askToResend}
      />
      <IconButton
        icon={IconTrash}
        label={`Withdraw the invitation to ${email}`}
        onClick={askToWithdraw}
      />
    </>
  );
};

const RemoveButton = ({id, name}: Admin): ReactNode => {
  const remove = useWrite(removeAdmin);
  const ask = (): void =>
    confirm({
      title: `Remove ${name}?`,
      body: 'They are signed out of the portal at once, and get no more PIN codes.',
      confirmLabel: 'Remove',
      danger: true,
      action: () => remove({params: {id}}),
      done: `${name} is removed`,
    });
  return <IconButton icon={IconTrash} label={`Remove ${name}`} onClick={ask} />;
};

export const AdminsPanel = (): ReactNode => {
  const ownId = useAccount().admin.id;
  const {dateTime} = useFormat();
  const reading = useRead(listAdmins, {});
  const columns: Column<Admin | Invitation>[] = [
    {
      header: 'Name',
      cell: row =>
        'name' in row ? (
          <Person name={row.name} detail={row.email} />
        ) : (
          <Person
            name={row.email}
            detail={`The link works until ${dateTime(row.expiresAt)}`}
          />
        ),
    },
    {
      header: 'Status',
      cell: row =>
        'name' in row ? (
          <Badge color="green">{row.id === ownId ? 'You' : 'Active'}</Badge>
        ) : (
          <Badge color="yellow">Invited</Badge>
        ),
    },
  ];
  return (
    <Panel
      flush
      title="Administrators"
      description="They can do everything in this portal, and are mailed the codes that set a phone's PIN.">
      <Loaded reading={reading}>
        {({admins, invitations}) => (
          <DataTable
            label="Administrators"
            columns={columns}
            rows={[...admins, ...invitations]}
            rowKey={row => row.id}
            actions={row =>
              'name' in row ? (
                row.id !== ownId && <RemoveButton {...row} />
              ) : (
                <InvitationActions {...row} />
              )
            }
          />
        )}
      </Loaded>
    </Panel>
  );
};
