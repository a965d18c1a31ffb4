import {Semaphore} from 'async-mutex';
import {LRUCache} from 'lru-cache';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {createGunzip, createGzip} from 'node:zlib';
import type {Database} from '../db/connect';
import {changesAsJson} from './changes';
import type {Delta} from './changes';

const CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_LIFE_MS = 10 * 60_000;
const BUILDS_AT_ONCE = 2;

/** The gzipped JSON of what changed, up to `configVersion` or a later one. */
export type ConfigFeed = (
  delta: Delta,
  configVersion: number,
) => Promise<Buffer>;

/**
 * A fleet asks for the same changes at the same time, so each answer is built
 * once and shared. No slow phone holds a database connection or its own copy.
 */
export const createConfigFeed = (db: Database): ConfigFeed => {
  const builders = new Semaphore(BUILDS_AT_ONCE);
  const build = (delta: Delta): Promise<Buffer> =>
    db.transaction(
      tx => pipeline(changesAsJson(tx, delta), createGzip(), buffer),
      {isolationLevel: 'repeatable read', accessMode: 'read only'},
    );
  const cache = new LRUCache<string, Buffer, Delta>({
    max: 500,
    maxSize: CACHE_BYTES,
    sizeCalculation: bytes => bytes.length,
    ttl: CACHE_LIFE_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, {context}) =>
      builders.runExclusive(() => build(context)),
  });
  return (delta, configVersion) =>
    cache.forceFetch(`${delta.operatorId} ${delta.since} ${configVersion}`, {
      context: delta,
    });
};

export const unzipped = (gzipped: Buffer): Readable =>
  createGunzip({chunkSize: 64 * 1024}).end(gzipped);
