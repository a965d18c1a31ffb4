import type {TFunction} from 'i18next';
import {listCurrencies} from '@farestub/core/money';
import type {NamedCurrency} from '@farestub/core/money';

/** The names come from the language files because Hermes has no `Intl.DisplayNames`. */
export const listLocalizedCurrencies = (t: TFunction): NamedCurrency[] =>
  listCurrencies().map(currency => ({
    ...currency,
    name: t(`currencyNames.${currency.code}`, {defaultValue: currency.name}),
  }));
