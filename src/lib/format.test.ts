import fc from 'fast-check';
import {numberMarksOf} from '@farestub/core/money';
import {shiftDay} from '@farestub/core/time';
import {PESO} from '../../test/support/routes';
import {createFormat} from './format';

const formatIn = (tag: string) =>
  createFormat(tag, numberMarksOf(tag), () => 480);

test('an instant shows on its local day, and a day as it is', () => {
  const format = formatIn('en-PH');
  expect(format.dateTime('2027-01-07T22:00:00.000Z')).toMatch(
    /^Jan 8, 2027, 6:00\sAM$/,
  );
  expect(format.day('2027-01-07', 'long')).toBe('Thursday, January 7');
});

test('a German phone reads and writes decimal commas', () => {
  const format = formatIn('de-DE');
  expect(format.parseMoney('12,50', PESO)).toBe(1250);
  expect(format.money(123450, PESO)).toMatch(/^1\.234,50/);
  expect(format.plainNumber(-14.5)).toBe('-14,5');
  expect(format.parseWhole('1.000')).toBe(1000);
});

test.each(['2.5', '-1', 'ten'])('%s is not a whole number', typed => {
  expect(() => formatIn('en-PH').parseWhole(typed)).toThrow('whole number');
});

test.each([
  ['en-US', '2/3/2027', '2027-02-03'],
  ['en-GB', '2/3/27', '2027-03-02'],
  ['de-DE', ' 02. 03. 2027 ', '2027-03-02'],
  ['es-MX', '02032027', '2027-03-02'],
  ['en-US', '2027-03-02', '2027-03-02'],
  ['ja-JP', '270302', '2027-03-02'],
  ['ar-EG', '٢/٣/٢٠٢٧', '2027-03-02'],
])('in %s, "%s" is %s', (tag, typed, day) => {
  expect(formatIn(tag).parseDay(typed)).toBe(day);
});

test.each(['2/30/2027', '13/1/2027', '1/1/202', '1/1', '1/1/27/4', 'soon'])(
  '"%s" is refused with an example',
  typed => {
    expect(() => formatIn('en-US').parseDay(typed)).toThrow('12/25/2030');
  },
);

test.each([
  'en-PH',
  'fil-PH',
  'es-ES',
  'fr-FR',
  'hi-IN',
  'th-TH',
  'ar-EG',
  'ko-KR',
])('in %s, a field reads back what it wrote', tag => {
  const format = formatIn(tag);
  fc.assert(
    fc.property(fc.nat(20_000), fc.nat(1e9), (days, amount) => {
      const day = shiftDay('2000-01-01', days);
      expect(format.parseDay(format.plainDay(day))).toBe(day);
      expect(format.parseMoney(format.plainMoney(amount, PESO), PESO)).toBe(
        amount,
      );
    }),
    {seed: 1},
  );
});

test('a Spanish day period contains no breaking space', () => {
  const format = createFormat('es-CO', numberMarksOf('es-CO'), () => 0);
  expect(format.time('2027-01-07T06:14:00Z')).toMatch(/a\.[\u00A0\u202F]m\.$/);
});
