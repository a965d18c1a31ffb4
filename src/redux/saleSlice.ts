import {createSlice} from '@reduxjs/toolkit';

export const saleReducer = createSlice({
  name: 'sale',
  initialState: {},
  reducers: {},
}).reducer;
