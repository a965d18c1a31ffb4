import type {PrinterSettings} from '@farestub/core/model';
import CodepageEncoder from '@point-of-sale/codepage-encoder';

// Reads bytes as a printer would. It shares no table with the app's encoder, so it can check it.

type CommandSet = PrinterSettings['commandSet'];

export interface PaperLine {
  text: string;
  bold: boolean;
  wide: boolean;
  tall: boolean;
  centered: boolean;
}

/** The paper from one printer reset to the next. */
export interface Printout {
  lines: PaperLine[];
  cut: boolean;
  /** Control bytes that mean nothing in this command set. */
  unknownBytes: number[];
}

interface PrintHead extends Omit<PaperLine, 'text'> {
  codePoints: number[];
}

type Effect = Partial<PrintHead> & {feed?: number; cut?: boolean};

/** The function takes one parameter for each byte that follows the prefix. */
type Command = [prefix: string, run: (...bytes: number[]) => Effect];

const ESC = '\x1b';
const FS = '\x1c';
const GS = '\x1d';
const RESET = `${ESC}@`;
const CP437 = CodepageEncoder.getEncoding('cp437').codepoints;
const CP858 = CodepageEncoder.getEncoding('cp858').codepoints;

const bit = (byte: number, mask: number): boolean => (byte & mask) !== 0;

const EPSON: Command[] = [
  [`${ESC}t`, n => ({codePoints: n === 19 ? CP858 : CP437})],
  [`${ESC}a`, n => ({centered: n % 48 === 1})],
  [`${ESC}!`, n => ({bold: bit(n, 8), tall: bit(n, 16), wide: bit(n, 32)})],
  [`${ESC}d`, n => ({feed: n})],
  [`${ESC}i`, () => ({cut: true})],
  [`${ESC}m`, () => ({cut: true})],
  [`${FS}.`, () => ({})],
  [`${GS}VA`, _distance => ({cut: true})],
  [`${GS}VB`, _distance => ({cut: true})],
  [`${GS}V`, _kind => ({cut: true})],
];

const DOT_MATRIX: Command[] = [
  [`${ESC}E`, () => ({bold: true})],
  [`${ESC}F`, () => ({bold: false})],
  [`${ESC}W`, n => ({wide: bit(n, 1)})],
];

const COMMANDS: Record<CommandSet, Command[]> = {
  escpos: [
    ...EPSON,
    [`${ESC}E`, n => ({bold: bit(n, 1)})],
    [`${GS}!`, n => ({wide: bit(n, 0x70), tall: bit(n, 0x07)})],
  ],
  epsonImpact: EPSON,
  escp: [
    ...DOT_MATRIX,
    [`${ESC}t`, _table => ({codePoints: CP437})],
    [`${ESC}6`, () => ({})],
    ['\x0f', () => ({})],
    ['\r', () => ({})],
  ],
  starImpact: [
    ...DOT_MATRIX,
    [`${ESC}h`, n => ({tall: bit(n, 1)})],
    [`${ESC}${GS}a`, n => ({centered: n % 48 === 1})],
    [`${ESC}${GS}t`, n => ({codePoints: n === 4 ? CP858 : CP437})],
    [`${ESC}d`, _kind => ({cut: true})],
  ],
};

const holdsAt = (bytes: Uint8Array, at: number, prefix: string): boolean =>
  bytes[at] === prefix.charCodeAt(0) &&
  String.fromCharCode(...bytes.subarray(at, at + prefix.length)) === prefix;

/** Where the newest `limit` printouts start, oldest first. It reads no further back. */
export const printoutOffsets = (
  bytes: Uint8Array,
  limit = Infinity,
): number[] => {
  const offsets: number[] = [];
  for (let at = bytes.length - 1; at >= 0 && offsets.length < limit; at--) {
    if (at === 0 || holdsAt(bytes, at, RESET)) {
      offsets.push(at);
    }
  }
  return offsets.reverse();
};

export const decodePrintout = (
  bytes: Uint8Array,
  commandSet: CommandSet,
): Printout => {
  const printout: Printout = {lines: [], cut: false, unknownBytes: []};
  let head: PrintHead = {
    bold: false,
    wide: false,
    tall: false,
    centered: false,
    codePoints: CP437,
  };
  let text = '';

  const apply = ({feed = 0, cut = false, ...changes}: Effect): void => {
    head = {...head, ...changes};
    printout.cut ||= cut;
    const {codePoints, ...style} = head;
    for (let line = 0; line < feed; line++) {
      printout.lines.push({text, ...style});
      text = '';
    }
  };

  let at = holdsAt(bytes, 0, RESET) ? RESET.length : 0;
  while (at < bytes.length) {
    const byte = bytes[at] ?? 0;
    const command =
      byte < 0x20 &&
      COMMANDS[commandSet].find(([prefix]) => holdsAt(bytes, at, prefix));
    if (command) {
      const [prefix, run] = command;
      at += prefix.length + run.length;
      apply(run(...bytes.subarray(at - run.length, at)));
      continue;
    }
    if (byte === 0x0a) {
      apply({feed: 1});
    } else if (byte < 0x20 || byte === 0x7f) {
      printout.unknownBytes.push(byte);
    } else {
      text += String.fromCodePoint(head.codePoints[byte] ?? 0xfffd);
    }
    at++;
  }
  return printout;
};

export const decodePaper = (
  bytes: Uint8Array,
  commandSet: CommandSet = 'escpos',
): Printout[] =>
  printoutOffsets(bytes).map((offset, index, offsets) =>
    decodePrintout(bytes.subarray(offset, offsets[index + 1]), commandSet),
  );

/** The text of each printout, oldest first. */
export const paperTexts = (
  bytes: Uint8Array,
  commandSet?: CommandSet,
): string[] =>
  decodePaper(bytes, commandSet).map(({lines}) =>
    lines
      .map(line => line.text)
      .join('\n')
      .trimEnd(),
  );
