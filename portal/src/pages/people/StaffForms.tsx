import {
  createStaff,
  staffDetailsSchema,
  staffPasswordField,
  updateStaff,
} from '@farestub/core/api/people';
import type {StaffDetails, StaffMember} from '@farestub/core/api/people';
import {NativeSelect, SimpleGrid, Text, TextInput} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import type {ReactNode} from 'react';
import {useWrite} from '../../api';
import {FormModal, NewPasswordField} from '../../forms';

export const ROLE_LABELS: Record<StaffDetails['role'], string> = {
  conductor: 'Conductor',
  driver: 'Driver',
};

const ROLES = Object.entries(ROLE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const newPasswordSchema = createStaff.body.pick({password: true});

const DetailFields = ({
  getInputProps,
}: Pick<UseFormReturnType<StaffDetails>, 'getInputProps'>): ReactNode => (
  <>
    <TextInput
      label="Name"
      autoComplete="off"
      data-autofocus
      {...getInputProps('name')}
    />
    <SimpleGrid cols={2}>
      <TextInput
        label="Staff ID"
        description="A badge or payroll number."
        autoComplete="off"
        {...getInputProps('staffId')}
      />
      <NativeSelect label="Role" data={ROLES} {...getInputProps('role')} />
    </SimpleGrid>
  </>
);

export const AddStaff = ({onClose}: {onClose: () => void}): ReactNode => {
  const create = useWrite(createStaff);
  return (
    <FormModal
      title="Add a conductor or driver"
      submitLabel="Add"
      done="Added. They can sign in on a phone now."
      schema={createStaff.body}
      initialValues={{name: '', staffId: '', role: 'conductor', password: ''}}
      onSubmit={body => create({body})}
      onClose={onClose}>
      {({getInputProps}) => (
        <>
          <DetailFields getInputProps={getInputProps} />
          <NewPasswordField
            label="Password"
            rule={staffPasswordField}
            {...getInputProps('password')}
          />
        </>
      )}
    </FormModal>
  );
};

interface Props {
  member: StaffMember;
  onClose: () => void;
}

export const EditStaff = ({member, onClose}: Props): ReactNode => {
  const update = useWrite(updateStaff);
  return (
    <FormModal
      title={`Edit ${member.name}`}
      submitLabel="Save"
      done="Saved"
      schema={staffDetailsSchema}
      initialValues={member}
      onSubmit={body => update({params: {id: member.id}, body})}
      onClose={onClose}>
      {({getInputProps}) => <DetailFields getInputProps={getInputProps} />}
    </FormModal>
  );
};

export const SetStaffPassword = ({member, onClose}: Props): ReactNode => {
  const update = useWrite(updateStaff);
  return (
    <FormModal
      title={`Set ${member.name}'s password`}
      submitLabel="Set password"
      done="Password set"
      schema={newPasswordSchema}
      initialValues={{password: ''}}
      onSubmit={body => update({params: {id: member.id}, body})}
      onClose={onClose}>
      {({getInputProps}) => (
        <>
          <Text size="sm">
            The old one stops working on each phone when that phone next syncs.
          </Text>
          <NewPasswordField
            rule={staffPasswordField}
            data-autofocus
            {...getInputProps('password')}
          />
        </>
      )}
    </FormModal>
  );
};
