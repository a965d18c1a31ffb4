import {inviteAdmin} from '@farestub/core/api/account';
import {Button, TextInput} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {IconMail} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useWrite} from '../../api';
import {AddButton, Page} from '../../components';
import {FormModal} from '../../forms';
import {useAccount} from '../../session/account';
import {AdminsPanel} from './AdminsPanel';
import {AddStaff} from './StaffForms';
import {StaffPanel} from './StaffPanel';

const InviteForm = ({onClose}: {onClose: () => void}): ReactNode => {
  const invite = useWrite(inviteAdmin);
  return (
    <FormModal
      title="Invite an administrator"
      submitLabel="Send invitation"
      done="Invitation sent"
      schema={inviteAdmin.body}
      initialValues={{email: ''}}
      onSubmit={body => invite({body})}
      onClose={onClose}>
      {form => (
        <TextInput
          label="E-mail"
          description="They get a link, and choose their own password."
          type="email"
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('email')}
        />
      )}
    </FormModal>
  );
};

export const People = (): ReactNode => {
  const {operator} = useAccount();
  const [isAdding, adding] = useDisclosure();
  const [isInviting, inviting] = useDisclosure();
  return (
    <Page
      title="People"
      description={
        <>
          Your staff sign in with the operator code <b>{operator.code}</b>.
        </>
      }
      actions={
        <>
          <Button
            variant="default"
            leftSection={<IconMail size={18} aria-hidden />}
            onClick={inviting.open}>
            Invite administrator
          </Button>
          <AddButton onClick={adding.open}>Add staff</AddButton>
        </>
      }>
      <StaffPanel />
      <AdminsPanel />
      {isAdding && <AddStaff onClose={adding.close} />}
      {isInviting && <InviteForm onClose={inviting.close} />}
    </Page>
  );
};
