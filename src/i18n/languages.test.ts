import {readdirSync} from 'node:fs';
import en from './en.json';
import {createI18n} from './i18n';
import {LANGUAGES, bestLanguage} from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );

const getPlaceholders = message => new Set(message.match(/\{\{.*?\}\}/g));

/** Returns the English keys, with each plural key expanded to the CLDR categories of `languageCode`. */
const getExpectedKeys = languageCode => {
  const {pluralCategories} = new Intl.PluralRules(
    languageCode,
  ).resolvedOptions();
  return flattenEntries(en).flatMap(([key]) =>
    pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX, `_${category}`),
    ),
  );
};

test('every language file is registered', () => {
  const fileNames = readdirSync(__dirname).filter(name =>
    name.endsWith('.json'),
  );
  expect(LANGUAGES.map(({code}) => `${code}.json`).sort()).toEqual(
    fileNames.sort(),
  );
});

describe.each(LANGUAGES)('$name', ({code, translation}) => {
  const entries = flattenEntries(translation);

  test('has the English keys, with its own plural categories', () => {
    expect(entries.map(([key]) => key).sort()).toEqual(
      [...new Set(getExpectedKeys(code))].sort(),
    );
  });

  test('uses the placeholders of the English messages', () => {
    const englishMessages = new Map(flattenEntries(en));
    for (const [key, message] of entries) {
      const englishKey = key.replace(PLURAL_SUFFIX, '_other');
      expect({[key]: getPlaceholders(message)}).toEqual({
        [key]: getPlaceholders(englishMessages.get(englishKey)),
      });
    }
  });

  test('has no blank message', () => {
    expect(entries.filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});

test.each([
  ['es', 0, '0 rutas'],
  ['es', 1, '1 ruta'],
  ['es', 1_000_000, '1000000 rutas'],
  ['fil', 3, '3 ruta'],
  ['fil', 4, '4 ruta'],
])('%s pluralizes a count of %d as "%s"', (code, count, expected) => {
  expect(createI18n(code).t('routePicker.routeCount', {count})).toBe(expected);
});

test.each([
  [['es-419'], 'es'],
  [['fil-PH'], 'fil'],
  [['tl-PH'], 'fil'],
  [['de-DE', 'es-MX', 'en-US'], 'es'],
])('the locale tags %j select %s', (tags, expectedCode) => {
  expect(bestLanguage(tags)).toBe(expectedCode);
});
