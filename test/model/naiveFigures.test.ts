import reference from '../fixtures/household.expected.json';
import tables from '../fixtures/household.json';
import { calculateAnnualRate, isAnnualRateCorrect } from './naive/annualRate';
import { parseCents } from './naive/arithmetic';
import {
  calculateAccountSubtotals,
  calculateChartPoints,
  calculateGoal,
  calculateSummary,
  calculateTotalChange,
} from './naive/figures';
import {
  calculatePeriodBreakdown,
  getReturnInput,
  RANGES,
} from './naive/periods';
import { listPositions } from './naive/positions';

const { today } = reference;

function parseAmounts(amountByName) {
  return Object.fromEntries(
    Object.entries(amountByName).map(([name, amount]) => [
      name,
      parseCents(amount),
    ]),
  );
}

describe.each(reference.views)('the naive figures of $name', expected => {
  const view = tables.views.find(({ name }) => name === expected.name);
  const positions = listPositions(tables, view, today);

  test('total and gain', () => {
    expect(calculateSummary(positions, today)).toMatchObject({
      total: parseCents(expected.total),
      gain: parseCents(expected.gain),
      gainPercent: expected.gainPercent && Number(expected.gainPercent),
    });
  });

  test('change', () => {
    expect(calculateTotalChange(positions, today)).toEqual({
      previousDate: expected.previousDate,
      amount: parseCents(expected.totalChange),
    });
  });

  test('account subtotals', () => {
    const subtotals = calculateAccountSubtotals(positions, today);

    expect(
      Object.fromEntries(
        positions.map(({ account }) => [account.name, subtotals[account.id]]),
      ),
    ).toEqual(parseAmounts(expected.accountSubtotals));
  });

  test('goal', () => {
    const { goal } = expected;

    expect(calculateGoal(positions, view, today)).toEqual(
      goal && {
        percent: goal.percent,
        isReached: goal.isReached,
        monthlyAmount: goal.monthlyAmount
          ? parseCents(goal.monthlyAmount)
          : null,
      },
    );
  });

  test('chart', () => {
    expect(calculateChartPoints(positions, today)).toEqual(
      expected.chart.map(({ date, ...amounts }) => ({
        date,
        ...parseAmounts(amounts),
      })),
    );
  });

  test.each(RANGES)('period %s', range => {
    const { annualRate, ...breakdown } = expected.periods[range];
    const returnInput = getReturnInput(positions, range, today);

    expect(calculatePeriodBreakdown(positions, range, today)).toEqual(
      parseAmounts(breakdown),
    );
    expect(calculateAnnualRate(returnInput)).toEqual(
      annualRate && expect.closeTo(annualRate, 6),
    );
  });
});

describe('isAnnualRateCorrect', () => {
  // The roots are 10% and 20%.
  const amounts = [
    { date: '2025-01-11', cents: -10000n },
    { date: '2026-01-11', cents: 23000n },
    { date: '2027-01-11', cents: -13200n },
  ];
  const input = { amounts, isTotalLoss: false, today };

  test('accepts the root nearest zero', () => {
    expect(isAnnualRateCorrect(0.1, input)).toBe(true);
  });

  test.each([
    ['a farther root', 0.2],
    ['a rate that is no root', 0.05],
    ['a hidden rate', null],
  ])('rejects %s', (_, rate) => {
    expect(isAnnualRateCorrect(rate, input)).toBe(false);
  });
});
