import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {TripRequest} from '../service/trips';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  /** `null` follows the phone. */
  language: string | null;
  /** What the Route picker starts from. */
  lastTrip: (TripRequest & {groupId: string | null}) | null;
}

const initialState: Preferences = {
  theme: 'system',
  language: null,
  lastTrip: null,
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...action.payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
