import type {ScreenMap} from '../../Navigations/types';
import {PassCheck} from './PassCheck';
import {StopView} from './StopView';
import {Ticketing} from './Ticketing';

export type TicketingParams = {
  Ticketing: undefined;
  StopView: undefined;
  /** `only`: the pass takes the place of the party entered so far. */
  PassCheck: {only: boolean};
};

export const ticketingScreens: ScreenMap<TicketingParams> = {
  Ticketing,
  StopView,
  PassCheck,
};
