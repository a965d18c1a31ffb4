import {createAction, createSlice} from '@reduxjs/toolkit';

export const saleReducer = createSlice({
  name: 'sale',
  initialState: {},
  reducers: {},
}).reducer;

export const saleCleared = createAction('sale/cleared');
