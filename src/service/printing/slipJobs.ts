import {ticketId} from '@farestub/core/model';
import type {Ticket} from '@farestub/core/model';
import {saleSlipDocument} from '@farestub/core/printing';
import type {ServiceBase} from '../base';
import {keys} from '../ledger/layout';
import type {SerialRange} from '../ledger/serialRanges';
import {beginSlip, finishSlip} from '../ledger/slips';
import type {Slip} from '../ledger/slips';
import type {Transaction} from '../ledger/transaction';
import type {Link} from './link';
import type {PrintQueue, Send} from './printQueue';
import {isQueued} from './reprintQueue';
import {wordingOf} from './wording';

export interface SlipRequest {
  anyTicketId: string;
  /** Nothing prints if these have left the reprint queue by the time their turn comes. */
  whileQueued: SerialRange | null;
  handPaced?: boolean;
}

/** Puts sales on paper, and keeps the ledger's account of what was sent. */
export interface SlipJobs {
  print(request: SlipRequest): Promise<void>;
  beginWithSale(tx: Transaction, tickets: Ticket[]): Promise<Slip | null>;
  printSale(tickets: Ticket[], begun: Slip | null): Promise<void>;
}

const markUnsent = (tx: Transaction, [ticket]: Ticket[]): void => {
  if (ticket) {
    tx.put(keys.slipSent(ticketId(tx.head.device.id, ticket.saleId)), false);
  }
};

export const createSlipJobs = (
  {ledger, catalog, localization}: ServiceBase,
  link: Pick<Link, 'writeCount'>,
  queue: PrintQueue,
): SlipJobs => {
  const wording = wordingOf(localization);

  const deliver = async (slip: Slip, send: Send): Promise<void> => {
    const writesBefore = link.writeCount();
    try {
      await ledger.durable();
      const {template} = catalog.edition().settings;
      await send(saleSlipDocument(slip, template, wording));
    } catch (error) {
      // An original of which no byte left the phone is still the original.
      if (!slip.duplicate && link.writeCount() === writesBefore) {
        await ledger.transact(tx => markUnsent(tx, slip.tickets));
      }
      throw error;
    }
    await ledger.transact(tx => finishSlip(tx, slip));
  };

  const print: SlipJobs['print'] = ({anyTicketId, whileQueued, handPaced}) =>
    queue.run({
      handPaced,
      async print(send) {
        const slip = await ledger.transact(tx =>
          whileQueued && !isQueued(tx.head, whileQueued)
            ? null
            : beginSlip(tx, anyTicketId),
        );
        if (slip) {
          await deliver(slip, send);
        }
      },
    });

  return {
    print,
    async beginWithSale(tx, tickets) {
      if (!tickets[0] || !queue.isFree()) {
        return null;
      }
      // Spares `beginSlip` a read from storage.
      markUnsent(tx, tickets);
      return beginSlip(tx, tickets[0].id);
    },
    async printSale(tickets, begun) {
      const [first] = tickets;
      if (begun && queue.isFree()) {
        return queue.run({
          handPaced: true,
          print: send => deliver(begun, send),
        });
      }
      await Promise.all([
        // The printer was lost or taken while the sale was being saved.
        begun && ledger.transact(tx => markUnsent(tx, tickets)),
        first &&
          ledger.head().device.printer &&
          print({
            anyTicketId: first.id,
            whileQueued: [first.serial, first.serial + tickets.length - 1],
            handPaced: true,
          }),
      ]);
    },
  };
};
