import {useSyncExternalStore} from 'react';
import type {RootState} from '../../../src/redux/store';
import type {Services} from '../../../src/service/services';

export const useAppState = <Value>(
  {store}: Services,
  select: (state: RootState) => Value,
): Value =>
  useSyncExternalStore(store.subscribe, () => select(store.getState()));
