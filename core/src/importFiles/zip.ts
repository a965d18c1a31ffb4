import crc32 from 'crc/calculators/crc32';
import {Inflate, strFromU8} from 'fflate';
import {IMPORT_LIMITS, MEGABYTE} from '../import/limits';
import type {Report} from '../import/report';

// fflate's own unzip trusts the sizes that a zip states and checks no sums, so a
// false size would cut a file short unseen. Its directory is therefore read here.

export interface ZipEntry {
  name: string;
  method: number;
  encrypted: boolean;
  checksum: number;
  size: number;
  packed: Uint8Array;
}

const END = 0x06054b50;
const END_64_LOCATOR = 0x07064b50;
const DIRECTORY_ENTRY = 0x02014b50;
const LONGEST_END = 22 + 0xffff;
const SEE_ZIP_64 = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];

// Deflate packs at most 1,032 to 1, so one step overruns by 17 MB at worst.
const STEP = 16 * 1024;

export const isZip = (bytes: Uint8Array): boolean =>
  ['PK\x03\x04', 'PK\x05\x06'].includes(strFromU8(bytes.subarray(0, 4), true));

/** Throws a `RangeError` where the directory is missing or points outside the file. */
const readDirectory = (bytes: Uint8Array): ZipEntry[] => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const u16 = (at: number): number => view.getUint16(at, true);
  const u32 = (at: number): number => view.getUint32(at, true);
  const u64 = (at: number): number => Number(view.getBigUint64(at, true));

  let end = bytes.length - 22;
  while (u32(end) !== END) {
    if (--end < bytes.length - LONGEST_END) {
      throw new RangeError('The zip has no directory');
    }
  }
  const is64 = end >= 20 && u32(end - 20) === END_64_LOCATOR;
  let at = is64 ? u64(u64(end - 12) + 48) : u32(end + 16);

  const entries: ZipEntry[] = [];
  while (
    u32(at) === DIRECTORY_ENTRY &&
    entries.length <= IMPORT_LIMITS.zipEntries
  ) {
    const extras = at + 46 + u16(at + 28);
    const extrasEnd = extras + u16(at + 30);
    let wide = extras;
    while (wide < extrasEnd && u16(wide) !== 1) {
      wide += 4 + u16(wide + 2);
    }
    let wideFields = 0;
    const field = (place: number): number =>
      u32(place) === SEE_ZIP_64 ? u64(wide + 4 + 8 * wideFields++) : u32(place);
    const size = field(at + 24);
    const packedSize = field(at + 20);
    const header = field(at + 42);
    const start = header + 30 + u16(header + 26) + u16(header + 28);
    entries.push({
      name: strFromU8(bytes.subarray(at + 46, extras)).replace(/\\/g, '/'),
      method: u16(at + 10),
      encrypted: u16(at + 8) % 2 === 1,
      checksum: u32(at + 16),
      size,
      packed: bytes.subarray(start, start + packedSize),
    });
    at = extrasEnd + u16(at + 32);
  }
  return entries;
};

/** Lists a zip's files without inflating any. */
export const listZip = (bytes: Uint8Array, report: Report): ZipEntry[] => {
  let entries: ZipEntry[];
  try {
    entries = readDirectory(bytes);
  } catch {
    throw report.refusal('zipDamaged');
  }
  if (entries.length > IMPORT_LIMITS.zipEntries) {
    throw report.refusal('tooManyFiles', {limit: IMPORT_LIMITS.zipEntries});
  }
  return entries;
};

export const checkInflatedSize = (
  entries: readonly ZipEntry[],
  limit: number,
  report: Report,
): void => {
  if (entries.reduce((sum, {size}) => sum + size, 0) > limit) {
    throw report.refusal('inflatedTooLarge', {megabytes: limit / MEGABYTE});
  }
};

/** Throws as soon as the data runs past `size`. */
const inflateUpTo = (packed: Uint8Array, size: number): Uint8Array => {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate(chunk => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < packed.length; at += STEP) {
    stream.push(packed.subarray(at, at + STEP), at + STEP >= packed.length);
  }
  return bytes.subarray(0, filled);
};

export const inflateEntry = (
  {method, encrypted, packed, size, checksum}: ZipEntry,
  report: Report,
): Uint8Array => {
  if (encrypted || (method !== STORED && method !== DEFLATED)) {
    throw report.refusal('zipUnsupported');
  }
  // No packer makes data much larger, and reading such filler would only cost time.
  if (packed.length > size * 2 + 1024) {
    throw report.refusal('zipDamaged');
  }
  let bytes: Uint8Array;
  try {
    bytes = method === STORED ? packed : inflateUpTo(packed, size);
  } catch {
    throw report.refusal('zipDamaged');
  }
  if (bytes.length !== size || crc32(bytes) >>> 0 !== checksum) {
    throw report.refusal('zipDamaged');
  }
  return bytes;
};
