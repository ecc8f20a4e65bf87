import type { CashFlow, Valuation } from '../household/entities';
import type { HoldingHistory } from '../household/household';
import { toCents } from '../numbers/money';
import { ESTIMATED_NOTE } from './earlierHistory';
import {
  findValuationBefore,
  findValuationOn,
  getCashFlowsOn,
} from './records';
import { getUnitChange, type UnitChange } from './unitChange';

interface RecordedTrade {
  readonly change: UnitChange;
  readonly cashFlows: readonly CashFlow[];
}

/**
 * Returns the unit change of `valuation` with the cash flows that paid for it:
 * those of its date and direction. Returns null when either is missing.
 */
export function findRecordedTrade(
  history: HoldingHistory,
  valuation: Valuation,
): RecordedTrade | null {
  const previous = findValuationBefore(history, valuation.date);
  const change = getUnitChange(previous?.units, valuation.units);
  if (!change) {
    return null;
  }
  const cashFlows = getCashFlowsOn(history, valuation.date).filter(
    ({ amount, note }) =>
      note !== ESTIMATED_NOTE && toCents(amount) > 0n === change.isIncrease,
  );
  return cashFlows.length > 0 ? { change, cashFlows } : null;
}

/** Returns the unit change that `cashFlow` alone paid for, if there is one. */
export function findCashFlowUnitChange(
  history: HoldingHistory,
  cashFlow: CashFlow,
): UnitChange | null {
  const valuation = findValuationOn(history, cashFlow.date);
  const trade = valuation && findRecordedTrade(history, valuation);
  return trade?.cashFlows.every(({ id }) => id === cashFlow.id)
    ? trade.change
    : null;
}
