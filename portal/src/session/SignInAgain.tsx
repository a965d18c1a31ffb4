import {adminLogin} from '@farestub/core/api/account';
import {Anchor, Box} from '@mantine/core';
import type {ReactNode} from 'react';
import {useDispatch} from 'react-redux';
import {useWrite} from '../api';
import {PasswordField} from '../forms/PasswordField';
import {AuthCard, AuthForm} from './AuthCard';
import {useAccount} from './account';
import {signedIn, signedOut} from './sessionSlice';

const show = (dialog: HTMLDialogElement | null): void => dialog?.showModal();

/** Covers the page, and any dialog on it, so that an expired session loses nothing typed. */
export const SignInAgain = (): ReactNode => {
  const {email} = useAccount().admin;
  const logIn = useWrite(adminLogin);
  const dispatch = useDispatch();
  return (
    <Box
      component="dialog"
      ref={show}
      onClose={event => show(event.currentTarget)}
      aria-label="Your session has ended"
      miw="100%"
      mih="100%"
      p={0}
      bd={0}
      c="inherit">
      <AuthCard
        title="Your session has ended"
        description={`Sign in as ${email} to go on where you left off.`}
        footer={
          <Anchor
            component="button"
            size="sm"
            onClick={() => dispatch(signedOut())}>
            Sign out
          </Anchor>
        }>
        <AuthForm
          submitLabel="Sign in"
          schema={adminLogin.body}
          initialValues={{email, password: ''}}
          onSubmit={async body => {
            dispatch(signedIn((await logIn({body})).token));
          }}>
          {form => <PasswordField {...form.getInputProps('password')} />}
        </AuthForm>
      </AuthCard>
    </Box>
  );
};
