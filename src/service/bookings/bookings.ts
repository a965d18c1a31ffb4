// SKELETON: its owner replaces this file.
export interface Bookings {}
export const createBookings = (..._parts: unknown[]): Bookings => ({});
