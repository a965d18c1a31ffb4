import {english} from './en';

export interface Language {
  code: string;
  /** As its own speakers write it. */
  name: string;
  strings: object[];
}

export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES: Language[] = [
  {code: 'en', name: 'English', strings: english},
];

/** The first of these BCP 47 tags that the app speaks. */
export const bestLanguage = (tags: string[]): string =>
  tags
    // Some phones still call Filipino by Tagalog's code.
    .map(tag => tag.replace(/-.*/, '').replace(/^tl$/, 'fil'))
    .find(code => LANGUAGES.some(language => language.code === code)) ??
  DEFAULT_LANGUAGE;
