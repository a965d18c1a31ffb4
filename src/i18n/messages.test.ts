import {
  cutterHexField,
  fareField,
  latField,
  nameField,
  quantityField,
  stopsField,
} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {createI18n} from './i18n';
import {bestLanguage} from './languages';
import {describeError} from './messages';

const {t} = createI18n('en');

test.each([
  [nameField, ' ', 'Required'],
  [nameField, 'x'.repeat(201), 'Use at most 200 characters'],
  [fareField, null, 'Required'],
  [fareField, undefined, 'Required'],
  [fareField, 1.5, 'Use a whole number'],
  [quantityField, 0, 'Must be at least 1'],
  [quantityField, 51, 'Must be at most 50'],
  [latField, 95, 'Must be at most 90'],
  [stopsField, [], 'Add at least 2'],
  [cutterHexField, '1D5', 'Each byte takes two hex digits'],
])('a broken rule says what to change (%#)', (schema, value, message) => {
  expect(
    describeError(t, schema.safeParse(value, {reportInput: true}).error),
  ).toBe(message);
});

test('a refusal is told by its code, in the right number', () => {
  expect(describeError(t, new Refusal('pinWrong', '', {count: 1}))).toMatch(
    /1 try /,
  );
  expect(describeError(t, new Refusal('pinWrong', '', {count: 2}))).toMatch(
    /2 tries /,
  );
});

test('typed text stays text', () => {
  const typed = '<b>$t(common.save) {{typed}}';
  expect(describeError(t, new Refusal('amountInvalid', '', {typed}))).toContain(
    typed,
  );
});

test("an unknown code keeps the server's reason", () => {
  expect(
    describeError(t, new Refusal('depotClosed', 'The depot is closed')),
  ).toBe('The depot is closed');
});

test('a fault in the app shows none of its insides', () => {
  expect(describeError(t, new TypeError('x is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});

test('a language that the app lacks falls back to English', () => {
  expect(bestLanguage(['is-IS'])).toBe('en');
});
