import type {RecordKind, RecordOf, Trip} from '@farestub/core/model';
import {isRefusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import {syncChanged} from '../../redux/syncSlice';
import type {SyncState} from '../../redux/syncSlice';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import {keys} from '../ledger/layout';
import type {Head} from '../ledger/layout';
import type {Cancel} from '../ports';
import {readMany} from '../storage/keyValue';
import {createSyncRound} from './round';
import type {StaffNews} from './round';

export const SYNC_EVERY_MS = 30_000;
const SOON_MS = 1_000;
/** Long enough for one round to carry the sales of a stop. */
const AFTER_SALE_MS = 5_000;
const FIRST_RETRY_MS = 4_000;
export const LONGEST_RETRY_MS = 300_000;
const REFUSED_PAGE = 200;

export type RefusedEntry = {
  [Kind in RecordKind]: {
    kind: Kind;
    record: RecordOf[Kind];
    trip: Trip | undefined;
    /** In the server's words. */
    reason: string;
  };
}[RecordKind];

/** Runs by itself while the phone is linked. Its state is in the store's `sync` slice. */
export interface Sync {
  /** Force sync. Resolves once all that was queued has been answered, or rejects with what stopped it. */
  now(): Promise<void>;
  /** The oldest 200 records that the server refused, with its reasons. */
  refused(): Promise<RefusedEntry[]>;
  /** Sends those again. */
  retryRefused(): Promise<void>;
}

export const createSync = (
  base: ServiceBase,
  api: ApiClient,
  session: StaffNews,
): Sync => {
  const {ports, store, ledger, catalog, onStop} = base;
  const round = createSyncRound(base, api, session);
  const operatorId = (): string | null => ledger.head().device.operatorId;
  let failures = 0;
  let stopped = false;
  let cancelTimer: Cancel | null = null;
  let dueMs = Infinity;
  let running: Promise<void> | null = null;
  let following: Promise<void> | null = null;

  /** Within a quarter either way, so that a fleet's phones don't call in step. */
  const jittered = (delayMs: number): number =>
    delayMs * (0.75 + (ports.crypto.randomBytes(1)[0] ?? 0) / 510);

  const unschedule = (): void => {
    cancelTimer?.();
    dueMs = Infinity;
  };

  /** Has a round start within `delayMs`, give or take the jitter. */
  const schedule = (delayMs: number): void => {
    const wantedMs = ports.clock.monotonicMs() + delayMs;
    const canRun =
      !stopped && operatorId() !== null && store.getState().sync.connected;
    if (canRun && wantedMs < dueMs) {
      unschedule();
      dueMs = wantedMs;
      cancelTimer = ports.clock.after(jittered(delayMs), () => {
        // A round that fails shows that in the store, and sets its own retry.
        (running ? running.then(now) : now()).catch(() => undefined);
      });
    }
  };

  const startAfresh = (state: Partial<SyncState>): void => {
    failures = 0;
    unschedule();
    store.dispatch(syncChanged(state));
    schedule(SOON_MS);
  };

  const run = async (): Promise<void> => {
    const linkedTo = operatorId();
    unschedule();
    if (linkedTo === null || stopped) {
      return;
    }
    const finish = (outcome: Partial<SyncState>): void => {
      const stillLinked = operatorId() === linkedTo;
      store.dispatch(
        syncChanged({activity: 'idle', ...(stillLinked && outcome)}),
      );
    };
    try {
      await round(linkedTo);
      failures = 0;
      finish({problem: null, syncedAt: toInstant(ports.clock.nowMs())});
      schedule(SYNC_EVERY_MS);
    } catch (error) {
      finish({problem: isRefusal(error) ? error.code : 'unexpected'});
      unschedule();
      schedule(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++));
      throw error;
    }
  };

  /** One round at a time. All who ask during a round share the next. */
  const now = (): Promise<void> => {
    if (!running) {
      running = run().finally(() => (running = null));
      return running;
    }
    following ??= running
      .catch(() => undefined)
      .then(() => {
        following = null;
        return now();
      });
    return following;
  };

  const onChange = (read: (head: Head) => unknown, react: () => void): void => {
    let seen = read(ledger.head());
    onStop(
      store.subscribe(() => {
        const before = seen;
        seen = read(ledger.head());
        if (seen !== before) {
          react();
        }
      }),
    );
  };

  onChange(
    ({device}) => `${device.operatorId} ${device.apiUrl}`,
    () => startAfresh({problem: null, syncedAt: null}),
  );
  onChange(
    head => `${head.staff?.id} ${head.openTripId}`,
    () => schedule(SOON_MS),
  );
  onChange(
    head => head.nextSerial,
    () => failures === 0 && schedule(AFTER_SALE_MS),
  );
  onStop(
    ports.network.subscribe(connected => {
      if (connected !== store.getState().sync.connected) {
        startAfresh({connected});
      }
    }),
  );
  ports.push?.subscribe(({configVersion}) => {
    if (configVersion > catalog.edition().configVersion) {
      schedule(SOON_MS);
    }
  });
  onStop(() => {
    stopped = true;
    unschedule();
    ports.push?.unsubscribe();
  });
  schedule(SOON_MS);

  return {
    now,
    async refused() {
      const entries = await ledger.outbox.refused(
        operatorId() ?? '',
        REFUSED_PAGE,
      );
      const [records, trips] = await Promise.all([
        readMany(
          ports.storage,
          entries.map(({kind, id}) => keys.record(kind, id)),
        ),
        ledger.records('trips', [
          ...new Set(entries.flatMap(({tripId}) => tripId ?? [])),
        ]),
      ]);
      return entries
        .map(({kind, tripId, reason = ''}, index) => ({
          kind,
          reason,
          record: records[index],
          trip: trips.find(({id}) => id === tripId),
        }))
        .filter((entry): entry is RefusedEntry => Boolean(entry.record));
    },
    async retryRefused() {
      await ledger.outbox.retryRefused(operatorId() ?? '', REFUSED_PAGE);
      await now();
    },
  };
};
