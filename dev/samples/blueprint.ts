import type { CalendarDate } from '../../src/domain/dates/calendarDate';
import type { AccountType } from '../../src/domain/household/entities';

/** Describes a holding, from which its history is simulated. */
export interface HoldingBlueprint {
  readonly name: string;
  readonly kind: 'units' | 'valued' | 'cash' | 'loan';
  readonly initialValue: number;
  readonly symbol?: string;
  /** An index into `people`. Omitted means joint. */
  readonly owner?: number;
  /** Paid in with each valuation after the first. */
  readonly contribution?: number;
  /** Yearly growth, or a loan's interest rate. */
  readonly rate?: number;
  /** The yearly standard deviation of the growth. */
  readonly volatility?: number;
  /** The fraction of the timeline that passes before the first valuation. */
  readonly startsAt?: number;
  /** The fraction of the timeline at which the holding is closed. */
  readonly closesAt?: number;
  readonly monthsSinceUpdate?: number;
  /** Replaces the month-ends. Ascending. */
  readonly dates?: readonly CalendarDate[];
}

export interface AccountBlueprint {
  readonly name: string;
  readonly type: AccountType;
  readonly institution?: string;
  readonly note?: string;
  readonly holdings: readonly HoldingBlueprint[];
}

export interface ViewBlueprint {
  readonly name: string;
  /** Indexes into `people`. */
  readonly people?: readonly number[];
  readonly accountNames?: readonly string[];
  readonly accountTypes?: readonly AccountType[];
  readonly includeJoint?: boolean;
  readonly targetAmount?: string;
  readonly monthsToTarget?: number;
}

export interface HouseholdBlueprint {
  readonly yearCount: number;
  readonly people: readonly { name: string; color: string }[];
  readonly accounts: readonly AccountBlueprint[];
  readonly views: readonly ViewBlueprint[];
}

type HoldingOptions = Partial<HoldingBlueprint>;

export function describeFund(
  name: string,
  symbol: string,
  initialValue: number,
  options?: HoldingOptions,
): HoldingBlueprint {
  const growth = { rate: 0.07, volatility: 0.14 };
  return { name, symbol, kind: 'units', initialValue, ...growth, ...options };
}

export function describeAsset(
  name: string,
  initialValue: number,
  options?: HoldingOptions,
): HoldingBlueprint {
  return { name, kind: 'valued', initialValue, rate: 0.03, ...options };
}

export function describeCash(
  name: string,
  initialValue: number,
  options?: HoldingOptions,
): HoldingBlueprint {
  return { name, kind: 'cash', initialValue, rate: 0.04, ...options };
}

export function describeLoan(
  name: string,
  initialValue: number,
  options?: HoldingOptions,
): HoldingBlueprint {
  return { name, kind: 'loan', initialValue, rate: 0.04, ...options };
}
