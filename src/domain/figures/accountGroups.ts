import { groupRows } from '../groupRows';
import {
  ACCOUNT_TYPES,
  type Account,
  type AccountType,
} from '../household/entities';
import { sumCents, type Cents } from '../numbers/money';
import type { HoldingFigures } from './holdingFigures';
import { calculateSummary, type Summary } from './summary';
import { isAccountInView, type ViewFilter } from './viewFilter';

export interface AccountSummary extends Summary {
  readonly account: Account;
}

interface AccountGroup {
  readonly type: AccountType;
  readonly total: Cents;
  readonly accounts: readonly AccountSummary[];
}

/**
 * Groups the accounts of a view by type. `holdings` is already filtered by
 * `filter`. An account with none of them is listed too, so that it can be
 * opened, unless the view filters by person.
 */
export function groupAccountsByType(
  accounts: readonly Account[],
  holdings: readonly HoldingFigures[],
  filter: ViewFilter,
): readonly AccountGroup[] {
  const holdingsByAccountId = groupRows(holdings, row => row.account.id);
  const summaries = accounts
    .filter(
      account =>
        holdingsByAccountId.has(account.id) ||
        (filter.personIds.length === 0 && isAccountInView(account, filter)),
    )
    .map(account => ({
      account,
      ...calculateSummary(holdingsByAccountId.get(account.id) ?? []),
    }));

  return ACCOUNT_TYPES.map(type => {
    const members = summaries.filter(({ account }) => account.type === type);
    const total = sumCents(members.map(member => member.total));
    return { type, total, accounts: members };
  }).filter(group => group.accounts.length > 0);
}
