import {resetPassword} from '@farestub/core/api/account';
import type {ReactNode} from 'react';
import {Navigate} from 'react-router';
import {useWrite} from '../../api';
import {TextLink} from '../../components';
import {NewPasswordField} from '../../forms';
import {AuthCard, AuthForm} from '../../session/AuthCard';
import {useEnter, useLinkToken} from './useEnter';

export const ResetPassword = (): ReactNode => {
  const token = useLinkToken();
  const reset = useWrite(resetPassword);
  const enter = useEnter();
  if (token === '') {
    return <Navigate to="/forgot" replace />;
  }
  return (
    <AuthCard
      title="Choose a new password"
      description="This signs you out everywhere else."
      footer={<TextLink to="/forgot">Ask for a new link</TextLink>}>
      <AuthForm
        key={token}
        submitLabel="Save and sign in"
        schema={resetPassword.body}
        initialValues={{token, password: ''}}
        onSubmit={body => reset({body}).then(enter)}>
        {form => (
          <NewPasswordField autoFocus {...form.getInputProps('password')} />
        )}
      </AuthForm>
    </AuthCard>
  );
};
