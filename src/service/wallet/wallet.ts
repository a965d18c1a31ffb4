// SKELETON: its owner replaces this file.
export interface Wallet {}
export const createWallet = (..._parts: unknown[]): Wallet => ({});
