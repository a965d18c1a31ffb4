import type {PrinterSettings} from '../model';
import {CP437, CP858} from './codePages';
import type {CodePage} from './codePages';
import type {TextStyle} from './document';

export type PrinterKind = Pick<PrinterSettings, 'widthMm' | 'commandSet'>;

export const COMMONEST_PRINTER: PrinterKind = {
  widthMm: 58,
  commandSet: 'escpos',
};

/** All that differs between printers. */
export interface CommandSet {
  columns: Record<PrinterKind['widthMm'], number>;
  codePage: CodePage;
  /** Resets the printer to plain text on the left, in `codePage`. */
  start: number[];
  /** Each sets its style whole, whichever came before. */
  styles: Record<TextStyle, number[]>;
  /** `null` centres with spaces. */
  align: {left: number[]; center: number[]} | null;
  newline: number[];
  /** From the print head to past the cutter or tear bar. */
  feedLines: number;
  /** Only suggested: the app sends no cut but the template's. */
  usualCutterHex: string | null;
  /** Of a slow printer of this kind. */
  linesPerSecond: number;
}

export const LINE_FEED = 0x0a;
const CR = 0x0d;
const CONDENSED = 0x0f;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const command =
  (...prefix: number[]) =>
  (name: string, ...values: number[]): number[] => [
    ...prefix,
    name.charCodeAt(0),
    ...values,
  ];
const esc = command(ESC);
const fs = command(FS);
const gs = command(GS);
const escGs = command(ESC, GS);

// `FS .` leaves the two-byte Chinese mode that many printers start in.
const EPSON_START = [...esc('@'), ...fs('.'), ...esc('t', 19)];
const EPSON_ALIGN = {left: esc('a', 0), center: esc('a', 1)};

export const COMMAND_SETS: Record<PrinterKind['commandSet'], CommandSet> = {
  escpos: {
    // An 80 mm head has 42 or 48 columns, and 42 fits both.
    columns: {58: 32, 80: 42},
    codePage: CP858,
    start: EPSON_START,
    styles: {
      plain: [...esc('E', 0), ...gs('!', 0)],
      bold: [...esc('E', 1), ...gs('!', 0)],
      large: [...esc('E', 1), ...gs('!', 0x11)],
    },
    align: EPSON_ALIGN,
    newline: [LINE_FEED],
    feedLines: 4,
    usualCutterHex: '1D 56 00',
    linesPerSecond: 12,
  },
  epsonImpact: {
    columns: {58: 30, 80: 40},
    codePage: CP858,
    // The lowest bit of `ESC !` keeps the narrow font, which has these columns.
    start: [...EPSON_START, ...esc('!', 0x01)],
    styles: {
      plain: esc('!', 0x01),
      bold: esc('!', 0x09),
      large: esc('!', 0x39),
    },
    align: EPSON_ALIGN,
    newline: [LINE_FEED],
    feedLines: 8,
    usualCutterHex: '1D 56 42 00',
    linesPerSecond: 4,
  },
  escp: {
    columns: {58: 32, 80: 48},
    codePage: CP437,
    // `ESC 6` makes bytes 0x80 to 0x9F letters, which are otherwise commands.
    start: [...esc('@'), ...esc('t', 1), ...esc('6'), CONDENSED],
    styles: {
      plain: [...esc('F'), ...esc('W', 0)],
      bold: [...esc('E'), ...esc('W', 0)],
      large: [...esc('E'), ...esc('W', 1)],
    },
    align: null,
    newline: [CR, LINE_FEED],
    feedLines: 6,
    usualCutterHex: null,
    linesPerSecond: 3,
  },
  starImpact: {
    columns: {58: 30, 80: 42},
    codePage: CP858,
    start: [...esc('@'), ...escGs('t', 4)],
    styles: {
      plain: [...esc('F'), ...esc('W', 0), ...esc('h', 0)],
      bold: [...esc('E'), ...esc('W', 0), ...esc('h', 0)],
      large: [...esc('E'), ...esc('W', 1), ...esc('h', 1)],
    },
    align: {left: escGs('a', 0), center: escGs('a', 1)},
    newline: [LINE_FEED],
    feedLines: 7,
    usualCutterHex: '1B 64 00',
    linesPerSecond: 4,
  },
};
