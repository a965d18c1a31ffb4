import {createAction} from '@reduxjs/toolkit';
import type {Settings} from '@farestub/core/model';
import type {Edition} from '../service/catalog/edition';
import {mirror} from './mirror';

export const editionChanged = createAction<Edition>('catalog/changed');
export const catalogReducer = mirror<Edition>(editionChanged);

export const selectSettings = (state: {catalog: Edition}): Settings =>
  state.catalog.settings;
