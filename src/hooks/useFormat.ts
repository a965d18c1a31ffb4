import {FormatContext} from '../context/FormatContext';
import type {Format} from '../lib/format';
import {useProvided} from './useProvided';

export const useFormat = (): Format => useProvided(FormatContext);
