import {createAction, createSelector} from '@reduxjs/toolkit';
import type {Tariff} from '@farestub/core/fares';
import {unpackRoute} from '@farestub/core/model';
import type {Device, Route, Staff, Trip} from '@farestub/core/model';
import type {LedgerView, OpenTrip} from '../service/ledger/view';
import {mirror} from './mirror';

interface WithLedger {
  ledger: LedgerView;
}

export const ledgerChanged = createAction<LedgerView>('ledger/changed');
export const ledgerReducer = mirror<LedgerView>(ledgerChanged);

export const selectDevice = (state: WithLedger): Device => state.ledger.device;
export const selectStaff = (state: WithLedger): Staff | null =>
  state.ledger.staff;
export const selectOpenTrip = (state: WithLedger): OpenTrip | null =>
  state.ledger.open;
export const selectTrip = (state: WithLedger): Trip | null =>
  state.ledger.open?.trip ?? null;

/** The open trip's route, fares and rules, unpacked once a trip. */
export const selectTariff = createSelector(
  (state: WithLedger) => state.ledger.open?.tariff,
  (tariff): (Tariff & {route: Route}) | null =>
    tariff ? {...tariff, route: unpackRoute(tariff.route)} : null,
);
