import {hex} from '@scure/base';
import {COMMAND_SETS} from './commandSets';
import type {PrinterKind} from './commandSets';
import type {PrintDocument} from './document';
import {columnsOf, layOut} from './layout';
import type {PrintLine} from './layout';

const AFTER_RESET: PrintLine = {text: '', style: 'plain', centered: false};

const centerWithSpaces = (
  {text, style}: PrintLine,
  columns: number,
): string => {
  const width = style === 'large' ? columns / 2 : columns;
  return text && ' '.repeat(Math.floor((width - text.length) / 2)) + text;
};

/** A document's bytes. They end with its last line, the feed and the cutter code. */
export const encodeDocument = (
  document: PrintDocument,
  printer: PrinterKind,
): Uint8Array => {
  const {start, styles, align, codePage, newline, feedLines} =
    COMMAND_SETS[printer.commandSet];
  const bytes = [...start];
  let before = AFTER_RESET;
  for (const line of layOut(document, printer)) {
    if (align && line.centered !== before.centered) {
      bytes.push(...(line.centered ? align.center : align.left));
    }
    if (line.style !== before.style) {
      bytes.push(...styles[line.style]);
    }
    const text =
      line.centered && !align
        ? centerWithSpaces(line, columnsOf(printer))
        : line.text;
    for (const letter of text) {
      bytes.push(codePage.get(letter) ?? letter.charCodeAt(0));
    }
    bytes.push(...newline);
    before = line;
  }
  for (let fed = 0; fed < feedLines; fed++) {
    bytes.push(...newline);
  }
  bytes.push(...hex.decode(document.cutterHex));
  return Uint8Array.from(bytes);
};
