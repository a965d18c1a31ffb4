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

const tallies = <Name extends string>(
  names: readonly Name[],
  tallyOf: (name: Name) => Tally,
): Record<Name, Tally> =>
  Object.fromEntries(names.map(name => [name, tallyOf(name)])) as Record<
    Name,
    Tally
  >;

export const NO_TOTALS: Totals = {
  sales: NO_TALLY,
  passengers: 0,
  byPayment: tallies(PAYMENTS, () => NO_TALLY),
  byType: tallies(TICKET_TYPES, () => NO_TALLY),
  expenses: 0,
  byExpenseType: [],
  voids: [],
  duplicates: 0,
  unprinted: 0,
  mistakes: 0,
};

/** Joins the rows that share a name, keeping the order in which names first come. */
export const mergeByName = <Row extends {name: string}>(
  rows: Row[],
  add: (a: Row, b: Row) => Row,
): Row[] => {
  const merged = new Map<string, Row>();
  for (const row of rows) {
    const held = merged.get(row.name);
    merged.set(row.name, held ? add(held, row) : row);
  }
  return [...merged.values()];
};

const mergeAmounts = (rows: NamedAmount[]): NamedAmount[] =>
  mergeByName(rows, (a, b) => ({
    name: a.name,
    amount: a.amount + b.amount,
  })).filter(row => row.amount !== 0);

export const addTotals = (a: Totals, b: Totals): Totals => ({
  sales: addTally(a.sales, b.sales),
  passengers: a.passengers + b.passengers,
  byPayment: tallies(PAYMENTS, name =>
    addTally(a.byPayment[name], b.byPayment[name]),
  ),
  byType: tallies(TICKET_TYPES, name =>
    addTally(a.byType[name], b.byType[name]),
  ),
  expenses: a.expenses + b.expenses,
  byExpenseType: mergeAmounts([...a.byExpenseType, ...b.byExpenseType]),
  voids: [...a.voids, ...b.voids],
  duplicates: a.duplicates + b.duplicates,
  unprinted: a.unprinted + b.unprinted,
  mistakes: a.mistakes + b.mistakes,
});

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
