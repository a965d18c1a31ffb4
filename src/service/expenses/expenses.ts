import type {Expense} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {expenseEntrySchema, withExpense} from '@farestub/core/reports';
import type {ExpenseEntry} from '@farestub/core/reports';
import type {ServiceBase} from '../base';
import {keys} from '../ledger/layout';
import {
  requireOpenTrip,
  revise,
  saveRecord,
  updateBook,
} from '../ledger/records';
import type {Transaction} from '../ledger/transaction';

/** Every sale rewrites the list of its trip's expenses, so the list is bounded. */
export const EXPENSES_PER_TRIP = 200;

/** An expense can change only while its trip is open. */
export interface Expenses {
  /** Newest first, without the deleted. Of the open trip, unless another is named. */
  list(tripId?: string): Promise<Expense[]>;
  add(entry: ExpenseEntry): Promise<Expense>;
  edit(id: string, entry: ExpenseEntry): Promise<Expense>;
  remove(id: string): Promise<void>;
}

const save = async (
  tx: Transaction,
  expense: Expense,
  before: Expense | null,
): Promise<Expense> => {
  await saveRecord(tx, 'expenses', expense, expense.tripId);
  await updateBook(tx, expense.tripId, ({figures, expenseIds}) => ({
    figures: withExpense(figures, expense, before),
    expenseIds: before ? expenseIds : [...expenseIds, expense.id],
  }));
  return expense;
};

const requireChangeable = async (
  tx: Transaction,
  id: string,
): Promise<Expense> => {
  const expense = await tx.require(keys.record('expenses', id));
  if (expense.tripId !== tx.head.openTripId) {
    throw new Refusal(
      'expenseClosed',
      'The trip has ended, so its expenses cannot change',
    );
  }
  if (expense.deleted) {
    throw new Refusal('expenseDeleted', 'That expense was deleted');
  }
  return expense;
};

export const createExpenses = ({ledger, catalog}: ServiceBase): Expenses => {
  const nameOfType = (typeId: string): string => {
    const {expenseTypes} = catalog.edition().settings;
    const type = expenseTypes.find(({id}) => id === typeId);
    if (!type) {
      throw new Refusal(
        'expenseTypeMissing',
        'That expense type no longer exists',
      );
    }
    return type.name;
  };

  return {
    async list(tripId = ledger.head().openTripId ?? undefined) {
      const book = tripId ? await ledger.read(keys.book(tripId)) : null;
      const expenses = await ledger.records('expenses', book?.expenseIds ?? []);
      return expenses.filter(expense => !expense.deleted).reverse();
    },
    add: typed =>
      ledger.transact(async tx => {
        const entry = expenseEntrySchema.parse(typed);
        const trip = await requireOpenTrip(tx);
        const {expenseIds} = await tx.require(keys.book(trip.id));
        if (expenseIds.length >= EXPENSES_PER_TRIP) {
          throw new Refusal(
            'tooManyExpenses',
            `A trip takes at most ${EXPENSES_PER_TRIP} expenses`,
            {max: EXPENSES_PER_TRIP},
          );
        }
        const expense: Expense = {
          id: tx.newId(),
          rev: 1,
          tripId: trip.id,
          ...entry,
          typeName: nameOfType(entry.typeId),
          createdAt: tx.now,
          deleted: false,
        };
        return save(tx, expense, null);
      }),
    edit: (id, typed) =>
      ledger.transact(async tx => {
        const entry = expenseEntrySchema.parse(typed);
        const before = await requireChangeable(tx, id);
        // The operator may have removed the type since.
        const typeName =
          entry.typeId === before.typeId
            ? before.typeName
            : nameOfType(entry.typeId);
        return save(tx, revise(before, {...entry, typeName}), before);
      }),
    remove: id =>
      ledger.transact(async tx => {
        const before = await requireChangeable(tx, id);
        await save(tx, revise(before, {deleted: true}), before);
      }),
  };
};
