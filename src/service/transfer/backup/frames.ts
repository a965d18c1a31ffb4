import crc32 from 'crc/calculators/crc32';
import {deflateSync, inflateSync, strFromU8, strToU8} from 'fflate';
import {Refusal} from '@farestub/core/refusal';
import type {PickedFile, WriteBytes} from '../../ports';
import {assertIntegrity, createCorruptionError} from './errors';

const BACKUP_FORMAT = 1;
const MAGIC = 'FARESTUB BACKUP ';
const SIGNATURE = `${MAGIC}${BACKUP_FORMAT}\n`;
const MAX_SIGNATURE_BYTES = 24;
const MAX_FRAME_BYTES = 16 * 1024 * 1024;

/** Byte offsets of a frame header's big-endian 32-bit fields. */
const OFFSETS = {
  index: 0,
  jsonLength: 4,
  bodyLength: 8,
  bodyCrc: 12,
  headerCrc: 16,
};
const HEADER_BYTES = 20;

interface FrameHeader {
  jsonLength: number;
  bodyLength: number;
  bodyCrc: number;
}

const computeCrc = (bytes: Uint8Array): number => crc32(bytes) >>> 0;

// Hermes has no TextDecoder. ASCII-only JSON can be decoded as Latin-1, which is fast.
const stringifyAsAscii = (value: unknown): string =>
  JSON.stringify(value).replace(
    /[\u0080-\uFFFF]/g,
    codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const encodeFrame = (
  index: number,
  jsonLength: number,
  body: Uint8Array,
): Uint8Array => {
  const frame = new Uint8Array(HEADER_BYTES + body.length);
  const view = new DataView(frame.buffer);
  view.setUint32(OFFSETS.index, index);
  view.setUint32(OFFSETS.jsonLength, jsonLength);
  view.setUint32(OFFSETS.bodyLength, body.length);
  view.setUint32(OFFSETS.bodyCrc, computeCrc(body));
  view.setUint32(
    OFFSETS.headerCrc,
    computeCrc(frame.subarray(0, OFFSETS.headerCrc)),
  );
  frame.set(body, HEADER_BYTES);
  return frame;
};

/** Writes the signature, one frame per value that `produceValues` emits, and the end frame. */
export const writeFrames = async <Value>(
  writeBytes: WriteBytes,
  produceValues: (writeValue: (value: Value) => Promise<void>) => Promise<void>,
): Promise<void> => {
  let index = 0;
  await writeBytes(strToU8(SIGNATURE));
  await produceValues(value => {
    const json = strToU8(stringifyAsAscii(value));
    // Hermes has no JIT, and higher levels barely reduce columnar data further.
    const body = deflateSync(json, {level: 1});
    return writeBytes(encodeFrame(index++, json.length, body));
  });
  await writeBytes(encodeFrame(index, 0, new Uint8Array()));
};

const verifySignature = async (file: PickedFile): Promise<void> => {
  const prefix = strFromU8(await file.read(0, MAX_SIGNATURE_BYTES), true);
  if (prefix.startsWith(SIGNATURE)) {
    return;
  }
  if (SIGNATURE.startsWith(prefix)) {
    throw new Refusal('backupTruncated', 'File ends inside the signature');
  }
  if (!prefix.startsWith(MAGIC)) {
    throw new Refusal(
      'backupUnrecognized',
      `File does not start with "${MAGIC}"`,
    );
  }
  const format = parseInt(prefix.slice(MAGIC.length), 10);
  if (format > BACKUP_FORMAT) {
    throw new Refusal(
      'backupNewer',
      `Backup format ${format} is newer than supported format ${BACKUP_FORMAT}`,
    );
  }
  throw createCorruptionError('invalid signature');
};

const decodeHeader = (bytes: Uint8Array, index: number): FrameHeader => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  const jsonLength = view.getUint32(OFFSETS.jsonLength);
  const bodyLength = view.getUint32(OFFSETS.bodyLength);
  assertIntegrity(
    view.getUint32(OFFSETS.headerCrc) ===
      computeCrc(bytes.subarray(0, OFFSETS.headerCrc)),
    `header CRC mismatch in frame ${index}`,
  );
  assertIntegrity(
    view.getUint32(OFFSETS.index) === index,
    `frame ${index} is missing`,
  );
  assertIntegrity(
    Math.max(jsonLength, bodyLength) <= MAX_FRAME_BYTES,
    `frame ${index} exceeds ${MAX_FRAME_BYTES} bytes`,
  );
  return {jsonLength, bodyLength, bodyCrc: view.getUint32(OFFSETS.bodyCrc)};
};

const decodeBody = (
  body: Uint8Array,
  header: FrameHeader,
  index: number,
): unknown => {
  assertIntegrity(
    computeCrc(body) === header.bodyCrc,
    `body CRC mismatch in frame ${index}`,
  );
  try {
    const json = inflateSync(body, {out: new Uint8Array(header.jsonLength)});
    return JSON.parse(strFromU8(json, true));
  } catch (cause) {
    throw createCorruptionError(`frame ${index} is not deflated JSON`, cause);
  }
};

/** Calls `visitValue` with each frame's value and the fraction of the file read so far. */
export const readFrames = async (
  file: PickedFile,
  visitValue: (value: unknown, fraction: number) => void | Promise<void>,
): Promise<void> => {
  await verifySignature(file);
  let offset = SIGNATURE.length;
  const readExactly = async (length: number): Promise<Uint8Array> => {
    const bytes = await file.read(offset, length);
    if (bytes.length < length) {
      throw new Refusal(
        'backupTruncated',
        `Expected ${length} bytes at offset ${offset}, got ${bytes.length}`,
      );
    }
    offset += length;
    return bytes;
  };

  let header = decodeHeader(await readExactly(HEADER_BYTES), 0);
  for (let index = 0; header.bodyLength > 0; index++) {
    // Reading the next header along with this body halves the native calls.
    const bytes = await readExactly(header.bodyLength + HEADER_BYTES);
    const body = bytes.subarray(0, header.bodyLength);
    await visitValue(decodeBody(body, header, index), offset / file.sizeBytes);
    header = decodeHeader(bytes.subarray(header.bodyLength), index + 1);
  }
  const trailingBytes = await file.read(offset, 1);
  assertIntegrity(
    trailingBytes.length === 0,
    `unexpected data at offset ${offset}`,
  );
};
