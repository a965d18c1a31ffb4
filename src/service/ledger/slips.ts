import {ticketId} from '@farestub/core/model';
import type {Stop, Ticket, Trip} from '@farestub/core/model';
import {keys} from './layout';
import {removeRange} from './serialRanges';
import type {SerialRange} from './serialRanges';
import {assertNotVoided, reviseTicket} from './tickets';
import type {Transaction} from './transaction';

/** One sale as it goes on paper, without its voided lines. */
export interface Slip {
  trip: Trip;
  stages: Stop[];
  tickets: Ticket[];
  duplicate: boolean;
}

/**
 * Call this just before the first byte, with any ticket of the sale. From then
 * on every further slip of the sale is a duplicate, whatever became of this one.
 */
export const beginSlip = async (
  tx: Transaction,
  anyTicketId: string,
): Promise<Slip> => {
  const asked = await tx.require(keys.record('tickets', anyTicketId));
  const {saleId, tripId} = asked;
  const {deviceId, figures} = await tx.require(keys.book(tripId));
  const tickets: Ticket[] = [];
  for (let serial = saleId; serial <= (figures.serials?.last ?? 0); serial++) {
    const ticket = await tx.get(
      keys.record('tickets', ticketId(deviceId, serial)),
    );
    if (ticket?.saleId !== saleId) {
      break;
    }
    if (!ticket.voided) {
      tickets.push(ticket);
    }
  }
  assertNotVoided(tickets[0] ?? asked);
  const sentKey = keys.slipSent(ticketId(deviceId, saleId));
  // A restored ticket may have been printed after its backup was saved.
  const duplicate =
    deviceId !== tx.head.device.id || (await tx.get(sentKey)) === true;
  tx.put(sentKey, true);
  for (const ticket of duplicate ? tickets : []) {
    await reviseTicket(tx, ticket, {duplicates: ticket.duplicates + 1});
  }
  const trip = await tx.require(keys.record('trips', tripId));
  const {stages} = await tx.require(keys.record('itineraries', tripId));
  return {trip, stages, tickets, duplicate};
};

/** Takes serials off the reprint queue. Tickets that never printed stay counted as unprinted. */
export const leaveReprintQueue = (
  tx: Transaction,
  serials: SerialRange,
): void =>
  tx.updateHead({reprintQueue: removeRange(tx.head.reprintQueue, serials)});

/** Call this once the slip's last byte has been sent. */
export const finishSlip = async (
  tx: Transaction,
  slip: Slip,
): Promise<void> => {
  for (const {id, serial} of slip.tickets) {
    const ticket = await tx.require(keys.record('tickets', id));
    if (!ticket.printed) {
      await reviseTicket(tx, ticket, {printed: true});
    }
    if (id === ticketId(tx.head.device.id, serial)) {
      leaveReprintQueue(tx, [serial, serial]);
    }
  }
};
