import type { CashFlow, Valuation } from '../household/entities';
import {
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import { checkAmounts } from './checkAmounts';
import { ESTIMATED_NOTE } from './earlierHistory';
import { canPayForChange, findRecordedTrade } from './recordedTrade';
import {
  calculateValueChange,
  findValuationBefore,
  getCashFlowsOn,
  getValuationsAfter,
  sumCashFlows,
} from './records';
import { checkHoldingOpen, type EditResult } from './refusal';
import {
  getLaterUnitsQuestion,
  getUnitChange,
  updateLaterUnits,
  type LaterUnitsQuestion,
} from './unitChange';

interface ValuationDeletionInput {
  readonly valuation: Valuation;
  /** Default: `suggestsDeletingCashFlows`. */
  readonly deletesCashFlows?: boolean;
  /** Default: the question's suggested answer, or false without one. */
  readonly updatesLaterUnits?: boolean;
}

interface ValuationDeletionFacts {
  /** The cash flows of the same date, without the initial contribution. */
  readonly cashFlows: readonly CashFlow[];
  /** True when keeping them would turn them into gain or loss. */
  readonly suggestsDeletingCashFlows: boolean;
  readonly laterUnitsQuestion: LaterUnitsQuestion | null;
}

export function getValuationDeletionFacts(
  household: Household,
  valuation: Valuation,
): ValuationDeletionFacts {
  const history = getHistory(household, valuation.holdingId);
  const previous = findValuationBefore(history, valuation.date);
  const cashFlows = getCashFlowsOn(history, valuation.date);
  const isCauseOfLatestValue =
    getValuationsAfter(history, valuation.date).length === 0 &&
    (sumCashFlows(cashFlows) === calculateValueChange(history, valuation) ||
      cashFlows.some(({ note }) => note === ESTIMATED_NOTE));
  const change = getUnitChange(previous?.units, valuation.units);
  const hasTrade =
    findRecordedTrade(history, valuation) !== null ||
    cashFlows.some(cashFlow => change && canPayForChange(cashFlow, change));
  return {
    cashFlows,
    suggestsDeletingCashFlows: isCauseOfLatestValue || hasTrade,
    laterUnitsQuestion: getLaterUnitsQuestion(
      history,
      valuation.date,
      getUnitChange(valuation.units, previous?.units),
    ),
  };
}

/** Imported history without units cannot replace the last unit count. */
export function isLastValuation(
  { valuations }: HoldingHistory,
  valuation: Valuation,
): boolean {
  return !valuations.some(
    ({ id, units }) =>
      id !== valuation.id && (units !== null || valuation.units === null),
  );
}

export function planValuationDeletion(
  household: Household,
  { valuation, deletesCashFlows, updatesLaterUnits }: ValuationDeletionInput,
): EditResult {
  const refusal = checkHoldingOpen(household, valuation.holdingId);
  if (refusal) {
    return refusal;
  }
  if (isLastValuation(getHistory(household, valuation.holdingId), valuation)) {
    return { reason: 'lastValuation' };
  }
  const facts = getValuationDeletionFacts(household, valuation);
  const includesCashFlows = deletesCashFlows ?? facts.suggestsDeletingCashFlows;
  return checkAmounts({
    saved: {
      valuations: updateLaterUnits(facts.laterUnitsQuestion, updatesLaterUnits),
    },
    deleted: {
      valuations: [valuation],
      cashFlows: includesCashFlows ? facts.cashFlows : [],
    },
  });
}
