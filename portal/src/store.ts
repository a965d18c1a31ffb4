import {configureStore} from '@reduxjs/toolkit';
import {setupListeners} from '@reduxjs/toolkit/query';
import {OPERATOR_DATA, portalApi} from './api/portalApi';
import {
  TOKEN_KEY,
  selectSession,
  sessionSlice,
  signedOut,
} from './session/sessionSlice';

export const store = configureStore({
  reducer: {
    [sessionSlice.reducerPath]: sessionSlice.reducer,
    [portalApi.reducerPath]: portalApi.reducer,
  },
  middleware: defaults => defaults().concat(portalApi.middleware),
});

setupListeners(store.dispatch);

let savedToken = selectSession(store.getState()).token;
store.subscribe(() => {
  const {token} = selectSession(store.getState());
  if (token === savedToken) {
    return;
  }
  savedToken = token;
  if (token === null) {
    localStorage.removeItem(TOKEN_KEY);
    store.dispatch(portalApi.util.resetApiState());
  } else {
    localStorage.setItem(TOKEN_KEY, token);
    store.dispatch(portalApi.util.invalidateTags([OPERATOR_DATA]));
  }
});

// Signing out in one tab signs out of all.
window.addEventListener('storage', ({key, newValue}) => {
  if (key === TOKEN_KEY && newValue === null) {
    store.dispatch(signedOut());
  }
});
