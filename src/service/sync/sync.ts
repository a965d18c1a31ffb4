import {isRefusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import {syncChanged} from '../../redux/syncSlice';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import type {Head, QueueEntry} from '../ledger/layout';
import type {Cancel} from '../ports';
import type {Session} from '../session/session';
import {createSyncRound} from './round';

export const SYNC_EVERY_MS = 30_000;
const SOON_MS = 1_000;
/** Long enough for one round to carry the sales of a stop. */
const AFTER_SALE_MS = 5_000;
const FIRST_RETRY_MS = 4_000;
export const LONGEST_RETRY_MS = 300_000;
const REFUSED_PAGE = 200;

/** Runs by itself while the phone is linked. Its state is in the store's `sync` slice. */
export interface Sync {
  /** Force sync. Resolves once all that was queued has been answered, or rejects with what stopped it. */
  now(): Promise<void>;
  /** The oldest 200 records that the server refused, with its reasons. */
  refused(): Promise<QueueEntry[]>;
  /** Sends those again. */
  retryRefused(): Promise<void>;
}

export const createSync = (
  base: ServiceBase,
  api: ApiClient,
  session: Pick<Session, 'learnOf'>,
): Sync => {
  const {ports, store, ledger, catalog, onStop} = base;
  const round = createSyncRound(base, api, session);
  const operatorId = (): string | null => ledger.head().device.operatorId;
  let failures = 0;
  let stopped = false;
  let cancelTimer: Cancel | null = null;
  let dueMs = 0;
  let running: Promise<void> | null = null;
  let following: Promise<void> | null = null;

  /** Within a quarter either way, so that a fleet's phones don't call in step. */
  const jittered = (delayMs: number): number =>
    delayMs * (0.75 + (ports.crypto.randomBytes(1)[0] ?? 0) / 510);

  const schedule = (delayMs: number): void => {
    cancelTimer?.();
    dueMs = ports.clock.monotonicMs() + delayMs;
    if (!stopped && operatorId() !== null && store.getState().sync.connected) {
      // The store shows a failure, and `run` has scheduled the retry.
      cancelTimer = ports.clock.after(
        jittered(delayMs),
        () => void now().catch(() => undefined),
      );
    }
  };

  const hasten = (delayMs: number): void => {
    if (ports.clock.monotonicMs() + delayMs < dueMs) {
      schedule(delayMs);
    }
  };

  const run = async (): Promise<void> => {
    const linkedTo = operatorId();
    cancelTimer?.();
    dueMs = Infinity;
    try {
      if (linkedTo !== null && !stopped) {
        await round(linkedTo);
        failures = 0;
        store.dispatch(
          syncChanged({
            activity: 'idle',
            problem: null,
            syncedAt: toInstant(ports.clock.nowMs()),
          }),
        );
        hasten(SYNC_EVERY_MS);
      }
    } catch (error) {
      store.dispatch(
        syncChanged({
          activity: 'idle',
          problem: isRefusal(error) ? error.code : 'unexpected',
        }),
      );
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

  /** Brings the next round forward whenever `read` gives something new. */
  const hastenOn = (
    read: (head: Head) => unknown,
    delayMs: number,
    evenBackingOff: boolean,
  ): void => {
    let seen = read(ledger.head());
    const notice = (): void => {
      const before = seen;
      seen = read(ledger.head());
      if (seen !== before && (evenBackingOff || failures === 0)) {
        hasten(delayMs);
      }
    };
    onStop(store.subscribe(notice));
  };

  hastenOn(head => head.staff, SOON_MS, true);
  hastenOn(head => head.openTripId, SOON_MS, true);
  hastenOn(head => head.nextSerial, AFTER_SALE_MS, false);
  onStop(
    ports.network.subscribe(connected => {
      if (connected !== store.getState().sync.connected) {
        store.dispatch(syncChanged({connected}));
        failures = 0;
        schedule(SOON_MS);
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
    cancelTimer?.();
    ports.push?.unsubscribe();
  });
  schedule(SOON_MS);

  return {
    now,
    refused: () => ledger.outbox.refused(operatorId() ?? '', REFUSED_PAGE),
    async retryRefused() {
      await ledger.outbox.retryRefused(operatorId() ?? '', REFUSED_PAGE);
      await now();
    },
  };
};
