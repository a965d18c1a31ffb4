import type {ScreenMap} from '../../Navigations/types';
import {Expenses} from './Expenses';

export {Expenses as ExpensesTab};

export type ExpensesParams = {TripExpenses: undefined};

export const expensesScreens: ScreenMap<ExpensesParams> = {
  TripExpenses: Expenses,
};
