import {
  countDaysBetween,
  createCalendarDate,
  toMonthNumber,
  type CalendarDate,
} from '../../domain/dates/calendarDate';

const MAX_VALUE_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10, 20];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60, 120, 240, 600];

/** Keeps small changes small, and ticks distinct at three significant digits. */
const MIN_RELATIVE_SPAN = 0.04;
const MIN_SPAN = 3;

function createMultiples(low: number, high: number, step: number): number[] {
  const firstIndex = Math.floor(low / step);
  return Array.from(
    { length: Math.ceil(high / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/**
 * Returns ascending whole numbers, evenly spaced, that enclose `values`. The
 * axis goes below zero only when a value does.
 */
export function calculateValueTicks(values: readonly number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const minSpan = Math.max(MIN_SPAN, Math.max(-min, max) * MIN_RELATIVE_SPAN);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const low = min < 0 ? min - padding : Math.max(0, min - padding);
  const high = max + padding;
  const magnitude =
    10 **
    Math.max(
      0,
      Math.floor(Math.log10((high - low) / MAX_VALUE_INTERVAL_COUNT)),
    );
  return (
    STEP_FACTORS.map(factor =>
      createMultiples(low, high, factor * magnitude),
    ).find(ticks => ticks.length <= MAX_VALUE_INTERVAL_COUNT + 1) ?? [low, high]
  );
}

export interface DateRange {
  readonly start: CalendarDate;
  readonly end: CalendarDate;
}

/** Returns where `date` lies in the range, from 0 to 1. */
export function getDateFraction(
  date: CalendarDate,
  { start, end }: DateRange,
): number {
  return start === end
    ? 0.5
    : countDaysBetween(start, date) / countDaysBetween(start, end);
}

/**
 * Returns the first days of evenly spaced months in the range, aligned to
 * January, with at most `maxTickCount` intervals across the range.
 */
export function calculateDateTicks(
  { start, end }: DateRange,
  maxTickCount: number,
): CalendarDate[] {
  const startMonth = toMonthNumber(start);
  const endMonth = toMonthNumber(end);
  const monthStep =
    MONTH_STEPS.find(step => (endMonth - startMonth) / step <= maxTickCount) ??
    Math.max(...MONTH_STEPS);
  return createMultiples(startMonth, endMonth, monthStep)
    .map(month =>
      createCalendarDate(Math.floor(month / 12), (month % 12) + 1, 1),
    )
    .filter(date => date >= start && date <= end);
}

/** Returns the index of the date that lies nearest to `fraction` of the range. */
export function findNearestDateIndex(
  dates: readonly CalendarDate[],
  range: DateRange,
  fraction: number,
): number {
  const distances = dates.map(date =>
    Math.abs(getDateFraction(date, range) - fraction),
  );
  return distances.indexOf(Math.min(...distances));
}
