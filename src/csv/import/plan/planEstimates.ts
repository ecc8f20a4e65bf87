import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { getHoldingKind } from '../../../domain/figures/holdingKind';
import { checkAmounts } from '../../../domain/holdings/checkAmounts';
import {
  getEarlierHistoryFacts,
  planEarlierContributions,
  spreadContributions,
} from '../../../domain/holdings/earlierHistory';
import { buildCashFlows, sumCashFlows } from '../../../domain/holdings/records';
import { isRefusal } from '../../../domain/holdings/refusal';
import {
  mergeChangeSets,
  type ChangeSet,
  type EditContext,
} from '../../../domain/household/changeSet';
import type { CashFlow, Valuation } from '../../../domain/household/entities';
import { compareValuations } from '../../../domain/household/rowOrder';
import { toCents, type Cents } from '../../../domain/numbers/money';
import { estimateTrades } from './estimateTrades';
import type { HoldingTarget } from './holdingTarget';
import type { ValuationPlan } from './planValuations';

// The contributions that a file leaves out. Without them, savings show as gain.

/** The total that the user can state instead of the default. */
export interface PaidInQuestion {
  /** Undefined for a new holding: the total is up to its latest value. */
  readonly endDate: CalendarDate | undefined;
  readonly defaultTotal: Cents;
  /** As the total, this makes the whole rise growth. */
  readonly firstValue: Cents;
}

interface Estimates {
  readonly changes: ChangeSet;
  readonly paidInQuestion?: PaidInQuestion;
}

interface EstimateInput {
  readonly target: HoldingTarget;
  readonly valuations: ValuationPlan;
  /** Undefined when the file has no cash flow for the holding. */
  readonly addedCashFlows: readonly CashFlow[] | undefined;
  readonly totalPaidIn: Cents | undefined;
}

/**
 * Sheets write 0 before a holding starts and after it ends. `ending` is the
 * last valuation of `held` and the first 0 after it.
 */
function findHeldPeriod(valuations: readonly Valuation[]) {
  const flags = valuations.map(({ value }) => toCents(value) !== 0n);
  const lastIndex = flags.lastIndexOf(true);
  return lastIndex === -1
    ? { held: valuations, ending: [] }
    : {
        held: valuations.slice(flags.indexOf(true), lastIndex + 1),
        ending: valuations.slice(lastIndex, lastIndex + 2),
      };
}

/**
 * Returns the part of the first value that was paid in before the file starts.
 * Cash flows before that value, or worth half of it, are the whole history; a
 * smaller one on its date is only that month's payment.
 */
function getOpeningBalance(
  first: Valuation,
  cashFlows: readonly CashFlow[] = [],
): Cents {
  const value = toCents(first.value);
  const paidIn = sumCashFlows(cashFlows.filter(row => row.date === first.date));
  const isWholeHistory =
    cashFlows.some(({ date }) => date < first.date) || paidIn * 2n >= value;
  return isWholeHistory ? 0n : value - paidIn;
}

function estimateForNewHolding(
  { target, valuations, addedCashFlows, totalPaidIn }: EstimateInput,
  context: EditContext,
): Estimates {
  const { held, ending } = findHeldPeriod(valuations.added);
  const [first, ...later] = held;
  if (!first) {
    return { changes: {} };
  }
  const { holdingId, date } = first;
  const firstValue = toCents(first.value);
  const save = (amount: Cents, laterCashFlows: readonly CashFlow[]) => {
    const initial = { holdingId, date, amount, isInitialContribution: true };
    const cashFlows = [...buildCashFlows(initial, context), ...laterCashFlows];
    return { saved: { cashFlows } };
  };
  if (addedCashFlows || target.holding.isCashBalance) {
    const changes = save(getOpeningBalance(first, addedCashFlows), []);
    return { changes: isRefusal(checkAmounts(changes)) ? {} : changes };
  }

  const trades = estimateTrades(held, context);
  const proceeds = estimateTrades(ending, context);
  const defaultTotal = firstValue + sumCashFlows(trades);
  const paidInQuestion = { endDate: undefined, defaultTotal, firstValue };
  if (totalPaidIn === undefined) {
    return {
      changes: save(firstValue, [...trades, ...proceeds]),
      paidInQuestion,
    };
  }
  if (totalPaidIn <= firstValue || later.length === 0) {
    return { changes: save(totalPaidIn, proceeds), paidInQuestion };
  }
  const dates = later.map(valuation => valuation.date);
  const rest = totalPaidIn - firstValue;
  const estimates = spreadContributions(holdingId, rest, dates, context);
  const changes = save(firstValue, [...estimates, ...proceeds]);
  return { changes, paidInQuestion };
}

function estimateEarlierHistory(
  { target, valuations, addedCashFlows = [], totalPaidIn }: EstimateInput,
  context: EditContext,
): Estimates {
  const { holding, account, history } = target;
  const [first] = valuations.added;
  const facts = first && getEarlierHistoryFacts(history, first.date);
  if (!facts) {
    return { changes: {} };
  }
  const isInvestment = getHoldingKind(holding, account) === 'investment';
  const total = (isInvestment ? totalPaidIn : undefined) ?? facts.totalPaidIn;
  // The initial contribution already covers the file's earlier contributions.
  const listed = sumCashFlows(
    addedCashFlows.filter(({ date }) => date <= facts.endDate),
  );
  const rest = total > listed ? total - listed : 0n;
  const question = {
    endDate: facts.endDate,
    defaultTotal: facts.totalPaidIn,
    firstValue: toCents(first.value),
  };
  return {
    changes: planEarlierContributions(history, valuations.added, rest, context),
    paidInQuestion: isInvestment ? question : undefined,
  };
}

function estimateLaterTrades(
  { target, valuations, addedCashFlows }: EstimateInput,
  context: EditContext,
): CashFlow[] {
  const latest = target.history.valuations.at(-1);
  if (!latest || addedCashFlows || target.holding.isCashBalance) {
    return [];
  }
  const later = [...valuations.replaced, ...valuations.added]
    .filter(({ date }) => date >= latest.date)
    .sort(compareValuations);
  return estimateTrades([latest, ...later], context);
}

export function planEstimates(
  input: EstimateInput,
  context: EditContext,
): Estimates {
  if (input.target.account.type === 'loan') {
    return { changes: {} };
  }
  if (input.target.isNew) {
    return estimateForNewHolding(input, context);
  }
  const { changes, paidInQuestion } = estimateEarlierHistory(input, context);
  const trades = { saved: { cashFlows: estimateLaterTrades(input, context) } };
  return { changes: mergeChangeSets([changes, trades]), paidInQuestion };
}
