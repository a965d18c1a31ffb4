import {adminLogin} from '@farestub/core/api/account';
import {TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {useWrite} from '../../api';
import {TextLink} from '../../components';
import {PasswordField} from '../../forms';
import {AuthCard, AuthForm} from '../../session/AuthCard';
import {useEnter} from './useEnter';

export const SignIn = (): ReactNode => {
  const logIn = useWrite(adminLogin);
  const enter = useEnter();
  return (
    <AuthCard
      title="Sign in"
      description="For an operator's administrators. Conductors and drivers sign in on the phone."
      footer={<TextLink to="/forgot">Forgot your password?</TextLink>}>
      <AuthForm
        submitLabel="Sign in"
        schema={adminLogin.body}
        initialValues={{email: '', password: ''}}
        onSubmit={body => logIn({body}).then(enter)}>
        {form => (
          <>
            <TextInput
              label="E-mail"
              type="email"
              autoComplete="username"
              autoFocus
              {...form.getInputProps('email')}
            />
            <PasswordField {...form.getInputProps('password')} />
          </>
        )}
      </AuthForm>
    </AuthCard>
  );
};
