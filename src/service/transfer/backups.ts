import {toInstant} from '@farestub/core/time';
import type {Period} from '@farestub/core/time';
import type {ServiceBase} from '../base';
import {findIncompleteRestore} from '../ledger/restoreRecovery';
import type {ClockPort, FilesPort} from '../ports';
import {validateBackup} from './backup/validate';
import type {BackupManifest} from './backup/validate';
import {writeBackup} from './backup/write';
import {createProgressReporter} from './progress';
import type {JobOptions} from './progress';
import {planConfigurationMerge} from './restore/configuration';
import type {SkipReason} from './restore/configuration';
import {restoreBackup} from './restore/restore';
import type {RestoreResult} from './restore/restore';

export interface BackupSummary {
  savedAt: string;
  /** The device model that wrote the backup, or `null` if this installation did. */
  sourceModel: string | null;
  period: Period | null;
  tripCount: number;
  ticketCount: number;
  routeCount: number;
  hasOpenTrip: boolean;
  /** Records that another installation had not synced. This one cannot upload them. */
  unsyncedCount: number;
  skipReason: SkipReason | null;
}

export interface ValidatedBackup {
  summary: BackupSummary;
  /** Throws `tripOpen` while a trip is open. */
  restore(options?: JobOptions): Promise<RestoreResult>;
  close(): Promise<void>;
}

export interface Backups {
  /** Resolves to `false` if the user cancels the save dialog. */
  saveBackup(options?: JobOptions): Promise<boolean>;
  /** Validates the whole file without writing. Resolves to `null` if the user cancels. */
  pickBackup(options?: JobOptions): Promise<ValidatedBackup | null>;
  /** Resolves to `null` unless the last restore was interrupted. */
  getIncompleteRestoreFileName(): Promise<string | null>;
}

const summarizeBackup = async (
  base: ServiceBase,
  manifest: BackupManifest,
): Promise<BackupSummary> => {
  const {header, period, ticketCount, hasOpenTrip} = manifest;
  const isLocal = header.deviceId === base.ledger.head().device.id;
  const {skipReason = null} = await planConfigurationMerge(base, manifest);
  return {
    savedAt: header.savedAt,
    sourceModel: isLocal ? null : header.model,
    period,
    tripCount: manifest.tripIds.size,
    ticketCount,
    routeCount: manifest.catalogs[0]?.routes.length ?? 0,
    hasOpenTrip,
    unsyncedCount: isLocal ? 0 : header.unsyncedCount,
    skipReason,
  };
};

/** Returns `farestub-YYYY-MM-DD-HHmm.backup`, in local time. */
const formatFileName = (clock: ClockPort): string => {
  const nowMs = clock.nowMs();
  const localTime = toInstant(nowMs + clock.utcOffsetMinutes(nowMs) * 60_000);
  const timestamp = localTime.slice(0, 16).replace('T', '-').replace(':', '');
  return `farestub-${timestamp}.backup`;
};

export const createBackups = (
  base: ServiceBase,
  files: FilesPort,
): Backups => ({
  saveBackup: options =>
    files.save(
      {
        name: formatFileName(base.ports.clock),
        mimeType: 'application/octet-stream',
      },
      writeBytes =>
        writeBackup(base, writeBytes, createProgressReporter(options)),
    ),
  async pickBackup(options) {
    const file = await files.pick();
    if (!file) {
      return null;
    }
    try {
      const manifest = await validateBackup(
        file,
        createProgressReporter(options),
      );
      return {
        summary: await summarizeBackup(base, manifest),
        restore: restoreOptions =>
          restoreBackup(
            base,
            file,
            manifest,
            createProgressReporter(restoreOptions),
          ),
        close: file.close,
      };
    } catch (error) {
      await file.close();
      throw error;
    }
  },
  async getIncompleteRestoreFileName() {
    const marker = await findIncompleteRestore(base.ledger);
    return marker?.fileName ?? null;
  },
});
