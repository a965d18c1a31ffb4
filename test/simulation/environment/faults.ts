import type {Device} from '../device';

const MINUTE_MS = 60_000;
const CLOCK_OFFSETS_MINUTES = [-2900, -600, -7, 7, 600, 2900];

/** Offsets a correct clock, or corrects an offset one. */
const injectClockJump = ({clock, random, counters}: Device) => {
  const minutes =
    clock.offsetMs === 0 ? random.pickItem(CLOCK_OFFSETS_MINUTES) : 0;
  clock.setOffset(minutes * MINUTE_MS);
  counters.faults.clockJump++;
};

const injectPowerCut = ({hardware, counters}: Device) => {
  hardware.cutPower();
  counters.faults.powerCut++;
};

const injectPrinterFault = ({
  hardware: {printer},
  random,
  counters,
}: Device) => {
  if (printer.mode() !== 'on') {
    return;
  }
  const kind = random.pickItem([
    'printerOff',
    'printerHang',
    'printerPartialWrite',
  ]);
  if (kind === 'printerPartialWrite') {
    printer.failAfter(random.nextInt(0, 400));
  } else {
    printer.setMode(kind === 'printerOff' ? 'off' : 'hanging');
  }
  counters.faults[kind]++;
};

/** An injector's weight is the number of times that it is listed. */
const FAULT_INJECTORS: ((device: Device) => void)[] = [
  ({hardware}) => hardware.scheduleFault('kill', 12),
  ({hardware}) => hardware.scheduleFault('kill', 12),
  ({hardware}) => hardware.scheduleFault('killInPrinting', 1),
  ({hardware}) => hardware.scheduleFault('diskFull', 12),
  ({hardware}) => hardware.scheduleFault('keychainFailure', 12),
  injectPowerCut,
  injectPrinterFault,
  injectPrinterFault,
  injectPrinterFault,
  injectClockJump,
];

const clearRandomFaults = (device: Device) => {
  const {random, hardware, clock} = device;
  if (random.nextBoolean(0.3)) {
    hardware.clearDiskFaults();
  }
  if (random.nextBoolean(hardware.printer.mode() === 'off' ? 0.03 : 0.3)) {
    hardware.printer.setMode('on');
  }
  if (clock.offsetMs !== 0 && random.nextBoolean(0.02)) {
    injectClockJump(device);
  }
};

/** Call before an operation. Active faults may clear, and a new one starts with `probability`. */
export const updateFaults = (device: Device, probability: number) => {
  clearRandomFaults(device);
  if (device.random.nextBoolean(probability)) {
    device.random.pickItem(FAULT_INJECTORS)(device);
  }
};

/** Sets connectivity, the network's fault rate and disk latency. */
export const randomizeConditions = ({random, hardware, network}: Device) => {
  if (random.nextBoolean(0.4)) {
    hardware.phone.setOnline(random.nextBoolean(0.3));
  }
  network.faultRate = random.pickItem([0.05, 0.1, 0.5]);
  hardware.isDiskSlow = random.nextBoolean(0.2);
};
