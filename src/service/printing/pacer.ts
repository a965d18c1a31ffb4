import {COMMAND_SETS, LINE_FEED} from '@farestub/core/printing';
import type {PrinterKind} from '@farestub/core/printing';
import type {Link} from './link';
import type {Timers} from './timers';

/** The smallest receive buffer allowed for. A normal slip fits it whole. */
export const PRINTER_BUFFER_BYTES = 1024;
const CHUNK_BYTES = 256;

export type Pacer = (
  bytes: Uint8Array,
  printer: PrinterKind,
  options: {
    /** Whether what follows must allow for these bytes still being in the buffer. */
    holdsUpNext: boolean;
  },
) => Promise<void>;

/** Whole lines, since a printer frees its buffer a line at a time. */
const chunksOf = (bytes: Uint8Array): Uint8Array[] => {
  if (bytes.length <= PRINTER_BUFFER_BYTES) {
    return [bytes];
  }
  const chunks: Uint8Array[] = [];
  let rest = bytes;
  while (rest.length > CHUNK_BYTES) {
    const end = rest.lastIndexOf(LINE_FEED, CHUNK_BYTES - 1) + 1 || CHUNK_BYTES;
    chunks.push(rest.subarray(0, end));
    rest = rest.subarray(end);
  }
  return [...chunks, rest];
};

/**
 * Cheap printers drop what overflows their buffer and report nothing. So this
 * reckons, from the printer's speed, how much it still holds, and waits for room.
 */
export const createPacer = (
  link: Pick<Link, 'write'>,
  {nowMs, wait}: Timers,
): Pacer => {
  let buffered: {size: number; printedAtMs: number}[] = [];

  const waitForRoom = async (size: number): Promise<void> => {
    let excess = buffered.reduce(
      (sum, chunk) => sum + chunk.size,
      size - PRINTER_BUFFER_BYTES,
    );
    for (const chunk of buffered) {
      if (excess > 0 && chunk.printedAtMs > nowMs()) {
        await wait(chunk.printedAtMs - nowMs());
      }
      excess -= chunk.size;
    }
    buffered = buffered.filter(chunk => chunk.printedAtMs > nowMs());
  };

  return async (bytes, {commandSet}, {holdsUpNext}) => {
    const msPerLine = 1000 / COMMAND_SETS[commandSet].linesPerSecond;
    const chunks = chunksOf(bytes);
    for (const chunk of chunks) {
      await waitForRoom(chunk.length);
      await link.write(chunk);
      if (holdsUpNext || chunks.length > 1) {
        const lines = chunk.filter(byte => byte === LINE_FEED).length;
        const startMs = Math.max(
          nowMs(),
          ...buffered.map(earlier => earlier.printedAtMs),
        );
        buffered.push({
          size: chunk.length,
          printedAtMs: startMs + Math.ceil(lines * msPerLine) + 1,
        });
      }
    }
  };
};
