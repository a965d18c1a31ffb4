import {useAction} from './useAction';
import {usePinGate} from './usePinGate';

/** A tap handler that asks for the PIN, showing `reason`, and then does `work`. */
export const useBehindPin = (
  reason: string,
  work: () => unknown,
): (() => Promise<void>) => {
  const askForPin = usePinGate();
  return useAction(async () => (await askForPin(reason)) && work()).run;
};
