import type {ComponentType} from 'react';
import type {Fix} from '@farestub/core/model';
import type {NumberMarks} from '@farestub/core/money';

/** Ends a subscription, a watch or a timer. */
export type Cancel = () => void;

/**
 * Key-value storage. `setMany` is one transaction. Calls are not ordered, and a
 * power cut can drop the newest commits.
 */
export interface StoragePort {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/**
 * The secure store. A write that has resolved survives a power cut. `null`
 * means missing; a broken store rejects.
 */
export interface SecretsPort {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

export interface CryptoPort {
  randomBytes(count: number): Uint8Array;
  /** Derives 32 bytes. */
  scrypt(
    secret: string,
    salt: Uint8Array,
    cost: ScryptCost,
  ): Promise<Uint8Array>;
  /** Compares in constant time. Different lengths are unequal. */
  equal(a: Uint8Array, b: Uint8Array): boolean;
  /** `publicKey` is SPKI DER. A malformed key or signature gives `false`. */
  verifyEd25519(
    publicKey: Uint8Array,
    message: Uint8Array,
    signature: Uint8Array,
  ): boolean;
}

export interface DevicePort {
  /** Outlives a reinstall. */
  hardwareId(): Promise<string>;
  model: string;
  appVersion: string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Suspends the display timeout until cancelled. Calls do not nest. */
  keepScreenOn(): Cancel;
}

export interface LocalePort {
  /** BCP 47 tags, most preferred first. Never empty. */
  tags(): string[];
  numberMarks(): NumberMarks;
  /** ISO 4217 code of the phone's region, if it has one. */
  currencyCode(): string | null;
}

export interface ClockPort {
  /** Wall time since the epoch. The user can change it. */
  nowMs(): number;
  /** Never jumps. Its zero differs at each launch. */
  monotonicMs(): number;
  /** Minutes east of UTC at that instant: 480 in Manila. */
  utcOffsetMinutes(atMs: number): number;
  after(delayMs: number, run: () => void): Cancel;
}

export interface HapticsPort {
  play(kind: 'tap' | 'success' | 'warning' | 'error'): void;
}

export interface FoundPrinter {
  address: string;
  name: string;
  paired: boolean;
}

export type PrinterAccess = 'ready' | 'denied' | 'bluetoothOff' | 'unsupported';

/** Any of these promises can stay pending for good: the caller times them out. */
export interface PrinterPort {
  /** Asks for permission where needed. Nothing else is called unless `ready`. */
  prepare(): Promise<PrinterAccess>;
  scan(): Promise<FoundPrinter[]>;
  connect(address: string): Promise<void>;
  disconnect(): Promise<void>;
  /** Resolving means sent, not printed. */
  write(bytes: Uint8Array): Promise<void>;
  onConnectionLost(handler: () => void): Cancel;
}

export type Permission = 'granted' | 'denied';

export interface LocationPort {
  /** Shows no prompt. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /**
   * About one fix a second. Switching GPS off raises no error, and a watch
   * begun with it off never recovers: the caller notices silence and restarts.
   */
  watch(onFix: (fix: Fix) => void, onError: () => void): Cancel;
}

/** Keeps the app alive with the screen off. Needs location permission first. */
export interface BackgroundPort {
  start(notice: {title: string; text: string}): Promise<void>;
  stop(): Promise<void>;
}

export interface NetworkPort {
  /** Calls back with the present state soon, then at each change. */
  subscribe(handler: (connected: boolean) => void): Cancel;
}

export interface HttpPort {
  fetch: typeof fetch;
  /** The API's address offered at first run. Empty when the build names none. */
  defaultApiUrl: string;
  /** The URL schemes an API address may have: `https` alone in a release. */
  schemes: readonly string[];
}

/** Carries "the configuration changed" notices. */
export interface PushChannel {
  subscribe(handler: (notice: {configVersion: number}) => void): void;
  unsubscribe(): void;
}

export interface ScannerProps {
  active: boolean;
  torch: boolean;
  /** Fires for every frame that holds a QR code, so the same text repeats. */
  onCode(text: string): void;
  /** The phone has no usable camera, or it failed. */
  onUnavailable(): void;
}

export interface CameraPort {
  /** Shows no prompt. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** The viewfinder. It fills its parent. */
  Scanner: ComponentType<ScannerProps>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Frees the app's temporary copy. */
  close(): Promise<void>;
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

export interface FilesPort {
  /** `null` when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Streams a file to a place the user chooses. `false` when they cancel. */
  save(
    file: {name: string; mimeType: string},
    produce: (write: WriteBytes) => Promise<void>,
  ): Promise<boolean>;
}

/** Everything outside the app. An entry point hands these to `App`. */
export interface Ports {
  storage: StoragePort;
  secrets: SecretsPort;
  crypto: CryptoPort;
  device: DevicePort;
  locale: LocalePort;
  clock: ClockPort;
  haptics: HapticsPort;
  printer: PrinterPort;
  location: LocationPort;
  background: BackgroundPort;
  network: NetworkPort;
  http: HttpPort;
  /** Without one, the app pulls configuration at sign-in and on sync. */
  push?: PushChannel;
  camera: CameraPort;
  files: FilesPort;
}
