import type {CashUp} from '../model';

export const cashToHandIn = ({
  cashSales,
  expenses,
}: Pick<CashUp, 'cashSales' | 'expenses'>): number => cashSales - expenses;

/** Positive when the conductor is over, negative when short. */
export const cashDifference = (
  cashUp: Pick<CashUp, 'cashSales' | 'expenses' | 'counted'>,
): number => cashUp.counted - cashToHandIn(cashUp);
