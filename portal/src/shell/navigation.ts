import {
  IconAlertTriangle,
  IconBus,
  IconCash,
  IconChartBar,
  IconClipboardCheck,
  IconDeviceMobile,
  IconHistory,
  IconKey,
  IconListCheck,
  IconRoad,
  IconTicket,
  IconUsers,
  IconWallet,
} from '@tabler/icons-react';
import {networkNav} from '../pages/network/routes';
import {AttentionCount} from './AttentionCount';
import type {NavItem} from './navItem';

export const GET_STARTED: NavItem = {
  to: '/start',
  label: 'Get started',
  icon: IconListCheck,
};

export const NAVIGATION: {caption?: string; items: NavItem[]}[] = [
  {
    items: [
      {to: '/fleet', label: 'Live fleet', icon: IconBus},
      {
        to: '/attention',
        label: 'Needs attention',
        icon: IconAlertTriangle,
        Count: AttentionCount,
      },
      {to: '/bookings', label: 'Bookings', icon: IconTicket},
    ],
  },
  {
    caption: 'Reports',
    items: [
      {to: '/sales', label: 'Sales', icon: IconChartBar},
      {to: '/trips', label: 'Trips', icon: IconRoad},
      {to: '/cash-ups', label: 'Cash-ups', icon: IconCash},
      {to: '/inspections', label: 'Inspections', icon: IconClipboardCheck},
      {to: '/audit', label: 'Audit trail', icon: IconHistory},
    ],
  },
  {caption: 'Network', items: networkNav},
  {
    caption: 'Company',
    items: [
      {to: '/people', label: 'People', icon: IconUsers},
      {to: '/devices', label: 'Devices', icon: IconDeviceMobile},
      {to: '/payments', label: 'Payments', icon: IconWallet},
      {to: '/api-keys', label: 'API keys', icon: IconKey},
    ],
  },
];
