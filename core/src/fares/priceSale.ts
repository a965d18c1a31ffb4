import {LIMITS, quantityField} from '../model';
import type {Direction, Ticket} from '../model';
import {Refusal} from '../refusal';
import {stagesAhead} from '../stages';
import type {Ride} from '../stages';
import {PAID_TYPES, rideFare} from './unitFare';
import type {PaidType, Tariff} from './unitFare';

/** What the conductor entered. */
export interface SaleDraft extends Ride {
  /** A quantity of 0 omits its line. */
  quantities: Partial<Record<PaidType, number>>;
  /** One rider each. */
  passNumbers: string[];
}

/** What becomes one ticket. */
export type SaleLine = Pick<
  Ticket,
  'type' | 'qty' | 'amount' | 'payment' | 'paymentRef'
>;

export interface PricedSale extends Ride {
  lines: SaleLine[];
  total: number;
}

export type Tender =
  | {payment: 'cash'; paymentRef: null}
  | {payment: 'ewallet'; paymentRef: string};

export const CASH: Tender = {payment: 'cash', paymentRef: null};

export const sumAmounts = (items: readonly {amount: number}[]): number =>
  items.reduce((sum, item) => sum + item.amount, 0);

const quantityRefusal = (): Refusal =>
  new Refusal('quantityRange', `A quantity is from 1 to ${LIMITS.quantity}`, {
    max: LIMITS.quantity,
  });

/** Prices a draft, or throws the `Refusal` that says why it can't be sold. */
export const priceSale = (
  tariff: Tariff,
  direction: Direction,
  draft: SaleDraft,
  tender: Tender = CASH,
): PricedSale => {
  const {fromOrder, toOrder} = draft;
  if (stagesAhead(direction, fromOrder, toOrder) <= 0) {
    throw new Refusal(
      'destinationBehind',
      'The destination must come after the boarding stop',
    );
  }
  if (draft.passNumbers.length > LIMITS.quantity) {
    throw quantityRefusal();
  }
  const lines: SaleLine[] = [];
  for (const type of PAID_TYPES) {
    const qty = draft.quantities[type] ?? 0;
    if (qty === 0) {
      continue;
    }
    if (!quantityField.safeParse(qty).success) {
      throw quantityRefusal();
    }
    const fare = rideFare(tariff, type, draft);
    if (fare === null) {
      throw new Refusal('fareNotSet', 'Fare not set');
    }
    lines.push({type, qty, amount: fare * qty, ...tender});
  }
  for (const number of draft.passNumbers) {
    lines.push({
      type: 'concession',
      qty: 1,
      amount: 0,
      payment: 'pass',
      paymentRef: number,
    });
  }
  if (lines.length === 0) {
    throw new Refusal('saleEmpty', 'Add a passenger or an item');
  }
  return {fromOrder, toOrder, lines, total: sumAmounts(lines)};
};
