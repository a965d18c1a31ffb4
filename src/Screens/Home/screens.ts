import type {ScreenMap} from '../../Navigations/types';

export {HomeTab} from './HomeTab';

export type HomeParams = Record<never, never>;

export const homeScreens: ScreenMap<HomeParams> = {};
