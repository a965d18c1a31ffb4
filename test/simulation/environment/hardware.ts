import {createPrinterStandIn} from '../../../dev/standins/printer';
import {createMemoryDisk} from '../../support/memoryDisk';
import {nodeCrypto} from '../../support/nodeCrypto';
import {createTestPhone} from '../../support/phone';
import type {Counters, FaultKind} from '../counters';
import type {Random} from '../random';

/**
 * How long a commit can stay unflushed with Linux's defaults: a page may be dirty
 * for 30 s, the flusher runs every 5 s, and F2FS checkpoints every 60 s.
 */
const WRITEBACK_DELAY_MS = 95_000;
const MAX_DISK_LATENCY_MS = 150;

type WriteFault = Extract<
  FaultKind,
  `kill${string}` | 'diskFull' | 'keychainFailure'
>;
type WriteTarget = 'storage' | 'keychain' | 'printer';

/** A phone's storage, keychain and printer. A fault can be injected at any write to them. */
export const createHardware = (random: Random, counters: Counters) => {
  const disk = createMemoryDisk();
  const printer = createPrinterStandIn();
  let unflushedCommitTimes: number[] = [];
  let scheduledFault: {kind: WriteFault; writesToSkip: number} | null = null;

  const getElapsedMs = () => phone.clock.port.monotonicMs();

  const applyWriteback = () => {
    while (unflushedCommitTimes[0] < getElapsedMs() - WRITEBACK_DELAY_MS) {
      unflushedCommitTimes.shift();
    }
  };

  disk.onWrite = ({to, apply}) => {
    apply();
    if (to === 'storage') {
      applyWriteback();
      unflushedCommitTimes.push(getElapsedMs());
    }
  };

  const takeDueFault = (target: WriteTarget): WriteFault | null => {
    const fault = scheduledFault;
    if (!fault || (fault.kind === 'killInPrinting' && target !== 'printer')) {
      return null;
    }
    if (fault.writesToSkip > 0) {
      fault.writesToSkip--;
      return null;
    }
    scheduledFault = null;
    counters.faults[fault.kind]++;
    return fault.kind;
  };

  /** Kills the app just before or just after `write`. Half of the kills are power cuts. */
  const killAtWrite = (write: () => Promise<void>) => {
    const result = random.nextBoolean(0.5) ? write() : Promise.resolve();
    if (random.nextBoolean(0.5)) {
      hardware.cutPower();
    } else {
      hardware.killApp();
    }
    return result;
  };

  const writeWithFaults = (target: WriteTarget, write: () => Promise<void>) => {
    const fault = takeDueFault(target);
    if (fault === 'diskFull') {
      disk.full = true;
    } else if (fault === 'keychainFailure') {
      disk.keychainBroken = true;
    } else if (fault) {
      return killAtWrite(write);
    }
    return write();
  };

  /** Random latency reorders concurrent calls and lets timers fire between them. */
  const callWithLatency = async <Result>(call: () => Promise<Result>) => {
    if (hardware.isDiskSlow) {
      hardware.pendingCallCount++;
      await new Promise<void>(resolve =>
        phone.clock.port.after(random.nextInt(0, MAX_DISK_LATENCY_MS), resolve),
      );
      hardware.pendingCallCount--;
    }
    return call();
  };

  const writeToDisk = (target: WriteTarget, write: () => Promise<void>) =>
    callWithLatency(() => writeWithFaults(target, write));

  const ports = {
    crypto: {...nodeCrypto, randomBytes: random.forkStream('bytes').nextBytes},
    storage: {
      getMany: keys => callWithLatency(() => disk.storage.getMany(keys)),
      removeMany: keys =>
        writeToDisk('storage', () => disk.storage.removeMany(keys)),
      async setMany(entries) {
        // redux-persist writes on a real timer, which would make a run nondeterministic.
        if (!('persist:preferences' in entries)) {
          await writeToDisk('storage', () => disk.storage.setMany(entries));
        }
      },
    },
    secrets: {
      ...disk.secrets,
      set: (name, value) =>
        writeToDisk('keychain', () => {
          hardware.hasFailedKeychainWrite ||= hardware.hasDiskFault();
          return disk.secrets.set(name, value);
        }),
    },
    printer: {
      ...printer.port,
      write: bytes =>
        writeWithFaults('printer', () => printer.port.write(bytes)),
    },
  };
  const phone = createTestPhone({ports});

  const hardware = {
    phone,
    ports,
    disk,
    printer,
    getElapsedMs,
    isAppRunning: false,
    isDiskSlow: false,
    pendingCallCount: 0,
    /** The app driver resets this and `hasDroppedCommits` after each operation. */
    hasFailedKeychainWrite: false,
    hasDroppedCommits: false,
    hasDiskFault: () => disk.full || disk.keychainBroken,
    /** Reads storage directly, bypassing the app. */
    readValue: (key: string) => JSON.parse(disk.values.get(key) ?? 'null'),
    /** Injects `kind` at a random one of the next `writeCount` writes. */
    scheduleFault(kind: WriteFault, writeCount: number) {
      scheduledFault = {kind, writesToSkip: random.nextInt(0, writeCount - 1)};
    },
    killApp() {
      phone.kill();
      hardware.isAppRunning = false;
      hardware.pendingCallCount = 0;
    },
    /** Drops every unflushed commit in half of the cases, and a random suffix in the rest. */
    cutPower() {
      hardware.killApp();
      applyWriteback();
      const unflushedCount = unflushedCommitTimes.length;
      const droppedCount = random.nextBoolean(0.5)
        ? unflushedCount
        : random.nextInt(0, unflushedCount);
      disk.dropLastCommits(droppedCount);
      unflushedCommitTimes = [];
      hardware.hasDroppedCommits ||= droppedCount > 0;
      counters.maxDroppedCommits = Math.max(
        counters.maxDroppedCommits,
        droppedCount,
      );
    },
    flushDisk() {
      unflushedCommitTimes = [];
    },
    clearDiskFaults() {
      disk.full = false;
      disk.keychainBroken = false;
    },
    clearFaults() {
      scheduledFault = null;
      hardware.isDiskSlow = false;
      hardware.clearDiskFaults();
      printer.failAfter(Infinity);
      printer.setMode('on');
    },
  };
  return hardware;
};

export type Hardware = ReturnType<typeof createHardware>;
