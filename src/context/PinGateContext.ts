import {createContext} from 'react';

/** Asks for the administrator's PIN, showing `reason`. Resolves to whether it was given. */
export type AskForPin = (reason: string) => Promise<boolean>;

export const PinGateContext = createContext<AskForPin | null>(null);
