// SKELETON: its owner replaces this file.
export interface Editing {}
export const createEditing = (..._parts: unknown[]): Editing => ({});
