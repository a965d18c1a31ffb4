import type {z} from 'zod';
import {expenseSchema} from '../model';

/** What a conductor enters. */
export const expenseEntrySchema = expenseSchema.pick({
  typeId: true,
  amount: true,
  note: true,
});
export type ExpenseEntry = z.infer<typeof expenseEntrySchema>;
