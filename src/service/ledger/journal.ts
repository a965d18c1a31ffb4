import {Mutex} from 'async-mutex';
import type {ClockPort, SecretsPort} from '../ports';
import {readPage, writePage} from './journalPages';
import type {JournalEntry} from './journalPages';

/** Linux can leave a write unflushed for 35 s, and F2FS checkpoints every 60 s. */
export const RETENTION_MS = 120_000;
/** The newest commits are retained whatever their age. */
export const MIN_RETAINED_COMMITS = 64;
const COMMITS_PER_SEGMENT = 32;
/** Bounds keychain use. It covers four printed sales a second for `RETENTION_MS`. */
const MAX_SEGMENTS = 32;

/**
 * Large values that seldom change have a page of their own, so that a sale
 * doesn't encrypt them again.
 */
export type JournalPage = 'recent' | 'bulky';

/** An immutable keychain item with entries moved out of the recent page, up to commit `lastSeq`. */
interface Segment {
  slot: number;
  lastSeq: number;
  /** On the monotonic clock, so each launch resets it. */
  expiresAtMs: number;
}

/** The header of the recent page. Writing it commits a flush. */
interface Manifest {
  /** The journal covers the commits after this one, up to `seq`. */
  afterSeq: number;
  seq: number;
  /** The bulky page alternates between two slots, so an interrupted flush leaves the last one valid. */
  bulkySlot: number;
  /** Oldest first. */
  segments: Segment[];
}

export interface Recovery {
  /** What the store lacks, as keys and JSON. */
  writes: [string, string][];
  commits: number;
  /** Dropped commits that were older than the journal. */
  lost: number;
}

const RECENT_ITEM = 'journal.recent';
const getBulkyItemName = (slot: number): string => `journal.bulky${slot}`;
const getSegmentItemName = (slot: number): string => `journal.segment${slot}`;

/**
 * A copy of the newest commits in the keychain. The store can lose those in a
 * power cut, after their tickets are on paper. The keychain cannot.
 */
export class Journal {
  private readonly secrets: SecretsPort;
  private readonly clock: ClockPort;
  private readonly pages = {
    recent: new Map<string, JournalEntry>(),
    bulky: new Map<string, JournalEntry>(),
  };
  private readonly writeLock = new Mutex();
  /** Slots whose segments have left the manifest and are still in the keychain. */
  private readonly expiredSlots = new Set<number>();
  private segments: Segment[] = [];
  private afterSeq = 0;
  private seq = 0;
  private flushedSeq = 0;
  private bulkySeq = 0;
  private bulkySlot = 0;

  constructor(secrets: SecretsPort, clock: ClockPort) {
    this.secrets = secrets;
    this.clock = clock;
  }

  /** Loads the journal, and returns the commits after the store's `storedSeq`. */
  async open(storedSeq: number): Promise<Recovery | null> {
    const recent = await readPage<Manifest>(this.secrets, RECENT_ITEM);
    const manifest = recent.header;
    // An iPhone's keychain outlives the app: beside an empty store it is another install's.
    if (!manifest || (storedSeq === 0 && manifest.afterSeq > 0)) {
      this.afterSeq = this.seq = this.flushedSeq = storedSeq;
      this.bulkySeq = storedSeq + 1;
      return null;
    }
    const bulky = await readPage(
      this.secrets,
      getBulkyItemName(manifest.bulkySlot),
    );
    bulky.entries.forEach(entry => this.pages.bulky.set(entry.key, entry));
    recent.entries.forEach(entry => this.pages.recent.set(entry.key, entry));
    const expiresAtMs = this.clock.monotonicMs() + RETENTION_MS;
    this.segments = manifest.segments.map(segment => ({
      ...segment,
      expiresAtMs,
    }));
    this.bulkySlot = manifest.bulkySlot;
    this.afterSeq = manifest.afterSeq;
    this.seq = this.flushedSeq = manifest.seq;

    const segmentEntries = await this.readSegmentsAfter(storedSeq);
    const writes = new Map(
      [...bulky.entries, ...segmentEntries, ...recent.entries]
        .filter(({seq}) => seq > storedSeq)
        .map(({key, json}) => [key, json]),
    );
    const lostCommitCount = Math.max(0, manifest.afterSeq - storedSeq);
    return writes.size === 0
      ? null
      : {
          writes: [...writes],
          commits: manifest.seq - storedSeq - lostCommitCount,
          lost: lostCommitCount,
        };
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
    for (const {key, json, page} of writes) {
      this.pages[page].set(key, {key, seq, json});
      this.bulkySeq = page === 'bulky' ? seq : this.bulkySeq;
    }
  }

  /** Resolves once every commit recorded so far would survive a power cut. */
  async flush(): Promise<void> {
    const targetSeq = this.seq;
    if (this.flushedSeq >= targetSeq) {
      return;
    }
    await this.writeLock.runExclusive(async () => {
      if (this.flushedSeq < targetSeq) {
        await this.writePages();
      }
    });
    // Printing does not wait for this. If it fails, the next flush retries it.
    this.writeLock
      .runExclusive(() => this.rotateSegments())
      .catch(() => undefined);
  }

  /** The keys whose newest values the keychain does not hold yet. */
  unflushed(): [string, JournalPage][] {
    return (['recent', 'bulky'] as const).flatMap(page =>
      [...this.pages[page].values()]
        .filter(({seq}) => seq > this.flushedSeq)
        .map(({key}): [string, JournalPage] => [key, page]),
    );
  }

  private async writePages(): Promise<void> {
    const {seq} = this;
    const recentEntries = [...this.pages.recent.values()];
    const expiredSegments = this.listExpiredSegments();
    const segments = this.segments.slice(expiredSegments.length);
    const afterSeq = expiredSegments.at(-1)?.lastSeq ?? this.afterSeq;
    let {bulkySlot} = this;
    if (this.bulkySeq > this.flushedSeq) {
      bulkySlot = 1 - bulkySlot;
      await writePage(
        this.secrets,
        getBulkyItemName(bulkySlot),
        this.pages.bulky.values(),
      );
    }
    const manifest: Manifest = {afterSeq, seq, bulkySlot, segments};
    await writePage(this.secrets, RECENT_ITEM, recentEntries, manifest);

    this.flushedSeq = seq;
    this.afterSeq = afterSeq;
    this.bulkySlot = bulkySlot;
    this.segments = segments;
    this.deleteEntriesThrough('bulky', afterSeq);
    expiredSegments.forEach(({slot}) => this.expiredSlots.add(slot));
  }

  private listExpiredSegments(): Segment[] {
    const nowMs = this.clock.monotonicMs();
    const excessCount = this.segments.length - MAX_SEGMENTS;
    return this.segments.filter(
      ({lastSeq, expiresAtMs}, index) =>
        index < excessCount ||
        (expiresAtMs <= nowMs && lastSeq <= this.seq - MIN_RETAINED_COMMITS),
    );
  }

  /** Makes at most one keychain write, which bounds the delay to the next flush. */
  private async rotateSegments(): Promise<void> {
    const lastSegmentSeq = this.segments.at(-1)?.lastSeq ?? this.afterSeq;
    const [expiredSlot] = this.expiredSlots;
    if (this.flushedSeq - lastSegmentSeq >= COMMITS_PER_SEGMENT) {
      await this.writeSegment();
    } else if (expiredSlot !== undefined) {
      await this.secrets.remove(getSegmentItemName(expiredSlot));
      this.expiredSlots.delete(expiredSlot);
    }
  }

  /** Moves the flushed entries out of the recent page, which every commit rewrites. */
  private async writeSegment(): Promise<void> {
    const lastSeq = this.flushedSeq;
    const usedSlots = new Set(this.segments.map(({slot}) => slot));
    let slot = 0;
    while (usedSlots.has(slot)) {
      slot++;
    }
    const entries = [...this.pages.recent.values()].filter(
      ({seq}) => seq <= lastSeq,
    );
    await writePage(this.secrets, getSegmentItemName(slot), entries);

    const expiresAtMs = this.clock.monotonicMs() + RETENTION_MS;
    this.segments.push({slot, lastSeq, expiresAtMs});
    this.expiredSlots.delete(slot);
    this.deleteEntriesThrough('recent', lastSeq);
  }

  private deleteEntriesThrough(page: JournalPage, lastSeq: number): void {
    for (const {key, seq} of this.pages[page].values()) {
      if (seq <= lastSeq) {
        this.pages[page].delete(key);
      }
    }
  }

  private async readSegmentsAfter(storedSeq: number): Promise<JournalEntry[]> {
    const pages = await Promise.all(
      this.segments
        .filter(({lastSeq}) => lastSeq > storedSeq)
        .map(({slot}) => readPage(this.secrets, getSegmentItemName(slot))),
    );
    return pages.flatMap(({entries}) => entries);
  }
}
