import {fork} from 'node:child_process';
import {once} from 'node:events';
import {readOptionsOrExit} from './arguments';
import {formatTotals, mergeCounters} from './counters';
import type {Counters} from './counters';

const options = readOptionsOrExit('simulate', {
  seed: {defaultValue: 1, min: 0, max: 1e15},
  days: {defaultValue: 1, min: 1, max: 10_000},
  phones: {defaultValue: 3, min: 1, max: 50},
  workers: {defaultValue: 1, min: 1, max: 8},
});

const formatCounts = (counts: Record<string, number>) =>
  Object.entries(counts)
    .map(([name, count]) => `${name} ${count}`)
    .join(', ');

const startWorker = (seed: number) =>
  fork(
    require.resolve('./worker'),
    [
      JSON.stringify({
        seed,
        dayCount: options.days,
        phoneCount: options.phones,
      }),
    ],
    {env: {...process.env, NODE_ENV: 'production'}},
  );

/** Each worker has its own server, database and seed. A failure in one stops all. */
const runWorkers = async () => {
  const workerCounters: Counters[] = [];
  const workers = Array.from({length: options.workers}, (_, index) =>
    startWorker(options.seed + index),
  );
  const stopWorkers = () => workers.forEach(worker => worker.kill());
  let failureLabel = 'FAILED';
  const handleSignal = () => {
    failureLabel = 'INTERRUPTED';
    stopWorkers();
  };
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
  for (const worker of workers) {
    worker.on('message', (counters: Counters) => workerCounters.push(counters));
    worker.on('exit', exitCode => {
      if (exitCode !== 0) {
        stopWorkers();
      }
    });
  }
  await Promise.all(workers.map(worker => once(worker, 'close')));

  const hasPassed = workers.every(worker => worker.exitCode === 0);
  const counters = mergeCounters(workerCounters);
  console.log(`Operations: ${formatCounts(counters.operations)}`);
  console.log(`Faults: ${formatCounts(counters.faults)}`);
  console.log(
    `Most commits dropped by one power cut: ${counters.maxDroppedCommits}`,
  );
  console.log(`${hasPassed ? 'OK' : failureLabel}: ${formatTotals(counters)}`);
  process.exitCode = hasPassed ? 0 : 1;
};

void runWorkers();
