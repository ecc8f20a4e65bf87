import fc from 'fast-check';
import { addDays } from '../../../src/domain/dates/calendarDate';
import {
  filterByView,
  filterInvestments,
  listHoldingFigures,
} from '../../../src/domain/figures/holdingFigures';
import { calculateTotal } from '../../../src/domain/figures/summary';
import { TIME_RANGES } from '../../../src/domain/figures/timeRange';
import { sumCents } from '../../../src/domain/numbers/money';
import { calculateAllocation } from '../../../src/domain/returns/allocation';
import { calculateAnnualRate } from '../../../src/domain/returns/annualRate';
import {
  listGrowthByHolding,
  listGrowthByYear,
} from '../../../src/domain/returns/growth';
import { getPeriod } from '../../../src/domain/returns/period';
import { calculatePeriodBreakdown } from '../../../src/domain/returns/periodBreakdown';
import { TODAY } from '../../support/factories';
import {
  householdArbitrary,
  viewFilterArbitrary,
} from '../../support/householdArbitrary';

const holdingsArbitrary = fc
  .tuple(householdArbitrary, fc.option(viewFilterArbitrary, { freq: 2 }))
  .map(([household, filter]) => {
    const holdings = listHoldingFigures(household, TODAY);
    return filter ? filterByView(holdings, filter) : holdings;
  });

function assertForEveryPeriod(check) {
  fc.assert(
    fc.property(holdingsArbitrary, holdings => {
      for (const range of TIME_RANGES) {
        check(holdings, getPeriod(holdings, range, TODAY));
      }
    }),
  );
}

const sumGrowth = rows => sumCents(rows.map(row => row.periodGain));

test("the breakdown adds up to today's total", () => {
  assertForEveryPeriod((holdings, period) => {
    const breakdown = calculatePeriodBreakdown(holdings, period);

    expect(
      breakdown.startTotal +
        breakdown.newHoldingValue +
        breakdown.netContribution +
        breakdown.cashChange +
        breakdown.loanChange +
        breakdown.periodGain,
    ).toBe(calculateTotal(holdings));
  });
});

test("the holdings' growth adds up to the period's", () => {
  assertForEveryPeriod((holdings, period) => {
    expect(sumGrowth(listGrowthByHolding(holdings, period))).toBe(
      calculatePeriodBreakdown(holdings, period).periodGain,
    );
  });
});

test("the years' growth adds up to all-time growth", () => {
  fc.assert(
    fc.property(holdingsArbitrary, holdings => {
      const period = getPeriod(holdings, 'All', TODAY);

      expect(sumGrowth(listGrowthByYear(holdings, TODAY))).toBe(
        calculatePeriodBreakdown(holdings, period).periodGain,
      );
    }),
  );
});

test('a yearly return is finite and at least -100%', () => {
  assertForEveryPeriod((holdings, period) => {
    const rate = calculateAnnualRate(holdings, period) ?? 0;

    expect(rate).toBeGreaterThanOrEqual(-1);
    expect(rate).toBeLessThan(Infinity);
  });
});

test('a period shorter than 365 days has no yearly return', () => {
  fc.assert(
    fc.property(holdingsArbitrary, fc.nat(364), (holdings, dayCount) => {
      const period = { start: addDays(TODAY, -dayCount), end: TODAY };

      expect(calculateAnnualRate(holdings, period)).toBeNull();
    }),
  );
});

test('investments first valued under 365 days ago have no yearly return', () => {
  assertForEveryPeriod((holdings, period) => {
    const recentInvestments = filterInvestments(holdings).filter(
      ({ valuations }) => valuations[0]?.date > addDays(TODAY, -365),
    );

    expect(calculateAnnualRate(recentInvestments, period)).toBeNull();
  });
});

test('allocation shares add up to 100%', () => {
  fc.assert(
    fc.property(holdingsArbitrary, holdings => {
      fc.pre(holdings.some(({ value }) => value > 0n));

      const shares = calculateAllocation(holdings, row => row.account);

      expect(shares.reduce((sum, row) => sum + row.percent, 0)).toBeCloseTo(
        100,
        9,
      );
    }),
  );
});
