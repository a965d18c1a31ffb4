import {PinGateContext} from '../context/PinGateContext';
import type {AskForPin} from '../context/PinGateContext';
import {useProvided} from './useProvided';

export const usePinGate = (): AskForPin => useProvided(PinGateContext);
