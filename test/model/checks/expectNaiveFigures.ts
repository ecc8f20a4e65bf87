import {
  selectAccountGroups,
  selectAnnualRate,
  selectChartPoints,
  selectGoal,
  selectScopeHoldings,
  selectSummary,
  selectTotalChange,
} from '../../../src/store/figures/figureSelectors';
import {
  selectGrowthByHolding,
  selectPeriodAnnualRate,
  selectPeriodBreakdown,
} from '../../../src/store/figures/returnsSelectors';
import { calculateAnnualRate, isAnnualRateCorrect } from '../naive/annualRate';
import { sumBy } from '../naive/arithmetic';
import * as naive from '../naive/figures';
import { calculatePeriodBreakdown, getReturnInput } from '../naive/periods';
import { listPositions } from '../naive/positions';
import { expectEqual } from './expectEqual';

function pickFields(object, template) {
  return (
    object &&
    Object.fromEntries(
      Object.keys(template ?? object).map(name => [name, object[name]]),
    )
  );
}

function expectSubtotals(state, scope, positions, today) {
  const subtotals = naive.calculateAccountSubtotals(positions, today);
  const groups = selectAccountGroups(state, scope);
  const rows = groups.flatMap(group => group.accounts);
  for (const { account, total } of rows) {
    expectEqual(total, subtotals[account.id] ?? 0n);
  }
  expectEqual(
    sumBy(groups, group => group.total),
    sumBy(Object.values(subtotals), cents => cents),
  );
}

function expectPeriodFigures(state, scope, positions, today) {
  const range = state.preferences.period;
  const breakdown = calculatePeriodBreakdown(positions, range, today);
  expectEqual(selectPeriodBreakdown(state, scope), {
    ...breakdown,
    endTotal: sumBy(Object.values(breakdown), cents => cents),
  });
  expectEqual(
    sumBy(selectGrowthByHolding(state, scope), row => row.periodGain),
    breakdown.periodGain,
  );
}

function expectAnnualRate(rate, input) {
  if (!isAnnualRateCorrect(rate, input)) {
    const amounts = input.amounts.map(({ date, cents }) => `${date} ${cents}`);
    throw new Error(
      `expectAnnualRate: expected ${calculateAnnualRate(input)}, received ${rate}, for cents ${amounts.join(', ')}`,
    );
  }
}

/** Compares every figure of `scope` with its recomputation from `tables`. */
export function expectNaiveFigures(state, scope, tables) {
  const { today } = state.session;
  const view = tables.views.find(({ id }) => id === scope.viewId);
  const positions = listPositions(tables, view, today).filter(
    ({ holding, account }) =>
      (scope.accountId ?? account.id) === account.id &&
      (scope.holdingId ?? holding.id) === holding.id,
  );
  const summary = naive.calculateSummary(positions, today);
  const goal = naive.calculateGoal(positions, view, today);

  expectEqual(pickFields(selectSummary(state, scope), summary), summary);
  expectEqual(pickFields(selectGoal(state, scope), goal), goal);
  expectEqual(
    selectTotalChange(state, scope),
    naive.calculateTotalChange(positions, today),
  );
  expectEqual(
    selectChartPoints(state, scope),
    naive.calculateChartPoints(positions, today),
  );
  expectEqual(
    new Map(
      selectScopeHoldings(state, scope).map(row => [
        row.holding.id,
        row.isStale,
      ]),
    ),
    new Map(positions.map(row => [row.holding.id, naive.isStale(row, today)])),
  );
  expectSubtotals(state, scope, positions, today);
  expectPeriodFigures(state, scope, positions, today);
  expectAnnualRate(
    selectAnnualRate(state, scope),
    getReturnInput(positions, 'All', today),
  );
  expectAnnualRate(
    selectPeriodAnnualRate(state, scope),
    getReturnInput(positions, state.preferences.period, today),
  );
}
