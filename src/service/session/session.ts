// SKELETON: its owner replaces this file.
export interface Session {}
export const createSession = (..._parts: unknown[]): Session => ({});
