// SKELETON: its owner replaces this file.
export interface Sync {}
export const createSync = (..._parts: unknown[]): Sync => ({});
