import {DeviceEventEmitter, Platform} from 'react-native';
import {BluetoothManager} from 'react-native-bluetooth-escpos-printer';
import {PERMISSIONS} from 'react-native-permissions';
import {fromByteArray} from 'react-native-quick-base64';
import type {FoundPrinter, PrinterPort} from '../service/ports';
import {requestAccess} from './permissions';

interface Device {
  address: string;
  name?: string;
}

/** Android throws at any other text, on a thread where that ends the app. */
const ADDRESS = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/;

/** From Android 12, Bluetooth has permissions of its own. Before, a scan needs location. */
const hasBluetoothPermissions = (): boolean => Number(Platform.Version) >= 31;

const listed = (devices: Device[], paired: boolean): FoundPrinter[] =>
  devices.map(({address, name}) => ({address, name: name || address, paired}));

export const createPrinter = (): PrinterPort => {
  const {ANDROID} = PERMISSIONS;
  return {
    async prepare() {
      if (Platform.OS !== 'android') {
        return 'unsupported';
      }
      const needed = [ANDROID.BLUETOOTH_CONNECT, ANDROID.BLUETOOTH_SCAN];
      if (
        hasBluetoothPermissions() &&
        (await requestAccess(needed)) === 'denied'
      ) {
        return 'denied';
      }
      return (await BluetoothManager.isBluetoothEnabled())
        ? 'ready'
        : 'bluetoothOff';
    },
    async scan() {
      if (!hasBluetoothPermissions()) {
        // If this is refused, the paired printers are still listed.
        await requestAccess([ANDROID.ACCESS_FINE_LOCATION]);
      }
      const {paired, found} = JSON.parse(
        await BluetoothManager.scanDevices(),
      ) as Record<'paired' | 'found', Device[]>;
      return [...listed(paired, true), ...listed(found, false)];
    },
    async connect(address) {
      if (!ADDRESS.test(address)) {
        throw new Error(`${address} is not a Bluetooth address`);
      }
      await BluetoothManager.connect(address);
    },
    async disconnect() {
      if (Platform.OS === 'android') {
        await BluetoothManager.disconnect();
      }
    },
    write: bytes => BluetoothManager.writeBase64(fromByteArray(bytes)),
    onConnectionLost(handler) {
      const subscription = DeviceEventEmitter.addListener(
        'EVENT_CONNECTION_LOST',
        handler,
      );
      return () => subscription.remove();
    },
  };
};
