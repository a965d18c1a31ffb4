// SKELETON: its owner replaces this file.
import type {ScreenMap} from '../../Navigations/types';

export {SettingsTab} from './SettingsTab';

export type SettingsParams = Record<never, never>;

export const settingsScreens: ScreenMap<SettingsParams> = {};
