// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';

export {ExpensesTab} from './ExpensesTab';

export type ExpensesParams = Record<never, never>;

export const expensesScreens: ScreenMap<ExpensesParams> = {};
