import {
  countDaysBetween,
  countWholeMonthsBetween,
  getDayOfMonth,
  getMonth,
  getYear,
  toCalendarDate,
  type CalendarDate,
} from '../dates/calendarDate';
import { getLocaleTag, type RegionSettings } from '../regionSettings';
import { formatCount } from './textFormatters';

export function createDateFormatters(
  region: RegionSettings,
  today: CalendarDate,
) {
  const localeTag = getLocaleTag(region);

  // Formatting in UTC keeps the date right when the device changes time zone.
  function createFormatter(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(localeTag, {
      ...options,
      timeZone: 'UTC',
    });
    return (date: CalendarDate) =>
      format.format(
        Date.UTC(getYear(date), getMonth(date) - 1, getDayOfMonth(date), 12),
      );
  }

  const formatDate = createFormatter({
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const formatDayAndMonth = createFormatter({ month: 'short', day: 'numeric' });

  function formatShortDate(date: CalendarDate): string {
    const isRecent = date <= today && countWholeMonthsBetween(date, today) < 11;
    return isRecent ? formatDayAndMonth(date) : formatDate(date);
  }

  function formatRecentDate(date: CalendarDate): string {
    return date === today ? 'Today' : formatShortDate(date);
  }

  return {
    /** `Jan 11, 2027`. */
    formatDate,
    /** `Dec 31` within the past 11 months, otherwise with the year. */
    formatShortDate,
    /** `Today`, otherwise like `formatShortDate`. */
    formatRecentDate,
    /** `Jan`. */
    formatMonth: createFormatter({ month: 'short' }),
    /** `Jan 2027`. */
    formatMonthAndYear: createFormatter({ year: 'numeric', month: 'short' }),

    /** `today`, `yesterday`, `12 days ago`, `5 months ago` or `2 years ago`. */
    formatAge(date: CalendarDate): string {
      const dayCount = countDaysBetween(date, today);
      const monthCount = countWholeMonthsBetween(date, today);
      if (dayCount <= 1) {
        return dayCount === 1 ? 'yesterday' : 'today';
      }
      if (monthCount < 2) {
        return `${formatCount(dayCount, 'day')} ago`;
      }
      return monthCount < 24
        ? `${formatCount(monthCount, 'month')} ago`
        : `${formatCount(Math.floor(monthCount / 12), 'year')} ago`;
    },

    /** `Today, 9:12 AM` or `Jan 9, 6:40 PM` for an ISO 8601 `timestamp`. */
    formatTimestamp(timestamp: string): string {
      const instant = new Date(timestamp);
      const time = new Intl.DateTimeFormat(localeTag, {
        hour: 'numeric',
        minute: '2-digit',
      }).format(instant);
      return `${formatRecentDate(toCalendarDate(instant))}, ${time}`;
    },
  };
}
