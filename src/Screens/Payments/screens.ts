// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';

export type PaymentsParams = Record<never, never>;

export const paymentsScreens: ScreenMap<PaymentsParams> = {};
