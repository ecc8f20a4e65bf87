/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countWholeMonthsBetween,
  getMonthEnd,
  isCalendarDate,
  toCalendarDate,
  toLocalNoon,
} from '../../../src/domain/dates/calendarDate';
import { createDateFormatters } from '../../../src/domain/formatting/dateFormatters';
import { REGIONS } from '../../support/regions';

const dateArbitrary = fc
  .integer({ min: 0, max: 36_500 })
  .map(dayCount => addDays('1950-01-01', dayCount));

describe.each([
  ['Pacific/Pago_Pago', -11],
  ['America/Los_Angeles', -8],
  ['America/Santiago', -3],
  ['Europe/Berlin', 1],
  ['Australia/Sydney', 11],
  ['Pacific/Kiritimati', 14],
])('in %s', (timeZone, januaryOffsetHours) => {
  beforeAll(() => setTimeZone(timeZone));

  test('the half hour after local midnight belongs to the new date', () => {
    const instant = new Date(Date.UTC(2027, 0, 11, -januaryOffsetHours, 30));

    expect(toCalendarDate(instant)).toBe('2027-01-11');
  });

  test('the half hour before local midnight belongs to the old date', () => {
    const instant = new Date(Date.UTC(2027, 0, 11, -januaryOffsetHours, -30));

    expect(toCalendarDate(instant)).toBe('2027-01-10');
  });

  test('every date of a year survives a round trip through local noon', () => {
    const dates = Array.from({ length: 365 }, (_, index) =>
      addDays('2026-01-01', index),
    );

    expect(dates.map(date => toCalendarDate(toLocalNoon(date)))).toEqual(dates);
  });

  test('a daylight-saving change does not alter a day count', () => {
    expect(countDaysBetween('2026-01-01', '2026-07-01')).toBe(181);
  });

  test('1 March is formatted as 1 March', () => {
    const { formatDate } = createDateFormatters(REGIONS['en-US'], '2027-01-11');

    expect(formatDate('2026-03-01')).toBe('Mar 1, 2026');
  });
});

test.each([
  ['2024-02-29', true],
  ['2026-02-29', false],
  ['2026-04-31', false],
  ['2026-13-01', false],
  ['2026-00-10', false],
  ['2026-1-1', false],
])('isCalendarDate(%s) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ['2026-01-31', 1, '2026-02-28'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2026-08-31', -6, '2026-02-28'],
  ['2026-12-15', 1, '2027-01-15'],
])('addMonths(%s, %i) is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('getMonthEnd returns 29 February in a leap year', () => {
  expect(getMonthEnd('2024-02-03')).toBe('2024-02-29');
});

test('countWholeMonthsBetween returns the largest count that fits', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.nat(4000), (start, dayCount) => {
      const end = addDays(start, dayCount);
      const monthCount = countWholeMonthsBetween(start, end);

      expect(addMonths(start, monthCount) <= end).toBe(true);
      expect(addMonths(start, monthCount + 1) > end).toBe(true);
    }),
  );
});
