import fc from 'fast-check';
import {
  currencyOf,
  formatAmount,
  numberMarksOf,
  parseAmount,
  parseDecimal,
  plainAmount,
} from '.';

const read = (typed, code, locale) =>
  parseAmount(typed, currencyOf(code), numberMarksOf(locale));

test.each([
  ['13', 'PHP', 'en-PH', 1300],
  [' ₱17.50 ', 'PHP', 'en-PH', 1750],
  ['P17', 'PHP', 'en-PH', 1700],
  ['Rs. 1,23,456.70', 'INR', 'en-IN', 12345670],
  ['.5', 'USD', 'en-US', 50],
  ['5.', 'USD', 'en-US', 500],
  ['1,000', 'USD', 'en-US', 100000],
  ['12,50', 'EUR', 'de-DE', 1250],
  ['12.50', 'EUR', 'de-DE', 1250],
  ['1.234,5 €', 'EUR', 'de-DE', 123450],
  ['1\u202F234,50', 'EUR', 'fr-FR', 123450],
  ['1’234.50', 'CHF', 'de-CH', 123450],
  ['Rp 3.500', 'IDR', 'id-ID', 350000],
  ['２１０円', 'JPY', 'ja-JP', 210],
  ['210.00', 'JPY', 'ja-JP', 210],
  ['1.250', 'KWD', 'en-US', 1250],
  ['١٫٢٥٠', 'KWD', 'ar-KW', 1250],
  ['0', 'PHP', 'en-PH', 0],
])('reads %j in %s on a %s phone', (typed, code, locale, amount) => {
  expect(read(typed, code, locale)).toBe(amount);
});

test.each([
  ['', 'PHP', 'en-PH', 'required'],
  ['-5', 'PHP', 'en-PH', 'amountNegative'],
  ['₱−5', 'PHP', 'en-PH', 'amountNegative'],
  ['1.234', 'USD', 'en-US', 'amountAmbiguous'],
  ['1,234', 'EUR', 'de-DE', 'amountAmbiguous'],
  ['1,250', 'KWD', 'en-US', 'amountAmbiguous'],
  ['0.125', 'USD', 'en-US', 'amountDecimals'],
  ['2.5', 'JPY', 'ja-JP', 'amountDecimals'],
  ['1.2.3', 'USD', 'en-US', 'amountInvalid'],
  ['12 50', 'USD', 'en-US', 'amountInvalid'],
  ['1e3', 'USD', 'en-US', 'amountInvalid'],
  ['5k', 'USD', 'en-US', 'amountInvalid'],
  ['999999999999', 'USD', 'en-US', 'amountTooLarge'],
])('refuses %j in %s on a %s phone', (typed, code, locale, reason) => {
  expect(() => read(typed, code, locale)).toThrow(
    expect.objectContaining({code: reason}),
  );
});

test('reads back any amount that it put in a field', () => {
  fc.assert(
    fc.property(
      fc.nat(2 ** 31 - 1),
      fc.constantFrom('JPY', 'PHP', 'KWD'),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-MX'),
      (amount, code, locale) => {
        const shown = plainAmount(
          amount,
          currencyOf(code),
          numberMarksOf(locale).decimal,
        );
        expect(read(shown, code, locale)).toBe(amount);
      },
    ),
    {seed: 11},
  );
});

test('the currency fixes the decimals, and the locale only formats', () => {
  expect(formatAmount(1700, currencyOf('php'), 'en-PH')).toBe('₱17.00');
  expect(formatAmount(123450, currencyOf('EUR'), 'de-DE')).toBe(
    '1.234,50\u00A0€',
  );
  expect(formatAmount(210, currencyOf('JPY'), 'en-US')).toBe('¥210');
  expect(plainAmount(-5, currencyOf('KWD'))).toBe('-0.005');
  expect(() => currencyOf('XAU')).toThrow('not an ISO 4217 currency');
});

test('reads a coordinate with either decimal mark', () => {
  expect(['14,5995', ' −3.98° '].map(parseDecimal)).toEqual([14.5995, -3.98]);
  expect(() => parseDecimal('north')).toThrow('not a number');
});
