import type { CalendarDate } from '../dates/calendarDate';
import { calculatePercent, sumCents, type Cents } from '../numbers/money';
import {
  findEarliestDate,
  findLatestDate,
  findSecondLatestDate,
} from './dateOrder';
import { filterInvestments, type HoldingFigures } from './holdingFigures';
import { getValueOn } from './timeline';

/** Today's figures for any set of holdings. */
export interface Summary {
  /** Loans are subtracted. */
  readonly total: Cents;
  /** This and the next two cover investments only, closed ones included. */
  readonly gain: Cents;
  /** Such as 20.5; null when nothing was paid in. */
  readonly gainPercent: number | null;
  readonly netContribution: Cents;
  readonly hasWithdrawals: boolean;
  readonly hasInvestments: boolean;
  readonly hasCash: boolean;
  readonly hasLoans: boolean;
  readonly openHoldingCount: number;
  readonly closedHoldingCount: number;
  readonly latestValuationDate: CalendarDate | null;
  /** The last valuation date of the stalest holding; null when none is stale. */
  readonly staleSince: CalendarDate | null;
}

interface TotalChange {
  readonly amount: Cents;
  readonly previousDate: CalendarDate;
}

export function calculateTotal(holdings: readonly HoldingFigures[]): Cents {
  return sumCents(holdings.map(({ value }) => value));
}

function listLatestDates(holdings: readonly HoldingFigures[]) {
  return holdings.map(({ latestValuation }) => latestValuation?.date);
}

export function calculateSummary(holdings: readonly HoldingFigures[]): Summary {
  const investments = filterInvestments(holdings);
  const netContribution = sumCents(investments.map(row => row.netContribution));
  const grossContribution = sumCents(
    investments.map(row => row.grossContribution),
  );
  const gain = calculateTotal(investments) - netContribution;
  const closedHoldings = holdings.filter(({ holding }) => holding.archived);
  return {
    total: calculateTotal(holdings),
    gain,
    gainPercent: calculatePercent(gain, grossContribution),
    netContribution,
    hasWithdrawals: netContribution < grossContribution,
    hasInvestments: investments.length > 0,
    hasCash: holdings.some(({ kind }) => kind === 'cash'),
    hasLoans: holdings.some(({ kind }) => kind === 'loan'),
    openHoldingCount: holdings.length - closedHoldings.length,
    closedHoldingCount: closedHoldings.length,
    latestValuationDate: findLatestDate(listLatestDates(holdings)),
    staleSince: findEarliestDate(
      listLatestDates(holdings.filter(({ isStale }) => isStale)),
    ),
  };
}

/** Returns null when the holdings have fewer than two valuation dates. */
export function calculateTotalChange(
  holdings: readonly HoldingFigures[],
): TotalChange | null {
  const previousDate = findSecondLatestDate(
    holdings.flatMap(row => row.valuations.slice(-2).map(({ date }) => date)),
  );
  if (previousDate === null) {
    return null;
  }
  const previousTotal = sumCents(
    holdings.map(row => getValueOn(row, previousDate)),
  );
  return { amount: calculateTotal(holdings) - previousTotal, previousDate };
}

export function findFirstValuationDate(
  holdings: readonly HoldingFigures[],
): CalendarDate | null {
  return findEarliestDate(holdings.map(row => row.valuations[0]?.date));
}
