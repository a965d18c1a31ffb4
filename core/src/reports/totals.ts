import {PAYMENTS, TICKET_TYPES} from '../model';
import type {Expense, Payment, Ticket, TicketType} from '../model';

export interface Tally {
  tickets: number;
  qty: number;
  amount: number;
}

export interface VoidedTicket {
  serial: number;
  amount: number;
  reason: string;
}

export interface NamedAmount {
  name: string;
  amount: number;
}

/** Sums in one currency. A voided ticket is listed in `voids` and counts nowhere else. */
export interface Totals {
  sales: Tally;
  passengers: number;
  byPayment: Record<Payment, Tally>;
  byType: Record<TicketType, Tally>;
  expenses: number;
  byExpenseType: NamedAmount[];
  voids: VoidedTicket[];
  /** DUPLICATE copies of tickets. Paper is out there, so voided tickets count too. */
  duplicates: number;
  unprinted: number;
  mistakes: number;
}

export const NO_TALLY: Tally = {tickets: 0, qty: 0, amount: 0};

export const addTally = (a: Tally, b: Tally, times = 1): Tally => ({
  tickets: a.tickets + b.tickets * times,
  qty: a.qty + b.qty * times,
  amount: a.amount + b.amount * times,
});

const createTallies = <Name extends string>(
  names: readonly Name[],
  getTally: (name: Name) => Tally,
): Record<Name, Tally> =>
  Object.fromEntries(names.map(name => [name, getTally(name)])) as Record<
    Name,
    Tally
  >;

export const NO_TOTALS: Totals = {
  sales: NO_TALLY,
  passengers: 0,
  byPayment: createTallies(PAYMENTS, () => NO_TALLY),
  byType: createTallies(TICKET_TYPES, () => NO_TALLY),
  expenses: 0,
  byExpenseType: [],
  voids: [],
  duplicates: 0,
  unprinted: 0,
  mistakes: 0,
};

/** Sums the rows that share a name, in order of first occurrence, and omits zero sums. */
const mergeAmounts = (rows: NamedAmount[]): NamedAmount[] => {
  const amountsByName = new Map<string, number>();
  for (const {name, amount} of rows) {
    amountsByName.set(name, (amountsByName.get(name) ?? 0) + amount);
  }
  return [...amountsByName]
    .map(([name, amount]) => ({name, amount}))
    .filter(row => row.amount !== 0);
};

export const sumTotals = (addends: readonly Totals[]): Totals => {
  const sumNumbers = (getNumber: (totals: Totals) => number): number =>
    addends.reduce((sum, totals) => sum + getNumber(totals), 0);
  const sumTallies = (getTally: (totals: Totals) => Tally): Tally =>
    addends.reduce((sum, totals) => addTally(sum, getTally(totals)), NO_TALLY);
  return {
    sales: sumTallies(totals => totals.sales),
    passengers: sumNumbers(totals => totals.passengers),
    byPayment: createTallies(PAYMENTS, payment =>
      sumTallies(totals => totals.byPayment[payment]),
    ),
    byType: createTallies(TICKET_TYPES, type =>
      sumTallies(totals => totals.byType[type]),
    ),
    expenses: sumNumbers(totals => totals.expenses),
    byExpenseType: mergeAmounts(
      addends.flatMap(totals => totals.byExpenseType),
    ),
    voids: addends.flatMap(totals => totals.voids),
    duplicates: sumNumbers(totals => totals.duplicates),
    unprinted: sumNumbers(totals => totals.unprinted),
    mistakes: sumNumbers(totals => totals.mistakes),
  };
};

export const passengersOf = (ticket: Pick<Ticket, 'type' | 'qty'>): number =>
  ticket.type === 'luggage' ? 0 : ticket.qty;

export const tallyOf = ({qty, amount}: Ticket): Tally => ({
  tickets: 1,
  qty,
  amount,
});

/** Counts a ticket in (`times` 1) or takes it back out (-1). */
export const countTicket = (
  totals: Totals,
  ticket: Ticket,
  times: 1 | -1,
): Totals => {
  const duplicates = totals.duplicates + ticket.duplicates * times;
  const {serial, amount, payment, type} = ticket;
  if (ticket.voided) {
    const others = totals.voids.filter(voided => voided.serial !== serial);
    const own =
      times === 1 ? [{serial, amount, reason: ticket.voidReason ?? ''}] : [];
    return {
      ...totals,
      duplicates,
      voids: [...others, ...own].sort((a, b) => a.serial - b.serial),
    };
  }
  const add = (tally: Tally): Tally => addTally(tally, tallyOf(ticket), times);
  const byPayment = {...totals.byPayment};
  byPayment[payment] = add(byPayment[payment]);
  const byType = {...totals.byType};
  byType[type] = add(byType[type]);
  // Spreading `totals` here would double the server's time to count a ticket.
  return {
    sales: add(totals.sales),
    passengers: totals.passengers + passengersOf(ticket) * times,
    byPayment,
    byType,
    expenses: totals.expenses,
    byExpenseType: totals.byExpenseType,
    voids: totals.voids,
    duplicates,
    unprinted: totals.unprinted + (ticket.printed ? 0 : times),
    mistakes: totals.mistakes + (ticket.mistake === null ? 0 : times),
  };
};

/** Counts an expense in (`times` 1) or takes it back out (-1). */
export const countExpense = (
  totals: Totals,
  expense: Expense,
  times: 1 | -1,
): Totals => {
  const amount = expense.deleted ? 0 : expense.amount * times;
  return {
    ...totals,
    expenses: totals.expenses + amount,
    byExpenseType: mergeAmounts([
      ...totals.byExpenseType,
      {name: expense.typeName, amount},
    ]),
  };
};

export const netOf = (totals: Pick<Totals, 'sales' | 'expenses'>): number =>
  totals.sales.amount - totals.expenses;
