import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {LedgerView} from '../service/ledger/view';

/** How many records wait or were refused is in the ledger's slice. */
export interface SyncState {
  /** What the phone says of its connection. Only an answer proves it. */
  connected: boolean;
  activity: 'idle' | 'uploading' | 'downloading';
  /** When a round last ended well, since this launch. */
  syncedAt: string | null;
  /** The refusal code that ended the last round, if it failed. */
  problem: string | null;
}

const initialState: SyncState = {
  connected: true,
  activity: 'idle',
  syncedAt: null,
  problem: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (state, action: PayloadAction<Partial<SyncState>>) =>
      void Object.assign(state, action.payload),
  },
});

export const {syncChanged} = syncSlice.actions;
export const syncReducer = syncSlice.reducer;

export type SyncStanding =
  | 'off'
  | 'revoked'
  | 'expired'
  | 'refused'
  | 'offline'
  | 'failing'
  | 'waiting'
  | 'checking'
  | 'synced';

/** The one thing to say about sync: what most needs attention comes first. */
export const selectSyncStanding = ({
  sync,
  ledger,
}: {
  sync: SyncState;
  ledger: LedgerView;
}): SyncStanding => {
  const standings: [SyncStanding, boolean][] = [
    ['off', ledger.device.mode !== 'linked'],
    ['revoked', sync.problem === 'deviceRevoked'],
    ['expired', sync.problem === 'unauthenticated'],
    ['refused', ledger.refused > 0],
    ['offline', !sync.connected],
    ['failing', sync.problem !== null],
    ['waiting', ledger.awaitingSync > 0],
    ['checking', sync.syncedAt === null || sync.activity === 'downloading'],
  ];
  return standings.find(([, holds]) => holds)?.[0] ?? 'synced';
};
