import type {RouteGroup} from '@farestub/core/model';
import type {IconName} from '../../Components';

export const GROUP_ICONS: Record<RouteGroup['kind'], IconName> = {
  depot: 'garage-variant',
  location: 'map-marker-outline',
  destination: 'flag-outline',
  custom: 'folder-outline',
};
