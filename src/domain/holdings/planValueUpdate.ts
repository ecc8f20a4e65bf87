import type { CalendarDate } from '../dates/calendarDate';
import { findRowAsOf } from '../figures/datedRows';
import { mergeChangeSets, type EditContext } from '../household/changeSet';
import type { Valuation } from '../household/entities';
import {
  getById,
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import { toCents, type Cents, type DecimalString } from '../numbers/money';
import { checkAmounts } from './checkAmounts';
import {
  getEarlierHistoryFacts,
  planEarlierContributions,
  type EarlierHistoryFacts,
  type TotalPaidIn,
} from './earlierHistory';
import { planEstimateSplit } from './estimates';
import { findRecordedTrade } from './recordedTrade';
import {
  buildCashFlows,
  buildValuation,
  createMeasurement,
  findInitialContribution,
  findValuationOn,
} from './records';
import { checkRecordDate, type EditResult } from './refusal';
import {
  calculateTradeAmount,
  getLaterUnitsQuestion,
  getUnitChange,
  updateLaterUnits,
  type LaterUnitsQuestion,
  type UnitChange,
} from './unitChange';

export interface ValueUpdateInput {
  readonly holdingId: string;
  readonly date: CalendarDate;
  /** The unit price in units mode, otherwise the value. */
  readonly priceOrValue: DecimalString;
  /** Units mode only. Default: the units held on `date`. */
  readonly units?: DecimalString | null;
  /**
   * Money paid in (positive) or taken out (negative) that the new value already
   * includes. Default: the unit change × the price, or nothing.
   */
  readonly cashFlowAmount?: Cents;
  /** Default: the question's suggested answer, or false without one. */
  readonly updatesLaterUnits?: boolean;
  /** Earlier history only. Default: the total that leaves the gain as it is. */
  readonly totalPaidIn?: TotalPaidIn;
}

export interface ValueUpdateFacts {
  /** The valuation that is in effect on the date. */
  readonly currentValuation: Valuation | undefined;
  /** The valuation on the same date, which saving overwrites. */
  readonly replacedValuation: Valuation | undefined;
  /** The default for `units`; null in valued mode. */
  readonly heldUnits: DecimalString | null;
  /** Null before the first known unit count, where a change is not a trade. */
  readonly trade: UnitChange | null;
  readonly laterUnitsQuestion: LaterUnitsQuestion | null;
  readonly earlierHistory: EarlierHistoryFacts | null;
}

/** Returns the defaults and the questions that apply to an update. */
export function getValueUpdateFacts(
  household: Household,
  input: Pick<ValueUpdateInput, 'holdingId' | 'date' | 'units'>,
): ValueUpdateFacts {
  const { holdingId, date, units } = input;
  const history = getHistory(household, holdingId);
  const currentValuation = findRowAsOf(history.valuations, date);
  const firstUnits = history.valuations.find(row => row.units !== null)?.units;
  const trade = getUnitChange(currentValuation?.units, units);
  return {
    currentValuation,
    replacedValuation: findValuationOn(history, date),
    heldUnits:
      getById(household.holdings, holdingId).mode === 'units'
        ? (currentValuation?.units ?? firstUnits ?? '0')
        : null,
    trade,
    laterUnitsQuestion: getLaterUnitsQuestion(history, date, trade),
    earlierHistory: getEarlierHistoryFacts(history, date),
  };
}

/** True when a cash flow was derived from `valuation`, so that a typo is in both. */
export function hasDerivedCashFlow(
  history: HoldingHistory,
  valuation: Valuation,
): boolean {
  const contribution = findInitialContribution(history);
  return contribution?.date === valuation.date
    ? toCents(contribution.amount) === toCents(valuation.value)
    : findRecordedTrade(history, valuation) !== null;
}

/** Detects a likely typing error: a value that more than halves or doubles. */
export function detectLargeChange(
  previous: Pick<Valuation, 'value'> | undefined,
  newValue: Cents,
): 'halved' | 'doubled' | null {
  const previousValue = toCents(previous?.value ?? '0');
  if (previousValue === 0n) {
    return null;
  }
  if (newValue > previousValue * 2n) {
    return 'doubled';
  }
  return newValue * 2n < previousValue ? 'halved' : null;
}

/** Saves a valuation, overwriting the one of the same date. */
export function planValueUpdate(
  household: Household,
  input: ValueUpdateInput,
  context: EditContext,
): EditResult {
  const refusal = checkRecordDate(household, input, context);
  if (refusal) {
    return refusal;
  }
  const { holdingId, date, priceOrValue } = input;
  const history = getHistory(household, holdingId);
  const { heldUnits, trade, laterUnitsQuestion } = getValueUpdateFacts(
    household,
    input,
  );
  const units = heldUnits === null ? null : (input.units ?? heldUnits);
  const valuation = buildValuation(
    history,
    { holdingId, date, ...createMeasurement(priceOrValue, units) },
    context,
  );
  const laterValuations = updateLaterUnits(
    laterUnitsQuestion,
    input.updatesLaterUnits,
  );
  const amount =
    input.cashFlowAmount ??
    (trade ? calculateTradeAmount(trade, priceOrValue) : 0n);
  const cashFlows = buildCashFlows({ holdingId, date, amount }, context);

  return checkAmounts(
    mergeChangeSets([
      { saved: { valuations: [valuation, ...laterValuations], cashFlows } },
      planEarlierContributions(
        history,
        [valuation],
        input.totalPaidIn,
        context,
      ),
      // Units that later valuations lacked are not part of any estimate.
      laterValuations.length === 0
        ? planEstimateSplit(history, valuation, amount, context)
        : {},
    ]),
  );
}
