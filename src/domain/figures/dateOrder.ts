import type { CalendarDate } from '../dates/calendarDate';

type OptionalDate = CalendarDate | null | undefined;

function sortDates(dates: readonly OptionalDate[]): CalendarDate[] {
  return [...new Set(dates)].filter(date => typeof date === 'string').sort();
}

export function findEarliestDate(
  dates: readonly OptionalDate[],
): CalendarDate | null {
  return sortDates(dates)[0] ?? null;
}

export function findLatestDate(
  dates: readonly OptionalDate[],
): CalendarDate | null {
  return sortDates(dates).at(-1) ?? null;
}

export function findSecondLatestDate(
  dates: readonly OptionalDate[],
): CalendarDate | null {
  return sortDates(dates).at(-2) ?? null;
}
