// SKELETON: its owner replaces this file.
export interface Localization {}
export const createLocalization = (..._parts: unknown[]): Localization => ({});
