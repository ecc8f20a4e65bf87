import { groupAccountsByType } from '../../../src/domain/figures/accountGroups';
import { calculateChartPoints } from '../../../src/domain/figures/chartPoints';
import { calculateGoal } from '../../../src/domain/figures/goal';
import {
  filterByView,
  listHoldingFigures,
} from '../../../src/domain/figures/holdingFigures';
import {
  calculateSummary,
  calculateTotal,
  calculateTotalChange,
} from '../../../src/domain/figures/summary';
import { TIME_RANGES } from '../../../src/domain/figures/timeRange';
import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import { fromCents } from '../../../src/domain/numbers/money';
import { calculateAnnualRate } from '../../../src/domain/returns/annualRate';
import { getPeriod } from '../../../src/domain/returns/period';
import { calculatePeriodBreakdown } from '../../../src/domain/returns/periodBreakdown';
import { today, views } from '../../fixtures/household.expected.json';
import tables from '../../fixtures/household.json';
import { createSavedView } from '../../support/factories';

const household = buildHousehold(tables);

describe.each(views)('view "$name" of the reference household', expected => {
  const view =
    household.views.find(({ name }) => name === expected.name) ??
    createSavedView();
  const holdings = filterByView(listHoldingFigures(household, today), view);

  test('has the expected total', () => {
    expect(fromCents(calculateSummary(holdings).total)).toBe(expected.total);
  });

  test('has the expected change and previous date', () => {
    const change = calculateTotalChange(holdings);

    expect(fromCents(change.amount)).toBe(expected.totalChange);
    expect(change.previousDate).toBe(expected.previousDate);
  });

  test('has the expected gain', () => {
    const summary = calculateSummary(holdings);

    expect(fromCents(summary.gain)).toBe(expected.gain);
    expect(summary.gainPercent).toBe(Number(expected.gainPercent));
  });

  test('has the expected account subtotals', () => {
    const subtotals = groupAccountsByType(household.accounts, holdings, view)
      .flatMap(group => group.accounts)
      .map(({ account, total }) => [account.name, fromCents(total)]);

    expect(Object.fromEntries(subtotals)).toEqual(expected.accountSubtotals);
  });

  test('has the expected goal', () => {
    const goal = calculateGoal(view, calculateTotal(holdings), today);

    expect(
      goal && {
        percent: goal.percent,
        isReached: goal.isReached,
        monthlyAmount: goal.monthlyAmount && fromCents(goal.monthlyAmount),
      },
    ).toEqual(expected.goal);
  });

  test('has the expected chart', () => {
    const points = calculateChartPoints(holdings, today).map(point => ({
      date: point.date,
      total: fromCents(point.total),
      totalExcludingGain: fromCents(point.totalExcludingGain),
    }));

    expect(points).toEqual(expected.chart);
  });

  describe.each(TIME_RANGES)('over %s', range => {
    const period = getPeriod(holdings, range, today);
    const { annualRate, ...expectedAmounts } = expected.periods[range];

    test('has the expected breakdown', () => {
      const amounts = Object.entries(
        calculatePeriodBreakdown(holdings, period),
      ).map(([name, cents]) => [name, fromCents(cents)]);

      expect(Object.fromEntries(amounts)).toEqual({
        ...expectedAmounts,
        endTotal: expected.total,
      });
    });

    test('has the expected yearly return', () => {
      expect(calculateAnnualRate(holdings, period)).toEqual(
        annualRate === null ? null : expect.closeTo(annualRate, 6),
      );
    });
  });
});
