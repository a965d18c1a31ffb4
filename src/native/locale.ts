import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type {LocalePort} from '../service/ports';

export const createLocale = (): LocalePort => ({
  // The library renames Latin America (419) to UN, which Intl formats as Spain.
  tags: () =>
    getLocales().map(({languageTag}) => languageTag.replace(/-UN$/, '-419')),
  numberMarks() {
    const {decimalSeparator, groupingSeparator} = getNumberFormatSettings();
    return {decimal: decimalSeparator, grouping: groupingSeparator};
  },
  currencyCode: () => getCurrencies()[0] ?? null,
});
