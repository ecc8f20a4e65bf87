import { codes as getCurrencyCodes } from 'currency-codes';

const CURRENCY_CODES = new Set(getCurrencyCodes());

/** Signs that many currencies share, such as `kr`, say nothing. */
const CODES_BY_SIGN = new Map([
  ['€', /^EUR$/],
  ['£', /^(GBP|EGP|GIP|FKP|SHP)$/],
  ['$', /^(..D|MXN|ARS|CLP|COP|CUP|DOP|UYU|BRL)$/],
  ['¥', /^(JPY|CNY)$/],
  ['₹', /^INR$/],
  ['₩', /^KRW$/],
]);

/** Returns the signs and codes that cannot stand for `baseCurrency`. */
export function listOtherCurrencies(
  marks: ReadonlySet<string>,
  baseCurrency: string,
): string[] {
  return [...marks].filter(mark => {
    const code = mark.toUpperCase();
    return CURRENCY_CODES.has(code)
      ? code !== baseCurrency
      : CODES_BY_SIGN.get(mark)?.test(baseCurrency) === false;
  });
}
