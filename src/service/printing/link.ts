import {Refusal} from '@farestub/core/refusal';
import {printerChanged} from '../../redux/printerSlice';
import type {PrinterFault} from '../../redux/printerSlice';
import type {ServiceBase} from '../base';
import type {FoundPrinter} from '../ports';
import type {Timers} from './timers';

export const TIMEOUTS_MS = {
  /** Someone may be reading the permission prompt. */
  prepare: 30_000,
  /** Android searches for 12 s. */
  scan: 20_000,
  connect: 10_000,
  /** Someone may be typing the printer's pairing code. */
  pair: 30_000,
  write: 5_000,
};

const REFUSALS: Record<PrinterFault, [code: string, message: string]> = {
  offline: ['printerOffline', 'The printer does not answer'],
  denied: ['printerDenied', 'Bluetooth permission was denied'],
  bluetoothOff: ['printerBluetoothOff', 'Bluetooth is off'],
  unsupported: ['printerUnsupported', 'Printing needs an Android phone'],
};

/** The printer could not be reached, so nothing else will print either. */
export class PrinterRefusal extends Refusal {
  constructor(fault: PrinterFault, cause?: unknown) {
    super(...REFUSALS[fault], {}, {cause});
  }
}

export type ScanResult =
  | {access: 'ready'; printers: FoundPrinter[]}
  | {access: Exclude<PrinterFault, 'offline'>};

/** The Bluetooth connection. No call waits for good, and each fault reaches the store. */
export interface Link {
  scan(): Promise<ScanResult>;
  /** Does nothing when already connected to that printer. */
  connect(address: string, limitMs?: number): Promise<void>;
  isConnectedTo(address: string | undefined): boolean;
  write(bytes: Uint8Array): Promise<void>;
  /** How many writes have been handed to the printer, those that failed included. */
  writeCount(): number;
  disconnect(): void;
}

export const createLink = (
  {ports: {printer: port}, store, onStop}: ServiceBase,
  {within}: Timers,
): Link => {
  let connectedTo: string | null = null;
  let writeCount = 0;

  const closeSocket = (): void => {
    connectedTo = null;
    port.disconnect().catch(() => undefined);
  };

  const disconnect = (): void => {
    if (connectedTo !== null) {
      closeSocket();
    }
  };

  const fail = (fault: PrinterFault, cause?: unknown): never => {
    connectedTo = null;
    store.dispatch(printerChanged({fault}));
    throw new PrinterRefusal(fault, cause);
  };

  // Closing the socket frees a native call that is stuck on it.
  const giveUp = (cause: unknown): never => {
    closeSocket();
    return fail('offline', cause);
  };

  const prepare = (): ReturnType<typeof port.prepare> =>
    within(TIMEOUTS_MS.prepare, () => port.prepare());

  onStop(
    port.onConnectionLost(() => {
      if (connectedTo !== null) {
        connectedTo = null;
        store.dispatch(printerChanged({fault: 'offline'}));
      }
    }),
  );

  return {
    async scan() {
      try {
        const access = await prepare();
        return access === 'ready'
          ? {
              access,
              printers: await within(TIMEOUTS_MS.scan, () => port.scan()),
            }
          : {access};
      } catch (cause) {
        throw new Refusal(
          'printerScanFailed',
          'The search for printers failed',
          {},
          {cause},
        );
      }
    },
    async connect(address, limitMs = TIMEOUTS_MS.connect) {
      if (connectedTo === address) {
        return;
      }
      disconnect();
      store.dispatch(printerChanged({activity: 'connecting'}));
      const access = await prepare().catch(cause => fail('offline', cause));
      if (access !== 'ready') {
        fail(access);
      }
      await within(limitMs, () => port.connect(address)).catch(giveUp);
      connectedTo = address;
      store.dispatch(printerChanged({fault: null}));
    },
    isConnectedTo: address => connectedTo === address,
    async write(bytes) {
      if (connectedTo === null) {
        fail('offline');
      }
      writeCount++;
      await within(TIMEOUTS_MS.write, () => port.write(bytes)).catch(giveUp);
    },
    writeCount: () => writeCount,
    disconnect,
  };
};
