import type {Ticket} from '@farestub/core/model';
import {localDay, toInstant} from '@farestub/core/time';
import {devices} from '../people/schema';
import type {Batch} from './types';

export const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export const deviceStateColumns = {
  key: devices.key,
  lastHeardAt: devices.lastHeardAt,
  configVersion: devices.configVersion,
  backlog: devices.backlog,
  ticketCount: devices.ticketCount,
  firstSerial: devices.firstSerial,
  lastSerial: devices.lastSerial,
  gapsUnchecked: devices.gapsUnchecked,
  skewedSince: devices.skewedSince,
};

export type DeviceState = Pick<
  typeof devices.$inferSelect,
  keyof typeof deviceStateColumns
>;

/** Positive when the phone's clock is ahead. */
export const clockSkewMs = ({sentAt, receivedAtMs}: Batch): number =>
  Date.parse(sentAt) - receivedAtMs;

/** Serials below the first are not missed: the phone may have sold them before it was linked. */
export const countMissing = ({
  firstSerial,
  lastSerial,
  ticketCount,
}: DeviceState): number =>
  firstSerial === null || lastSerial === null
    ? 0
    : lastSerial - firstSerial + 1 - ticketCount;

/** A device's state after a batch that brought the tickets `added`. */
export const afterBatch = (
  before: DeviceState,
  batch: Batch,
  added: readonly Ticket[],
): DeviceState => {
  const after: DeviceState = {
    ...before,
    lastHeardAt: toInstant(batch.receivedAtMs),
    configVersion: batch.configVersion,
    backlog: batch.backlog,
    ticketCount: before.ticketCount + added.length,
    skewedSince:
      Math.abs(clockSkewMs(batch)) > MAX_CLOCK_SKEW_MS
        ? (before.skewedSince ?? localDay(batch.receivedAtMs, 0))
        : null,
  };
  for (const {serial} of added) {
    after.firstSerial = Math.min(after.firstSerial ?? serial, serial);
    after.lastSerial = Math.max(after.lastSerial ?? serial, serial);
    after.gapsUnchecked ||= serial < (before.lastSerial ?? 0);
  }
  after.gapsUnchecked ||= countMissing(after) !== countMissing(before);
  return after;
};
