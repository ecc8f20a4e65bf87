import {
  mergeChangeSets,
  type ChangeSet,
  type EditContext,
} from '../household/changeSet';
import type { CashFlow, Valuation } from '../household/entities';
import type { HoldingHistory } from '../household/household';
import { toCents, type Cents } from '../numbers/money';
import { ESTIMATED_NOTE } from './earlierHistory';
import { findCashFlowUnitChange } from './recordedTrade';
import {
  buildCashFlows,
  calculateValueChange,
  findValuationOn,
  getValuationsAfter,
  replaceCashFlows,
} from './records';

// An estimate is a share of a known total that was paid in. An edit that puts
// more of that total on an earlier date takes it out of the estimates, so that
// today's gain stays as it is.

function isEstimate(history: HoldingHistory, cashFlow: CashFlow): boolean {
  return (
    cashFlow.note === ESTIMATED_NOTE &&
    toCents(cashFlow.amount) > 0n &&
    findCashFlowUnitChange(history, cashFlow) === null
  );
}

function getSmaller(first: Cents, second: Cents): Cents {
  return first < second ? first : second;
}

/**
 * Returns the new amounts, keyed by cash flow id, after adding `difference` to
 * `initialContribution`. Where estimates exist, the total stays the same.
 */
export function adjustInitialContribution(
  history: HoldingHistory,
  initialContribution: CashFlow,
  difference: Cents,
): Map<string, Cents> {
  const estimates = history.cashFlows.filter(row => isEstimate(history, row));
  const amounts = new Map<string, Cents>();
  let remainder = difference;
  for (const { id, amount } of estimates) {
    const share = getSmaller(remainder, toCents(amount));
    if (share !== 0n) {
      amounts.set(id, toCents(amount) - share);
      remainder -= share;
    }
  }
  const increase = estimates.length > 0 ? difference - remainder : difference;
  return amounts.set(
    initialContribution.id,
    toCents(initialContribution.amount) + increase,
  );
}

/**
 * For a `valuation` added between two others, moves the part of the next one's
 * estimate that its rise accounts for to its date. Otherwise the rise would
 * show as growth, and the estimate as an equal loss. `paidIn` is the cash flow
 * that the caller saves with `valuation`; it counts towards that part.
 */
export function planEstimateSplit(
  history: HoldingHistory,
  valuation: Valuation,
  paidIn: Cents,
  context: EditContext,
): ChangeSet {
  const { holdingId, date } = valuation;
  const [next] = getValuationsAfter(history, date);
  const estimate = history.cashFlows.find(
    row => row.date === next?.date && isEstimate(history, row),
  );
  const rise = calculateValueChange(history, valuation);
  if (
    !estimate ||
    rise === null ||
    paidIn < 0n ||
    findValuationOn(history, date)
  ) {
    return {};
  }
  const estimatedAmount = toCents(estimate.amount);
  const movedAmount = getSmaller(
    rise > paidIn ? rise : paidIn,
    estimatedAmount,
  );
  const remaining = { ...estimate, amount: estimatedAmount - movedAmount };
  const moved = {
    holdingId,
    date,
    amount: movedAmount - getSmaller(paidIn, movedAmount),
    note: ESTIMATED_NOTE,
  };
  return mergeChangeSets([
    replaceCashFlows([estimate], buildCashFlows(remaining, context)),
    { saved: { cashFlows: buildCashFlows(moved, context) } },
  ]);
}
