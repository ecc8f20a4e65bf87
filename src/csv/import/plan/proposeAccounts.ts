import { groupRows } from '../../../domain/groupRows';
import type { EditContext } from '../../../domain/household/changeSet';
import type { Account, AccountType } from '../../../domain/household/entities';
import type { Household } from '../../../domain/household/household';
import { getNextSortOrder } from '../../../domain/household/rowOrder';
import { inferAccountType } from '../accountTypeNames';
import { toNameKey } from '../names';
import type { ParsedHolding } from '../parseImportFile';
import { MATCH_BY_ID, matchRows } from './matchRows';

interface AccountDraft {
  readonly id: string | undefined;
  readonly name: string;
  readonly type: AccountType;
  readonly holdings: readonly ParsedHolding[];
}

/** Is true when more of the values are below zero than above. */
export function isMostlyNegative({ valuations }: ParsedHolding): boolean {
  const signs = valuations.map(({ value }) => Math.sign(Number(value)));
  return signs.reduce((sum, sign) => sum + sign, 0) < 0;
}

export function proposeType(holding: ParsedHolding): AccountType {
  const { account, name } = holding.source;
  if (isMostlyNegative(holding)) {
    return 'loan';
  }
  if (account.type) {
    return account.type;
  }
  const accountType = inferAccountType(account.name ?? '');
  const holdingType = inferAccountType(name);
  if (holding.valuations.some(({ units }) => units !== null)) {
    return (accountType ?? holdingType) === 'pension' ? 'pension' : 'broker';
  }
  return holdingType === 'loan'
    ? 'loan'
    : (accountType ?? holdingType ?? 'other');
}

/** A loan cannot share an account with an asset, even under the same name. */
function getAccountKey({ name, type }: Pick<Account, 'name' | 'type'>) {
  return `${toNameKey(name)}\0${type === 'loan'}`;
}

function draftAccounts(holdings: readonly ParsedHolding[]): AccountDraft[] {
  const drafts = holdings.map(holding => ({
    id: holding.source.account.id,
    name: holding.source.account.name ?? holding.source.name,
    type: proposeType(holding),
    holding,
  }));
  const groups = groupRows(drafts, draft => draft.id ?? getAccountKey(draft));
  return [...groups.values()].flatMap(group =>
    group
      .slice(0, 1)
      .map(first => ({ ...first, holdings: group.map(row => row.holding) })),
  );
}

/** Gives each holding a stored account of the same name, or a new one. */
export function proposeAccounts(
  holdings: readonly ParsedHolding[],
  household: Household,
  { now, generateId }: EditContext,
) {
  const drafts = draftAccounts(holdings);
  const matches = matchRows<AccountDraft, Account>(drafts, household.accounts, [
    MATCH_BY_ID,
    { getSourceKey: getAccountKey, getStoredKey: getAccountKey },
  ]);
  const firstSortOrder = getNextSortOrder(household.accounts);
  const newAccounts = new Map<string, Account>();
  const accountIds = new Map<ParsedHolding, string>();

  for (const draft of drafts) {
    const sources = draft.holdings.map(({ source }) => source.account);
    const id = matches.get(draft)?.id ?? draft.id ?? generateId();
    if (!matches.has(draft)) {
      newAccounts.set(id, {
        id,
        name: draft.name,
        type: draft.type,
        institution: sources.find(row => row.institution)?.institution ?? null,
        note: sources.find(row => row.note)?.note ?? null,
        sortOrder: firstSortOrder + newAccounts.size,
        createdAt: now,
        updatedAt: now,
      });
    }
    draft.holdings.forEach(holding => accountIds.set(holding, id));
  }
  return { newAccounts, accountIds };
}
