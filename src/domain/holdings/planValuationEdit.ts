import type { CalendarDate } from '../dates/calendarDate';
import {
  mergeChangeSets,
  type ChangeSet,
  type EditContext,
} from '../household/changeSet';
import type { CashFlow, Valuation } from '../household/entities';
import {
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import { toCents, type Cents, type DecimalString } from '../numbers/money';
import { checkAmounts } from './checkAmounts';
import { checkDateChange } from './checkDateChange';
import {
  buildCashFlows,
  createMeasurement,
  findInitialContribution,
  findValuationBefore,
  replaceCashFlows,
  sumCashFlows,
} from './records';
import { checkRecordDate, type EditResult } from './refusal';
import { findRecordedTrade } from './recordedTrade';
import {
  calculateTradeAmount,
  getLaterUnitsQuestion,
  getUnitChange,
  updateLaterUnits,
  type LaterUnitsQuestion,
  type UnitChange,
} from './unitChange';

export interface ValuationEditInput {
  readonly valuation: Valuation;
  readonly date: CalendarDate;
  /** The unit price when `valuation` has units, otherwise the value. */
  readonly priceOrValue: DecimalString;
  /** Default: the units of `valuation`. */
  readonly units?: DecimalString | null;
  /** The trade's cash flow, negative for a sale. Default: `tradeAmount`. */
  readonly cashFlowAmount?: Cents;
  /** Default: the question's suggested answer, or false without one. */
  readonly updatesLaterUnits?: boolean;
  /** Default: true. Applies only when the facts offer the correction. */
  readonly correctsInitialContribution?: boolean;
}

interface ValuationEditFacts {
  /** The units that the edit's cash flow pays for. */
  readonly trade: UnitChange | null;
  readonly tradeAmount: Cents;
  readonly laterUnitsQuestion: LaterUnitsQuestion | null;
  /** The initial contribution, when it equals the first value that changes. */
  readonly correctableContribution: CashFlow | undefined;
}

function applyEdit(input: ValuationEditInput): Valuation {
  const { valuation, date, priceOrValue } = input;
  const units =
    valuation.units === null ? null : (input.units ?? valuation.units);
  return { ...valuation, date, ...createMeasurement(priceOrValue, units) };
}

/**
 * A trade that has its cash flows is priced again as a whole. Otherwise only
 * the units that the edit adds or removes are a trade.
 */
function getEditedTrade(
  history: HoldingHistory,
  valuation: Valuation,
  edited: Valuation,
): Pick<ValuationEditFacts, 'trade' | 'tradeAmount'> {
  const price = edited.price ?? '0';
  const recorded = findRecordedTrade(history, valuation);
  const hasPreviousUnits = findValuationBefore(history, valuation.date)?.units;
  const trade = hasPreviousUnits
    ? getUnitChange(recorded?.change.oldUnits ?? valuation.units, edited.units)
    : null;
  if (!trade) {
    return { trade, tradeAmount: 0n };
  }
  if (recorded && !getUnitChange(valuation.units, edited.units)) {
    const recordedAmount = sumCashFlows(recorded.cashFlows);
    if (
      recordedAmount !== calculateTradeAmount(trade, valuation.price ?? '0')
    ) {
      return { trade, tradeAmount: recordedAmount };
    }
  }
  return { trade, tradeAmount: calculateTradeAmount(trade, price) };
}

export function getValuationEditFacts(
  household: Household,
  input: ValuationEditInput,
): ValuationEditFacts {
  const { valuation } = input;
  const history = getHistory(household, valuation.holdingId);
  const edited = applyEdit(input);
  const initialContribution = findInitialContribution(history);
  const isCorrectable =
    !findValuationBefore(history, valuation.date) &&
    toCents(edited.value) !== toCents(valuation.value) &&
    toCents(initialContribution?.amount ?? '0') === toCents(valuation.value);
  return {
    ...getEditedTrade(history, valuation, edited),
    laterUnitsQuestion: getLaterUnitsQuestion(
      history,
      edited.date > valuation.date ? edited.date : valuation.date,
      getUnitChange(valuation.units, edited.units),
    ),
    correctableContribution: isCorrectable ? initialContribution : undefined,
  };
}

/** An initial contribution on the first valuation's date moves with it. */
function planInitialContribution(
  history: HoldingHistory,
  { valuation, date }: ValuationEditInput,
  correctedAmount: DecimalString | undefined,
  context: EditContext,
): ChangeSet {
  const previous = findInitialContribution(history);
  if (!previous || findValuationBefore(history, valuation.date)) {
    return {};
  }
  const replacements = buildCashFlows(
    {
      ...previous,
      date: previous.date === valuation.date ? date : previous.date,
      amount: toCents(correctedAmount ?? previous.amount),
    },
    context,
  );
  return replaceCashFlows([previous], replacements);
}

/** Corrects a stored valuation, together with the cash flow of its trade. */
export function planValuationEdit(
  household: Household,
  input: ValuationEditInput,
  context: EditContext,
): EditResult {
  const { valuation, date, correctsInitialContribution = true } = input;
  const { holdingId } = valuation;
  const history = getHistory(household, holdingId);
  const edited = applyEdit(input);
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
  const recorded = findRecordedTrade(history, valuation)?.cashFlows ?? [];
  const amount = input.cashFlowAmount ?? facts.tradeAmount;
  const tradeCashFlows =
    amount === sumCashFlows(recorded)
      ? recorded.map(cashFlow => ({ ...cashFlow, date }))
      : buildCashFlows({ ...recorded[0], holdingId, date, amount }, context);
  const isCorrected =
    facts.correctableContribution && correctsInitialContribution;

  return checkAmounts(
    mergeChangeSets([
      { saved: { valuations: [edited, ...laterValuations] } },
      replaceCashFlows(recorded, tradeCashFlows),
      planInitialContribution(
        history,
        input,
        isCorrected ? edited.value : undefined,
        context,
      ),
    ]),
  );
}
