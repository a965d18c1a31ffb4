import {
  IconAdjustmentsHorizontal,
  IconFileImport,
  IconId,
  IconRoute,
} from '@tabler/icons-react';
import type {RouteObject} from 'react-router';
import {lazyPage} from '../../shell/navItem';
import type {NavItem} from '../../shell/navItem';

export const networkRoutes: RouteObject[] = [
  lazyPage('routes', () => import('./RouteList'), 'RouteList'),
  lazyPage('routes/new', () => import('./route/RoutePage'), 'NewRoutePage'),
  lazyPage('routes/:id', () => import('./route/RoutePage'), 'RoutePage'),
  lazyPage('import', () => import('./import/ImportPage'), 'ImportPage'),
  lazyPage('passes', () => import('./passes/Passes'), 'Passes'),
  lazyPage(
    'settings/:part?',
    () => import('./settings/SettingsPage'),
    'SettingsPage',
  ),
];

export const networkNav: NavItem[] = [
  {to: '/routes', label: 'Routes', icon: IconRoute},
  {to: '/import', label: 'Import', icon: IconFileImport},
  {to: '/passes', label: 'Passes', icon: IconId},
  {
    to: '/settings',
    label: 'Rules and settings',
    icon: IconAdjustmentsHorizontal,
  },
];
