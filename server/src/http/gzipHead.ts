import type {Response} from 'express';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {
  constants,
  crc32,
  createGunzip,
  createGzip,
  deflateRawSync,
} from 'node:zlib';
import {Streamed} from './streamed';

/** The long start of many answers, as a gzip stream that is not yet closed. */
export interface GzipHead {
  bytes: Buffer;
  /** Of the text so far. */
  crc: number;
  size: number;
}

export const gzipHeadOf = async (
  pieces: AsyncIterable<string>,
): Promise<GzipHead> => {
  const text = {crc: 0, size: 0};
  async function* measured(): AsyncGenerator<Buffer> {
    for await (const piece of pieces) {
      const bytes = Buffer.from(piece);
      text.crc = crc32(bytes, text.crc);
      text.size += bytes.length;
      yield bytes;
    }
  }
  const unclosed = createGzip({finishFlush: constants.Z_SYNC_FLUSH});
  return {bytes: await pipeline(measured, unclosed, buffer), ...text};
};

/** A last deflate block, then the trailer of RFC 1952. */
const closingOf = (head: GzipHead, tail: string): Buffer => {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(tail ? crc32(tail, head.crc) : head.crc);
  trailer.writeUInt32LE(head.size + Buffer.byteLength(tail), 4);
  return Buffer.concat([deflateRawSync(tail), trailer]);
};

/** JSON whose start was compressed once for all clients, and whose end is this one's. */
export class Gzipped extends Streamed {
  private readonly parts: Buffer[];

  constructor(head: GzipHead, tail = '') {
    const parts = [head.bytes, closingOf(head, tail)];
    super(parts);
    this.parts = parts;
  }

  override send(response: Response): Promise<void> {
    if (response.req.acceptsEncodings('gzip')) {
      return super.send(response.setHeader('Content-Encoding', 'gzip'));
    }
    const plain = createGunzip();
    this.parts.forEach(part => plain.write(part));
    return new Streamed(plain.end()).send(response);
  }
}
