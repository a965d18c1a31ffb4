import type {TFunction, i18n as I18n} from 'i18next';
import {createI18n} from '../i18n/i18n';
import {DEFAULT_LANGUAGE, bestLanguage} from '../i18n/languages';
import {createFormat} from '../lib/format';
import type {Format} from '../lib/format';
import type {AppStore} from '../redux/store';
import type {Ports} from './ports';

/** Words follow the chosen language; numbers and dates follow the phone's locale. */
export interface Localization {
  i18n: I18n;
  /** Always in the present language. */
  t: TFunction;
  localeTag: string;
  format: Format;
}

export const createLocalization = (
  {locale, clock}: Pick<Ports, 'locale' | 'clock'>,
  store: AppStore,
): Localization => {
  const tags = locale.tags();
  const [localeTag = DEFAULT_LANGUAGE] = tags;
  let chosen = store.getState().preferences.language;
  const language = (): string =>
    bestLanguage(chosen ? [chosen, ...tags] : tags);

  const i18n = createI18n(language());
  store.subscribe(() => {
    if (store.getState().preferences.language !== chosen) {
      chosen = store.getState().preferences.language;
      void i18n.changeLanguage(language());
    }
  });

  return {
    i18n,
    t: i18n.t,
    localeTag,
    format: createFormat(localeTag, locale.numberMarks(), atMs =>
      clock.utcOffsetMinutes(atMs),
    ),
  };
};
