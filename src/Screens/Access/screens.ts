import type {ScreenMap} from '../../Navigations/types';
import {DeviceMode} from './DeviceMode';
import {SyncStatus} from './SyncStatus';

export {FirstRun} from './FirstRun';
export {SignIn} from './SignIn';

export type AccessParams = {DeviceMode: undefined; SyncStatus: undefined};

export const accessScreens: ScreenMap<AccessParams> = {DeviceMode, SyncStatus};
