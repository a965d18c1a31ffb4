import {useAppSelector, useServices} from '../../hooks';
import type {RootState} from '../../redux/store';

/** A selector that holds its value while a sale is issued, so that the screen redraws once, after it. */
export const useAfterSale = <Value>(
  select: (state: RootState) => Value,
  same: (a: Value, b: Value) => boolean = Object.is,
): Value => {
  const {store} = useServices();
  return useAppSelector(
    select,
    (a, b) => store.getState().sale.issuing || same(a, b),
  );
};
