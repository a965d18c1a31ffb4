import {lruMemoize} from '@reduxjs/toolkit';
import {createFormat} from '../format';
import type {Format} from '../format';
import {useAccount} from '../session/account';

// Formatters are slow to make, so all components share one set.
const sharedFormat = lruMemoize(createFormat);

export const useFormat = (): Format =>
  sharedFormat(useAccount().operator, navigator.language);
