import {preferencesChanged} from '../redux/preferencesSlice';
import type {TripRequest} from '../service/trips';
import {useAppNavigation} from './useAppNavigation';
import {useServices} from './useServices';

type StartTrip = (
  request: TripRequest,
  groupId?: string | null,
) => Promise<void>;

/** Starts a trip, remembers it for the Route picker, and shows Ticketing over Home. */
export const useStartTrip = (): StartTrip => {
  const {trips, store} = useServices();
  const navigation = useAppNavigation();
  return async (
    request,
    groupId = store.getState().preferences.lastTrip?.groupId ?? null,
  ) => {
    await trips.start(request);
    store.dispatch(preferencesChanged({lastTrip: {...request, groupId}}));
    navigation.reset({
      index: 1,
      routes: [
        {name: 'Tabs', key: navigation.getState().routes[0]?.key},
        {name: 'Ticketing'},
      ],
    });
  };
};
