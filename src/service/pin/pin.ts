// SKELETON: its owner replaces this file.
export interface Pin {}
export const createPin = (..._parts: unknown[]): Pin => ({});
