import fc from 'fast-check';
import {
  calculateDateTicks,
  calculateValueTicks,
  findNearestDateIndex,
} from '../../../src/components/HistoryChartCard/chartAxes';

describe('calculateValueTicks', () => {
  test.each([
    ['a rising line', [335_000, 557_580], [3e5, 4e5, 5e5, 6e5]],
    ['negative totals', [-240_000, -212_400], [-24e4, -23e4, -22e4, -21e4]],
    ['a line through zero', [-900, 1_500], [-1000, 0, 1000, 2000]],
    ['a flat line', [10_000, 10_000], [9800, 9900, 10_000, 10_100, 10_200]],
    ['a line at zero', [0], [0, 1, 2]],
  ])('returns round ticks for %s', (_, values, expected) => {
    expect(calculateValueTicks(values)).toEqual(expected);
  });

  test('encloses any values in two to five whole ticks', () => {
    const amount = fc.integer({ min: -1e15, max: 1e15 }).map(n => n / 100);

    fc.assert(
      fc.property(fc.array(amount, { minLength: 1 }), values => {
        const ticks = calculateValueTicks(values);

        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
        expect([2, 3, 4, 5]).toContain(ticks.length);
        expect(ticks.every(Number.isInteger)).toBe(true);
      }),
    );
  });
});

describe('calculateDateTicks', () => {
  test.each([
    ['2026-07-31', ['2026-09-01', '2026-11-01', '2027-01-01']],
    ['2024-01-31', ['2025-01-01', '2026-01-01', '2027-01-01']],
    ['2007-01-31', ['2010-01-01', '2015-01-01', '2020-01-01', '2025-01-01']],
    ['2027-01-11', []],
  ])('aligns the ticks from %s to the calendar', (start, expected) => {
    const range = { start, end: '2027-01-11' };

    expect(calculateDateTicks(range, 4)).toEqual(expected);
  });
});

describe('findNearestDateIndex', () => {
  const dates = ['2026-11-30', '2026-12-31', '2027-01-02'];
  const range = { start: '2026-11-30', end: '2027-01-02' };

  test.each([
    [-0.2, 0],
    [0.4, 0],
    [0.9, 1],
    [1.3, 2],
  ])('maps fraction %d to index %d by date distance', (fraction, expected) => {
    expect(findNearestDateIndex(dates, range, fraction)).toBe(expected);
  });
});
