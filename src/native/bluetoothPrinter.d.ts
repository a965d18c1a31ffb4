/** The library has no types. `disconnect` and `writeBase64` come from our patch. */
declare module 'react-native-bluetooth-escpos-printer' {
  /** Undefined on iOS, where the library is not linked. */
  export const BluetoothManager: {
    isBluetoothEnabled(): Promise<boolean>;
    /** Resolves with JSON when discovery ends, after about 12 s. */
    scanDevices(): Promise<string>;
    connect(address: string): Promise<unknown>;
    disconnect(): Promise<void>;
    writeBase64(data: string): Promise<void>;
  };
}
