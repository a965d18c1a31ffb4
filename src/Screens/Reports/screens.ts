// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';

export {ReportsTab} from './ReportsTab';

export type ReportsParams = Record<never, never>;

export const reportsScreens: ScreenMap<ReportsParams> = {};
