import {
  filterInvestments,
  type HoldingFigures,
} from '../figures/holdingFigures';
import type { HoldingKind } from '../figures/holdingKind';
import { getNetContributionOn, getValueOn } from '../figures/timeline';
import { sumCents, type Cents } from '../numbers/money';
import { findOpening, type Period } from './period';

interface InvestmentChange {
  readonly newHoldingValue: Cents;
  readonly netContribution: Cents;
  readonly periodGain: Cents;
}

/** `startTotal` and the five changes add up to `endTotal`. */
interface PeriodBreakdown extends InvestmentChange {
  readonly startTotal: Cents;
  readonly cashChange: Cents;
  /** Positive when debt was repaid. */
  readonly loanChange: Cents;
  readonly endTotal: Cents;
}

export function calculateInvestmentChange(
  investment: HoldingFigures,
  period: Period,
): InvestmentChange {
  const opening = findOpening(investment, period);
  if (!opening) {
    return { newHoldingValue: 0n, netContribution: 0n, periodGain: 0n };
  }
  const netContribution =
    getNetContributionOn(investment, period.end) -
    getNetContributionOn(investment, opening.date);
  return {
    newHoldingValue: opening.isNew ? opening.value : 0n,
    netContribution,
    periodGain:
      getValueOn(investment, period.end) - opening.value - netContribution,
  };
}

export function calculatePeriodBreakdown(
  holdings: readonly HoldingFigures[],
  period: Period,
): PeriodBreakdown {
  const changes = filterInvestments(holdings).map(investment =>
    calculateInvestmentChange(investment, period),
  );
  const sumValueChanges = (kind: HoldingKind) =>
    sumCents(
      holdings
        .filter(row => row.kind === kind)
        .map(
          row => getValueOn(row, period.end) - getValueOn(row, period.start),
        ),
    );
  return {
    startTotal: sumCents(holdings.map(row => getValueOn(row, period.start))),
    newHoldingValue: sumCents(changes.map(change => change.newHoldingValue)),
    netContribution: sumCents(changes.map(change => change.netContribution)),
    cashChange: sumValueChanges('cash'),
    loanChange: sumValueChanges('loan'),
    periodGain: sumCents(changes.map(change => change.periodGain)),
    endTotal: sumCents(holdings.map(row => getValueOn(row, period.end))),
  };
}
