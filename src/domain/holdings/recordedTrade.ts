import type { CashFlow, Valuation } from '../household/entities';
import type { HoldingHistory } from '../household/household';
import { toCents } from '../numbers/money';
import { ESTIMATED_NOTE } from './earlierHistory';
import {
  findValuationBefore,
  findValuationOn,
  getCashFlowsOn,
} from './records';
import {
  calculateTradeAmount,
  getUnitChange,
  type UnitChange,
} from './unitChange';

interface RecordedTrade {
  readonly change: UnitChange;
  readonly cashFlow: CashFlow;
}

/** True when `cashFlow` was entered, not estimated, in the direction of `change`. */
export function canPayForChange(
  { amount, note }: CashFlow,
  { isIncrease }: UnitChange,
): boolean {
  const isPaidIn = toCents(amount) > 0n;
  return note !== ESTIMATED_NOTE && isPaidIn === isIncrease;
}

/**
 * Returns the unit change of `valuation` with the one cash flow that paid for
 * it: the one of difference × price, or else the only one of its date. Returns
 * null for several trades on one date, whose unit counts are not stored.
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
  const cashFlows = getCashFlowsOn(history, valuation.date);
  const tradeAmount = calculateTradeAmount(change, valuation.price ?? '0');
  const cashFlow =
    cashFlows.find(({ amount }) => toCents(amount) === tradeAmount) ??
    cashFlows.find(
      row => cashFlows.length === 1 && canPayForChange(row, change),
    );
  return cashFlow ? { change, cashFlow } : null;
}

/** Returns the unit change that `cashFlow` alone paid for, if there is one. */
export function findCashFlowUnitChange(
  history: HoldingHistory,
  cashFlow: CashFlow,
): UnitChange | null {
  const valuation = findValuationOn(history, cashFlow.date);
  const trade = valuation && findRecordedTrade(history, valuation);
  return trade?.cashFlow.id === cashFlow.id ? trade.change : null;
}
