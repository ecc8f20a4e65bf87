import { codes as getCurrencyCodes } from 'currency-codes';
import type { DecimalString } from './money';

export interface NumberSeparators {
  readonly decimalSeparator: string;
  readonly groupingSeparator: string;
}

const CURRENCY_SIGNS = '$¢£¤¥֏؋৳฿៛\u20A0-\u20C0円元원';
const CURRENCY_ABBREVIATIONS = ['kr', 'zł', 'Kč', 'Ft', 'Fr', 'Rs', 'lei'];
const CURRENCY_WORDS = [...getCurrencyCodes(), ...CURRENCY_ABBREVIATIONS];
const CURRENCY = `[A-Z]{0,2}[${CURRENCY_SIGNS}]|(?:${CURRENCY_WORDS.join('|')})\\.?`;

const PLAIN_NUMBER = /^-?[\d.,']+$/;
const CURRENCY_PREFIX = new RegExp(`^([+-]?)(?:${CURRENCY})`, 'i');
const WHOLE_CURRENCY = new RegExp(`^(?:${CURRENCY})$`, 'i');
const TEXT_SUFFIX = /[^\d.,'()-]{1,4}\.?$/;

/** Is true for a currency sign, code or abbreviation alone. */
export function isCurrency(text: string): boolean {
  return WHOLE_CURRENCY.test(text);
}

/** Leaves an optional minus, ASCII digits and the marks `.`, `,` and `'`. */
export function stripNumberDecoration(text: string): string {
  if (PLAIN_NUMBER.test(text)) {
    return text;
  }
  return text
    .normalize('NFKC')
    .replace(/[\s\u200E\u200F]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(CURRENCY_PREFIX, '$1')
    .replace(TEXT_SUFFIX, suffix => (isCurrency(suffix) ? '' : suffix))
    .replace(/^\+/, '');
}

/** Accepts groups of three, and the Indian twos before a final three. */
function isWellGrouped(integerPart: string, groupingMark: string): boolean {
  return /^[1-9](\d{0,2}(_\d{3})+|\d?(_\d{2})+_\d{3})$/.test(
    integerPart.split(groupingMark).join('_'),
  );
}

function removeGrouping(number: string, separators: NumberSeparators): string {
  const groupingMark = separators.groupingSeparator.replace('’', "'");
  if (!number.includes(groupingMark)) {
    return number;
  }
  const [integerPart = ''] = number.split(separators.decimalSeparator);
  return isWellGrouped(integerPart, groupingMark)
    ? integerPart.split(groupingMark).join('') +
        number.slice(integerPart.length)
    : number;
}

/**
 * Reads a typed or pasted number, or returns null when `text` is not one. The
 * result has no leading or trailing zeros.
 *
 * A lone `.` or `,` that does not form valid groups is the decimal mark in
 * every region, because some keypads offer only one of the two.
 */
export function parseNumber(
  text: string,
  separators: NumberSeparators,
): DecimalString | null {
  const number = stripNumberDecoration(text);
  if (!PLAIN_NUMBER.test(number) || !/\d/.test(number)) {
    return null;
  }
  const isNegative = number.startsWith('-');
  const ungrouped = removeGrouping(
    number.slice(isNegative ? 1 : 0),
    separators,
  );
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(ungrouped);
  if (!match) {
    return null;
  }
  const integer = match[1]?.replace(/^0+/, '') || '0';
  const fraction = match[2]?.replace(/0+$/, '');
  const magnitude = fraction ? `${integer}.${fraction}` : integer;
  return isNegative && magnitude !== '0' ? `-${magnitude}` : magnitude;
}
