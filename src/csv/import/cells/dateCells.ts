import { isValid } from 'date-fns/isValid';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { parse } from 'date-fns/parse';
import {
  addDays,
  addMonths,
  toCalendarDate,
  type CalendarDate,
} from '../../../domain/dates/calendarDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const LOCALES = [enUS, de, fr, es, it, nl, pt];

/** Makes date-fns read a two-digit year as 1950 to 2049. */
const REFERENCE_DATE = new Date(2000, 0, 1);
const SPREADSHEET_EPOCH = '1899-12-30';

/**
 * The date-fns pattern for each sequence of tokens: N is one or two digits, Y
 * four digits, C eight digits, W a month name and Q a quarter.
 */
const PATTERNS: Record<string, string | Partial<Record<DateOrder, string>>> = {
  NNY: { dayFirst: 'd M yyyy', monthFirst: 'M d yyyy' },
  NNN: { dayFirst: 'd M yy', monthFirst: 'M d yy', yearFirst: 'yy M d' },
  YNN: 'yyyy M d',
  C: 'yyyyMMdd',
  NWY: 'd M yyyy',
  NWN: 'd M yy',
  WNY: 'M d yyyy',
  WNN: 'M d yy',
  YWN: 'yyyy M d',
  WY: 'M yyyy',
  WN: 'M yy',
  YW: 'yyyy M',
  NY: 'M yyyy',
  YN: 'yyyy M',
  QY: 'Q yyyy',
  YQ: 'yyyy Q',
};

const TIME_SUFFIX = /[t\s,]+\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th|er)\b/;
const PREPOSITION = /\b(of|de)\b/g;
const TOKEN = /q[1-4]\b|\d+|[a-zà-ÿ]+/g;
const DATE_CHARACTERS = /^[\da-zà-ÿ][\da-zà-ÿ\s.,/'’–年月日년월일-]{3,40}$/;
/** An amount such as `2026.10` has the tokens of a month; `10.2026` is one. */
const AMOUNT = /^(?!\d\d\.\d{4}$)\d+([.,\s]\d+)?$|^[\d.\s]+,[\d,]+$/;
const YEAR = /^(19[5-9]\d|20\d\d)$/;
const SERIAL_NUMBER = /^[1-6]\d{4}([.,]\d+)?$/;

interface Token {
  readonly symbol: string;
  readonly digits: string;
}

/** The abbreviations of spreadsheets that date-fns does not accept. */
const MONTH_ALIASES = new Map([
  ['mrz', 'mar'],
  ['mrt', 'mar'],
  ['juil', 'jul'],
]);

function parseMonthName(word: string): number | undefined {
  const name = MONTH_ALIASES.get(word) ?? word;
  for (const locale of name.length >= 3 ? LOCALES : []) {
    const date = parse(name, 'MMMM', REFERENCE_DATE, { locale });
    if (isValid(date)) {
      return date.getMonth() + 1;
    }
  }
  return undefined;
}

/** Returns the month, from 1, of a cell that holds a month's name alone. */
export function parseMonthCell(cell: string): number | undefined {
  const word = /^([a-zà-ÿ]{3,10})\.?$/.exec(cell.toLowerCase())?.[1];
  return word === undefined ? undefined : parseMonthName(word);
}

function classifyToken(text: string): Token {
  if (/^\d/.test(text)) {
    const symbols: Record<number, string> = { 1: 'N', 2: 'N', 4: 'Y', 8: 'C' };
    return { symbol: symbols[text.length] ?? '?', digits: text };
  }
  if (/^q\d/.test(text)) {
    return { symbol: 'Q', digits: text.slice(1) };
  }
  const month = parseMonthName(text);
  return { symbol: month ? 'W' : '?', digits: String(month) };
}

function tokenizeDate(cell: string): Token[] {
  const text = cell.normalize('NFKC').toLowerCase().replace(TIME_SUFFIX, '');
  const isCompactDate = /^(19|20)\d\d[01]\d[0-3]\d$/.test(text);
  if (
    !/\d/.test(text) ||
    !DATE_CHARACTERS.test(text) ||
    (AMOUNT.test(text) && !isCompactDate)
  ) {
    return [];
  }
  const tokens = text
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(PREPOSITION, '')
    .match(TOKEN);
  return tokens && tokens.length <= 3 ? tokens.map(classifyToken) : [];
}

function findPatterns(tokens: readonly Token[]) {
  const symbols = tokens.map(token => token.symbol).join('');
  // "Jan 1" lacks a year; it is not January 2001.
  const lacksYear = symbols === 'WN' && tokens[1]?.digits.length === 1;
  return lacksYear ? undefined : PATTERNS[symbols];
}

/** Is true for an impossible date such as `2026-02-30` too. */
export function isDateLike(cell: string): boolean {
  return findPatterns(tokenizeDate(cell)) !== undefined;
}

export function isYear(cell: string): boolean {
  return YEAR.test(cell);
}

/** Spreadsheets store a date as its number of days since the end of 1899. */
export function isSerialNumber(cell: string): boolean {
  return SERIAL_NUMBER.test(cell);
}

/** Returns the last day of a period, or `today` while the period lasts. */
function getPeriodEnd(
  start: CalendarDate,
  monthCount: number,
  today: CalendarDate,
): CalendarDate {
  const end = addDays(addMonths(start, monthCount), -1);
  return start <= today && today < end ? today : end;
}

/**
 * Reads a cell of a date column, or returns null. `order` matters only for
 * all-numeric dates that do not start with a four-digit year.
 */
export function parseDateCell(
  cell: string,
  order: DateOrder,
  today: CalendarDate,
): CalendarDate | null {
  if (isYear(cell)) {
    return getPeriodEnd(`${cell}-01-01`, 12, today);
  }
  if (isSerialNumber(cell) && !isDateLike(cell)) {
    return addDays(SPREADSHEET_EPOCH, parseInt(cell, 10));
  }
  const tokens = tokenizeDate(cell);
  const patterns = findPatterns(tokens);
  const pattern = typeof patterns === 'string' ? patterns : patterns?.[order];
  if (!pattern) {
    return null;
  }
  const digits = tokens.map(token => token.digits).join(' ');
  const parsed = parse(digits, pattern, REFERENCE_DATE);
  if (!isValid(parsed)) {
    return null;
  }
  const date = toCalendarDate(parsed);
  return pattern.includes('d')
    ? date
    : getPeriodEnd(date, pattern.includes('Q') ? 3 : 1, today);
}
