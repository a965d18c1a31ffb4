// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';

export type PrintingParams = Record<never, never>;

export const printingScreens: ScreenMap<PrintingParams> = {};
