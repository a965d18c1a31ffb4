// SKELETON: its owner replaces this file.
export interface Expenses {}
export const createExpenses = (..._parts: unknown[]): Expenses => ({});
