import type {PricedSale} from '@farestub/core/fares';
import {LIMITS, requiredText, ticketId} from '@farestub/core/model';
import type {Fix, Payment, Ticket} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {withTicket} from '@farestub/core/reports';
import {keys} from './layout';
import {
  recordAudit,
  requireOpenTrip,
  revise,
  saveRecord,
  updateBook,
} from './records';
import {appendRange, removeRange} from './serialRanges';
import type {Transaction} from './transaction';

export const reasonField = requiredText(LIMITS.noteLength);

export interface SaleContext {
  position: Pick<Fix, 'lat' | 'lng'> | null;
  needsReconciliation?: boolean;
}

const ALREADY_USED: Record<
  Exclude<Payment, 'cash'>,
  [code: string, message: string]
> = {
  pass: ['passUsed', 'Pass already used on this trip'],
  prebooked: ['bookingUsed', 'Booking already used'],
  ewallet: ['paymentUsed', 'This payment already has its ticket'],
};

/** A pass, a booking or a wallet reference issues once. The lines of a sale share a reference. */
const claim = async (tx: Transaction, ticket: Ticket): Promise<void> => {
  if (ticket.payment === 'cash') {
    return;
  }
  const holder = await tx.get(keys.claim(ticket));
  if (
    holder !== null &&
    !(ticket.payment === 'ewallet' && holder === ticket.saleId)
  ) {
    throw new Refusal(...ALREADY_USED[ticket.payment], {serial: holder});
  }
  tx.put(keys.claim(ticket), ticket.saleId);
};

/** Issues a sale's tickets on the open trip, with the next serials. */
export const recordSale = async (
  tx: Transaction,
  sale: PricedSale,
  context: SaleContext,
): Promise<Ticket[]> => {
  const trip = await requireOpenTrip(tx);
  const {device, nextSerial: saleId, reprintQueue} = tx.head;
  const tickets = sale.lines.map((line, index): Ticket => ({
    id: ticketId(device.id, saleId + index),
    rev: 1,
    tripId: trip.id,
    serial: saleId + index,
    saleId,
    fromOrder: sale.fromOrder,
    toOrder: sale.toOrder,
    ...line,
    needsReconciliation: context.needsReconciliation ?? false,
    issuedAt: tx.now,
    lat: context.position?.lat ?? null,
    lng: context.position?.lng ?? null,
    printed: false,
    duplicates: 0,
    mistake: null,
    voided: false,
    voidReason: null,
  }));
  for (const ticket of tickets) {
    await claim(tx, ticket);
    await saveRecord(tx, 'tickets', ticket, trip.id);
  }
  await updateBook(tx, trip.id, book => ({
    figures: tickets.reduce(
      (figures, ticket) => withTicket(figures, ticket),
      book.figures,
    ),
    lastSale: tickets,
  }));
  const nextSerial = saleId + tickets.length;
  tx.updateHead({
    nextSerial,
    reprintQueue: device.printer
      ? appendRange(reprintQueue, [saleId, nextSerial - 1])
      : reprintQueue,
  });
  return tickets;
};

type TicketChanges = Partial<
  Pick<Ticket, 'printed' | 'duplicates' | 'mistake' | 'voided' | 'voidReason'>
>;

export const reviseTicket = async (
  tx: Transaction,
  before: Ticket,
  changes: TicketChanges,
): Promise<Ticket> => {
  const ticket = revise(before, changes);
  await saveRecord(tx, 'tickets', ticket, ticket.tripId);
  await updateBook(tx, ticket.tripId, book => ({
    figures: withTicket(book.figures, ticket, before),
    lastSale: book.lastSale.map(sold =>
      sold.id === ticket.id ? ticket : sold,
    ),
  }));
  return ticket;
};

export const assertNotVoided = (ticket: Ticket): void => {
  if (ticket.voided) {
    throw new Refusal('ticketVoided', 'This ticket is void');
  }
};

export const markMistake = async (
  tx: Transaction,
  id: string,
  reason: string,
): Promise<Ticket> => {
  const ticket = await tx.require(keys.record('tickets', id));
  assertNotVoided(ticket);
  return reviseTicket(tx, ticket, {mistake: reasonField.parse(reason)});
};

/** Keeps the record and its serial, and frees its pass or booking. The trip may be closed. */
export const voidTicket = async (
  tx: Transaction,
  id: string,
  typedReason: string,
): Promise<Ticket> => {
  const ticket = await tx.require(keys.record('tickets', id));
  assertNotVoided(ticket);
  const {serial, amount, tripId} = ticket;
  const reason = reasonField.parse(typedReason);
  const {code: currency, decimals} = (
    await tx.require(keys.record('trips', tripId))
  ).currency;
  if (ticket.payment === 'pass' || ticket.payment === 'prebooked') {
    tx.put(keys.claim(ticket), null);
  }
  // A ticket restored from another device can share a serial with a local one.
  if (id === ticketId(tx.head.device.id, serial)) {
    tx.updateHead({
      reprintQueue: removeRange(tx.head.reprintQueue, [serial, serial]),
    });
  }
  const voided = await reviseTicket(tx, ticket, {
    voided: true,
    voidReason: reason,
  });
  await recordAudit(
    tx,
    'void',
    {serial, amount, currency, decimals, reason},
    tripId,
  );
  return voided;
};
