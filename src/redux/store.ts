import {combineReducers, configureStore} from '@reduxjs/toolkit';
import type {Store, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {Storage} from 'redux-persist';
import {farestubApi} from '../service/api/farestubApi';
import type {Ports, StoragePort} from '../service/ports';
import {catalogReducer} from './catalogSlice';
import {gpsReducer} from './gpsSlice';
import {ledgerReducer} from './ledgerSlice';
import {preferencesReducer} from './preferencesSlice';
import {printerReducer} from './printerSlice';
import {saleReducer} from './saleSlice';
import {syncReducer} from './syncSlice';
import {walletReducer} from './walletSlice';

const PREFERENCES_FORMAT = 1;

const reducers = {
  ledger: ledgerReducer,
  catalog: catalogReducer,
  preferences: preferencesReducer,
  sale: saleReducer,
  gps: gpsReducer,
  printer: printerReducer,
  sync: syncReducer,
  wallet: walletReducer,
  [farestubApi.reducerPath]: farestubApi.reducer,
};

export type RootState = {
  [Name in keyof typeof reducers]: ReturnType<(typeof reducers)[Name]>;
};
export type AppDispatch = ThunkDispatch<RootState, Ports, UnknownAction>;
export type AppStore = {dispatch: AppDispatch} & Store<RootState>;

const persistStorage = (storage: StoragePort): Storage => ({
  getItem: async (key: string) => (await storage.getMany([key]))[key],
  setItem: (key: string, value: string) => storage.setMany({[key]: value}),
  removeItem: (key: string) => storage.removeMany([key]),
});

/** Resolves once the preferences, the only slice that Redux itself saves, are back. */
export const createAppStore = async (
  ports: Ports,
  preloadedState: Pick<RootState, 'ledger' | 'catalog'>,
): Promise<AppStore> => {
  const preferences = persistReducer(
    {
      key: 'preferences',
      version: PREFERENCES_FORMAT,
      storage: persistStorage(ports.storage),
      timeout: 0,
    },
    preferencesReducer,
  );
  const store = configureStore({
    reducer: combineReducers({...reducers, preferences}),
    preloadedState,
    middleware: defaults =>
      // Both checks walk whole payloads, and a configuration can hold thousands of routes.
      defaults({
        thunk: {extraArgument: ports},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(farestubApi.middleware),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
};
