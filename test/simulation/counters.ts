const FAULT_KINDS = [
  'kill',
  'killInLaunch',
  'killInRecovery',
  'killInPrinting',
  'killInSync',
  'killInConfig',
  'powerCut',
  'diskFull',
  'keychainFailure',
  'printerOff',
  'printerHang',
  'printerPartialWrite',
  'lostRequest',
  'lostResponse',
  'repeatedRequest',
  'repeatedResponse',
  'delayedRequest',
  'delayedResponse',
  'serverRestart',
  'clockJump',
  'configChange',
] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

const OPERATION_KINDS = [
  'sales',
  'tickets',
  'failedSales',
  'passes',
  'walletSales',
  'refundsDue',
  'bookings',
  'voids',
  'duplicates',
  'expenses',
  'trips',
  'requests',
] as const;

const createZeroCounts = <Kind extends string>(kinds: readonly Kind[]) =>
  Object.fromEntries(kinds.map(kind => [kind, 0])) as Record<Kind, number>;

export const createCounters = () => ({
  operations: createZeroCounts(OPERATION_KINDS),
  faults: createZeroCounts(FAULT_KINDS),
  /** The most storage commits that one power cut dropped. */
  maxDroppedCommits: 0,
});

export type Counters = ReturnType<typeof createCounters>;

export const sumNumbers = (numbers: number[]) =>
  numbers.reduce((total, value) => total + value, 0);

export const mergeCounters = (parts: Counters[]): Counters => {
  const merged = createCounters();
  for (const part of parts) {
    for (const group of ['operations', 'faults'] as const) {
      for (const [kind, count] of Object.entries(part[group])) {
        merged[group][kind] += count;
      }
    }
    merged.maxDroppedCommits = Math.max(
      merged.maxDroppedCommits,
      part.maxDroppedCommits,
    );
  }
  return merged;
};

export const formatTotals = ({operations, faults}: Counters) =>
  `${operations.sales} sales, ${sumNumbers(Object.values(faults))} faults`;
