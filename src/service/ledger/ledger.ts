import {localDay} from '@farestub/core/time';
import {newCode} from '../ids';
import type {Ports} from '../ports';
import {watchClock} from './clockWatch';
import {LEDGER_FORMAT} from './layout';
import type {Head} from './layout';
import {createOutbox} from './outbox';
import type {Outbox} from './outbox';
import {createReader} from './reader';
import type {LedgerReader} from './reader';
import {recordAudit} from './records';
import {repairIncompleteRestore} from './restoreRecovery';
import type {Transaction} from './transaction';
import {loadOpenTrip, openTripAfter, viewOf} from './view';
import type {LedgerView} from './view';
import {Writer} from './writer';

export interface Ledger
  extends
    LedgerReader,
    Pick<Writer, 'transact' | 'transactWithoutJournal' | 'durable'> {
  head(): Head;
  view(): LedgerView;
  /** The phone's local day. */
  today(): string;
  /** The latest local day ever seen, which setting the clock back doesn't change. */
  latestDay(): string;
  /** Ends the warning of a clock that went back, if it has been put right. */
  recheckClock(): Promise<void>;
  outbox: Outbox;
}

const firstHead = async ({device, crypto}: Ports): Promise<Head> => {
  const hardware = (await device.hardwareId()).replace(/[^A-Za-z0-9]/g, '');
  return {
    format: LEDGER_FORMAT,
    seq: 0,
    device: {
      id: hardware.slice(-6).toUpperCase() + newCode(crypto, 10),
      mode: null,
      operatorId: null,
      apiUrl: null,
      homeCurrency: {code: 'USD', decimals: 2},
      printer: null,
    },
    staff: null,
    staffDismissed: false,
    nextSerial: 1,
    openTripId: null,
    committedMs: 0,
    latestMs: 0,
    registered: {},
    queues: {},
    reprintQueue: [],
  };
};

/** Rejects when the store can't be read. `onChange` gets the view after each commit. */
export const openLedger = async (
  ports: Ports,
  onChange: (view: LedgerView) => void,
): Promise<Ledger> => {
  const {clock, storage} = ports;
  const {writer, recovery} = await Writer.open(ports, () => firstHead(ports));
  let view = viewOf(writer.head, await writer.transact(loadOpenTrip));
  writer.onCommit = tx => {
    view = viewOf(tx.head, openTripAfter(tx, view.open));
    onChange(view);
  };

  const transact = <Result>(
    work: (tx: Transaction) => Result | Promise<Result>,
  ): Promise<Result> =>
    writer.transact(async tx => {
      const result = await work(tx);
      if (tx.hasChanges()) {
        await watchClock(tx);
      }
      return result;
    });

  const reader = createReader(storage, () => writer.head);
  // On a full disk the app still opens, so that its records can be read.
  await transact(async tx => {
    if (recovery) {
      await repairIncompleteRestore(tx, reader, recovery);
    }
    await watchClock(tx);
    if (recovery) {
      await recordAudit(tx, 'powerCut', {
        commits: recovery.commits,
        lost: recovery.lost,
      });
    }
  }).catch(() => undefined);

  const dayAt = (epochMs: number): string =>
    localDay(epochMs, clock.utcOffsetMinutes(epochMs));
  return {
    ...reader,
    transact,
    transactWithoutJournal: work => writer.transactWithoutJournal(work),
    durable: () => writer.durable(),
    head: () => writer.head,
    view: () => view,
    today: () => dayAt(clock.nowMs()),
    latestDay: () => dayAt(Math.max(clock.nowMs(), writer.head.latestMs)),
    recheckClock: () => writer.transact(watchClock),
    outbox: createOutbox(storage, writer),
  };
};
