import {InvariantViolation} from './checks/invariants';
import {createCounters, formatTotals} from './counters';
import {runSimulation} from './runSimulation';

const {seed, dayCount, phoneCount} = JSON.parse(process.argv[2]);
const counters = createCounters();
const abortController = new AbortController();
const {signal} = abortController;
process.on('SIGINT', () => abortController.abort());
process.on('SIGTERM', () => abortController.abort());

const logProgress = (dayNumber: number) =>
  console.log(
    `Seed ${seed}, day ${dayNumber} of ${dayCount}: ${formatTotals(counters)}`,
  );

const logFailure = error => {
  console.error(error instanceof InvariantViolation ? error.message : error);
  if (error.location) {
    console.error(`Location: ${error.location}`);
    console.error(
      `Reproduce: npm run -s simulate -- --seed ${seed} --days ${dayCount} --phones ${phoneCount}`,
    );
  }
};

const runWorker = async () => {
  try {
    await runSimulation(
      {seed, dayCount, phoneCount, signal, onDayCompleted: logProgress},
      counters,
    );
  } catch (error) {
    process.exitCode = 1;
    if (!signal.aborted) {
      logFailure(error);
    }
  }
  process.send(counters, () => process.exit());
};

void runWorker();
