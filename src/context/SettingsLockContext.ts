import {createContext} from 'react';

export interface SettingsLock {
  /** Whether the Settings tab shows its menu. */
  unlocked: boolean;
  /** The caller has checked the PIN. */
  unlock(): void;
  lock(): void;
  /** Runs work that takes the user out of the app, such as picking a file. */
  withoutLocking<Result>(errand: () => Promise<Result>): Promise<Result>;
}

export const SettingsLockContext = createContext<SettingsLock | null>(null);
