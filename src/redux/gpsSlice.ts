import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

/** Holds no position, so that a fix that changes nothing redraws nothing. */
export interface GpsState {
  /** `silent`: switched off, stale, or not found yet. It and `denied` both read "GPS off". */
  status: 'on' | 'silent' | 'denied';
  /** A later stage that the bus seems to be at, for the conductor to confirm. */
  offeredOrder: number | null;
}

export const NO_GPS: GpsState = {status: 'silent', offeredOrder: null};

const gpsSlice = createSlice({
  name: 'gps',
  initialState: NO_GPS,
  reducers: {
    gpsChanged: (_, action: PayloadAction<GpsState>) => action.payload,
  },
});

export const {gpsChanged} = gpsSlice.actions;
export const gpsReducer = gpsSlice.reducer;
