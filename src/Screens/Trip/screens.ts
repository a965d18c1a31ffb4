import type {ScreenMap} from '../../Navigations/types';
import {RoutePicker} from './RoutePicker';
import {Tickets} from './Tickets';

export type TripParams = {
  RoutePicker: undefined;
  Tickets: {tripId: string};
};

export const tripScreens: ScreenMap<TripParams> = {RoutePicker, Tickets};
