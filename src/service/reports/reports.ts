// SKELETON: its owner replaces this file.
export interface Reports {}
export const createReports = (..._parts: unknown[]): Reports => ({});
