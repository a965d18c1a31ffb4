import {DAY_MS} from '@farestub/core/time';
import {NOW} from '../support/payments';
import {reconcileDevice} from './checks/reconcile';
import {verifyFullHistory} from './checks/server';
import {createCounters} from './counters';
import {createDevice} from './device';
import type {Device, SimulationContext} from './device';
import {createBackend} from './environment/backend';
import {createOperator} from './environment/operator';
import {createRandom} from './random';
import {runShift} from './workload/shift';

const SERVER_RESTARTS_PER_DAY = 3;
const CONFIG_CHANGES_PER_DAY = 6;

export interface SimulationOptions {
  seed: number;
  dayCount: number;
  phoneCount: number;
  salesPerShift?: number;
  /** Called before the app's first launch. Tests inject bugs here. */
  onDeviceCreated?(device: Device): unknown;
  onDayCompleted?(dayNumber: number): void;
  signal?: AbortSignal;
}

/** Simulates one operator's fleet. Rejects at the first violation, with its `location` on the error. */
export const runSimulation = async (
  options: SimulationOptions,
  counters = createCounters(),
) => {
  const {seed, dayCount, phoneCount, salesPerShift = 1200} = options;
  const random = createRandom(String(seed));
  const devices: Device[] = [];
  let dayNumber = 0;
  let activeDevice: Device | undefined;

  // Each device has its own virtual clock. The server's follows the active device, without its jumps.
  const getServerTimeMs = () =>
    Date.parse(NOW) + (activeDevice?.hardware.getElapsedMs() ?? 0);
  const backend = await createBackend(getServerTimeMs);

  const runOnEachDevice = async (action: (device: Device) => unknown) => {
    for (const device of devices) {
      activeDevice = device;
      await action(device);
    }
  };

  const updateServerFaults = async ({operator}: SimulationContext) => {
    const stepsPerDay = salesPerShift * phoneCount;
    if (!backend.server) {
      if (random.nextBoolean(0.03)) {
        await backend.startServer();
      }
    } else if (random.nextBoolean(SERVER_RESTARTS_PER_DAY / stepsPerDay)) {
      await backend.stopServer();
      counters.faults.serverRestart++;
    } else if (random.nextBoolean(CONFIG_CHANGES_PER_DAY / stepsPerDay)) {
      await operator.changeConfig();
      counters.faults.configChange++;
    }
  };

  /** Always steps the device whose virtual clock is earliest. */
  const runShifts = async (context: SimulationContext) => {
    const shifts = devices.map(device => ({
      device,
      steps: runShift(device, salesPerShift),
    }));
    while (shifts.length > 0) {
      options.signal?.throwIfAborted();
      shifts.sort(
        (a, b) =>
          a.device.hardware.getElapsedMs() - b.device.hardware.getElapsedMs(),
      );
      const [{device, steps}] = shifts;
      activeDevice = device;
      await updateServerFaults(context);
      if ((await steps.next()).done) {
        shifts.shift();
      }
    }
  };

  const endDay = async (device: Device) => {
    const {hardware, network} = device;
    await network.sendDelayedRequests(Infinity);
    // A device that skips reconciliation carries its backlog into the next day.
    if (dayNumber === dayCount || random.nextBoolean(0.85)) {
      await reconcileDevice(device);
    }
    hardware.killApp();
    const remainingMs = Math.max(
      0,
      dayNumber * DAY_MS - hardware.getElapsedMs(),
    );
    await hardware.phone.clock.advance(remainingMs, network.waitUntilIdle);
  };

  try {
    await backend.startServer();
    const operator = await createOperator(
      backend,
      random.forkStream('operator'),
    );
    const context = {backend, operator, counters};
    for (let deviceNumber = 1; deviceNumber <= phoneCount; deviceNumber++) {
      const vehicleNo = `BUS-${deviceNumber}`;
      devices.push(
        createDevice(context, vehicleNo, random.forkStream(vehicleNo)),
      );
    }
    await runOnEachDevice(device => options.onDeviceCreated?.(device));
    await runOnEachDevice(device => device.linkAndPairPrinter());
    while (dayNumber < dayCount) {
      dayNumber++;
      await operator.renewSession();
      await runShifts(context);
      await backend.startServer();
      await runOnEachDevice(endDay);
      options.onDayCompleted?.(dayNumber);
    }
    await runOnEachDevice(verifyFullHistory);
    return counters;
  } catch (error) {
    const serverTime = new Date(getServerTimeMs()).toISOString();
    error.location = `day ${dayNumber}, ${activeDevice?.vehicleNo}, ${serverTime}, after ${counters.operations.sales} sales`;
    throw error;
  } finally {
    await backend.dispose();
  }
};
