import { groupByHolding } from './applyChangeSet';
import { mergeChangeSets, type ChangeSet } from './changeSet';
import {
  getHistory,
  type Household,
  type RowByTable,
  type TableName,
} from './household';

function invertTable<Name extends TableName>(
  tableName: Name,
  previousRows: readonly RowByTable[Name][],
  savedRows: readonly RowByTable[Name][] = [],
): ChangeSet {
  const previousIds = new Set(previousRows.map(row => row.id));
  const savedIds = new Set(savedRows.map(row => row.id));
  return {
    saved: { [tableName]: previousRows.filter(row => savedIds.has(row.id)) },
    deleted: { [tableName]: savedRows.filter(row => !previousIds.has(row.id)) },
  };
}

/** Returns the change set that restores `household` after `changes`. */
export function invertChangeSet(
  household: Household,
  { saved = {}, deleted = {} }: ChangeSet,
): ChangeSet {
  return mergeChangeSets([
    { saved: deleted },
    ...(deleted.holdings ?? []).map(({ id }) => ({
      saved: getHistory(household, id),
    })),
    invertTable('people', household.people, saved.people),
    invertTable('accounts', household.accounts, saved.accounts),
    invertTable('holdings', household.holdings, saved.holdings),
    invertTable('views', household.views, saved.views),
    ...Array.from(groupByHolding(saved.valuations), ([id, rows]) =>
      invertTable('valuations', getHistory(household, id).valuations, rows),
    ),
    ...Array.from(groupByHolding(saved.cashFlows), ([id, rows]) =>
      invertTable('cashFlows', getHistory(household, id).cashFlows, rows),
    ),
  ]);
}
