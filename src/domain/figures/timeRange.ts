import { addMonths, type CalendarDate } from '../dates/calendarDate';

/** In display order. Each name is also its label. */
export const TIME_RANGES = ['6M', '1Y', '3Y', '5Y', 'All'] as const;

export type TimeRange = (typeof TIME_RANGES)[number];

const MONTH_COUNTS = { '6M': 6, '1Y': 12, '3Y': 36, '5Y': 60 } as const;

/** Returns null for All, whose start depends on the holdings. */
export function getRangeStart(
  range: TimeRange,
  today: CalendarDate,
): CalendarDate | null {
  return range === 'All' ? null : addMonths(today, -MONTH_COUNTS[range]);
}
