import type {ResourceKey} from 'i18next';
import en from './en.json';
import es from './es.json';
import fil from './fil.json';

export interface Language {
  code: string;
  /** As its own speakers write it. */
  name: string;
  translation: ResourceKey;
}

export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES: Language[] = [
  {code: 'en', name: 'English', translation: en},
  {code: 'es', name: 'Español', translation: es},
  {code: 'fil', name: 'Filipino', translation: fil},
];

/** The first of these BCP 47 tags that the app speaks. */
export const bestLanguage = (tags: string[]): string =>
  tags
    // Some phones still call Filipino by Tagalog's code.
    .map(tag => tag.replace(/-.*/, '').replace(/^tl$/, 'fil'))
    .find(code => LANGUAGES.some(language => language.code === code)) ??
  DEFAULT_LANGUAGE;
