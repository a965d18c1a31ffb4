import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {PrinterSettings} from '@farestub/core/model';
import type {LedgerView} from '../service/ledger/view';
import type {PrinterAccess} from '../service/ports';
import {ledgerChanged} from './ledgerSlice';

export type PrinterFault = 'offline' | Exclude<PrinterAccess, 'ready'>;
export type PrinterActivity = 'connecting' | 'printing';
export type PrinterStatus = 'none' | 'ready' | PrinterActivity | PrinterFault;

export interface PrinterState {
  activity: PrinterActivity | null;
  /** What last went wrong. It stays while the next attempt connects. */
  fault: PrinterFault | null;
  /** The reprint queue holds a slip that will not come out by itself. */
  stranded: boolean;
  printingAll: boolean;
}

interface WithPrinter {
  printer: PrinterState;
  ledger: LedgerView;
}

const initialState: PrinterState = {
  activity: null,
  fault: null,
  stranded: false,
  printingAll: false,
};

const printerSlice = createSlice({
  name: 'printer',
  initialState,
  reducers: {
    printerChanged(state, action: PayloadAction<Partial<PrinterState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(ledgerChanged, (state, {payload}) => {
      state.stranded &&= payload.awaitingPrint > 0;
    }),
});

export const {printerChanged} = printerSlice.actions;
export const printerReducer = printerSlice.reducer;

export const selectPairedPrinter = (
  state: WithPrinter,
): PrinterSettings | null => state.ledger.device.printer;

export const selectAwaitingPrint = (state: WithPrinter): number =>
  state.ledger.awaitingPrint;

export const selectPrinterFault = (state: WithPrinter): PrinterFault | null =>
  selectPairedPrinter(state) && state.printer.fault;

export const selectPrinterStatus = (state: WithPrinter): PrinterStatus =>
  selectPairedPrinter(state)
    ? (state.printer.activity ?? state.printer.fault ?? 'ready')
    : 'none';

/** It stays false while a sale's slip is simply on its way out. */
export const selectShowPrinterBanner = (state: WithPrinter): boolean =>
  selectPrinterFault(state) !== null || state.printer.stranded;
