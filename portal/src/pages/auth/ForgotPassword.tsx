import {forgotPassword} from '@farestub/core/api/account';
import {Alert, TextInput} from '@mantine/core';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useWrite} from '../../api';
import {TextLink} from '../../components';
import {AuthCard, AuthForm} from '../../session/AuthCard';

export const ForgotPassword = (): ReactNode => {
  const askForLink = useWrite(forgotPassword);
  const [sentTo, setSentTo] = useState<string>();
  return (
    <AuthCard
      title="Reset your password"
      description="You get a link by mail, to choose a new one."
      footer={<TextLink to="/sign-in">Back to sign-in</TextLink>}>
      {sentTo ? (
        <Alert color="green" title="Check your mail">
          If {sentTo} is an administrator's address, a link is on its way.
        </Alert>
      ) : (
        <AuthForm
          submitLabel="Mail me a link"
          schema={forgotPassword.body}
          initialValues={{email: ''}}
          onSubmit={async body => {
            await askForLink({body});
            setSentTo(body.email);
          }}>
          {form => (
            <TextInput
              label="E-mail"
              type="email"
              autoComplete="username"
              autoFocus
              {...form.getInputProps('email')}
            />
          )}
        </AuthForm>
      )}
    </AuthCard>
  );
};
