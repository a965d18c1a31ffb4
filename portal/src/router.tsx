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
  lazyPage('start', () => import('./pages/start/GetStarted'), 'GetStarted'),
  lazyPage('fleet', () => import('./pages/fleet/Fleet'), 'Fleet'),
  lazyPage(
    'attention',
    () => import('./pages/attention/Attention'),
    'Attention',
  ),
  lazyPage('bookings', () => import('./pages/bookings/Bookings'), 'Bookings'),
  lazyPage(
    'bookings/keys',
    () => import('./pages/bookings/SigningKeys'),
    'SigningKeys',
  ),
  lazyPage('sales', () => import('./pages/sales/Sales'), 'Sales'),
  lazyPage('trips', () => import('./pages/sales/Trips'), 'Trips'),
  lazyPage('trips/:id', () => import('./pages/trip/Trip'), 'Trip'),
  lazyPage('cash-ups', () => import('./pages/records/CashUps'), 'CashUps'),
  lazyPage(
    'inspections',
    () => import('./pages/records/Inspections'),
    'Inspections',
  ),
  lazyPage('audit', () => import('./pages/records/AuditTrail'), 'AuditTrail'),
  lazyPage('people', () => import('./pages/people/People'), 'People'),
  lazyPage('devices', () => import('./pages/devices/Devices'), 'Devices'),
  lazyPage('payments', () => import('./pages/payments/Payments'), 'Payments'),
  lazyPage('api-keys', () => import('./pages/apiKeys/ApiKeys'), 'ApiKeys'),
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
