import {SettingsLockContext} from '../context/SettingsLockContext';
import type {SettingsLock} from '../context/SettingsLockContext';
import {useProvided} from './useProvided';

export const useSettingsLock = (): SettingsLock =>
  useProvided(SettingsLockContext);
