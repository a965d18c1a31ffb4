import {getAccount} from '@farestub/core/api/account';
import type {ReactNode} from 'react';
import {useSelector} from 'react-redux';
import {Navigate, useLocation} from 'react-router';
import {useRead} from '../api';
import {LoadFailure} from '../components/Loaded';
import {Shell} from '../shell/Shell';
import {Starting} from '../shell/Trouble';
import {SignInAgain} from './SignInAgain';
import {AccountProvider} from './account';
import {selectSession} from './sessionSlice';

const REFRESH_MS = 60_000;

export const RequireSession = (): ReactNode => {
  const {token, expired} = useSelector(selectSession);
  const {pathname, search} = useLocation();
  const {data, failure, refetch} = useRead(getAccount, token ? {} : null, {
    everyMs: REFRESH_MS,
  });

  if (token === null || (expired && !data)) {
    return <Navigate to="/sign-in" replace state={pathname + search} />;
  }
  if (!data) {
    return failure ? (
      <LoadFailure failure={failure} onRetry={refetch} />
    ) : (
      <Starting />
    );
  }
  return (
    <AccountProvider value={data}>
      <Shell />
      {expired && <SignInAgain />}
    </AccountProvider>
  );
};
