import {createSlice} from '@reduxjs/toolkit';

export const printerReducer = createSlice({
  name: 'printer',
  initialState: {},
  reducers: {},
}).reducer;
