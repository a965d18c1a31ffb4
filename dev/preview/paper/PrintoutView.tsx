import {memo, useState} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import type {PrinterSettings} from '@farestub/core/model';
import {decodePrintout} from '../../standins/printerPaper';
import type {PaperLine} from '../../standins/printerPaper';

interface Props {
  bytes: Uint8Array;
  settings: PrinterSettings | null;
  hex: boolean;
}

const STYLES = ['bold', 'wide', 'tall', 'centered'] as const;
const FEWEST_COLUMNS = 30;

const classesOf = (line: PaperLine): string =>
  ['line', ...STYLES.filter(style => line[style])]
    .map(name => `roll-${name}`)
    .join(' ');

const toHex = (bytes: Uint8Array): string =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join(' ')
    .toUpperCase();

const Printout = ({bytes, settings, hex}: Props): ReactElement => {
  // Pairing another printer doesn't change paper that is already out.
  const [printedWith] = useState(settings);
  if (hex) {
    return (
      <figure className="roll-hex">
        <figcaption>{bytes.length} bytes</figcaption>
        <code data-testid="printout-hex">{toHex(bytes)}</code>
      </figure>
    );
  }
  const {commandSet = 'escpos', widthMm = 58} = printedWith ?? settings ?? {};
  const {lines, cut} = decodePrintout(bytes, commandSet);
  const columns = Math.max(
    FEWEST_COLUMNS,
    ...lines.map(line => line.text.length * (line.wide ? 2 : 1)),
  );
  return (
    <article
      data-testid="printout"
      className={cut ? 'roll-sheet roll-cut' : 'roll-sheet'}
      style={{'--columns': columns, '--width-mm': widthMm} as CSSProperties}>
      {lines.map((line, index) => (
        <div key={index} className={classesOf(line)}>
          <span>{line.text}</span>
          {'\n'}
        </div>
      ))}
    </article>
  );
};

// A printout only ever grows, so its length tells whether it changed.
export const PrintoutView = memo(
  Printout,
  (before, after) =>
    before.bytes.length === after.bytes.length &&
    before.bytes.buffer === after.bytes.buffer &&
    before.hex === after.hex,
);
