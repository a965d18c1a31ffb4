import {DeviceEventEmitter} from 'react-native';
import {installNativeModule} from './system';

// As on iOS, reachability is left to the library's JavaScript.
const stateOf = isConnected => ({type: 'cellular', isConnected, details: null});

export const setConnected = isConnected =>
  DeviceEventEmitter.emit(
    'netInfo.networkStatusDidChange',
    stateOf(isConnected),
  );

installNativeModule('RNCNetInfo', {
  configure() {},
  getCurrentState: async () => stateOf(true),
});
