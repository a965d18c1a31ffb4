// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';

export {FirstRun} from './FirstRun';
export {SignIn} from './SignIn';

export type AccessParams = Record<never, never>;

export const accessScreens: ScreenMap<AccessParams> = {};
