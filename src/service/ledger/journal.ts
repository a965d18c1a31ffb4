import {Mutex} from 'async-mutex';
import type {SecretsPort} from '../ports';
import {refuseKeychain} from '../storage/keychain';
import {assertFormat} from '../storage/keyValue';

const JOURNAL_FORMAT = 1;

/** The system flushes the store within about 30 s. This is over 20 printed sales. */
export const JOURNAL_COMMITS = 64;

/**
 * Large values that seldom change have a page of their own, so that a sale
 * doesn't encrypt them again.
 */
export type JournalPage = 'recent' | 'bulky';

interface Entry {
  seq: number;
  json: string;
}

interface StoredPage {
  format: number;
  /** The page covers the commits after this one, up to `seq`. */
  afterSeq: number;
  seq: number;
  /** The bulky page alternates between two slots, so a flush cut short spoils neither page. */
  bulkySlot: number;
  entries: [key: string, seq: number, value: unknown][];
}

export interface Recovery {
  /** What the store lacks, as keys and JSON. */
  writes: [string, string][];
  commits: number;
  /** Dropped commits that were older than the journal. */
  lost: number;
}

const RECENT_ITEM = 'journal.recent';
const bulkyItem = (slot: number): string => `journal.bulky${slot}`;

/**
 * A copy of the newest commits in the keychain. The store can lose those in a
 * power cut, after their tickets are on paper. The keychain cannot.
 */
export class Journal {
  private readonly secrets: SecretsPort;
  private readonly pages = {
    recent: new Map<string, Entry>(),
    bulky: new Map<string, Entry>(),
  };
  private readonly flushing = new Mutex();
  private afterSeq = 0;
  private seq = 0;
  private flushedSeq = 0;
  private bulkySeq = 0;
  private bulkySlot = 0;

  constructor(secrets: SecretsPort) {
    this.secrets = secrets;
  }

  /** Loads the journal, and returns the commits after the store's `storedSeq`. */
  async open(storedSeq: number): Promise<Recovery | null> {
    const recent = await this.read(RECENT_ITEM);
    // An iPhone's keychain outlives the app: beside an empty store it is another install's.
    if (!recent || (storedSeq === 0 && recent.afterSeq > 0)) {
      this.afterSeq = this.seq = this.flushedSeq = storedSeq;
      this.bulkySeq = storedSeq + 1;
      return null;
    }
    const bulky = await this.read(bulkyItem(recent.bulkySlot));
    this.bulkySlot = recent.bulkySlot;
    this.afterSeq = recent.afterSeq;
    this.seq = this.flushedSeq = recent.seq;
    const writes = [
      ...this.load('bulky', bulky),
      ...this.load('recent', recent),
    ]
      .filter(([, entry]) => entry.seq > storedSeq)
      .map(([key, entry]): [string, string] => [key, entry.json]);
    const lost = Math.max(0, recent.afterSeq - storedSeq);
    return writes.length === 0
      ? null
      : {writes, commits: recent.seq - storedSeq - lost, lost};
  }

  /** The newest commit that has been recorded. */
  get newestSeq(): number {
    return this.seq;
  }

  record(
    seq: number,
    writes: {key: string; json: string; page: JournalPage}[],
  ): void {
    this.seq = seq;
    this.afterSeq = Math.max(this.afterSeq, seq - JOURNAL_COMMITS);
    for (const {key, json, page} of writes) {
      this.pages[page].set(key, {seq, json});
      this.bulkySeq = page === 'bulky' ? seq : this.bulkySeq;
    }
    for (const page of Object.values(this.pages)) {
      page.forEach(
        (entry, key) => entry.seq <= this.afterSeq && page.delete(key),
      );
    }
  }

  /** Resolves once every commit recorded so far would survive a power cut. */
  async flush(): Promise<void> {
    const wanted = this.seq;
    await this.flushing.runExclusive(async () => {
      if (this.flushedSeq >= wanted) {
        return;
      }
      const {seq} = this;
      const bulkyChanged = this.bulkySeq > this.flushedSeq;
      const slot = bulkyChanged ? 1 - this.bulkySlot : this.bulkySlot;
      const recent = this.serialize('recent', slot);
      if (bulkyChanged) {
        await this.secrets
          .set(bulkyItem(slot), this.serialize('bulky', slot))
          .catch(refuseKeychain);
      }
      await this.secrets.set(RECENT_ITEM, recent).catch(refuseKeychain);
      this.bulkySlot = slot;
      this.flushedSeq = seq;
    });
  }

  /** The keys whose newest values the keychain does not hold yet. */
  unflushed(): [string, JournalPage][] {
    return (['recent', 'bulky'] as const).flatMap(page =>
      [...this.pages[page]]
        .filter(([, entry]) => entry.seq > this.flushedSeq)
        .map(([key]): [string, JournalPage] => [key, page]),
    );
  }

  private serialize(page: JournalPage, bulkySlot: number): string {
    const entries = [...this.pages[page]].map(
      ([key, {seq, json}]) => `[${JSON.stringify(key)},${seq},${json}]`,
    );
    return `{"format":${JOURNAL_FORMAT},"afterSeq":${this.afterSeq},"seq":${this.seq},"bulkySlot":${bulkySlot},"entries":[${entries.join()}]}`;
  }

  private load(
    page: JournalPage,
    stored: StoredPage | null,
  ): Map<string, Entry> {
    for (const [key, seq, value] of stored?.entries ?? []) {
      this.pages[page].set(key, {seq, json: JSON.stringify(value)});
    }
    return this.pages[page];
  }

  private async read(item: string): Promise<StoredPage | null> {
    const text = await this.secrets.get(item).catch(refuseKeychain);
    const stored = JSON.parse(text ?? 'null') as StoredPage | null;
    assertFormat(stored, JOURNAL_FORMAT);
    return stored;
  }
}
