import type {Response} from 'express';
import {once} from 'node:events';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

const STALL_LIMIT_MS = 60_000;

type Chunks = AsyncIterable<string | Buffer> | Iterable<string | Buffer>;

/** An answer that is written as fast as the client reads it. */
export class Streamed {
  private readonly chunks: Chunks;
  private readonly fileName?: string;

  /** With a `fileName`, a browser saves it. */
  constructor(chunks: Chunks, fileName?: string) {
    this.chunks = chunks;
    this.fileName = fileName;
  }

  async send(response: Response, type = 'application/json'): Promise<void> {
    const source = Readable.from(this.chunks, {objectMode: false});
    // A failure before the first chunk can still be answered as an error.
    await once(source, 'readable');
    if (this.fileName) {
      response.attachment(this.fileName);
    }
    response.type(type).setTimeout(STALL_LIMIT_MS);
    await pipeline(source, response);
  }
}
