import {
  createCalendarDate,
  getYear,
  type CalendarDate,
} from '../dates/calendarDate';
import {
  filterInvestments,
  type HoldingFigures,
} from '../figures/holdingFigures';
import { calculateSummary, findFirstValuationDate } from '../figures/summary';
import { sumCents, type Cents } from '../numbers/money';
import { getPeriod, type Period } from './period';
import { calculateInvestmentChange } from './periodBreakdown';

export interface YearGrowth {
  readonly year: number;
  /** Ends today for the current year. */
  readonly period: Period;
  readonly periodGain: Cents;
  /** From 0 to 1: this gain or loss against the largest of any year. */
  readonly relativeSize: number;
}

export interface HoldingGrowth {
  readonly investment: HoldingFigures;
  readonly periodGain: Cents;
}

function calculatePeriodGain(
  investments: readonly HoldingFigures[],
  period: Period,
): Cents {
  return sumCents(
    investments.map(row => calculateInvestmentChange(row, period).periodGain),
  );
}

/** Lists the years from the first investment's, latest first. */
export function listGrowthByYear(
  holdings: readonly HoldingFigures[],
  today: CalendarDate,
): readonly YearGrowth[] {
  const investments = filterInvestments(holdings);
  const firstDate = findFirstValuationDate(investments);
  const currentYear = getYear(today);
  const yearCount = firstDate ? currentYear - getYear(firstDate) + 1 : 0;
  const years = Array.from({ length: yearCount }, (_, index) => {
    const year = currentYear - index;
    const period = {
      start: createCalendarDate(year - 1, 12, 31),
      end: year === currentYear ? today : createCalendarDate(year, 12, 31),
    };
    return {
      year,
      period,
      periodGain: calculatePeriodGain(investments, period),
    };
  });
  const getSize = (amount: Cents) => Math.abs(Number(amount));
  const largestSize = Math.max(1, ...years.map(row => getSize(row.periodGain)));
  return years.map(row => ({
    ...row,
    relativeSize: getSize(row.periodGain) / largestSize,
  }));
}

function isOpenDuring(
  { holding, latestValuation }: HoldingFigures,
  { start }: Period,
): boolean {
  return (
    latestValuation !== undefined &&
    (!holding.archived || latestValuation.date > start)
  );
}

/**
 * Lists the investments that were open or grew during `period`, highest growth
 * first. The rows add up to the period's growth.
 */
export function listGrowthByHolding(
  holdings: readonly HoldingFigures[],
  period: Period,
): readonly HoldingGrowth[] {
  return filterInvestments(holdings)
    .map(investment => ({
      investment,
      periodGain: calculatePeriodGain([investment], period),
    }))
    .filter(
      ({ investment, periodGain }) =>
        periodGain !== 0n || isOpenDuring(investment, period),
    )
    .sort((first, second) => Number(second.periodGain - first.periodGain));
}

/**
 * Returns the gain that investments already had at their first valuation: the
 * difference between gain and all-time growth.
 */
export function calculateOpeningGain(
  holdings: readonly HoldingFigures[],
  today: CalendarDate,
): Cents {
  const investments = filterInvestments(holdings);
  return (
    calculateSummary(investments).gain -
    calculatePeriodGain(investments, getPeriod(investments, 'All', today))
  );
}
