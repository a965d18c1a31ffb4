import type {ExpenseType, Pass} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {keys} from '../ledger/layout';
import type {Transaction} from '../ledger/transaction';

export const assertRouteUnused = async (
  tx: Transaction,
  routeId: string,
): Promise<void> => {
  const tripId = tx.head.openTripId;
  const trip = tripId ? await tx.require(keys.record('trips', tripId)) : null;
  if (trip?.routeId === routeId) {
    throw new Refusal('routeInUse', 'The open trip is on this route');
  }
};

export const assertPassUnused = async (
  tx: Transaction,
  {number}: Pass,
): Promise<void> => {
  const tripId = tx.head.openTripId;
  if (
    tripId &&
    (await tx.get(keys.claim({payment: 'pass', paymentRef: number, tripId})))
  ) {
    throw new Refusal('passInUse', 'This pass was used on the open trip');
  }
};

export const assertExpenseTypesUnused = async (
  tx: Transaction,
  types: ExpenseType[],
): Promise<void> => {
  const tripId = tx.head.openTripId;
  if (!tripId || types.length === 0) {
    return;
  }
  for (const id of (await tx.require(keys.book(tripId))).expenseIds) {
    const {typeId, deleted} = await tx.require(keys.record('expenses', id));
    const name = types.find(type => type.id === typeId)?.name;
    if (name && !deleted) {
      throw new Refusal(
        'expenseTypeInUse',
        `The open trip has an expense of type ${name}`,
        {name},
      );
    }
  }
};
