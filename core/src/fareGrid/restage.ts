import {FareMatrix} from '../model';

/**
 * Moves fares along with their stages. `formerOrders` holds, for each stage of
 * the new list, the order that it had, or `null` for a stage that is new.
 */
export const carryFares = (
  fares: FareMatrix,
  formerOrders: readonly (number | null)[],
): FareMatrix => {
  const carried = new FareMatrix(formerOrders.length);
  formerOrders.forEach((from, row) => {
    formerOrders.forEach((to, column) => {
      if (from !== null && to !== null) {
        carried.set(row + 1, column + 1, fares.get(from, to));
      }
    });
  });
  return carried;
};

const ordersOf = (fares: FareMatrix): (number | null)[] =>
  Array.from({length: fares.stageCount}, (_, index) => index + 1);

export const copyFares = (fares: FareMatrix): FareMatrix =>
  carryFares(fares, ordersOf(fares));

/** The fares once a new stage takes the place `order`. */
export const withStageInserted = (
  fares: FareMatrix,
  order: number,
): FareMatrix => {
  const orders = ordersOf(fares);
  orders.splice(order - 1, 0, null);
  return carryFares(fares, orders);
};

export const withStageRemoved = (
  fares: FareMatrix,
  order: number,
): FareMatrix =>
  carryFares(
    fares,
    ordersOf(fares).filter(former => former !== order),
  );

export const withStageMoved = (
  fares: FareMatrix,
  order: number,
  newOrder: number,
): FareMatrix => {
  const orders = ordersOf(fares).filter(former => former !== order);
  orders.splice(newOrder - 1, 0, order);
  return carryFares(fares, orders);
};
