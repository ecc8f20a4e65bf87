import { createAmountFormatters } from '../../../src/domain/formatting/amountFormatters';
import { createDateFormatters } from '../../../src/domain/formatting/dateFormatters';
import { formatList } from '../../../src/domain/formatting/textFormatters';
import { REGIONS } from '../../support/regions';

const dollars = createAmountFormatters(REGIONS['en-US'], 'USD', false);
const dates = createDateFormatters(REGIONS['en-US'], '2027-01-11');

test.each([
  ['en-US', '$750,000.00'],
  ['en-IN', '₹7,50,000.00'],
  ['ko-KR', '₩750,000.00'],
  ['ja-JP', '¥750,000.00'],
])('formats 750000 in %s as %s', (locale, expected) => {
  const region = REGIONS[locale];

  expect(
    createAmountFormatters(region, region.currencyCode, false).formatMoney(
      75_000_000n,
    ),
  ).toBe(expected);
});

test('uses the separators of the device', () => {
  expect(
    createAmountFormatters(REGIONS['de-DE'], 'EUR', false).formatMoney(
      123_456_78n,
    ),
  ).toContain('123.456,78');
});

test('keeps every cent of a total beyond the precision of a float', () => {
  expect(dollars.formatMoney(123_456_789_012_345_678_91n)).toBe(
    '$123,456,789,012,345,678.91',
  );
});

test.each([
  [150n, '+$1.50'],
  [-150n, '−$1.50'],
  [0n, '$0.00'],
])('formats the signed amount %p as %s', (cents, expected) => {
  expect(dollars.formatSignedMoney(cents)).toBe(expected);
});

test('splits a total before its decimal separator', () => {
  expect(dollars.formatMoneyParts(-123_456n)).toEqual({
    whole: '−$1,234',
    fraction: '.56',
  });
});

test('does not round a price', () => {
  expect(dollars.formatPrice('1234.56789')).toBe('$1,234.56789');
});

test.each([
  [20, '+20.0%'],
  [-1.9, '−1.9%'],
  [-0.04, '0.0%'],
  [null, '—'],
])('formats the percentage %p as %s', (percent, expected) => {
  expect(dollars.formatSignedPercent(percent)).toBe(expected);
});

test.each([
  [950, '950'],
  [1250, '1.25K'],
  [999_999, '1M'],
  [-600_000, '−600K'],
])('abbreviates %d as %s', (amount, expected) => {
  expect(dollars.formatCompactNumber(amount)).toBe(expected);
});

test('hidden amounts contain neither digit nor sign', () => {
  const hidden = createAmountFormatters(REGIONS['en-US'], 'USD', true);

  const texts = [
    hidden.formatMoney(-1n),
    hidden.formatSignedMoney(1n),
    hidden.formatMoneyParts(1n).whole,
    hidden.formatCompactNumber(1),
    hidden.formatCompactMoney(1),
    hidden.formatPrice('1'),
    hidden.formatUnits('1'),
  ];

  expect(new Set(texts)).toEqual(new Set(['••••']));
});

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-10', 'yesterday'],
  ['2026-12-01', '41 days ago'],
  ['2026-08-01', '5 months ago'],
  ['2024-06-01', '2 years ago'],
])('describes the age of %s as %s', (date, expected) => {
  expect(dates.formatAge(date)).toBe(expected);
});

test.each([
  ['2026-12-31', 'Dec 31'],
  ['2026-01-20', 'Jan 20, 2026'],
  ['2027-03-01', 'Mar 1, 2027'],
])('shortens %s to %s', (date, expected) => {
  expect(dates.formatShortDate(date)).toBe(expected);
});

test('joins a list with commas and a final "and"', () => {
  expect(formatList(['A', 'B', 'C'])).toBe('A, B and C');
});
