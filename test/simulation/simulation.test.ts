import {runSimulation} from './runSimulation';

// A run is CPU-bound, so the timeout allows for a loaded machine.
jest.setTimeout(300_000);

test('a seeded run violates no invariant', async () => {
  const {operations, faults} = await runSimulation({
    seed: 1,
    dayCount: 2,
    phoneCount: 2,
    salesPerShift: 250,
  });

  expect(operations.sales).toBeGreaterThanOrEqual(1000);
  const injectedKinds = Object.keys(faults).filter(kind => faults[kind] > 0);
  expect(injectedKinds.length).toBeGreaterThanOrEqual(18);
});

test('the same seed gives the same counters', async () => {
  const options = {seed: 2, dayCount: 1, phoneCount: 2, salesPerShift: 60};

  expect(await runSimulation(options)).toEqual(await runSimulation(options));
});
