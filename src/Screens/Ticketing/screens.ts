// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';
import {Ticketing} from './Ticketing';

export type TicketingParams = {Ticketing: undefined};

export const ticketingScreens: ScreenMap<TicketingParams> = {Ticketing};
