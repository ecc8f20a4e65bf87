import type { CalendarDate } from '../dates/calendarDate';
import {
  mergeChangeSets,
  type ChangeSet,
  type EditContext,
} from '../household/changeSet';
import type { CashFlow, Valuation } from '../household/entities';
import type { HoldingHistory } from '../household/household';
import { compareValuations } from '../household/rowOrder';
import { toCents, type Cents } from '../numbers/money';
import {
  buildCashFlows,
  findInitialContribution,
  replaceCashFlows,
} from './records';

export const ESTIMATED_NOTE = 'Estimated';

/** `allGrowth` means that nothing was paid in after the new first value. */
export type TotalPaidIn = Cents | 'allGrowth';

export interface EarlierHistoryFacts {
  /** The date up to which `totalPaidIn` was paid. */
  readonly endDate: CalendarDate;
  /** The initial contribution. As the total, it leaves today's gain as it is. */
  readonly totalPaidIn: Cents;
}

/**
 * Returns null unless a valuation on `date` would be the holding's new first
 * one and would precede its initial contribution.
 */
export function getEarlierHistoryFacts(
  history: HoldingHistory,
  date: CalendarDate,
): EarlierHistoryFacts | null {
  const [first] = history.valuations;
  if (!first || date >= first.date) {
    return null;
  }
  const initialContribution = findInitialContribution(history);
  const endDate = initialContribution?.date ?? first.date;
  return date < endDate
    ? { endDate, totalPaidIn: toCents(initialContribution?.amount ?? '0') }
    : null;
}

/**
 * Splits `amount` evenly over `dates` as cash flows noted "Estimated". They add
 * up to `amount` exactly and differ by at most one cent.
 */
export function spreadContributions(
  holdingId: string,
  amount: Cents,
  dates: readonly CalendarDate[],
  context: EditContext,
): CashFlow[] {
  const getRunningTotal = (dateCount: number) =>
    (amount * BigInt(dateCount)) / BigInt(dates.length);
  return dates.flatMap((date, index) =>
    buildCashFlows(
      {
        holdingId,
        date,
        amount: getRunningTotal(index + 1) - getRunningTotal(index),
        note: ESTIMATED_NOTE,
      },
      context,
    ),
  );
}

/**
 * Returns the cash flow changes that go with adding `addedValuations` (in any
 * order; the caller saves them) to `history`. It is empty unless one of them
 * precedes the first valuation. The initial contribution moves to the new first
 * date, capped at that value, and the rest of `totalPaidIn` is spread over the
 * later valuation dates.
 */
export function planEarlierContributions(
  history: HoldingHistory,
  addedValuations: readonly Valuation[],
  totalPaidIn: TotalPaidIn | undefined,
  context: EditContext,
): ChangeSet {
  const [first, ...later] = [...addedValuations, ...history.valuations].sort(
    compareValuations,
  );
  const facts = first && getEarlierHistoryFacts(history, first.date);
  if (!facts) {
    return {};
  }
  const { holdingId } = first;
  const firstValue = toCents(first.value);
  const total =
    totalPaidIn === 'allGrowth'
      ? firstValue
      : (totalPaidIn ?? facts.totalPaidIn);
  const initialAmount = total < firstValue ? total : firstValue;
  const previous = findInitialContribution(history);
  const initialContributions = buildCashFlows(
    {
      ...previous,
      holdingId,
      date: first.date,
      amount: initialAmount,
      isInitialContribution: true,
    },
    context,
  );
  const laterDates = new Set(
    later.map(({ date }) => date).filter(date => date <= facts.endDate),
  );
  const estimates = spreadContributions(
    holdingId,
    total - initialAmount,
    laterDates.size > 0 ? Array.from(laterDates) : [facts.endDate],
    context,
  );
  return mergeChangeSets([
    replaceCashFlows(previous ? [previous] : [], initialContributions),
    { saved: { cashFlows: estimates } },
  ]);
}
