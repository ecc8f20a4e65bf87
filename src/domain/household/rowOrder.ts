import type { CashFlow, Valuation } from './entities';

function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

// Every order ends with a unique key, so it does not depend on the input order.

export function compareByCreation<
  Row extends { id: string; createdAt: string },
>(first: Row, second: Row): number {
  return (
    compareText(first.createdAt, second.createdAt) ||
    compareText(first.id, second.id)
  );
}

export function compareBySortOrder<
  Row extends { id: string; sortOrder: number },
>(first: Row, second: Row): number {
  return first.sortOrder - second.sortOrder || compareText(first.id, second.id);
}

export function compareValuations(first: Valuation, second: Valuation): number {
  return compareText(first.date, second.date);
}

export function compareCashFlows(first: CashFlow, second: CashFlow): number {
  return (
    compareText(first.date, second.date) ||
    Number(second.isInitialContribution) -
      Number(first.isInitialContribution) ||
    compareText(first.id, second.id)
  );
}

/** Returns the `sortOrder` that puts a new row after all of `rows`. */
export function getNextSortOrder(
  rows: readonly { sortOrder: number }[],
): number {
  return Math.max(-1, ...rows.map(row => row.sortOrder)) + 1;
}
