import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { findLatestDate } from '../../../domain/figures/dateOrder';
import { findRowAsOf } from '../../../domain/figures/datedRows';
import {
  getAbsoluteCents,
  sumCents,
  toCents,
  type Cents,
} from '../../../domain/numbers/money';
import { isNetWorthName, isSumName } from '../derivedNames';
import type { HoldingPlan } from './planHoldingImport';

/** A sheet can show whole amounts and add unrounded ones. */
const ROUNDING_CENTS_PER_HOLDING = 100n;

/** The file's own total differs from the sum of its included holdings. */
export interface TotalMismatch {
  readonly totalName: string;
  readonly date: CalendarDate;
  readonly statedTotal: Cents;
  readonly includedTotal: Cents;
  /** The holdings that count with a value from before `date`. */
  readonly outdatedNames: readonly string[];
}

/** Several rows named "Total" are the totals of sections. */
function findStatedTotal(plans: readonly HoldingPlan[]) {
  const leftOut = plans
    .filter(({ choice }) => !choice.isIncluded)
    .map(({ parsed }) => parsed);
  const sums = leftOut.filter(({ source }) => isSumName(source.name));
  return (
    leftOut.find(({ source }) => isNetWorthName(source.name)) ??
    (sums.length === 1 ? sums[0] : undefined)
  );
}

function getSignedValue({ parsed, target }: HoldingPlan, date: CalendarDate) {
  const value = toCents(findRowAsOf(parsed.valuations, date)?.value ?? '0');
  return target.account.type === 'loan' ? -getAbsoluteCents(value) : value;
}

/**
 * Compares on the latest date. This reveals what names cannot: a loan taken
 * for an asset, a statistic taken for a holding, a holding that has ended.
 */
export function findTotalMismatch(
  plans: readonly HoldingPlan[],
): TotalMismatch | undefined {
  const total = findStatedTotal(plans);
  const included = plans.filter(({ choice }) => choice.isIncluded);
  const date = findLatestDate(
    included.map(({ parsed }) => parsed.valuations.at(-1)?.date),
  );
  const stated = total?.valuations.find(row => row.date === date);
  if (!total || !stated) {
    return undefined;
  }

  const statedTotal = toCents(stated.value);
  const values = included.map(plan => getSignedValue(plan, stated.date));
  const includedTotal = sumCents(values);
  const assetTotal = sumCents(values.filter(value => value > 0n));
  const tolerance = BigInt(included.length) * ROUNDING_CENTS_PER_HOLDING;
  const isStated = (sum: Cents) =>
    getAbsoluteCents(statedTotal - sum) <= tolerance;
  // A plain "Total" often covers the assets alone.
  if (
    isStated(includedTotal) ||
    (isSumName(total.source.name) && isStated(assetTotal))
  ) {
    return undefined;
  }
  const outdatedNames = included
    .filter(plan => plan.parsed.valuations.at(-1)?.date !== date)
    .filter(plan => getSignedValue(plan, stated.date) !== 0n)
    .map(({ parsed }) => parsed.source.name);
  return {
    totalName: total.source.name,
    date: stated.date,
    statedTotal,
    includedTotal,
    outdatedNames,
  };
}
