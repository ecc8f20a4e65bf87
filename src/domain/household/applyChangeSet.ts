import { groupRows } from '../groupRows';
import type { ChangeSet } from './changeSet';
import {
  EMPTY_HOUSEHOLD,
  getHistory,
  type Household,
  type HouseholdTables,
} from './household';
import {
  compareByCreation,
  compareBySortOrder,
  compareCashFlows,
  compareValuations,
} from './rowOrder';

/** Stored rows are usually in order, and Hermes sorts those no faster. */
function sortRows<Row>(
  rows: readonly Row[],
  compare: (first: Row, second: Row) => number,
): readonly Row[] {
  const isSorted = rows.every(
    (row, index) => compare(rows[index - 1] ?? row, row) <= 0,
  );
  return isSorted ? rows : [...rows].sort(compare);
}

function replaceRows<Row extends { id: string }>(
  rows: readonly Row[],
  compare: (first: Row, second: Row) => number,
  saved: readonly Row[] = [],
  deleted: readonly Row[] = [],
): readonly Row[] {
  if (saved.length === 0 && deleted.length === 0) {
    return rows;
  }
  if (rows.length === 0) {
    return sortRows(saved, compare);
  }
  const replacedIds = new Set([...saved, ...deleted].map(row => row.id));
  const keptRows = rows.filter(row => !replacedIds.has(row.id));
  return sortRows([...keptRows, ...saved], compare);
}

export function groupByHolding<Row extends { holdingId: string }>(
  rows: readonly Row[] = [],
): Map<string, Row[]> {
  return groupRows(rows, row => row.holdingId);
}

function replaceHistories(
  household: Household,
  { saved = {}, deleted = {} }: ChangeSet,
): Household['histories'] {
  const savedValuations = groupByHolding(saved.valuations);
  const deletedValuations = groupByHolding(deleted.valuations);
  const savedCashFlows = groupByHolding(saved.cashFlows);
  const deletedCashFlows = groupByHolding(deleted.cashFlows);
  const changedHoldingIds = new Set([
    ...savedValuations.keys(),
    ...deletedValuations.keys(),
    ...savedCashFlows.keys(),
    ...deletedCashFlows.keys(),
  ]);

  const histories = { ...household.histories };
  for (const id of changedHoldingIds) {
    const { valuations, cashFlows } = getHistory(household, id);
    histories[id] = {
      valuations: replaceRows(
        valuations,
        compareValuations,
        savedValuations.get(id),
        deletedValuations.get(id),
      ),
      cashFlows: replaceRows(
        cashFlows,
        compareCashFlows,
        savedCashFlows.get(id),
        deletedCashFlows.get(id),
      ),
    };
  }
  for (const { id } of deleted.holdings ?? []) {
    delete histories[id];
  }
  return histories;
}

/** Returns the household that results from writing `changes`. */
export function applyChangeSet(
  household: Household,
  changes: ChangeSet,
): Household {
  const { people, accounts, holdings, views } = household;
  const { saved = {}, deleted = {} } = changes;
  return {
    people: replaceRows(
      people,
      compareByCreation,
      saved.people,
      deleted.people,
    ),
    accounts: replaceRows(
      accounts,
      compareBySortOrder,
      saved.accounts,
      deleted.accounts,
    ),
    holdings: replaceRows(
      holdings,
      compareByCreation,
      saved.holdings,
      deleted.holdings,
    ),
    views: replaceRows(views, compareBySortOrder, saved.views, deleted.views),
    histories: replaceHistories(household, changes),
  };
}

export function buildHousehold(tables: Partial<HouseholdTables>): Household {
  return applyChangeSet(EMPTY_HOUSEHOLD, { saved: tables });
}
