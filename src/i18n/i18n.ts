// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import type {i18n as I18n} from 'i18next';
import type {Strings} from './en';
import {DEFAULT_LANGUAGE, LANGUAGES} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Strings};
  }
}

export const createI18n = (language: string): I18n => {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: {},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  for (const {code, strings} of LANGUAGES) {
    strings.forEach(part =>
      i18n.addResourceBundle(code, 'translation', part, true),
    );
  }
  return i18n;
};
