import CodepageEncoder from '@point-of-sale/codepage-encoder';
import fc from 'fast-check';
import {decodePaper} from '../../../dev/standins/printerPaper';
import {CP437, CP858} from './codePages';
import {COMMAND_SETS} from './commandSets';
import {centered, paragraph, row, withTemplate} from './document';
import {encodeDocument} from './encode';
import {columnsOf, layOut} from './layout';

const latin1 = bytes => Buffer.from(bytes).toString('latin1');

describe('exact bytes', () => {
  const document = {
    blocks: [
      centered('HI', 'large'),
      paragraph('ñ₱', 'bold'),
      paragraph('5 €'),
    ],
    cutterHex: '1D5600',
  };
  const CUT = '\x1dV\x00';

  test.each([
    [
      'escpos',
      [
        '\x1b@\x1c.\x1bt\x13',
        '\x1ba\x01\x1bE\x01\x1d!\x11HI\n',
        '\x1ba\x00\x1bE\x01\x1d!\x00\xa4P\n',
        '\x1bE\x00\x1d!\x005 \xd5\n',
        '\n'.repeat(4),
      ],
    ],
    [
      'epsonImpact',
      [
        '\x1b@\x1c.\x1bt\x13\x1b!\x01',
        '\x1ba\x01\x1b!\x39HI\n',
        '\x1ba\x00\x1b!\x09\xa4P\n',
        '\x1b!\x015 \xd5\n',
        '\n'.repeat(8),
      ],
    ],
    [
      'escp',
      [
        '\x1b@\x1bt\x01\x1b6\x0f',
        '\x1bE\x1bW\x01       HI\r\n',
        '\x1bE\x1bW\x00\xa4P\r\n',
        '\x1bF\x1bW\x005 EUR\r\n',
        '\r\n'.repeat(6),
      ],
    ],
    [
      'starImpact',
      [
        '\x1b@\x1b\x1dt\x04',
        '\x1b\x1da\x01\x1bE\x1bW\x01\x1bh\x01HI\n',
        '\x1b\x1da\x00\x1bE\x1bW\x00\x1bh\x00\xa4P\n',
        '\x1bF\x1bW\x00\x1bh\x005 \xd5\n',
        '\n'.repeat(7),
      ],
    ],
  ])('%s', (commandSet, parts) => {
    const bytes = encodeDocument(document, {commandSet, widthMm: 58});
    expect(latin1(bytes)).toBe(parts.join('') + CUT);
  });

  test('a document ends with the footer, the feed and the cutter bytes', () => {
    const ending = cutterHex =>
      latin1(
        encodeDocument(
          withTemplate({header: '', footer: 'Thank you', cutterHex}, [
            paragraph('Body'),
          ]),
          {commandSet: 'escpos', widthMm: 58},
        ),
      ).split('Thank you')[1];
    expect(ending('1D5600')).toBe(`\n\n\n\n\n${CUT}`);
    expect(ending('')).toBe('\n\n\n\n\n');
  });

  test.each([
    ['cp437', CP437],
    ['cp858', CP858],
  ])('%s agrees with a published table', (name, page) => {
    const {codepoints} = CodepageEncoder.getEncoding(name);
    expect(
      [...page].map(([letter, byte]) => [letter.codePointAt(0), byte]),
    ).toEqual(codepoints.map((point, byte) => [point, byte]).slice(0x80));
  });
});

describe('whatever the text and the printer', () => {
  const text = fc
    .array(
      fc.oneof(
        fc.string({unit: 'binary', maxLength: 6}),
        fc.string({unit: 'binary-ascii', maxLength: 60}),
        fc.string({unit: 'grapheme', maxLength: 20}),
        fc.constantFrom(
          ' ',
          '\x1b@',
          '\x1dV\x00',
          '\x1bp\x00\x19\xfa',
          '\x9b',
          '\r\n',
          '₱',
          '\ud83d',
        ),
      ),
      {maxLength: 8},
    )
    .map(parts => parts.join(''));
  const style = fc.constantFrom('plain', 'bold', 'large');
  const block = fc.oneof(
    fc.tuple(text, style).map(args => paragraph(...args)),
    fc.tuple(text, style).map(args => centered(...args)),
    fc
      .tuple(text, text, fc.record({note: text, style}))
      .map(args => row(...args)),
  );
  const documents = fc
    .tuple(text, text, fc.array(block, {minLength: 1, maxLength: 5}))
    .map(([header, footer, body]) =>
      withTemplate({header, footer, cutterHex: ''}, body),
    );
  const printers = fc.record({
    commandSet: fc.constantFrom(...Object.keys(COMMAND_SETS)),
    widthMm: fc.constantFrom(58, 80),
  });
  const holds = check =>
    fc.assert(
      fc.property(documents, printers, (document, printer) => {
        check(
          decodePaper(encodeDocument(document, printer), printer.commandSet),
          document,
          printer,
        );
      }),
      {seed: 58, numRuns: 400},
    );

  test('no line is wider than the paper', () => {
    holds(([{lines}], _, printer) => {
      const widths = lines.map(line => line.text.length * (line.wide ? 2 : 1));
      expect(Math.max(...widths)).toBeLessThanOrEqual(columnsOf(printer));
    });
  });

  test('no text becomes a command, and the paper reads as it was laid out', () => {
    holds((printouts, document, printer) => {
      expect(printouts).toMatchObject([{cut: false, unknownBytes: []}]);
      const {feedLines} = COMMAND_SETS[printer.commandSet];
      expect(
        printouts[0].lines
          .slice(0, -feedLines)
          .map(line => [line.text.trim(), line.bold, line.wide]),
      ).toEqual(
        layOut(document, printer).map(line => [
          line.text.trim(),
          line.style !== 'plain',
          line.style === 'large',
        ]),
      );
    });
  });
});
