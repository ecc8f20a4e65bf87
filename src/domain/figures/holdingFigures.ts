import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import type { Account, Holding, Valuation } from '../household/entities';
import {
  getById,
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import type { Cents } from '../numbers/money';
import { getHoldingKind } from './holdingKind';
import {
  buildTimeline,
  getNetContributionOn,
  getValueOn,
  type Timeline,
} from './timeline';
import { isHoldingInView, type ViewFilter } from './viewFilter';

const MAX_AGE_IN_DAYS = 90;
const MAX_PROPERTY_AGE_IN_DAYS = 365;

/** One holding as of `today`. Every other figure combines a list of these. */
export interface HoldingFigures extends Timeline {
  readonly holding: Holding;
  readonly account: Account;
  readonly today: CalendarDate;
  readonly latestValuation: Valuation | undefined;
  /** Negative for a loan. */
  readonly value: Cents;
  /** Contributions minus withdrawals. */
  readonly netContribution: Cents;
  /** Contributions alone: the base of the gain percentage. */
  readonly grossContribution: Cents;
  readonly isStale: boolean;
}

function isValuationStale(
  valuation: Valuation | undefined,
  account: Account,
  today: CalendarDate,
): boolean {
  const maxAgeInDays =
    account.type === 'property' ? MAX_PROPERTY_AGE_IN_DAYS : MAX_AGE_IN_DAYS;
  return !!valuation && countDaysBetween(valuation.date, today) > maxAgeInDays;
}

function calculateHoldingFigures(
  holding: Holding,
  account: Account,
  history: HoldingHistory,
  today: CalendarDate,
): HoldingFigures {
  const kind = getHoldingKind(holding, account);
  const timeline = buildTimeline(history, kind, today);
  const latestValuation = timeline.valuations.at(-1);
  return {
    ...timeline,
    holding,
    account,
    today,
    latestValuation,
    value: getValueOn(timeline, today),
    netContribution: getNetContributionOn(timeline, today),
    grossContribution: timeline.contributions.reduce(
      (sum, { amount }) => (amount > 0n ? sum + amount : sum),
      0n,
    ),
    isStale:
      !holding.archived && isValuationStale(latestValuation, account, today),
  };
}

/** An edit replaces only the histories that it changes, so the rest hit. */
const figuresByHistory = new WeakMap<HoldingHistory, HoldingFigures>();

/** Returns the same object until the holding, its account or `today` changes. */
export function getHoldingFigures(
  household: Household,
  holding: Holding,
  today: CalendarDate,
): HoldingFigures {
  const account = getById(household.accounts, holding.accountId);
  const history = getHistory(household, holding.id);
  const cached = figuresByHistory.get(history);
  if (
    cached?.holding === holding &&
    cached.account === account &&
    cached.today === today
  ) {
    return cached;
  }
  const figures = calculateHoldingFigures(holding, account, history, today);
  figuresByHistory.set(history, figures);
  return figures;
}

/** Includes closed holdings, which stay in gain and history. */
export function listHoldingFigures(
  household: Household,
  today: CalendarDate,
): readonly HoldingFigures[] {
  return household.holdings.map(holding =>
    getHoldingFigures(household, holding, today),
  );
}

export function filterByView(
  holdings: readonly HoldingFigures[],
  filter: ViewFilter,
): readonly HoldingFigures[] {
  return holdings.filter(({ holding, account }) =>
    isHoldingInView(holding, account, filter),
  );
}

/** A null `ownerPersonId` selects the joint holdings. */
export function filterByOwner(
  holdings: readonly HoldingFigures[],
  ownerPersonId: string | null,
): readonly HoldingFigures[] {
  return holdings.filter(
    ({ holding }) => holding.ownerPersonId === ownerPersonId,
  );
}

export function filterInvestments(
  holdings: readonly HoldingFigures[],
): readonly HoldingFigures[] {
  return holdings.filter(({ kind }) => kind === 'investment');
}
