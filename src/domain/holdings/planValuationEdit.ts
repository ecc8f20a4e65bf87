import {
  mergeChangeSets,
  type ChangeSet,
  type EditContext,
} from '../household/changeSet';
import {
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import { toCents, type Cents } from '../numbers/money';
import { checkAmounts } from './checkAmounts';
import { checkDateChange } from './checkDateChange';
import { findRecordedTrade } from './recordedTrade';
import { buildCashFlows, replaceCashFlows } from './records';
import { checkRecordDate, type EditResult } from './refusal';
import { updateLaterUnits } from './unitChange';
import {
  getEditedValuation,
  getValuationEditFacts,
  type ValuationEditInput,
} from './valuationEditFacts';

/** Moves the cash flows of the valuation's date with it, and sets `amounts`. */
function planStoredCashFlows(
  { cashFlows }: HoldingHistory,
  { valuation, date }: ValuationEditInput,
  amounts: ReadonlyMap<string, Cents>,
  context: EditContext,
): ChangeSet {
  const previous = cashFlows.filter(
    row => row.date === valuation.date || amounts.has(row.id),
  );
  const replacements = previous.flatMap(row =>
    buildCashFlows(
      {
        ...row,
        date: row.date === valuation.date ? date : row.date,
        amount: amounts.get(row.id) ?? toCents(row.amount),
      },
      context,
    ),
  );
  return replaceCashFlows(previous, replacements);
}

/** Corrects a stored valuation, together with the cash flows that it includes. */
export function planValuationEdit(
  household: Household,
  input: ValuationEditInput,
  context: EditContext,
): EditResult {
  const { valuation, date, correctsInitialContribution = true } = input;
  const { holdingId } = valuation;
  const history = getHistory(household, holdingId);
  const edited = getEditedValuation(input);
  const refusal =
    checkRecordDate(household, edited, context) ??
    checkDateChange(history, valuation, edited);
  if (refusal) {
    return refusal;
  }
  const facts = getValuationEditFacts(household, input);
  const laterValuations = updateLaterUnits(
    facts.laterUnitsQuestion,
    input.updatesLaterUnits,
  );
  const amounts = new Map(
    correctsInitialContribution ? facts.contributionCorrection?.amounts : [],
  );
  const amount = input.cashFlowAmount ?? facts.tradeAmount;
  const recorded = findRecordedTrade(history, valuation);
  if (recorded) {
    amounts.set(recorded.cashFlow.id, amount);
  }
  const cashFlows = recorded
    ? []
    : buildCashFlows({ holdingId, date, amount }, context);

  return checkAmounts(
    mergeChangeSets([
      { saved: { valuations: [edited, ...laterValuations], cashFlows } },
      planStoredCashFlows(history, input, amounts, context),
    ]),
  );
}
