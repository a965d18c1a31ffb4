import type {TablerIcon} from '@tabler/icons-react';
import type {ComponentType} from 'react';
import type {RouteObject} from 'react-router';

export interface NavItem {
  to: string;
  label: string;
  icon: TablerIcon;
  /** Drawn at the end of the link. */
  Count?: ComponentType;
}

/** A page whose code is fetched when it is first opened. */
export const lazyPage = <Name extends string>(
  path: string,
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): RouteObject => ({
  path,
  lazy: async () => ({Component: (await load())[name]}),
});
