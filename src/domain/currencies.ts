import { data as isoCurrencies } from 'currency-codes';

interface Currency {
  readonly code: string;
  readonly name: string;
  readonly countries: readonly string[];
}

/** ISO 4217 also lists metals, fund units and test codes. */
const NON_CURRENCY_CODES =
  /^(XA[GU]|XB[A-D]|XDR|XP[DT]|XSU|XTS|XUA|XXX|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !NON_CURRENCY_CODES.test(code))
  .map(({ code, currency, countries }) => ({
    code,
    name: currency.trim(),
    countries,
  }));

/** A code that is newer than the ISO list is its own name. */
export function getCurrency(code: string): Currency {
  return (
    CURRENCIES.find(currency => currency.code === code) ?? {
      code,
      name: code,
      countries: [],
    }
  );
}

/** Matches code, name and country. Code matches and `currentCode` come first. */
export function searchCurrencies(
  query: string,
  currentCode: string,
): Currency[] {
  const needle = query.trim().toUpperCase();
  const candidates = [
    getCurrency(currentCode),
    ...CURRENCIES.filter(({ code }) => code !== currentCode),
  ];
  const codeMatches = candidates.filter(({ code }) => code.startsWith(needle));
  const nameMatches = candidates.filter(({ name, countries }) =>
    [name, ...countries].some(text => text.toUpperCase().includes(needle)),
  );
  return [...new Set([...codeMatches, ...nameMatches])];
}
