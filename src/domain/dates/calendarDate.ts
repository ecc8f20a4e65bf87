/**
 * A local date as `YYYY-MM-DD`. Two dates compare correctly with `<` and `===`.
 */
export type CalendarDate = string;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = 86_400_000;

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month from 1 to 12. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function createCalendarDate(
  year: number,
  month: number,
  day: number,
): CalendarDate {
  return [
    String(year).padStart(4, '0'),
    String(month).padStart(2, '0'),
    String(day).padStart(2, '0'),
  ].join('-');
}

export function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) {
    return false;
  }
  const month = getMonth(text);
  const day = getDayOfMonth(text);
  return (
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    day <= getDaysInMonth(getYear(text), month)
  );
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return createCalendarDate(
    instant.getFullYear(),
    instant.getMonth() + 1,
    instant.getDate(),
  );
}

/** Noon is used because a daylight-saving change can skip midnight. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(getYear(date), getMonth(date) - 1, getDayOfMonth(date), 12);
}

/** Returns the number of days since 1970-01-01, in every time zone. */
export function toDayNumber(date: CalendarDate): number {
  // ECMAScript parses a date-only ISO string as UTC.
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return toDayNumber(end) - toDayNumber(start);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const instant = new Date(
    (toDayNumber(date) + dayCount) * MILLISECONDS_PER_DAY,
  );
  return createCalendarDate(
    instant.getUTCFullYear(),
    instant.getUTCMonth() + 1,
    instant.getUTCDate(),
  );
}

/** Returns the number of months since January of year 0. */
export function toMonthNumber(date: CalendarDate): number {
  return getYear(date) * 12 + getMonth(date) - 1;
}

/** Clamps the day to the last day of the resulting month. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  const monthNumber = toMonthNumber(date) + monthCount;
  const year = Math.floor(monthNumber / 12);
  const month = (monthNumber % 12) + 1;
  return createCalendarDate(
    year,
    month,
    Math.min(getDayOfMonth(date), getDaysInMonth(year, month)),
  );
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  const year = getYear(date);
  const month = getMonth(date);
  return createCalendarDate(year, month, getDaysInMonth(year, month));
}

/** Returns the largest `n` for which `addMonths(start, n) <= end`. */
export function countWholeMonthsBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  const monthCount = toMonthNumber(end) - toMonthNumber(start);
  return addMonths(start, monthCount) > end ? monthCount - 1 : monthCount;
}
