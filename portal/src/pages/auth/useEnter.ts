import type {AdminSession} from '@farestub/core/api/account';
import {useDispatch} from 'react-redux';
import {useLocation, useNavigate} from 'react-router';
import {signedIn} from '../../session/sessionSlice';

/** Takes up a new session, and goes to the page that asked for one. */
export const useEnter = (): ((session: AdminSession) => Promise<void>) => {
  const dispatch = useDispatch();
  const navigate = useNavigate();
  const wanted: unknown = useLocation().state;
  return async ({token}) => {
    dispatch(signedIn(token));
    await navigate(typeof wanted === 'string' ? wanted : '/', {replace: true});
  };
};

/** A mailed link keeps its token after the `#`, which no server or log sees. */
export const useLinkToken = (): string =>
  new URLSearchParams(useLocation().hash.slice(1)).get('token') ?? '';
