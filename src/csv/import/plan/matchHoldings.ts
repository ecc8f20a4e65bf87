import { groupRows } from '../../../domain/groupRows';
import type { Holding } from '../../../domain/household/entities';
import type { Household } from '../../../domain/household/household';
import type { SourceHolding } from '../layouts/source';
import { toNameKey } from '../names';
import { MATCH_BY_ID, matchRows } from './matchRows';

function joinNames(...names: (string | null | undefined)[]) {
  return names.includes(undefined) ? undefined : toNameKey(names.join('\0'));
}

/**
 * Finds the stored holding that each source continues. `getOwnerId` returns
 * null for joint, and undefined when the file names no owners.
 */
export function matchHoldings(
  sources: readonly SourceHolding[],
  household: Household,
  getOwnerId: (source: SourceHolding) => string | null | undefined,
): Map<SourceHolding, Holding> {
  const accountNames = new Map(
    household.accounts.map(({ id, name }) => [id, name]),
  );
  const holdingsByAccount = groupRows(household.holdings, row => row.accountId);

  const getSourcePath = ({ account, name }: SourceHolding) =>
    joinNames(account.name ?? name, name);
  const getStoredPath = ({ accountId, name }: Holding) =>
    joinNames(accountNames.get(accountId), name);
  const getBareName = ({ account, name }: SourceHolding) =>
    account.name === undefined ? name : undefined;
  const getWithoutOwner = (source: SourceHolding, name: string | undefined) =>
    getOwnerId(source) === undefined ? joinNames(name) : undefined;
  const sourcesByPath = groupRows(sources, getSourcePath);

  const openFirst = [...household.holdings].sort(
    (first, second) => Number(first.archived) - Number(second.archived),
  );
  return matchRows<SourceHolding, Holding>(sources, openFirst, [
    MATCH_BY_ID,
    {
      getSourceKey: row => joinNames(getSourcePath(row), getOwnerId(row)),
      getStoredKey: row => joinNames(getStoredPath(row), row.ownerPersonId),
    },
    {
      getSourceKey: row => joinNames(getBareName(row), getOwnerId(row)),
      getStoredKey: row => joinNames(row.name, row.ownerPersonId),
    },
    {
      getSourceKey: row => getWithoutOwner(row, getSourcePath(row)),
      getStoredKey: getStoredPath,
    },
    {
      getSourceKey: row => getWithoutOwner(row, getBareName(row)),
      getStoredKey: row => joinNames(row.name),
    },
    // The file names an owner for a holding that was entered as joint.
    {
      getSourceKey: row =>
        sourcesByPath.get(getSourcePath(row))?.length === 1
          ? getSourcePath(row)
          : undefined,
      getStoredKey: row =>
        row.ownerPersonId === null ? getStoredPath(row) : undefined,
    },
    // A column is named after an account that has a single holding.
    {
      getSourceKey: row => getWithoutOwner(row, getBareName(row)),
      getStoredKey: ({ accountId }) =>
        holdingsByAccount.get(accountId)?.length === 1
          ? joinNames(accountNames.get(accountId))
          : undefined,
    },
  ]);
}
