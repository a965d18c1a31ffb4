import type {RouteSummary} from '@farestub/core/model';
import {sortNaturally} from '@farestub/core/text';
import {useAppSelector, useLoader, useServices} from '../../hooks';
import type {Loader} from '../../hooks';

export const useSortedRoutes = (): Loader<RouteSummary[]> => {
  const {catalog} = useServices();
  const stamp = useAppSelector(state => state.catalog.routeIndexStamp);
  return useLoader(
    async () => sortNaturally(await catalog.routes(), ({code}) => code),
    [stamp],
  );
};
