import type {ReactNode} from 'react';
import {Navigate, createBrowserRouter} from 'react-router';
import {networkRoutes} from './pages/network/routes';
import {RequireSession} from './session/RequireSession';
import {isSetUp, useAccount} from './session/account';
import {Crashed, NotFound, Starting} from './shell/Trouble';
import {lazyPage} from './shell/navItem';

const Home = (): ReactNode => (
  <Navigate to={isSetUp(useAccount()) ? '/fleet' : '/start'} replace />
);

const publicPages = [
  lazyPage('sign-in', () => import('./pages/auth/SignIn'), 'SignIn'),
  lazyPage(
    'forgot',
    () => import('./pages/auth/ForgotPassword'),
    'ForgotPassword',
  ),
  lazyPage(
    'reset',
    () => import('./pages/auth/ResetPassword'),
    'ResetPassword',
  ),
  lazyPage(
    'accept',
    () => import('./pages/auth/AcceptInvitation'),
    'AcceptInvitation',
  ),
];

const operatorPages = [
  {index: true, Component: Home},
  ...networkRoutes,
  {path: '*', Component: NotFound},
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: Crashed,
      HydrateFallback: Starting,
      children: [
        ...publicPages,
        {
          Component: RequireSession,
          // A page that fails leaves the navigation standing.
          children: [{ErrorBoundary: Crashed, children: operatorPages}],
        },
      ],
    },
  ],
  {basename: import.meta.env.BASE_URL.replace(/\/$/, '')},
);
