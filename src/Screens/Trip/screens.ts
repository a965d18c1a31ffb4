// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';

export type TripParams = Record<never, never>;

export const tripScreens: ScreenMap<TripParams> = {};
