import fc from 'fast-check';
import { addDays } from '../../../src/domain/dates/calendarDate';
import { calculateXirr } from '../../../src/domain/returns/calculateXirr';

/** Each pair is a number of days after 2001-01-01 and an amount. */
function createCashFlows(...pairs) {
  return pairs.map(([dayCount, amount]) => ({
    date: addDays('2001-01-01', dayCount),
    amount,
  }));
}

/** One amount every 365 days. */
function createAnnualCashFlows(...amounts) {
  return createCashFlows(...amounts.map((amount, i) => [i * 365, amount]));
}

describe('with one payment and one final value', () => {
  test.each([
    { kind: 'a gain in a year', dayCount: 365, value: 1080 },
    { kind: 'a loss in a year', dayCount: 365, value: 750 },
    { kind: 'a gain in a leap year', dayCount: 366, value: 1080 },
    { kind: 'a gain in a few months', dayCount: 100, value: 1500 },
    { kind: 'a steep loss in two weeks', dayCount: 14, value: 650 },
    { kind: 'an almost total loss', dayCount: 400, value: 0.5 },
    { kind: 'a fortyfold gain', dayCount: 365, value: 40_000 },
    { kind: 'a gain in 75 years', dayCount: 27_375, value: 90_000 },
    { kind: 'a loss in 75 years', dayCount: 27_375, value: 0.01 },
  ])('compounds $kind over actual/365 years', ({ dayCount, value }) => {
    const cashFlows = createCashFlows([0, -1000], [dayCount, value]);

    expect(calculateXirr(cashFlows)).toBeCloseTo(
      (value / 1000) ** (365 / dayCount) - 1,
      9,
    );
  });

  test('is exactly 0 without growth', () => {
    expect(calculateXirr(createAnnualCashFlows(-700, 700))).toBe(0);
  });

  test('is -1 for a total loss', () => {
    expect(calculateXirr(createCashFlows([0, -700], [90, 0]))).toBe(-1);
  });

  test('is null when the only root is below -99.9999%', () => {
    expect(calculateXirr(createCashFlows([0, -700], [2, 1]))).toBeNull();
  });
});

describe('with several cash flows', () => {
  test('weights each contribution by its time invested', () => {
    // 100 × 1.1² + 200 × 1.1 = 341
    const cashFlows = createAnnualCashFlows(-100, -200, 341);

    expect(calculateXirr(cashFlows)).toBeCloseTo(0.1, 10);
  });

  test('counts an early withdrawal', () => {
    // (1,000 × 1.2 − 900) × 1.2 = 360
    const cashFlows = createAnnualCashFlows(-1000, 900, 360);

    expect(calculateXirr(cashFlows)).toBeCloseTo(0.2, 10);
  });

  test('accepts any order', () => {
    const cashFlows = createAnnualCashFlows(-100, -200, 341).reverse();

    expect(calculateXirr(cashFlows)).toBeCloseTo(0.1, 10);
  });

  test('ignores zero amounts', () => {
    const cashFlows = createAnnualCashFlows(0, -100, 0, 121, 0);

    expect(calculateXirr(cashFlows)).toBeCloseTo(0.1, 10);
  });

  test('does not treat a final 0 as a total loss after a withdrawal', () => {
    const cashFlows = createAnnualCashFlows(-1000, 10, 0);

    expect(calculateXirr(cashFlows)).toBeCloseTo(-0.99, 10);
  });

  test('handles a hundred alternating signs', () => {
    const amounts = Array.from({ length: 50 }, () => [-100, 130]).flat();

    expect(calculateXirr(createAnnualCashFlows(...amounts))).toBeCloseTo(
      0.3,
      9,
    );
  });

  test.each([
    [0.1, 0.5],
    [-0.05, 0.3],
    [0.05, -0.3],
    [-0.4, 0.45],
    [-0.2, -0.6],
  ])('chooses the root %d over the farther root %d', (nearRate, farRate) => {
    // The coefficients of −(g − near)(g − far), where g is 1 + rate.
    const [near, far] = [1 + nearRate, 1 + farRate];
    const cashFlows = createAnnualCashFlows(-1, near + far, -near * far);

    expect(calculateXirr(cashFlows)).toBeCloseTo(nearRate, 9);
  });

  test('recovers the rate at which any contributions grew', () => {
    const contributionsArbitrary = fc.array(
      fc.tuple(fc.nat(7000), fc.integer({ min: -1_000_000, max: -1 })),
      { minLength: 1, maxLength: 60 },
    );
    const rateArbitrary = fc.double({ min: -0.6, max: 2, noNaN: true });

    fc.assert(
      fc.property(contributionsArbitrary, rateArbitrary, (pairs, rate) => {
        const finalValue = pairs.reduce(
          (sum, [dayCount, amount]) =>
            sum - amount * (1 + rate) ** ((7300 - dayCount) / 365),
          0,
        );
        const cashFlows = createCashFlows(...pairs, [7300, finalValue]);

        expect(calculateXirr(cashFlows)).toBeCloseTo(rate, 8);
      }),
    );
  });
});

test.each([
  ['no cash flows', []],
  ['only zeros', createAnnualCashFlows(0, 0)],
  ['only payments', createAnnualCashFlows(-100, -200)],
  ['only receipts', createAnnualCashFlows(100, 200)],
  ['one date', createCashFlows([0, -100], [0, 120])],
  ['a loss on one date', createCashFlows([0, -100], [0, 0])],
  ['sign changes without a root', createAnnualCashFlows(-100, 150, -100)],
])('is null for %s', (_, cashFlows) => {
  expect(calculateXirr(cashFlows)).toBeNull();
});
