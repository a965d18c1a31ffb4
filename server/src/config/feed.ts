import {Semaphore} from 'async-mutex';
import {LRUCache} from 'lru-cache';
import type {Database} from '../db/connect';
import {gzipHeadOf} from '../http/gzipHead';
import type {GzipHead} from '../http/gzipHead';
import {changesAsJson} from './changes';
import type {Delta} from './changes';

const CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_LIFE_MS = 10 * 60_000;
const BUILDS_AT_ONCE = 2;

interface Question extends Delta {
  /** JSON text to put before the changes, where they are part of a larger answer. */
  opening?: string;
}

/** What changed, up to `configVersion` or a later one. */
export type ConfigFeed = (
  question: Question,
  configVersion: number,
) => Promise<GzipHead>;

/**
 * A fleet asks for the same changes at the same time, so each answer is built
 * once and shared. No slow phone holds a database connection or its own copy.
 */
export const createConfigFeed = (db: Database): ConfigFeed => {
  const builders = new Semaphore(BUILDS_AT_ONCE);
  const build = ({opening, ...delta}: Question): Promise<GzipHead> =>
    db.transaction(tx => gzipHeadOf(changesAsJson(tx, delta, opening)), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  const cache = new LRUCache<string, GzipHead, Question>({
    max: 500,
    maxSize: CACHE_BYTES,
    sizeCalculation: ({bytes}) => bytes.length,
    ttl: CACHE_LIFE_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, {context}) =>
      builders.runExclusive(() => build(context)),
  });
  return (question, configVersion) =>
    cache.forceFetch(JSON.stringify([question, configVersion]), {
      context: question,
    });
};
