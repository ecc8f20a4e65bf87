import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { HoldingFigures } from '../figures/holdingFigures';
import { findFirstValuationDate } from '../figures/summary';
import { getSignedValue, getValueOn } from '../figures/timeline';
import { getRangeStart, type TimeRange } from '../figures/timeRange';
import type { Cents } from '../numbers/money';

/** Covers the records dated after `start`, up to and including `end`. */
export interface Period {
  readonly start: CalendarDate;
  readonly end: CalendarDate;
}

/** Where an investment's growth is measured from. */
interface Opening {
  readonly date: CalendarDate;
  readonly value: Cents;
  /** The first valuation is inside the period. */
  readonly isNew: boolean;
}

/** All starts on the day before the first valuation of `holdings`. */
export function getPeriod(
  holdings: readonly HoldingFigures[],
  range: TimeRange,
  today: CalendarDate,
): Period {
  const start =
    getRangeStart(range, today) ??
    addDays(findFirstValuationDate(holdings) ?? today, -1);
  return { start, end: today };
}

/**
 * An investment enters at its first valuation, so gain from before that date
 * is never growth. Returns null when it has no valuation by `period.end`.
 */
export function findOpening(
  investment: HoldingFigures,
  { start, end }: Period,
): Opening | null {
  const [first] = investment.valuations;
  if (!first || first.date > end) {
    return null;
  }
  return first.date > start
    ? {
        date: first.date,
        value: getSignedValue(first, investment.kind),
        isNew: true,
      }
    : { date: start, value: getValueOn(investment, start), isNew: false };
}
