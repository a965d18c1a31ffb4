import type {
  Cancel,
  FoundPrinter,
  PrinterAccess,
  PrinterPort,
} from '../../src/service/ports';

/** A `hanging` printer accepts a connection and never answers a write. */
export type PrinterMode =
  'on' | 'off' | 'hanging' | Exclude<PrinterAccess, 'ready'>;

/** A receive buffer with no flow control: bytes that don't fit are lost. */
export interface SmallBuffer {
  bytes: number;
  linesPerSecond: number;
  nowMs(): number;
}

export interface PrinterStandIn {
  port: PrinterPort;
  mode(): PrinterMode;
  setMode(mode: PrinterMode): void;
  setBuffer(buffer: SmallBuffer | null): void;
  /** The printer takes this many more bytes, then switches off. */
  failAfter(byteCount: number): void;
  /** Every byte since the last `clear`. */
  received(): Uint8Array;
  clear(): void;
  /** Calls back when bytes arrive or are cleared, and when the mode changes. */
  subscribe(listener: () => void): Cancel;
}

export const STAND_IN_PRINTER: FoundPrinter = {
  address: '02:00:00:00:58:01',
  name: 'Pocket printer',
  paired: false,
};

const LINE_FEED = 0x0a;

/** Returns a filter that keeps the bytes for which the buffer has room. */
const admitInto = (buffer: SmallBuffer): ((sent: Uint8Array) => Uint8Array) => {
  const msPerLine = 1000 / buffer.linesPerSecond;
  let held: number[] = [];
  let printedUntilMs = buffer.nowMs();
  return sent => {
    const nowMs = buffer.nowMs();
    while (held.includes(LINE_FEED) && printedUntilMs + msPerLine <= nowMs) {
      held = held.slice(held.indexOf(LINE_FEED) + 1);
      printedUntilMs += msPerLine;
    }
    if (!held.includes(LINE_FEED)) {
      printedUntilMs = nowMs;
    }
    const admitted = sent.subarray(0, buffer.bytes - held.length);
    held.push(...admitted);
    return admitted;
  };
};

export const createPrinterStandIn = (
  options: {buffer?: SmallBuffer} = {},
): PrinterStandIn => {
  const listeners = new Set<() => void>();
  const lossHandlers = new Set<() => void>();
  let mode: PrinterMode = 'on';
  let connected = false;
  let admit = options.buffer ? admitInto(options.buffer) : null;
  let bytesUntilFailure = Infinity;
  let tape = new Uint8Array(0);
  let received = tape;

  const notify = (): void => listeners.forEach(listener => listener());

  const append = (bytes: Uint8Array): void => {
    const length = received.length + bytes.length;
    if (length > tape.length) {
      tape = new Uint8Array(length * 2);
      tape.set(received);
    }
    tape.set(bytes, received.length);
    received = tape.subarray(0, length);
    notify();
  };

  const isReachable = (): boolean => mode === 'on' || mode === 'hanging';

  const setMode = (next: PrinterMode): void => {
    mode = next;
    if (connected && !isReachable()) {
      connected = false;
      lossHandlers.forEach(handler => handler());
    }
    notify();
  };

  const port: PrinterPort = {
    prepare: async () =>
      mode === 'on' || mode === 'off' || mode === 'hanging' ? 'ready' : mode,
    scan: async () => (isReachable() ? [STAND_IN_PRINTER] : []),
    async connect() {
      if (!isReachable()) {
        throw new Error('Unable to connect to the printer');
      }
      connected = true;
    },
    async disconnect() {
      connected = false;
    },
    async write(bytes) {
      if (!connected) {
        throw new Error('The printer is not connected');
      }
      if (mode === 'hanging') {
        return new Promise(() => undefined);
      }
      const sent = bytes.subarray(0, bytesUntilFailure);
      bytesUntilFailure -= sent.length;
      append(admit ? admit(sent) : sent);
      if (sent.length < bytes.length) {
        bytesUntilFailure = Infinity;
        setMode('off');
        throw new Error('The connection broke');
      }
    },
    onConnectionLost(handler) {
      lossHandlers.add(handler);
      return () => void lossHandlers.delete(handler);
    },
  };

  return {
    port,
    mode: () => mode,
    setMode,
    setBuffer(buffer) {
      admit = buffer && admitInto(buffer);
    },
    failAfter(byteCount) {
      bytesUntilFailure = byteCount;
    },
    received: () => received,
    clear() {
      received = tape = new Uint8Array(0);
      notify();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};
