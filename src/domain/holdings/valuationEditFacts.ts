import type { CalendarDate } from '../dates/calendarDate';
import type { Valuation } from '../household/entities';
import {
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import { toCents, type Cents, type DecimalString } from '../numbers/money';
import { adjustInitialContribution } from './estimates';
import { findRecordedTrade } from './recordedTrade';
import {
  createMeasurement,
  findInitialContribution,
  findValuationBefore,
  getCashFlowsOn,
  sumCashFlows,
} from './records';
import {
  calculateTradeAmount,
  getLaterUnitsQuestion,
  getUnitChange,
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

interface ContributionCorrection {
  readonly oldAmount: Cents;
  readonly newAmount: Cents;
  /** Every amount that changes, keyed by cash flow id. */
  readonly amounts: ReadonlyMap<string, Cents>;
}

interface ValuationEditFacts {
  /** The units that the edit's cash flow pays for. */
  readonly trade: UnitChange | null;
  readonly tradeAmount: Cents;
  readonly laterUnitsQuestion: LaterUnitsQuestion | null;
  readonly contributionCorrection: ContributionCorrection | null;
}

export function getEditedValuation(input: ValuationEditInput): Valuation {
  const { valuation, date, priceOrValue } = input;
  const units =
    valuation.units === null ? null : (input.units ?? valuation.units);
  return { ...valuation, date, ...createMeasurement(priceOrValue, units) };
}

/**
 * A trade that has its cash flow is priced again as a whole. Otherwise only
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
    const recordedAmount = toCents(recorded.cashFlow.amount);
    if (
      recordedAmount !== calculateTradeAmount(trade, valuation.price ?? '0')
    ) {
      return { trade, tradeAmount: recordedAmount };
    }
  }
  return { trade, tradeAmount: calculateTradeAmount(trade, price) };
}

/**
 * Returns null unless the first value changes and equalled the initial
 * contribution, alone or with the other cash flows of its date.
 */
function getContributionCorrection(
  history: HoldingHistory,
  valuation: Valuation,
  edited: Valuation,
): ContributionCorrection | null {
  const contribution = findInitialContribution(history);
  if (!contribution || findValuationBefore(history, valuation.date)) {
    return null;
  }
  const oldAmount = toCents(contribution.amount);
  const oldValue = toCents(valuation.value);
  const sameDayAmount = sumCashFlows(getCashFlowsOn(history, valuation.date));
  if (oldValue !== oldAmount && oldValue !== oldAmount + sameDayAmount) {
    return null;
  }
  const difference = toCents(edited.value) - oldValue;
  const amounts = adjustInitialContribution(history, contribution, difference);
  const newAmount = amounts.get(contribution.id) ?? oldAmount;
  return newAmount >= 0n && newAmount !== oldAmount
    ? { oldAmount, newAmount, amounts }
    : null;
}

export function getValuationEditFacts(
  household: Household,
  input: ValuationEditInput,
): ValuationEditFacts {
  const { valuation } = input;
  const history = getHistory(household, valuation.holdingId);
  const edited = getEditedValuation(input);
  return {
    ...getEditedTrade(history, valuation, edited),
    laterUnitsQuestion: getLaterUnitsQuestion(
      history,
      edited.date > valuation.date ? edited.date : valuation.date,
      getUnitChange(valuation.units, edited.units),
    ),
    contributionCorrection: getContributionCorrection(
      history,
      valuation,
      edited,
    ),
  };
}
