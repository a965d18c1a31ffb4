import type {Database, Queryable} from '../db/connect';
import {checkFares} from '../flags/fares';
import {checkGaps} from '../flags/gaps';
import {clockFlag, localEditFlags} from '../flags/phone';
import {raiseFlags} from '../flags/store';
import type {NewFlag} from '../flags/store';
import {cacheTariffs} from '../flags/tariffs';
import {afterBatch} from './device';
import type {DeviceState} from './device';
import {lockAndRead} from './held';
import type {Held} from './held';
import {mergeBatch} from './merge';
import type {Merged, Verdicts} from './merge';
import {together} from '../db/pipeline';
import {runSyncTransaction} from './transaction';
import type {Batch, PaymentRecords} from './types';
import {writeMerged} from './write';

/** Stores batches of different devices, all or none. The answers are in the same order. */
export type StoreBatches = (batches: Batch[]) => Promise<Verdicts[]>;

type Reconcile = (tx: Queryable, batches: PaymentRecords[]) => Promise<void>;

interface Heard {
  merged: Merged;
  device: DeviceState;
  flags: NewFlag[];
  /** While records are still queued on the phone, a gap means nothing. */
  gapsDue: boolean;
}

const hear = (held: Held, merged: Merged): Heard => {
  const {batch, added} = merged;
  const before = held.devices.get(batch.sender.deviceKey);
  if (!before) {
    throw new Error(`Device ${batch.sender.deviceId} has a token but no row`);
  }
  const device = afterBatch(before, batch, added.tickets ?? []);
  const flags = localEditFlags(batch.sender, added.audits ?? []);
  if (device.skewedSince && !before.skewedSince) {
    flags.push(clockFlag(batch, device.skewedSince));
  }
  const gapsDue = device.gapsUnchecked && device.backlog === 0;
  device.gapsUnchecked &&= !gapsDue;
  return {merged, device, flags, gapsDue};
};

const paymentRecordsOf = ({
  batch,
  added,
  revised,
}: Merged): PaymentRecords | null => {
  const tickets = [...(added.tickets ?? []), ...(revised.tickets ?? [])].filter(
    ({payment}) => payment === 'ewallet' || payment === 'prebooked',
  );
  const walletAttempts = [
    ...(added.walletAttempts ?? []),
    ...(revised.walletAttempts ?? []),
  ];
  return tickets.length + walletAttempts.length > 0
    ? {...batch.sender, tickets, walletAttempts}
    : null;
};

export const createStore = (
  db: Database,
  reconcile: Reconcile,
): StoreBatches => {
  const findTariffs = cacheTariffs();
  return batches =>
    runSyncTransaction(db, async ({tx, statements, runPipelined}) => {
      const held = await lockAndRead(statements, batches);
      const mergedBatches = batches.map(batch => mergeBatch(held, batch));
      const deviceUpdates = mergedBatches.map(merged => hear(held, merged));
      const fareFlags = await together(
        mergedBatches.map(merged =>
          checkFares(tx, statements, findTariffs, merged),
        ),
      );
      await runPipelined(() =>
        together([
          writeMerged(statements, mergedBatches),
          statements.saveDevices(deviceUpdates.map(({device}) => device)),
        ]),
      );
      await raiseFlags(tx, [
        ...fareFlags.flat(),
        ...deviceUpdates.flatMap(({flags}) => flags),
      ]);
      for (const {merged, gapsDue} of deviceUpdates) {
        if (gapsDue) {
          await checkGaps(tx, merged.batch.sender);
        }
      }
      await reconcile(
        tx,
        mergedBatches.flatMap(merged => paymentRecordsOf(merged) ?? []),
      );
      return mergedBatches.map(({accepted, refused}) => ({accepted, refused}));
    });
};
