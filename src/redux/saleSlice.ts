import {createSelector, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {priceSale} from '@farestub/core/fares';
import type {PaidType, SaleDraft} from '@farestub/core/fares';
import {LIMITS} from '@farestub/core/model';
import type {Pass} from '@farestub/core/model';
import {isLocked} from '@farestub/core/stages';
import {ledgerChanged, selectTariff, selectTrip} from './ledgerSlice';

/** The sale being entered. */
export interface SaleForm {
  /** `null` follows the bus. Choosing a destination fixes it, and so the price. */
  fromOrder: number | null;
  toOrder: number | null;
  quantities: SaleDraft['quantities'];
  passes: Pass[];
  /** The bus left the boarding stop before payment, which took the destination away. */
  overtaken: boolean;
  /** From the tap on Pay Cash until the form is cleared, or the save has failed. */
  issuing: boolean;
}

interface WithSale {
  sale: SaleForm;
}

const BLANK: SaleForm = {
  fromOrder: null,
  toOrder: null,
  quantities: {adult: 1},
  passes: [],
  overtaken: false,
  issuing: false,
};

const saleSlice = createSlice({
  name: 'sale',
  initialState: BLANK,
  reducers: {
    saleCleared: () => BLANK,
    /** A stop tapped while the sale was being saved begins the next one. */
    saleIssued: ({fromOrder, toOrder}, {payload}: PayloadAction<SaleDraft>) =>
      toOrder === null || toOrder === payload.toOrder
        ? BLANK
        : {...BLANK, fromOrder, toOrder},
    saleEntered(form, {payload}: PayloadAction<Partial<SaleForm>>) {
      Object.assign(form, payload);
      form.overtaken &&= form.toOrder === null;
    },
    quantityStepped(
      {quantities},
      {payload: {type, by}}: PayloadAction<{type: PaidType; by: 1 | -1}>,
    ) {
      const wanted = (quantities[type] ?? 0) + by;
      quantities[type] = Math.min(Math.max(wanted, 0), LIMITS.quantity);
    },
    passAdded(form, {payload}: PayloadAction<{pass: Pass; only: boolean}>) {
      if (payload.only) {
        form.quantities = {};
        form.passes = [];
      }
      form.passes.push(payload.pass);
    },
    /** By its place in the sale. -1 is the last. */
    passRemoved(form, {payload}: PayloadAction<number>) {
      form.passes.splice(payload, 1);
    },
  },
  extraReducers: builder =>
    builder.addCase(ledgerChanged, (form, {payload: {open}}) => {
      if (!open) {
        return BLANK;
      }
      if (form.fromOrder !== null && isLocked(open.trip, form.fromOrder)) {
        form.overtaken = form.toOrder !== null;
        form.fromOrder = null;
        form.toOrder = null;
      }
      return form;
    }),
});

export const {
  passAdded,
  passRemoved,
  quantityStepped,
  saleCleared,
  saleEntered,
  saleIssued,
} = saleSlice.actions;
export const saleReducer = saleSlice.reducer;

export const selectHalfEntered = ({sale}: WithSale): boolean =>
  sale.fromOrder !== null ||
  sale.passes.length > 0 ||
  sale.quantities.adult !== 1 ||
  Object.values(sale.quantities).filter(Boolean).length > 1;

const selectDraft = createSelector(
  ({sale}: WithSale) => sale.fromOrder,
  ({sale}: WithSale) => sale.toOrder,
  ({sale}: WithSale) => sale.quantities,
  ({sale}: WithSale) => sale.passes,
  (fromOrder, toOrder, quantities, passes): SaleDraft | null =>
    fromOrder === null || toOrder === null
      ? null
      : {
          fromOrder,
          toOrder,
          quantities,
          passNumbers: passes.map(pass => pass.number),
        },
);

export type Quote =
  | {status: 'noDestination'}
  | {status: 'refused'; reason: unknown}
  | {status: 'priced'; draft: SaleDraft; total: number};

export const selectQuote = createSelector(
  selectDraft,
  selectTariff,
  selectTrip,
  (draft, tariff, trip): Quote => {
    if (!draft || !tariff || !trip) {
      return {status: 'noDestination'};
    }
    try {
      const {total} = priceSale(tariff, trip.direction, draft);
      return {status: 'priced', draft, total};
    } catch (reason) {
      return {status: 'refused', reason};
    }
  },
);
