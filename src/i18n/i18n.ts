// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import type {i18n as I18n} from 'i18next';
import type en from './en.json';
import {DEFAULT_LANGUAGE, LANGUAGES} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const createI18n = (language: string): I18n => {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    // `resources` is held by reference, whereas `addResourceBundle` deep-copies.
    resources: Object.fromEntries(
      LANGUAGES.map(({code, translation}) => [code, {translation}]),
    ),
    // Unless this is explicit, `t` tests each key for being natural language.
    keySeparator: '.',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return i18n;
};
