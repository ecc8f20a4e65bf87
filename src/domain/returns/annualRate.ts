import { countRowsThrough } from '../figures/datedRows';
import {
  filterInvestments,
  type HoldingFigures,
} from '../figures/holdingFigures';
import { getValueOn } from '../figures/timeline';
import {
  calculateXirr,
  DAYS_PER_YEAR,
  type DatedAmount,
} from './calculateXirr';
import { findOpening, type Period } from './period';

/** Amounts are in cents, so that same-day transfers cancel exactly. */
function listAmounts(
  investment: HoldingFigures,
  period: Period,
): DatedAmount[] {
  const opening = findOpening(investment, period);
  if (!opening) {
    return [];
  }
  const { contributions } = investment;
  const amounts = contributions
    .slice(
      countRowsThrough(contributions, opening.date),
      countRowsThrough(contributions, period.end),
    )
    .map(({ date, amount }) => ({ date, amount: -Number(amount) }));
  amounts.push(
    { date: opening.date, amount: -Number(opening.value) },
    { date: period.end, amount: Number(getValueOn(investment, period.end)) },
  );
  return amounts;
}

/**
 * Returns the yearly return of the investments among `holdings`, such as
 * 0.054. Returns null when money was invested for less than a year, because
 * annualising a short result exaggerates it, or when no rate exists.
 */
export function calculateAnnualRate(
  holdings: readonly HoldingFigures[],
  period: Period,
): number | null {
  const amounts = filterInvestments(holdings).flatMap(investment =>
    listAmounts(investment, period),
  );
  return calculateXirr(amounts, DAYS_PER_YEAR);
}

/** Converts a rate such as 0.054 to the 5.4 that the formatters take. */
export function toPercent(rate: number | null): number | null {
  return rate === null ? null : rate * 100;
}
