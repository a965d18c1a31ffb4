import {DeviceEventEmitter, Platform} from 'react-native';
import {permissions} from './permissions';
import {freshState, installNativeModule, nativeError} from './system';

export const PAIRED = {address: '66:22:0A:1B:2C:3D', name: 'MTP-II'};
export const NAMELESS = {address: 'DC:0D:30:00:11:22'};

export const bluetooth = freshState(() => ({
  enabled: true,
  printerOn: true,
  connected: false,
  received: [],
  /** Exceptions that would end the app. */
  crashes: [],
}));

export const switchPrinterOff = () => {
  Object.assign(bluetooth, {printerOn: false, connected: false});
  DeviceEventEmitter.emit('EVENT_CONNECTION_LOST', null);
};

const demand = permission => {
  if (Platform.Version >= 31 && !permissions.granted.has(permission)) {
    bluetooth.crashes.push('SecurityException');
  }
};

// The library's other two modules are left out, as they are on iOS.
installNativeModule('BluetoothManager', {
  isBluetoothEnabled: async () => bluetooth.enabled,
  async scanDevices() {
    demand('BLUETOOTH_CONNECT');
    demand('BLUETOOTH_SCAN');
    const discovers =
      Platform.Version >= 31 || permissions.granted.has('ACCESS_FINE_LOCATION');
    return JSON.stringify({
      paired: [PAIRED],
      found: discovers ? [NAMELESS] : [],
    });
  },
  async connect(address) {
    demand('BLUETOOTH_CONNECT');
    if (address.length !== 17 || address !== address.toUpperCase()) {
      bluetooth.crashes.push('IllegalArgumentException');
    }
    if (!bluetooth.printerOn) {
      throw nativeError('EUNSPECIFIED', 'Unable to connect device');
    }
    bluetooth.connected = true;
    return PAIRED.name;
  },
  async disconnect() {
    bluetooth.connected = false;
  },
  async writeBase64(data) {
    if (!bluetooth.connected) {
      throw nativeError('NOT_SENT', 'The printer is not connected');
    }
    bluetooth.received.push(...Buffer.from(data, 'base64'));
  },
});
