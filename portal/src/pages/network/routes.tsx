// SKELETON
import type {RouteObject} from 'react-router';
import type {NavItem} from '../../shell/navItem';

export const networkRoutes: RouteObject[] = [];

export const networkNav: NavItem[] = [];
