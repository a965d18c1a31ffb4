import {ServicesContext} from '../context/ServicesContext';
import type {HapticsPort} from '../service/ports';
import type {Services} from '../service/services';
import {useProvided} from './useProvided';

export const useServices = (): Services => useProvided(ServicesContext);

export const useHaptics = (): HapticsPort => useServices().ports.haptics;
