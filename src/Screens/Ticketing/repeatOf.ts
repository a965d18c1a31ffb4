import type {SaleDraft} from '@farestub/core/fares';
import type {Ticket, Trip} from '@farestub/core/model';
import {isLocked, stagesAhead} from '@farestub/core/stages';

export interface Repeat {
  draft: SaleDraft;
  /** The same ride, party, price and payment. Any other needs a look before it is sold. */
  exact: boolean;
}

/** What of a sale can be sold again from where the bus is now. Passes and bookings can't. */
export const repeatOf = (
  sold: readonly Ticket[],
  trip: Trip,
): Repeat | null => {
  const paid = sold.filter(
    ({voided, payment}) =>
      !voided && (payment === 'cash' || payment === 'ewallet'),
  );
  const [first] = paid;
  if (!first) {
    return null;
  }
  const movedOn = isLocked(trip, first.fromOrder);
  const fromOrder = movedOn ? trip.currentStageOrder : first.fromOrder;
  if (stagesAhead(trip.direction, fromOrder, first.toOrder) <= 0) {
    return null;
  }
  return {
    draft: {
      fromOrder,
      toOrder: first.toOrder,
      quantities: Object.fromEntries(paid.map(({type, qty}) => [type, qty])),
      passNumbers: [],
    },
    exact: !movedOn && paid.length === sold.length && first.payment === 'cash',
  };
};
