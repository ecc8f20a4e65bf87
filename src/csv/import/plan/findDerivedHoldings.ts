import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { findRowAsOf } from '../../../domain/figures/datedRows';
import {
  getAbsoluteCents,
  toCents,
  type Cents,
} from '../../../domain/numbers/money';
import { forEachInSlices } from '../../../services/forEachInSlices';
import { isDerivedName, isDetailName } from '../derivedNames';
import { toKeywordText } from '../names';
import type { ParsedHolding } from '../parseImportFile';
import { proposeType } from './proposeAccounts';

/** The net sum of consecutive holdings on each date, and its non-zero terms. */
type RunningSum = Map<CalendarDate, { cents: Cents; termCount: number }>;

function addToSum(sum: RunningSum, holding: ParsedHolding): void {
  const isLoan = proposeType(holding) === 'loan';
  for (const { date, value } of holding.valuations) {
    const { cents = 0n, termCount = 0 } = sum.get(date) ?? {};
    const term = isLoan ? -getAbsoluteCents(toCents(value)) : toCents(value);
    if (term !== 0n) {
      sum.set(date, { cents: cents + term, termCount: termCount + 1 });
    }
  }
}

function sumHoldings(holdings: readonly ParsedHolding[]): RunningSum {
  const sum: RunningSum = new Map();
  holdings.forEach(holding => addToSum(sum, holding));
  return sum;
}

/**
 * Ignores the sign, since a sum of loans can have either. Constant values can
 * add up by chance, and two holdings can be equal.
 */
function equalsSum({ valuations }: ParsedHolding, sum: RunningSum): boolean {
  return (
    valuations.every(
      ({ date, value }) =>
        getAbsoluteCents(toCents(value)) ===
        getAbsoluteCents(sum.get(date)?.cents ?? 0n),
    ) &&
    valuations.some(({ value }) => value !== valuations[0]?.value) &&
    valuations.some(({ date }) => (sum.get(date)?.termCount ?? 0) >= 2)
  );
}

/** Is true when `holding` lists the change of `other` from date to date. */
function equalsChange(holding: ParsedHolding, other: ParsedHolding): boolean {
  const changes = other.valuations.slice(1).map(({ date, value }, index) => ({
    date,
    cents: toCents(value) - toCents(other.valuations[index]?.value ?? '0'),
  }));
  return (
    changes.filter(({ cents }) => cents !== 0n).length >= 2 &&
    changes.every(({ date, cents }) => {
      const row = findRowAsOf(holding.valuations, date);
      return row?.date === date && toCents(row.value) === cents;
    })
  );
}

/** Is true for a home's value minus its mortgage, directly after the two. */
function equalsEquity(holding: ParsedHolding, pair: readonly ParsedHolding[]) {
  return (
    pair.filter(other => proposeType(other) === 'loan').length === 1 &&
    equalsSum(holding, sumHoldings(pair))
  );
}

/** Adds to `derived` each holding that is computed from the last one or two. */
async function addDifferences(
  holdings: readonly ParsedHolding[],
  derived: Set<ParsedHolding>,
): Promise<void> {
  await forEachInSlices([...holdings.entries()], ([index, holding]) => {
    const pair = holdings.slice(Math.max(0, index - 2), index);
    if (
      pair.some(other => equalsChange(holding, other)) ||
      (!pair.some(other => derived.has(other)) && equalsEquity(holding, pair))
    ) {
      derived.add(holding);
    }
  });
}

/** Adds to `derived` each holding that is the sum of the ones before it. */
async function addSums(
  holdings: readonly ParsedHolding[],
  derived: Set<ParsedHolding>,
): Promise<void> {
  const total: RunningSum = new Map();
  const subtotal: RunningSum = new Map();
  await forEachInSlices(holdings, holding => {
    if (
      derived.has(holding) ||
      equalsSum(holding, subtotal) ||
      equalsSum(holding, total)
    ) {
      derived.add(holding);
      subtotal.clear();
    } else {
      addToSum(total, holding);
      addToSum(subtotal, holding);
    }
  });
}

/**
 * Finds the totals, subtotals and statistics among `holdings`, which would
 * count money twice: by name, or by being computed from their neighbors.
 */
export async function findDerivedHoldings(
  holdings: readonly ParsedHolding[],
): Promise<Set<ParsedHolding>> {
  // A sheet that tracks only its net worth has nothing else to import.
  if (holdings.length === 1) {
    return new Set();
  }
  // A holding with an id comes from an export, which has no totals.
  const candidates = holdings.filter(({ source }) => !source.id);
  const names = new Set(candidates.map(row => toKeywordText(row.source.name)));
  const derived = new Set(
    candidates.filter(
      ({ source: { name } }) =>
        isDerivedName(name) || isDetailName(name, names),
    ),
  );
  await addDifferences(candidates, derived);
  await addSums(candidates, derived);
  await addSums(candidates.reverse(), derived);
  return derived;
}
