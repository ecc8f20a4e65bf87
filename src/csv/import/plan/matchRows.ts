import { groupRows } from '../../../domain/groupRows';

/** Rows match when their keys are equal. A row without a key is passed over. */
interface MatchRule<Source, Stored> {
  readonly getSourceKey: (source: Source) => string | undefined;
  readonly getStoredKey: (stored: Stored) => string | undefined;
}

/**
 * Pairs rows one to one, trying `rules` in order. Rows with equal keys pair in
 * their input order, so equal names match the same way on every import.
 */
export function matchRows<Source, Stored>(
  sources: readonly Source[],
  storedRows: readonly Stored[],
  rules: readonly MatchRule<Source, Stored>[],
): Map<Source, Stored> {
  const matches = new Map<Source, Stored>();
  const unmatchedRows = new Set(storedRows);
  for (const { getSourceKey, getStoredKey } of rules) {
    if (unmatchedRows.size === 0) {
      break;
    }
    const rowsByKey = groupRows([...unmatchedRows], getStoredKey);
    for (const source of sources) {
      const key = matches.has(source) ? undefined : getSourceKey(source);
      const row = key === undefined ? undefined : rowsByKey.get(key)?.shift();
      if (row !== undefined) {
        matches.set(source, row);
        unmatchedRows.delete(row);
      }
    }
  }
  return matches;
}

export const MATCH_BY_ID: MatchRule<{ id?: string }, { id: string }> = {
  getSourceKey: source => source.id,
  getStoredKey: stored => stored.id,
};
