// SKELETON: its owner replaces this file.
export interface Transfer {}
export const createTransfer = (..._parts: unknown[]): Transfer => ({});
