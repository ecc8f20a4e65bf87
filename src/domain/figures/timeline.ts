import type { CalendarDate } from '../dates/calendarDate';
import type { Valuation } from '../household/entities';
import type { HoldingHistory } from '../household/household';
import { toCents, type Cents } from '../numbers/money';
import { findRowAsOf, listRowsThrough } from './datedRows';
import type { HoldingKind } from './holdingKind';

interface Contribution {
  readonly date: CalendarDate;
  /** Negative for a withdrawal. */
  readonly amount: Cents;
  /** The sum of this amount and all earlier ones. */
  readonly runningTotal: Cents;
}

/** The records of one holding that count in figures, oldest first. */
export interface Timeline {
  readonly kind: HoldingKind;
  /** Excludes future dates. */
  readonly valuations: readonly Valuation[];
  /** Empty unless the holding is an investment that has a valuation. */
  readonly contributions: readonly Contribution[];
}

export function buildTimeline(
  history: HoldingHistory,
  kind: HoldingKind,
  today: CalendarDate,
): Timeline {
  const valuations = listRowsThrough(history.valuations, today);
  const cashFlows =
    kind === 'investment' && valuations.length > 0
      ? listRowsThrough(history.cashFlows, today)
      : [];
  let runningTotal = 0n;
  const contributions = cashFlows.map(cashFlow => {
    const amount = toCents(cashFlow.amount);
    runningTotal += amount;
    return { date: cashFlow.date, amount, runningTotal };
  });
  return { kind, valuations, contributions };
}

/** Returns what `valuation` adds to a total: negative for a loan. */
export function getSignedValue(
  valuation: Pick<Valuation, 'value'> | undefined,
  kind: HoldingKind,
): Cents {
  const value = valuation ? toCents(valuation.value) : 0n;
  return kind === 'loan' ? -value : value;
}

/** Negative for a loan, and 0 before the first valuation. */
export function getValueOn(timeline: Timeline, date: CalendarDate): Cents {
  return getSignedValue(findRowAsOf(timeline.valuations, date), timeline.kind);
}

export function getNetContributionOn(
  timeline: Timeline,
  date: CalendarDate,
): Cents {
  return findRowAsOf(timeline.contributions, date)?.runningTotal ?? 0n;
}
