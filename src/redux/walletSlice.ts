import {createSelector, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {SavedPayment} from '../service/wallet/attempts';
import {ledgerChanged} from './ledgerSlice';

export type Progress =
  | {phase: 'preparing'}
  | {phase: 'unavailable'; error: unknown}
  | {
      phase: 'waiting';
      /** By the monotonic clock. */
      deadlineMs: number;
      lastAnswer: 'pending' | 'wrongAmount' | 'none';
    }
  /** Whether the passenger paid is unknown. */
  | {phase: 'timedOut'}
  /** The money came, but its ticket could not be saved. */
  | {phase: 'unissued'; error: unknown};

export interface WaitingPayment extends SavedPayment {
  progress: Progress;
}

export interface WalletState {
  payments: WaitingPayment[];
  lastIssued: SavedPayment | null;
}

const initialState: WalletState = {payments: [], lastIssued: null};

const without = (state: WalletState, ref: string): WaitingPayment[] =>
  state.payments.filter(payment => payment.ref !== ref);

const walletSlice = createSlice({
  name: 'wallet',
  initialState,
  reducers: {
    paymentOpened(state, {payload}: PayloadAction<SavedPayment>) {
      state.payments.push({...payload, progress: {phase: 'preparing'}});
    },
    paymentChanged(
      state,
      {payload}: PayloadAction<{ref: string} & Partial<WaitingPayment>>,
    ) {
      const payment = state.payments.find(({ref}) => ref === payload.ref);
      Object.assign(payment ?? {}, payload);
    },
    paymentAbandoned(state, {payload: ref}: PayloadAction<string>) {
      state.payments = without(state, ref);
    },
    paymentIssued(state, {payload}: PayloadAction<SavedPayment>) {
      state.payments = without(state, payload.ref);
      state.lastIssued = payload;
    },
  },
  extraReducers: builder =>
    // The commit that closes a trip abandons its payments.
    builder.addCase(ledgerChanged, (state, {payload}) =>
      payload.open ? state : initialState,
    ),
});

export const {paymentOpened, paymentChanged, paymentAbandoned, paymentIssued} =
  walletSlice.actions;
export const walletReducer = walletSlice.reducer;

interface WithWallet {
  wallet: WalletState;
}

export const selectPayment = (
  state: WithWallet,
  ref: string | null,
): WaitingPayment | undefined =>
  state.wallet.payments.find(payment => payment.ref === ref);

/** Those whose QR has been shown, so that money may come. */
export const selectWaitingPayments = createSelector(
  (state: WithWallet) => state.wallet.payments,
  payments => payments.filter(payment => payment.qr !== null),
);
