import {listCurrencies, numberMarksOf} from '@farestub/core/money';
import {version} from '../../package.json';
import type {Ports} from '../../src/service/ports';

/** A browser names no currency, but most codes begin with their country's. */
const currencyIn = (localeTag: string): string | null => {
  const {region} = new Intl.Locale(localeTag);
  return (
    listCurrencies().find(({code}) => code.slice(0, 2) === region)?.code ?? null
  );
};

/** What the app asked of the phone that a browser has no way to do. */
export interface Requests {
  haptics: string[];
  settingsOpened: number;
  isScreenKeptOn: boolean;
  /** The foreground service's notification, while it runs. */
  notice: {title: string; text: string} | null;
}

export interface BrowserStandIns {
  ports: Pick<
    Ports,
    'secrets' | 'device' | 'locale' | 'haptics' | 'background'
  >;
  requests: Requests;
}

const secretKey = (name: string): string => `secret:${name}`;

export const createBrowserStandIns = (): BrowserStandIns => {
  const requests: Requests = {
    haptics: [],
    settingsOpened: 0,
    isScreenKeptOn: false,
    notice: null,
  };
  // Under a POSIX locale Chromium reports `en-US@posix`, which Intl refuses.
  const localeTag = navigator.language.replace(/@.*/, '');
  return {
    requests,
    ports: {
      secrets: {
        get: async name => localStorage.getItem(secretKey(name)),
        set: async (name, value) =>
          localStorage.setItem(secretKey(name), value),
        remove: async name => localStorage.removeItem(secretKey(name)),
      },
      device: {
        hardwareId: async () => 'webdev',
        model: 'Browser preview',
        appVersion: version,
        openSettings: async () => void requests.settingsOpened++,
        keepScreenOn() {
          requests.isScreenKeptOn = true;
          return () => {
            requests.isScreenKeptOn = false;
          };
        },
      },
      locale: {
        tags: () => [localeTag],
        numberMarks: () => numberMarksOf(localeTag),
        currencyCode: () => currencyIn(localeTag),
      },
      haptics: {play: kind => requests.haptics.push(kind)},
      background: {
        start: async notice => void (requests.notice = notice),
        stop: async () => void (requests.notice = null),
      },
    },
  };
};
