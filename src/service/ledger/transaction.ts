import {Refusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import type {Key} from '../storage/keyValue';
import type {JournalPage} from './journal';
import type {Head} from './layout';

export interface Write {
  value: unknown;
  /** `null` keeps a value out of the journal, so a power cut may drop it. */
  page: JournalPage | null;
}

export interface TransactionSource {
  head: Head;
  nowMs: number;
  read<Value>(key: Key<Value>): Promise<Value | null>;
  newId(): string;
  /** Keys of records that are queued and that no sync batch has read yet. */
  waiting: ReadonlySet<string>;
}

/** Gathers the writes of one commit. Values are never changed in place. */
export class Transaction {
  readonly writes = new Map<string, Write>();
  readonly garbage: string[] = [];
  /** Keys of the records that this commit queues for sync. */
  readonly queued = new Set<string>();
  readonly nowMs: number;
  readonly now: string;
  readonly newId: () => string;
  head: Readonly<Head>;
  private readonly source: TransactionSource;

  constructor(source: TransactionSource) {
    this.source = source;
    this.head = source.head;
    this.nowMs = source.nowMs;
    this.now = toInstant(source.nowMs);
    this.newId = source.newId;
  }

  async get<Value>(key: Key<Value>): Promise<Value | null> {
    const written = this.writes.get(key);
    return written ? (written.value as Value) : this.source.read(key);
  }

  async require<Value>(key: Key<Value>): Promise<Value> {
    const value = await this.get(key);
    if (value === null) {
      throw new Refusal('recordMissing', 'That record is not on this phone');
    }
    return value;
  }

  put<Value>(
    key: Key<Value>,
    value: NoInfer<Value>,
    page: Write['page'] = 'recent',
  ): void {
    this.writes.set(key, {value, page});
  }

  /** Removes a key that nothing points at, once the commit has succeeded. */
  discard(key: string): void {
    this.garbage.push(key);
  }

  /** A batch reads a record's latest revision, so one place in the queue is enough. */
  isWaiting(key: string): boolean {
    return this.queued.has(key) || this.source.waiting.has(key);
  }

  hasChanges(): boolean {
    return this.writes.size > 0 || this.head !== this.source.head;
  }

  updateHead(changes: Partial<Head>): void {
    this.head = {...this.head, ...changes};
  }
}
