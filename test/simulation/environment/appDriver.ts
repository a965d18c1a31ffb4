import type {Services} from '../../../src/service/services';
import {InvariantViolation} from '../checks/invariants';
import type {Outcome} from '../checks/invariants';
import type {Random} from '../random';
import type {Hardware} from './hardware';
import type {Network} from './network';

const OPERATION_TIMEOUT_MS = 3_600_000;
const POLL_INTERVAL_MS = 200;
const RELAUNCH_DELAY_MS = 3000;
const DISK_ERROR_CODES = ['storageFull', 'keychainFailed'];

export type Operation<Value = unknown> = (
  app: Services,
) => Value | Promise<Value>;

export interface OperationOptions {
  /** Virtual time that passes before the operation starts. */
  delayMs?: number;
  /** Refusal codes that are valid results. Disk errors are valid during a disk fault. */
  allowedErrorCodes?: string[];
}

/** Runs operations on the app's real services in virtual time, and relaunches the app after a kill. */
export const createAppDriver = (
  hardware: Hardware,
  network: Network,
  random: Random,
) => {
  const advanceClock = (durationMs: number) =>
    hardware.phone.clock.advance(durationMs, network.waitUntilIdle);

  const assertErrorAllowed = (error, allowedErrorCodes: string[]) => {
    const isDiskError =
      hardware.hasDiskFault() && DISK_ERROR_CODES.includes(error.code);
    if (!isDiskError && !allowedErrorCodes.includes(error.code)) {
      throw new InvariantViolation(
        'operations complete',
        `unexpected error ${error.code}: ${error.stack}`,
      );
    }
  };

  const waitForOutcome = async <Value>(
    promise: Promise<Value>,
    allowedErrorCodes: string[] = [],
  ): Promise<Outcome<Value>> => {
    let result: PromiseSettledResult<Value> | undefined;
    void Promise.allSettled([promise]).then(([settled]) => {
      result = settled;
    });
    const deadlineMs = hardware.getElapsedMs() + OPERATION_TIMEOUT_MS;
    await network.waitUntilIdle();
    while (
      hardware.isAppRunning &&
      (!result || hardware.pendingCallCount > 0)
    ) {
      if (hardware.getElapsedMs() > deadlineMs) {
        throw new InvariantViolation(
          'operations complete',
          `timeout after ${OPERATION_TIMEOUT_MS} ms of virtual time`,
        );
      }
      await advanceClock(POLL_INTERVAL_MS);
    }
    if (!result) {
      return {status: 'interrupted'};
    }
    if (result.status === 'fulfilled') {
      return {status: 'succeeded', value: result.value};
    }
    assertErrorAllowed(result.reason, allowedErrorCodes);
    return {status: 'rejected', code: result.reason.code};
  };

  const ensureAppRunning = async () => {
    while (!hardware.isAppRunning) {
      if (network.faultRate > 0 && random.nextBoolean(0.25)) {
        hardware.scheduleFault(
          hardware.hasDroppedCommits ? 'killInRecovery' : 'killInLaunch',
          3,
        );
      }
      await advanceClock(RELAUNCH_DELAY_MS);
      hardware.isAppRunning = true;
      const outcome = await waitForOutcome(hardware.phone.launch());
      if (outcome.status === 'succeeded') {
        driver.app = outcome.value;
      } else if (outcome.status === 'rejected') {
        hardware.killApp();
        hardware.clearDiskFaults();
      }
    }
  };

  const driver = {
    app: null as Services,
    /** Resolves with the app running and no disk call pending. */
    async runOperation<Value>(
      operation: Operation<Value>,
      {delayMs = 0, allowedErrorCodes}: OperationOptions = {},
    ): Promise<Outcome<Value>> {
      let outcome: Outcome<Value> = {status: 'interrupted'};
      await advanceClock(delayMs);
      if (hardware.isAppRunning) {
        outcome = await waitForOutcome(
          Promise.resolve(driver.app).then(operation),
          allowedErrorCodes,
        );
      }
      // A commit whose journal write failed has no durable copy, so a power cut may
      // drop it. The other checks then require that it was neither printed nor synced.
      if (hardware.hasFailedKeychainWrite && random.nextBoolean(0.2)) {
        hardware.cutPower();
      }
      if (
        hardware.hasFailedKeychainWrite &&
        hardware.hasDroppedCommits &&
        outcome.status === 'succeeded'
      ) {
        outcome = {status: 'interrupted'};
      }
      await ensureAppRunning();
      if (hardware.hasFailedKeychainWrite) {
        hardware.flushDisk();
      }
      hardware.hasFailedKeychainWrite = false;
      hardware.hasDroppedCommits = false;
      return outcome;
    },
  };
  return driver;
};
