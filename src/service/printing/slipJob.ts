import {saleSlipDocument} from '@farestub/core/printing';
import {ticketId} from '@farestub/core/model';
import type {ServiceBase} from '../base';
import {keys} from '../ledger/layout';
import type {SerialRange} from '../ledger/serialRanges';
import {beginSlip, finishSlip} from '../ledger/slips';
import type {Slip} from '../ledger/slips';
import type {Transaction} from '../ledger/transaction';
import type {Link} from './link';
import type {Send} from './printQueue';
import {isQueued} from './reprintQueue';
import {wordingOf} from './wording';

export interface SlipRequest {
  anyTicketId: string;
  /** Nothing prints if these have left the reprint queue by the time their turn comes. */
  whileQueued: SerialRange | null;
}

/** An original of which no byte left the phone is still the original. */
const withdrawSlip = (tx: Transaction, {tickets: [ticket]}: Slip): void => {
  if (ticket) {
    tx.put(keys.slipSent(ticketId(tx.head.device.id, ticket.saleId)), false);
  }
};

/** Puts one sale on paper. The printer is connected. */
export const printSlip = async (
  {ledger, catalog, localization}: ServiceBase,
  link: Pick<Link, 'writeCount'>,
  {anyTicketId, whileQueued}: SlipRequest,
  send: Send,
): Promise<void> => {
  const slip = await ledger.transact(tx =>
    whileQueued && !isQueued(tx.head, whileQueued)
      ? null
      : beginSlip(tx, anyTicketId),
  );
  if (!slip) {
    return;
  }
  const writesBefore = link.writeCount();
  try {
    await ledger.durable();
    const {template} = catalog.edition().settings;
    await send(saleSlipDocument(slip, template, wordingOf(localization)));
  } catch (error) {
    if (!slip.duplicate && link.writeCount() === writesBefore) {
      await ledger.transact(tx => withdrawSlip(tx, slip));
    }
    throw error;
  }
  await ledger.transact(tx => finishSlip(tx, slip));
};
