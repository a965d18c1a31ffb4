import type {Ticket} from '@farestub/core/model';
import {withTicket} from '@farestub/core/reports';
import {keys} from '../../ledger/layout';
import type {TripBook} from '../../ledger/layout';
import {updateBook} from '../../ledger/records';
import type {Transaction} from '../../ledger/transaction';
import {resolveTicket} from './conflicts';
import {upsertRecords} from './upsert';
import type {MergeContext, RecordChange} from './upsert';

/** Marks the ticket's pass, booking or wallet reference as used, or releases it after a void. */
const updateClaim = async (
  tx: Transaction,
  {record: ticket, previous}: RecordChange<Ticket>,
): Promise<void> => {
  const key = keys.claim(ticket);
  if (ticket.payment === 'ewallet') {
    tx.put(key, ticket.saleId);
    return;
  }
  // Two offline devices can accept the same booking, so another sale may own the claim.
  const ownerSaleId = await tx.get(key);
  if (!ticket.voided) {
    tx.put(key, ownerSaleId ?? ticket.saleId);
  } else if (previous?.voided === false && ownerSaleId === ticket.saleId) {
    tx.put(key, null);
  }
};

const isInTotals = (
  {figures: {serials}}: TripBook,
  {serial}: Ticket,
): boolean =>
  serials !== null && serials.first <= serial && serial <= serials.last;

/** Upserts `tickets` and updates the trip's totals and claims. Resolves to the change count. */
export const mergeTickets = async (
  context: MergeContext,
  tickets: Ticket[],
  tripId: string,
): Promise<number> => {
  const {tx} = context;
  const book = await tx.require(keys.book(tripId));
  const changes = await upsertRecords(
    context,
    'tickets',
    tickets,
    (local, incoming) => {
      const resolved = resolveTicket(local, incoming);
      // After a power loss the journal can replay a voided ticket without its trip's totals.
      // Returning a copy reports it as changed, so that it is counted below.
      return isInTotals(book, local) ? resolved : {...resolved};
    },
  );

  let {figures} = book;
  for (const change of changes) {
    const {record: ticket, previous} = change;
    figures = withTicket(
      figures,
      ticket,
      isInTotals(book, ticket) ? previous : null,
    );
    if (ticket.payment !== 'cash') {
      await updateClaim(tx, change);
    }
    // It may have been printed after the backup, so a reprint must say DUPLICATE.
    if (!previous && book.deviceId === tx.head.device.id) {
      tx.put(keys.slipSent(ticket.id), true);
    }
  }
  if (changes.length > 0) {
    await updateBook(tx, tripId, () => ({figures}));
  }
  return changes.length;
};
