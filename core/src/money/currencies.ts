import {data} from 'currency-codes';
import {currencySchema} from '../model';
import type {Currency} from '../model';
import {Refusal} from '../refusal';

export interface NamedCurrency extends Currency {
  name: string;
}

// ISO 4217 also lists funds, and under X metals and test codes.
const FUNDS = ['BOV', 'CHE', 'CHW', 'COU', 'MXV', 'USN', 'UYI'];
const SHARED_CURRENCIES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

/** The ISO 4217 currencies that a fare can be paid in. */
export const listCurrencies = (): NamedCurrency[] =>
  data.flatMap(({code, digits, currency: name}) => {
    const parsed = currencySchema.safeParse({code, decimals: digits});
    const isMoney = code.startsWith('X')
      ? SHARED_CURRENCIES.includes(code)
      : !FUNDS.includes(code);
    return parsed.success && isMoney ? [{...parsed.data, name}] : [];
  });

export const currencyOf = (typedCode: string): Currency => {
  const code = typedCode.trim().toUpperCase();
  const found = listCurrencies().find(currency => currency.code === code);
  if (!found) {
    throw new Refusal(
      'currencyUnknown',
      `${code} is not an ISO 4217 currency`,
      {code},
    );
  }
  return {code, decimals: found.decimals};
};

/** Minor units in one whole unit. */
export const wholeUnit = (currency: Currency): number =>
  10 ** currency.decimals;
