import {createSlice} from '@reduxjs/toolkit';

export const syncReducer = createSlice({
  name: 'sync',
  initialState: {},
  reducers: {},
}).reducer;
