import {ToastContext} from '../context/ToastContext';
import type {Toast} from '../context/ToastContext';
import {useProvided} from './useProvided';

export const useToast = (): Toast => useProvided(ToastContext);
