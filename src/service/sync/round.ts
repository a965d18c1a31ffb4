import {SYNC_FORMAT, sync} from '@farestub/core/api/sync';
import type {SyncResponse} from '@farestub/core/api/sync';
import {Refusal, isRefusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import {syncChanged} from '../../redux/syncSlice';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import {configSince} from '../catalog/catalog';
import {downloadConfigChanges} from '../catalog/download';
import type {OutgoingBatch} from '../ledger/outbox';
import type {Session} from '../session/session';

const FULL_BATCH = 500;
export const UPLOAD_TIMEOUT_MS = 30_000;

/** Sends all that is queued, then takes any newer configuration. Throws what stopped it. */
export type SyncRound = (operatorId: string) => Promise<void>;

export type StaffNews = Pick<Session, 'learnOf' | 'learnOfRevocation'>;

interface Upload {
  /** The operator's latest. */
  configVersion: number;
  /** Only records that the server won't answer for are left. */
  stuck: boolean;
}

export const createSyncRound = (
  {ports, store, ledger, catalog}: ServiceBase,
  api: ApiClient,
  session: StaffNews,
): SyncRound => {
  const {clock} = ports;
  // Halved when the connection can't carry it, and doubled while it has time to spare.
  let batchSize = FULL_BATCH;

  /** Resolves to `null` when a smaller batch should be tried at once. */
  const send = async (batch: OutgoingBatch): Promise<SyncResponse | null> => {
    // No await comes between this check and the call, which takes the present operator's token.
    if (ledger.head().device.operatorId !== batch.operatorId) {
      throw new Refusal('notLinked', 'This phone has left that operator');
    }
    const startedMs = clock.monotonicMs();
    const body = {
      format: SYNC_FORMAT,
      sentAt: toInstant(clock.nowMs()),
      configVersion: catalog.edition().configVersion,
      backlog: batch.backlog,
      ...batch.records,
    } as const;
    try {
      const answer = await api.call(
        sync,
        {body},
        {timeoutMs: UPLOAD_TIMEOUT_MS},
      );
      if (clock.monotonicMs() - startedMs < UPLOAD_TIMEOUT_MS / 3) {
        batchSize = Math.min(FULL_BATCH, batchSize * 2);
      }
      return answer;
    } catch (error) {
      const code = isRefusal(error) ? error.code : null;
      if (code === 'deviceRevoked') {
        await session.learnOfRevocation(batch.operatorId);
      }
      if (code === 'apiTimeout' || code === 'tooLarge') {
        batchSize = Math.ceil(batchSize / 2);
      }
      if (code === 'tooLarge' && batch.count > 1) {
        return null;
      }
      throw error;
    }
  };

  const upload = async (operatorId: string): Promise<Upload> => {
    store.dispatch(syncChanged({activity: 'uploading'}));
    for (;;) {
      const batch = await ledger.outbox.nextBatch(operatorId, batchSize);
      const answer = await send(batch);
      if (answer) {
        const unanswered = await ledger.outbox.settle(batch, answer);
        const stuck = unanswered > 0 && unanswered === batch.count;
        if (stuck || batch.backlog + unanswered === 0) {
          return {configVersion: answer.configVersion, stuck};
        }
      }
    }
  };

  const download = async (operatorId: string): Promise<boolean> => {
    store.dispatch(syncChanged({activity: 'downloading'}));
    const since = configSince(catalog.edition());
    const changes = await downloadConfigChanges(api, clock, since);
    await session.learnOf(operatorId, changes.staff);
    return catalog.applyRemote(operatorId, changes);
  };

  const round: SyncRound = async operatorId => {
    const {configVersion, stuck} = await upload(operatorId);
    const behind = configVersion > catalog.edition().configVersion;
    if (behind && (await download(operatorId))) {
      // Another upload tells the server that the phone holds it.
      return round(operatorId);
    }
    if (stuck) {
      throw new Refusal(
        'syncUnanswered',
        'The server gave no answer for some records',
      );
    }
  };
  return round;
};
