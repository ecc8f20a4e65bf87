import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { toCents, type Cents } from '../../../domain/numbers/money';
import { forEachInSlices } from '../../../services/forEachInSlices';
import { isDerivedName } from '../names';
import type { ParsedHolding } from '../parseImportFile';

/** The sum of consecutive holdings on each date, and its non-zero terms. */
type RunningSum = Map<CalendarDate, { cents: Cents; termCount: number }>;

function addToSum(sum: RunningSum, { valuations }: ParsedHolding): void {
  for (const { date, value } of valuations) {
    const { cents = 0n, termCount = 0 } = sum.get(date) ?? {};
    const term = toCents(value);
    if (term !== 0n) {
      sum.set(date, { cents: cents + term, termCount: termCount + 1 });
    }
  }
}

/** Constant values can add up by chance, and two holdings can be equal. */
function equalsSum({ valuations }: ParsedHolding, sum: RunningSum): boolean {
  return (
    valuations.every(
      ({ date, value }) => toCents(value) === (sum.get(date)?.cents ?? 0n),
    ) &&
    valuations.some(({ value }) => value !== valuations[0]?.value) &&
    valuations.some(({ date }) => (sum.get(date)?.termCount ?? 0) >= 2)
  );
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
 * count money twice: by name, or by being the sum of their neighbors.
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
  const derived = new Set(
    candidates.filter(({ source }) => isDerivedName(source.name)),
  );
  await addSums(candidates, derived);
  await addSums(candidates.reverse(), derived);
  return derived;
}
