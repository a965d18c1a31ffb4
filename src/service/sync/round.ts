import {getConfig} from '@farestub/core/api/phone';
import {SYNC_FORMAT, sync} from '@farestub/core/api/sync';
import {Refusal, isRefusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import {syncChanged} from '../../redux/syncSlice';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import {configSince} from '../catalog/catalog';
import type {Session} from '../session/session';

const FULL_BATCH = 500;
export const UPLOAD_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 180_000;

/** Sends all that is queued, then takes any newer configuration. Throws what stopped it. */
export type SyncRound = (operatorId: string) => Promise<void>;

export const createSyncRound = (
  {ports, store, ledger, catalog}: ServiceBase,
  api: ApiClient,
  session: Pick<Session, 'learnOf'>,
): SyncRound => {
  // Halved while a weak connection can't carry it, and doubled again as it can.
  let batchSize = FULL_BATCH;

  /** Resolves to the operator's latest configuration version. */
  const upload = async (operatorId: string): Promise<number> => {
    store.dispatch(syncChanged({activity: 'uploading'}));
    for (;;) {
      const batch = await ledger.outbox.nextBatch(operatorId, batchSize);
      if (ledger.head().device.operatorId !== operatorId) {
        throw new Refusal('notLinked', 'This phone has left that operator');
      }
      const body = {
        format: SYNC_FORMAT,
        sentAt: toInstant(ports.clock.nowMs()),
        configVersion: catalog.edition().configVersion,
        backlog: batch.backlog,
        ...batch.records,
      } as const;
      const answer = await api
        .call(sync, {body}, {timeoutMs: UPLOAD_TIMEOUT_MS})
        .catch((error: unknown) => {
          if (
            isRefusal(error) &&
            (error.code === 'apiTimeout' || error.details.status === 413)
          ) {
            batchSize = Math.ceil(batchSize / 2);
          }
          throw error;
        });
      batchSize = Math.min(FULL_BATCH, batchSize * 2);
      const unanswered = await ledger.outbox.settle(batch, answer);
      if (unanswered > 0 && unanswered === batch.count) {
        throw new Refusal(
          'apiBadAnswer',
          'The server answered for none of the records',
        );
      }
      if (batch.backlog + unanswered === 0) {
        return answer.configVersion;
      }
    }
  };

  const download = async (operatorId: string): Promise<boolean> => {
    store.dispatch(syncChanged({activity: 'downloading'}));
    const query = {since: configSince(catalog.edition())};
    const changes = await api.call(
      getConfig,
      {query},
      {timeoutMs: DOWNLOAD_TIMEOUT_MS},
    );
    await session.learnOf(operatorId, changes.staff);
    return catalog.applyRemote(operatorId, changes);
  };

  return async operatorId => {
    // After a new configuration, another upload tells the server that the phone holds it.
    let behind = true;
    while (behind) {
      behind =
        (await upload(operatorId)) > catalog.edition().configVersion &&
        (await download(operatorId));
    }
  };
};
