import type {RecordOf, Stop, Trip} from '@farestub/core/model';
import {preferencesChanged} from '../../../redux/preferencesSlice';
import type {ServiceBase} from '../../base';
import {keys} from '../../ledger/layout';
import type {Ledger} from '../../ledger/ledger';
import {recordAudit} from '../../ledger/records';
import {findIncompleteRestore} from '../../ledger/restoreRecovery';
import {assertNoOpenTrip} from '../../ledger/trips';
import type {PickedFile} from '../../ports';
import {splitIntoChunks} from '../../storage/keyValue';
import {decodeTable} from '../backup/columnar';
import type {BackupEntry, TableKind} from '../backup/entries';
import {readFrames} from '../backup/frames';
import type {BackupManifest} from '../backup/validate';
import type {ProgressReporter} from '../progress';
import {planConfigurationMerge} from './configuration';
import {mergeRecords, mergeTrip} from './mergeRecords';
import {sortDayTrips, sortRegister} from './ordering';
import type {MergeContext} from './upsert';

/** A record writes up to four keys, and a commit must stay within `KEYS_PER_CALL`. */
const RECORDS_PER_COMMIT = 120;

/** The remainder is reserved for sorting the registers. */
const MERGE_PROGRESS_SHARE = 0.99;

/** Inserted or updated records. `recordCount` includes tickets. */
interface ChangeCounts {
  recordCount: number;
  ticketCount: number;
}

export interface RestoreResult extends ChangeCounts {
  configurationChanged: boolean;
}

/**
 * Writes the restore marker and advances `nextSerial` past the backup's tickets.
 * Journaled, so no later failure can reissue a serial. Resolves to the marker's id.
 */
const beginRestore = async (
  ledger: Ledger,
  fileName: string,
  {maxSerialByDevice, header}: BackupManifest,
): Promise<string> => {
  const markerId = await ledger.transact(tx => {
    assertNoOpenTrip(tx);
    const {device, nextSerial} = tx.head;
    const id = tx.newId();
    const maxSerial = maxSerialByDevice.get(device.id) ?? 0;
    const backupPrinter = header.deviceId === device.id ? null : header.printer;
    tx.put(keys.restoreStarted, {id, fileName});
    tx.updateHead({
      nextSerial: Math.max(nextSerial, maxSerial + 1),
      device: {...device, printer: device.printer ?? backupPrinter},
    });
    return id;
  });
  await ledger.durable();
  return markerId;
};

/** Replaces only the preferences that still have their default value. */
const restorePreferences = (
  {store}: ServiceBase,
  {header}: BackupManifest,
): void => {
  const local = store.getState().preferences;
  const incoming = header.preferences;
  store.dispatch(
    preferencesChanged({
      theme: local.theme === 'system' ? incoming.theme : local.theme,
      language: local.language ?? incoming.language,
      lastTrip: local.lastTrip ?? incoming.lastTrip,
    }),
  );
};

/** Resolves to whether the configuration changed. */
const restoreConfiguration = async (
  base: ServiceBase,
  manifest: BackupManifest,
): Promise<boolean> => {
  const plannedEdition = base.catalog.edition();
  const {revision} = await planConfigurationMerge(base, manifest);
  if (!revision) {
    return false;
  }
  // A configuration that sync applied during planning supersedes the backup's.
  await base.catalog.revise(currentEdition =>
    currentEdition === plannedEdition ? revision : {fields: {}},
  );
  return true;
};

/** Keeps `rev`, so any later revision from the trip's own device supersedes this one. */
const closeOpenTrip = (trip: Trip, endedAt: string): Trip =>
  trip.status === 'open' ? {...trip, status: 'closed', endedAt} : trip;

const commitMerge = (
  ledger: Ledger,
  merge: (context: MergeContext) => Promise<number>,
): Promise<number> =>
  ledger.transactWithoutJournal(async tx => {
    assertNoOpenTrip(tx);
    const changeCount = await merge({tx, reader: ledger});
    // The writer would keep every queued key in memory, only to avoid redundant uploads.
    tx.queued.clear();
    return changeCount;
  });

const restoreRecords = async (
  ledger: Ledger,
  file: PickedFile,
  {header}: BackupManifest,
  reportProgress: ProgressReporter,
): Promise<ChangeCounts> => {
  const counts = {recordCount: 0, ticketCount: 0};
  const tripIdsByDay = new Map<string, Set<string>>();
  let currentStages: Stop[] = [];
  let currentTripId = '';
  await readFrames(file, async (value, fraction) => {
    // `validateBackup` has already parsed these frames against their schemas.
    const entry = value as BackupEntry;
    if (entry.type === 'itinerary') {
      currentStages = entry.stages;
    } else if (entry.type === 'trip') {
      const trip = closeOpenTrip(entry.trip, header.savedAt);
      const dayTripIds = tripIdsByDay.get(trip.day) ?? new Set<string>();
      tripIdsByDay.set(trip.day, dayTripIds.add(trip.id));
      currentTripId = trip.id;
      counts.recordCount += await commitMerge(ledger, async context => {
        const changeCount = await mergeTrip(
          context,
          {...entry, trip},
          currentStages,
        );
        if (context.tx.hasChanges()) {
          await sortDayTrips(context.tx, trip.day, dayTripIds);
        }
        return changeCount;
      });
    } else if (entry.type === 'records') {
      const records = decodeTable(entry.table) as RecordOf[TableKind][];
      for (const batch of splitIntoChunks(records, RECORDS_PER_COMMIT)) {
        const changeCount = await commitMerge(ledger, context =>
          mergeRecords(context, entry.kind, batch, currentTripId),
        );
        counts.recordCount += changeCount;
        counts.ticketCount += entry.kind === 'tickets' ? changeCount : 0;
      }
    }
    reportProgress(fraction * MERGE_PROGRESS_SHARE);
  });
  return counts;
};

/**
 * Merges a validated backup into the local store. Idempotent, and every commit leaves
 * the ledger consistent, so running it again completes an interrupted restore.
 */
export const restoreBackup = async (
  base: ServiceBase,
  file: PickedFile,
  manifest: BackupManifest,
  reportProgress: ProgressReporter,
): Promise<RestoreResult> => {
  const {ledger, ports} = base;
  const isResuming = (await findIncompleteRestore(ledger)) !== null;
  const markerId = await beginRestore(ledger, file.name, manifest);
  restorePreferences(base, manifest);
  const configurationChanged = await restoreConfiguration(base, manifest);
  const counts = await restoreRecords(ledger, file, manifest, reportProgress);
  const recordsChanged = counts.recordCount > 0 || isResuming;
  if (recordsChanged) {
    await sortRegister(ledger, ports.storage, 'trips', manifest.tripIds);
    await sortRegister(ledger, ports.storage, 'audits', manifest.auditIds);
  }
  await ledger.transact(async tx => {
    tx.put(keys.restoreCompleted, markerId, null);
    if (recordsChanged || configurationChanged) {
      await recordAudit(tx, 'restore', {records: counts.recordCount});
    }
  });
  return {...counts, configurationChanged};
};
