import type {PayloadAction, Reducer} from '@reduxjs/toolkit';

/**
 * The reducer of a slice that copies what a service has committed. The store is
 * made with the first value, so the `null` is only ever seen by Redux's own probe.
 */
export const mirror =
  <State>(changed: {
    match(action: unknown): action is PayloadAction<State>;
  }): Reducer<State> =>
  (state = null as State, action) =>
    changed.match(action) ? action.payload : state;
