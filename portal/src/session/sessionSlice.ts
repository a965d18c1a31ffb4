import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export const TOKEN_KEY = 'farestub.portal.token.v1';

export interface SessionState {
  token: string | null;
  /** The server has refused the token. The open page stays, under a sign-in. */
  expired: boolean;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({
    token: localStorage.getItem(TOKEN_KEY),
    expired: false,
  }),
  reducers: {
    signedIn: (_, {payload}: PayloadAction<string>) => ({
      token: payload,
      expired: false,
    }),
    signedOut: () => ({token: null, expired: false}),
    tokenRefused: (state, {payload}: PayloadAction<string>) => {
      state.expired ||= state.token === payload;
    },
  },
});

export const {signedIn, signedOut, tokenRefused} = sessionSlice.actions;
export const selectSession = sessionSlice.selectSlice;
