import {acceptInvitation, readInvitation} from '@farestub/core/api/account';
import {TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {useRead, useWrite} from '../../api';
import {Loaded, TextLink} from '../../components';
import {NewPasswordField} from '../../forms';
import {AuthCard, AuthForm} from '../../session/AuthCard';
import {useEnter, useLinkToken} from './useEnter';

export const AcceptInvitation = (): ReactNode => {
  const token = useLinkToken();
  const invitation = useRead(readInvitation, token ? {body: {token}} : null);
  const accept = useWrite(acceptInvitation);
  const enter = useEnter();

  if (token === '' || invitation.failure?.code === 'linkExpired') {
    return (
      <AuthCard
        title="This invitation no longer works"
        description="It has been used, withdrawn or left too long. Ask an administrator to invite you again."
        footer={<TextLink to="/sign-in">Go to sign-in</TextLink>}
      />
    );
  }
  return (
    <AuthCard
      title={`Join ${invitation.data?.operatorName ?? 'your operator'}`}
      description="You are invited to be an administrator.">
      <Loaded reading={invitation}>
        {({email}) => (
          <AuthForm
            key={token}
            submitLabel="Create account"
            schema={acceptInvitation.body}
            initialValues={{token, name: '', password: ''}}
            onSubmit={body => accept({body}).then(enter)}>
            {form => (
              <>
                <TextInput
                  label="E-mail"
                  variant="filled"
                  autoComplete="username"
                  value={email}
                  readOnly
                />
                <TextInput
                  label="Your name"
                  autoComplete="name"
                  autoFocus
                  {...form.getInputProps('name')}
                />
                <NewPasswordField
                  label="Password"
                  {...form.getInputProps('password')}
                />
              </>
            )}
          </AuthForm>
        )}
      </Loaded>
    </AuthCard>
  );
};
