import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { toCents, type Cents } from '../../../domain/numbers/money';
import { forEachInSlices } from '../../forEachInSlices';
import { isDerivedName } from '../names';
import type { ParsedHolding } from '../parseImportFile';

/** The sum by date of consecutive holdings. */
interface RunningSum {
  holdingCount: number;
  readonly centsByDate: Map<CalendarDate, Cents>;
}

function createRunningSum(): RunningSum {
  return { holdingCount: 0, centsByDate: new Map() };
}

function addToSum(sum: RunningSum, { valuations }: ParsedHolding): void {
  sum.holdingCount += 1;
  for (const { date, value } of valuations) {
    const previous = sum.centsByDate.get(date) ?? 0n;
    sum.centsByDate.set(date, previous + toCents(value));
  }
}

/** Constant values can add up by chance, so the values must vary. */
function equalsSum({ valuations }: ParsedHolding, sum: RunningSum): boolean {
  return (
    sum.holdingCount >= 2 &&
    valuations.some(({ value }) => value !== valuations[0]?.value) &&
    valuations.every(
      row => toCents(row.value) === sum.centsByDate.get(row.date),
    )
  );
}

/**
 * Finds the totals, subtotals and statistics among `holdings`, which would
 * count money twice: by name, or by being the sum of the holdings before them.
 */
export async function findDerivedHoldings(
  holdings: readonly ParsedHolding[],
): Promise<Set<ParsedHolding>> {
  const derived = new Set<ParsedHolding>();
  const total = createRunningSum();
  let subtotal = createRunningSum();
  // A holding with an id comes from an export, which has no totals.
  const candidates = holdings.filter(({ source }) => !source.id);
  await forEachInSlices(candidates, holding => {
    if (
      isDerivedName(holding.source.name) ||
      equalsSum(holding, subtotal) ||
      equalsSum(holding, total)
    ) {
      derived.add(holding);
      subtotal = createRunningSum();
    } else {
      addToSum(total, holding);
      addToSum(subtotal, holding);
    }
  });
  // A sheet that tracks only its net worth has nothing else to import.
  return holdings.length === 1 ? new Set() : derived;
}
