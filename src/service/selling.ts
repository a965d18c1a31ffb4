import {CASH, priceSale} from '@farestub/core/fares';
import type {PricedSale, SaleDraft, Tender} from '@farestub/core/fares';
import type {Pass, Ticket} from '@farestub/core/model';
import {acceptPass, standingOf} from '@farestub/core/passes';
import {Refusal} from '@farestub/core/refusal';
import {isLocked} from '@farestub/core/stages';
import {selectTariff} from '../redux/ledgerSlice';
import type {ServiceBase} from './base';
import {keys} from './ledger/layout';
import {markMistake, recordSale, voidTicket} from './ledger/tickets';
import type {Transaction} from './ledger/transaction';
import type {Printing} from './printing/printing';
import type {Tracking} from './tracking/tracking';

export interface IssueOptions {
  needsReconciliation?: boolean;
  /** Commits together with the tickets, or refuses them by throwing. */
  alongside?(tx: Transaction, tickets: Ticket[]): Promise<void> | void;
}

/** Every refusal is a thrown `Refusal`. */
export interface Selling {
  /** The pass, if it covers a ride on the open trip now. */
  checkPass(number: string): Promise<Pass>;
  /** Checks the stage lock and the passes, and prices the draft. */
  quote(draft: SaleDraft, tender?: Tender): Promise<PricedSale>;
  /** Saves a priced sale, then hands it to the printer without waiting for paper. */
  issue(sale: PricedSale, options?: IssueOptions): Promise<Ticket[]>;
  sellForCash(draft: SaleDraft): Promise<Ticket[]>;
  markMistake(ticketId: string, reason: string): Promise<Ticket>;
  /** The caller has asked for the PIN. */
  voidTicket(ticketId: string, reason: string): Promise<Ticket>;
}

export const createSelling = (
  {ledger, catalog, store}: ServiceBase,
  printing: Pick<Printing, 'beginWithSale' | 'printSale'>,
  tracking: Pick<Tracking, 'position'>,
): Selling => {
  const noOpenTrip = (): never => {
    throw new Refusal('noOpenTrip', 'No trip is open');
  };

  const checkPass: Selling['checkPass'] = async number => {
    const {trip} = ledger.view().open ?? noOpenTrip();
    const [pass, usedBy] = await Promise.all([
      catalog.findPass(number),
      ledger.read(
        keys.claim({payment: 'pass', paymentRef: number, tripId: trip.id}),
      ),
    ]);
    const today = ledger.latestDay();
    if (pass && standingOf(pass, today) === 'expired') {
      // Commits the clock reading, so that setting the clock back cannot undo the
      // expiry. A failed write must not replace the `passExpired` refusal.
      await ledger.recheckClock().catch(() => undefined);
    }
    return acceptPass(pass, {
      routeId: trip.routeId,
      today,
      usedOnTrip: usedBy !== null,
    });
  };

  const quote: Selling['quote'] = async (draft, tender = CASH) => {
    const {trip} = ledger.view().open ?? noOpenTrip();
    const tariff = selectTariff(store.getState()) ?? noOpenTrip();
    if (isLocked(trip, draft.fromOrder)) {
      throw new Refusal('stageLocked', 'The bus has passed that stop');
    }
    const passes = await Promise.all(draft.passNumbers.map(checkPass));
    return priceSale(
      tariff,
      trip.direction,
      {...draft, passNumbers: passes.map(pass => pass.number)},
      tender,
    );
  };

  const issue: Selling['issue'] = async (
    sale,
    {needsReconciliation, alongside} = {},
  ) => {
    const {tickets, slip} = await ledger.transact(async tx => {
      const issued = await recordSale(tx, sale, {
        position: tracking.position(),
        needsReconciliation,
      });
      await alongside?.(tx, issued);
      return {tickets: issued, slip: await printing.beginWithSale(tx, issued)};
    });
    printing.printSale(tickets, slip);
    return tickets;
  };

  return {
    checkPass,
    quote,
    issue,
    sellForCash: async draft => issue(await quote(draft)),
    markMistake: (id, reason) =>
      ledger.transact(tx => markMistake(tx, id, reason)),
    voidTicket: (id, reason) =>
      ledger.transact(tx => voidTicket(tx, id, reason)),
  };
};
