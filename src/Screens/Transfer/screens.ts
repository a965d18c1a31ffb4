// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';

export type TransferParams = Record<never, never>;

export const transferScreens: ScreenMap<TransferParams> = {};
