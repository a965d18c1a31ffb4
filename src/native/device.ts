import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import {getModel, getUniqueId, getVersion} from 'react-native-device-info';
import type {DevicePort} from '../service/ports';

export const createDevice = (): DevicePort => ({
  hardwareId: getUniqueId,
  model: getModel(),
  appVersion: getVersion(),
  openSettings: () => Linking.openSettings(),
  keepScreenOn() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
});
