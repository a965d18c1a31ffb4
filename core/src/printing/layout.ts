import {toPrintable} from './codePages';
import {COMMAND_SETS} from './commandSets';
import type {PrinterKind} from './commandSets';
import type {Block, PrintDocument, TextStyle} from './document';

/** One line of paper. It fits the width and holds only what the printer can print. */
export interface PrintLine {
  text: string;
  style: TextStyle;
  centered: boolean;
}

const NOTE_INDENT = '  ';

/** Breaks at spaces, and inside a word only when it is longer than a line. */
const wrap = (text: string, columns: number): string[] => {
  const lines: string[] = [];
  let rest = text;
  while (rest.length > columns) {
    const space = rest.lastIndexOf(' ', columns);
    const end = space > 0 ? space : columns;
    lines.push(rest.slice(0, end));
    rest = rest.slice(end).trimStart();
  }
  return [...lines, rest];
};

const wrapRow = (
  label: string,
  value: string,
  note: string,
  columns: number,
): string[] => {
  const fitsBeside = (left: string): boolean =>
    left.length + 1 + value.length <= columns;
  const beside = (left: string): string =>
    (left + value.padStart(columns - left.length)).trimEnd();

  if (note && fitsBeside(`${label} (${note})`)) {
    return [beside(`${label} (${note})`)];
  }
  const labelLines = wrap(label, columns);
  const last = labelLines.pop() ?? '';
  if (note && !fitsBeside(last) && fitsBeside(NOTE_INDENT + note)) {
    return [...labelLines, last, beside(NOTE_INDENT + note)];
  }
  const valueLines =
    fitsBeside(last) || value === ''
      ? [beside(last)]
      : [last, ...wrap(value, columns).map(line => line.padStart(columns))];
  const noteLines = note ? wrap(note, columns - NOTE_INDENT.length) : [];
  return [
    ...labelLines,
    ...valueLines,
    ...noteLines.map(line => NOTE_INDENT + line),
  ];
};

export const columnsOf = ({commandSet, widthMm}: PrinterKind): number =>
  COMMAND_SETS[commandSet].columns[widthMm];

export const layOut = (
  {blocks}: PrintDocument,
  printer: PrinterKind,
): PrintLine[] => {
  const columns = columnsOf(printer);
  const {codePage} = COMMAND_SETS[printer.commandSet];
  const clean = (text = ''): string => text && toPrintable(text, codePage);

  const textsOf = (block: Block, width: number): string[] => {
    switch (block.kind) {
      case 'rule':
        return ['-'.repeat(width)];
      case 'text':
        return wrap(clean(block.text), width);
      case 'row':
        return wrapRow(
          clean(block.label),
          clean(block.value),
          clean(block.note),
          width,
        );
    }
  };

  return blocks.flatMap(block => {
    const centered = block.kind === 'text' && block.centered === true;
    const linesIn = (style: TextStyle): PrintLine[] =>
      textsOf(block, style === 'large' ? Math.floor(columns / 2) : columns).map(
        text => ({text, style, centered}),
      );
    const style = (block.kind !== 'rule' && block.style) || 'plain';
    const lines = linesIn(style);
    // A total in millions reads better small than broken in two.
    return style === 'large' && lines.length > 1 ? linesIn('bold') : lines;
  });
};
