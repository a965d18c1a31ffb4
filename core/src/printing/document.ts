import type {PrintTemplate} from '../model';

/** `large` is bold, twice as wide and, where the printer can, twice as tall. */
export type TextStyle = 'plain' | 'bold' | 'large';

export interface TextBlock {
  kind: 'text';
  text: string;
  style?: TextStyle;
  centered?: boolean;
}

/** A label on the left and its value on the right. */
export interface RowBlock {
  kind: 'row';
  label: string;
  value: string;
  note?: string;
  style?: TextStyle;
}

export type Block = TextBlock | RowBlock | {kind: 'rule'};

/** What goes on paper, whatever its width or printer. */
export interface PrintDocument {
  blocks: Block[];
  cutterHex: string;
}

export const RULE: Block = {kind: 'rule'};

export const paragraph = (text: string, style?: TextStyle): TextBlock => ({
  kind: 'text',
  text,
  style,
});

export const centered = (text: string, style?: TextStyle): TextBlock => ({
  ...paragraph(text, style),
  centered: true,
});

export const row = (
  label: string,
  value: string,
  more: Pick<RowBlock, 'note' | 'style'> = {},
): RowBlock => ({kind: 'row', label, value, ...more});

/** A run of empty lines counts as one. */
const linesOf = (text: string): string[] =>
  text
    .trim()
    .split(/\r\n|[\r\n]/)
    .map(line => line.trim())
    .filter((line, index, lines) => line || lines[index - 1]);

/** Puts the header above a body, and the footer and cutter code below. */
export const withTemplate = (
  {header, footer, cutterHex}: PrintTemplate,
  body: Block[],
): PrintDocument => {
  const top = linesOf(header).map((line, index) =>
    centered(line, index === 0 ? 'bold' : 'plain'),
  );
  const bottom = linesOf(footer).map(line => centered(line));
  return {
    blocks: [top, body, bottom]
      .filter(part => part.length > 0)
      .flatMap((part, index) => (index === 0 ? part : [RULE, ...part])),
    cutterHex,
  };
};
