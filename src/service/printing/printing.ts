// SKELETON: its owner replaces this file.
export interface Printing {
  printSale(tickets: import('@farestub/core/model').Ticket[]): void;
}
export const createPrinting = (..._parts: unknown[]): Printing => ({
  printSale: () => undefined,
});
