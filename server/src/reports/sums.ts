import type {SalesTotals} from '@farestub/core/api/reports';
import {sumAmounts} from '@farestub/core/fares';
import {PAYMENTS, TICKET_TYPES} from '@farestub/core/model';
import type {Payment, TicketType} from '@farestub/core/model';
import {netOf} from '@farestub/core/reports';
import type {Tally, Totals} from '@farestub/core/reports';

type TallyName = 'sales' | `${Payment}Paid` | TicketType;
type TallySum = `${TallyName}${'Tickets' | 'Qty' | 'Amount'}`;
type Reader = (totals: Totals) => number;

const recordOf = <Name extends string, Value>(
  names: readonly Name[],
  valueOf: (name: Name) => Value,
): Record<Name, Value> => {
  const record = {} as Record<Name, Value>;
  for (const name of names) {
    record[name] = valueOf(name);
  }
  return record;
};

const tallyReaders = (
  name: TallyName,
  tallyOf: (totals: Totals) => Tally,
): [TallySum, Reader][] => [
  [`${name}Tickets`, totals => tallyOf(totals).tickets],
  [`${name}Qty`, totals => tallyOf(totals).qty],
  [`${name}Amount`, totals => tallyOf(totals).amount],
];

// This is also the column order in `trips`: the sums in a report's rows come first.
const READERS = {
  passengers: totals => totals.passengers,
  expenses: totals => totals.expenses,
  ...(Object.fromEntries([
    ...tallyReaders('sales', totals => totals.sales),
    ...PAYMENTS.flatMap(payment =>
      tallyReaders(`${payment}Paid`, totals => totals.byPayment[payment]),
    ),
    ...TICKET_TYPES.flatMap(type =>
      tallyReaders(type, totals => totals.byType[type]),
    ),
  ]) as Record<TallySum, Reader>),
  voidTickets: totals => totals.voids.length,
  voidAmount: totals => sumAmounts(totals.voids),
  duplicates: totals => totals.duplicates,
  unprinted: totals => totals.unprinted,
  mistakes: totals => totals.mistakes,
} satisfies Record<string, Reader>;

export type SumName = keyof typeof READERS;

/** A trip's totals laid flat, a column each, so that SQL can add them. */
export type Sums = Record<SumName, number>;

const SUM_NAMES = Object.keys(READERS) as SumName[];

export const bySum = <Value>(
  valueOf: (name: SumName) => Value,
): Record<SumName, Value> => recordOf(SUM_NAMES, valueOf);

export const sumOf = (totals: Totals, name: SumName): number =>
  READERS[name](totals);

export const totalsOf = (sums: Sums): SalesTotals => {
  const tally = (name: TallyName): Tally => ({
    tickets: sums[`${name}Tickets`],
    qty: sums[`${name}Qty`],
    amount: sums[`${name}Amount`],
  });
  const {passengers, expenses, duplicates, unprinted, mistakes} = sums;
  const sales = tally('sales');
  return {
    sales,
    passengers,
    byPayment: recordOf(PAYMENTS, payment => tally(`${payment}Paid`)),
    byType: recordOf(TICKET_TYPES, tally),
    expenses,
    net: netOf({sales, expenses}),
    voids: {tickets: sums.voidTickets, amount: sums.voidAmount},
    duplicates,
    unprinted,
    mistakes,
  };
};
