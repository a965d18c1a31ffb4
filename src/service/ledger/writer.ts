import {Mutex} from 'async-mutex';
import {newUuid} from '../ids';
import type {Ports} from '../ports';
import {
  assertFormat,
  readMany,
  sweep,
  writeAtomically,
} from '../storage/keyValue';
import type {Key} from '../storage/keyValue';
import {Journal} from './journal';
import type {JournalPage, Recovery} from './journal';
import {LEDGER_FORMAT, keys} from './layout';
import type {Head} from './layout';
import {Transaction} from './transaction';

const CACHED_VALUES = 256;

/** The one writer: transactions run in turn, and memory changes only after storage has. */
export class Writer {
  head: Head;
  /** Called after each commit, before the next transaction starts. */
  onCommit: (tx: Transaction) => void = () => undefined;
  /** Keys of records that are queued and that no sync batch has read yet. */
  readonly waiting = new Set<string>();
  private readonly ports: Ports;
  private readonly journal: Journal;
  private readonly turns = new Mutex();
  private readonly cache = new Map<string, unknown>();

  private constructor(ports: Ports, journal: Journal, head: Head) {
    this.ports = ports;
    this.journal = journal;
    this.head = head;
  }

  /** Opens the store, first putting back what a power cut dropped. */
  static async open(
    ports: Ports,
    firstHead: () => Promise<Head>,
  ): Promise<{writer: Writer; recovery: Recovery | null}> {
    const {storage} = ports;
    let [head] = await readMany(storage, [keys.head]);
    assertFormat(head, LEDGER_FORMAT);
    const journal = new Journal(ports.secrets, ports.clock);
    const recovery = await journal.open(head?.seq ?? 0);
    if (recovery) {
      await writeAtomically(storage, recovery.writes);
      [head] = await readMany(storage, [keys.head]);
    }
    const writer = new Writer(ports, journal, head ?? (await firstHead()));
    await writer.catchUpJournal();
    return {writer, recovery};
  }

  /** Commits what `work` writes, whole or not at all. `work` must not start another transaction. */
  async transact<Result>(
    work: (tx: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    const result = await this.runTransaction(work, tx => this.commit(tx));
    // A failed journal write does not undo the commit. Printing and sync await `durable`.
    await this.durable().catch(() => undefined);
    return result;
  }

  /**
   * Commits without incrementing `seq` or writing the journal, so a restore evicts no
   * sale from it. A power loss can drop the commit: the caller must be able to repeat it.
   */
  transactWithoutJournal<Result>(
    work: (tx: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runTransaction(work, async tx => {
      tx.put(keys.head, tx.head);
      await writeAtomically(
        this.ports.storage,
        [...tx.writes].map(([key, {value}]) => [key, JSON.stringify(value)]),
      );
      this.updateMemoryState(tx);
    });
  }

  /** Resolves once a power cut can undo no commit made so far. */
  durable(): Promise<void> {
    return this.journal.flush();
  }

  private runTransaction<Result>(
    work: (tx: Transaction) => Result | Promise<Result>,
    commit: (tx: Transaction) => Promise<void>,
  ): Promise<Result> {
    return this.turns.runExclusive(async () => {
      const tx = new Transaction({
        head: this.head,
        nowMs: this.ports.clock.nowMs(),
        read: key => this.read(key),
        newId: () => newUuid(this.ports.crypto),
        waiting: this.waiting,
      });
      const outcome = await work(tx);
      if (tx.hasChanges()) {
        await commit(tx);
      }
      return outcome;
    });
  }

  private async commit(tx: Transaction): Promise<void> {
    tx.updateHead({seq: this.head.seq + 1});
    tx.put(keys.head, tx.head);
    const writes = [...tx.writes].map(([key, {value, page}]) => ({
      key,
      page,
      json: JSON.stringify(value),
    }));
    const journaled = writes.flatMap(({page, ...write}) =>
      page ? [{...write, page}] : [],
    );
    const unjournaled = new Map([
      ...this.journal.unflushed(),
      ...journaled.map(({key, page}): [string, JournalPage] => [key, page]),
    ]);
    await writeAtomically(this.ports.storage, [
      ...writes.map(({key, json}): [string, string] => [key, json]),
      [keys.unjournaled, JSON.stringify([...unjournaled])],
    ]);
    this.journal.record(tx.head.seq, journaled);
    this.updateMemoryState(tx);
    this.onCommit(tx);
  }

  private updateMemoryState(tx: Transaction): void {
    this.head = tx.head;
    tx.writes.forEach(({value}, key) => this.remember(key, value));
    tx.garbage.forEach(key => this.cache.delete(key));
    tx.queued.forEach(key => this.waiting.add(key));
    void sweep(this.ports.storage, tx.garbage);
  }

  /** A kill between a commit and its copy leaves the journal behind the store. */
  private async catchUpJournal(): Promise<void> {
    if (this.journal.newestSeq >= this.head.seq) {
      return;
    }
    const missed = (await this.read(keys.unjournaled)) ?? [];
    const values = await readMany(
      this.ports.storage,
      missed.map(([key]) => key),
    );
    this.journal.record(
      this.head.seq,
      missed.map(([key, page], index) => ({
        key,
        page,
        json: JSON.stringify(values[index]),
      })),
    );
  }

  private async read<Value>(key: Key<Value>): Promise<Value | null> {
    const [value = null] = this.cache.has(key)
      ? [this.cache.get(key) as Value | null]
      : await readMany(this.ports.storage, [key]);
    this.remember(key, value);
    return value;
  }

  private remember(key: string, value: unknown): void {
    this.cache.delete(key);
    this.cache.set(key, value);
    if (this.cache.size > CACHED_VALUES) {
      this.cache.delete(this.cache.keys().next().value ?? key);
    }
  }
}
