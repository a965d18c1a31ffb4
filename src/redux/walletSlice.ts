import {createSlice} from '@reduxjs/toolkit';

export const walletReducer = createSlice({
  name: 'wallet',
  initialState: {},
  reducers: {},
}).reducer;
