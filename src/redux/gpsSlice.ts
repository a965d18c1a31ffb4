import {createSlice} from '@reduxjs/toolkit';

export const gpsReducer = createSlice({
  name: 'gps',
  initialState: {},
  reducers: {},
}).reducer;
