import fc from 'fast-check';
import {formatAmount} from '../money';
import {CP437, CP858, toPrintable} from './codePages';
import {paragraph, row, withTemplate} from './document';
import {layOut} from './layout';

const NARROW = {commandSet: 'escpos', widthMm: 58} as const;
const linesOf = (...blocks) => layOut({blocks, cutterHex: ''}, NARROW);
const textsOf = (...blocks) => linesOf(...blocks).map(line => line.text);

describe('printable text', () => {
  test.each([
    ['a peso sign', 'Parañaque ₱17', 'Parañaque P17'],
    ['a rupee sign', '₹1,250', 'Rs1,250'],
    ['decomposed accents', 'Paran\u0303aque Jose\u0301', 'Parañaque José'],
    ['no-break spaces', '1\u202F234,50\u00A0€', '1 234,50 €'],
    ['a soft hyphen', 'Haupt\u00ADbahnhof', 'Hauptbahnhof'],
    ['Vietnamese', 'Bến Thành', 'Ben Thành'],
    ['Japanese', 'さくら ホテル', 'sakura hoteru'],
    ['Arabic', 'محطة رمسيس', 'mhth rmsys'],
    ['Cyrillic', 'Вокзал', 'Vokzal'],
    ['typographic marks', '“A” – B’s', '"A" - B\'s'],
    ['emoji', 'Thank you 🙏🏽 👨‍👩‍👧 ❤️', 'Thank you'],
    ['nothing but an emoji', '🚌', ':bus:'],
    ['a broken character', 'Para\uFFFDaque', 'Paraaque'],
    ['a real question', '¿Qué? لماذا؟', '¿Qué? lmdh?'],
    ['control bytes', 'A\x1b@\x1dV\x00\x7f\x9bB\tC\r\nD', 'A@VB C D'],
  ])('%s', (_, text, printed) => {
    expect(toPrintable(text, CP858)).toBe(printed);
  });

  test('a letter is kept only by a code page that has it', () => {
    expect(toPrintable('São João 5 €', CP858)).toBe('São João 5 €');
    expect(toPrintable('São João 5 €', CP437)).toBe('Sao Joao 5 EUR');
  });

  test.each([
    ['ar-EG', 'EGP', /^1,234\.50 /],
    ['bn-BD', 'BDT', /^1,234\.50/],
    ['fa-IR', 'USD', /1,234\.50/],
    ['fr-FR', 'EUR', /^1 234,50 €$/],
  ])('an amount in %s keeps its digits', (tag, code, printed) => {
    const shown = formatAmount(123450, {code, decimals: 2}, tag);
    expect(toPrintable(shown, CP858)).toMatch(printed);
  });

  test('only a question mark prints as one', () => {
    const questions = Array.from({length: 0x20000}, (_, point) =>
      String.fromCodePoint(point),
    ).filter(letter => toPrintable(letter, CP858).includes('?'));
    expect(questions.join('')).toBe('?՞؟፧﹖？');
  });
});

describe('layout', () => {
  test('a long name wraps at spaces, and a long word where it must', () => {
    expect(
      textsOf(
        paragraph('Alabang-Zapote Road / Marcos Alvarez Avenue, Las Piñas'),
      ),
    ).toEqual(['Alabang-Zapote Road / Marcos', 'Alvarez Avenue, Las Piñas']);
    expect(textsOf(paragraph('x'.repeat(35)))).toEqual(['x'.repeat(32), 'xxx']);
  });

  test('widths are measured after transliteration', () => {
    expect(textsOf(row('Fare', '₹17'))).toEqual([`Fare${' '.repeat(24)}Rs17`]);
  });

  test('a note stays on its line when it fits, and goes below when not', () => {
    expect(
      textsOf(
        row('Cash', 'P34.00', {note: '2 tickets'}),
        row('Baclaran Terminal', 'P34.00', {note: '12 on, 10 off'}),
        row('6:00 AM R1 Terminal - Harbor', 'P48.00', {note: '#1-2'}),
      ),
    ).toEqual([
      'Cash (2 tickets)          P34.00',
      'Baclaran Terminal         P34.00',
      '  12 on, 10 off',
      '6:00 AM R1 Terminal - Harbor',
      '  #1-2                    P48.00',
    ]);
  });

  test('a total too wide for large letters stays on one line', () => {
    expect(
      linesOf(
        row('TOTAL', 'P17.00', {style: 'large'}),
        row('TOTAL', 'Rp 12.500.000', {style: 'large'}),
      ),
    ).toMatchObject([{style: 'large'}, {style: 'bold'}]);
  });

  test('a header keeps its lines, however they were ended', () => {
    const header = 'ACME\r\nTIN 123\n\n\n\nOpen daily\n';
    const {blocks} = withTemplate({header, footer: ' ', cutterHex: ''}, [
      paragraph('Body'),
    ]);
    expect(textsOf(...blocks)).toEqual([
      'ACME',
      'TIN 123',
      '',
      'Open daily',
      '-'.repeat(32),
      'Body',
    ]);
  });

  test('wrapping loses no letter', () => {
    const words = fc.stringMatching(/^[a-zñ ]{0,120}$/, {size: 'max'});
    fc.assert(
      fc.property(words, words, (label, value) => {
        expect(textsOf(row(label, value)).join('').replaceAll(' ', '')).toBe(
          (label + value).replaceAll(' ', ''),
        );
      }),
      {seed: 32},
    );
  });
});
