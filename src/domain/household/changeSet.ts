import type { CalendarDate } from '../dates/calendarDate';
import { TABLE_NAMES, type HouseholdTables } from './household';

/**
 * The rows that one user action writes. A saved row is inserted, or replaces
 * the row with its id; a saved record never changes its `holdingId`. Deleting a
 * holding also deletes its records. Deleting an account lists its holdings.
 */
export interface ChangeSet {
  readonly saved?: Partial<HouseholdTables>;
  readonly deleted?: Partial<HouseholdTables>;
}

/** What an edit rule needs besides the household, so that it stays pure. */
export interface EditContext {
  readonly today: CalendarDate;
  /** An ISO 8601 timestamp. */
  readonly now: string;
  readonly generateId: () => string;
}

function concatTables(
  parts: readonly (Partial<HouseholdTables> | undefined)[],
): HouseholdTables {
  return {
    people: parts.flatMap(part => part?.people ?? []),
    accounts: parts.flatMap(part => part?.accounts ?? []),
    holdings: parts.flatMap(part => part?.holdings ?? []),
    valuations: parts.flatMap(part => part?.valuations ?? []),
    cashFlows: parts.flatMap(part => part?.cashFlows ?? []),
    views: parts.flatMap(part => part?.views ?? []),
  };
}

/** Joins change sets that have no row in common. */
export function mergeChangeSets(changeSets: readonly ChangeSet[]): ChangeSet {
  return {
    saved: concatTables(changeSets.map(changes => changes.saved)),
    deleted: concatTables(changeSets.map(changes => changes.deleted)),
  };
}

export function isChangeSetEmpty({ saved, deleted }: ChangeSet): boolean {
  return TABLE_NAMES.every(
    name => !saved?.[name]?.length && !deleted?.[name]?.length,
  );
}

export function deletesPersonAccountOrHolding({ deleted }: ChangeSet): boolean {
  return [deleted?.people, deleted?.accounts, deleted?.holdings].some(
    rows => rows?.length,
  );
}
