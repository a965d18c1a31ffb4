import {Refusal} from '@farestub/core/refusal';

export const createCorruptionError = (
  reason: string,
  cause?: unknown,
): Refusal =>
  new Refusal('backupCorrupt', `Corrupt backup: ${reason}`, {}, {cause});

export function assertIntegrity(
  condition: unknown,
  reason: string,
): asserts condition {
  if (!condition) {
    throw createCorruptionError(reason);
  }
}
