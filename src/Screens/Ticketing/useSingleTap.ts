import {useAction, useServices} from '../../hooks';
import type {Action} from '../../hooks';

const SECOND_TAP_MS = 500;

/** Stays busy until the second half of a double tap has passed, however quick the work. */
export const useSingleTap = (work: () => Promise<unknown>): Action<[]> => {
  const {clock} = useServices().ports;
  return useAction(() =>
    Promise.all([
      work(),
      new Promise<void>(resolve => clock.after(SECOND_TAP_MS, resolve)),
    ]),
  );
};
